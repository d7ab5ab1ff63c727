import { CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { Linking, type StyleProp, View, type ViewStyle } from 'react-native';
import { cameraPermission, usePermission } from './permission';

interface Props {
  style?: StyleProp<ViewStyle>;
  /** Called once for a code, however long it stays in sight. */
  onCode(text: string): void;
  renderRefusal(openSettings: () => void): ReactNode;
}

export const canScanCodes: boolean = true;

export function CodeScanner({ style, onCode, renderRefusal }: Props): ReactNode {
  const allowed = usePermission(cameraPermission);
  const lastCode = useRef<string>(null);

  if (allowed === false) return renderRefusal(() => void Linking.openSettings());
  if (!allowed) return <View style={style} />;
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
