import * as app from '../support/app';
import { viewer } from '../viewers/support/viewer';
import {
  coldStartOffline,
  expect,
  expectToRead,
  note,
  pdfSaying,
  sealedRecords,
  test,
} from './steps';

const { button, goOffline, goOnline, openPath, row, signIn, unlock } = app;
const dayMs = 24 * 60 * 60 * 1000;
const notOffline = 'This is not available offline.';

test('acceptance check 5: in airplane mode a kept file is found by name and opens', async ({
  device,
  backend,
  keptNote: _,
}) => {
  const page = await coldStartOffline(device, backend);

  await page.getByRole('searchbox', { name: 'Search files' }).fill('ate cod');
  await expect(page.getByText('Searching this device only.')).toBeVisible();
  await expectToRead(page, note.name, note.text);
});

test('acceptance check 6: a copy past offlineMaxDays stays stale until it is refreshed', async ({
  page,
  backend,
  device,
  keptNote,
}) => {
  await backend.api('admin').setPolicy({ offlineMaxDays: 1 });
  await button(page, 'Settings').click();
  await expect(page.getByText('They open for 1 day without')).toBeVisible();
  await goOffline(page, backend);

  async function startAt(time: number) {
    const page = await device.restart({ offline: true });
    await page.clock.setSystemTime(time);
    await page.goto(keptNote.address);
    await unlock(page);
    return viewer(page);
  }
  await expect(await startAt(Date.now() + dayMs / 2)).toContainText(note.text);
  await expect(await startAt(Date.now() + 2 * dayMs)).toContainText(/stale, reconnect to refresh/i);
  const withClockSetBack = await startAt(Date.now());
  await expect(withClockSetBack).toContainText(/stale, reconnect to refresh/i);
  await expect(withClockSetBack).not.toContainText(note.text);

  await goOnline(device.page, backend);
  await button(withClockSetBack, 'Back').click();
  await expect(row(device.page, note.name)).toHaveAccessibleName(/Available offline/);
  await expectToRead(device.page, note.name, note.text);
});

test('a kept tree follows the server, and all of it opens after a cold start', async ({
  page,
  backend,
  device,
  api,
  homeFolderId,
}) => {
  const site = await api.createFolder(homeFolderId, 'Site');
  const plans = await api.createFolder(site.id, 'Plans');
  const cellar = await api.createFolder(plans.id, 'Cellar');
  await api.upload(cellar.id, 'Pipes.pdf', await pdfSaying('Copper throughout.'));
  const rota = await api.upload(site.id, 'Rota.txt', 'Old rota');
  const draft = await api.upload(site.id, 'Draft.txt', 'Draft');
  const list = await api.upload(site.id, 'List.txt', 'Nails and screws');
  await signIn(page, backend);
  await openPath(page, 'My files');
  await app.keepOffline(page, 'Site');

  await api.uploadVersion(rota, 'New rota');
  await api.call('DELETE', `/files/${draft.id}`);
  await api.call('PATCH', `/files/${list.id}`, { name: 'Order.txt', folderId: plans.id });
  const roof = await api.createFolder(plans.id, 'Roof');
  await api.upload(roof.id, 'Tiles.txt', 'Slate');
  await api.upload(site.id, 'Last.txt', 'Last');
  await openPath(page, 'Site');
  for (const name of ['Last.txt', 'Rota.txt', 'Plans']) {
    await expect(row(page, name)).toHaveAccessibleName(/Available offline/);
  }

  const offline = await coldStartOffline(device, backend);
  await openPath(offline, 'My files', 'Site');
  await expectToRead(offline, 'Rota.txt', 'New rota');
  await expect(row(offline, 'Draft.txt')).toHaveCount(0);
  await openPath(offline, 'Plans');
  await expectToRead(offline, 'Order.txt', 'Nails and screws');
  await openPath(offline, 'Roof');
  await expectToRead(offline, 'Tiles.txt', 'Slate');
  await button(offline, 'Back').click();
  await openPath(offline, 'Cellar');
  await expectToRead(offline, 'Pipes.pdf', 'Copper throughout.');
});

test('a folder that was never opened keeps its name offline', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.createFolder(homeFolderId, 'Site');
  await signIn(page, backend);
  await openPath(page, 'My files');
  await expect(row(page, 'Site')).toBeVisible();
  await goOffline(page, backend);

  await row(page, 'Site').click();
  await expect(page.getByText(notOffline)).toBeVisible();
  await expect(app.heading(page, 'Site')).toBeVisible();
});

test('a view-only file does not open offline after it was viewed', async ({
  page,
  backend,
  api,
}) => {
  const editor = backend.api('editor');
  const file = await editor.upload((await editor.me()).homeFolderId, note.name, note.text);
  await editor.share(file.id, (await api.me()).id, { allowDownload: false });
  await signIn(page, backend);
  await page.getByRole('tab', { name: 'Shared with me' }).click();
  await expectToRead(page, note.name, note.text);
  await button(page, `Actions for ${note.name}`).click();
  await expect(button(page.getByRole('dialog'), 'Details')).toBeVisible();
  await expect(button(page, 'Make available offline')).toHaveCount(0);
  await page.keyboard.press('Escape');

  await goOffline(page, backend);
  await openPath(page, note.name);
  await expect(viewer(page)).toContainText(notOffline);
  await page.reload();
  await unlock(page);
  await expect(viewer(page)).toContainText(notOffline);
});

test('turning allowOffline off removes the copies, and a viewed file does not open offline', async ({
  page,
  backend,
  device,
  keptNote,
}) => {
  await backend.api('admin').setPolicy({ allowOffline: false });
  await expect(row(page, note.name)).not.toHaveAccessibleName(/Available offline/);
  await expectToRead(page, note.name, note.text);
  await expect.poll(() => sealedRecords(page, '(offline|cache),blob')).toEqual([]);

  const offline = await coldStartOffline(device, backend, keptNote.address);
  await expect(viewer(offline)).toContainText(notOffline);
});

test('an upload made offline outlives a kill, and is sent once the network is back', async ({
  page,
  backend,
  device,
  api,
  homeFolderId,
}) => {
  await signIn(page, backend);
  await openPath(page, 'My files');
  await expect(page.getByText('No files yet. Upload or capture to start.')).toBeVisible();
  const offline = await coldStartOffline(device, backend, page.url());
  await app.uploadFiles(offline, {
    name: note.name,
    mimeType: 'text/plain',
    buffer: Buffer.from(note.text),
  });
  await expect(offline.getByRole('main').getByText('Queued until you are online')).toBeVisible();

  await device.kill();
  await backend.start();
  await (await device.restart()).goto('/');
  await unlock(device.page);
  await expect.poll(async () => (await api.list(homeFolderId)).files).toHaveLength(1);
  const [file] = (await api.list(homeFolderId)).files;
  expect(String((await api.send('GET', `/files/${file!.id}/content`)).bytes)).toBe(note.text);
});
