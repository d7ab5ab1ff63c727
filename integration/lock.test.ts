import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passcode } from './support/device';
import {
  assertReads,
  becomes,
  chosenFile,
  fileItem,
  keep,
  restartOffline,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();
const wrong = (device) =>
  assert.rejects(device.container.unlock('000000'), { code: 'passcode_wrong' });
const contentRecords = (device) =>
  [...device.disk.records].filter(([key]) => key.startsWith('offline/blob'));

async function withCopy(t, policy = {}) {
  const team = await signedIn(t, policy);
  const file = await team.admin.upload(team.folder.id, 'manual');
  await keep(team.device, fileItem(file));
  return { ...team, file };
}

test('nine failures, a kill and one more wipe the container, and sign-in asks for credentials', async (t) => {
  const { device } = await withCopy(t);
  device.setConnection('none');
  await device.container.lock();
  for (let failure = 0; failure < 9; failure++) await wrong(device);
  await device.launch();
  assert.deepEqual(device.access, { state: 'locked', attemptsLeft: 1 });
  await wrong(device);
  assert.deepEqual(device.access, { state: 'signedOut', cause: 'tooManyAttempts' });
  assert.deepEqual(
    [device.disk.records.size, device.disk.values.has('secrets/keyring')],
    [0, false],
  );

  device.setConnection('unmetered');
  await device.signIn();
  assert.equal(device.credentialsAsked, 2);
  assert.deepEqual((await device.workspace.offline.chosen()).files, []);
});

test('a kill during the check still counts the attempt, even the last', async (t) => {
  const { device } = await withCopy(t, { wipeAfterFailedUnlocks: 2 });
  await device.container.lock();
  for (const after of [
    { state: 'locked', attemptsLeft: 1 },
    { state: 'signedOut', cause: 'tooManyAttempts' },
  ]) {
    device.onWrite = (what) => what === 'set secrets/keyring' && queueMicrotask(device.kill);
    await device.container.unlock('000000').catch(() => {});
    device.onWrite = null;
    await device.launch();
    assert.deepEqual(device.access, after);
  }
});

test('the right passcode resets the count, in any digits', async (t) => {
  const { device } = await signedIn(t);
  await device.container.lock();
  await wrong(device);
  await device.container.unlock('٢٧١٨٢٨');
  assert.equal(device.access.state, 'open');
  await device.launch();
  assert.deepEqual(device.access, { state: 'locked', attemptsLeft: 10 });
});

test('a lock ends every read, and leaves no way to a token or the key', async (t) => {
  const { device, file, backend } = await withCopy(t);
  const { workspace } = device;
  const content = await (await workspace.open(file.id)).part('content');
  await content.read(0, 1);
  await device.container.lock();
  assert.equal(device.workspace, null);
  await assert.rejects(content.read(0, 1), { code: 'container_closed' });
  await assert.rejects(workspace.open(file.id), { code: 'container_closed' });
  await assert.rejects(workspace.folder(file.folderId, { field: 'name', descending: false }), {
    code: 'container_closed',
  });
  await assert.rejects(workspace.search({ q: 'manual' }), { code: 'container_closed' });

  const stored = (key) => JSON.parse(device.disk.values.get(`secrets/${key}`)).value;
  await until('the session token is dropped', () => stored('session').sessionToken === null);
  assert.deepEqual(
    [stored('keyring').bareKey, stored('keyring').bareProof],
    [undefined, undefined],
  );
  const payload = {
    refreshToken: stored('session').refreshToken,
    refreshProof: stored('keyring').sealedProof,
  };
  assert.equal(
    (await backend.app.inject({ method: 'POST', url: '/auth/refresh', payload })).statusCode,
    401,
  );
});

test('changing the passcode needs the old one and re-encrypts no file', async (t) => {
  const { device, file } = await withCopy(t);
  const before = contentRecords(device);
  await assert.rejects(device.container.setPasscode('314159', '000000'), {
    code: 'passcode_wrong',
  });
  await assert.rejects(device.container.setPasscode('12345', passcode), {
    code: 'passcode_too_weak',
  });
  await device.container.setPasscode('314159', passcode);
  device.setConnection('none');
  await assert.rejects(device.restart(), { code: 'passcode_wrong' });
  await device.container.unlock('314159');
  await assertReads(device, file, 'manual');
  assert.deepEqual(contentRecords(device), before);
});

test('"Forgot passcode" loses nothing', async (t) => {
  const { device, file, member } = await withCopy(t);
  device.setConnection('none');
  await device.workspace.uploads.add(
    member.homeFolderId,
    chosenFile('report.txt', Buffer.from('report')),
  );
  await device.launch();
  device.setConnection('unmetered');
  await device.container.signIn('en');
  assert.equal(device.access.state, 'needsPasscode');
  device.setConnection('none');
  await device.container.setPasscode('161803');
  await assertReads(device, file, 'manual');
  assert.equal(device.workspace.uploads.list().length, 1);
});

test('biometrics release the key until a new finger is enrolled', async (t) => {
  const { device, file } = await withCopy(t);
  await device.container.setBiometrics(true, 'prompt');
  device.setConnection('none');
  await device.launch();
  await device.container.unlockWithBiometrics('prompt');
  await assertReads(device, file, 'manual');

  device.enrolNewFinger();
  await device.launch();
  await assert.rejects(device.container.unlockWithBiometrics('prompt'), {
    code: 'biometrics_failed',
  });
  assert.equal(device.container.status().biometrics, 'off');
  await device.container.unlock(passcode);
  await assertReads(device, file, 'manual');
});

test('it locks after time away, also if the clock was set back, but not for a short errand', async (t) => {
  const { device } = await signedIn(t);
  const away = (seconds) => {
    device.setInFront(false);
    device.clockSkew += seconds * 1000;
    device.setInFront(true);
    return device.access.state;
  };
  assert.equal(away(20), 'open');
  assert.equal(await device.container.whileAway(async () => away(120)), 'open');
  assert.equal(away(61), 'locked');
  await device.container.unlock(passcode);
  assert.equal(away(-3600), 'locked');
});

test('a policy that starts to require a passcode closes the content until one is set', async (t) => {
  const { device, admin, file } = await withCopy(t, { passcodeRequired: false });
  await device.launch();
  assert.equal(device.access.state, 'open');
  await admin.call('PATCH', '/policy', { passcodeRequired: true });
  await becomes(device, 'needsPasscode');
  device.setConnection('none');
  await device.launch();
  assert.deepEqual([device.access.state, device.workspace], ['needsPasscode', null]);
  await device.container.setPasscode(passcode);
  await assert.rejects(device.container.removePasscode(passcode), { code: 'forbidden' });
  assert.doesNotMatch(device.disk.values.get('secrets/keyring'), /bareKey/);
  await restartOffline(device);
  await assertReads(device, file, 'manual');
});
