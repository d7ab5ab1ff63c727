import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { after, before } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startBackend } from '../../backend/testing';
import { createDevice } from './device';

// Every call under way listens to the container's one lifetime signal.
setMaxListeners(100);

export const day = 86_400_000;
export const mib = 1024 * 1024;
export const byName = { field: 'name', descending: false };
export const fileItem = ({ id }) => ({ kind: 'file', id });
export const folderItem = ({ id }) => ({ kind: 'folder', id });
/** Starts with a zero byte, so that it is taken for no format that has previews. */
export const noise = (size) => randomBytes(size).fill(0, 0, Math.min(size, 16));

export async function startWorld() {
  const time = { ahead: 0, now: () => Date.now() + time.ahead };
  return { time, backend: await startBackend({ listen: true, now: time.now }) };
}

/** A new organisation whose member may view `folder`, and that member's device. */
export async function addTeam(world, policy = {}) {
  const team = await world.backend.addOrganisation(`t${randomUUID().slice(0, 8)}`, policy);
  const { admin, member, company } = team;
  const makeFolder = (parent, name) =>
    admin.call('POST', '/folders', { parentId: parent.id, name });
  const setGrant = (folder, permission) =>
    admin.call(
      permission ? 'PUT' : 'DELETE',
      `/folders/${folder.id}/members/${member.id}`,
      permission ? { permission } : undefined,
    );
  const share = (file, terms) =>
    admin.call('POST', `/files/${file.id}/shares`, {
      recipientId: member.id,
      permission: 'view',
      allowDownload: true,
      expiresAt: null,
      ...terms,
    });
  const deviceRecord = async () =>
    (await admin.get('/admin/devices')).devices.find(({ platform }) => platform === 'ios');
  const folder = await makeFolder(company, 'Field work');
  await setGrant(folder, 'view');
  return {
    ...team,
    ...world,
    folder,
    makeFolder,
    setGrant,
    share,
    deviceRecord,
    device: createDevice(world, member),
  };
}

/** One backend for the file. Gives the function with which each test gets a signed-in device. */
export function sharedWorld() {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.backend.close());
  return async (t, policy = {}) => {
    const team = await addTeam(world, policy);
    t.after(team.device.kill);
    await team.device.launch();
    await team.device.signIn();
    await team.device.workspace.sync();
    return team;
  };
}

export async function until(what, condition) {
  const deadline = performance.now() + 60_000;
  while (!(await condition())) {
    assert.ok(performance.now() < deadline, `Never happened: ${what}`);
    await sleep(2);
  }
}

export const namesIn = async (device, folder) =>
  (await device.workspace.folder(folder.id, byName)).files.map(({ name }) => name);

export const reaches = (device, item, state) =>
  until(`${item.kind} is ${state}`, () => device.workspace.offline.stateOf(item).state === state);
export const becomes = (device, state) =>
  until(`access is ${state}`, () => device.access.state === state);

export async function keep(device, item) {
  await device.workspace.offline.keep(item);
  await reaches(device, item, 'available');
}

export async function readFile(device, id) {
  const opened = await device.workspace.open(id);
  try {
    const content = await opened.part('content');
    return { file: opened.file, bytes: Buffer.from(await content.read(0, content.size)) };
  } finally {
    opened.close();
  }
}

export async function assertReads(device, { id }, expected) {
  assert.ok(
    (await readFile(device, id)).bytes.equals(Buffer.from(expected)),
    'The file reads back as other bytes.',
  );
}

export const assertRefused = (device, { id }, code) =>
  assert.rejects(readFile(device, id), { code });

/** A cold start in airplane mode. */
export async function restartOffline(device) {
  device.setConnection('none');
  await device.restart();
}

export const blobsIn = (device, area) =>
  new Set(
    device.disk
      .keysIn(area)
      .map((key) => key.split('/')[1])
      .filter((name) => name.startsWith('blob-')),
  );

export const chosenFile = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  discard: async () => {},
});
