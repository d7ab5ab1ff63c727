import QRCode from 'react-native-qrcode-svg';
import { fixedColours } from '../../ui/palettes';

/** In a file of its own, so that the encoder loads only when it is needed. */
export default function SetupQr({ value }: { value: string }) {
  return (
    <QRCode
      value={value}
      size={232}
      quietZone={24}
      color={fixedColours.ink}
      backgroundColor={fixedColours.paper}
    />
  );
}
