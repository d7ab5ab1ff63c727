import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { minutes } from '../durations';

/** Blobs are listed for removal in the transaction that drops their rows, so a crash leaks none. */
export async function removeDiscardedBlobs({ db, blobs, now }: Context): Promise<void> {
  const holds = db.selectFrom('backupHolds').select('id').where('heldUntil', '>', now());
  const discarded = db
    .selectFrom('discardedBlobs')
    .where('sparedUntil', '<=', now())
    .where(({ not, exists }) => not(exists(holds)));
  for (const { storageKey } of await discarded.selectAll().execute()) {
    await blobs.remove(storageKey);
    await db.deleteFrom('discardedBlobs').where('storageKey', '=', storageKey).execute();
  }
}

/** No node removes a discarded blob while `task` runs. The hold of a killed process runs out. */
export async function holdingBlobs<Result>({ db, now }: Context, task: () => Promise<Result>) {
  const id = randomUUID();
  const term = () => ({ heldUntil: now() + minutes(60) });
  await db.deleteFrom('backupHolds').where('heldUntil', '<', now()).execute();
  await db
    .insertInto('backupHolds')
    .values({ id, ...term() })
    .execute();
  const renew = () => db.updateTable('backupHolds').set(term()).where('id', '=', id).execute();
  const renewal = setInterval(() => renew().catch(() => undefined), minutes(5));
  try {
    return await task();
  } finally {
    clearInterval(renewal);
    await db.deleteFrom('backupHolds').where('id', '=', id).execute();
  }
}
