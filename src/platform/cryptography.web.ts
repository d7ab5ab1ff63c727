import { toHex } from '../../contract/bytes';
import type { Bytes, Cryptography } from '../container/ports';
import { openJob } from './hashing-jobs';

const randomBytesPerCall = 65_536;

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

  sha256: async (bytes) => toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),

  async startSha256() {
    const ask = openJob({ kind: 'sha256' });
    let previous: Promise<unknown> = Promise.resolve();
    return {
      // Waits for the piece before, so the worker hashes this one while the caller seals it.
      async update(bytes) {
        const earlier = previous;
        previous = ask(bytes.slice());
        previous.catch(() => {});
        await earlier;
      },
      hex: () => ask<string>(null),
    };
  },

  stretchPasscode: (passcode, salt, cost) =>
    openJob({ kind: 'argon2id', salt, cost })<Bytes>(passcode.slice()),
} satisfies Cryptography;
