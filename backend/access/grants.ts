import { sql, type SqlBool } from 'kysely';
import { atLeast, highest } from '../../contract/actions';
import type { Permission, Policy, User } from '../../contract/model';
import { prepared } from '../db/prepared';
import type { Db, FolderRow } from '../db/schema';
import { idsOnPath } from '../folders/paths';
import { forbidden, notFound } from './refusals';

export interface Actor {
  user: User;
  policy: Policy;
}

/** All that decides what a user may do at one moment. */
export interface Access extends Actor {
  db: Db;
  now: number;
  /** The user and their groups. */
  principalIds: string[];
  /** By folder id. A grant holds for everything below its folder too. */
  grants: Map<string, Permission>;
}

const groupsOf = prepared((db, userId: string) =>
  db.selectFrom('groupMembers').select('groupId').where('userId', '=', userId),
);

const grantsTo = prepared((db, userId: string, groupIds: string[]) =>
  db
    .selectFrom('folderMembers')
    .select(['folderId', 'permission'])
    .where((eb) => eb.or([eb('userId', '=', userId), eb('groupId', 'in', ['', ...groupIds])])),
);

export async function loadGrants(db: Db, userId: string) {
  const groupIds = (await groupsOf(db, userId)).map(({ groupId }) => groupId);
  const rows = await grantsTo(db, userId, groupIds);
  const grants = new Map<string, Permission>();
  for (const { folderId, permission } of rows) {
    if (!atLeast(grants.get(folderId) ?? null, permission)) grants.set(folderId, permission);
  }
  return { principalIds: [userId, ...groupIds], grants };
}

/** Pass the transaction that will act on the answer. */
export async function loadAccess(db: Db, { user, policy }: Actor, now: number): Promise<Access> {
  return { db, now, user, policy, ...(await loadGrants(db, user.id)) };
}

export function grantAt({ grants }: Pick<Access, 'grants'>, path: string): Permission | null {
  return highest(idsOnPath(path).map((id) => grants.get(id) ?? null));
}

export function requireGrant(held: Permission | null, needed: Permission): void {
  if (!atLeast(held, needed)) throw forbidden(`This needs ${needed} permission on the folder.`);
}

export type HeldFolder = FolderRow & { grant: Permission };

/** Drops the folders that are deleted or that the user may not see. */
export function heldFolders(access: Access, rows: FolderRow[]): HeldFolder[] {
  return rows.flatMap((row) => {
    const grant = row.deletedWith === null && grantAt(access, row.path);
    return grant ? [{ ...row, grant }] : [];
  });
}

export const folderRows = prepared((db, ids: string[]) =>
  db.selectFrom('folders').selectAll().where('id', 'in', ids),
);

export async function requireFolder(
  access: Access,
  id: string,
  needed: Permission = 'view',
): Promise<HeldFolder> {
  const [folder] = heldFolders(access, await folderRows(access.db, [id]));
  if (!folder) throw notFound('folder');
  requireGrant(folder.grant, needed);
  return folder;
}

/** A query for the live folders on which the user holds at least `needed`. */
export function foldersHeld({ db, grants }: Access, needed: Permission) {
  const granted = [...grants].flatMap(([id, held]) => (atLeast(held, needed) ? [id] : []));
  return db
    .selectFrom('folders as granted')
    .crossJoin('folders')
    .where('granted.id', 'in', ['', ...granted])
    .where(sql<SqlBool>`folders.path >= granted.path and folders.path < granted.path || '~'`)
    .where('folders.deletedWith', 'is', null)
    .select('folders.id');
}
