// Visits every screen and sheet of the demo organisation, in any language.
import { expect as baseExpect, type Page } from '@playwright/test';
import type english from '../../src/locales/en.json';
import { button, enterCredentials, heading, testPasscode } from '../support/app';
import type { Backend } from '../support/backend';

const expect = baseExpect.configure({ timeout: 30_000 });

export async function tour(
  page: Page,
  backend: Backend,
  words: typeof english,
  visit: (screen: string) => Promise<void>,
) {
  const press = (name: string) => button(page, name).last().click();
  const pressRow = (name: string) =>
    page.getByRole('main').getByRole('button', { name }).first().click();
  const rows = page
    .getByRole('main')
    .locator('button[data-row]:not([aria-haspopup])')
    .filter({ visible: true });
  const menus = page.getByRole('main').locator('[aria-haspopup]').filter({ visible: true });

  async function on(title: string, screen: string) {
    await expect(heading(page, title).first()).toBeVisible();
    await visit(screen);
  }

  async function inSheet(screen: string, { close = true } = {}) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await visit(screen);
    if (!close) return;
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.goto('/');
  await on(words.setup.title, 'setup');
  await page.getByLabel(words.setup.code).fill(backend.organisation);
  await press(words.setup.continue);
  await expect(button(page, words.signIn.action)).toBeVisible();
  await visit('sign-in');
  await press(words.signIn.action);
  await enterCredentials(page, backend.accounts.editor);
  await on(words.home.title, 'first-home');

  await page.getByRole('searchbox').fill('an');
  await expect(rows.first()).toBeVisible();
  await visit('search');
  await press(words.filter.title);
  await inSheet('filter');
  await page.getByRole('searchbox').fill('.pdf');
  await expect(rows.first()).toContainText('.pdf');
  await menus.first().click();
  await press(words.actions.showInFolder);
  await expect(button(page, words.folder.actions)).toBeVisible();

  const pdf = rows.filter({ hasText: '.pdf' }).first();
  const choose = async (action: string) => {
    await pdf.click({ button: 'right' });
    await press(action);
  };
  await choose(words.actions.favourite);
  await choose(words.actions.keepOffline);
  await inSheet('passcode', { close: false });
  await page.getByLabel(words.passcode.new).fill(testPasscode);
  await page.getByLabel(words.passcode.repeat).fill(testPasscode);
  await page.keyboard.press('Enter');
  await expect(pdf).toHaveAccessibleName(new RegExp(words.localStates.available));
  await visit('folder');
  await pdf.click({ button: 'right' });
  await inSheet('actions');
  for (const action of ['rename', 'move', 'tags', 'details', 'share'] as const) {
    await choose(words.actions[action]);
    await inSheet(action);
  }
  await press(words.sort.title);
  await inSheet('sort');
  await choose(words.selection.start);
  await visit('selection');
  await press(words.selection.clear);
  await pdf.click();
  await expect(page.getByTestId('viewer').locator('.page canvas').first()).toBeVisible();
  await visit('viewer');
  await page.goBack();
  await press(words.home.title);
  await page.getByRole('searchbox').fill('');
  await page.getByRole('searchbox').blur();
  await on(words.home.title, 'home');

  await press(words.capture.title);
  await inSheet('capture');
  await press(words.activity.title);
  await expect(page.getByRole('main').getByRole('button').first()).toBeVisible();
  await on(words.activity.title, 'activity');

  await press(words.settings.title);
  await on(words.settings.title, 'settings');
  for (const [row, screen] of [
    [words.settings.language, 'language'],
    [words.report.title, 'report'],
    [words.phoneSetup.title, 'phone-setup'],
    [words.signOut.action, 'sign-out'],
  ] as const) {
    await pressRow(row);
    await inSheet(screen);
  }
  await pressRow(words.deleted.title);
  await on(words.deleted.title, 'deleted');
  await press(words.common.back);
  await pressRow(words.settings.lockNow);
  await on(words.unlock.title, 'unlock');

  const admin = backend.api('admin');
  type Devices = { devices: { id: string; platform: string }[] };
  const { devices } = await admin.call<Devices>('GET', '/admin/devices');
  const browser = devices.find(({ platform }) => platform === 'web');
  await admin.call('PUT', `/admin/devices/${browser?.id}/compliance`, {
    compliance: 'noncompliant',
    reason: 'Policy: rooted device',
  });
  await on(words.blocked.title, 'blocked');
}
