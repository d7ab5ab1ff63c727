import type { Shelf } from '../ports';
import { fenceShelf } from '../sealing/fence';

export type Opening = ReturnType<typeof beginOpening>;

/** One spell of the container being open, and its hold on the shelf. */
export function beginOpening(shelf: Shelf) {
  const life = new AbortController();
  const grace = new AbortController();
  const [main, lasting] = [fenceShelf(shelf, life.signal), fenceShelf(shelf, grace.signal)];
  const finishing = new Set<Promise<unknown>>();

  return {
    lifetime: life.signal,
    shelf: main.shelf,
    /** For sealing a file that may exist nowhere else: a lock lets that finish, and a wipe does not. */
    lasting: {
      shelf: lasting.shelf,
      finish<Result>(work: Promise<Result>) {
        finishing.add(work);
        return work.finally(() => finishing.delete(work));
      },
    },

    /** Takes effect at once, and settles when the last write has ended. */
    async close() {
      life.abort();
      if (finishing.size > 0 && !grace.signal.aborted) {
        const cutShort = new Promise((resolve) => grace.signal.addEventListener('abort', resolve));
        await Promise.race([Promise.allSettled([...finishing]), cutShort]);
      }
      grace.abort();
      await Promise.all([main.drained(), lasting.drained()]);
    },
    cutShort: () => grace.abort(),
  };
}
