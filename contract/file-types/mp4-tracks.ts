import { strFromU8 } from 'fflate';
import type { ZipSource } from '../archive/zip-format';

const containers = ['moov', 'trak', 'mdia'];
const maxBoxes = 256;

/** The handler of each track of an MP4 or QuickTime file: `vide`, `soun` and so on. */
export async function trackHandlers(file: ZipSource): Promise<string[]> {
  const handlers: string[] = [];
  let end = file.size;
  // Stepping into a container instead of over it visits its boxes in file order.
  for (let offset = 0, seen = 0; offset + 20 <= end && seen < maxBoxes; seen++) {
    const box = await file.read(offset, 20);
    const number = (from: number, to: number) =>
      box.subarray(from, to).reduce((sum, byte) => sum * 256 + byte, 0);
    const type = strFromU8(box.subarray(4, 8), true);
    const size = number(0, 4) === 1 ? number(8, 16) : number(0, 4);
    if (size < 8) break;
    if (type === 'moov') end = Math.min(end, offset + size);
    if (type === 'hdlr') handlers.push(strFromU8(box.subarray(16), true));
    offset += containers.includes(type) ? 8 : size;
  }
  return handlers;
}
