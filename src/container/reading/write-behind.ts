import type { Bytes } from '../ports';

const lullMs = 400;
const mostWaiting = 12;

/**
 * Holds fetched segments back from the disk until reading pauses or `signal` ends it, since
 * sealing and storing one costs about as much as fetching the next.
 */
export function createWriteBehind(signal: AbortSignal) {
  const waiting = new Map<number, { bytes: Bytes; write(): Promise<unknown> }>();
  let writing: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let fetches = 0;

  function flush() {
    clearTimeout(timer);
    writing = Promise.all([writing, ...[...waiting.values()].map(({ write }) => write())]).then(
      () => {},
    );
    waiting.clear();
  }
  signal.addEventListener('abort', flush);

  return {
    flush,
    held: (segment: number) => waiting.get(segment)?.bytes,

    /** Nothing is written for the sake of a pause while `fetching` lasts. */
    during<Result>(fetching: Promise<Result>): Promise<Result> {
      fetches++;
      clearTimeout(timer);
      return fetching.finally(() => {
        if (--fetches === 0 && waiting.size > 0) timer = setTimeout(flush, lullMs);
      });
    },

    /** `write` must not reject. A long read waits for the disk, or would pile up in memory. */
    async add(segment: number, bytes: Bytes, write: () => Promise<unknown>) {
      waiting.set(segment, { bytes, write });
      if (waiting.size < mostWaiting && !signal.aborted) return;
      const earlier = writing;
      flush();
      await earlier;
    },
  };
}
