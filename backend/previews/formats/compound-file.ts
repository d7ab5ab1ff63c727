// The container of doc, xls, ppt and password-protected OOXML, as [MS-CFB] defines it.
import type { RandomAccess } from './random-access';

const signature = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const lastSector = 0xfffffffa;
const entryBytes = 128;
const miniSectorBytes = 64;
const miniStreamCutoff = 4096;
const tableSectorsInHeader = 109;
const maxChain = 4096;

export const isCompoundFile = (head: Buffer) => head.subarray(0, 8).equals(signature);

/** The first 64 bytes of each top-level stream, by name. Empty if the container is damaged. */
export async function topStreams(file: RandomAccess): Promise<Map<string, Buffer>> {
  try {
    return await readTopStreams(file);
  } catch (error) {
    if (error instanceof RangeError) return new Map();
    throw error;
  }
}

async function readTopStreams(file: RandomAccess) {
  const header = await file.read(0, 512);
  const sectorBytes = header.readUInt16LE(30) === 12 ? 4096 : 512;
  const perSector = sectorBytes / 4;
  const read = (sector: number, offset: number, length: number) =>
    file.read((sector + 1) * sectorBytes + offset, length);
  const link = async (sector: number, slot: number) =>
    (await read(sector, slot * 4, 4)).readUInt32LE();

  const tableSectors = Array.from({ length: tableSectorsInHeader }, (_, slot) =>
    header.readUInt32LE(76 + slot * 4),
  );
  let moreTables = header.readUInt32LE(68);
  for (let hops = 0; moreTables <= lastSector && hops < maxChain; hops++) {
    const slots = await read(moreTables, 0, sectorBytes);
    for (let at = 0; at < sectorBytes - 4; at += 4) tableSectors.push(slots.readUInt32LE(at));
    moreTables = slots.readUInt32LE(sectorBytes - 4);
  }

  async function chainFrom(first: number) {
    const chain = new Set<number>();
    for (let at = first; at <= lastSector && !chain.has(at) && chain.size < maxChain;) {
      chain.add(at);
      at = await link(tableSectors[Math.floor(at / perSector)] ?? lastSector, at % perSector);
    }
    const sectors = [...chain];
    return (offset: number, length: number) =>
      read(sectors[Math.floor(offset / sectorBytes)] ?? lastSector, offset % sectorBytes, length);
  }

  const directory = await chainFrom(header.readUInt32LE(48));
  const root = await directory(0, entryBytes);
  const miniStream = await chainFrom(root.readUInt32LE(116));
  const streams = new Map<string, Buffer>();
  const siblings = new Set([root.readUInt32LE(76)]);
  for (const index of siblings) {
    if (index > lastSector || siblings.size > maxChain) continue;
    const entry = await directory(index * entryBytes, entryBytes);
    siblings.add(entry.readUInt32LE(68)).add(entry.readUInt32LE(72));
    const start = entry.readUInt32LE(116);
    streams.set(
      entry.toString('utf16le', 0, entry.readUInt16LE(64) - 2).toLowerCase(),
      entry.readUInt32LE(120) < miniStreamCutoff
        ? await miniStream(start * miniSectorBytes, miniSectorBytes)
        : await read(start, 0, miniSectorBytes),
    );
  }
  return streams;
}
