import { samplePdf } from '../../backend/demo/samples';
import { button, chooseAction, heading, openPath, row, signIn, uploadFiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { dialog, expectListed, search, tab, text } from './support';

const plainFile = (name: string, content = 'text') => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

test('a folder is made, filled, sorted and filtered', async ({ page, backend }) => {
  await backend.api('admin').setPolicy({ maxUploadMb: 1, passcodeRequired: false });
  await signIn(page, backend);
  await openPath(page, 'My files');
  await expect(text(page, 'No files yet. Upload or capture to start.')).toBeVisible();

  await button(page, 'New folder').click();
  await page.getByLabel('Name').fill('a/b');
  await button(page, 'Create').click();
  await expect(dialog(page).getByRole('alert')).toContainText('A name cannot contain');
  await expect(page.getByLabel('Name')).toHaveValue('a/b');
  await page.getByLabel('Name').fill('Zone');
  await page.keyboard.press('Enter');
  await expectListed(page, ['Zone']);

  await uploadFiles(page, plainFile('big.txt', 'x'.repeat(2 ** 20 + 1)));
  await expect(text(page, 'File exceeds the size limit.')).toBeVisible();
  const pdf = await samplePdf('Plan', [{ heading: 'One', paragraphs: ['Text'] }]);
  await uploadFiles(page, [
    plainFile('note 10.txt', 'short'),
    plainFile('note 2.txt', 'a little longer'),
    { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from(pdf) },
  ]);
  await expectListed(page, ['Zone', 'note 2.txt', 'note 10.txt', 'plan.pdf']);

  await button(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Size, largest first' }).click();
  const bySize = ['Zone', 'plan.pdf', 'note 2.txt', 'note 10.txt'];
  await expectListed(page, bySize);

  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'PDF' }).click();
  await button(page, 'Done').click();
  await expectListed(page, ['plan.pdf']);

  await page.reload();
  await expectListed(page, bySize);
});

test('delete has an undo, and a list to restore from', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, 'memo.txt', 'text');
  await api.createFolder(homeFolderId, 'Old');
  await signIn(page, backend);
  await openPath(page, 'My files');

  await chooseAction(page, 'memo.txt', 'Delete');
  await expectListed(page, ['Old']);
  await button(page, 'Undo').click();
  await expectListed(page, ['Old', 'memo.txt']);

  await chooseAction(page, 'Old', 'Delete');
  await expectListed(page, ['memo.txt']);
  await button(page, 'Settings').click();
  await button(page, 'Deleted files').click();
  await button(page, 'Restore Old').click();
  await expect(text(page, 'Nothing has been deleted lately.')).toBeVisible();
  await button(page, 'Home').click();
  await expectListed(page, ['Old', 'memo.txt']);
});

test('a selection is moved, but no folder into itself', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  const outer = await api.createFolder(homeFolderId, 'Outer');
  await api.createFolder(outer.id, 'Inner');
  for (const name of ['a.txt', 'b.txt', 'c.txt']) await api.upload(homeFolderId, name, 'text');
  await signIn(page, backend);
  await openPath(page, 'My files');

  await chooseAction(page, 'Outer', 'Move');
  await button(dialog(page), 'Outer').click();
  await button(dialog(page), 'Inner').click();
  await expect(text(page, 'A folder cannot be moved into itself.')).toBeVisible();
  await expect(button(page, 'Move here')).toBeDisabled();
  await button(page, 'Close').click();

  await row(page, 'a.txt').click({ delay: 900 });
  await row(page, 'c.txt').click();
  await expect(heading(page, '2 selected')).toBeVisible();
  await button(page, 'Actions for the selection').click();
  await button(dialog(page), 'Move').click();
  await button(dialog(page), 'Outer').click();
  await button(page, 'Move here').click();
  await expectListed(page, ['Outer', 'b.txt']);

  await openPath(page, 'Outer', 'Inner');
  await button(page.getByRole('navigation', { name: 'Path' }), 'Outer').click();
  await expectListed(page, ['Inner', 'a.txt', 'c.txt']);
});

