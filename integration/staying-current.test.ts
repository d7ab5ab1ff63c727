import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carriesContent, faults } from './support/faults';
import {
  assertReads,
  becomes,
  blobsIn,
  byName,
  fileItem,
  folderItem,
  keep,
  reaches,
  readFile,
  restartOffline,
  sharedWorld,
  until,
} from './support/world';

const signedIn = sharedWorld();

/** Fails the first request to `route`, and says whether that has come. */
function failOnce(device, route) {
  let met = false;
  device.intercept = (path, _request, pass) =>
    path === route && !met && (met = true) ? faults.serverError(pass) : pass();
  return () => met;
}

test('cancelling an update leaves a folder kept, and pauses it', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  await admin.upload(folder.id, 'manual');
  await keep(device, folderItem(folder));
  await until('the choice is marked as filled', () => device.disk.keysIn('choices').length === 2);
  await device.restart();
  device.intercept = (path, _request, pass) => (carriesContent(path) ? faults.refused() : pass());
  const added = await admin.upload(folder.id, 'notice');
  await until('it is due', () => device.workspace.offline.progress().filesLeft === 1);
  await device.workspace.offline.cancel();
  assert.equal(device.workspace.offline.stateOf(folderItem(folder)).keptBy, 'itself');
  assert.equal(device.workspace.offline.progress().state, 'paused');

  device.intercept = null;
  device.workspace.offline.resume();
  await reaches(device, fileItem(added), 'available');
});

test('a folder that was deleted and restored is kept with its subfolders', async (t) => {
  const { device, admin, folder, makeFolder, setGrant } = await signedIn(t);
  await setGrant(folder, 'edit');
  const site = await makeFolder(folder, 'Site');
  const drawings = await makeFolder(site, 'Drawings');
  const plan = await admin.upload(drawings.id, 'plan');
  const { workspace } = device;
  for (const { id } of [folder, site, drawings]) await workspace.refreshFolder(id, byName);
  await workspace.remove(folderItem(site));
  await workspace.restore(folderItem(site));
  await workspace.sync();
  await workspace.refreshFolder(site.id, byName);
  // A later sync would mend the gap.
  device.intercept = (path, _request, pass) =>
    path === 'GET /changes' ? faults.serverError(pass) : pass();
  await keep(device, folderItem(site));
  await restartOffline(device);
  await assertReads(device, plan, 'plan');
});

test('a revocation arrives though the sync that its push started failed', async (t) => {
  const { device, admin, folder, setGrant } = await signedIn(t);
  await admin.upload(folder.id, 'tender');
  await keep(device, folderItem(folder));
  await device.restart();
  await device.wake();
  const hasFailed = failOnce(device, 'POST /sync');
  await setGrant(folder, null);
  await until('the copy is gone', () => blobsIn(device, 'offline').size === 0);
  assert.ok(hasFailed());
});

test('the app finds the server again after a fault that the event stream outlived', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  await keep(device, folderItem(folder));
  await reaches(device, fileItem(await admin.upload(folder.id, 'pushed')), 'available');
  const failed = [];
  device.intercept = (path) => (failed.push(path), faults.refused());
  await assert.rejects(device.workspace.sync());
  await until('a probe has failed too', () => failed.includes('GET /health'));
  device.intercept = null;
  await until('it is online', () => device.container.status().online);
});

test('a rename reaches a kept file: its new type, and the name of its folder', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const file = await admin.upload(folder.id, 'meter.dat', '\x02pressure 4.1\x03');
  await keep(device, fileItem(file));
  await admin.call('PATCH', `/files/${file.id}`, { name: 'meter.txt' });
  const shown = async () => (await readFile(device, file.id)).file;
  await until('it is text', async () => (await shown()).mimeType === 'text/plain');

  await admin.call('PATCH', `/folders/${folder.id}`, { name: 'Withdrawn' });
  await device.workspace.sync();
  assert.equal((await device.workspace.offline.chosen()).files[0].folderName, 'Withdrawn');
});

test('a password reset shuts a locked device, which keeps its copies', async (t) => {
  const { device, admin, member, folder } = await signedIn(t);
  await keep(device, fileItem(await admin.upload(folder.id, 'tender')));
  await device.container.lock();
  await admin.call('POST', `/admin/users/${member.id}/password`);
  await becomes(device, 'signedOut');
  await device.wake();
  await restartOffline(device);
  assert.deepEqual([device.workspace, blobsIn(device, 'offline').size], [null, 1]);
});
