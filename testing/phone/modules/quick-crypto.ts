// The library is Node's crypto API on OpenSSL, so Node's own stands in for nearly all of it.
import crypto from 'node:crypto';
import { hashRaw } from '@node-rs/argon2';

interface Argon2Parameters {
  message: Uint8Array;
  nonce: Uint8Array;
  memory: number;
  passes: number;
  parallelism: number;
  tagLength: number;
}

export { Buffer } from 'node:buffer';
export const { createCipheriv, createDecipheriv, createHash, randomFillSync } = crypto;

export const hkdfSync = (...args: Parameters<typeof crypto.hkdfSync>) =>
  Buffer.from(crypto.hkdfSync(...args));

/** Makes no promise for damaged text, so here it drops what it cannot read. */
export const bufferToString = (buffer: ArrayBuffer, encoding: 'utf8', start: number, end: number) =>
  Buffer.from(buffer)
    .toString(encoding, start, end)
    .replace(/\ufffd+$/, '');

export function argon2(
  algorithm: string,
  { message, nonce, memory, passes, parallelism, tagLength }: Argon2Parameters,
  done: (error: Error | null, key?: Buffer) => void,
) {
  hashRaw(message, {
    algorithm: ['argon2d', 'argon2i', 'argon2id'].indexOf(algorithm),
    salt: nonce,
    memoryCost: memory,
    timeCost: passes,
    parallelism,
    outputLen: tagLength,
  }).then((key) => done(null, key), done);
}
