import { atLeast } from '../../contract/actions';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import type { Write } from '../db/transactions';
import { idsOnPath, within } from '../folders/paths';
import { grantAt, loadGrants } from './grants';

/** The users among these principals, and the members of the groups among them. */
export async function usersOf(db: Db, principalIds: Iterable<string>): Promise<string[]> {
  const rows = await inBatches(principalIds, (batch) =>
    db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', batch)
      .union(db.selectFrom('groupMembers').select('userId as id').where('groupId', 'in', batch))
      .execute(),
  );
  return rows.map(({ id }) => id);
}

function members(db: Db) {
  return db
    .selectFrom('folderMembers')
    .select((eb) => eb.fn.coalesce('userId', 'groupId').$notNull().as('principalId'))
    .select('permission');
}

/** The grants that hold at any of these paths. */
export function grantsAlong(db: Db, paths: string[]) {
  return inBatches(paths.flatMap(idsOnPath), (batch) =>
    members(db).where('folderId', 'in', batch).execute(),
  );
}

/** The users and groups that reach a folder, or anything below it, by grant or by share. */
export async function principalsReaching(db: Db, path: string): Promise<string[]> {
  const subtree = db.selectFrom('folders').select('id').where(within(path));
  const above = await grantsAlong(db, [path]);
  const below = await members(db).where('folderId', 'in', subtree).execute();
  const recipients = await db
    .selectFrom('shares')
    .innerJoin('files', 'files.id', 'shares.fileId')
    .select('recipientId as principalId')
    .distinct()
    .where('revoked', '=', 0)
    .where('files.folderId', 'in', subtree)
    .execute();
  return [...above, ...below, ...recipients].map(({ principalId }) => principalId);
}

/** Revokes the shares whose maker no longer holds edit, and gives their recipients. */
export async function endUnbackedShares(db: Db, makerIds: string[]): Promise<string[]> {
  const shares = await inBatches(makerIds, (batch) =>
    db
      .selectFrom('shares')
      .innerJoin('files', 'files.id', 'shares.fileId')
      .innerJoin('folders', 'folders.id', 'files.folderId')
      .select(['shares.id', 'sharedBy', 'recipientId', 'path'])
      .where('sharedBy', 'in', batch)
      .where('revoked', '=', 0)
      .execute(),
  );
  const held = new Map<string, Awaited<ReturnType<typeof loadGrants>>>();
  const recipients: string[] = [];
  for (const { id, sharedBy, recipientId, path } of shares) {
    const grants = held.get(sharedBy) ?? (await loadGrants(db, sharedBy));
    held.set(sharedBy, grants);
    if (atLeast(grantAt(grants, path), 'edit')) continue;
    await db.updateTable('shares').set({ revoked: 1 }).where('id', '=', id).execute();
    recipients.push(recipientId);
  }
  return recipients;
}

/** Call after a write that may change what these users and groups reach. */
export async function accessChanged({ db, log }: Write, principalIds: string[]): Promise<void> {
  const affected = await usersOf(db, principalIds);
  const cutOff = await usersOf(db, await endUnbackedShares(db, affected));
  const accessRevision = await log({ kind: 'access' });
  await inBatches([...affected, ...cutOff], (batch) =>
    db.updateTable('users').set({ accessRevision }).where('id', 'in', batch).execute(),
  );
}
