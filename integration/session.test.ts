import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passcode } from './support/device';
import { carriesContent, faults, isEventStream } from './support/faults';
import {
  assertReads,
  becomes,
  blobsIn,
  chosenFile,
  day,
  fileItem,
  keep,
  mib,
  noise,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();
const count = (device, path) => device.requests.filter((request) => request.path === path).length;
const withoutPushes = (path, _request, pass) => (isEventStream(path) ? faults.refused() : pass());
const secretsOf = (device) =>
  [...device.disk.values.keys()].filter((key) => /keyring|session|farewells/.test(key));

async function withCopy(t, policy = {}) {
  const team = await signedIn(t, policy);
  const file = await team.admin.upload(team.folder.id, 'manual');
  await keep(team.device, fileItem(file));
  const { id } = await team.deviceRecord();
  const flag = (compliance, reason = null) =>
    team.admin.call('PUT', `/admin/devices/${id}/compliance`, { compliance, reason });
  return { ...team, file, flag, wipe: () => team.admin.call('POST', `/admin/devices/${id}/wipe`) };
}

test('the identity is reported at sign-in with nulls, and then daily', async (t) => {
  const { device, deviceRecord, time } = await signedIn(t);
  const { compliance, imei, model } = await deviceRecord();
  assert.deepEqual([compliance, imei, model], ['compliant', null, 'Test']);
  await device.restart();
  await device.wake();
  assert.equal(count(device, 'POST /devices/report'), 1);
  time.ahead += day;
  await device.wake();
  assert.equal(count(device, 'POST /devices/report'), 2);
});

test('losing the enrolment token is reported, even if the report of its arrival got no answer', async (t) => {
  const { device, admin, deviceRecord } = await signedIn(t);
  const { secret } = await admin.call('POST', '/admin/device-management/enrolment-token');
  device.intercept = (path, _request, pass) =>
    path === 'POST /devices/report' ? faults.lostReply(pass) : pass();
  device.enrolmentToken = secret;
  await device.wake();
  assert.equal((await deviceRecord()).enrolment, 'token');

  device.kill();
  device.enrolmentToken = undefined;
  device.intercept = null;
  await device.launch();
  await device.wake();
  assert.equal((await deviceRecord()).enrolment, 'none');
});

test('a push blocks a locked device, which deletes its content and keeps its unsent uploads', async (t) => {
  const { device, member, flag } = await withCopy(t);
  device.intercept = (path, _request, pass) => (path === 'POST /files' ? faults.refused() : pass());
  await device.workspace.uploads.add(
    member.homeFolderId,
    chosenFile('report.txt', Buffer.from('report')),
  );
  await device.container.lock();
  await flag('noncompliant', 'Lost on site');
  await becomes(device, 'blocked');
  await until('the content is gone', () =>
    [...device.disk.records.keys()].every((key) => key.startsWith('uploads/')),
  );

  device.setConnection('none');
  await device.launch();
  assert.deepEqual(device.access, { state: 'blocked', reason: 'Lost on site' });
  assert.equal(await device.container.countUnsentUploads(), 1);
  await assert.rejects(device.container.retry(), { code: 'unreachable' });

  device.intercept = withoutPushes;
  device.setConnection('unmetered');
  await device.container.retry();
  assert.equal(device.access.state, 'blocked');
  await flag('compliant');
  await device.container.retry();
  await device.container.unlock(passcode);
  await until('the upload is sent', () => device.workspace.uploads.list()[0]?.state === 'done');
});

test('with no pushes, a resume fetches policy, and asks about compliance after 15 minutes', async (t) => {
  const { device, admin, flag, time } = await withCopy(t);
  device.intercept = withoutPushes;
  await device.restart();
  await device.wake();
  device.requests = [];
  await admin.call('PATCH', '/policy', { allowCopy: true });
  device.setInFront(true);
  await until('the policy arrives', () => device.workspace.policy().allowCopy);
  assert.equal(count(device, 'GET /devices/me/compliance'), 0);

  await device.container.lock();
  await flag('noncompliant');
  time.ahead += 15 * 60_000;
  device.setInFront(true);
  await becomes(device, 'blocked');
});

test('a rooted device blocks itself with no signal, and is let in again once it is not', async (t) => {
  const { device, deviceRecord } = await withCopy(t);
  device.setConnection('none');
  device.rooted = true;
  await device.launch();
  await becomes(device, 'blocked');
  assert.equal(device.access.reason, 'Policy: rooted device');
  await until('the copy is gone', () => blobsIn(device, 'offline').size === 0);
  device.setConnection('unmetered');
  await until(
    'the backend knows',
    async () => (await deviceRecord()).compliance === 'noncompliant',
  );
  device.rooted = false;
  await device.container.retry();
  assert.equal(device.access.state, 'locked');
});

test('a wipe reaches a device whose session has ended, destroys the key first, and is confirmed', async (t) => {
  const { device, time, wipe, deviceRecord } = await withCopy(t);
  time.ahead += 200 * day;
  await device.workspace.sync().catch(() => {});
  await becomes(device, 'signedOut');
  assert.deepEqual([device.access.cause, blobsIn(device, 'offline').size], ['expired', 1]);

  await device.launch();
  const removals = [];
  device.onWrite = (what) => what.startsWith('remove') && removals.push(what);
  await wipe();
  await until('the wipe is confirmed', async () => (await deviceRecord()).wipeConfirmedAt);
  await until('nothing is left', () => secretsOf(device).length === 0);
  assert.deepEqual(
    [device.access, device.disk.records.size, removals[0]],
    [{ state: 'signedOut', cause: 'wiped' }, 0, 'remove secrets/keyring'],
  );
});

test('a wipe that is killed at any write is finished by the next start', async (t) => {
  for (let killAt = 2, killed = true; killed; killAt++) {
    const { device, wipe, deviceRecord } = await withCopy(t);
    let writes = 0;
    device.onWrite = (what) =>
      (writes > 0 || what === 'remove secrets/keyring') && ++writes === killAt && device.kill();
    await wipe();
    await until('it ends', () => !device.isAlive() || secretsOf(device).length === 0);
    killed = !device.isAlive();
    device.onWrite = null;
    device.setConnection('none');
    await device.launch();
    assert.deepEqual([device.access.state, device.disk.records.size], ['signedOut', 0]);
    device.setConnection('unmetered');
    await until('the wipe is confirmed', async () => (await deviceRecord()).wipeConfirmedAt);
    device.kill();
  }
});

test('after an expired session the container is kept for the same user and wiped for another', async (t) => {
  const { device, file, editor, time } = await withCopy(t);
  async function expire() {
    time.ahead += 200 * day;
    await device.workspace.sync().catch(() => {});
    await becomes(device, 'signedOut');
  }
  const copies = blobsIn(device, 'offline');
  await expire();
  await device.signIn();
  await assertReads(device, file, 'manual');
  assert.deepEqual(blobsIn(device, 'offline'), copies);

  await expire();
  device.account = editor;
  await device.signIn();
  assert.deepEqual([device.workspace.user().id, blobsIn(device, 'offline').size], [editor.id, 0]);
  await assert.rejects(device.workspace.open(file.id), { code: 'not_found' });
});

test('many calls with an expired token share one refresh, and a lost refresh reply signs nobody out', async (t) => {
  const { device, time } = await signedIn(t);
  const searches = () => Promise.all(Array.from({ length: 5 }, () => device.workspace.deleted()));
  time.ahead += day;
  await searches();
  assert.equal(count(device, 'POST /auth/refresh'), 1);

  time.ahead += day;
  device.intercept = (path, _request, pass) =>
    path === 'POST /auth/refresh' ? faults.lostReply(pass) : pass();
  await assert.rejects(searches(), { code: 'unreachable' });
  device.intercept = null;
  await device.restart();
  await searches();
  assert.equal(device.access.state, 'open');
});

test('after a sign-out in mid-download nothing remains, and the late reply writes nothing', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const file = await admin.upload(folder.id, 'video', noise(3 * mib));
  let sendRest = null;
  device.intercept = async (path, _request, pass) => {
    const reply = await pass();
    if (!carriesContent(path)) return reply;
    const body = new Uint8Array(await reply.arrayBuffer());
    const start = (stream) => {
      stream.enqueue(body.slice(0, 1.5 * mib));
      sendRest = () => (stream.enqueue(body.slice(1.5 * mib)), stream.close());
    };
    return new Response(new ReadableStream({ start }), reply);
  };
  await device.workspace.offline.keep(fileItem(file));
  await until('part of it is stored', () => blobsIn(device, 'offline').size === 1);
  await device.container.signOut();
  sendRest();
  await until('the backend has heard', () => secretsOf(device).length === 0);
  assert.equal(device.disk.records.size, 0);
});

