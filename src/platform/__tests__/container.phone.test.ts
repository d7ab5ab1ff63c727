// The real container on the phone adapters, against the real backend.
import { startBackend } from '../../../e2e/support/backend';
import { phone } from '../../../testing/phone';

const passcode = '246810';
const dayMs = 24 * 60 * 60_000;

let backend, api, homeFolderId, running;

beforeEach(async () => {
  backend = await startBackend();
  api = backend.api('member');
  ({ homeFolderId } = await api.me());
  phone.managedConfig = { serverAddress: backend.origin };
  phone.credentials = backend.accounts.member;
});

afterEach(async () => {
  kill();
  await backend.dispose();
});

function kill() {
  phone.kill();
  // Only to end its timers: it can no longer reach storage or the network.
  running?.stop().catch(() => {});
}

function load() {
  kill();
  return (running = require('../../container').createContainer(require('..').platform));
}

async function launch() {
  await load().start();
  return running;
}

async function until(condition) {
  const deadline = performance.now() + 60_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never true: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

const access = () => running.status().access;
const setPolicy = (changes) => backend.api('admin').setPolicy(changes);
const shelved = (area) => phone.files().filter((file) => file.includes(`/shelf/${area}`));

async function signIn() {
  await launch();
  await running.chooseOrganisation(backend.organisation);
  await running.signIn('en');
  if (access().state === 'needsPasscode') await running.setPasscode(passcode);
  expect(access().state).toBe('open');
  return running.workspace();
}

async function relaunchAndUnlock() {
  await (await launch()).unlock(passcode);
  return running.workspace();
}

async function keep(kind, id) {
  const { offline } = running.workspace();
  await offline.keep({ kind, id });
  await until(() => offline.stateOf({ kind, id }).state === 'available');
}

async function contentOf(fileId) {
  const opened = await running.workspace().open(fileId);
  const source = await opened.part('content');
  const bytes = await source.read(0, source.size);
  opened.close();
  return Buffer.from(bytes).toString();
}

test('after viewing, searching, uploading and a kill, only the hand-over folder has plaintext, until the next launch', async () => {
  const marker = 'zq7confidential';
  const body = `${marker} `.repeat(200_000);
  const kept = await api.upload(homeFolderId, `${marker} kept.txt`, body);
  const viewed = await api.upload(homeFolderId, `${marker} viewed.txt`, body);
  const workspace = await signIn();
  await keep('file', kept.id);
  expect(await contentOf(viewed.id)).toBe(body);
  expect((await workspace.search({ q: marker })).files).toHaveLength(2);

  phone.setAirplaneMode(true);
  phone.filesToPick = [{ name: `${marker} unsent.txt`, content: body }];
  const [picked] = await require('../pick-files').pickDocuments();
  await workspace.uploads.add(homeFolderId, picked);
  const source = await (await workspace.open(kept.id)).part('content');
  const handed = await require('../hand-over').handOver(source, 'document.txt');
  kill();
  expect(phone.findInStorage(marker)).toEqual([handed.path]);

  await launch();
  expect(phone.findInStorage(marker)).toEqual([]);
  expect(access().state).toBe('locked');

  await running.unlock(passcode);
  expect(await contentOf(kept.id)).toBe(body);
  phone.setAirplaneMode(false);
  await until(async () => (await api.list(homeFolderId)).files.length === 3);
});

test('locking empties the hand-over folder', async () => {
  const file = await api.upload(homeFolderId, 'plan.txt', 'text');
  const source = await (await (await signIn()).open(file.id)).part('content');
  await require('../hand-over').handOver(source, 'document.txt');
  expect(phone.handedOverFiles()).toHaveLength(1);
  await running.lock();
  expect(phone.handedOverFiles()).toEqual([]);
});

test('a launch for the background task alone brings a kept folder up to date', async () => {
  await setPolicy({ passcodeRequired: false });
  const folder = await api.createFolder(homeFolderId, 'Site');
  await api.upload(folder.id, 'old.txt', 'old');
  await signIn();
  await keep('folder', folder.id);
  kill();
  const added = await api.upload(folder.id, 'new.txt', 'added meanwhile');

  phone.toBackground();
  phone.screenLocked = true;
  void load().start();
  expect(await phone.runBackgroundTasks()).toEqual([1]);

  phone.setAirplaneMode(true);
  await launch();
  expect(await contentOf(added.id)).toBe('added meanwhile');
});

test('a locked app learns of a block in the background, and deletes its copies', async () => {
  const file = await api.upload(homeFolderId, 'plan.txt', 'text');
  await signIn();
  await keep('file', file.id);
  expect(shelved('offline')).not.toEqual([]);
  const { authorization } = phone.requests.findLast(({ headers }) => headers.authorization).headers;
  kill();
  const reply = await fetch(`${backend.origin}/devices/me/compliance`, {
    headers: { authorization },
  });
  const flag = { compliance: 'noncompliant', reason: 'Lost' };
  await backend
    .api('admin')
    .call('PUT', `/admin/devices/${(await reply.json()).deviceId}/compliance`, flag);

  phone.toBackground();
  phone.screenLocked = true;
  void load().start();
  await phone.runBackgroundTasks();
  expect(access()).toEqual({ state: 'blocked', reason: 'Lost' });
  expect([...shelved('offline'), ...shelved('index')]).toEqual([]);
});

test('a token that device management adds keeps the phone open, and losing it blocks', async () => {
  const file = await api.upload(homeFolderId, 'plan.txt', 'text');
  await signIn();
  await keep('file', file.id);
  const [admin, management] = [backend.api('admin'), '/admin/device-management'];
  const { secret } = await admin.call('POST', `${management}/enrolment-token`);
  phone.managedConfig.enrolmentToken = secret;
  await admin.call('PATCH', management, { requireEnrolment: true });
  await until(async () => {
    const { devices } = await admin.call('GET', '/admin/devices');
    return devices.some(({ enrolment }) => enrolment === 'token');
  });
  expect(access().state).toBe('open');
  expect(shelved('offline')).not.toEqual([]);

  delete phone.managedConfig.enrolmentToken;
  await launch();
  await until(() => access().state === 'blocked');
  expect(access().reason).toBe('Device not enrolled');
});

test('a rooted phone is blocked', async () => {
  phone.rooted = true;
  await (await launch()).chooseOrganisation(backend.organisation);
  await running.signIn('en');
  expect(access()).toEqual({ state: 'blocked', reason: 'Policy: rooted device' });
});

test('a reinstall starts afresh, whatever the keychain still holds', async () => {
  await signIn();
  await running.setBiometrics(true, 'Turn on');
  const secretsHeld = () => [...phone.keychain.keys()].filter((key) => !key.endsWith(':clock'));
  phone.reinstall();
  expect(secretsHeld().length > 0).toBe(process.env.EXPO_OS === 'ios');
  await launch();
  expect(access().state).toBe('setup');
  // The last to go is the token that tells the backend to end the old session.
  await until(() => secretsHeld().length === 0);
  await signIn();
});

test('a face or finger unlocks until a new one is enrolled, and the passcode still does', async () => {
  await signIn();
  await running.setBiometrics(true, 'Turn on');
  await (await launch()).unlockWithBiometrics('Unlock');
  expect(access().state).toBe('open');

  phone.enrolment++;
  await expect((await launch()).unlockWithBiometrics('Unlock')).rejects.toMatchObject({
    code: 'biometrics_failed',
  });
  await running.unlock(passcode);
  expect(running.status()).toMatchObject({ access: { state: 'open' }, biometrics: 'off' });
});

test('nine wrong passcodes, a kill and one more wipe the phone', async () => {
  const file = await api.upload(homeFolderId, 'plan.txt', 'text');
  await signIn();
  await keep('file', file.id);
  await launch();
  for (let tries = 0; tries < 9; tries++) await expect(running.unlock('000000')).rejects.toThrow();
  await launch();
  expect(access()).toEqual({ state: 'locked', attemptsLeft: 1 });
  await running.unlock('000000').catch(() => {});
  expect(access()).toEqual({ state: 'signedOut', cause: 'tooManyAttempts' });
  expect(phone.files()).toEqual([]);
});

test('a copy goes stale with no network, and setting the clock back does not revive it', async () => {
  await setPolicy({ offlineMaxDays: 1 });
  const file = await api.upload(homeFolderId, 'plan.txt', 'text');
  await signIn();
  await keep('file', file.id);
  phone.setAirplaneMode(true);
  phone.passTime(2 * dayMs);
  await expect((await relaunchAndUnlock()).open(file.id)).rejects.toMatchObject({
    code: 'copy_stale',
  });
  phone.shiftClock(-2 * dayMs);
  await expect((await relaunchAndUnlock()).open(file.id)).rejects.toMatchObject({
    code: 'copy_stale',
  });
});

test('a full disk stops a download with that cause, and it goes on once there is room', async () => {
  const body = 'x'.repeat(3 * 2 ** 20);
  const file = await api.upload(homeFolderId, 'large.txt', body);
  const { offline } = await signIn();
  phone.freeBytes = 2 * 2 ** 20;
  await offline.keep({ kind: 'file', id: file.id });
  await until(() => offline.progress().state === 'storageFull');
  phone.freeBytes = 2 ** 30;
  offline.resume();
  await until(() => offline.stateOf({ kind: 'file', id: file.id }).state === 'available');
  phone.setAirplaneMode(true);
  expect(await contentOf(file.id)).toBe(body);
});
