import { joinBytes } from '../../../contract/bytes';
import type { ByteSource, Bytes } from '../ports';
import { ignoreFailure } from '../tasks';
import { assertOpen } from './fence';
import { damaged, lastSegment, segmentAt, segmentStart, type SegmentCipher } from './segments';
import type { SealedStore } from './store';

export type SegmentReader = (segment: number) => Promise<Bytes>;

/** Opens a blob's segments. A missing or altered one throws `copy_damaged`. */
export function blobSegments(
  store: SealedStore,
  name: string,
  label: string,
  size: number,
): SegmentReader {
  let cipher: Promise<SegmentCipher> | undefined;
  const stored = async (segment: number) => {
    const sealed = await store.get(name, segment);
    if (!sealed) throw damaged();
    return sealed;
  };
  return async (segment) => {
    const reading = stored(segment);
    cipher ??= (segment === 0 ? reading : stored(0))
      .then((first) => store.sealing.resume(label, first))
      .catch((error: unknown) => {
        cipher = undefined;
        throw error;
      });
    const [{ open }, sealed] = await Promise.all([cipher, reading]);
    return open(segment, segment === lastSegment(size), sealed);
  };
}

const segmentsKept = 8;
const tailSegments = 3;
const segmentEnd = (offset: number) => segmentStart(segmentAt(offset) + 1);

/** Random access over segments. It keeps the last few in memory, and reads ahead of a scan. */
export function sourceOver(size: number, read: SegmentReader, lifetime: AbortSignal): ByteSource {
  const kept = new Map<number, Promise<Bytes>>();

  function segmentBytes(segment: number) {
    const bytes = kept.get(segment) ?? read(segment);
    kept.delete(segment);
    kept.set(segment, bytes);
    bytes.catch(() => kept.get(segment) === bytes && kept.delete(segment));
    if (kept.size > segmentsKept) kept.delete(kept.keys().next().value!);
    return bytes;
  }

  // A video's, a zip's and a PDF's index lies at the end, and is read to the last byte.
  const inTail = (segment: number) => segment > 0 && lastSegment(size) - segment <= tailSegments;

  function readAhead(segment: number, readGoesOn: boolean) {
    const left = lastSegment(size) - segment;
    const scanning = readGoesOn || (kept.has(segment - 1) && kept.has(segment - 2));
    const count = inTail(segment) ? left : Number(scanning && left > 0);
    for (let next = 1; next <= count; next++) segmentBytes(segment + next).catch(ignoreFailure);
  }

  return {
    size,
    pieceEnd: (offset) => (inTail(segmentAt(offset)) ? size : segmentEnd(offset)),
    async read(offset, length) {
      assertOpen(lifetime);
      const end = Math.min(size, offset + length);
      const pieces: Bytes[] = [];
      for (let at = Math.max(0, offset); at < end; at = segmentEnd(at)) {
        const segment = segmentAt(at);
        const bytes = segmentBytes(segment);
        readAhead(segment, segmentAt(end - 1) > segment);
        const start = segmentStart(segment);
        pieces.push((await bytes).subarray(at - start, end - start));
      }
      assertOpen(lifetime);
      // Always a copy: a reader such as pdf.js takes the buffer away.
      return joinBytes(pieces);
    },
  };
}

export async function* chunksOf(source: ByteSource): AsyncGenerator<Bytes> {
  for (let segment = 0; segmentStart(segment) < source.size; segment++) {
    yield source.read(segmentStart(segment), segmentStart(segment + 1) - segmentStart(segment));
  }
}
