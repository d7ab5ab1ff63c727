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
  let cipher: SegmentCipher | undefined;
  const stored = async (segment: number) => {
    const sealed = await store.get(name, segment);
    if (!sealed) throw damaged();
    return sealed;
  };
  return async (segment) => {
    const sealed = await stored(segment);
    cipher ??= await store.sealing.resume(label, segment === 0 ? sealed : await stored(0));
    return cipher.open(segment, segment === lastSegment(size), sealed);
  };
}

const segmentsKept = 8;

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

  return {
    size,
    async read(offset, length) {
      assertOpen(lifetime);
      const end = Math.min(size, offset + length);
      const pieces: Bytes[] = [];
      for (let at = Math.max(0, offset); at < end; at = segmentStart(segmentAt(at) + 1)) {
        const segment = segmentAt(at);
        const scanning = kept.has(segment - 1) && kept.has(segment - 2);
        const bytes = segmentBytes(segment);
        if ((scanning || segmentAt(end - 1) > segment) && segment < lastSegment(size)) {
          segmentBytes(segment + 1).catch(ignoreFailure);
        }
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
