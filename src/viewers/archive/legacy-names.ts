// Apart, so that the code page tables load only for a zip that needs them.
import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

export function decodeLegacy(bytes: Uint8Array, encoding: string): string {
  return iconv.decode(Buffer.from(bytes), encoding);
}
