import english from '../../src/locales/en.json';
import { accessibilityFaults, wideViewport } from '../browsing/support';
import { phoneViewport } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { tourAdmin } from './tour';

for (const [appearance, viewport] of [
  ['light', { ...phoneViewport, width: 360 }],
  ['dark', wideViewport],
] as const) {
  test.describe(`${appearance}, ${viewport.width} px wide`, () => {
    test.use({ demo: true, viewport });

    test('every section of Admin policy passes axe', async ({ page, backend }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.addInitScript(`localStorage.setItem('satchel-appearance', '${appearance}')`);
      const faults: string[] = [];
      await tourAdmin(page, backend, english, async (screen) => {
        faults.push(...(await accessibilityFaults(page)).map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}