test('a sign-out with no signal reaches the backend later', async (t) => {
  const { device, backend, deviceRecord } = await signedIn(t);
  const { id } = await deviceRecord();
  const secret = async () =>
    (
      await backend.context.db
        .selectFrom('devices')
        .select('recoverySecret')
        .where('id', '=', id)
        .executeTakeFirst()
    ).recoverySecret;
  device.setConnection('none');
  await device.container.signOut();
  await device.launch();
  assert.notEqual(await secret(), null);
  device.setConnection('unmetered');
  await until('its recovery secret is deleted', async () => (await secret()) === null);
});

for (const verdict of ['wipe', 'block']) {
  test(`a ${verdict} does not wait for an open biometric prompt`, async (t) => {
    const { device, wipe, flag } = await withCopy(t);
    await device.container.setBiometrics(true, 'prompt');
    await device.container.lock();
    let touch;
    device.finger = new Promise((resolve) => (touch = resolve));
    const unlocking = device.container.unlockWithBiometrics('prompt').catch(() => {});
    const states = [];
    device.container.events.on('status', () => states.push(device.access.state));
    await (verdict === 'wipe' ? wipe() : flag('noncompliant'));
    await until(
      'the copy cannot be read',
      () => !device.disk.values.has('secrets/keyring') || blobsIn(device, 'offline').size === 0,
    );
    touch();
    await unlocking;
    assert.deepEqual([...new Set(states)], [verdict === 'wipe' ? 'signedOut' : 'blocked']);
  });
}

