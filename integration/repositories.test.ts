import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { startTestGateway } from '../backend/gateway/testing';
import { startFileServer } from '../scripts/partners/file-servers';
import {
  assertReads,
  assertRefused,
  byName,
  chosenFile,
  day,
  fileItem,
  folderItem,
  keep,
  mib,
  noise,
  reaches,
  restartOffline,
  sharedWorld,
  until,
} from './support/world';

const signedIn = sharedWorld();

/** A signed-in device whose user may edit a repository that is reached through a gateway. */
async function withRepository(t, protocol, files, { policy = {}, needsVpn = true } = {}) {
  const team = await signedIn(t, policy);
  const { admin, backend, device } = team;
  const server = await startFileServer(protocol);
  t.after(server.close);
  for (const [path, content] of Object.entries(files)) await server.put(path, content);
  const allow = [`127.0.0.1:${server.port}`];
  const gateway = await startTestGateway({ origin: backend.origin, admin, allow });
  t.after(gateway.stop);
  const entry = { kind: 'internal', name: 'Archive', needsVpn, ...server.connection };
  const root = { id: (await admin.call('POST', '/admin/repositories', entry)).rootFolderId };
  await team.setGrant(root, 'edit');
  await until('it is scanned', async () =>
    (await admin.get('/admin/repositories')).repositories.some(({ scannedAt }) => scannedAt),
  );
  await device.workspace.sync();
  await device.workspace.refreshFolder(root.id, byName);
  const listed = async () => (await device.workspace.folder(root.id, byName)).files;
  const find = async (name) => (await listed()).find((file) => file.name === name);
  return { ...team, server, gateway, root, listed, find };
}

for (const protocol of ['webdav', 'smb']) {
  test(`${protocol}: outside changes reach offline copies`, async (t) => {
    const large = noise(5 * mib);
    const files = { 'a.txt': 'one', 'gone.txt': 'gone', 'Sub/b.txt': 'B', large };
    const { device, server, root, find } = await withRepository(t, protocol, files);
    const [a, gone, big] = [await find('a.txt'), await find('gone.txt'), await find('large')];
    await assertReads(device, big, large);
    await keep(device, folderItem(root));

    await server.put('a.txt', 'second');
    await server.put('Sub/Deeper/c.txt', 'C');
    await rm(join(server.folder, 'gone.txt'));
    await device.workspace.checkOfflineSources();
    await until('every copy is current', async () => {
      await device.workspace.sync();
      return device.workspace.offline.progress().filesLeft === 0;
    });
    await reaches(device, folderItem(root), 'available');

    await restartOffline(device);
    await assertReads(device, a, 'second');
    await assertReads(device, big, large);
    await assertReads(device, (await device.workspace.search({ q: 'c.txt' })).files[0], 'C');
    await assertRefused(device, gone, 'not_available_offline');
  });
}

test('with the tunnel down, copies and the cloud work, and the rest waits', async (t) => {
  const world = await withRepository(t, 'webdav', { 'kept.txt': 'K', 'other.txt': 'O' });
  const { device, admin, folder, server, gateway, root, find } = world;
  const { workspace } = device;
  const [kept, other] = [await find('kept.txt'), await find('other.txt')];
  await keep(device, fileItem(kept));
  workspace.offline.pause();
  await server.put('kept.txt', 'newer');
  await workspace.checkSource(folderItem(root));
  await gateway.stop();
  workspace.offline.resume();

  await assert.rejects(workspace.checkSource(folderItem(root)), { code: 'tunnel_down' });
  await workspace.checkOfflineSources();
  await assertRefused(device, other, 'tunnel_down');
  await assertReads(device, kept, 'K');
  assert.equal((await world.listed()).length, 2);

  const cloud = await admin.upload(folder.id, 'cloud.txt');
  await workspace.sync();
  await workspace.refreshFolder(folder.id, byName);
  await workspace.offline.keep(fileItem(other));
  await keep(device, fileItem(cloud));
  await reaches(device, fileItem(other), 'failed');
  assert.equal(workspace.offline.stateOf(fileItem(other)).error, 'tunnel_down');
  await workspace.uploads.add(root.id, chosenFile('sent.txt', Buffer.from('S')));
  await until('the upload was tried', () => workspace.uploads.list()[0].error === 'tunnel_down');

  await gateway.start();
  await until('all has caught up', async () => {
    device.skipped += 5000;
    await workspace.sync();
    const { filesLeft, filesFailed } = workspace.offline.progress();
    return filesLeft + filesFailed === 0 && (await find('sent.txt'));
  });
  assert.equal(await readFile(join(server.folder, 'sent.txt'), 'utf8'), 'S');
  await restartOffline(device);
  await assertReads(device, kept, 'newer');
  await assertReads(device, other, 'O');
});

