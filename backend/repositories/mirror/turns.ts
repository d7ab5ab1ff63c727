// No transaction may wait on a source, so nodes take turns at a folder through a lease in its row.
import { setTimeout as sleep } from 'node:timers/promises';
import { SatchelError } from '../../../contract/errors';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';

const leaseMs = 30_000;
const longestWaitMs = 20_000;

export const busy = () =>
  new SatchelError('repository_busy', 'The repository is still working on it. Ask again.');

async function take(db: Db, id: string): Promise<number> {
  for (const start = Date.now(); Date.now() - start < longestWaitMs;) {
    const taken = await db
      .updateTable('folders')
      .set((eb) => ({ sourceTurn: eb('sourceTurn', '+', 1), leasedUntil: Date.now() + leaseMs }))
      .where('id', '=', id)
      .where('leasedUntil', '<', Date.now())
      .returning('sourceTurn')
      .executeTakeFirst();
    if (taken) return taken.sourceTurn;
    await sleep(10 + Math.random() * 40);
  }
  throw busy();
}

/**
 * Runs `work` while nobody else changes the folder's entries, here or at the source through us.
 * The turn goes up as a lease begins and as it ends, so it also tells who came in between.
 */
export async function inTurn<Result>(
  { db }: Context,
  folderId: string,
  work: (turn: number) => Promise<Result>,
): Promise<Result> {
  const turn = await take(db, folderId);
  const ours = db.updateTable('folders').where('id', '=', folderId).where('sourceTurn', '=', turn);
  const renew = () =>
    Promise.allSettled([ours.set({ leasedUntil: Date.now() + leaseMs }).execute()]);
  const renewing = setInterval(renew, leaseMs / 4);
  try {
    return await work(turn);
  } finally {
    clearInterval(renewing);
    await ours.set({ sourceTurn: turn + 1, leasedUntil: 0 }).execute();
  }
}

/** In order of id, so that two who need the same folders cannot block each other. */
export function inTurns<Result>(
  context: Context,
  folderIds: string[],
  work: () => Promise<Result>,
): Promise<Result> {
  const [first, ...rest] = folderIds.toSorted();
  return first ? inTurn(context, first, () => inTurns(context, rest, work)) : work();
}
