import { SatchelError } from '../../../contract/errors';
import type { Shelf } from '../ports';

export function assertOpen(lifetime: AbortSignal): void {
  if (lifetime.aborted) throw new SatchelError('container_closed', 'The container has closed.');
}

/** `task`, but its result is withheld if `lifetime` ends first. */
export function whileOpen<Args extends unknown[], Result>(
  lifetime: AbortSignal,
  task: (...args: Args) => Promise<Result>,
) {
  return async (...args: Args) => {
    assertOpen(lifetime);
    const result = await task(...args);
    assertOpen(lifetime);
    return result;
  };
}

/**
 * A shelf that refuses everything once `lifetime` ends, so that a late reply writes nothing.
 * `drained` waits for the writes already begun, which a wipe must outlast.
 */
export function fenceShelf(shelf: Shelf, lifetime: AbortSignal) {
  const running = new Set<Promise<unknown>>();
  const fenced =
    <Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      assertOpen(lifetime);
      const result = operation.apply(shelf, args);
      running.add(result);
      try {
        return await result;
      } finally {
        running.delete(result);
      }
    };

  return {
    shelf: {
      get: fenced(shelf.get),
      put: fenced(shelf.put),
      remove: fenced(shelf.remove),
      names: fenced(shelf.names),
      clear: fenced(shelf.clear),
      persist: () => shelf.persist(),
    } satisfies Shelf,
    drained: () => Promise.allSettled([...running]),
  };
}
