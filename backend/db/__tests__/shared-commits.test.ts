import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startCompany } from '../../__tests__/support';
import { dialectOf } from '../dialect';
import { logExtent, write } from '../transactions';

async function start(t) {
  const { context, organisation } = await startCompany(t);
  const { logPosition } = await logExtent(context.db, organisation.id);
  const transactions = new Set();
  /** Logs an entry about `subjectId`, and then does `more`. */
  const note = (subjectId, more = async (_db): Promise<unknown> => undefined) =>
    write(context, organisation.id, async ({ db, log }) => {
      transactions.add(db);
      await log({ kind: 'views', subjectId });
      await more(db);
      return subjectId;
    });
  async function logged() {
    const since = context.db.selectFrom('changes').where('position', '>', logPosition);
    const rows = await since.selectAll().orderBy('position').execute();
    return rows.map(({ position, subjectId }) => `${position - logPosition} ${subjectId}`);
  }
  return { context, note, logged, transactions };
}

test('writes that wait together share a commit, and one that fails is undone alone', async (t) => {
  const { note, logged, transactions } = await start(t);
  const refusal = new Error('Refused.');
  const [first, refused, broken, last] = await Promise.allSettled([
    note('first'),
    note('refused', () => Promise.reject(refusal)),
    note('broken', (db) => sql`insert into changes select * from changes`.execute(db)),
    note('last'),
  ]);
  assert.equal(transactions.size, 1);
  assert.deepEqual([first.value, refused.reason, last.value], ['first', refusal, 'last']);
  assert.match(broken.reason.message, /unique/i);
  assert.deepEqual(await logged(), ['1 first', '2 last']);
});

test('no write of a group succeeds if the commit fails, and the next group goes ahead', async (t) => {
  const { context, note, logged } = await start(t);
  await sql`create table late (id text references users deferrable initially deferred)`.execute(
    context.db,
  );
  const outcomes = await Promise.allSettled([
    note('sound'),
    note('unsound', (db) => sql`insert into late values ('nobody')`.execute(db)),
  ]);
  for (const { reason } of outcomes) assert.match(reason.message, /foreign key/i);
  await note('next');
  assert.deepEqual(await logged(), ['1 next']);
});

test('no write of a group succeeds if the database drops the transaction', async (t) => {
  const { context, note, logged } = await start(t);
  const drop =
    dialectOf(context.db) === 'sqlite'
      ? sql`insert or rollback into changes select * from changes`
      : sql`select pg_terminate_backend(pg_backend_pid())`;
  const outcomes = await Promise.allSettled([
    note('before'),
    note('dropping', (db) => drop.execute(db)),
    note('after'),
  ]);
  for (const { status } of outcomes) assert.equal(status, 'rejected');
  assert.deepEqual(await logged(), []);
});

test('more writes than one commit takes are all made, in order', async (t) => {
  const { note, logged, transactions } = await start(t);
  const names = Array.from({ length: 40 }, (_, at) => `write-${at}`);
  assert.deepEqual(await Promise.all(names.map((name) => note(name))), names);
  assert.equal(transactions.size, 3);
  assert.deepEqual(
    await logged(),
    names.map((name, at) => `${at + 1} ${name}`),
  );
});
