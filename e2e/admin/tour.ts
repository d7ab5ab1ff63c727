// Visits every section of Admin policy and its forms, in any language and at any width.
import { expect as baseExpect, type Locator, type Page } from '@playwright/test';
import type english from '../../src/locales/en.json';
import { button, enterCredentials, heading } from '../support/app';
import type { Backend } from '../support/backend';

const expect = baseExpect.configure({ timeout: 30_000 });

/** Needs the demo organisation, and a browser that has not been set up. */
export async function tourAdmin(
  page: Page,
  backend: Backend,
  words: typeof english,
  visit: (screen: string) => Promise<void>,
) {
  const { admin, common } = words;
  const [main, dialog] = [page.getByRole('main'), page.getByRole('dialog')];
  const press = (name: string) => button(dialog, name).click();
  const row = (name: string) => main.getByRole('button', { name }).first();
  const member = backend.accounts.member.email;

  async function once(shown: Locator, screen: string) {
    await expect(shown.first()).toBeVisible();
    await visit(`admin-${screen}`);
  }
  async function inLayer(name: string, screen: string) {
    await once(dialog.getByText(name), screen);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }
  async function inSection(name: string, steps: () => Promise<void>) {
    await button(main, name).click();
    await steps();
    await expect(dialog).toBeHidden();
    if (!(await heading(page, admin.title).isVisible())) await button(main, common.back).click();
  }

  await page.goto('/');
  await page.getByLabel(words.setup.code).fill(backend.organisation);
  await button(page, words.setup.continue).click();
  await button(page, words.signIn.action).click();
  await enterCredentials(page, backend.accounts.admin);
  await once(button(main, admin.title), 'home');
  await button(main, admin.title).click();
  await once(button(main, admin.sections.record), 'menu');

  await inSection(admin.sections.policy, async () => {
    await once(row(admin.policy.offlineMaxDays), 'policy');
    await row(admin.policy.offlineMaxDays).click();
    await dialog.getByRole('textbox').fill('31');
    await press(common.save);
    await once(dialog.getByRole('alert'), 'range');
    await dialog.getByRole('textbox').fill('7');
    await press(common.save);
  });
  await inSection(words.settings.devices, async () => {
    await once(row(member), 'devices');
    await row(member).click();
    await once(button(dialog, admin.device.flag), 'device');
    await press(admin.device.flag);
    await once(dialog.getByText(admin.device.flagWarning), 'flag');
    await press(admin.device.flag);
  });
  await inSection(admin.sections.management, async () => {
    await row(admin.management.token.hint).click();
    await press(words.folder.create);
    await inLayer(admin.secretOnce, 'secret');
    await once(row(admin.management.revoke), 'enrolment');
  });
  await inSection(admin.sections.users, async () => {
    await once(row(member), 'users');
    await button(main, admin.user.add).click();
    await inLayer(admin.user.email, 'new-user');
    await row(member).click();
    await once(button(dialog, admin.user.disable), 'user');
    await press(admin.user.disable);
    await inLayer(admin.user.disableWarning, 'disable');
  });
  await inSection(admin.sections.groups, async () => {
    await button(main, admin.group.add).click();
    await dialog.getByRole('textbox').fill('Buyers');
    await press(words.folder.create);
    await once(row('Buyers'), 'groups');
  });
  await inSection(admin.sections.provider, async () => {
    await once(row(admin.provider.setUp), 'provider');
    await row(admin.provider.setUp).click();
    await inLayer(admin.provider.trustHint, 'provider-form');
  });
  await inSection(words.home.repositories, async () => {
    await button(main, admin.repository.add).click();
    await dialog.getByRole('button', { name: 'WebDAV' }).click();
    await dialog.getByLabel(words.facts.name, { exact: true }).fill('Engineering');
    // With no gateway connected, nothing is dialled.
    await dialog.getByLabel(admin.repository.address).fill('https://files.example.test/dav');
    await dialog.getByRole('switch').click();
    await press(admin.repository.test);
    await once(dialog.getByRole('alert'), 'repository-form');
    await press(common.save);
    await once(row('Engineering'), 'repositories');
  });
  await inSection(admin.sections.folders, async () => {
    await once(row('Company'), 'folders');
    await main.getByLabel(/Company/).click();
    await inLayer(words.facts.grants.owner, 'assignments');
  });
  await inSection(admin.sections.gateways, async () => {
    await button(main, admin.gateway.add).click();
    await dialog.getByRole('textbox').fill('Head office');
    await press(words.folder.create);
    await inLayer(admin.gateway.instruction, 'gateway-token');
    await once(main.getByText('Head office'), 'gateways');
  });
  await inSection(admin.sections.record, async () => {
    await once(row(admin.verbs.flagged), 'record');
    await row(admin.verbs.flagged).click();
    await inLayer(admin.actor, 'action');
  });

  await button(page, words.settings.title).click();
  await row(words.password.change).click();
  await inLayer(words.password.explanation, 'password');
}
