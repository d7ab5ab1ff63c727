import english from '../../src/locales/en.json';
import { accessibilityFaults } from '../browsing/support';
import { signIn } from '../support/app';
import { phoneViewport } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { tourEditing } from './tour';

test.use({ viewport: { ...phoneViewport, width: 360 } });

test('every screen of editing passes axe and has targets of 44 px', async ({ page, backend }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn(page, backend);
  const faults: string[] = [];
  await tourEditing(page, backend, english, async (screen) => {
    faults.push(...(await accessibilityFaults(page)).map((fault) => `${screen}: ${fault}`));
  });
  expect(faults).toEqual([]);
});