test('smart views, tags and search find a file', async ({ page, backend, api, homeFolderId }) => {
  const site = await api.createFolder(homeFolderId, 'Site');
  await api.upload(site.id, 'Café rota.txt', 'Monday');
  const editor = backend.api('editor');
  const theirHome = (await editor.me()).homeFolderId;
  await editor.upload(theirHome, 'Café secret.txt', 'text');
  const shared = await editor.upload(theirHome, 'Handover.txt', 'text');
  await editor.share(shared.id, (await api.me()).id, { allowDownload: false });
  await signIn(page, backend);

  await search(page, 'CAFE');
  await expectListed(page, ['Café rota.txt']);
  await expect(row(page, 'Café rota.txt')).toContainText('Site');
  await chooseAction(page, 'Café rota.txt', 'Favourite');
  await chooseAction(page, 'Café rota.txt', 'Tags');
  await page.getByLabel('Add a tag').fill('kitchen, weekly');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await search(page, 'zebra');
  await expect(text(page, "No results for 'zebra'.")).toBeVisible();
  await search(page, 'itche');
  await openPath(page, 'Café rota.txt');
  await expect(page.getByTestId('viewer')).toContainText('Monday');
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('itche');
  await button(page, 'Clear search').click();

  await expectListed(page, ['Café rota.txt']);
  await tab(page, 'Shared with me').click();
  await expectListed(page, ['Handover.txt']);
  await button(page, 'Actions for Handover.txt').click();
  await expect(dialog(page).getByRole('button')).toContainText(['Open', 'Favourite', 'Details']);
  await expect(dialog(page)).not.toContainText(/offline|Rename|Move|Tags|Delete/);
  await page.keyboard.press('Escape');
  await tab(page, 'Favourites').click();
  await expectListed(page, ['Café rota.txt']);
});

test('awkward names are listed, found, opened, renamed and moved', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  test.slow();
  const stems = [
    '100%25 %',
    '#1 + a&b',
    `it's “so” {{name}} $t(x)`,
    '📎👩‍🔧 kit',
    'תוכנית تقرير',
    'Re\u0301sume\u0301',
    'n'.repeat(251),
  ];
  const target = await api.createFolder(homeFolderId, 'Target');
  for (const [index, stem] of stems.entries())
    await api.upload(homeFolderId, `${stem}.txt`, `body ${index}`);
  await signIn(page, backend);
  await openPath(page, 'My files');

  for (const [index, stem] of stems.entries()) {
    const name = `${stem.normalize('NFC')}.txt`;
    const renamed = name.replace(/txt$/, 'log');
    await expect(row(page, name)).toBeVisible();
    await search(page, stem);
    await expectListed(page, [name]);
    await openPath(page, name);
    await expect(page.getByTestId('viewer')).toContainText(`body ${index}`);
    await page.goBack();
    await button(page, 'Clear search').click();
    await chooseAction(page, name, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill(renamed);
    await button(page, 'Save').click();
    await chooseAction(page, renamed, 'Move');
    await button(dialog(page), 'Target').click();
    await button(page, 'Move here').click();
    await expect(row(page, renamed)).toBeHidden();
  }
  const moved = (await api.list(target.id)).files.map(({ name }) => name);
  expect(moved.sort()).toEqual(stems.map((stem) => `${stem.normalize('NFC')}.log`).sort());
});

test('live changes keep the place in a long list', async ({ page, backend, api, homeFolderId }) => {
  for (let number = 100; number < 180; number++)
    await api.upload(homeFolderId, `m ${number}.txt`, 'text');
  await signIn(page, backend);
  await openPath(page, 'My files');
  await row(page, 'm 100.txt').focus();
  await page.keyboard.press('End');
  await expect(row(page, 'm 179.txt')).toBeFocused();
  await page.keyboard.press('PageUp');
  await page.keyboard.press('PageUp');
  const anchor = row(page, 'm 163.txt');
  await expect(anchor).toBeFocused();
  const top = async () => Math.round((await anchor.boundingBox())!.y / 4);
  const before = await top();

  for (const name of ['a 1.txt', 'a 2.txt', 'a 3.txt'])
    await api.upload(homeFolderId, name, 'text');
  await expect(text(page, '83 items')).toBeVisible();
  await expect.poll(top).toBe(before);

  await anchor.click();
  await expect(page.getByTestId('viewer')).toContainText('text');
  await page.goBack();
  await expect.poll(top).toBe(before);
});

test('search results load page after page as the list is scrolled', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  for (let number = 100; number < 230; number++)
    await api.upload(homeFolderId, `log ${number}.txt`, 'text');
  await signIn(page, backend);
  await search(page, 'log');
  await page.locator('[data-row="0"]').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.locator('[data-row="129"]').first()).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
