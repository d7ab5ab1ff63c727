import { randomUUID } from 'node:crypto';
import type { Group, GroupQuery } from '../../contract/admin';
import { SatchelError } from '../../contract/errors';
import { duplicateKey } from '../../contract/names';
import { searchKey } from '../../contract/text-keys';
import { accessChanged, usersOf } from '../access/audience';
import { notFound } from '../access/refusals';
import { holdingWords, pageOf, searchTextOf } from '../admin/listing';
import type { Db } from '../db/schema';
import type { Write } from '../db/transactions';

const groupsOf = (db: Db, orgId: string) =>
  db
    .selectFrom('groups')
    .select(['id', 'name', 'nameKey'])
    .select((eb) =>
      eb
        .selectFrom('groupMembers')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('groupId', '=', 'groups.id')
        .$asScalar()
        .$notNull()
        .as('memberCount'),
    )
    .where('orgId', '=', orgId);

export async function requireGroup({ db, orgId }: Write, id: string): Promise<Group> {
  const group = await groupsOf(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!group) throw notFound('group');
  return group;
}

/** The columns for a name that no other group has. */
async function claimName({ db, orgId }: Write, id: string, name: string) {
  const nameKey = duplicateKey(name);
  const holder = groupsOf(db, orgId).where('nameKey', '=', nameKey).where('id', '<>', id);
  if (await holder.executeTakeFirst()) {
    throw new SatchelError('already_exists', `There is already a group "${name}".`);
  }
  return { name, nameKey, searchText: searchKey(name) };
}

export async function addGroup(change: Write, name: string): Promise<Group> {
  const id = randomUUID();
  const columns = { id, orgId: change.orgId, ...(await claimName(change, id, name)) };
  await change.db.insertInto('groups').values(columns).execute();
  return { id, name, memberCount: 0 };
}

export async function renameGroup(change: Write, id: string, name: string): Promise<void> {
  const columns = await claimName(change, id, name);
  await change.db.updateTable('groups').set(columns).where('id', '=', id).execute();
}

export async function setGroupMember(
  change: Write,
  { groupId, userId }: { groupId: string; userId: string },
  belongs: boolean,
): Promise<void> {
  await change.db
    .deleteFrom('groupMembers')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
  if (belongs) await change.db.insertInto('groupMembers').values({ groupId, userId }).execute();
  await accessChanged(change, [userId]);
}

export async function removeGroup(change: Write, id: string): Promise<void> {
  const { db } = change;
  const members = await usersOf(db, [id]);
  await db.deleteFrom('groups').where('id', '=', id).execute();
  await db.updateTable('shares').set({ revoked: 1 }).where('recipientId', '=', id).execute();
  await accessChanged(change, members);
}

export async function listGroups(db: Db, orgId: string, { q, userId, ...page }: GroupQuery) {
  let found = groupsOf(db, orgId).where(holdingWords(searchTextOf('groups'), q));
  if (userId) {
    const joined = db.selectFrom('groupMembers').select('groupId').where('userId', '=', userId);
    found = found.where('id', 'in', joined);
  }
  const { rows, next } = await pageOf(db, found, { list: 'groups', by: 'nameKey' }, page);
  return { groups: rows, next };
}
