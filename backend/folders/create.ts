import { randomUUID } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import { limits } from '../../contract/protocol';
import { prepared } from '../db/prepared';
import type { FolderRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { placeNewFolder } from '../repositories/writing/steps';
import { freeName, nameColumns, storedName } from './naming';
import { childPath, idsOnPath } from './paths';

/** Depth counts the folders below a root. */
export function requireDepth(deepestPath: string): void {
  if (idsOnPath(deepestPath).length - 1 <= limits.folderDepth) return;
  throw new SatchelError('folder_too_deep', `Folders nest at most ${limits.folderDepth} deep.`);
}

const updateContents = prepared(
  (db, id: string, added: number, updatedAt: number, revision: number | null) =>
    db
      .updateTable('folders')
      .set((eb) => ({
        itemCount: eb('itemCount', '+', added),
        updatedAt,
        revision: eb.fn.coalesce(eb.val(revision), 'revision'),
      }))
      .where('id', '=', id),
);

/** Records that a folder's contents changed. `revision` is given when its files did. */
export async function touchFolder(change: Write, id: string, added: number, revision?: number) {
  await updateContents(change.db, id, added, change.now, revision ?? null);
}

/** Logs a change to the subfolders of a folder. */
export async function subfoldersChanged(change: Write, folderId: string, added: number) {
  await touchFolder(change, folderId, added);
  await change.log({ kind: 'folder', folderId });
}

type NewFolder = Pick<FolderRow, 'id' | 'repositoryId' | 'parentId' | 'path' | 'name' | 'ownerId'>;

export function insertFolder({ db, orgId, now }: Write, folder: NewFolder): Promise<FolderRow> {
  const empty = { itemCount: 0, revision: 0, updatedAt: now };
  return db
    .insertInto('folders')
    .values({ ...folder, ...nameColumns(folder.name), ...empty, orgId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addSubfolder(
  change: Write,
  parent: FolderRow,
  typedName: string,
  ownerId: string,
): Promise<FolderRow> {
  const id = randomUUID();
  const path = childPath(parent.path, id);
  requireDepth(path);
  const claim = { kind: 'folder', id, name: storedName(typedName) } as const;
  const name = await freeName(change.db, parent.id, claim);
  await subfoldersChanged(change, parent.id, 1);
  const { repositoryId } = parent;
  const folder = { id, repositoryId, parentId: parent.id, path, name, ownerId };
  return insertFolder(change, { ...folder, ...placeNewFolder(change, parent, name) });
}
