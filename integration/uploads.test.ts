import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { Upload } from 'tus-js-client';
import { silenceMs } from '../src/api/transport';
import { faults } from './support/faults';
import { blobsIn, chosenFile, mib, noise, until, sharedWorld } from './support/world';

const signedIn = sharedWorld();
const uploadOf = (device) => device.workspace.uploads.list()[0];
const uploadIs = (device, state) =>
  until(`the upload is ${state}`, () => uploadOf(device)?.state === state);
const carriesChunk = (path) => /^(POST \/files$|PATCH \/uploads)/.test(path);

async function assertStoredOnce(user, folderId, bytes) {
  const { files } = await user.get(`/folders/${folderId}`);
  assert.deepEqual(
    files.map(({ version }) => version),
    [1],
  );
  const { headers, rawPayload } = await user.send('GET', `/files/${files[0].id}/content`);
  assert.equal(headers.etag, `"${createHash('sha256').update(bytes).digest('hex')}"`);
  assert.ok(rawPayload.equals(bytes));
}

for (const feature of ['defaults', 'uploadDataDuringCreation', 'overridePatchMethod']) {
  test(`a stock tus client stops and resumes, with ${feature}`, async (t) => {
    const { backend, member } = await signedIn(t);
    const bytes = noise(3 * mib + 1);
    const options = {
      endpoint: `${backend.origin}/files`,
      headers: { authorization: `Bearer ${member.token}` },
      metadata: { folderId: member.homeFolderId, name: 'Übersicht.bin' },
      chunkSize: mib,
      [feature]: true,
    };
    const uploadUrl = await new Promise((resolve, onError) => {
      const onChunkComplete = () => first.abort().then(() => resolve(first.url));
      const first = new Upload(bytes, { ...options, onError, onChunkComplete });
      first.start();
    });
    assert.deepEqual((await member.get(`/folders/${member.homeFolderId}`)).files, []);
    const { lastResponse } = await new Promise((onSuccess, onError) =>
      new Upload(bytes, { ...options, uploadUrl, onSuccess, onError }).start(),
    );
    const file = await member.get(`/files/${lastResponse.getHeader('Satchel-File-Id')}`);
    assert.equal(file.name, 'Übersicht.bin');
    await assertStoredOnce(member, member.homeFolderId, bytes);
  });
}

test('20 MB cut at 60% goes on from there after a restart', async (t) => {
  const { device, member } = await signedIn(t);
  const [bytes, cutAt] = [noise(20 * mib), 12 * mib];
  let sent = 0;
  device.intercept = (path, request, pass) => {
    if (!carriesChunk(path)) return pass();
    request.body = request.body.subarray(0, cutAt - sent);
    return (sent += request.body.length) < cutAt ? pass() : faults.lostReply(pass);
  };
  await device.workspace.uploads.add(member.homeFolderId, chosenFile('survey.bin', bytes));
  await until('the link is cut', () => uploadOf(device).attempts > 0);
  device.intercept = (path, request, pass) => {
    if (carriesChunk(path)) sent += request.body.length;
    return pass();
  };
  await device.restart();
  await uploadIs(device, 'done');
  assert.equal(sent, bytes.length);
  await assertStoredOnce(member, member.homeFolderId, bytes);
});

test('15 MB crosses a link of 100 KB/s, even after a fast link has grown the chunks', async (t) => {
  const { device, member, folder, setGrant } = await signedIn(t);
  await setGrant(folder, 'edit');
  const { uploads } = device.workspace;
  await uploads.add(member.homeFolderId, chosenFile('fast.bin', noise(6 * mib)));
  await uploadIs(device, 'done');
  await uploads.remove(uploadOf(device).id);

  device.intercept = (path, request, pass) => {
    const crossingMs = carriesChunk(path) ? request.body.length / 100 : 0;
    device.skipped += Math.min(crossingMs, silenceMs);
    return crossingMs < silenceMs ? pass() : faults.refused();
  };
  const bytes = noise(15 * mib);
  await uploads.add(folder.id, chosenFile('slow.bin', bytes));
  await until('it has ended', () => {
    // Ends the wait before a retry.
    if (uploadOf(device).state === 'queued') device.setConnection('metered');
    return ['done', 'failed'].includes(uploadOf(device).state);
  });
  await assertStoredOnce(member, folder.id, bytes);
});

test('an upload that is removed half-way leaves nothing on either side', async (t) => {
  const { device, member, backend } = await signedIn(t);
  device.intercept = (path, _request, pass) =>
    path.startsWith('PATCH') ? faults.refused() : pass();
  await device.workspace.uploads.add(member.homeFolderId, chosenFile('survey.bin', noise(mib)));
  await until('a try has failed', () => uploadOf(device).attempts > 0);
  const { db, blobs } = backend.context;
  const rows = db.selectFrom('uploads').selectAll().where('userId', '=', member.id);
  const { storageKey } = await rows.executeTakeFirstOrThrow();
  const stored = () =>
    blobs
      .source(storageKey)
      .read(0, 1)
      .then(Boolean, () => false);
  assert.ok(await stored());

  await device.workspace.uploads.remove(uploadOf(device).id);
  await until('the backend has dropped its part', async () => !(await stored()));
  assert.deepEqual([await rows.execute(), blobsIn(device, 'uploads').size], [[], 0]);
});

test('a capture waits through a lock for its folder, and for another if that one refuses', async (t) => {
  const { device, member, folder } = await signedIn(t);
  const bytes = noise(1000);
  const id = await device.workspace.uploads.hold(chosenFile('Photo.jpg', bytes));
  await device.container.lock();
  assert.equal(await device.container.countUnsentUploads(), 1);
  await device.restart();
  assert.deepEqual([uploadOf(device).state, uploadOf(device).needsFolder], ['held', true]);

  await device.workspace.uploads.place(id, folder.id);
  await uploadIs(device, 'failed');
  assert.ok(uploadOf(device).needsFolder);
  await device.workspace.uploads.place(id, member.homeFolderId);
  await uploadIs(device, 'done');
  await assertStoredOnce(member, member.homeFolderId, bytes);
});

test("a capture that a folder's repository refuses can go to another folder", async (t) => {
  const { device, member, folder, setGrant } = await signedIn(t);
  await setGrant(folder, 'edit');
  const refusal = { status: 424, headers: { 'satchel-time': `${Date.now()}` } };
  device.intercept = (path, _request, pass) =>
    path.startsWith('PATCH') ? Response.json({ code: 'repository_refused' }, refusal) : pass();
  const bytes = noise(mib);
  const { uploads } = device.workspace;
  const id = await uploads.hold(chosenFile('photo', bytes));
  await uploads.place(id, folder.id);
  await until('it has failed', () => uploadOf(device).state === 'failed');
  assert.ok(uploadOf(device).needsFolder);

  device.intercept = null;
  await uploads.place(id, member.homeFolderId);
  await until('it is there', () => uploadOf(device).state === 'done');
  await assertStoredOnce(member, member.homeFolderId, bytes);
});
