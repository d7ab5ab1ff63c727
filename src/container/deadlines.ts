import type { Lookup } from './catalog/lookup';
import type { Freshness } from './offline/freshness';
import { every } from './tasks';
import type { OfflineFiles } from './types';

const checkEveryMs = 2000;

interface Needs {
  lookup: Lookup;
  freshness: Freshness;
  staleWarning: OfflineFiles['staleWarning'];
  lifetime: AbortSignal;
  now(): number;
  onShareExpiry(): void;
  onStaleness(): void;
}

/** Time alone ends shares and makes copies stale. It polls, since timers miss a clock that jumps. */
export function watchDeadlines({ lookup, freshness, lifetime, now, ...needs }: Needs): void {
  const expiries = lookup.perGeneration(() =>
    [...lookup.looseFiles().values()].flatMap(({ shares }) =>
      shares.flatMap(({ expiresAt }) => (expiresAt ? Date.parse(expiresAt) : [])),
    ),
  );
  let checkedAt = now();
  let staleness = '';

  function check() {
    const before = checkedAt;
    checkedAt = now();
    if (expiries().some((at) => before < at !== checkedAt < at)) needs.onShareExpiry();
    const warning = needs.staleWarning();
    const next = `${freshness.indexIsStale()} ${warning && freshness.isPast(warning.staleAt)}`;
    if (next !== staleness) needs.onStaleness();
    staleness = next;
  }
  every(checkEveryMs, check, lifetime);
}
