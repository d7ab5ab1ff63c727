import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { carriesContent, cutAfter, faults, isEventStream } from './support/faults';
import {
  assertReads,
  assertRefused,
  blobsIn,
  byName,
  fileItem,
  folderItem,
  keep,
  mib,
  namesIn,
  noise,
  reaches,
  restartOffline,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();

test('a kept tree lists, searches and opens after a cold start, in subfolders never opened', async (t) => {
  const { device, admin, folder, makeFolder } = await signedIn(t);
  const deep = await makeFolder(await makeFolder(folder, 'Site'), 'Pumps');
  const large = noise(2.5 * mib);
  const files = [
    await admin.upload(deep.id, 'Größe 10.bin', large),
    await admin.upload(deep.id, 'Größe 2.txt', 'two'),
    await admin.upload(folder.id, 'empty.txt', ''),
  ];
  await keep(device, folderItem(folder));
  await restartOffline(device);

  assert.deepEqual(await namesIn(device, deep), ['Größe 2.txt', 'Größe 10.bin']);
  assert.deepEqual(
    (await device.workspace.folder(deep.id, byName)).path.map(({ name }) => name),
    ['Field work', 'Site'],
  );
  const found = await device.workspace.search({ q: 'GROSSE' });
  assert.deepEqual(
    [found.local, found.files.map(({ folderName }) => folderName)],
    [true, ['Pumps', 'Pumps']],
  );
  for (const [at, content] of [large, 'two', ''].entries())
    await assertReads(device, files[at], content);
});

test('a folder is never shown as available before its files are', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  await admin.upload(folder.id, 'manual');
  const early = [];
  device.onWrite = (what) => {
    const { state } = device.workspace.offline.stateOf(folderItem(folder));
    if (state === 'available' && blobsIn(device, 'offline').size === 0) early.push(what);
  };
  await keep(device, folderItem(folder));
  assert.deepEqual(early, []);
});

test('local search and listing give the same rows as the backend, page by page', async (t) => {
  const { device, admin, member, folder, makeFolder } = await signedIn(t);
  const other = await makeFolder(folder, 'Other');
  for (let n = 0; n < 260; n++)
    await admin.upload(
      n % 8 ? folder.id : other.id,
      `${['Pümp', 'pump', '100%', '表'][n % 4]} ${n}.txt`,
      'x'.repeat(n % 7),
    );
  await keep(device, folderItem(folder));
  const hits = async (q, cursor = undefined) => {
    const page = await device.workspace.search({ q, cursor });
    return [...page.files.map(({ id }) => id), ...(page.next ? await hits(q, page.next) : [])];
  };
  const queries = ['pump', 'MP 1', '0%', '表 2', '_1'];
  const online = await Promise.all(queries.map((q) => hits(q)));
  await restartOffline(device);
  assert.equal(online[0].length, 130);
  assert.deepEqual(await Promise.all(queries.map((q) => hits(q))), online);

  for (const field of ['name', 'date', 'size']) {
    for (const order of ['asc', 'desc']) {
      const theirs = await member.get(
        `/folders/${folder.id}?sort=${field}&order=${order}&limit=1000`,
      );
      const ours = await device.workspace.folder(folder.id, {
        field,
        descending: order === 'desc',
      });
      assert.deepEqual(
        ours.files.map(({ id }) => id),
        theirs.files.map(({ id }) => id),
        `${field} ${order}`,
      );
    }
  }
});

