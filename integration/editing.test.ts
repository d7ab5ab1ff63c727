import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contentOf, historyOf } from '../backend/editing/__tests__/support';
import { nodeCrypto } from '../testing/device/node-crypto';
import { faults } from './support/faults';
import { becomes, chosenFile, until, sharedWorld } from './support/world';

const signedIn = sharedWorld();
const saying = (text) => ({ texts: { text }, marks: [] });

async function withFile(t) {
  const team = await signedIn(t);
  const { device, admin, folder } = team;
  await team.setGrant(folder, 'edit');
  const file = await admin.upload(folder.id, 'notes.txt', 'base');
  await device.workspace.sync();
  const replace = (text) =>
    device.workspace.uploads.replace(file, chosenFile('any name.txt', Buffer.from(text)));
  const uploadsAre = (what, condition) =>
    until(what, () => device.workspace.uploads.list().every(condition));
  return { ...team, file, replace, uploadsAre };
}

test('a save whose reply is lost survives a restart, and makes no duplicate or conflict', async (t) => {
  const { device, admin, file } = await withFile(t);
  const first = await device.workspace.editing.open(file.id, 'en');
  await first.keep(saying('mine'));
  device.intercept = (path, _, pass) => (path.endsWith('/save') ? faults.lostReply(pass) : pass());
  await assert.rejects(first.save(saying('mine')), { code: 'unreachable' });
  assert.equal(await device.container.countUnsentUploads(), 1);
  device.intercept = null;
  await device.restart();

  const second = await device.workspace.editing.open(file.id, 'en');
  assert.deepEqual([second.draft, second.baseVersion], [saying('mine'), 1]);
  const slow = second.save(second.draft);
  await second.keep(saying('mine, and more'));
  assert.equal((await slow).version, 2);
  assert.equal((await device.workspace.editing.drafts()).length, 1);
  assert.equal((await second.save(saying('mine, and more'))).version, 3);
  assert.deepEqual(await historyOf(admin, file.id), ['mine, and more', 'mine', 'base']);
  assert.equal((await device.workspace.file(file.id)).version, 3);
  assert.equal(await device.container.countUnsentUploads(), 0);
});

test('a slow save does not overtake one from the editor that was opened after it', async (t) => {
  const { device, admin, file } = await withFile(t);
  const { editing } = device.workspace;
  const first = await editing.open(file.id, 'en');
  await first.keep(saying('older'));
  let release;
  device.intercept = (path, _, pass) =>
    path.endsWith('/save') && !release ? new Promise((go) => (release = go)).then(pass) : pass();
  const slow = first.save(saying('older'));
  await until('it is on its way', () => release);
  await (await editing.open(file.id, 'en')).save(saying('newer'));
  release();
  await slow;
  assert.deepEqual(await historyOf(admin, file.id), ['newer', 'base']);
});

test('a draft that a power cut emptied does not count as unsent work for ever', async (t) => {
  const { device, file } = await withFile(t);
  await (await device.workspace.editing.open(file.id, 'en')).keep(saying('mine'));
  const draft = device.disk.keysIn('uploads').find((key) => key.includes('draft-'));
  device.disk.records.set(draft, new Uint8Array());
  await device.restart();
  assert.deepEqual(await device.workspace.editing.drafts(), []);
  assert.equal(await device.container.countUnsentUploads(), 0);
});

test('a draft outlasts a cipher that fails once', async (t) => {
  const { device, file } = await withFile(t);
  await (await device.workspace.editing.open(file.id, 'en')).keep(saying('mine'));
  const { deriveCipher } = nodeCrypto;
  let failures = 0;
  t.mock.method(nodeCrypto, 'deriveCipher', async (key, salt, label) => {
    const cipher = await deriveCipher(key, salt, label);
    if (!Buffer.from(label).includes('draft-')) return cipher;
    const decrypt = (...input) =>
      failures++ === 0 ? Promise.reject(new Error('Out of memory')) : cipher.decrypt(...input);
    return { ...cipher, decrypt };
  });
  await device.restart();
  assert.equal((await device.workspace.editing.drafts()).length, 1);
  assert.ok(failures > 0);
});

