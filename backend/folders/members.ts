import { randomUUID } from 'node:crypto';
import type { Permission } from '../../contract/model';
import { accessChanged } from '../access/audience';
import { notFound } from '../access/refusals';
import type { FolderRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { insertFolder } from './create';
import { childPath } from './paths';

/** Says whether an id names a user or a group of the organisation, and refuses any other. */
export async function requirePrincipal({ db, orgId }: Write, id: string) {
  const exists = (table: 'users' | 'groups') =>
    db.selectFrom(table).select('id').where('id', '=', id).where('orgId', '=', orgId).execute();
  if ((await exists('users')).length > 0) return 'userId';
  if ((await exists('groups')).length > 0) return 'groupId';
  throw notFound('user or group');
}

/** Sets what a user or group holds on a folder; null takes it away. */
export async function setMember(
  change: Write,
  folderId: string,
  principalId: string,
  permission: Permission | null,
): Promise<void> {
  const column = await requirePrincipal(change, principalId);
  await change.db
    .deleteFrom('folderMembers')
    .where('folderId', '=', folderId)
    .where(column, '=', principalId)
    .execute();
  if (permission) {
    const member = { folderId, [column]: principalId, permission };
    await change.db.insertInto('folderMembers').values(member).execute();
  }
  await accessChanged(change, [principalId]);
}

export async function addRootFolder(
  change: Write,
  root: Pick<FolderRow, 'repositoryId' | 'name' | 'ownerId'>,
  id: string = randomUUID(),
): Promise<FolderRow> {
  const folder = await insertFolder(change, {
    ...root,
    id,
    parentId: null,
    path: childPath('', id),
  });
  await setMember(change, id, root.ownerId, 'owner');
  return folder;
}
