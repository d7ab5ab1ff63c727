// What an administrator does to a user's account.
import type { Account, AccountPatch, AccountQuery } from '../../contract/admin';
import { SatchelError } from '../../contract/errors';
import type { User } from '../../contract/model';
import { accessChanged } from '../access/audience';
import { notFound } from '../access/refusals';
import { holdingWords, pageOf, searchTextOf } from '../admin/listing';
import { activeAdministrators, recordAction } from '../admin/record';
import { flag, type Db, type Flag } from '../db/schema';
import type { Write } from '../db/transactions';
import { requestWipe } from '../devices/records';
import { unlinkProvider } from '../sign-in/provider/accounts';
import { identityColumns, requireFreeEmail, userColumns } from './users';

const accounts = (db: Db, orgId: string) =>
  db.selectFrom('users').select(userColumns).select('disabled').where('orgId', '=', orgId);

const present = (row: User & { disabled: Flag }): Account => ({
  ...row,
  disabled: row.disabled === 1,
});

export async function requireAccount({ db, orgId }: Write, id: string): Promise<Account> {
  const row = await accounts(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('user');
  return present(row);
}

export async function listAccounts(db: Db, orgId: string, query: AccountQuery) {
  const { q, only, groupId, ...page } = query;
  let found = accounts(db, orgId).where(holdingWords(searchTextOf('users'), q));
  if (only === 'administrators') found = found.where('role', '=', 'admin');
  if (only === 'disabled') found = found.where('disabled', '=', 1);
  if (groupId) {
    const members = db.selectFrom('groupMembers').select('userId').where('groupId', '=', groupId);
    found = found.where('id', 'in', members);
  }
  const { rows, next } = await pageOf(db, found, { list: 'users', by: 'email' }, page);
  return { users: rows.map(present), next };
}

/** Wipes the user's devices, which kills every token, and revokes their shares and links. */
async function cutOff(change: Write, userId: string): Promise<void> {
  const { db } = change;
  const devices = db.selectFrom('devices').where('userId', '=', userId);
  for (const device of await devices.selectAll().execute()) {
    // A device that has signed out holds nothing, and would never confirm a wipe.
    if (device.recoverySecret !== null) await requestWipe(change, device);
    else await change.log({ kind: 'device', subjectId: device.id });
  }
  await db
    .updateTable('sessions')
    .set({ state: 'wiped' })
    .where('deviceId', 'in', devices.select('id'))
    .execute();
  const revoked = await db
    .updateTable('shares')
    .set({ revoked: 1 })
    .where('sharedBy', '=', userId)
    .where('revoked', '=', 0)
    .returning('recipientId')
    .execute();
  await accessChanged(
    change,
    revoked.map(({ recipientId }) => recipientId),
  );
}

async function recordChanges(change: Write, actor: User, before: Account, after: Account) {
  const about = { topic: 'user', subject: before.email } as const;
  const changed = (['email', 'displayName', 'role'] as const)
    .filter((field) => after[field] !== before[field])
    .map((field) => [field, after[field]]);
  if (changed.length > 0) {
    const details = Object.fromEntries(changed);
    await recordAction(change, actor, { ...about, verb: 'changed', details });
  }
  if (after.disabled !== before.disabled) {
    await recordAction(change, actor, { ...about, verb: after.disabled ? 'disabled' : 'enabled' });
  }
}

async function followAddress(change: Write, before: Account, email: string) {
  await change.db
    .updateTable('mdmReports')
    .set({ email })
    .where('orgId', '=', change.orgId)
    .where('email', '=', before.email)
    .execute();
  // Otherwise an administrator could lend the account an address of their own, and keep the link.
  await unlinkProvider(change, before.id);
}

export async function changeAccount(change: Write, actor: User, id: string, patch: AccountPatch) {
  const { db, orgId } = change;
  const before = await requireAccount(change, id);
  const identity = identityColumns({ ...before, ...patch });
  const after = { ...before, ...patch, ...identity };
  if (after.email !== before.email) await requireFreeEmail(change, after.email);
  // First, while an administrator who is stepping down still is one.
  await recordChanges(change, actor, before, after);
  await db
    .updateTable('users')
    .set({ ...identity, role: after.role, disabled: flag(after.disabled) })
    .where('id', '=', id)
    .execute();
  // An organisation has one writer at a time, so two requests cannot each count on the other.
  if (!(await activeAdministrators(db, orgId).limit(1).executeTakeFirst())) {
    throw new SatchelError('last_administrator', 'The organisation needs an active administrator.');
  }
  if (after.email !== before.email) await followAddress(change, before, after.email);
  if (after.disabled && !before.disabled) await cutOff(change, id);
  await change.log({ kind: 'views', subjectId: id });
  return after;
}
