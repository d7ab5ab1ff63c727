// The container of doc, xls, ppt and password-protected OOXML, as [MS-CFB] defines it.
import { strFromU8 } from 'fflate';
import { fieldsOf, type Fields, type ZipSource } from '../archive/zip-format';

export const compoundSignature = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const lastSector = 0xfffffffa;
const entryBytes = 128;
const miniSectorBytes = 64;
const miniStreamCutoff = 4096;
const tableSectorsInHeader = 109;
const maxChain = 4096;

/** The first 64 bytes of each top-level stream, by lower-case name. Empty for a damaged file. */
export async function topStreams(file: ZipSource): Promise<Map<string, Fields>> {
  try {
    return await readTopStreams(file);
  } catch (error) {
    if (error instanceof RangeError) return new Map();
    throw error;
  }
}

async function readTopStreams(file: ZipSource) {
  const header = fieldsOf(await file.read(0, 512));
  const sectorBytes = header.u16(30) === 12 ? 4096 : 512;
  const perSector = sectorBytes / 4;
  const read = async (sector: number, offset: number, length: number) =>
    fieldsOf(await file.read(Math.min((sector + 1) * sectorBytes + offset, file.size), length));

  const tables = Array.from({ length: tableSectorsInHeader }, (_, at) => header.u32(76 + at * 4));
  for (
    let more = header.u32(68);
    more <= lastSector && tables.length < file.size / sectorBytes / perSector;
  ) {
    const slots = await read(more, 0, sectorBytes);
    for (let at = 0; at < sectorBytes - 4; at += 4) tables.push(slots.u32(at));
    more = slots.u32(sectorBytes - 4);
  }

  function chainFrom(first: number) {
    const sectors = [first];
    return async (offset: number, length: number) => {
      const wanted = Math.floor(offset / sectorBytes);
      while (sectors.length <= Math.min(wanted, maxChain)) {
        const last = sectors.at(-1)!;
        const table = tables[Math.floor(last / perSector)] ?? lastSector;
        sectors.push((await read(table, (last % perSector) * 4, 4)).u32(0));
      }
      return read(sectors[wanted] ?? lastSector, offset % sectorBytes, length);
    };
  }

  const directory = chainFrom(header.u32(48));
  const root = await directory(0, entryBytes);
  const miniStream = chainFrom(root.u32(116));
  const streams = new Map<string, Fields>();
  const siblings = new Set([root.u32(76)]);
  for (const index of siblings) {
    if (index > lastSector || siblings.size > maxChain) continue;
    const { bytes, u16, u32 } = await directory(index * entryBytes, entryBytes);
    siblings.add(u32(68)).add(u32(72));
    const name = strFromU8(bytes.subarray(0, u16(64)), true).replace(/\0/g, '');
    const inMiniStream = u32(120) > 0 && u32(120) < miniStreamCutoff;
    streams.set(
      name.toLowerCase(),
      await (inMiniStream
        ? miniStream(u32(116) * miniSectorBytes, miniSectorBytes)
        : read(u32(116), 0, miniSectorBytes)),
    );
  }
  return streams;
}
