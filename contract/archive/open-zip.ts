// Reads a zip's directory. It is kept as its raw bytes, and an entry is parsed when asked for.
import { buf as crc32 } from 'crc-32';
import { SatchelError } from '../errors';
import { bytesPerMb, limits } from '../protocol';
import { locateDirectory } from './locate-directory';
import {
  damaged,
  extraIds,
  fieldsOf,
  fixedLengths,
  flagBits,
  readExactly,
  seeZip64,
  signatures,
  type Fields,
  type ZipSource,
} from './zip-format';

export interface ZipEntry {
  /** The whole path, undecoded. */
  nameBytes: Uint8Array;
  /** Otherwise the zip does not say how the name is encoded. */
  nameIsUtf8: boolean;
  markedAsFolder: boolean;
  size: number;
  compressedSize: number;
  crc: number;
  method: number;
  flags: number;
  encrypted: boolean;
  /** WinZip's AES field, without its id and length. */
  aes: Uint8Array | null;
  /** The MS-DOS date in the high half and time in the low. */
  dosTime: number;
  headerOffset: number;
}

export interface Zip {
  source: ZipSource;
  /** Folders and hidden entries included. */
  count: number;
  entry(index: number): ZipEntry;
}

// Room for the most entries at 400 bytes each, several times what real ones take.
const largestDirectory = limits.archiveEntries * 400;
const dosFolderBit = 0x10;

export const tooManyEntries = () =>
  new SatchelError(
    'archive_too_many_entries',
    `A zip may hold at most ${limits.archiveEntries} entries.`,
  );

/** `depth` is the number of archives that this one is inside. */
export async function openZip(source: ZipSource, depth = 0): Promise<Zip> {
  if (depth >= limits.archiveDepth) {
    throw new SatchelError('archive_too_deep', `Zips open ${limits.archiveDepth} deep at most.`);
  }
  const place = await locateDirectory(source);
  if (place.statedCount > limits.archiveEntries || place.length > largestDirectory) {
    throw tooManyEntries();
  }
  const directory = fieldsOf(new Uint8Array(place.length));
  for (let done = 0; done < place.length; done += 4 * bytesPerMb) {
    const length = Math.min(4 * bytesPerMb, place.length - done);
    directory.bytes.set(await readExactly(source, place.start + done, length), done);
  }
  const offsets = recordOffsets(directory);
  if (offsets.length < place.statedCount) throw damaged('its directory is incomplete');
  return {
    source,
    count: offsets.length,
    entry(index) {
      const at = offsets[index];
      if (at === undefined) throw new RangeError(`The zip has no entry ${index}.`);
      return parseRecord(directory, at, place.prefixLength);
    },
  };
}

function recordOffsets({ bytes, u16, u32 }: Fields): number[] {
  const offsets: number[] = [];
  let at = 0;
  while (
    at + fixedLengths.directoryRecord <= bytes.length &&
    u32(at) === signatures.directoryRecord
  ) {
    if (offsets.push(at) > limits.archiveEntries) throw tooManyEntries();
    at += fixedLengths.directoryRecord + u16(at + 28) + u16(at + 30) + u16(at + 32);
  }
  if (at > bytes.length) throw damaged('its directory is cut short');
  return offsets;
}

function parseRecord(directory: Fields, at: number, prefixLength: number): ZipEntry {
  const { bytes, u16, u32, u64 } = directory;
  const nameStart = at + fixedLengths.directoryRecord;
  const extrasStart = nameStart + u16(at + 28);
  const extrasEnd = extrasStart + u16(at + 30);
  const flags = u16(at + 8);
  const entry: ZipEntry = {
    nameBytes: bytes.subarray(nameStart, extrasStart),
    nameIsUtf8: (flags & flagBits.utf8) !== 0,
    markedAsFolder: (u32(at + 38) & dosFolderBit) !== 0 && u32(at + 24) === 0,
    size: u32(at + 24),
    compressedSize: u32(at + 20),
    crc: u32(at + 16),
    method: u16(at + 10),
    flags,
    encrypted: (flags & flagBits.encrypted) !== 0,
    aes: null,
    dosTime: u32(at + 12),
    headerOffset: u32(at + 42),
  };
  for (let field = extrasStart; field + 4 <= extrasEnd; field += 4 + u16(field + 2)) {
    let start = field + 4;
    const end = Math.min(start + u16(field + 2), extrasEnd);
    switch (u16(field)) {
      case extraIds.zip64:
        for (const key of ['size', 'compressedSize', 'headerOffset'] as const) {
          if (entry[key] !== seeZip64 || start + 8 > end) continue;
          entry[key] = u64(start);
          start += 8;
        }
        break;
      case extraIds.unicodePath:
        // The checksum tells whether an older tool has renamed the entry since.
        if (start + 5 < end && u32(start + 1) === crc32(entry.nameBytes) >>> 0) {
          entry.nameBytes = bytes.subarray(start + 5, end);
          entry.nameIsUtf8 = true;
        }
        break;
      case extraIds.aes:
        if (end - start === 7) entry.aes = bytes.subarray(start, end);
    }
  }
  entry.headerOffset += prefixLength;
  return entry;
}

/** The wall time at which the entry was saved, or null if it states none. Zips know no zones. */
export function savedAt({ dosTime }: ZipEntry): Date | null {
  const bits = (from: number, count: number) => (dosTime >>> from) & ((1 << count) - 1);
  if (bits(21, 4) === 0 || bits(16, 5) === 0) return null;
  return new Date(1980 + bits(25, 7), bits(21, 4) - 1, bits(16, 5), bits(11, 5), bits(5, 6));
}
