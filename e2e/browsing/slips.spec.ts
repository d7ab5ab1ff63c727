import { button, chooseAction, heading, openPath, row, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { dialog, text } from './support';

test('the second click of a double one does nothing to what has appeared under it', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  const site = await api.call('POST', '/folders', { parentId: homeFolderId, name: 'Site' });
  await api.upload(site.id, 'note.txt', 'text');
  await signIn(page, backend);
  await openPath(page, 'My files');
  async function secondClickOn(control) {
    await control.hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  }

  await openPath(page, 'Site');
  await secondClickOn(row(page, 'note.txt'));
  await button(page, 'Actions for note.txt').click();
  await secondClickOn(button(dialog(page), 'Delete'));
  await button(dialog(page), 'Close').click();
  await expect(row(page, 'note.txt')).toBeVisible();
});

test("the browser's Back closes a sheet, then a selection, then the folder", async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, 'note.txt', 'text');
  await signIn(page, backend);
  await openPath(page, 'My files');
  await chooseAction(page, 'note.txt', 'Select');
  const address = page.url();
  const back = () => page.evaluate(() => history.back());
  await button(page, 'Move').click();
  await expect(dialog(page)).toBeVisible();

  await back();
  await expect(dialog(page)).toBeHidden();
  await expect(text(page, '1 selected')).toBeVisible();
  await expect(page).toHaveURL(address);
  await back();
  await expect(heading(page, 'My files')).toBeVisible();
  await expect(page).toHaveURL(address);
  await back();
  await expect(heading(page, 'Home')).toBeVisible();
});
