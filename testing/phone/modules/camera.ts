import { createElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { hardware, subscribe } from '../hardware';

const permission = () => ({
  granted: hardware.cameraAllowed,
  status: hardware.cameraAllowed ? 'granted' : 'denied',
});

export function useCameraPermissions() {
  const [answer, setAnswer] = useState(permission);
  const [read] = useState(() => async () => setAnswer(permission()));
  return [answer, read, read];
}

export function CameraView({ onBarcodeScanned }: { onBarcodeScanned(code: object): void }) {
  useEffect(() => subscribe('code', onBarcodeScanned).remove, [onBarcodeScanned]);
  return createElement(View, { testID: 'camera' });
}
