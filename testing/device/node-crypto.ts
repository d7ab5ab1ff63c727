import {
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
  scryptSync,
} from 'node:crypto';
import type { Bytes, Cryptography } from '../../src/container/ports';

const bytes = (...pieces: Uint8Array[]): Bytes => new Uint8Array(Buffer.concat(pieces));

/** Real AES and HKDF. Passcodes get a cheap KDF, since a simulation unlocks thousands of times. */
export const nodeCrypto: Cryptography = {
  random: (length) => bytes(randomBytes(length)),
  async deriveCipher(key, salt, info) {
    const derived = Buffer.from(hkdfSync('sha256', key, salt, info, 32));
    return {
      async encrypt(nonce, plain) {
        const cipher = createCipheriv('aes-256-gcm', derived, nonce);
        return bytes(cipher.update(plain), cipher.final(), cipher.getAuthTag());
      },
      async decrypt(nonce, sealed) {
        const cipher = createDecipheriv('aes-256-gcm', derived, nonce, { authTagLength: 16 });
        cipher.setAuthTag(sealed.subarray(-16));
        return bytes(cipher.update(sealed.subarray(0, -16)), cipher.final());
      },
    };
  },
  sha256: async (data) => createHash('sha256').update(data).digest('hex'),
  async startSha256() {
    const hash = createHash('sha256');
    return { update: (data) => void hash.update(data), hex: async () => hash.digest('hex') };
  },
  stretchPasscode: async (passcode, salt) => bytes(scryptSync(passcode, salt, 32, { N: 2 })),
};
