import type { Page } from '@playwright/test';
import * as app from '../support/app';
import { viewer } from '../viewers/support/viewer';
import * as steps from './steps';

const { button, heading, openPath, passcodeField, unlock } = app;
const { expect, note, test } = steps;

async function guessWrong(page: Page) {
  await passcodeField(page).fill('not the passcode');
  await button(page, 'Unlock').click();
}

test('nine failures, a kill and one more wipe the container', async ({
  page,
  device,
  keptNote: _,
}) => {
  await page.reload();
  for (let left = 9; left > 0; left--) {
    await guessWrong(page);
    await expect(page.getByText(new RegExp(`^${left} attempts? left`))).toBeVisible();
    await expect(passcodeField(page)).toHaveValue('');
  }

  await device.kill();
  const again = await device.restart();
  await again.goto('/');
  await expect(again.getByText(/^1 attempt left/)).toBeVisible();
  expect(await steps.sealedRecords(again, 'offline')).not.toEqual([]);
  await guessWrong(again);

  await expect(again.getByText('After too many wrong passcodes')).toBeVisible();
  await steps.expectWiped(again);
  await steps.expectCredentialsDemanded(again);
});

test('"Forgot passcode" demands credentials and loses nothing', async ({
  page,
  backend,
  keptNote,
}) => {
  await page.reload();
  await button(page, 'Forgot passcode').click();
  await button(page.getByRole('dialog'), 'Sign in').click();
  const downloads: string[] = [];
  page.on('request', (request) => {
    if (/\/(content|offline\/bundle)/.test(request.url())) downloads.push(request.url());
  });
  await app.enterCredentials(page, backend.accounts.member);
  await app.setPasscode(page, 'a new passcode');
  await expect(app.row(page, note.name)).toHaveAccessibleName(/Available offline/);

  await app.goOffline(page, backend);
  await page.goto(keptNote.address);
  await passcodeField(page).fill(app.testPasscode);
  await button(page, 'Unlock').click();
  await expect(page.getByText('Wrong passcode.')).toBeVisible();
  await unlock(page, 'a new passcode');
  await expect(viewer(page)).toContainText(note.text);
  expect(downloads).toEqual([]);
});

test('while locked, neither Back, Forward nor a link shows content', async ({ page, keptNote }) => {
  await steps.expectToRead(page, note.name, note.text);
  await steps.openSettings(page);
  await button(page, 'Lock now').click();
  await expect(heading(page, 'Unlock Satchel')).toBeVisible();

  // Even a flash of content between two assertions is noted.
  const glimpses: string[] = [];
  await page.exposeFunction('noteGlimpse', (address: string) => glimpses.push(address));
  const lookout = `new MutationObserver(() => {
    if (/Gate codes|north gate/.test(document.documentElement.outerHTML)) noteGlimpse(location.href);
  }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true })`;
  await page.addInitScript(lookout);
  await page.evaluate(lookout);

  for (const move of [
    () => page.goBack(),
    () => page.goForward(),
    () => page.goto(keptNote.address),
  ]) {
    await move();
    await expect(heading(page, 'Unlock Satchel')).toBeVisible();
    expect(await page.content()).not.toMatch(/Gate codes|north gate/);
  }
  expect(glimpses).toEqual([]);

  await unlock(page);
  await expect(viewer(page)).toContainText(note.text);
  await expect.poll(() => glimpses).not.toEqual([]);
});

test('time away from the tab locks an open file', async ({ page, keptNote: _ }) => {
  await page.clock.install();
  await page.reload();
  await unlock(page);
  await openPath(page, note.name);
  await expect(viewer(page)).toContainText(note.text);

  // A headless browser's tabs are never hidden, so the page is told that it is.
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.clock.fastForward('16:00');
  await expect(passcodeField(page)).toBeAttached();
  expect(await page.content()).not.toContain(note.text);
});

test('with no passcode, a browser opens only online, and asks for one to keep a file', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await backend.api('admin').setPolicy({ passcodeRequired: false });
  await api.upload(homeFolderId, note.name, note.text);
  await app.signIn(page, backend);
  await openPath(page, 'My files');
  await steps.expectToRead(page, note.name, note.text);

  await app.goOffline(page, backend);
  await page.reload();
  await expect(heading(page, 'Satchel cannot open right now')).toBeVisible();
  await backend.start();
  await page.context().setOffline(false);
  await page.reload();

  await app.chooseAction(page, note.name, 'Make available offline');
  await app.setPasscode(page);
  await expect(app.row(page, note.name)).toHaveAccessibleName(/Available offline/);
  await app.goOffline(page, backend);
  await page.reload();
  await unlock(page);
  await steps.expectToRead(page, note.name, note.text);
});
