import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect, useRef } from 'react';
import { AppState, Linking, type StyleProp, View, type ViewStyle } from 'react-native';

interface Props {
  style?: StyleProp<ViewStyle>;
  /** Called once for a code, however long it stays in sight. */
  onCode(text: string): void;
  renderRefusal(openSettings: () => void): ReactNode;
}

export const canScanCodes: boolean = true;

export function CodeScanner({ style, onCode, renderRefusal }: Props): ReactNode {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const lastCode = useRef<string>(null);

  // The user may come back from the system's settings with the camera allowed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  if (permission?.status === 'denied') return renderRefusal(() => void Linking.openSettings());
  if (!permission?.granted) return <View style={style} />;
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => {
        if (data !== lastCode.current) onCode((lastCode.current = data));
      }}
    />
  );
}
