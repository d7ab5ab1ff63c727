import { readFile } from 'node:fs/promises';
import { days } from '../../backend/durations';
import { dialog, tab, text } from '../browsing/support';
import { button, chooseAction, keepOffline, openPath, row, signIn } from '../support/app';
import { restartLater } from '../support/later';
import { findPlaintext, newMarker } from '../support/plaintext-scan';
import { viewer } from '../viewers/support/viewer';
import { expect, matching, radio, test } from './support';

async function addFile(api, name = 'Rules.txt') {
  return api.upload((await api.me()).homeFolderId, name, 'Wear a helmet');
}

async function chooseRecipient(page, name) {
  await button(page, 'Add people').click();
  await page.getByLabel('Colleagues or groups').fill(name);
  await dialog(page).getByRole('button', { name }).click();
}

test('acceptance check 8: a share until tomorrow is listed for the colleague, until it expires', async ({
  page,
  editorPage,
  backend,
}) => {
  await addFile(backend.api('editor'));
  await signIn(page, backend);
  await tab(page, 'Shared with me').click();

  await openPath(editorPage, 'My files', 'Rules.txt');
  await button(viewer(editorPage), 'Share').click();
  await expect(text(editorPage, 'This file is not shared.')).toBeVisible();
  await expect(button(editorPage, 'External link')).toBeHidden();
  await chooseRecipient(editorPage, 'Test member');
  await radio(editorPage, 'Tomorrow').click();
  await button(dialog(editorPage), 'Share').click();
  await expect(editorPage.getByText(/^Can view · Until /)).toBeVisible();

  await button(page, 'Actions for Rules.txt').click();
  await expect(button(page, 'Comments')).toBeVisible();
  for (const action of ['Share', 'Make available offline'])
    await expect(button(page, action)).toBeHidden();
  await button(page, 'Close').click();
  await restartLater(backend, days(2.1));
  await expect(page.getByText(/^Files that colleagues share/)).toBeVisible({ timeout: 90_000 });
});

test('revoking a share closes the open thread, the offline copy and the activity', async ({
  page,
  editorPage,
  backend,
  api,
}) => {
  const editor = backend.api('editor');
  await editor.share((await addFile(editor)).id, (await api.me()).id);
  await signIn(page, backend);
  await tab(page, 'Shared with me').click();
  await keepOffline(page, 'Rules.txt');
  await button(page, 'Activity').click();
  await matching(page, /^Rules\.txt, Shared by Test editor/).click();
  await button(viewer(page), 'Comments').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();

  await openPath(editorPage, 'My files');
  await chooseAction(editorPage, 'Rules.txt', 'Share');
  await button(editorPage, 'Revoke: Test member').click();
  await expect(text(editorPage, 'This file is not shared.')).toBeVisible();

  await expect(page.getByText(/you no longer have access/)).toBeVisible();
  await expect(page.getByLabel('Add a comment').or(page.getByText('Wear a helmet'))).toHaveCount(0);
  await page.goBack();
  await expect(text(page, 'No activity yet.')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByText(/^Offline copies\s*0 B$/)).toBeVisible();
});

test('markup in a comment or a name stays text, and a mention shows no file to an outsider', async ({
  page,
  editorPage,
  device,
  backend,
  api,
}) => {
  const marker = newMarker();
  const [name, body] = [
    '&lt;b&gt; {{name}} $t(home.title).txt',
    `<img src=x onerror=alert(1)> **${marker}**`,
  ];
  await addFile(api, name);
  await signIn(page, backend);
  await openPath(page, 'My files');
  await chooseAction(page, name, 'Comments');
  await page.getByLabel('Add a comment').fill('x'.repeat(2001));
  await expect(text(page, 'Too long: 2001 of 2000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await page.getByLabel('Add a comment').fill(body);
  await button(page, 'Mention a colleague').click();
  await button(page, 'Mention Test editor').click();
  await button(page, 'Send').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  await expect(text(page, `${body} @Test editor`)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Activity').click();
  await expect(text(page, name)).toHaveCount(2);

  await button(editorPage, 'Activity, A colleague mentioned you.').click();
  await expect(text(editorPage, 'Test member mentioned you')).toBeVisible();
  await expect(text(editorPage, 'A file you cannot open')).toBeVisible();
  await expect(button(editorPage, 'Activity')).toBeVisible();
  expect(await findPlaintext(device, [marker])).toEqual([]);
});

test('the feed keeps what it shows when a refresh fails', async ({ page, backend, api }) => {
  await addFile(api);
  await signIn(page, backend);
  await button(page, 'Activity').click();
  await expect(row(page, 'Rules.txt')).toBeVisible();
  await backend.stop();
  await expect(text(page, 'Cannot reach the server. Check your connection.')).toBeVisible();
  await expect(row(page, 'Rules.txt')).toBeVisible();
});

test('an external link downloads the file, until the policy is turned off', async ({
  page,
  context,
  backend,
  api,
}) => {
  await backend.api('admin').setPolicy({ allowExternalLinks: true });
  await addFile(api, 'Règles 安全.txt');
  await signIn(page, backend);
  await openPath(page, 'My files');
  await chooseAction(page, 'Règles 安全.txt', 'Share');
  await button(page, 'External link').click();
  await radio(page, 'On a date').click();
  await page.getByLabel(/^Last day/).fill('2999-01-01');
  await expect(button(page, 'Create link')).toBeDisabled();
  await radio(page, 'In a week').click();
  await button(page, 'Create link').click();
  const url = await page.getByRole('textbox', { name: 'External link' }).inputValue();
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied.')).toBeVisible();

  const guest = await context.newPage();
  const [download] = await Promise.all([
    guest.waitForEvent('download'),
    guest.evaluate((address) => void (location.href = address), url),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toBe('Wear a helmet');
  expect(download.suggestedFilename()).toBe('Règles 安全.txt');
  await backend.api('admin').setPolicy({ allowExternalLinks: false });
  expect((await fetch(url)).status).toBe(404);
  await expect(text(page, 'This file is not shared.')).toBeVisible();
});

test('an owner gives a group a folder, changes its permission and takes it away', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  const [admin, editor] = [backend.api('admin'), backend.api('editor')];
  const group = await admin.call<{ id: string }>('POST', '/admin/groups', { name: 'Buyers' });
  await admin.call('PUT', `/admin/groups/${group.id}/members/${(await editor.me()).id}`);
  const { id } = await api.createFolder(homeFolderId, 'Tenders');
  const held = () =>
    editor.list(id).then(
      ({ folder }) => folder.grant,
      () => null,
    );
  await signIn(page, backend);
  await openPath(page, 'My files');
  await expect(row(page, 'Tenders')).toBeVisible();
  await chooseAction(page, 'Tenders', 'Members');
  await chooseRecipient(page, 'Buyers');
  await button(page, 'Save').click();
  await expect.poll(held).toBe('view');
  await matching(page, /^Buyers Can view/).click();
  await radio(page, 'Can edit').click();
  await button(page, 'Save').click();
  await expect.poll(held).toBe('edit');
  await expect(button(page, 'Add people')).toBeVisible();
  await button(page, 'Remove Buyers').click();
  await expect.poll(held).toBeNull();
});
