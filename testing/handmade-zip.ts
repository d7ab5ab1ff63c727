// Writes zips field by field, so that a test can state what no well-behaved writer would.
import { buf as crc32 } from 'crc-32';
import { deflateRawSync } from 'node:zlib';

export interface HandmadeEntry {
  name: string | Uint8Array;
  content?: string | Uint8Array;
  method?: number;
  flags?: number;
  extra?: Uint8Array;
  /** Replaces the compressed bytes. */
  stored?: Uint8Array;
  statedSize?: number;
}

export function packed(...fields: [bytes: number, value: number][]): Buffer {
  const bytes = Buffer.alloc(fields.reduce((sum, [length]) => sum + length, 0));
  fields.reduce((at, [length, value]) => bytes.writeUIntLE(value, at, length), 0);
  return bytes;
}

export function handmadeZip(entries: HandmadeEntry[], comment = Buffer.alloc(0)): Buffer {
  const body: Uint8Array[] = [];
  const directory: Uint8Array[] = [];
  let offset = 0;
  for (const entry of entries) {
    const { content = '', flags = 0, extra = Buffer.alloc(0) } = entry;
    const [name, plain] = [Buffer.from(entry.name), Buffer.from(content)];
    const method = entry.method ?? (plain.length > 0 ? 8 : 0);
    const stored = entry.stored ?? (method === 8 ? deflateRawSync(plain) : plain);
    const common = packed(
      [2, 20], [2, flags], [2, method], [4, 0x5a8e7440], [4, crc32(plain) >>> 0],
      [4, stored.length], [4, entry.statedSize ?? plain.length], [2, name.length], [2, extra.length],
    ); // prettier-ignore
    body.push(packed([4, 0x04034b50]), common, name, extra, stored);
    directory.push(packed([4, 0x02014b50], [2, 20]), common, packed([6, 0], [4, 0], [4, offset]));
    directory.push(name, extra);
    offset += 30 + name.length + extra.length + stored.length;
  }
  const records = Buffer.concat(directory);
  const count = entries.length % 0x10000;
  const end = packed(
    [4, 0x06054b50], [4, 0], [2, count], [2, count], [4, records.length], [4, offset], [2, comment.length],
  ); // prettier-ignore
  return Buffer.concat([Buffer.concat(body), records, end, comment]);
}

/** A zip of so many empty entries, all of one name. Its stated count wraps, as macOS lets it. */
export function crowdedZip(count: number): Buffer {
  const one = handmadeZip([{ name: 'a.txt' }]);
  const [local, record, end] = [one.subarray(0, 35), one.subarray(35, -22), one.subarray(-22)];
  const records = Buffer.alloc(record.length * count, record);
  packed([2, count % 0x10000], [2, count % 0x10000], [4, records.length]).copy(end, 8);
  return Buffer.concat([local, records, end]);
}

export function sourceOf(bytes: Uint8Array) {
  const source = {
    size: bytes.length,
    bytesRead: 0,
    async read(offset: number, length: number) {
      const part = new Uint8Array(bytes.subarray(offset, offset + length));
      source.bytesRead += part.length;
      return part;
    },
  };
  return source;
}
