import type { FileView } from '../../../contract/model';
import type { Clock } from '../access/clock';
import type { Head } from '../catalog/catalog';
import type { Copy } from './copies';

const dayMs = 24 * 60 * 60_000;

export type Freshness = ReturnType<typeof createFreshness>;

/** Offline age: it counts from the last time the backend confirmed the bytes. */
export function createFreshness(
  head: () => Head,
  clock: Pick<Clock, 'now' | 'setBack'>,
  hasSource: (file: FileView) => boolean,
) {
  const allowedMs = () => head().policy.offlineMaxDays * dayMs;
  const isPast = (staleAt: number) => clock.setBack() || clock.now() >= staleAt;

  function confirmedAt(copy: Copy, file: FileView) {
    // A sync cannot vouch for what is at a source: only a check there does.
    if (copy.superseded || hasSource(file)) return copy.confirmedAt;
    const current = copy.file.currentVersionId === file.currentVersionId;
    return Math.max(copy.confirmedAt, current ? head().confirmedAt : head().confirmedBefore);
  }
  const staleAt = (copy: Copy, file: FileView) => confirmedAt(copy, file) + allowedMs();
  const indexStaleAt = () => head().confirmedAt + allowedMs();

  return {
    hasSource,
    confirmedAt,
    staleAt,
    indexStaleAt,
    isPast,
    isStale: (copy: Copy, file: FileView) => isPast(staleAt(copy, file)),
    /** Cached bytes are as old as the index that vouches for them. */
    indexIsStale: () => isPast(indexStaleAt()),
    /** Two days' notice, or a quarter of the time allowed if that is less. */
    isNear: (at: number) => isPast(at - Math.min(2 * dayMs, allowedMs() / 4)),
  };
}
