import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carriesContent, faults, isEventStream } from './support/faults';
import {
  assertReads,
  blobsIn,
  fileItem,
  folderItem,
  keep,
  mib,
  noise,
  reaches,
  restartOffline,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();
const stateOf = (device, file) => device.workspace.offline.stateOf(fileItem(file));

/** Lets the waits between tries pass without sitting through them. */
const eventually = (device, what, condition) =>
  until(what, async () => {
    device.skipped += 1000;
    await device.wake();
    return condition();
  });

test('a file that a proxy stops fails alone', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const files = [];
  for (let n = 0; n < 5; n++)
    files.push(await admin.upload(folder.id, `file ${n}`, noise(1.1 * mib)));
  device.intercept = (path, _request, pass) =>
    path === `GET /files/${files[0].id}/content` ? faults.badGateway() : pass();
  await device.workspace.offline.keep(folderItem(folder));
  const states = () => files.map((file) => stateOf(device, file).state).join();
  await eventually(
    device,
    'the others are there',
    () => states() === 'failed,available,available,available,available',
  );
});

test('a small file that the backend cannot read does not fail those bundled with it', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const [bad, ...good] = await Promise.all(
    ['a', 'b', 'c'].map((name) => admin.upload(folder.id, name)),
  );
  device.intercept = (path, { body }, pass) =>
    carriesContent(path) && body.includes(bad.id) ? faults.serverError(pass) : pass();
  await device.workspace.offline.keep(folderItem(folder));
  await eventually(device, 'only it has failed', () => stateOf(device, bad).state === 'failed');
  for (const file of good) await reaches(device, fileItem(file), 'available');
});

const refusing = (part, code) => async (path, _request, pass) => {
  const reply = await pass();
  if (!path.endsWith('/plan')) return reply;
  const files = (await reply.json()).files.map((plan) => ({ ...plan, refusals: [{ part, code }] }));
  return Response.json(
    { files },
    { headers: { 'satchel-time': reply.headers.get('satchel-time') } },
  );
};

for (const code of ['preview_timed_out', 'preview_failed']) {
  test(`the old copy stays while the preview of the new version meets ${code}`, async (t) => {
    const { device, admin, folder } = await signedIn(t);
    const file = await admin.upload(folder.id, 'manual', 'first');
    await keep(device, fileItem(file));
    device.intercept = refusing('preview.pdf', code);
    await admin.uploadVersion(file, 'second');
    await eventually(device, 'it names the cause', () => stateOf(device, file).error === code);
    await restartOffline(device);
    await assertReads(device, file, 'first');
  });
}

for (const part of ['preview.pdf', 'traits', 'entries/0/rendition']) {
  test(`no folder shows as available until a file below it has its ${part}`, async (t) => {
    const { device, admin, folder, makeFolder, time } = await signedIn(t);
    const inner = await makeFolder(folder, 'Manuals');
    const file = await admin.upload(inner.id, 'manual');
    device.intercept = refusing(part, 'preview_failed');
    await device.workspace.offline.keep(folderItem(folder));
    await reaches(device, fileItem(file), 'failed');
    for (const above of [inner, folder])
      assert.equal(device.workspace.offline.stateOf(folderItem(above)).state, 'failed');

    device.intercept = null;
    time.ahead += 11 * 60_000;
    await device.wake();
    await reaches(device, folderItem(folder), 'available');
  });
}

for (const [part, code] of [
  ['thumbnail', 'preview_failed'],
  ['traits', 'preview_tool_missing'],
]) {
  test(`a copy is available though its ${part} met ${code}`, async (t) => {
    const { device, admin, folder } = await signedIn(t);
    const file = await admin.upload(folder.id, 'talk');
    device.intercept = refusing(part, code);
    await keep(device, folderItem(folder));
    assert.equal(stateOf(device, file).state, 'available');
  });
}

test('cancel dismisses a failure, and its folder stays kept', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const bad = await admin.upload(folder.id, 'bad');
  device.intercept = (path, { body }, pass) =>
    carriesContent(path) && body.includes(bad.id) ? faults.serverError(pass) : pass();
  const { offline } = device.workspace;
  await offline.keep(folderItem(folder));
  await eventually(device, 'it has failed', () => offline.progress().filesFailed === 1);
  await until('the choice is marked as filled', () => device.disk.keysIn('choices').length === 2);
  await offline.cancel();
  assert.deepEqual([offline.progress().filesFailed, stateOf(device, bad).state], [0, 'failed']);
  await reaches(device, fileItem(await admin.upload(folder.id, 'added')), 'available');
});

test('cancel asks for no further file', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  for (let n = 0; n < 8; n++) await admin.upload(folder.id, `file ${n}`, noise(0.9 * mib));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const asked = () => device.requests.filter(({ path }) => carriesContent(path)).length;
  device.intercept = (path, _request, pass) => (carriesContent(path) ? held.then(pass) : pass());
  await device.workspace.offline.keep(folderItem(folder));
  await until('three requests are under way', () => asked() === 3);
  await device.workspace.offline.cancel();
  release();
  await device.wake();
  assert.deepEqual([asked(), blobsIn(device, 'offline').size], [3, 0]);
});

test('releasing a copy lets the file that found the disk full go on', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const [first, second] = [
    await admin.upload(folder.id, 'a', noise(2 * mib)),
    await admin.upload(folder.id, 'b', noise(2 * mib)),
  ];
  device.disk.capacity = 3 * mib;
  await keep(device, fileItem(first));
  await device.workspace.offline.keep(fileItem(second));
  await until(
    'the disk is full',
    () => device.workspace.offline.progress().state === 'storageFull',
  );
  await device.workspace.offline.release(fileItem(first));
  await reaches(device, fileItem(second), 'available');
});

test('a damaged record of choices costs no copy', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const file = await admin.upload(folder.id, 'manual');
  await keep(device, folderItem(folder));
  device.kill();
  for (const key of device.disk.keysIn('choices')) device.disk.records.get(key)[45] ^= 1;
  await restartOffline(device);
  await reaches(device, fileItem(file), 'available');
  await device.restart();
  await assertReads(device, file, 'manual');
});

test('a proxy that refuses only the event stream does not make the app offline', async (t) => {
  const { device } = await signedIn(t);
  device.intercept = (path, _request, pass) => (isEventStream(path) ? faults.badGateway() : pass());
  await device.restart();
  const states = [];
  device.container.events.on('status', () => states.push(device.container.status().online));
  device.requests = [];
  await until(
    'the stream has failed twice',
    () => device.requests.filter(({ path }) => isEventStream(path)).length > 2,
  );
  assert.deepEqual([states, (await device.workspace.search({ q: 'any' })).local], [[], false]);
});
