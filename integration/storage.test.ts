import assert from 'node:assert/strict';
import { getEventListeners } from 'node:events';
import { test } from 'node:test';
import { faults } from './support/faults';
import {
  assertReads,
  assertRefused,
  blobsIn,
  chosenFile,
  fileItem,
  keep,
  mib,
  noise,
  reaches,
  restartOffline,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();
const uploadIs = (device, state) =>
  until(`the upload is ${state}`, () => device.workspace.uploads.list()[0]?.state === state);

async function homeFiles(member) {
  const { files } = await member.get(`/folders/${member.homeFolderId}`);
  return Promise.all(
    files.map(async ({ id, name }) => ({
      name,
      bytes: (await member.send('GET', `/files/${id}/content`)).rawPayload,
    })),
  );
}

test('clearing the cache leaves offline copies and unsent uploads', async (t) => {
  const { device, admin, member, folder } = await signedIn(t);
  const [kept, viewed] = [
    await admin.upload(folder.id, 'kept'),
    await admin.upload(folder.id, 'viewed'),
  ];
  await keep(device, fileItem(kept));
  await assertReads(device, viewed, 'viewed');
  device.setConnection('none');
  await device.workspace.uploads.add(
    member.homeFolderId,
    chosenFile('report.txt', Buffer.from('my report')),
  );
  await until('it is cached', async () => (await device.workspace.storageUse()).cacheBytes === 6);
  await device.workspace.clearCache();
  const { offlineBytes, cacheBytes, uploadBytes } = await device.workspace.storageUse();
  assert.deepEqual([offlineBytes, cacheBytes, uploadBytes], [4, 0, 9]);

  await device.restart();
  await assertReads(device, kept, 'kept');
  await assertRefused(device, viewed, 'not_available_offline');
  device.setConnection('unmetered');
  await uploadIs(device, 'done');
  assert.deepEqual(await homeFiles(member), [
    { name: 'report.txt', bytes: Buffer.from('my report') },
  ]);
});

test('a full disk is reported, costs no copy, and does not stop a revocation', async (t) => {
  const { device, admin, member, folder } = await signedIn(t);
  const [file, other] = [
    await admin.upload(folder.id, 'manual'),
    await admin.upload(folder.id, 'other'),
  ];
  await keep(device, fileItem(file));
  await keep(device, fileItem(other));
  device.disk.capacity = device.disk.usedBytes() + 1.5 * mib;
  const newer = noise(3 * mib);
  await admin.uploadVersion(file, newer);
  await until(
    'the disk is full',
    () => device.workspace.offline.progress().state === 'storageFull',
  );
  await assert.rejects(
    device.workspace.uploads.add(member.homeFolderId, chosenFile('big', noise(2 * mib))),
    { code: 'storage_full' },
  );
  assert.deepEqual([device.workspace.uploads.list(), device.disk.keysIn('uploads')], [[], []]);

  device.disk.capacity = 0;
  await admin.call('DELETE', `/files/${other.id}`);
  await device.workspace.sync();
  await restartOffline(device);
  await assertReads(device, file, 'manual');
  await assertRefused(device, other, 'not_available_offline');

  device.disk.capacity = Infinity;
  device.setConnection('unmetered');
  await reaches(device, fileItem(file), 'available');
  await assertReads(device, file, newer);
});

test('no name or body is on the disk after viewing, searching, queueing and a kill', async (t) => {
  const { device, admin, member, folder } = await signedIn(t);
  const marker = 'Zq7MarkerXw';
  const [kept, viewed] = [
    await admin.upload(folder.id, `${marker} a`),
    await admin.upload(folder.id, `${marker} b`),
  ];
  await keep(device, fileItem(kept));
  await assertReads(device, viewed, `${marker} b`);
  await (
    await device.workspace.open(kept.id)
  ).extract(
    (async function* () {
      yield Buffer.from(marker);
    })(),
  );
  device.setConnection('none');
  await device.workspace.search({ q: marker });
  await device.workspace.uploads.add(member.homeFolderId, chosenFile(marker, Buffer.from(marker)));
  await device.workspace.settings.setItem(marker, marker);
  device.kill();
  const areas = new Set([...device.disk.records.keys()].map((key) => key.split('/')[0]));
  assert.deepEqual([...areas].sort(), [
    'cache',
    'choices',
    'index',
    'offline',
    'scratch',
    'settings',
    'uploads',
  ]);
  const everything = Buffer.concat(
    [...device.disk.records, ...device.disk.values].flat().map((piece) => Buffer.from(piece)),
  );
  for (const secret of [marker, marker.toLowerCase(), kept.id, 'Field work'])
    assert.equal(everything.includes(secret), false, secret);
});

test('a bad name and an oversize file are refused before any request', async (t) => {
  const { device, member } = await signedIn(t, { maxUploadMb: 1 });
  const add = (file) => device.workspace.uploads.add(member.homeFolderId, file);
  await assert.rejects(add(chosenFile('what?.txt', noise(1))), {
    code: 'name_forbidden_character',
  });
  await assert.rejects(add(chosenFile('big.mp4', noise(mib + 1))), {
    code: 'file_too_large',
    message: 'File exceeds the size limit.',
  });
  assert.deepEqual(
    [device.requests.filter(({ path }) => path.includes('/files')), device.disk.keysIn('uploads')],
    [[], []],
  );
});

for (const [title, size] of [
  ['an empty', 0],
  ['a small', 100],
  ['a large', 3 * mib],
]) {
  test(`${title} upload whose replies are lost and whose app is killed ends as one file`, async (t) => {
    const { device, member } = await signedIn(t);
    const bytes = noise(size);
    let lost = 0;
    device.intercept = (path, _request, pass) =>
      /^(POST|PATCH) \/(files|uploads)/.test(path) && (++lost > 1 || size < mib)
        ? faults.lostReply(pass)
        : pass();
    await device.workspace.uploads.add(member.homeFolderId, chosenFile('survey.bin', bytes));
    await until('a try has failed', () => device.workspace.uploads.list()[0].attempts === 1);
    device.intercept = null;
    await device.restart();
    await uploadIs(device, 'done');
    const files = await homeFiles(member);
    assert.deepEqual(
      [files.length, files[0].bytes.equals(bytes), blobsIn(device, 'uploads').size],
      [1, true, 0],
    );
  });
}

test('an upload is retried after 5, 30 and 120 s, then fails and stays until retried', async (t) => {
  const { device, member } = await signedIn(t);
  const upload = () => device.workspace.uploads.list()[0];
  device.intercept = (path, _request, pass) =>
    path === 'POST /files' ? faults.serverError(pass) : pass();
  await device.workspace.uploads.add(
    member.homeFolderId,
    chosenFile('survey.txt', Buffer.from('data')),
  );
  for (const [at, seconds] of [5, 30, 120].entries()) {
    await until(
      `try ${at + 1} has failed`,
      () => upload().attempts === at + 1 && upload().state === 'queued',
    );
    device.skipped += seconds * 1000;
    device.setConnection('unmetered');
  }
  await uploadIs(device, 'failed');
  assert.equal(upload().attempts, 4);
  device.intercept = null;
  await device.workspace.uploads.retry(upload().id);
  await uploadIs(device, 'done');
});

test('a 403 fails the upload at once and hides the action', async (t) => {
  const { device, folder } = await signedIn(t);
  const believed = { id: folder.id, grant: 'edit' };
  assert.equal(device.workspace.actions(believed).upload, true);
  await device.workspace.uploads.add(folder.id, chosenFile('note.txt', Buffer.from('note')));
  await uploadIs(device, 'failed');
  assert.deepEqual(
    [device.workspace.uploads.list()[0].error, device.workspace.actions(believed).upload],
    ['forbidden', false],
  );
});

test('an upload removed from a full disk does not come back', async (t) => {
  const { device, member } = await signedIn(t);
  device.setConnection('none');
  await device.workspace.uploads.add(member.homeFolderId, chosenFile('photo', noise(5000)));
  device.disk.capacity = device.disk.usedBytes();
  await device.workspace.uploads.remove(device.workspace.uploads.list()[0].id);
  await restartOffline(device);
  assert.deepEqual(device.workspace.uploads.list(), []);
});

test('work that has ended leaves no listener on the signal that closes the container', async (t) => {
  const listening = t.mock.method(AbortSignal.prototype, 'addEventListener');
  const { device, admin, member, folder } = await signedIn(t);
  const rounds = 30;
  for (let round = 0; round < rounds; round++) {
    const file = await admin.upload(folder.id, `file ${round}`, 'text');
    await device.workspace.sync();
    await assertReads(device, file, 'text');
    await keep(device, fileItem(file));
    await device.workspace.uploads.add(member.homeFolderId, chosenFile(`${round}`, noise(10)));
  }
  const signals = [...new Set(listening.mock.calls.map((call) => call.this))];
  const most = () => Math.max(...signals.map((each) => getEventListeners(each, 'abort').length));
  await until('they are fewer than the rounds', () => most() < rounds);
});
