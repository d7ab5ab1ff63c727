import { randomBytes } from 'node:crypto';
import { bytesPerMb } from '../../contract/protocol';
import * as app from '../support/app';
import { viewer } from '../viewers/support/viewer';
import * as steps from './steps';

const { button, heading, openPath, row } = app;
const { administer, expect, expectWiped, note, sealedRecords, test } = steps;

test('acceptance check 2: a flagged device opens to Blocked, and its offline files are gone', async ({
  page,
  backend,
  device,
  keptNote,
}) => {
  expect(await sealedRecords(page, 'offline')).not.toEqual([]);
  const admin = await administer(backend);
  const again = await device.restart();
  await admin.flag('Reported lost');

  await again.goto(keptNote.address);
  await expect(heading(again, 'Access blocked')).toBeVisible();
  await expect(again.getByText('Reported lost')).toBeVisible();
  await expect.poll(() => sealedRecords(again, 'offline|cache|index')).toEqual([]);
  await button(again, 'Retry').click();
  await expect(again.getByText('This device is still blocked.')).toBeVisible();

  await app.goOffline(again, backend);
  await again.reload();
  await expect(heading(again, 'Access blocked')).toBeVisible();

  await backend.start();
  await admin.clear();
  await again.context().setOffline(false);
  await again.reload();
  await app.unlock(again);
  await expect(viewer(again)).toContainText(note.text);
});

test('a push blocks a device while a file is open', async ({ page, backend, keptNote: _ }) => {
  await openPath(page, note.name);
  await expect(viewer(page)).toContainText(note.text);

  await (await administer(backend)).flag('Reported lost');
  await expect(heading(page, 'Access blocked')).toBeVisible();
  expect(await page.content()).not.toContain(note.text);
});

test('a remote wipe reaches an open device, and is confirmed back', async ({
  page,
  backend,
  keptNote: _,
}) => {
  const admin = await administer(backend);
  await admin.wipe();

  await expect(page.getByText('Your administrator removed company files')).toBeVisible();
  await expectWiped(page);
  await expect.poll(async () => (await admin.record()).wipeConfirmedAt).toEqual(expect.any(String));
  await steps.expectCredentialsDemanded(page);
});

test('a remote wipe waits for a device that is off, and needs no passcode', async ({
  backend,
  device,
  keptNote: _,
}) => {
  const admin = await administer(backend);
  const page = await device.restart();
  await admin.wipe();
  expect((await admin.record()).wipeConfirmedAt).toBeNull();

  await page.goto('/');
  await expectWiped(page);
  await expect.poll(async () => (await admin.record()).wipeConfirmedAt).toEqual(expect.any(String));
});

test('after a sign-out in mid-download, nothing remains', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, 'Survey.bin', randomBytes(40 * bytesPerMb));
  await app.signIn(page, backend);
  await openPath(page, 'My files');
  const network = await page.context().newCDPSession(page);
  const throttle = (downloadThroughput: number) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput,
      uploadThroughput: -1,
    });
  await network.send('Network.enable');
  await throttle(bytesPerMb / 2);
  await app.chooseAction(page, 'Survey.bin', 'Make available offline');
  await expect.poll(() => sealedRecords(page, 'offline,blob')).not.toEqual([]);
  await expect(row(page, 'Survey.bin')).toHaveAccessibleName(/Downloading/);

  await steps.openSettings(page);
  await steps.signOut(page);
  await throttle(-1);
  await expectWiped(page);
  await page.reload();
  await expectWiped(page);
  await steps.expectCredentialsDemanded(page);
});

test('a reply that arrives after the sign-out writes nothing', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, note.name, note.text);
  await app.signIn(page, backend);
  await openPath(page, 'My files');
  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route(/\/offline\/bundle|\/content/, async (route) => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    });
  });
  await app.chooseAction(page, note.name, 'Make available offline');
  const deliver = await held;

  await steps.openSettings(page);
  await steps.signOut(page);
  await expectWiped(page);
  await deliver();
  await expectWiped(page);
  await page.reload();
  await expectWiped(page);
});

test('signing out warns of an unsent upload, and works with no network', async ({
  page,
  backend,
  keptNote: _,
}) => {
  await app.goOffline(page, backend);
  await app.uploadFiles(page, {
    name: 'Unsent.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('x'),
  });
  await expect(page.getByRole('main').getByText('Queued until you are online')).toBeVisible();

  await steps.openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 upload has not been sent and will be lost.',
  );
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expectWiped(page);
});
