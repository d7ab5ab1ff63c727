import { sql } from 'kysely';
import type { Context } from '../context';
import { dialectOf } from './dialect';
import { insertRow, preparedOne } from './prepared';
import type { ChangeRow, Db, Trx } from './schema';
import { inSharedCommit, writing } from './shared-commits';

// SQLite has one connection, so work inside either transaction awaits queries and nothing else.

export type Change = Pick<ChangeRow, 'kind'> &
  Partial<Pick<ChangeRow, 'folderId' | 'fileId' | 'subjectId'>>;

export interface Write {
  db: Trx;
  orgId: string;
  now: number;
  /** Appends to the change log and gives the entry's position. */
  log(change: Change): Promise<number>;
}

const advanceLog = preparedOne((db, orgId: string, by: number) =>
  db
    .updateTable('organisations')
    .set((eb) => ({ logPosition: eb('logPosition', '+', by) }))
    .where('id', '=', orgId)
    .returning('logPosition'),
);

/**
 * Runs `work` as the organisation's only writer, so that its checks still hold at the commit and
 * log positions become visible in order. Resolves once the commit is durable.
 */
export async function write<Result>(
  context: Context,
  orgId: string,
  work: (change: Write) => Promise<Result>,
): Promise<Result> {
  let logged = false;
  async function asOnlyWriter(db: Trx) {
    // Takes the organisation's row lock, which is held until the commit is visible.
    await advanceLog(db, orgId, 0);
    const now = context.now();
    async function log(change: Change) {
      const { logPosition: position } = await advanceLog(db, orgId, 1);
      await insertRow(db, 'changes', { ...change, orgId, position, createdAt: now });
      logged = true;
      return position;
    }
    return work({ db, orgId, now, log });
  }
  const result = await inSharedCommit(context.db, orgId, asOnlyWriter);
  if (logged) context.events.emit('logged');
  return result;
}

/** Runs `work` in a transaction, one at a time on all nodes, for a rule above organisations. */
export function writeAlone<Result>(db: Db, work: (db: Trx) => Promise<Result>): Promise<Result> {
  return writing(db).execute(async (trx) => {
    if (dialectOf(db) === 'postgres') await sql`select pg_advisory_xact_lock(1)`.execute(trx);
    return work(trx);
  });
}

/** Runs `work` against one unchanging state of the database. */
export function snapshot<Result>(db: Db, work: (db: Trx) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(work);
}

export const logExtent = preparedOne((db, orgId: string) =>
  db
    .selectFrom('organisations')
    .select(['logPosition', 'logFloor', 'logStart'])
    .where('id', '=', orgId),
);