test('only its source renews a copy, and that downloads nothing', async (t) => {
  // With no tunnel, since the jump of the clock would make the gateway look gone.
  const options = { policy: { offlineMaxDays: 1 }, needsVpn: false };
  const world = await withRepository(t, 'webdav', { 'a.txt': 'A' }, options);
  const { device, admin, folder, server, time } = world;
  const [file, cloud] = [await world.find('a.txt'), await admin.upload(folder.id, 'cloud.txt')];
  await device.workspace.refreshFolder(folder.id, byName);
  await keep(device, folderItem(world.root));
  await keep(device, fileItem(cloud));

  await server.stop();
  time.ahead += 2 * day;
  await device.workspace.sync();
  await device.workspace.checkOfflineSources();
  await assertReads(device, cloud, 'cloud.txt');
  await assertRefused(device, file, 'copy_stale');
  await reaches(device, folderItem(world.root), 'stale');
  assert.ok(device.workspace.offline.staleWarning().staleAt < time.now());

  await server.start();
  device.requests = [];
  await device.workspace.checkOfflineSources();
  await restartOffline(device);
  await assertReads(device, file, 'A');
  assert.deepEqual(
    device.requests.filter(({ path }) => /content|bundle/.test(path)),
    [],
  );
});

test('a kept folder is not available until all of it has been read at its source', async (t) => {
  const { device, server, root } = await withRepository(t, 'webdav', {});
  const { workspace } = device;
  await server.put('New/a.txt');
  await workspace.checkSource(folderItem(root));
  await server.stop();
  await workspace.offline.keep(folderItem(root));
  await workspace.sync();
  await workspace.checkOfflineSources();
  assert.equal(workspace.offline.stateOf(folderItem(root)).state, 'queued');

  await server.start();
  await workspace.checkOfflineSources();
  await reaches(device, folderItem(root), 'available');
  await restartOffline(device);
  await assertReads(device, (await device.workspace.search({ q: 'a.txt' })).files[0], 'New/a.txt');
});

test('a file whose name breaks our rule takes a new version, and a conflict copy', async (t) => {
  const name = 'what: now?.txt';
  const { device, server, find } = await withRepository(t, 'webdav', { [name]: 'one' });
  const { uploads } = device.workspace;
  const file = await device.workspace.file((await find(name)).id);
  await server.put(name, 'theirs');
  await uploads.replace(file, chosenFile('x.txt', Buffer.from('mine')));
  await until('the conflict shows', () => uploads.list()[0].inConflict);
  await uploads.retry(uploads.list()[0].id, 'keepBoth');
  await until('it is done', () => uploads.list()[0].state === 'done');
  const onDisk = (path) => readFile(join(server.folder, path), 'utf8');
  assert.deepEqual(
    [await onDisk(name), await onDisk('what_ now_ (conflict).txt')],
    ['theirs', 'mine'],
  );
});

test('an upload that a slow source holds up is no failure, and is written once', async (t) => {
  const { device, server, root, find, listed } = await withRepository(t, 'webdav', {});
  const { uploads } = device.workspace;
  server.freeze();
  device.intercept = async (_path, _request, pass) => {
    const reply = await pass();
    if (reply.status === 423) server.thaw();
    return reply;
  };
  await uploads.add(root.id, chosenFile('slow.txt', Buffer.from('S')));
  await until('it is there', () => find('slow.txt'));
  await until('it is done', () => uploads.list()[0].state === 'done');
  assert.equal((await listed()).length, 1);
  assert.equal(await readFile(join(server.folder, 'slow.txt'), 'utf8'), 'S');
});
