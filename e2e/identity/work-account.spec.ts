import { startProvider } from '../../backend/sign-in/__tests__/provider';
import type { ProviderSettings } from '../../contract/identity';
import { accessibilityFaults } from '../browsing/support';
import { openSettings, signOut } from '../container/steps';
import {
  button,
  enterCredentials,
  enterOrganisation,
  heading,
  row,
  setPasscode,
} from '../support/app';
import { expect, test as base } from '../support/fixtures';

const test = base.extend<{ provider: Awaited<ReturnType<typeof startProvider>> }>({
  provider: async ({ backend, device }, use) => {
    const admin = backend.api('admin');
    const { redirectUri } = await admin.call<ProviderSettings>('GET', '/admin/provider');
    const provider = await startProvider([redirectUri]);
    provider.people.mia = { email: backend.accounts.member.email, email_verified: true };
    await admin.call('PUT', '/admin/provider', provider.settings);
    device.partners.push(provider.settings.issuer);
    await use(provider);
    await provider.close();
  },
});

test('a member signs in at the provider, reaches the bookmark, and is asked again later', async ({
  page,
  backend,
  api,
  homeFolderId,
  provider,
}) => {
  async function enterAs(subject: string) {
    await page.getByRole('link', { name: 'Continue with your work account' }).click();
    await page.getByLabel('Work name').fill(subject);
    await button(page, 'Enter').click();
  }
  await api.upload(homeFolderId, 'Plan.txt', 'text');
  await page.goto(`/app/folders/${homeFolderId}`);
  await enterOrganisation(page, backend.organisation);
  await button(page, 'Sign in').click();

  await enterAs('stranger');
  await expect(page.getByRole('alert')).toContainText('This work account has no access');
  await page.getByText('Administrator sign-in').click();
  expect(await accessibilityFaults(page)).toEqual([]);
  await enterAs('mia');
  await setPasscode(page);
  await expect(row(page, 'Plan.txt')).toBeVisible();

  await openSettings(page);
  await signOut(page);
  await button(page, 'Sign in').click();
  await enterAs('mia');
  await expect(page.getByLabel('New passcode')).toBeVisible();
  expect(provider.asked).toBe(3);
});

test('with the provider down, an administrator signs in with a password', async ({
  page,
  backend,
  provider,
}) => {
  await provider.close();
  await page.goto('/');
  await enterOrganisation(page, backend.organisation);
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Continue with your work account' }).click();
  await expect(page.getByRole('alert')).toContainText('did not finish');

  await page.getByText('Administrator sign-in').click();
  await enterCredentials(page, backend.accounts.admin);
  await setPasscode(page);
  await expect(heading(page, 'Home')).toBeVisible();
});
