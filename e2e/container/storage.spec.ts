import { randomBytes } from 'node:crypto';
import { bytesPerMb } from '../../contract/protocol';
import * as app from '../support/app';
import * as steps from './steps';

const { button, heading, keepOffline, row, unlock } = app;
const { expect, expectToRead, note, test } = steps;

test('two tabs take turns with the container, and both their copies last', async ({
  page,
  backend,
  device,
  api,
  homeFolderId,
  keptNote: _,
}) => {
  await api.upload(homeFolderId, 'Second.txt', 'From the second tab');
  const second = await device.context.newPage();
  await second.goto(page.url());
  await expect(heading(second, 'Satchel is open in another tab')).toBeVisible();

  await button(second, 'Use here').click();
  await unlock(second);
  await expect(heading(page, 'Satchel is open in another tab')).toBeVisible();
  expect(await page.content()).not.toContain(note.name);
  await keepOffline(second, 'Second.txt');

  await app.goOffline(page, backend);
  await button(page, 'Use here').click();
  await unlock(page);
  await expectToRead(page, note.name, note.text);
  await expectToRead(page, 'Second.txt', 'From the second tab');
});

test('a full disk is reported, loses nothing, and the download ends once there is room', async ({
  backend,
  device,
  api,
  homeFolderId,
  keptNote: _,
}) => {
  await api.upload(homeFolderId, 'Survey.bin', randomBytes(24 * bytesPerMb));
  await app.untilInstalled(device.page);
  const usage = await device.page.evaluate(async () => (await navigator.storage.estimate()).usage!);
  // The browser remembers how much room it had, so the limit is set on a fresh start.
  const page = await device.restart();
  const storage = await device.context.newCDPSession(page);
  const limitTo = (quotaSize?: number) =>
    storage.send('Storage.overrideQuotaForOrigin', { origin: backend.origin, quotaSize });
  await limitTo(usage + 8 * bytesPerMb);
  await page.goto(`/app/folders/${homeFolderId}`);
  await unlock(page);

  await app.chooseAction(page, 'Survey.bin', 'Make available offline');
  await expect(page.getByText('This device is out of space.').first()).toBeVisible();
  await app.goOffline(page, backend);
  await page.reload();
  await unlock(page);
  await expectToRead(page, note.name, note.text);

  await limitTo(undefined);
  await app.goOnline(page, backend);
  await page.reload();
  await unlock(page);
  await expect(row(page, 'Survey.bin')).toHaveAccessibleName(/Available offline/);
});

test('"Clear cache" empties the cache and leaves offline copies', async ({
  page,
  backend,
  api,
  homeFolderId,
  keptNote,
}) => {
  await api.upload(homeFolderId, 'Menu.txt', 'Soup');
  await expectToRead(page, 'Menu.txt', 'Soup');
  await expect.poll(() => steps.sealedRecords(page, 'cache,blob')).not.toEqual([]);

  await steps.openSettings(page);
  await page.getByRole('button', { name: 'Clear cache' }).click();
  await expect(page.getByText('Cache cleared.')).toBeVisible();
  expect(await steps.sealedRecords(page, 'cache,blob')).toEqual([]);

  await app.goOffline(page, backend);
  await page.goto(keptNote.address);
  await unlock(page);
  await expect(page.getByText(note.text)).toBeVisible();
});
