import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carriesContent, faults } from './support/faults';
import {
  assertReads,
  assertRefused,
  blobsIn,
  day,
  fileItem,
  folderItem,
  keep,
  reaches,
  restartOffline,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();

test('a copy warns, goes stale, and is renewed without a download', async (t) => {
  const { device, admin, folder, time } = await signedIn(t, { offlineMaxDays: 14 });
  const file = await admin.upload(folder.id, 'manual');
  await keep(device, fileItem(file));
  await restartOffline(device);
  time.ahead += 7 * day;
  await reaches(device, fileItem(file), 'available');
  assert.equal(device.workspace.offline.staleWarning(), null);
  time.ahead += 6 * day;
  await assertReads(device, file, 'manual');
  assert.equal(Math.round((device.workspace.offline.staleWarning().staleAt - time.now()) / day), 1);
  const opened = await device.workspace.open(file.id);

  time.ahead += 2 * day;
  await assertRefused(device, file, 'copy_stale');
  assert.throws(opened.check, { code: 'copy_stale' });
  assert.equal(device.workspace.offline.stateOf(fileItem(file)).state, 'stale');

  device.requests = [];
  device.setConnection('unmetered');
  await reaches(device, fileItem(file), 'available');
  await assertReads(device, file, 'manual');
  assert.deepEqual(
    device.requests.filter(({ path }) => carriesContent(path)),
    [],
  );
});

test('setting the clock back gains no time, even if the app was only seen locked', async (t) => {
  const { device, admin, folder, time } = await signedIn(t, { offlineMaxDays: 1 });
  const [kept, viewed] = [
    await admin.upload(folder.id, 'kept'),
    await admin.upload(folder.id, 'viewed'),
  ];
  await keep(device, fileItem(kept));
  await assertReads(device, viewed, 'viewed');
  await until('it is cached', () => device.disk.keysIn('cache').length > 1);
  await restartOffline(device);
  await assertReads(device, viewed, 'viewed');

  time.ahead += 2 * day;
  await device.launch();
  device.clockSkew = -2 * day;
  await device.restart();
  await assertRefused(device, kept, 'copy_stale');
  await assertRefused(device, viewed, 'copy_stale');
});

test('a file viewed just before a kill opens from the cache', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  // With no sync, opening the file is all that can put it in the index.
  device.intercept = (path, _request, pass) =>
    path === 'GET /changes' ? faults.refused() : pass();
  const file = await admin.upload(folder.id, 'viewed');
  await assertReads(device, file, 'viewed');
  await until('it is cached', () => device.disk.keysIn('cache').length > 1);
  await restartOffline(device);
  await assertReads(device, file, 'viewed');
});

test('a copy whose newer version cannot be fetched keeps ageing through syncs', async (t) => {
  const { device, admin, folder, time } = await signedIn(t, { offlineMaxDays: 2 });
  const file = await admin.upload(folder.id, 'manual');
  await keep(device, fileItem(file));
  device.intercept = (path, _request, pass) => (carriesContent(path) ? faults.refused() : pass());
  await admin.uploadVersion(file, 'newer');
  for (let days = 0; days < 3; days++) {
    await device.workspace.sync();
    time.ahead += day;
  }
  await device.workspace.sync();
  await restartOffline(device);
  await assertRefused(device, file, 'copy_stale');
});

test("a share's expiry travels with the copy", async (t) => {
  const { device, admin, company, share, time } = await signedIn(t);
  const file = await admin.upload(company.id, 'tender');
  await share(file, { expiresAt: new Date(time.now() + day).toISOString() });
  await device.workspace.sync();
  await keep(device, fileItem(file));
  await restartOffline(device);
  await assertReads(device, file, 'tender');

  time.ahead += day;
  await assertRefused(device, file, 'not_found');
  await until('the copy is gone', () => blobsIn(device, 'offline').size === 0);
  assert.deepEqual(
    [device.workspace.overview().shared, device.workspace.overview().recent],
    [[], []],
  );
  assert.deepEqual((await device.workspace.search({ q: 'tender' })).files, []);
  device.clockSkew = -day;
  await device.restart();
  await assertRefused(device, file, 'not_found');
});

test('a view-only file never reaches the disk', async (t) => {
  const { device, admin, company, share } = await signedIn(t);
  const file = await admin.upload(company.id, 'salaries');
  await share(file, { allowDownload: false });
  await device.workspace.sync();
  await assertReads(device, file, 'salaries');
  await assert.rejects(device.workspace.offline.keep(fileItem(file)), { code: 'forbidden' });
  device.setConnection('none');
  await assertRefused(device, file, 'not_available_offline');
  assert.deepEqual([device.disk.keysIn('cache'), device.disk.keysIn('offline')], [[], []]);
});

test('turning allowOffline off removes copies and cache, and nothing viewed opens offline', async (t) => {
  const { device, admin, member, folder } = await signedIn(t);
  const [kept, viewed] = [
    await admin.upload(folder.id, 'kept'),
    await member.upload(member.homeFolderId, 'viewed'),
  ];
  await keep(device, folderItem(folder));
  await assertReads(device, viewed, 'viewed');
  await until('it is cached', () => blobsIn(device, 'cache').size === 1);
  await admin.call('PATCH', '/policy', { allowOffline: false });
  await until(
    'the push has removed them',
    () => blobsIn(device, 'offline').size + blobsIn(device, 'cache').size === 0,
  );
  await assertReads(device, kept, 'kept');
  await restartOffline(device);
  for (const file of [kept, viewed]) await assertRefused(device, file, 'not_available_offline');
});
