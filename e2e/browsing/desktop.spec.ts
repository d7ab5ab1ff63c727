import { button, heading, openPath, row, signIn, unlock } from '../support/app';
import { expect, test } from '../support/fixtures';
import { dialog, expectListed, search, wideViewport } from './support';

test.use({ viewport: wideViewport });

test('addresses can be bookmarked, hold no names, and work with Back', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  const folder = await api.createFolder(homeFolderId, 'Tenders');
  const first = await api.upload(folder.id, 'Bid one.txt', 'first body');
  const second = await api.upload(folder.id, 'Bid two.txt', 'second body');
  const viewer = page.getByTestId('viewer');
  const folderAddress = `/app/folders/${folder.id}`;
  await signIn(page, backend);

  await openPath(page, 'My files', 'Tenders');
  await search(page, 'Bid');
  await openPath(page, 'Bid one.txt');
  await expect(viewer).toContainText('first body');
  await expect(page).toHaveURL(`${folderAddress}/files/${first.id}`);
  await openPath(page, 'Bid two.txt');
  await expect(viewer).toContainText('second body');
  await expect(page).toHaveURL(`${folderAddress}/files/${second.id}`);
  expect(await page.evaluate(() => document.title + JSON.stringify(history.state))).not.toMatch(
    /Bid|Tenders/,
  );

  await page.goBack();
  await expect(viewer).toBeHidden();
  await expect(page).toHaveURL(folderAddress);
  await page.goBack();
  await expect(heading(page, 'My files')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Tenders')).toBeVisible();

  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/app/settings');
  await button(page, 'My files').click();
  await expect(heading(page, 'My files')).toBeVisible();

  await page.goto(`${folderAddress}/files/${first.id}`);
  await unlock(page);
  await expect(viewer).toContainText('first body');
  await expectListed(page, ['Bid one.txt', 'Bid two.txt']);
  await button(page.getByRole('main'), 'Back').click();
  await expect(heading(page, 'Home')).toBeVisible();

  await page.goto(`/app/folders/${first.id}`);
  await unlock(page);
  await expect(page.getByText('This item was deleted, or you no longer have access')).toBeVisible();
});

test('the keyboard, right-click and a drop all work', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  for (const name of ['a.txt', 'b.txt', 'c.txt']) await api.upload(homeFolderId, name, name);
  await signIn(page, backend);
  await button(page, 'My files').click();
  await expectListed(page, ['a.txt', 'b.txt', 'c.txt']);
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await press('ArrowDown', 'ArrowDown');
  await expect(row(page, 'b.txt')).toBeFocused();
  await press('F2');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('z');
  await press('Enter');
  await expectListed(page, ['a.txt', 'c.txt', 'z.txt']);

  await row(page, 'a.txt').focus();
  await press('Tab', 'Tab');
  await expect(row(page, 'c.txt')).toBeFocused();
  await press('Space');
  await expect(heading(page, '1 selected')).toBeVisible();
  await press('Control+a');
  await expect(heading(page, '3 selected')).toBeVisible();
  await press('Escape');
  await expect(heading(page, 'My files')).toBeVisible();
  await press('Delete');
  await expectListed(page, ['a.txt', 'z.txt']);

  await row(page, 'z.txt').focus();
  await press('Delete');
  await expectListed(page, ['a.txt']);
  await press('ArrowDown');
  await expect(row(page, 'a.txt')).toBeFocused();

  await row(page, 'a.txt').click({ button: 'right' });
  await button(dialog(page), 'Details').click();
  await expect(dialog(page)).toContainText('Online only');
  await press('Escape');
  await expect(dialog(page)).toBeHidden();

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['dropped'], 'dropped.txt'));
    return transfer;
  });
  await row(page, 'a.txt').dispatchEvent('dragover', { dataTransfer });
  await expect(page.getByText('Drop to upload to My files')).toBeVisible();
  await row(page, 'a.txt').dispatchEvent('drop', { dataTransfer });
  await expectListed(page, ['a.txt', 'dropped.txt']);
});
