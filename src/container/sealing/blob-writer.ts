import type { Bytes } from '../ports';
import { ignoreFailure } from '../tasks';
import { sealedSegmentBytes, segmentStart, type SegmentCipher } from './segments';
import type { SealedStore } from './store';

const segmentsInFlight = 4;

export type BlobWriter = ReturnType<typeof createBlobWriter>;

/** Seals a stream of any length into a blob, from `firstSegment` on, in bounded memory. */
export function createBlobWriter(
  store: SealedStore,
  name: string,
  cipher: SegmentCipher,
  firstSegment = 0,
) {
  let segment = firstSegment;
  /** Whole buffers whose bytes have been sealed, to be filled again. */
  const spare: ArrayBuffer[] = [];
  const newBuffer = () =>
    new Uint8Array(
      spare.pop() ?? new ArrayBuffer(sealedSegmentBytes),
      0,
      segmentStart(segment + 1) - segmentStart(segment),
    );
  let buffer = newBuffer();
  let filled = 0;
  const storing: Promise<void>[] = [];

  async function flush(last: boolean) {
    const index = segment++;
    const plain = buffer.subarray(0, filled);
    const stored = cipher.seal(index, last, plain).then((bytes) => {
      spare.push(plain.buffer);
      return store.put([{ name, segment: index, bytes }]);
    });
    // Its failure surfaces where it is awaited, which may be later.
    stored.catch(ignoreFailure);
    storing.push(stored);
    if (!last) buffer = newBuffer();
    filled = 0;
    if (storing.length > segmentsInFlight) await storing.shift();
  }

  return {
    /** How many bytes of the file it has taken, those before `firstSegment` included. */
    position: () => segmentStart(segment) + filled,

    async write(chunk: Bytes) {
      for (let offset = 0; offset < chunk.length;) {
        // A full segment waits for the next byte, since until then it may be the last.
        if (filled === buffer.length) await flush(false);
        const piece = chunk.subarray(offset, offset + buffer.length - filled);
        buffer.set(piece, filled);
        filled += piece.length;
        offset += piece.length;
      }
    },

    async finish() {
      await flush(true);
      await Promise.all(storing);
    },

    /** Waits out the writes under way, so that the blob can be removed or resumed. */
    async settle() {
      await Promise.allSettled(storing);
    },
  };
}

/** Seals `chunks` into a new blob, and leaves nothing behind if that fails. */
export async function sealStream(
  store: SealedStore,
  name: string,
  label: string,
  chunks: AsyncIterable<Bytes>,
) {
  const writer = createBlobWriter(store, name, await store.sealing.begin(label));
  try {
    for await (const chunk of chunks) await writer.write(chunk);
    const size = writer.position();
    await writer.finish();
    return size;
  } catch (error) {
    await writer.settle();
    await store.remove([name]).catch(ignoreFailure);
    throw error;
  }
}
