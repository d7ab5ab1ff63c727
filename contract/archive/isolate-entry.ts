import { SatchelError } from '../errors';
import type { ZipEntry } from './open-zip';
import { extraIds, flagBits, seeZip64, signatures, type ZipSource } from './zip-format';

/** What the only entry of an isolated zip is called. */
export const isolatedName = 'entry';

const u16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
const u32 = (value: number) => [...u16(value), ...u16(value >>> 16)];

/**
 * Wraps one entry's stored bytes as a zip of its own. Another library can then open it without
 * a copy of the whole archive, and without meeting a path or attribute that the archive chose.
 */
export function isolateEntry(entry: ZipEntry, stored: ZipSource): ZipSource {
  if (Math.max(entry.size, stored.size) + 1024 >= seeZip64) {
    throw new SatchelError('archive_entry_too_large', 'Such an entry opens only up to 4 GB.');
  }
  const name = [...isolatedName].map((letter) => letter.charCodeAt(0));
  const extra = entry.aes ? [...u16(extraIds.aes), ...u16(entry.aes.length), ...entry.aes] : [];
  const sums = [...u32(entry.crc), ...u32(stored.size), ...u32(entry.size)];
  const version = u16(entry.aes ? 51 : 21);
  // The descriptor flag stays, since it decides which byte checks a ZipCrypto password.
  const described = [
    ...version,
    ...u16(entry.flags),
    ...u16(entry.method),
    ...u32(entry.dosTime),
    ...sums,
    ...u16(name.length),
    ...u16(extra.length),
  ];
  const head = [...u32(signatures.localHeader), ...described, ...name, ...extra];
  const descriptor =
    entry.flags & flagBits.descriptor ? [...u32(signatures.descriptor), ...sums] : [];
  const noCommentAttributesOrOffset = new Array<number>(14).fill(0);
  const directory = [
    ...u32(signatures.directoryRecord),
    ...version,
    ...described,
    ...noCommentAttributesOrOffset,
    ...name,
    ...extra,
  ];
  const end = [
    ...u32(signatures.end),
    ...[0, 0, 1, 1].flatMap(u16),
    ...u32(directory.length),
    ...u32(head.length + stored.size + descriptor.length),
    ...u16(0),
  ];
  return joined([inMemory(head), stored, inMemory([...descriptor, ...directory, ...end])]);
}

function inMemory(values: number[]): ZipSource {
  const bytes = Uint8Array.from(values);
  return { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

function joined(parts: ZipSource[]): ZipSource {
  const size = parts.reduce((sum, part) => sum + part.size, 0);
  return {
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      let partStart = 0;
      for (const part of parts) {
        const from = Math.max(offset, partStart);
        const to = Math.min(offset + bytes.length, partStart + part.size);
        if (from < to) bytes.set(await part.read(from - partStart, to - from), from - offset);
        partStart += part.size;
      }
      return bytes;
    },
  };
}