test('a push brings additions, versions, renames, moves and deletions, and a move downloads nothing', async (t) => {
  const { device, admin, folder, makeFolder } = await signedIn(t);
  const [moved, replaced, deleted] = await Promise.all(
    ['moved', 'replaced', 'deleted'].map((name) => admin.upload(folder.id, name)),
  );
  await keep(device, folderItem(folder));

  device.requests = [];
  const fresh = await makeFolder(folder, 'New');
  await admin.call('PATCH', `/files/${moved.id}`, { folderId: fresh.id, name: 'renamed' });
  await until(
    'the move arrives',
    async () => (await device.workspace.folder(fresh.id, byName))?.files.length === 1,
  );
  await reaches(device, folderItem(folder), 'available');
  assert.deepEqual(
    device.requests.filter(({ path }) => carriesContent(path)),
    [],
  );

  await admin.uploadVersion(replaced, 'second');
  await admin.call('DELETE', `/files/${deleted.id}`);
  const added = await admin.upload(fresh.id, 'added');
  await reaches(device, fileItem(added), 'available');
  await reaches(device, folderItem(folder), 'available');
  await restartOffline(device);
  assert.deepEqual(
    [await namesIn(device, folder), await namesIn(device, fresh)],
    [['replaced'], ['added', 'renamed']],
  );
  await assertReads(device, moved, 'moved');
  await assertReads(device, replaced, 'second');
  await assertRefused(device, deleted, 'not_available_offline');
  assert.equal(blobsIn(device, 'offline').size, 3);
});

test('lost access removes the copies, the cache and the names', async (t) => {
  const { device, admin, folder, makeFolder, setGrant } = await signedIn(t);
  const kept = await makeFolder(folder, 'Kept');
  const files = [
    await admin.upload(kept.id, 'secret one'),
    await admin.upload(folder.id, 'secret two'),
  ];
  await keep(device, folderItem(kept));
  await assertReads(device, files[1], 'secret two');
  const opened = await device.workspace.open(files[0].id);
  await setGrant(folder, null);
  await device.workspace.sync();
  assert.throws(opened.check, { code: 'not_found' });
  await restartOffline(device);
  assert.deepEqual([blobsIn(device, 'offline').size, blobsIn(device, 'cache').size], [0, 0]);
  assert.deepEqual((await device.workspace.search({ q: 'secret' })).files, []);
  assert.deepEqual(await device.workspace.offline.chosen(), { files: [], folders: [] });
});

test('a sync with nothing changed is one request', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  await admin.upload(folder.id, 'a');
  await keep(device, folderItem(folder));
  // The stream is left waiting: each refusal would be followed by a ping, at a time of its own.
  device.intercept = (path, { signal }, pass) =>
    isEventStream(path) ? once(signal, 'abort').then(faults.refused) : pass();
  await device.restart();
  await device.wake();
  await device.workspace.sync();
  await device.workspace.sync();
  device.requests = [];
  await device.workspace.sync();
  assert.deepEqual(
    device.requests.map(({ path }) => path).filter((path) => !isEventStream(path)),
    ['GET /changes'],
  );
});

test('Wi-Fi only and pause hold downloads, also over a restart', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const file = await admin.upload(folder.id, 'manual');
  const waits = (state) => until(state, () => device.workspace.offline.progress().state === state);
  await device.workspace.offline.setWifiOnly(true);
  device.setConnection('metered');
  await device.workspace.offline.keep(fileItem(file));
  await waits('waitingForWifi');
  device.workspace.offline.pause();
  await device.workspace.offline.setWifiOnly(true);
  device.setConnection('unmetered');
  await device.restart();
  await waits('paused');
  assert.equal(device.workspace.offline.stateOf(fileItem(file)).state, 'queued');
  assert.equal(blobsIn(device, 'offline').size, 0);
  device.workspace.offline.resume();
  await reaches(device, fileItem(file), 'available');
});

test('cancel keeps what is finished and removes what is half done', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const small = await admin.upload(folder.id, 'small');
  await admin.upload(folder.id, 'large', noise(3 * mib));
  const smallIsThere = reaches(device, fileItem(small), 'available');
  device.intercept = (path, _request, pass) =>
    path.endsWith('/content') ? smallIsThere.then(() => cutAfter(1.5 * mib, pass)) : pass();
  await device.workspace.offline.keep(folderItem(folder));
  await until('half of the large file is there', () => blobsIn(device, 'offline').size === 2);
  await device.workspace.offline.cancel();
  await until('it is gone', () => blobsIn(device, 'offline').size === 1);
  assert.deepEqual(
    (await device.workspace.offline.chosen()).files.map(({ id }) => id),
    [small.id],
  );
  assert.equal(device.workspace.offline.progress().state, 'idle');
});
