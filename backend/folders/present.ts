import type { Folder } from '../../contract/model';
import { folderRows, grantAt, heldFolders, type Access, type HeldFolder } from '../access/grants';
import { inBatches } from '../db/batches';
import { isoTime } from '../db/schema';
import { parentPath } from './paths';

export function presentFolder(access: Access, folder: HeldFolder): Folder {
  return {
    id: folder.id,
    repositoryId: folder.repositoryId,
    parentId: grantAt(access, parentPath(folder.path)) && folder.parentId,
    name: folder.name,
    ownerId: folder.ownerId,
    updatedAt: isoTime(folder.updatedAt),
    itemCount: folder.itemCount,
    grant: folder.grant,
    ...(folder.unread && { unread: true }),
  };
}

/** Those of the folders that the user may see, in the order asked for. */
export async function loadFolders(access: Access, ids: readonly string[]): Promise<HeldFolder[]> {
  const rows = await inBatches(ids, (batch) => folderRows(access.db, batch));
  const byId = new Map(heldFolders(access, rows).map((folder) => [folder.id, folder]));
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}

/** The visible folders whose parent the user cannot see. */
export async function outermostFolders(access: Access): Promise<HeldFolder[]> {
  const granted = await loadFolders(access, [...access.grants.keys()]);
  return granted.filter(({ path }) => grantAt(access, parentPath(path)) === null);
}
