import type { Locator, Page } from '@playwright/test';
import {
  button,
  chooseAction,
  goOffline,
  goOnline,
  openPath,
  row,
  signIn,
  uploadFiles,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { accessibilityFaults, dialog, expectListed, text } from './support';

async function swipeDown(page: Page, from: Locator) {
  const session = await page.context().newCDPSession(page);
  await from.hover();
  const { x, y } = (await from.boundingBox())!;
  for (const down of [0, 40, 80, 120, 160]) {
    const touchPoints = [{ x: x + 20, y: y + 10 + down }];
    await session.send('Input.dispatchTouchEvent', {
      type: down ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('with no network, transfers wait in view and changes say why they fail', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, `Method statement ${'revision '.repeat(12)}.txt`, 'text');
  await api.upload(homeFolderId, 'Drawing list.txt', 'text');
  await signIn(page, backend);
  await openPath(page, 'My files');
  await expect(row(page, 'Drawing list.txt')).toBeVisible();
  await goOffline(page, backend);

  await chooseAction(page, 'Drawing list.txt', 'Make available offline');
  await expect(row(page, 'Drawing list.txt')).toContainText('Waiting to download');
  await expect(text(page, 'Waiting for a network')).toBeVisible();
  await uploadFiles(
    page,
    ['keep.txt', 'drop.txt'].map((name) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(name),
    })),
  );
  await expect(text(page, 'Queued until you are online')).toHaveCount(2);
  await chooseAction(page, 'Drawing list.txt', 'Delete');
  await expect(text(page, 'Cannot reach the server. Check your connection.')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'Discard upload of drop.txt').click();
  await button(dialog(page), 'Discard').click();
  await expect(text(page, 'drop.txt')).toBeHidden();
  await goOnline(page, backend);
  await expect(row(page, 'Drawing list.txt')).toHaveAccessibleName(/Available offline$/);
  await expect(row(page, 'keep.txt')).toBeVisible();
  expect((await api.list(homeFolderId)).files).toHaveLength(3);
});

test('a finger pulls the list to refresh, and drags a sheet shut', async ({
  page,
  backend,
  api,
  homeFolderId,
}) => {
  await api.upload(homeFolderId, 'a.txt', 'text');
  // With no pushes, only the pull can bring the second file.
  await page.context().route('**/devices/me/events', () => {});
  await signIn(page, backend);
  await openPath(page, 'My files');
  await button(page, 'Sort').click();
  await swipeDown(page, dialog(page).getByRole('heading'));
  await expect(dialog(page)).toBeHidden();

  await api.upload(homeFolderId, 'b.txt', 'text');
  await swipeDown(page, row(page, 'a.txt'));
  await expectListed(page, ['a.txt', 'b.txt']);
});
