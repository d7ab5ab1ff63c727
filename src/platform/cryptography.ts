import {
  argon2,
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomFillSync,
  Buffer,
} from 'react-native-quick-crypto';
import type { Bytes, Cryptography } from '../container/ports';

const algorithm = 'aes-256-gcm';
const tagBytes = 16;

/** The same memory as a plain array, whose `slice` copies where a Buffer's does not. */
const plainView = ({ buffer, byteOffset, length }: Buffer) =>
  new Uint8Array(buffer, byteOffset, length) as Bytes;

export const cryptography = {
  random: (length) => randomFillSync(new Uint8Array(length)),

  async deriveCipher(key, salt, info) {
    const derived = hkdfSync('sha256', key, salt, info, 32);
    return {
      async encrypt(nonce, plain) {
        const cipher = createCipheriv(algorithm, derived, nonce);
        const sealed = new Uint8Array(plain.length + tagBytes);
        sealed.set(cipher.update(plain));
        cipher.final();
        sealed.set(cipher.getAuthTag(), plain.length);
        return sealed;
      },
      async decrypt(nonce, sealed) {
        // OpenSSL would accept a shortened tag.
        if (sealed.length < tagBytes) throw new RangeError('Too short to hold a tag.');
        const decipher = createDecipheriv(algorithm, derived, nonce);
        decipher.setAuthTag(Buffer.from(sealed.subarray(-tagBytes)));
        const plain = decipher.update(sealed.subarray(0, -tagBytes));
        decipher.final();
        return plainView(plain);
      },
    };
  },

  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),

  async startSha256() {
    const hash = createHash('sha256');
    return { update: (bytes) => void hash.update(bytes), hex: async () => hash.digest('hex') };
  },

  stretchPasscode: (message, nonce, { memoryKiB, passes }) =>
    new Promise((resolve, reject) => {
      const parameters = {
        message,
        nonce,
        memory: memoryKiB,
        passes,
        parallelism: 1,
        tagLength: 32,
      };
      argon2('argon2id', parameters, (error, key) =>
        error ? reject(error) : resolve(plainView(key)),
      );
    }),
} satisfies Cryptography;
