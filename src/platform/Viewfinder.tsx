import { CameraView, useCameraPermissions, useMicrophonePermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import { SatchelError } from '../../contract/errors';
import { writeFailure } from './files';
import { chosenFromCache } from './pick-files';
import type { ViewfinderProps } from './viewfinder-types';

const openSettings = () => void Linking.openSettings();

/** The camera writes to the app's cache alone, never to the gallery. */
async function captured(capture?: Promise<{ uri: string } | undefined>) {
  const result = await capture?.catch((error: unknown) => Promise.reject(writeFailure(error)));
  if (!result) throw new SatchelError('file_unreadable', 'The camera gave nothing.');
  return chosenFromCache(result);
}

export function Viewfinder({
  mode,
  facing,
  ref,
  onReady,
  renderObstacle,
}: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  const video = mode === 'video';
  const [camera, , readCamera] = useCameraPermissions({ request: true });
  const [microphone, , readMicrophone] = useMicrophonePermissions({
    // Android answers one request at a time.
    request: video && camera?.granted === true,
  });
  const [broken, setBroken] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') view.current?.stopRecording();
      // The user may come back from the system's settings with a new answer.
      if (state === 'active') void Promise.all([readCamera(), readMicrophone()]);
    });
    return () => subscription.remove();
  }, [readCamera, readMicrophone]);

  useImperativeHandle(ref, () => ({
    photograph: () => captured(view.current?.takePictureAsync({ quality: 0.9 })),
    // Android reads the size as a 32-bit integer.
    record: (maxBytes) =>
      captured(view.current?.recordAsync({ maxFileSize: Math.min(maxBytes, 2 ** 31 - 1) })),
    stop: () => view.current?.stopRecording(),
  }));

  if (camera?.status === 'denied') return renderObstacle('camera', openSettings);
  if (video && microphone?.status === 'denied') return renderObstacle('microphone', openSettings);
  if (broken) return renderObstacle('unavailable');
  if (!camera?.granted || (video && !microphone?.granted)) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode={video ? 'video' : 'picture'}
      mute={!video}
      facing={facing}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={() => setBroken(true)}
    />
  );
}
