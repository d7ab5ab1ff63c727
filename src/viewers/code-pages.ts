// Reach this only by `import()`: its tables are large, and most files never need them.
import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

export function decodeLegacy(bytes: Uint8Array, encoding: string): string {
  return iconv.decode(Buffer.from(bytes), encoding);
}
