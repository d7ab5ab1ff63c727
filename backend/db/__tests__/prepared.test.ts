import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startCompany } from '../../__tests__/support';
import { prepared, preparedOne } from '../prepared';

test('a prepared query is built once for each shape, and binds each call its own values', async (t) => {
  const { context, projects, company } = await startCompany(t);
  let builds = 0;
  const select = (db, ids, except, others) => {
    builds += 1;
    return db
      .selectFrom('folders')
      .select('id')
      .where('id', '<>', except)
      .where((eb) => eb.or([eb('id', 'in', others), eb('id', 'in', ['', ...ids])]))
      .orderBy('id');
  };
  const run = prepared(select);
  const ids = async (...args) => (await run(context.db, ...args)).map(({ id }) => id);
  const [one, other] = [projects.id, company.id].sort();

  assert.deepEqual(await ids([one], '', ["' or ''='"]), [one]);
  assert.deepEqual(await ids([one], one, [other]), [other]);
  assert.equal(builds, 1);
  assert.deepEqual(await ids([], '', [other, one]), [one, other]);
  assert.equal(builds, 2);
  await assert.rejects(preparedOne(select)(context.db, [], one, [one]), /missing/);
});
