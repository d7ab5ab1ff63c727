import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SatchelError } from '../contract/errors';
import { carriesContent, cutAfter, faults } from './support/faults';
import {
  assertReads,
  assertRefused,
  blobsIn,
  fileItem,
  folderItem,
  keep,
  mib,
  namesIn,
  noise,
  reaches,
  restartOffline,
  until,
  sharedWorld,
} from './support/world';

const signedIn = sharedWorld();
const rangeStarts = (device) =>
  device.requests
    .filter(({ path }) => path.endsWith('/content'))
    .map(({ headers }) => Number(/\d+/.exec(headers.Range)[0]));

for (const [name, fault] of Object.entries({ ...faults, cut: (pass) => cutAfter(1000, pass) })) {
  test(`the old copy survives when fetching a new version meets: ${name}`, async (t) => {
    const { device, admin, folder } = await signedIn(t);
    const [small, large] = [
      await admin.upload(folder.id, 'small', 'first'),
      await admin.upload(folder.id, 'large', 'first'),
    ];
    await keep(device, folderItem(folder));
    let met = 0;
    device.intercept = (path, _request, pass) =>
      carriesContent(path) && ++met ? fault(pass) : pass();
    const newer = [noise(5000), noise(1.5 * mib)];
    await admin.uploadVersion(small, newer[0]);
    await admin.uploadVersion(large, newer[1]);
    await until('several tries have failed', () => (device.workspace.offline.resume(), met > 5));

    await restartOffline(device);
    for (const file of [small, large]) await assertReads(device, file, 'first');
    device.intercept = null;
    device.setConnection('unmetered');
    await until(
      'both are fetched',
      () =>
        device.workspace.offline.progress().filesLeft === 0 &&
        blobsIn(device, 'offline').size === 2,
    );
    await reaches(device, folderItem(folder), 'available');
    await restartOffline(device);
    await assertReads(device, small, newer[0]);
    await assertReads(device, large, newer[1]);
  });
}

for (const name of ['captivePortal', 'serverError', 'badGateway']) {
  test(`a copy and the session survive when every request meets: ${name}`, async (t) => {
    const { device, admin, folder } = await signedIn(t);
    const file = await admin.upload(folder.id, 'manual');
    await keep(device, folderItem(folder));
    device.intercept = (_path, _request, pass) => faults[name](pass);
    await device.restart();
    await assert.rejects(device.workspace.sync());
    await assertReads(device, file, 'manual');
    assert.deepEqual(await namesIn(device, folder), ['manual']);
  });
}

test('a copy survives a server that stops answering', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const file = await admin.upload(folder.id, 'manual');
  await keep(device, fileItem(file));
  device.intercept = () => new Promise(() => {});
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await device.restart();
  let outcome = null;
  device.workspace.sync().catch(({ code }) => (outcome = code));
  await assertReads(device, file, 'manual');
  while (!outcome) {
    t.mock.timers.tick(10_000);
    await new Promise(setImmediate);
  }
  assert.equal(outcome, 'unreachable');
  await assertReads(device, file, 'manual');
  device.kill();
  t.mock.timers.reset();
});

test('a download resumes after a cut and after a kill', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const content = noise(9 * mib);
  const file = await admin.upload(folder.id, 'video', content);
  device.intercept = (path, _request, pass) =>
    carriesContent(path) ? cutAfter(4 * mib, pass) : pass();
  device.onWrite = (what) =>
    what.startsWith('put offline/blob') && what.endsWith('/5') && device.kill();
  await device.workspace.offline.keep(fileItem(file));
  await until('the kill', () => !device.isAlive() || void device.workspace.offline.resume());
  device.intercept = device.onWrite = null;
  await device.restart();
  await reaches(device, fileItem(file), 'available');
  assert.deepEqual(
    rangeStarts(device).map((start) => Math.round(start / mib)),
    [0, 4, 5],
  );
  await restartOffline(device);
  await assertReads(device, file, content);
});

