// Steps through the real pages, in English. Works without Playwright's test runner.
import { expect as baseExpect, type Page } from '@playwright/test';
import type { Backend } from './backend';
import type { Role } from './organisation';

const expect = baseExpect.configure({ timeout: 30_000 });

export const testPasscode = 'river stone 42';

export const button = (page: Pick<Page, 'getByRole'>, name: string) =>
  page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const passcodeField = (page: Page) => page.getByLabel('Passcode', { exact: true });

/** The row of a file or folder. */
export const row = (page: Page, name: string) =>
  page.getByRole('button', {
    name: new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}, `),
  });

export async function enterOrganisation(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Organisation code' }).fill(code);
  await button(page, 'Continue').click();
}

/** On the backend's own sign-in page. */
export async function enterCredentials(page: Page, account: { email: string; password: string }) {
  await page.locator('input[name=email]').fill(account.email);
  await page.locator('input[type=password]').fill(account.password);
  await page.locator('form button').click();
}

export async function setPasscode(page: Page, passcode = testPasscode) {
  await page.getByLabel('New passcode').fill(passcode);
  await page.getByLabel('Repeat passcode').fill(passcode);
  await button(page, 'Set passcode').click();
  await expect(page.getByLabel('New passcode')).toBeHidden();
}

export async function unlock(page: Page, passcode = testPasscode) {
  await passcodeField(page).fill(passcode);
  await button(page, 'Unlock').click();
  await expect(passcodeField(page)).toBeHidden();
}

/** From a fresh browser to Home, setting `testPasscode` if the policy demands a passcode. */
export async function signIn(page: Page, backend: Backend, role: Role = 'member') {
  await page.goto('/');
  await enterOrganisation(page, backend.organisation);
  await button(page, 'Sign in').click();
  await enterCredentials(page, backend.accounts[role]);
  const home = heading(page, 'Home');
  await expect(home.or(page.getByLabel('New passcode'))).toBeVisible();
  if (!(await home.isVisible())) await setPasscode(page);
  await expect(home).toBeVisible();
}

/** Opens folders, and perhaps a file at the end, by their names. */
export async function openPath(page: Page, ...names: string[]) {
  for (const name of names) await row(page, name).click();
}

export async function chooseAction(page: Page, name: string, action: string) {
  await button(page, `Actions for ${name}`).click();
  await button(page.getByRole('dialog'), action).click();
}

export async function keepOffline(page: Page, name: string, timeout = 120_000) {
  await chooseAction(page, name, 'Make available offline');
  await expect(row(page, name)).toHaveAccessibleName(/, Available offline/, { timeout });
}

export async function uploadFiles(
  page: Page,
  files: Parameters<ReturnType<Page['locator']>['setInputFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Upload').click(),
  ]);
  await chooser.setFiles(files);
}

/** Resolves once the service worker has stored the whole app. */
export async function untilInstalled(page: Page) {
  const state = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  await expect.poll(state, { timeout: 120_000 }).toBe('activated');
}

/** Really offline: the server is stopped, and the browser says that it has no network. */
export async function goOffline(page: Page, backend: Backend) {
  await untilInstalled(page);
  await backend.stop();
  await page.context().setOffline(true);
}

export async function goOnline(page: Page, backend: Backend) {
  await backend.start();
  await page.context().setOffline(false);
}
