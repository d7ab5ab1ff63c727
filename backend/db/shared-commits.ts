// A commit waits for the disk, so an organisation's writes that are waiting together share one.
import { Mutex } from 'async-mutex';
import { isAbortedTransactionError, sql } from 'kysely';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Db, Trx } from './schema';

/** PostgreSQL slows down beyond 64 savepoints in a transaction. */
const mostPerCommit = 16;

/** Each statement must see what the last holder of the lock committed, whatever the default is. */
export const writing = (db: Db) => db.transaction().setIsolationLevel('read committed');

interface Waiting {
  /** Gives the function that tells the caller, which is called after the commit. */
  run(db: Trx): Promise<() => void>;
  reject(error: unknown): void;
}

/** A write that fails is undone alone. */
async function runApart(db: Trx, { run, reject }: Waiting) {
  await sql`savepoint one_write`.execute(db);
  try {
    const tell = await run(db);
    await sql`release savepoint one_write`.execute(db);
    return tell;
  } catch (error) {
    // SQLite has undone the others too, as it does when the disk is full.
    if (isAbortedTransactionError(error)) throw error;
    await sql`rollback to savepoint one_write`.execute(db);
    await sql`release savepoint one_write`.execute(db);
    // A refusal may rest on an earlier write of the group, so it waits for the commit too.
    return () => reject(error);
  }
}

async function commitTogether(db: Db, group: Waiting[]): Promise<void> {
  try {
    const tellers = await writing(db).execute(async (trx) => {
      const done: (() => void)[] = [];
      for (const one of group)
        done.push(await (group.length > 1 ? runApart(trx, one) : one.run(trx)));
      return done;
    });
    for (const tell of tellers) tell();
  } catch (error) {
    for (const { reject } of group) reject(error);
  }
}

interface Line {
  turn: Mutex;
  waiting: Waiting[];
}

const lines = new WeakMap<Db, Map<string, Line>>();

/**
 * Runs `work` after the organisation's earlier writes on this node, and resolves once it is
 * committed. They wait here, so that a lock that is stuck ties up one pooled connection and not all.
 */
export function inSharedCommit<Result>(
  db: Db,
  orgId: string,
  work: (db: Trx) => Promise<Result>,
): Promise<Result> {
  const byOrganisation = lines.get(db) ?? new Map<string, Line>();
  const line = byOrganisation.get(orgId) ?? { turn: new Mutex(), waiting: [] };
  lines.set(db, byOrganisation.set(orgId, line));
  return new Promise((resolve, reject) => {
    line.waiting.push({ run: (trx) => work(trx).then((result) => () => resolve(result)), reject });
    void line.turn.runExclusive(async () => {
      if (line.waiting.length === 0) return;
      // SQLite commits without yielding, so others can join only before it starts.
      await yieldToOthers();
      await commitTogether(db, line.waiting.splice(0, mostPerCommit));
    });
  });
}
