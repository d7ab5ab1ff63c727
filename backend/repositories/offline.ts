import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { codeOf, type ServerErrorCode } from '../../contract/errors';
import type { FilePlan } from '../../contract/sync';
import type { Context } from '../context';
import { perNode } from '../per-node';
import { isStored, withBytes, type FileAndVersion } from './content';
import { isCurrent } from './mirror/refresh';
import { inBackground } from './node-state';

const filesAtOnce = 6;
/** Longer than a device waits between two requests for a plan. */
const readyForMs = 60_000;
const failedForMs = 20_000;

interface Readying {
  done: Promise<void>;
  outcome?: 'ready' | ServerErrorCode;
}

const stateOf = perNode(() => ({
  versions: new LRUCache<string, Readying>({ max: 100_000, ttl: readyForMs }),
  /** By repository, so that a slow one holds up no other. */
  queues: new Map<string, LimitFunction>(),
}));

/** Begins to check a version at its source and to fetch it, unless that was done just now. */
export function readyForOffline(
  context: Context,
  held: FileAndVersion,
  repositoryId: string,
): Promise<void> {
  const { versions, queues } = stateOf(context);
  const { id } = held.version;
  const known = versions.get(id);
  if (known) return known.done;
  const queue = queues.get(repositoryId) ?? pLimit(filesAtOnce);
  queues.set(repositoryId, queue);

  async function work() {
    try {
      await (isStored(held.version) ? isCurrent(context, held.row) : withBytes(context, held));
      versions.set(id, { ...readying, outcome: 'ready' });
    } catch (error) {
      const outcome = codeOf(error) as ServerErrorCode;
      versions.set(id, { ...readying, outcome }, { ttl: failedForMs });
    }
  }
  const readying: Readying = { done: inBackground(context, queue(work)) };
  versions.set(id, readying, { ttl: 0 });
  return readying.done;
}

/** The plan of a version that its source has yet to vouch for: no parts, and why. */
export function planMeanwhile(context: Context, version: FileAndVersion['version']) {
  const { versions } = stateOf(context);
  const { id: versionId, fileId } = version;
  const outcome = versions.get(versionId)?.outcome;
  if (outcome === 'ready' && isStored(version)) return null;
  const plan: FilePlan = { fileId, versionId, parts: [], refusals: [], pending: true };
  if (!outcome || outcome === 'ready') return plan;
  // A failure is told once, and the next request tries again.
  versions.delete(versionId);
  return {
    ...plan,
    pending: false,
    refusals: [{ part: 'content', code: outcome }],
  } satisfies FilePlan;
}
