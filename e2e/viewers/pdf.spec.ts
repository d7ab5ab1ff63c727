import { randomBytes } from 'node:crypto';
import { sampleDocx, samplePdf, samplePptx, sampleXlsx } from '../../backend/demo/samples';
import { button, openPath, unlock } from '../support/app';
import { expect, test } from '../support/fixtures';
import { browseTo, openNew } from './support/open';
import { chapters, linkedPdf, scannedPdf, turnedJapanesePdf } from './support/pdfs';
import * as view from './support/viewer';

const { chooseFromMenu, drawnPages, pdfPage, shown, status } = view;

test('a long PDF scrolls, jumps, finds and zooms, and reopens at its last page', async ({
  page,
  backend,
}) => {
  const extra = { 40: 'A rare crane.', 90: 'The same CRANE again.' };
  await openNew(page, backend, 'Manual.pdf', await chapters(117, 'Wear a helmet.', extra));
  await expect(pdfPage(page, 1)).toContainText('Wear a helmet.');

  for (let number = 2; number <= 16; number++) {
    await pdfPage(page, number).evaluate((element) => element.scrollIntoView());
    await expect(pdfPage(page, number)).toContainText(`Chapter ${number}`);
  }
  await expect(status(page)).toHaveText('16 / 117');
  await expect(pdfPage(page, 1).locator('canvas')).toHaveCount(0);

  await chooseFromMenu(page, 'Contents');
  await button(page.getByRole('dialog'), 'Chapter 7').click();
  await expect(status(page)).toHaveText('7 / 117');

  const count = await view.find(page, 'crane');
  await expect(count).toHaveText('1 / 2');
  await expect(pdfPage(page, 40).locator('.highlight.selected')).toBeInViewport();
  await button(page, 'Next match').click();
  await expect(pdfPage(page, 90).locator('.highlight.selected')).toHaveText('CRANE');
  await view.find(page, 'no such words');
  await expect(count).toHaveText('0 / 0');
  await page.keyboard.press('Escape');
  await expect(count).toBeHidden();

  await chooseFromMenu(page, 'Go to page');
  await page.getByRole('textbox', { name: 'Page' }).fill('118');
  await button(page, 'Go').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 117.');
  await page.getByRole('textbox', { name: 'Page' }).fill('６０');
  await button(page, 'Go').click();
  await expect(status(page)).toHaveText('60 / 117');

  const canvas = pdfPage(page, 60).locator('canvas').last();
  const pixels = () => canvas.evaluate(({ width }: HTMLCanvasElement) => width);
  const fitted = await pixels();
  await chooseFromMenu(page, 'Zoom in');
  await expect.poll(pixels).toBeGreaterThan(fitted * 1.15);

  await page.reload();
  await unlock(page);
  await expect(status(page)).toHaveText('60 / 117');
  await expect(pdfPage(page, 60)).toBeInViewport();
});

test('a link inside a PDF turns the page, a web link asks first, and no script runs', async ({
  page,
  backend,
}) => {
  const alerts: string[] = [];
  page.on('dialog', (alert) => alerts.push(alert.message()));
  const url = `${backend.origin}/health`;
  await openNew(page, backend, 'Links.pdf', await linkedPdf(url));
  const links = pdfPage(page, 1).locator('.linkAnnotation a');

  await links.first().click();
  await expect(page.getByRole('dialog')).toContainText(url);
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page.getByRole('dialog'), 'Open').click(),
  ]);
  await expect(tab).toHaveURL(url);
  expect(await tab.evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
  await tab.close();

  await links.last().click();
  await expect(status(page)).toHaveText('3 / 4');
  expect(alerts).toEqual([]);
});

test('a rotated page in a Japanese font that is not embedded reads upright', async ({
  page,
  backend,
}) => {
  await openNew(page, backend, '手引き.pdf', await turnedJapanesePdf('安全の手引き'));
  await expect(pdfPage(page, 1)).toContainText('安全の手引き');
  const box = (await pdfPage(page, 1).boundingBox())!;
  expect(box.width / box.height).toBeCloseTo(1.5, 1);
  expect(await view.inkOn(pdfPage(page, 1))).toBeGreaterThan(200);
});

test('a PDF with a password asks for it until it is right', async ({ page, backend }) => {
  const sections = [{ heading: 'Salaries', paragraphs: [] }];
  await openNew(page, backend, 'Pay.pdf', await samplePdf('Pay', sections, { password: 'sesame' }));
  await view.enterFilePassword(page, 'barley');
  await expect(view.viewer(page)).toContainText('Wrong password.');
  await view.enterFilePassword(page, 'sesame');
  await expect(pdfPage(page, 1)).toContainText('Salaries');
});

test('the first page of a large scan costs a small part of it', async ({ page, backend }) => {
  await browseTo(page, backend, { 'Scan.pdf': await scannedPdf(60, randomBytes) });
  let fetched = 0;
  page.on('response', (reply) => {
    if (reply.url().includes('/content')) fetched += Number(reply.headers()['content-length']);
  });
  await openPath(page, 'Scan.pdf');
  await expect(status(page)).toHaveText('1 / 60');
  await drawnPages(page).first().waitFor();
  expect(fetched).toBeGreaterThan(0);
  expect(fetched).toBeLessThan(16 * 1024 * 1024);
});

test('Office files and mislabelled files open by what they hold', async ({ page, backend }) => {
  const sections = (heading: string) => [{ heading, paragraphs: ['Body'] }];
  const files = {
    'Letter.docx': await sampleDocx('Letter', sections('Found in the file')),
    'Prices.xlsx': await sampleXlsx({ Prices: [['Found in the file', 12]] }),
    'Talk.pptx': await samplePptx(sections('Found in the file')),
    'Really a PDF.docx': await chapters(1, 'Found in the file'),
    'Really a letter.PDF': await sampleDocx('Letter', sections('Found in the file')),
  };
  await browseTo(page, backend, files);
  for (const name of Object.keys(files)) {
    await openPath(page, name);
    await expect(pdfPage(page, 1)).toContainText('Found in the file', { timeout: 90_000 });
    await view.goBack(page);
  }
});

test('a damaged or empty file gets a message that names the cause', async ({ page, backend }) => {
  const letter = await sampleDocx('Letter', [{ heading: 'Cut', paragraphs: [] }]);
  await browseTo(page, backend, {
    'Cut.pdf': (await chapters(3, 'Cut')).subarray(0, 400),
    'Cut.docx': letter.subarray(0, letter.length / 2),
    'Empty.pdf': '',
    'Empty.xlsx': '',
  });
  for (const name of ['Cut.pdf', 'Cut.docx', 'Empty.pdf', 'Empty.xlsx']) {
    await openPath(page, name);
    const cause = name.startsWith('Cut') ? 'This file is damaged' : 'This file is empty.';
    await expect(shown(page, 'viewer-failure')).toContainText(cause, { timeout: 90_000 });
    await view.goBack(page);
  }
});
