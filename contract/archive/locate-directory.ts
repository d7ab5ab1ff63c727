import { SatchelError } from '../errors';
import {
  damaged,
  fieldsOf,
  fixedLengths,
  recordAt,
  signatures,
  type Fields,
  type ZipSource,
} from './zip-format';

export interface DirectoryPlace {
  start: number;
  length: number;
  /** Old writers let this wrap at 65,536, so it is only a lower bound. */
  statedCount: number;
  /** Bytes in front of the zip, such as a self-extractor, that its offsets do not count. */
  prefixLength: number;
}

const longestComment = 0xffff;
// A comment can hold the end record's signature, but not often.
const candidatesTried = 8;

async function statedPlace(source: ZipSource, end: Fields, endOffset: number) {
  const locatorOffset = endOffset - fixedLengths.zip64Locator;
  const locator = await recordAt(source, locatorOffset, 'zip64Locator');
  for (const offset of locator ? [locatorOffset - fixedLengths.zip64End, locator.u64(8)] : []) {
    const wide = await recordAt(source, offset, 'zip64End');
    if (!wide) continue;
    const [count, length, start] = [wide.u64(32), wide.u64(40), wide.u64(48)];
    return { disk: wide.u32(16), count, length, start, endsAt: offset };
  }
  const [count, length, start] = [end.u16(10), end.u32(12), end.u32(16)];
  return { disk: end.u16(4), count, length, start, endsAt: endOffset };
}

async function placeFrom(source: ZipSource, end: Fields, endOffset: number) {
  const stated = await statedPlace(source, end, endOffset);
  const isLast = endOffset + fixedLengths.end + end.u16(20) === source.size;
  if (isLast && stated.disk !== 0) {
    throw new SatchelError('preview_unsupported', 'This is one part of a split zip.');
  }
  const gap = stated.endsAt - stated.length - stated.start;
  if (gap < 0) return null;
  // With bytes both before and after it, this is a zip stored inside one that was cut short.
  for (const prefixLength of isLast ? [gap, 0] : [0]) {
    const start = stated.start + prefixLength;
    const found =
      stated.length === 0
        ? stated.count === 0 && prefixLength === gap
        : await recordAt(source, start, 'directoryRecord');
    if (found) return { start, length: stated.length, statedCount: stated.count, prefixLength };
  }
  return null;
}

/** Finds the central directory from the end record, reading only the file's tail. */
export async function locateDirectory(source: ZipSource): Promise<DirectoryPlace> {
  if (source.size === 0) throw new SatchelError('file_empty', 'The file is empty.');
  const tailStart = Math.max(0, source.size - fixedLengths.end - longestComment);
  const tail = fieldsOf(await source.read(tailStart, source.size - tailStart));
  let tried = 0;
  for (let at = tail.bytes.length - fixedLengths.end; at >= 0 && tried < candidatesTried; at--) {
    if (tail.u32(at) !== signatures.end) continue;
    tried++;
    const place = await placeFrom(source, fieldsOf(tail.bytes.subarray(at)), tailStart + at);
    if (place) return place;
  }
  throw damaged('its directory is missing');
}
