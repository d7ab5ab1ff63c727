import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createElement, useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import { hardware, nativeCall, sandbox, subscribe } from '../hardware';
import { place } from './document-picker';
import { permission } from './permissions';

const [getCameraPermissionsAsync, requestCameraPermissionsAsync] = permission('cameraAllowed');
const [getMicrophonePermissionsAsync, requestMicrophonePermissionsAsync] =
  permission('microphoneAllowed');

export const Camera = {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync,
  getMicrophonePermissionsAsync,
  requestMicrophonePermissionsAsync,
};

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
