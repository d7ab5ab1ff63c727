import type { Page } from '@playwright/test';
import arabic from '../../src/locales/ar.json';
import german from '../../src/locales/de.json';
import english from '../../src/locales/en.json';
import japanese from '../../src/locales/ja.json';
import { button, heading, signIn, testPasscode } from '../support/app';
import { expect, test } from '../support/fixtures';
import { search, wideViewport } from './support';

const texts = (group: object): string[] =>
  Object.values(group).flatMap((value) => (typeof value === 'string' ? value : texts(value)));

const germanTexts = new Set(texts(german));
const englishOnly = new Set(texts(english).filter((text) => !germanTexts.has(text)));

async function expectNoEnglish(page: Page) {
  const shown = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel!),
  ]);
  expect(shown.filter((text) => englishOnly.has(text))).toEqual([]);
}

async function chooseLanguage(page: Page, name: string) {
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 11: German stays after a restart, on every label', async ({
  page,
  device,
  backend,
}) => {
  await signIn(page, backend);
  await chooseLanguage(page, 'Deutsch');
  await expect(heading(page, 'Einstellungen')).toBeVisible();

  const restarted = await device.restart();
  await restarted.goto('/');
  await expect(heading(restarted, german.unlock.title)).toBeVisible();
  await expect(restarted.locator('html')).toHaveAttribute('lang', 'de');
  await expectNoEnglish(restarted);
  await restarted.getByLabel(german.unlock.passcode, { exact: true }).fill(testPasscode);
  await restarted.keyboard.press('Enter');

  const myFiles = restarted.getByRole('button', { name: german.home.myFiles });
  await expect(myFiles).toBeVisible();
  await expectNoEnglish(restarted);
  await myFiles.click();
  await expect(restarted.getByText(german.folder.empty)).toBeVisible();
  await expectNoEnglish(restarted);
  await button(restarted, 'Einstellungen').click();
  await expect(heading(restarted, 'Einstellungen')).toBeVisible();
  await expectNoEnglish(restarted);
});

test('rows that are already drawn change language', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, 'Plan.txt', 'text');
  await signIn(page, backend);
  await search(page, 'plan');
  await expect(button(page, 'Actions for Plan.txt')).toBeVisible();
  await chooseLanguage(page, 'Deutsch');
  await expect(heading(page, 'Einstellungen')).toBeVisible();
  await page.goBack();
  await expect(button(page, german.actions.for.replace('{{name}}', 'Plan.txt'))).toBeVisible();
});

test('Arabic mirrors the layout', async ({ page, backend }) => {
  await signIn(page, backend);
  await chooseLanguage(page, 'العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const home = await button(page, arabic.home.title).boundingBox();
  const settings = await button(page, arabic.settings.title).boundingBox();
  expect(home!.x).toBeGreaterThan(settings!.x);

  await page.setViewportSize(wideViewport);
  const sideBar = page.getByRole('navigation', { name: arabic.navigation.label });
  await expect.poll(async () => (await sideBar.boundingBox())?.x).toBeGreaterThan(1000);
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });
  test('the app starts in Japanese', async ({ page }) => {
    await page.goto('/');
    await expect(heading(page, japanese.setup.title)).toBeVisible();
  });
});
