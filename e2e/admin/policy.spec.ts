import type { Page } from '@playwright/test';
import { openPath } from '../support/app';
import { browseTo } from '../viewers/support/open';
import { chapters } from '../viewers/support/pdfs';
import { goBack, menuRows, viewer } from '../viewers/support/viewer';
import { expect, openSection, test } from './support';

/** Selects the words and presses Copy, and gives what the clipboard then holds. */
async function tryToCopy(page: Page, words: string) {
  await page.evaluate(() => navigator.clipboard.writeText('untouched'));
  await viewer(page).getByText(words).click({ clickCount: 3 });
  await page.keyboard.press('ControlOrMeta+c');
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance check 12: allowCopy turned off in Admin policy stops a member copying', async ({
  page,
  adminPage,
  backend,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSection(adminPage, 'Policy');
  const allowCopy = adminPage.getByRole('switch', { name: 'Allow copying' });
  await allowCopy.click();
  await expect(allowCopy).toBeChecked();
  await browseTo(page, backend, {
    'Manual.pdf': await chapters(1, 'Wear a helmet.'),
    'Notes.txt': 'Wear a helmet.',
    'Kit.csv': 'Rule,Where\nWear a helmet.,Site',
  });
  const names = ['Notes.txt', 'Kit.csv', 'Manual.pdf'];
  for (const name of names) {
    await openPath(page, name);
    expect(await tryToCopy(page, 'Wear a helmet.')).toContain('Wear a helmet.');
    if (name !== 'Manual.pdf') await goBack(page);
  }

  await allowCopy.click();
  await expect(allowCopy).not.toBeChecked();
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('');
  for (const name of names.reverse()) {
    if (name !== 'Manual.pdf') await openPath(page, name);
    expect(await tryToCopy(page, 'Wear a helmet.')).toBe('untouched');
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+c');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('untouched');
    expect(await menuRows(page)).not.toContain('Copy all');
    await goBack(page);
  }
});
