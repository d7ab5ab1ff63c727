import { samplePicture } from '../../backend/demo/samples';
import { button, goOffline, keepOffline, openPath, row, unlock } from '../support/app';
import { expect, test } from './support/my-files';
import { chapters } from './support/pdfs';

test('rows show thumbnails, also offline after a cold start', async ({ device, backend, show }) => {
  async function expectThumbnails() {
    const shape = (name) =>
      row(device.page, name)
        .locator('img[src^="data:image/"]')
        .evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight);
    await expect.poll(() => shape('Wide.jpg'), { timeout: 120_000 }).toBeCloseTo(2, 1);
    await expect.poll(() => shape('Upright.pdf'), { timeout: 120_000 }).toBeLessThan(1);
  }
  await show({
    'Wide.jpg': samplePicture(1200, 600).jpeg().toBuffer(),
    'Upright.pdf': chapters(1, 'Wear a helmet.'),
  });
  await expectThumbnails();

  await button(device.page, 'Back').click();
  await keepOffline(device.page, 'Site');
  await goOffline(device.page, backend);
  const page = await device.restart({ offline: true });
  await page.goto('/app/');
  await unlock(page);
  await openPath(page, 'My files', 'Site');
  await expectThumbnails();
});