test('a draft outlasts a block, and still knows its base', async (t) => {
  const { device, admin, file, deviceRecord } = await withFile(t);
  await (await device.workspace.editing.open(file.id, 'en')).keep(saying('mine'));
  const route = `/admin/devices/${(await deviceRecord()).id}/compliance`;
  await admin.call('PUT', route, { compliance: 'noncompliant' });
  await becomes(device, 'blocked');
  await admin.uploadVersion(file, 'theirs');
  await admin.call('PUT', route, { compliance: 'compliant' });
  await device.container.retry();
  await device.restart();

  const { draft, save } = await device.workspace.editing.open(file.id, 'en');
  await assert.rejects(save(draft), { code: 'version_conflict' });
  assert.deepEqual(await device.workspace.editing.drafts(), [
    { fileId: file.id, name: 'notes.txt' },
  ]);
  await save(draft, 'overwrite');
  assert.deepEqual(await historyOf(admin, file.id), ['mine', 'theirs', 'base']);
});

test('replacements by one person follow each other, across a lost reply and a restart', async (t) => {
  const { device, admin, file, replace, uploadsAre } = await withFile(t);
  device.intercept = (path, _, pass) => (path === 'POST /files' ? faults.lostReply(pass) : pass());
  await replace('one');
  await replace('two');
  await until('a try has failed', () => device.workspace.uploads.list()[0].attempts === 1);
  device.intercept = null;
  await device.restart();
  await uploadsAre('both have arrived', ({ state }) => state === 'done');
  await replace('three');
  await uploadsAre('all have arrived', ({ state }) => state === 'done');
  assert.deepEqual(await historyOf(admin, file.id), ['three', 'two', 'one', 'base']);
});

test('a replacement queued offline waits for a choice if someone else saved first', async (t) => {
  const { device, admin, folder, file, replace, uploadsAre } = await withFile(t);
  device.setConnection('none');
  await replace('mine');
  await admin.uploadVersion(file, 'theirs');
  device.setConnection('unmetered');
  await uploadsAre('it is in conflict', ({ inConflict }) => inConflict);
  await device.restart();
  const [{ id, attempts, inConflict }] = device.workspace.uploads.list();
  assert.deepEqual([attempts, inConflict], [1, true]);

  await device.workspace.uploads.retry(id, 'keepBoth');
  await uploadsAre('it has arrived', ({ state }) => state === 'done');
  const { files } = await admin.get(`/folders/${folder.id}`);
  const copy = files.find(({ name }) => name === 'notes (conflict).txt');
  assert.equal(String(await contentOf(admin, copy.id)), 'mine');
  assert.deepEqual(await historyOf(admin, file.id), ['theirs', 'base']);
});

test('a replacement whose base a restore has undone waits for a choice', async (t) => {
  const { device, admin, file, uploadsAre } = await withFile(t);
  const { uploads } = device.workspace;
  await uploads.replace({ ...file, version: 3 }, chosenFile('any.txt', Buffer.from('mine')));
  await uploadsAre('it is in conflict', ({ inConflict }) => inConflict);
  assert.equal(uploads.list()[0].attempts, 1);
  await uploads.retry(uploads.list()[0].id, 'overwrite');
  await uploadsAre('it has arrived', ({ state }) => state === 'done');
  assert.deepEqual(await historyOf(admin, file.id), ['mine', 'base']);
});

test('a replacement whose file is gone can be placed as a new file', async (t) => {
  const { device, admin, member, file, replace, uploadsAre } = await withFile(t);
  device.setConnection('none');
  await replace('mine');
  await admin.call('DELETE', `/files/${file.id}`);
  device.setConnection('unmetered');
  await uploadsAre('it needs a folder', ({ needsFolder }) => needsFolder);
  await device.workspace.uploads.place(device.workspace.uploads.list()[0].id, member.homeFolderId);
  await uploadsAre('it has arrived', ({ state }) => state === 'done');
  const [placed] = (await member.get(`/folders/${member.homeFolderId}`)).files;
  assert.deepEqual([placed.name, await historyOf(member, placed.id)], ['notes.txt', ['mine']]);
});

test('an earlier version is read without being stored, and closes with the access', async (t) => {
  const { device, admin, folder, file, setGrant } = await withFile(t);
  await admin.uploadVersion(file, 'a newer text');
  const opened = await device.workspace.openVersion(file.id, file.currentVersionId);
  const content = await opened.part('content');
  assert.equal(String(Buffer.from(await content.read(0, content.size))), 'base');
  assert.deepEqual(device.disk.keysIn('cache'), []);
  opened.check();
  await setGrant(folder, null);
  await device.workspace.sync();
  assert.throws(opened.check, { code: 'not_found' });
});
