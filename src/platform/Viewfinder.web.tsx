import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { photograph, record } from './browser-capture';
import type { Obstacle, ViewfinderProps } from './viewfinder-types';

async function obstacleOf(error: unknown, video: boolean): Promise<Obstacle> {
  if (!(error instanceof DOMException) || error.name !== 'NotAllowedError') return 'unavailable';
  const camera = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  return video && camera?.state === 'granted' ? 'microphone' : 'camera';
}

const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export function Viewfinder({
  mode,
  facing,
  ref,
  onReady,
  renderObstacle,
}: ViewfinderProps): ReactNode {
  const picture = useRef<HTMLVideoElement>(null);
  const stopRecording = useRef(() => {});
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  useEffect(() => {
    const video = mode === 'video';
    const facingMode = facing === 'back' ? 'environment' : 'user';
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode, width: { ideal: video ? 1280 : 4096 } },
      audio: video,
    });
    opening.then(
      (stream) => picture.current && (picture.current.srcObject = stream),
      (error: unknown) => obstacleOf(error, video).then(setObstacle),
    );
    const onHidden = () => document.hidden && stopRecording.current();
    document.addEventListener('visibilitychange', onHidden);
    return () => {
      document.removeEventListener('visibilitychange', onHidden);
      opening.then(stopTracks, () => {});
    };
  }, [mode, facing]);

  useImperativeHandle(ref, () => ({
    photograph: () => photograph(picture.current as HTMLVideoElement),
    record(maxBytes) {
      const { stop, file } = record(picture.current?.srcObject as MediaStream, maxBytes);
      stopRecording.current = stop;
      return file;
    },
    stop: () => stopRecording.current(),
  }));

  if (obstacle) return renderObstacle(obstacle);
  return (
    <video
      ref={picture}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      onPlaying={onReady}
      onContextMenu={(event) => event.preventDefault()}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
