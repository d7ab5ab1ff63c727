import assert from 'node:assert/strict';
import { allowedActions } from '../../contract/actions';
import { passcode } from '../support/device';
import { blobsIn, byName, fileItem, folderItem, readFile, until } from '../support/world';

const expectedFailures = [
  'unreachable',
  'not_found',
  'forbidden',
  'not_available_offline',
  'copy_stale',
  'internal',
  'cancelled',
  'container_closed',
];

/** False if the deed failed in one of the ways that a bad network or a kill explains. */
export async function attempt({ device }, deed) {
  try {
    await deed();
    return device.isAlive();
  } catch (error) {
    if (
      error.code === 'ERR_ASSERTION' ||
      (device.isAlive() && !expectedFailures.includes(error.code))
    )
      throw error;
    return false;
  }
}

export async function ensureOpen({ device }) {
  while (!device.isAlive() || device.access.state !== 'open') {
    if (!device.isAlive()) await device.launch();
    if (!device.isAlive()) continue;
    assert.equal(device.access.state, 'locked');
    await device.container.unlock(passcode).catch((error) => assert.ok(!device.isAlive(), error));
  }
}

/** Whatever opens has the bytes of the version that it claims to be, and a safe copy always opens. */
export async function checkedRead(run, id) {
  let read = null;
  const safe = run.safe.has(id) && run.device.connection === 'none';
  await attempt(run, async () => (read = await readFile(run.device, id)));
  assert.ok(read || !safe || !run.device.isAlive(), 'An offline copy was lost.');
  if (read)
    assert.ok(
      read.bytes.equals(run.contents.get(read.file.currentVersionId)),
      'Wrong bytes were read.',
    );
  return read;
}

const ask = async (member, url) => {
  const reply = await member.send('GET', url);
  assert.ok([200, 404].includes(reply.statusCode), reply.body);
  return reply.statusCode === 200 ? reply.json() : null;
};

/** With the network cut, so that only the device's own knowledge protects them. */
async function offline({ device }, check) {
  const before = device.connection;
  device.connection = 'none';
  await check().finally(() => device.setConnection(before));
}

export async function assertRevokedUnreadable(run) {
  const views = await Promise.all(run.files.map(({ id }) => ask(run.member, `/files/${id}`)));
  const revoked = run.files.filter((_file, at) => !views[at]).map(({ id }) => id);
  await offline(run, async () => {
    for (const id of revoked) {
      run.safe.delete(id);
      if (run.device.isAlive())
        assert.equal(await checkedRead(run, id), null, 'A revoked file opened.');
    }
    await attempt(run, async () => {
      const { files } = await run.device.workspace.search({ q: 'doc' });
      assert.deepEqual(
        files.filter(({ id }) => revoked.includes(id)).map(({ name }) => name),
        [],
        'A revoked name was found.',
      );
    });
  });
  return views;
}

/** Ends every mishap, and lets the device finish what it has to do. */
export async function settle(run) {
  const { device } = run;
  device.intercept = device.onWrite = null;
  device.setConnection('unmetered');
  await ensureOpen(run);
  const { workspace } = device;
  await until('the device has finished', async () => {
    if (!(await attempt(run, workspace.sync))) return false;
    // Time passes, and the user presses Retry only for what the app shows as failed.
    device.skipped += 10_000;
    const unsent = workspace.uploads.list().filter(({ state }) => state !== 'done');
    for (const { id, state } of unsent) if (state === 'failed') await workspace.uploads.retry(id);
    if (workspace.offline.progress().filesFailed > 0) workspace.offline.resume();
    await device.wake();
    const { filesLeft, filesFailed } = workspace.offline.progress();
    return filesLeft + filesFailed + unsent.length === 0;
  });
}

const summary = ({ folder, folders, files }) => ({
  folder: [folder.name, folder.grant],
  folders: folders.map(({ id, name, grant, itemCount }) => [id, name, grant, itemCount]),
  files: files.map(({ id, name, currentVersionId }) => [id, name, currentVersionId]),
});

/** After `settle`: the device holds what the backend holds, all that it confirmed, and no more. */
export async function assertAgreement(run) {
  const { device, member, files, folders } = run;
  const { workspace } = device;
  const views = await assertRevokedUnreadable(run);
  const listings = new Map(
    await Promise.all(folders.map(async ({ id }) => [id, await ask(member, `/folders/${id}`)])),
  );

  const isChosen = (item) => workspace.offline.stateOf(item).keptBy === 'itself';
  for (const item of [...files.map(fileItem), ...folders.map(folderItem)]) {
    if (run.kept.has(item.id))
      assert.equal(isChosen(item), run.kept.get(item.id), 'A confirmed choice was lost.');
  }
  const tree = new Set(
    folders.filter((folder) => isChosen(folderItem(folder))).map(({ id }) => id),
  );
  for (const id of tree) listings.get(id)?.folders.forEach((subfolder) => tree.add(subfolder.id));
  const wanted = views.filter(
    (view) =>
      view &&
      ((view.grant && tree.has(view.folderId)) || isChosen(fileItem(view))) &&
      allowedActions(view, workspace.policy(), run.time.now()).offline,
  );

  await offline(run, async () => {
    for (const [id, theirs] of listings) {
      const ours = await workspace.folder(id, byName);
      if (ours || (theirs && tree.has(id)))
        assert.deepEqual(ours && summary(ours), theirs && summary(theirs));
    }
    for (const { id, currentVersionId } of wanted) {
      assert.equal((await readFile(device, id)).file.currentVersionId, currentVersionId);
      assert.equal(workspace.offline.stateOf(fileItem({ id })).state, 'available');
    }
  });
  assert.equal(
    blobsIn(device, 'offline').size,
    wanted.length,
    'The disk holds other copies than those wanted.',
  );
  run.safe = new Set(wanted.map(({ id }) => id));

  const home = (await ask(member, `/folders/${member.homeFolderId}`)).files;
  assert.deepEqual(
    home.filter(({ name }) => name.includes('(')),
    [],
    'An upload arrived twice.',
  );
  for (const [name, bytes] of run.uploaded) {
    const { rawPayload } = await member.send(
      'GET',
      `/files/${home.find((file) => file.name === name)?.id}/content`,
    );
    assert.ok(rawPayload.equals(bytes), 'A confirmed upload was lost.');
  }
  const { favourites } = await ask(member, '/overview');
  for (const [id, favourite] of run.favoured)
    assert.equal(
      favourites.some((file) => file.id === id),
      favourite,
      'A favourite was lost.',
    );
  run.tally.copiesChecked += wanted.length;
  run.tally.revokedChecked += views.filter((view) => !view).length;
  run.tally.uploadsChecked += run.uploaded.size;
}
