import english from '../../src/locales/en.json';
import { phoneViewport } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { accessibilityFaults, wideViewport } from './support';
import { tour } from './tour';

for (const [appearance, viewport] of [
  ['light', { ...phoneViewport, width: 360 }],
  ['dark', wideViewport],
] as const) {
  test.describe(`${appearance}, ${viewport.width} px wide`, () => {
    test.use({ demo: true, viewport });

    test('every screen passes axe and has targets of 44 px', async ({ page, backend }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.addInitScript(
        (name) => localStorage.setItem('satchel-appearance', name),
        appearance,
      );
      const faults: string[] = [];
      await tour(page, backend, english, async (screen) => {
        faults.push(...(await accessibilityFaults(page)).map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}
