import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { preparedOne } from '../db/prepared';
import type { Db } from '../db/schema';
import { days, minutes } from '../durations';
import { removeDiscardedBlobs } from './discard';

const keysPerCommit = 100;

const reserves = new WeakMap<Context, { keys: string[]; usableUntil: number }>();

/** A key that is already listed for removal in a day. Many are listed at once, to save commits. */
async function reserveKey(context: Context): Promise<string> {
  const now = context.now();
  const reserve = reserves.get(context);
  const spare = reserve && now < reserve.usableUntil && reserve.keys.pop();
  if (spare) return spare;
  const keys = Array.from({ length: keysPerCommit }, (): string => randomUUID());
  const rows = keys.map((storageKey) => ({ storageKey, sparedUntil: now + days(1) }));
  await context.db.insertInto('discardedBlobs').values(rows).execute();
  reserves.set(context, { keys, usableUntil: now + minutes(60) });
  return keys.pop()!;
}

const unlist = preparedOne((db, storageKey: string) =>
  db.deleteFrom('discardedBlobs').where('storageKey', '=', storageKey).returning('storageKey'),
);

/**
 * Lends the key for a blob that is written before its row. The blob stays only if the transaction
 * that calls `keep` commits, so neither a crash nor a commit of unknown outcome leaks or loses one.
 */
export async function withNewBlob<Result>(
  context: Context,
  task: (storageKey: string, keep: (db: Db) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const storageKey = await reserveKey(context);
  let kept = false;

  async function keep(db: Db) {
    await unlist(db, storageKey);
    kept = true;
  }

  async function discardUnlessKept() {
    const listed = context.db.updateTable('discardedBlobs').where('storageKey', '=', storageKey);
    await listed.set({ sparedUntil: 0 }).execute();
    await removeDiscardedBlobs(context);
  }

  const [outcome] = await Promise.allSettled([task(storageKey, keep)]);
  // If this fails too, the day runs out instead.
  if (outcome.status === 'rejected' || !kept) await Promise.allSettled([discardUnlessKept()]);
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}
