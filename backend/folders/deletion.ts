import { accessChanged, principalsReaching } from '../access/audience';
import type { FolderRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { subfoldersChanged } from './create';
import { within } from './paths';

async function announce(change: Write, { parentId, path }: FolderRow, added: number) {
  if (parentId) await subfoldersChanged(change, parentId, added);
  await accessChanged(change, await principalsReaching(change.db, path));
}

/** Hides a folder and all below it. Checks no permission, and asks nothing of a source. */
export async function markDeleted(change: Write, folder: FolderRow, deletedAt = change.now) {
  const folders = change.db.updateTable('folders');
  await folders.set({ deletedAt }).where('id', '=', folder.id).execute();
  await folders
    .set({ deletedWith: folder.id })
    .where(within(folder.path))
    .where('deletedWith', 'is', null)
    .execute();
  await announce(change, folder, -1);
}

/** Undoes `markDeleted`. The folder's name must be free. */
export async function markRestored(change: Write, folder: FolderRow) {
  const folders = change.db.updateTable('folders');
  await folders.set({ deletedAt: null }).where('id', '=', folder.id).execute();
  await folders
    .set({ deletedWith: null })
    .where(within(folder.path))
    .where('deletedWith', '=', folder.id)
    .execute();
  await announce(change, folder, 1);
}
