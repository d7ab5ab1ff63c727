import * as samples from '../../backend/demo/samples';
import {
  button,
  goOffline,
  goOnline,
  heading,
  keepOffline,
  openPath,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { findPlaintext, newMarker } from '../support/plaintext-scan';
import { browseTo, openNew } from './support/open';
import { chapters } from './support/pdfs';
import * as view from './support/viewer';

const { chooseFromMenu, pdfPage, shown, status } = view;
const day = 24 * 60 * 60 * 1000;

test('an open file follows a rename, offers a new version, and closes when deleted', async ({
  page,
  backend,
  api,
}) => {
  const file = await openNew(page, backend, 'Draft.pdf', await chapters(1, 'First words'));
  await expect(pdfPage(page, 1)).toContainText('First words');

  await api.call('PATCH', `/files/${file.id}`, { name: 'Final.pdf' });
  await expect(heading(page, 'Final.pdf')).toBeVisible();

  await api.uploadVersion(file, await chapters(2, 'Second words'));
  await expect(view.viewer(page)).toContainText('There is a newer version of this file.');
  await expect(pdfPage(page, 1)).toContainText('First words');
  await button(view.viewer(page), 'Open').click();
  await expect(pdfPage(page, 1)).toContainText('Second words');

  await api.call('DELETE', `/files/${file.id}`);
  await expect(shown(page, 'viewer-failure')).toContainText('This item was deleted');
  await expect(view.viewer(page)).not.toContainText('Second words');
});

test('a share without download has no way out, and closes as it expires', async ({
  page,
  backend,
  api,
}) => {
  await backend.api('admin').setPolicy({ allowOpenIn: true, allowPrint: true });
  const editor = backend.api('editor');
  const file = await editor.upload((await editor.me()).homeFolderId, 'Bid.txt', 'Our price');
  const expiresAt = new Date(Date.now() + day).toISOString();
  await editor.share(file.id, (await api.me()).id, { allowDownload: false, expiresAt });
  await page.clock.install();
  await signIn(page, backend);
  await page.getByRole('tab', { name: 'Shared with me' }).click();
  await openPath(page, 'Bid.txt');
  await expect(shown(page, 'viewer-text')).toHaveText('Our price');
  expect(await view.menuRows(page)).toEqual(['Text encoding', 'Favourite']);

  await backend.stop();
  await page.clock.fastForward(day + 60_000);
  await expect(shown(page, 'viewer-failure')).toBeVisible();
  await expect(view.viewer(page)).not.toContainText('Our price');
});

test('a copy that goes stale while open closes, and opens again on reconnecting', async ({
  page,
  backend,
}) => {
  await backend.api('admin').setPolicy({ offlineMaxDays: 1 });
  await page.clock.install();
  await openNew(page, backend, 'Manual.pdf', await chapters(3, 'Wear a helmet.'));
  await chooseFromMenu(page, 'Favourite');
  await expect.poll(() => view.menuRows(page)).toContain('Remove from favourites');
  await view.goBack(page);
  await keepOffline(page, 'Manual.pdf');
  await goOffline(page, backend);
  await openPath(page, 'Manual.pdf');
  await expect(status(page)).toHaveText('Offline copy · 1 / 3');

  await page.clock.fastForward(2 * day);
  await expect(heading(page, 'Stale, reconnect to refresh')).toBeVisible();
  await expect(pdfPage(page, 1)).toBeHidden();
  await goOnline(page, backend);
  await expect(pdfPage(page, 1)).toContainText('Wear a helmet.');
});

test('viewing every format leaves no plaintext in the browser', async ({
  page,
  backend,
  device,
}) => {
  const marker = newMarker();
  const sections = [{ heading: 'Secret', paragraphs: [marker] }];
  const marked = (bytes: Uint8Array) => Buffer.concat([bytes, Buffer.from(marker)]);
  const pages = view.drawnPages(page).filter({ hasText: marker });
  const player = shown(page, 'media-duration').filter({ hasText: '0:02' });
  const files = {
    pdf: [marked(await samples.samplePdf('Secret', sections)), pages],
    docx: [await samples.sampleDocx('Secret', sections), pages],
    txt: [marker, shown(page, 'viewer-text').filter({ hasText: marker })],
    csv: [`a,b\n${marker},1`, page.getByRole('cell', { name: marker })],
    jpg: [marked(await samples.samplePicture(64, 48).jpeg().toBuffer()), status(page)],
    wav: [marked(await samples.sampleWav(2)), player],
    mp4: [marked(await samples.sampleMp4(2)), player],
    bin: [marked(new Uint8Array([1, 2, 0, 0])), shown(page, 'viewer-details')],
    zip: [await samples.sampleZip({ [`${marker}.txt`]: marker }), shown(page, 'archive-file')],
  } as const;
  const named = Object.entries(files).map(([type, [bytes]]) => [`${marker}.${type}`, bytes]);
  await browseTo(page, backend, Object.fromEntries(named));

  for (const [type, [, sign]] of Object.entries(files)) {
    await openPath(page, `${marker}.${type}`);
    await expect(sign).toBeVisible({ timeout: 90_000 });
    if (type === 'pdf') await expect(await view.find(page, marker)).toHaveText('1 / 1');
    if (type === 'pdf') await page.keyboard.press('Escape');
    if (type !== 'zip') await view.goBack(page);
  }
  await shown(page, 'archive-file').click();
  await expect(shown(page, 'viewer-text')).toHaveText(marker);
  expect(await findPlaintext(device, [marker])).toEqual([]);
});