test('a damaged copy is named as such offline, and fetched again online', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const content = noise(1.5 * mib);
  const file = await admin.upload(folder.id, 'drawing', content);
  const damage = () =>
    (device.disk.records.get(
      device.disk.keysIn('offline').find((key) => /blob.*\/1$/.test(key)),
    )[9] ^= 1);
  await keep(device, fileItem(file));
  damage();
  await assertReads(device, file, content);
  await reaches(device, fileItem(file), 'available');
  damage();
  await device.workspace.clearCache();
  await restartOffline(device);
  await assertRefused(device, file, 'copy_damaged');
  device.setConnection('unmetered');
  await reaches(device, fileItem(file), 'available');
  await restartOffline(device);
  await assertReads(device, file, content);
});

test('a damaged index costs no copy, and is fetched again', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const file = await admin.upload(folder.id, 'manual');
  await keep(device, folderItem(folder));
  const copies = blobsIn(device, 'offline');
  device.kill();
  for (const blob of blobsIn(device, 'index')) device.disk.records.get(`index/${blob}/0`)[45] ^= 1;
  await restartOffline(device);
  await reaches(device, folderItem(folder), 'queued');
  device.setConnection('unmetered');
  await reaches(device, fileItem(file), 'available');
  assert.deepEqual(blobsIn(device, 'offline'), copies);
});

test('a file that keeps failing shows as failed, and does not hold up the others', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const [good, bad] = [
    await admin.upload(folder.id, 'good'),
    await admin.upload(folder.id, 'bad', noise(1.2 * mib)),
  ];
  device.intercept = (path, _request, pass) =>
    path.endsWith('/content') ? faults.corrupted(pass) : pass();
  await device.workspace.offline.keep(folderItem(folder));
  await until('it has failed', () => {
    device.skipped += 1000;
    device.setConnection('unmetered');
    return device.workspace.offline.stateOf(fileItem(bad)).state === 'failed';
  });
  await reaches(device, fileItem(good), 'available');
  assert.equal(device.workspace.offline.stateOf(folderItem(folder)).state, 'failed');
  device.intercept = null;
  device.workspace.offline.resume();
  await reaches(device, folderItem(folder), 'available');
});

for (const diskIsFull of [false, true]) {
  const disk = diskIsFull ? 'a full disk' : 'a disk with room';
  test(`a kill while a copy is removed from ${disk} leaves no badge without its bytes`, async (t) => {
    const content = noise(mib + 1);
    for (let killAt = 1, killed = true; killed; killAt++) {
      const { device, admin, folder } = await signedIn(t);
      const file = await admin.upload(folder.id, 'manual', content);
      await keep(device, fileItem(file));
      let writes = 0;
      device.onWrite = (what) => {
        if (++writes === killAt) device.kill();
        else if (diskIsFull && what.startsWith('put')) throw new SatchelError('storage_full');
      };
      await device.workspace.offline.release(fileItem(file)).catch(() => {});
      device.onWrite = null;
      killed = !device.isAlive();
      assert.ok(killed || killAt > 2, 'Too few writes were seen.');

      await device.restart();
      if (device.workspace.offline.stateOf(fileItem(file)).keptBy !== 'itself') continue;
      await reaches(device, fileItem(file), 'available');
      await restartOffline(device);
      await assertReads(device, file, content);
    }
  });
}

test('a file given up and chosen again while its download stalls arrives whole', async (t) => {
  const { device, admin, folder } = await signedIn(t);
  const content = noise(17 * mib);
  const file = await admin.upload(folder.id, 'video', content);
  let goOn;
  device.intercept = async (path, _request, pass) => {
    if (path.endsWith('/content') && rangeStarts(device).length === 2)
      await new Promise((resolve) => (goOn = resolve));
    return pass();
  };
  await device.workspace.offline.keep(fileItem(file));
  await until('the second request', () => goOn);
  await device.workspace.offline.release(fileItem(file));
  await device.workspace.offline.keep(fileItem(file));
  goOn();
  await reaches(device, fileItem(file), 'available');
  assert.equal(blobsIn(device, 'offline').size, 1);
  await restartOffline(device);
  await assertReads(device, file, content);
});
