import type { Context } from '../context';

/** Blobs are listed for removal in the transaction that drops their rows, so a crash leaks none. */
export async function removeDiscardedBlobs({ db, blobs }: Context): Promise<void> {
  for (const { storageKey } of await db.selectFrom('discardedBlobs').selectAll().execute()) {
    await blobs.remove(storageKey);
    await db.deleteFrom('discardedBlobs').where('storageKey', '=', storageKey).execute();
  }
}
