import { toHex } from '../../contract/bytes';
import type { Cryptography } from './ports';

export function newUuid(crypto: Cryptography): string {
  const random = crypto.random(16);
  random[6] = (random[6]! & 0x0f) | 0x40;
  random[8] = (random[8]! & 0x3f) | 0x80;
  return toHex(random).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
