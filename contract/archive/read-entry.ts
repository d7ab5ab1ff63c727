import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { SatchelError } from '../errors';
import { bytesPerMb } from '../protocol';
import { isolateEntry } from './isolate-entry';
import type { Zip, ZipEntry } from './open-zip';
import { damaged, fixedLengths, methods, recordAt, type ZipSource } from './zip-format';

type Chunks = AsyncIterable<Uint8Array<ArrayBuffer>>;

/** Gives the content of a zip's only entry. A wrong password is `file_password_protected`. */
export type UnzipAlone = (zip: ZipSource, password: string | undefined) => Chunks;

export interface ReadOptions {
  /** An entry that would inflate to more is refused before any of it is read. */
  maxBytes: number;
  password?: string;
  /** For encrypted and Deflate64 entries, which are refused without it. */
  unzipAlone?: UnzipAlone;
}

// Deflate expands 1,032 times at most, so one step yields no more than about 16 MiB.
const inflateStep = 16 * 1024;

/** Streams an entry's content. The length and CRC are checked by the time the stream ends. */
export async function* readEntry(zip: Zip, entry: ZipEntry, options: ReadOptions): Chunks {
  if (entry.size > options.maxBytes) {
    throw new SatchelError(
      'archive_entry_too_large',
      `An entry may inflate to at most ${Math.floor(options.maxBytes / bytesPerMb)} MB.`,
    );
  }
  let length = 0;
  let crc = 0;
  for await (const chunk of decode(await storedBytes(zip, entry), entry, options)) {
    length += chunk.length;
    if (length > entry.size) throw damaged('an entry is longer than it states');
    crc = crc32(chunk, crc);
    yield chunk;
  }
  // The second version of WinZip's AES has an authentication code in place of the CRC.
  const crcMatches = entry.aes?.[0] === 2 || crc >>> 0 === entry.crc;
  if (length === entry.size && crcMatches) return;
  throw damaged('an entry fails its checksum');
}

async function storedBytes({ source }: Zip, entry: ZipEntry): Promise<ZipSource> {
  const header = await recordAt(source, entry.headerOffset, 'localHeader');
  if (!header) throw damaged('an entry is missing');
  const start = entry.headerOffset + fixedLengths.localHeader + header.u16(26) + header.u16(28);
  const size = entry.compressedSize;
  if (start + size > source.size) throw damaged('an entry is cut short');
  return {
    size,
    read: (offset, length) => source.read(start + offset, Math.min(length, size - offset)),
  };
}

function decode(stored: ZipSource, entry: ZipEntry, { password, unzipAlone }: ReadOptions): Chunks {
  const method = entry.aes ? entry.aes[5] : entry.method;
  if (method !== methods.stored && method !== methods.deflate) {
    if (method !== methods.deflate64 || !unzipAlone) {
      throw new SatchelError('preview_unsupported', `Zip method ${method} is not supported.`);
    }
  } else if (!entry.encrypted) {
    return method === methods.stored ? inPieces(stored) : inflated(stored, entry.size);
  }
  if (!unzipAlone || (entry.encrypted && !password)) {
    throw new SatchelError('file_password_protected', 'The entry needs a password.');
  }
  return unzipAlone(isolateEntry(entry, stored), entry.encrypted ? password : undefined);
}

async function* inPieces(source: ZipSource): Chunks {
  for (let offset = 0; offset < source.size; offset += bytesPerMb) {
    yield await source.read(offset, Math.min(bytesPerMb, source.size - offset));
  }
}

async function* inflated(stored: ZipSource, size: number): Chunks {
  const ready: Uint8Array<ArrayBuffer>[] = [];
  const inflate = new Inflate((chunk) => chunk.length > 0 && ready.push(chunk));
  let produced = 0;
  let consumed = 0;
  let barren = 0;
  for await (const piece of inPieces(stored)) {
    for (let at = 0; at < piece.length; at += inflateStep) {
      const step = piece.subarray(at, at + inflateStep);
      consumed += step.length;
      try {
        inflate.push(step, consumed === stored.size);
      } catch (error) {
        throw damaged('an entry cannot be inflated', error);
      }
      // Past the stream's end fflate copies all that it is given at every step.
      barren = ready.length > 0 ? 0 : barren + step.length;
      if (barren > bytesPerMb) return;
      for (const chunk of ready.splice(0)) {
        produced += chunk.length;
        yield chunk;
      }
      if (produced >= size) return;
    }
  }
}