test('a locked device hears of policy, and applies it when unlocked with no signal', async (t) => {
  const { device, admin, file } = await withCopy(t);
  await device.container.lock();
  await admin.call('PATCH', '/policy', { allowOffline: false, wipeAfterFailedUnlocks: 3 });
  await until('the copy is gone', () => blobsIn(device, 'offline').size === 0);
  device.setConnection('none');
  await device.launch();
  assert.deepEqual(device.access, { state: 'locked', attemptsLeft: 3 });
  await device.container.unlock(passcode);
  assert.equal(device.workspace.policy().allowOffline, false);
  await assert.rejects(device.workspace.open(file.id), { code: 'not_available_offline' });
});

for (const [move, queued] of [
  ['lock', 1],
  ['signOut', 0],
]) {
  test(`a ${move} while a file is being sealed leaves ${queued} queued`, async (t) => {
    const { device, member } = await signedIn(t);
    device.setConnection('none');
    const file = chosenFile('video.bin', noise(3 * mib));
    let moved;
    const read = (offset, length) => {
      if (offset > 0) moved ??= device.container[move]();
      return new Promise(setImmediate).then(() => file.read(offset, length));
    };
    await device.workspace.uploads.add(member.homeFolderId, { ...file, read }).catch(() => {});
    await moved;
    assert.equal(await device.container.countUnsentUploads(), queued);
    if (queued > 0) await device.container.unlock(passcode);
    assert.equal(device.workspace?.uploads.list().length ?? 0, queued);
  });
}
