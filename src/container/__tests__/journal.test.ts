import fc from 'fast-check';
import { createMemoryDisk } from '../../../testing/device/memory-disk';
import { nodeCrypto } from '../../../testing/device/node-crypto';
import { openJournal } from '../sealing/journal';
import { createStore } from '../sealing/store';

const key = nodeCrypto.random(32);

async function open(disk, beforeWrite = undefined) {
  const store = createStore(disk.mount(beforeWrite).shelf, 'index', nodeCrypto, key);
  return openJournal(store, 'test', await store.names());
}
const rowsOf = (journal) => Object.fromEntries(journal.table('rows'));

test('after a kill at any write, it holds exactly the saves that reached the disk', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 300 }),
      fc.infiniteStream(fc.tuple(fc.nat(9), fc.option(fc.nat(), { nil: undefined }))),
      async (killAt, edits) => {
        const disk = createMemoryDisk();
        let writes = 0;
        const journal = await open(disk, () => {
          if (++writes >= killAt) throw new Error('killed');
        });
        let saved = {};
        for (const [row, value] of edits) {
          journal.set('rows', `a${row}`, value);
          journal.set('rows', `b${row}`, value);
          if (
            !(await journal.save().then(
              () => true,
              () => false,
            ))
          )
            break;
          saved = rowsOf(journal);
        }
        expect(rowsOf(await open(disk))).toEqual(saved);
      },
    ),
    { seed: 7, numRuns: 60 },
  ));

test('a save writes what changed, and old pages do not pile up', async () => {
  const disk = createMemoryDisk();
  const journal = await open(disk);
  for (let row = 0; row < 5000; row++) journal.set('rows', `row${row}`, row);
  await journal.save();
  const before = disk.usedBytes();
  await journal.commit('rows', 'row1', -1);
  expect(disk.usedBytes() - before).toBeLessThan(200);
  for (let round = 0; round < 500; round++) await journal.commit('rows', 'row1', round);
  expect(disk.records.size).toBeLessThan(100);
  expect(rowsOf(await open(disk))).toEqual(rowsOf(journal));
});

test('rows that a full disk refused are stored by the next save, but a refused commit is undone', async () => {
  const disk = createMemoryDisk();
  const journal = await open(disk);
  disk.capacity = 0;
  journal.set('rows', 'kept', 1);
  await expect(journal.commit('rows', 'undone', 2)).rejects.toMatchObject({ code: 'storage_full' });
  disk.capacity = Infinity;
  await journal.save();
  expect(rowsOf(await open(disk))).toEqual({ kept: 1 });
});

test('a damaged page costs only its own rows, and is reported once', async () => {
  const disk = createMemoryDisk();
  const journal = await open(disk);
  for (const row of ['a', 'b', 'c']) await journal.commit('rows', row, 1);
  disk.records.get('index/test-2/0')[50] ^= 1;
  const reopened = await open(disk);
  expect([reopened.damaged, rowsOf(reopened)]).toEqual([true, { a: 1, c: 1 }]);
  await reopened.commit('rows', 'd', 1);
  expect((await open(disk)).damaged).toBe(false);
});
