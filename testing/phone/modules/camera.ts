import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createElement, useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { View } from 'react-native';
import { hardware, nativeCall, sandbox, subscribe } from '../hardware';
import { place } from './document-picker';

function permissionHook(setting: 'cameraAllowed' | 'microphoneAllowed') {
  const permission = () => ({
    granted: hardware[setting],
    status: hardware[setting] ? 'granted' : 'denied',
  });
  return function usePermission() {
    const [answer, setAnswer] = useState(permission);
    const [read] = useState(() => async () => setAnswer(permission()));
    return [answer, read, read];
  };
}

export const useCameraPermissions = permissionHook('cameraAllowed');
export const useMicrophonePermissions = permissionHook('microphoneAllowed');

function save(extension: string, maxBytes = Infinity) {
  const file = path.join(sandbox.cache, 'Camera', randomUUID() + extension);
  return { uri: place(file, Buffer.from(hardware.scene).subarray(0, maxBytes)) };
}

function createCamera() {
  let stop = () => {};
  return {
    takePictureAsync: nativeCall(() => save('.jpg')),
    recordAsync: nativeCall(async ({ maxFileSize }: { maxFileSize: number }) => {
      if (hardware.scene.length < maxFileSize) await new Promise<void>((end) => (stop = end));
      return save(process.env.EXPO_OS === 'ios' ? '.mov' : '.mp4', maxFileSize);
    }),
    stopRecording: () => stop(),
  };
}

interface Props {
  ref?: Ref<unknown>;
  onCameraReady?(): void;
  onBarcodeScanned?(code: object): void;
}

export function CameraView({ ref, onCameraReady, onBarcodeScanned }: Props) {
  useImperativeHandle(ref, createCamera, []);
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  useEffect(
    () => onBarcodeScanned && subscribe('code', onBarcodeScanned).remove,
    [onBarcodeScanned],
  );
  return createElement(View, { testID: 'camera' });
}
