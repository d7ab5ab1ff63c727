// The names of company folders and the grants on them. Nothing here reaches a personal folder.
import { sql } from 'kysely';
import type { AssignmentQuery, CompanyFolderQuery } from '../../contract/admin';
import { sortKey } from '../../contract/text-keys';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import { idsOnPath } from '../folders/paths';
import { holdingWords, pageOf } from './listing';

function companyFolders(db: Db, orgId: string) {
  return db
    .selectFrom('folders')
    .innerJoin('repositories', 'repositories.id', 'folders.repositoryId')
    .where('folders.orgId', '=', orgId)
    .where('folders.deletedWith', 'is', null)
    .where('repositories.personal', '=', 0);
}

export function findCompanyFolder(db: Db, orgId: string, id: string) {
  return companyFolders(db, orgId)
    .selectAll('folders')
    .where('folders.id', '=', id)
    .executeTakeFirst();
}

/** Gives the function that turns any of these paths of ids into names. */
export async function loadPathNames(db: Db, paths: string[]) {
  const folders = await inBatches(paths.flatMap(idsOnPath), (batch) =>
    db.selectFrom('folders').select(['id', 'name']).where('id', 'in', batch).execute(),
  );
  const names = new Map(folders.map(({ id, name }) => [id, name]));
  return (path: string) => idsOnPath(path).flatMap((id) => names.get(id) ?? []);
}

export async function listCompanyFolders(db: Db, orgId: string, query: CompanyFolderQuery) {
  const { parentId, q, ...page } = query;
  const children = companyFolders(db, orgId)
    .select(['folders.id', 'folders.name', 'folders.sortKey'])
    .select((eb) =>
      eb
        .selectFrom('folderMembers')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('folderId', '=', 'folders.id')
        .as('memberCount'),
    )
    .where('folders.parentId', parentId ? '=' : 'is', parentId ?? null)
    .where((eb) =>
      eb.or([
        holdingWords(sql.ref('folders.nameKey'), q),
        holdingWords(sql.ref('folders.sortKey'), sortKey(q)),
      ]),
    );
  const { rows, next } = await pageOf(db, children, { list: 'folders', by: 'sortKey' }, page);
  return { folders: rows.map((row) => ({ ...row, memberCount: row.memberCount ?? 0 })), next };
}

export async function listAssignments(db: Db, orgId: string, query: AssignmentQuery) {
  const { folderId, principalId, q, ...page } = query;
  const principal = sql<string>`coalesce(users.id, "groups".id)`;
  const principalText = sql<string>`coalesce(users."searchText", "groups"."searchText")`;
  const searchText = sql`(${principalText} || ' ' || folders."nameKey")`;
  let grants = companyFolders(db, orgId)
    .innerJoin('folderMembers', 'folderMembers.folderId', 'folders.id')
    .leftJoin('users', 'users.id', 'folderMembers.userId')
    .leftJoin('groups', 'groups.id', 'folderMembers.groupId')
    .select(['folderId', 'folders.path', 'permission', 'users.email', principal.as('principalId')])
    .select(sql<string>`folders.id || ${principal}`.as('id'))
    .select(sql<string>`coalesce(users."displayName", "groups".name)`.as('name'))
    .select(sql<string>`substr(${folderId ? principalText : sql.ref('sortKey')}, 1, 200)`.as('key'))
    .where(holdingWords(searchText, q));
  if (folderId) grants = grants.where('folders.id', '=', folderId);
  if (principalId) {
    grants = grants.where((eb) =>
      eb('folderMembers.userId', '=', principalId).or('folderMembers.groupId', '=', principalId),
    );
  }
  const { rows, next } = await pageOf(db, grants, { list: 'assignments', by: 'key' }, page);
  const namesOn = await loadPathNames(
    db,
    rows.map(({ path }) => path),
  );
  const assignments = rows.map(({ path, principalId: id, name, email, ...row }) => ({
    ...row,
    folderPath: namesOn(path),
    colleague: { id, name, email },
  }));
  return { assignments, next };
}
