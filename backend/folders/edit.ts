import { sql } from 'kysely';
import type { FolderPatch } from '../../contract/browsing';
import { SatchelError } from '../../contract/errors';
import { accessChanged, grantsAlong, principalsReaching } from '../access/audience';
import { grantAt, requireFolder, requireGrant, type Access } from '../access/grants';
import { requireMove } from '../access/moves';
import { forbidden } from '../access/refusals';
import { recordActivity } from '../changes/activity';
import type { ActivityRow, FolderRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { restorableSince } from '../durations';
import { placeFolder, requireSameSource } from '../repositories/writing/steps';
import { requireDepth, subfoldersChanged } from './create';
import { markDeleted, markRestored } from './deletion';
import { freeName, nameColumns, storedName } from './naming';
import { childPath, parentPath, within } from './paths';

/** As with a file, changing a folder itself takes edit permission on the folder that holds it. */
function requireEditableParent(access: Access, { parentId, path }: FolderRow): string {
  if (parentId === null) throw forbidden('A root folder cannot be renamed, moved or deleted.');
  requireGrant(grantAt(access, parentPath(path)), 'edit');
  return parentId;
}

async function namedIn({ db }: Write, parentId: string, id: string, name: string) {
  return nameColumns(await freeName(db, parentId, { kind: 'folder', id, name }));
}

function note(
  change: Write,
  { user }: Access,
  kind: ActivityRow['kind'],
  { id, name }: Pick<FolderRow, 'id' | 'name'>,
) {
  return recordActivity(change, { kind, actorId: user.id, folderId: id, summary: name });
}

async function moveSubtree(change: Write, access: Access, folder: FolderRow, targetId: string) {
  const { db } = change;
  const target = await requireFolder(access, targetId);
  requireSameSource(folder, target);
  if (target.path.startsWith(folder.path)) {
    throw new SatchelError('folder_into_itself', 'A folder cannot be moved into itself.');
  }
  const path = childPath(target.path, folder.id);
  const source = { grant: grantAt(access, parentPath(folder.path)), path: folder.path };
  await requireMove(db, source, { grant: target.grant, path });
  const deepest = await db
    .selectFrom('folders')
    .select('path')
    .where(within(folder.path))
    .orderBy(sql`length(path)`, 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  requireDepth(path + deepest.path.slice(folder.path.length));

  const before = await principalsReaching(db, folder.path);
  await db
    .updateTable('folders')
    .set({
      path: sql`${path} || substr(path, ${sql.lit(folder.path.length + 1)})`,
      repositoryId: target.repositoryId,
    })
    .where(within(folder.path))
    .execute();
  // Grants and shares inside the folder move with it, so only those above it are new.
  const above = (await grantsAlong(db, [target.path])).map(({ principalId }) => principalId);
  await accessChanged(change, [...before, ...above]);
}

export async function updateFolder(change: Write, access: Access, id: string, patch: FolderPatch) {
  const folder = await requireFolder(access, id);
  const from = requireEditableParent(access, folder);
  const { parentId = from } = patch;
  const name = patch.name === undefined ? folder.name : storedName(patch.name);
  if (parentId === from && name === folder.name) return;

  if (parentId !== from) {
    await moveSubtree(change, access, folder, parentId);
    await subfoldersChanged(change, from, -1);
    await subfoldersChanged(change, parentId, 1);
  }
  const named = await namedIn(change, parentId, id, name);
  await placeFolder(change, folder, { ...named, parentId });
  await change.db
    .updateTable('folders')
    .set({ ...named, parentId })
    .where('id', '=', id)
    .execute();
  await change.log({ kind: 'folder', folderId: id });
  if (parentId !== from) await note(change, access, 'move', { id, ...named });
  if (name !== folder.name) await note(change, access, 'rename', { id, ...named });
}

export async function deleteFolder(change: Write, access: Access, id: string) {
  const folder = await requireFolder(access, id);
  requireEditableParent(access, folder);
  await placeFolder(change, folder, { deletedAt: change.now });
  await markDeleted(change, folder);
  await note(change, access, 'delete', folder);
}

/** Restoring a folder that is not deleted does nothing, so a repeated request is harmless. */
export async function restoreFolder(change: Write, access: Access, id: string) {
  const { db, now } = change;
  const folder = await db
    .selectFrom('folders')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', '>', restorableSince(now))
    .executeTakeFirst();
  if (!folder?.parentId) return void (await requireFolder(access, id, 'edit'));
  const parent = await requireFolder(access, folder.parentId, 'edit');

  const named = await namedIn(change, parent.id, id, folder.name);
  await placeFolder(change, folder, { ...named, deletedAt: null });
  await db.updateTable('folders').set(named).where('id', '=', id).execute();
  await markRestored(change, folder);
  await note(change, access, 'restore', { id, ...named });
}
