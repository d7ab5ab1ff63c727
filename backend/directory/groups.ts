import { randomUUID } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import { duplicateKey } from '../../contract/names';
import { searchKey } from '../../contract/text-keys';
import { accessChanged, usersOf } from '../access/audience';
import { notFound } from '../access/refusals';
import type { Db } from '../db/schema';
import type { Write } from '../db/transactions';
import { requirePrincipal } from '../folders/members';

export async function addGroup({ db, orgId }: Write, name: string) {
  const group = await db
    .insertInto('groups')
    .values({
      id: randomUUID(),
      orgId,
      name,
      nameKey: duplicateKey(name),
      searchText: searchKey(name),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'name'])
    .executeTakeFirst();
  if (!group) throw new SatchelError('already_exists', `There is already a group "${name}".`);
  return group;
}

async function requireGroup(change: Write, id: string): Promise<void> {
  if ((await requirePrincipal(change, id)) !== 'groupId') throw notFound('group');
}

export async function setGroupMember(
  change: Write,
  membership: { groupId: string; userId: string },
  belongs: boolean,
): Promise<void> {
  const { groupId, userId } = membership;
  await requireGroup(change, groupId);
  if ((await requirePrincipal(change, userId)) !== 'userId') throw notFound('user');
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
  await requireGroup(change, id);
  const members = await usersOf(db, [id]);
  await db.deleteFrom('groups').where('id', '=', id).execute();
  await db.updateTable('shares').set({ revoked: 1 }).where('recipientId', '=', id).execute();
  await accessChanged(change, members);
}

export async function listGroups(db: Db, orgId: string) {
  const rows = await db
    .selectFrom('groups')
    .leftJoin('groupMembers', 'groupId', 'id')
    .select(['id', 'name', 'userId'])
    .where('orgId', '=', orgId)
    .orderBy('nameKey')
    .execute();
  const groups = new Map(rows.map(({ id, name }) => [id, { id, name, userIds: [] as string[] }]));
  for (const { id, userId } of rows) if (userId) groups.get(id)?.userIds.push(userId);
  return [...groups.values()];
}
