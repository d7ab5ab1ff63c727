import { startFileServer } from '../../scripts/partners/file-servers';
import { startProvider } from '../../backend/sign-in/__tests__/provider';
import { dialog, text } from '../browsing/support';
import { button, row } from '../support/app';
import { expect, openSection, test } from './support';

test('a WebDAV folder is tested, added and edited, and its password never comes back', async ({
  adminPage: page,
}) => {
  const source = await startFileServer('webdav');
  try {
    await source.put('Drawing.txt', 'Rev C');
    const { baseUrl, username, password } = source.connection;
    const field = (label: string) => dialog(page).getByLabel(label, { exact: true });
    await openSection(page, 'Repositories');
    await button(page, 'Add repository').click();
    await button(page, 'Internal · WebDAV, SMB').click();
    await field('Name').fill('Engineering');
    await field('Address').fill(baseUrl);
    await field('User name').fill(username);
    await field('Password').fill('not this one');
    await button(page, 'Test connection').click();
    await expect(dialog(page).getByRole('alert')).toContainText('password');
    await expect(dialog(page)).not.toContainText('refused sign-in');
    await button(dialog(page), 'Details').click();
    await expect(dialog(page)).toContainText('refused sign-in');
    await field('Password').fill(password);
    await button(page, 'Test connection').click();
    await expect(text(page, 'Connected. Items found: 1')).toBeVisible();
    await button(page, 'Save').click();

    await page.getByRole('main').getByRole('button', { name: baseUrl }).click();
    await button(page, 'Edit').click();
    await expect(field('Password')).toHaveValue('');
    await field('Name').fill('Drawings');
    await button(page, 'Test connection').click();
    await expect(text(page, 'Connected. Items found: 1')).toBeVisible();
    await button(page, 'Save').click();
    await button(page.getByRole('navigation'), 'Drawings').click();
    await expect(row(page, 'Drawing.txt')).toBeVisible();
  } finally {
    await source.close();
  }
});

test('a provider is saved only once it answers, and is edited without its secret', async ({
  adminPage: page,
  backend,
}) => {
  await openSection(page, 'Work sign-in');
  const provider = await startProvider([await page.getByTestId('Redirect URI').innerText()]);
  try {
    const { issuer, clientId, clientSecret } = provider.settings;
    await button(page, 'Set up provider').click();
    await page.getByLabel('Issuer URL').fill(`${issuer}/elsewhere`);
    await page.getByLabel('Client ID').fill(clientId);
    await page.getByLabel('Client secret').fill(clientSecret);
    await button(page, 'Save').click();
    await expect(dialog(page).getByRole('alert')).toBeVisible();
    await page.getByLabel('Issuer URL').fill(issuer);
    await button(page, 'Save').click();

    await button(page, 'Edit').click();
    await page.getByRole('switch', { name: 'Also allow passwords' }).click();
    await button(page, 'Save').click();
    await expect(dialog(page)).toBeHidden();
    expect(await backend.api('admin').call('GET', '/admin/provider')).toMatchObject({
      provider: { issuer, clientId, allowPasswords: false },
    });
  } finally {
    await provider.close();
  }
});
