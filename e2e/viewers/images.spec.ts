import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { samplePicture } from '../../backend/demo/samples';
import { madeImage, pngStating } from '../../testing/made-media';
import { button, heading, openPath } from '../support/app';
import { findPlaintext, newMarker } from '../support/plaintext-scan';
import { expect, failure, test } from './support/my-files';
import { goBack, status } from './support/viewer';

const picture = (page) => page.getByTestId('viewer-image').locator('img');
const widthOf = async (page) => Math.round((await picture(page).boundingBox()).width);
const photo = (width = 1200, height = 800) => samplePicture(width, height).jpeg().toBuffer();

for (const place of ['show', 'showOffline'] as const) {
  test(`each format shows upright at its size (${place})`, async ({ page, show, showOffline }) => {
    const wide = () => samplePicture(300, 200);
    const files = {
      'turned.jpg': samplePicture(200, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      'png-named.JPG': wide().png().toBuffer(),
      'a.gif': wide().gif().toBuffer(),
      'a.webp': wide().webp().toBuffer(),
      'a.avif': wide().avif({ effort: 0 }).toBuffer(),
      'a.tiff': wide().tiff().toBuffer(),
      'a.bmp': madeImage('bmp', '300x200'),
      'a.svg': '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200"/>',
    };
    await { show, showOffline }[place](files);
    for (const name of Object.keys(files)) {
      await openPath(page, name);
      await expect(status(page), name).toContainText('300 × 200');
      await expect(picture(page)).toHaveJSProperty('naturalWidth', 300);
      await goBack(page);
    }
  });
}

test('keys, buttons, the wheel and a double click zoom', async ({ page, show }) => {
  await show({ 'a.jpg': photo() });
  await openPath(page, 'a.jpg');
  await expect(status(page)).toHaveText('1200 × 800');
  const whole = page.viewportSize()!.width;
  const zoomed = (factor) => expect.poll(() => widthOf(page)).toBe(Math.round(whole * factor));
  await zoomed(1);
  await page.keyboard.press('+');
  await zoomed(1.5);
  await button(page, 'Zoom in').click();
  await zoomed(2.25);
  await page.keyboard.press('0');
  await zoomed(1);
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, -100);
  await zoomed(Math.exp(0.3));
  // The point under the pointer stays there.
  expect((await picture(page).boundingBox())!.x).toBeCloseTo(100 - 100 * Math.exp(0.3), 0);
  // A busy machine can stretch two clicks too far apart to be a double one.
  await expect(async () => {
    await page.mouse.dblclick(100, 400);
    await expect.poll(() => widthOf(page), { timeout: 2000 }).toBe(whole);
  }).toPass();
});

test('two fingers zoom, and one swipes to the next image', async ({ page, show }) => {
  await show({ '1.jpg': photo(), '2.txt': 'not an image', '3.jpg': photo(600, 400) });
  await openPath(page, '1.jpg');
  await expect(status(page)).toHaveText('1200 × 800');
  const session = await page.context().newCDPSession(page);
  async function touch(...fingers: [from: number, to: number][]) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 10,
        y: 400,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await touch([160, 30], [200, 330]);
  await expect.poll(() => widthOf(page)).toBeGreaterThan(page.viewportSize()!.width * 1.5);
  const before = (await picture(page).boundingBox())!.x;
  await touch([300, 150]);
  await expect.poll(async () => (await picture(page).boundingBox())!.x).toBeLessThan(before - 50);
  await expect(heading(page, '1.jpg')).toBeVisible();
  await page.keyboard.press('0');
  await touch([300, 100]);
  await expect(status(page)).toHaveText('600 × 400');
  await expect(button(page, 'Next image')).toBeDisabled();
  await page.keyboard.press('ArrowLeft');
  await expect(status(page)).toHaveText('1200 × 800');
});

test('an SVG runs no script, fetches nothing and leaves nothing', async ({
  page,
  device,
  show,
}) => {
  const requests: unknown[] = [];
  const listener = createServer((request, reply) => (requests.push(request.url), reply.end()));
  await new Promise<void>((listening) => listener.listen(0, '127.0.0.1', listening));
  const address = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const marker = newMarker();
  await show({
    'active.svg': `<svg xmlns="http://www.w3.org/2000/svg" width="90" height="30">
      <script>top.ran = true; fetch('${address}/script')</script><text y="20">${marker}</text>
      <image href="${address}/image" width="9" height="9"/></svg>`,
  });
  await openPath(page, 'active.svg');
  await expect(status(page)).toHaveText('90 × 30');
  expect(await page.evaluate('globalThis.ran')).toBeUndefined();
  expect(await findPlaintext(device, [marker])).toEqual([]);
  listener.close();
  expect(requests).toEqual([]);
});

test('an image that cannot be shown says why', async ({ page, show }) => {
  const cases = {
    'huge.png': [pngStating(20_000, 12_501), '250 megapixels'],
    'broken.png': [pngStating(16, 16).then((png) => png.fill(1, 33)), 'damaged'],
    'broken.svg': ['<svg xmlns="http://www.w3.org/2000/svg"><g', 'damaged'],
    'empty.jpg': ['', 'empty'],
  } as const;
  await show(Object.fromEntries(Object.entries(cases).map(([name, [content]]) => [name, content])));
  for (const [name, [, cause]] of Object.entries(cases)) {
    await openPath(page, name);
    await expect(failure(page), name).toContainText(cause);
    await goBack(page);
  }
});
