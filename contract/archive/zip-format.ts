// The parts of PKWARE's APPNOTE that reading needs.
import { SatchelError } from '../errors';

/** Bytes with random access. A read past the end is cut short. */
export interface ZipSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export const signatures = {
  localHeader: 0x04034b50,
  descriptor: 0x08074b50,
  directoryRecord: 0x02014b50,
  end: 0x06054b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
} as const;

export const fixedLengths = {
  localHeader: 30,
  directoryRecord: 46,
  end: 22,
  zip64End: 56,
  zip64Locator: 20,
} as const;

export const flagBits = { encrypted: 1, descriptor: 1 << 3, utf8: 1 << 11 } as const;
export const methods = { stored: 0, deflate: 8, deflate64: 9, aes: 99 } as const;
export const extraIds = { zip64: 0x0001, unicodePath: 0x7075, aes: 0x9901 } as const;

/** In a 32-bit field this means that the value is in a Zip64 field instead. */
export const seeZip64 = 0xffffffff;

export const damaged = (detail: string, cause?: unknown) =>
  new SatchelError('file_damaged', `The zip is damaged: ${detail}.`, { cause });

export function fieldsOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number) => view.getUint32(at, true);
  return {
    bytes,
    u16: (at: number) => view.getUint16(at, true),
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
  };
}
export type Fields = ReturnType<typeof fieldsOf>;

export async function readExactly(source: ZipSource, offset: number, length: number) {
  if (offset < 0 || offset + length > source.size) throw damaged('it is cut short');
  return source.read(offset, length);
}

/** The fixed fields of the record at `offset`, or null if something else is there. */
export async function recordAt(source: ZipSource, offset: number, kind: keyof typeof fixedLengths) {
  if (offset < 0 || offset + fixedLengths[kind] > source.size) return null;
  const fields = fieldsOf(await source.read(offset, fixedLengths[kind]));
  return fields.u32(0) === signatures[kind] ? fields : null;
}
