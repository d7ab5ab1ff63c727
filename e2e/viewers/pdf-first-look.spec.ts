import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import { sampleDocx, samplePdf } from '../../backend/demo/samples';
import { openPath } from '../support/app';
import { expect, test } from '../support/fixtures';
import { browseTo } from './support/open';
import { chapters, maskedPdf, scannedPdf, turnedJapanesePdf } from './support/pdfs';
import * as view from './support/viewer';

/** Keeps each first look as `seen`, and waits for it however busy the machine is. */
function watchFirstLooks() {
  const wait = setTimeout;
  globalThis.setTimeout = (then, ms, ...rest) => wait(then, ms === 1500 ? 60000 : ms, ...rest);
  globalThis.measure = (canvas) => {
    const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
    copy.drawImage(canvas, 0, 0);
    const { data, width, height } = copy.getImageData(0, 0, canvas.width, canvas.height);
    const ink = [0, 0, 0, 0];
    for (let at = 0; at < width * height; at++) {
      const quarter = 2 * (at >= (width * height) / 2) + (at % width >= width / 2);
      ink[quarter] += (255 - data[4 * at]) / (width * height);
    }
    return { ink, box: canvas.getBoundingClientRect().toJSON() };
  };
  new MutationObserver(() => {
    const canvas = document.querySelector('[data-testid=first-look]:not([hidden])');
    if (canvas) globalThis.seen = globalThis.measure(canvas);
  }).observe(document.body, { subtree: true, attributeFilter: ['hidden'] });
}

async function expectFirstLookLike(page: Page, number: number) {
  await expect(view.pdfPage(page, number).and(view.drawnPages(page))).toBeVisible();
  await expect(page.getByTestId('first-look')).toBeHidden();
  const [first, final] = await view
    .pdfPage(page, number)
    .locator('canvas')
    .evaluate((canvas) => {
      const { seen } = globalThis;
      delete globalThis.seen;
      return [seen, globalThis.measure(canvas)];
    });
  const ink = final.ink.reduce((sum, quarter) => sum + quarter);
  expect(ink).toBeGreaterThan(0.1);
  final.ink.forEach((quarter, at) =>
    expect(Math.abs(first.ink[at] - quarter)).toBeLessThan(ink / 100),
  );
  for (const side of ['x', 'y', 'width', 'height']) {
    expect(Math.abs(first.box[side] - final.box[side]), side).toBeLessThanOrEqual(2);
  }
}

test('the page that shows first looks like the one that replaces it, and lies in its place', async ({
  page,
  backend,
}) => {
  const files = {
    'Text.pdf': await chapters(3, 'Wear a helmet. '.repeat(100)),
    'Scan.pdf': await scannedPdf(4, randomBytes),
    'Japanese.pdf': await turnedJapanesePdf('Safety 安全の手引き'),
    'Masked.pdf': await maskedPdf(),
    'Embedded fonts.docx': await sampleDocx('Letter', [
      { heading: 'Safety', paragraphs: ['Wear a helmet. '.repeat(100)] },
    ]),
  };
  await browseTo(page, backend, files);
  await page.evaluate(watchFirstLooks);
  for (const name of Object.keys(files)) {
    await test.step(name, async () => {
      await openPath(page, name);
      await expectFirstLookLike(page, 1);
      await view.goBack(page);
    });
  }
  // Only the spare is left of the workers that drew them.
  const painters = () => page.workers().filter((worker) => worker.url().includes('first-look'));
  await expect.poll(() => painters().length).toBe(1);
});

test('a PDF with a password first shows the page at which it was left', async ({
  page,
  backend,
}) => {
  const sections = [1, 200, 1, 1].map((count) => ({
    heading: 'Salaries',
    paragraphs: ['Paid monthly. '.repeat(count)],
  }));
  await browseTo(page, backend, {
    'Pay.pdf': await samplePdf('Pay', sections, { password: 'sesame' }),
  });
  await page.evaluate(watchFirstLooks);
  await openPath(page, 'Pay.pdf');
  await view.enterFilePassword(page, 'sesame');
  await expectFirstLookLike(page, 1);
  await view.pdfPage(page, 2).evaluate((element) => element.scrollIntoView());
  await expect(view.status(page)).toHaveText('2 / 4');
  await view.goBack(page);

  await openPath(page, 'Pay.pdf');
  await view.enterFilePassword(page, 'sesame');
  await expectFirstLookLike(page, 2);
});
