import { dialog, text } from '../browsing/support';
import {
  button,
  enterCredentials,
  enterOrganisation,
  heading,
  row,
  setPasscode,
} from '../support/app';
import { expect, openSection, test } from './support';

test('an administrator brings a colleague in, blocks their browser and shuts them out', async ({
  page,
  adminPage: admin,
  backend,
}) => {
  test.slow();
  const press = (name: string) => button(dialog(admin), name).click();
  const pick = (name: string) => admin.getByRole('button', { name }).last().click();
  async function addMember(name: string) {
    await press('Add people');
    await dialog(admin).getByPlaceholder('Name or email').fill(name);
    await pick(name);
    await press('Save');
    await expect(button(admin, 'Add people')).toBeVisible();
    await expect(button(admin, `Remove ${name}`)).toBeVisible();
    await press('Close');
  }

  await openSection(admin, 'Users');
  await button(admin, 'Add user').click();
  await admin.getByLabel('Email').fill('member@example.test');
  await admin.getByLabel('Name').fill('Zoé Kay');
  await press('Save');
  await expect(text(admin, 'That already exists.')).toBeVisible();
  const email = 'zoe@example.test';
  await admin.getByLabel('Email').fill(email);
  await press('Save');
  const password = await admin.getByTestId('Password').innerText();
  await press('Done');

  await openSection(admin, 'Groups');
  await button(admin, 'Add group').click();
  await admin.getByLabel('Name').fill('Buyers');
  await press('Create');
  await pick('Buyers');
  await press('Members');
  await addMember('Zoé Kay');
  await openSection(admin, 'Company folders');
  await button(admin, 'Members of Company').click();
  await addMember('Buyers');

  await page.goto('/');
  await enterOrganisation(page, backend.organisation);
  await button(page, 'Sign in').click();
  await enterCredentials(page, { email, password });
  const member = { email, password: 'a password of her own' };
  await page.getByLabel('New password').fill(member.password);
  await page.getByLabel('Repeat password').fill(member.password);
  await button(page, 'Sign in').click();
  await setPasscode(page);
  await expect(row(page, 'Company')).toBeVisible();
  await expect(button(page, 'Admin policy')).toHaveCount(0);

  await openSection(admin, 'Devices');
  await admin.getByRole('searchbox').fill('zoe');
  await pick(email);
  await press('Flag and block');
  await expect(admin.getByRole('dialog').last()).toContainText('new devices are blocked too');
  await admin.getByLabel('Reason').fill('Left on a train');
  await press('Flag and block');
  await expect(page.getByText('Left on a train')).toBeVisible();
  await pick('Left on a train');
  await press('Clear flag');
  await press('Clear flag');
  await expect(heading(page, 'Access blocked')).toBeHidden();

  await openSection(admin, 'Users');
  await pick('Zoé Kay');
  await press('Disable');
  await press('Disable');
  await expect(page.getByText('Your administrator removed company files')).toBeVisible();
  await button(page, 'Sign in').click();
  await enterCredentials(page, member);
  await expect(page.getByRole('alert')).toBeVisible();

  await openSection(admin, 'Recorded actions');
  for (const entry of ['Users · Disabled', 'Devices · Flagged', 'Assigned folders · Added']) {
    await expect(text(admin, entry)).toBeVisible();
  }
  await expect(admin).toHaveURL(/\/app\/admin\/record$/);
});
