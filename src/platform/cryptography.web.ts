import type { Bytes, Cryptography } from '../container/ports';

const randomBytesPerCall = 65_536;

const hex = (bytes: ArrayBuffer) =>
  Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const cryptography = {
  random(length) {
    const bytes = new Uint8Array(length);
    for (let start = 0; start < length; start += randomBytesPerCall) {
      crypto.getRandomValues(bytes.subarray(start, start + randomBytesPerCall));
    }
    return bytes;
  },

  async deriveCipher(key, salt, info) {
    const { subtle } = crypto;
    const derived = await subtle.deriveKey(
      { name: 'HKDF', hash: 'SHA-256', salt, info },
      await subtle.importKey('raw', key, 'HKDF', false, ['deriveKey']),
      { name: 'AES-GCM', length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
    return {
      encrypt: async (iv, plain) =>
        new Uint8Array(await subtle.encrypt({ name: 'AES-GCM', iv }, derived, plain)),
      decrypt: async (iv, sealed) =>
        new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, derived, sealed)),
    };
  },

  sha256: async (bytes) => hex(await crypto.subtle.digest('SHA-256', bytes)),

  async startSha256() {
    const hasher = await (await import('hash-wasm')).createSHA256();
    return { update: (bytes) => void hasher.update(bytes), hex: async () => hasher.digest() };
  },

  async stretchPasscode(password, salt, { memoryKiB, passes }) {
    const { argon2id } = await import('hash-wasm');
    const cost = { memorySize: memoryKiB, iterations: passes, parallelism: 1 };
    return (await argon2id({
      password,
      salt,
      ...cost,
      hashLength: 32,
      outputType: 'binary',
    })) as Bytes;
  },
} satisfies Cryptography;
