// Expo's TextDecoder is JavaScript, and on Hermes takes five times as long as parsing the JSON that
// it decodes. Well-formed text goes to native code instead; the standard's edge cases stay with it.
import { bufferToString } from 'react-native-quick-crypto';
import { utf8 } from '../../contract/bytes';

function wellFormedText({ buffer, byteOffset, length }: Uint8Array): string | null {
  try {
    const text = bufferToString(buffer as ArrayBuffer, 'utf8', byteOffset, byteOffset + length);
    const doubtful = text.startsWith('\ufeff') || text.includes('\ufffd');
    return doubtful || utf8(text).length !== length ? null : text;
  } catch {
    return null;
  }
}

globalThis.TextDecoder = class extends TextDecoder {
  private streams = false;

  override decode(input?: AllowSharedBufferSource, options?: TextDecodeOptions): string {
    this.streams ||= options?.stream === true;
    const text = !this.streams && input instanceof Uint8Array ? wellFormedText(input) : null;
    return text ?? super.decode(input, options);
  }
};
