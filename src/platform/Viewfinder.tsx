import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import { SatchelError } from '../../contract/errors';
import { cameraPermission, microphonePermission, usePermission } from './permission';
import { chosenFromCache, pickerFailure } from './pick-files';
import type { ViewfinderProps } from './viewfinder-types';

const openSettings = () => void Linking.openSettings();

/** The camera writes to the app's cache alone, never to the gallery. */
async function captured(capture?: Promise<{ uri: string } | undefined>) {
  const result = await capture?.catch(pickerFailure);
  if (!result) throw new SatchelError('file_unreadable', 'The camera gave nothing.');
  return chosenFromCache(result);
}

export function Viewfinder({
  mode,
  facing,
  ref,
  onReady,
  whileAway,
  renderObstacle,
}: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  const video = mode === 'video';
  const camera = usePermission(cameraPermission, whileAway);
  // Android answers one request at a time.
  const microphone = usePermission(video && camera === true && microphonePermission, whileAway);
  const [broken, setBroken] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') view.current?.stopRecording();
    });
    return () => subscription.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    photograph: () => captured(view.current?.takePictureAsync({ quality: 0.9 })),
    // Android reads the size as a 32-bit integer.
    record: (maxBytes) =>
      captured(view.current?.recordAsync({ maxFileSize: Math.min(maxBytes, 2 ** 31 - 1) })),
    stop: () => view.current?.stopRecording(),
  }));

  if (camera === false) return renderObstacle('camera', openSettings);
  if (microphone === false) return renderObstacle('microphone', openSettings);
  if (broken) return renderObstacle('unavailable');
  if (!camera || (video && !microphone)) return null;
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
