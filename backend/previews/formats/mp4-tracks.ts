import type { RandomAccess } from './random-access';

const containers = ['moov', 'trak', 'mdia'];
const maxBoxes = 256;

/** The handler of each track of an MP4 or QuickTime file: `vide`, `soun` and so on. */
export async function trackHandlers(file: RandomAccess): Promise<string[]> {
  const handlers: string[] = [];
  // Stepping into a container instead of over it visits its boxes in file order.
  for (let offset = 0, seen = 0; seen < maxBoxes; seen++) {
    const box = await file.read(offset, 20);
    if (box.length < 20) break;
    const type = box.toString('latin1', 4, 8);
    const size = box.readUInt32BE() === 1 ? Number(box.readBigUInt64BE(8)) : box.readUInt32BE();
    if (size < 8 || (handlers.length > 0 && (type === 'mdat' || type === 'moof'))) break;
    if (type === 'hdlr') handlers.push(box.toString('latin1', 16, 20));
    offset += containers.includes(type) ? 8 : size;
  }
  return handlers;
}
