import { SatchelError } from '../../../contract/errors';
import { createMemoryDisk } from '../../../testing/device/memory-disk';
import { nodeCrypto } from '../../../testing/device/node-crypto';
import { openCatalog } from '../catalog/catalog';
import { createLookup } from '../catalog/lookup';
import { createOutbox } from '../catalog/outbox';
import { createStore } from '../sealing/store';

const key = nodeCrypto.random(32);
const open = (disk) =>
  openCatalog(createStore(disk.mount().shelf, 'index', nodeCrypto, key), () => 0);
const listing = (name) => ({
  folder: { id: 'folder' },
  folders: [],
  files: [{ id: '0001', name, tags: [] }],
  removedFileIds: [],
  reset: true,
});
const namesIn = (catalog) =>
  createLookup(catalog)
    .viewsIn(catalog.folders.get('folder'))
    .map(({ name }) => name);

async function diskWithFolder() {
  const disk = createMemoryDisk();
  const catalog = await open(disk);
  catalog.applyDelta(listing('stored'));
  await catalog.save();
  return disk;
}

test('the sweep spares a shard whose replacement has yet to be stored', async () => {
  const disk = await diskWithFolder();
  const catalog = await open(disk);
  catalog.applyDelta(listing('newer'));
  disk.capacity = 0;
  await Promise.all([
    expect(catalog.save()).rejects.toMatchObject({ code: 'storage_full' }),
    catalog.removeOrphans(),
  ]);
  const reopened = await open(disk);
  await reopened.loadAll();
  expect(namesIn(reopened)).toEqual(['stored']);
});

test('a folder that was looked into before it loaded is not remembered as empty', async () => {
  const catalog = await open(await diskWithFolder());
  const { viewsIn } = createLookup(catalog);
  const held = catalog.folders.get('folder');
  expect(viewsIn(held)).toEqual([]);
  await catalog.loadAll();
  expect(viewsIn(held)).toMatchObject([{ name: 'stored' }]);
});

test('sending favourites ends only when none is under way, even if one has failed', async () => {
  const events = [];
  const outbox = createOutbox(await open(createMemoryDisk()), {
    reportOpened: jest.fn(),
    setFavourite: jest
      .fn()
      .mockRejectedValueOnce(new SatchelError('unreachable'))
      .mockImplementationOnce(() => new Promise(setImmediate).then(() => events.push('answered'))),
  });
  for (const id of ['cut', 'slow']) outbox.favoured({ kind: 'file', id }, true, null);
  await outbox.send().catch(({ code }) => events.push(code));
  expect(events).toEqual(['answered', 'unreachable']);
});
