import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { samplePicture } from '../../backend/demo/samples';
import { openPath } from '../support/app';
import { expect, test } from '../support/fixtures';
import { browseTo, openNew } from './support/open';
import { chapters } from './support/pdfs';
import { chooseFromMenu, goBack, menuRows, pdfPage, shown, viewer } from './support/viewer';

const everything = { allowOpenIn: true, allowPrint: true, allowCopy: true, allowScreenshot: true };
const exits = ['Print', 'Open in another app'];
const exitsOffered = async (page: Page) =>
  (await menuRows(page)).filter((row) => exits.includes(row));

/** Whether the browser would go on to its own menu or drag. */
const letsThrough = (page: Page, selector: string, type: string) =>
  viewer(page)
    .locator(selector)
    .last()
    .evaluate(
      (target, name) => target.dispatchEvent(new Event(name, { bubbles: true, cancelable: true })),
      type,
    );

test('acceptance check 10: with allowOpenIn off, open in and print are absent', async ({
  page,
  backend,
}) => {
  const admin = backend.api('admin');
  await admin.setPolicy(everything);
  await openNew(page, backend, 'Manual.pdf', await chapters(2, 'Wear a helmet.'));
  await expect(pdfPage(page, 1)).toContainText('Wear a helmet.');
  expect(await exitsOffered(page)).toEqual(exits);

  await admin.setPolicy({ allowOpenIn: false });
  await expect.poll(() => exitsOffered(page)).toEqual([]);
  await page.keyboard.press('ControlOrMeta+p');
  await expect(page.getByText('does not allow printing this file')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+s');
  await expect(page.getByText('does not allow saving this file')).toBeVisible();

  // The browser's own menu can always print.
  await page.emulateMedia({ media: 'print' });
  await expect(pdfPage(page, 1)).toBeHidden();
});

test("the watermark, the browser's menu and dragging follow the policy at once", async ({
  page,
  backend,
}) => {
  await openNew(page, backend, 'Site.png', await samplePicture(300, 200).png().toBuffer());
  const watermark = shown(page, 'viewer-watermark');
  await expect(watermark).toContainText(backend.accounts.member.email);
  await expect(watermark).toContainText(/\d:\d\d/);
  expect(await letsThrough(page, 'img', 'contextmenu')).toBe(false);
  expect(await letsThrough(page, 'img', 'dragstart')).toBe(false);

  await backend.api('admin').setPolicy({ allowScreenshot: true, allowCopy: true });
  await expect(watermark).toBeHidden();
  expect(await letsThrough(page, 'img', 'contextmenu')).toBe(false);
});

test('when allowed, open in gives the very file, and print gives every page', async ({
  page,
  backend,
}) => {
  await backend.api('admin').setPolicy(everything);
  await page.addInitScript(() => (window.print = () => void (document.body.dataset.asked = '')));
  const manual = await chapters(3, 'Wear a helmet.');
  await browseTo(page, backend, {
    'Größe 100%.pdf': manual,
    'Notes.txt': 'A <b>line</b>\n'.repeat(100),
    'Site.png': await samplePicture(300, 200).png().toBuffer(),
  });

  for (const [name, drawn, sheets] of [
    ['Notes.txt', shown(page, 'viewer-text'), 2],
    ['Site.png', viewer(page).locator('img').last(), 1],
    ['Größe 100%.pdf', pdfPage(page, 1).locator('canvas'), 3],
  ] as const) {
    await openPath(page, name);
    await drawn.waitFor();
    await chooseFromMenu(page, 'Print');
    await expect(page.locator('body')).toHaveAttribute('data-asked');
    const printed = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));
    expect(printed.getPageCount()).toBe(sheets);
    await expect(page.locator('[data-print-sheet]')).toHaveCount(0);
    await page.evaluate(() => delete document.body.dataset.asked);
    if (sheets !== 3) await goBack(page);
  }

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseFromMenu(page, 'Open in another app'),
  ]);
  expect(download.suggestedFilename()).toBe('Größe 100%.pdf');
  expect((await readFile(await download.path())).equals(manual)).toBe(true);
});
