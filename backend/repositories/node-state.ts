// What one node holds for internal repositories. All of it can be lost without harm.
import type { Context } from '../context';
import type { RepositoryRow } from '../db/schema';
import { perNode } from '../per-node';
import { within } from '../within';
import { connectionOf, passwordPurpose } from './credentials';
import { connect } from './sources/connect';
import { unreachable } from './sources/failures';
import type { Source } from './sources/source';

const writesEndWithinMs = 10_000;

const stateOf = perNode(() => ({
  sources: new Map<string, { settings: string; source: Source }>(),
  work: new Set<Promise<unknown>>(),
  writes: new Set<Promise<unknown>>(),
  stopped: false,
}));

function follow<Result>(running: Set<Promise<unknown>>, work: Promise<Result>): Promise<Result> {
  const settled: Promise<unknown> = Promise.allSettled([work]).then(() => running.delete(settled));
  running.add(settled);
  return work;
}

async function allEnded(running: Set<Promise<unknown>>) {
  while (running.size > 0) await Promise.all(running);
}

/** Follows work that may outlive its request, so that the node can wait for it when it stops. */
export const inBackground = <Result>(context: Context, work: Promise<Result>) =>
  follow(stateOf(context).work, work);

/** For the renames of a write: a node that stops lets them end before it hangs up. */
export const uninterrupted = <Result>(context: Context, work: Promise<Result>) =>
  follow(stateOf(context).writes, work);

export function sourceOf(context: Context, repository: RepositoryRow): Source {
  const { sources, stopped } = stateOf(context);
  if (stopped) throw unreachable('this server is stopping');
  const settings = passwordPurpose(repository) + repository.sealedPassword;
  const held = sources.get(repository.id);
  if (held?.settings === settings) return held.source;
  const source = connect(context, connectionOf(context, repository));
  sources.set(repository.id, { settings, source });
  if (held) void inBackground(context, held.source.close());
  return source;
}

export function closeSourcesExcept(context: Context, keptIds: string[]): void {
  const { sources } = stateOf(context);
  for (const [id, { source }] of sources) {
    if (!keptIds.includes(id) && sources.delete(id)) void inBackground(context, source.close());
  }
}

export async function stopSources(context: Context): Promise<void> {
  const state = stateOf(context);
  await within(writesEndWithinMs, allEnded(state.writes));
  state.stopped = true;
  closeSourcesExcept(context, []);
  await allEnded(state.work);
}
