import type { Page } from '@playwright/test';
import { button, chooseAction, goOffline, openPath, row, signIn, unlock } from '../../support/app';
import { expect, test as base } from '../../support/fixtures';
import { shown } from './viewer';

type Files = Record<string, Uint8Array | string | Promise<Uint8Array>>;

interface Shelf {
  /** Uploads the files to one folder, signs in and shows it. */
  show(files: Files): Promise<void>;
  /** The same, and then keeps the folder offline, stops the server and starts the app afresh. */
  showOffline(files: Files): Promise<void>;
}

export const test = base.extend<Shelf>({
  show: ({ page, backend, api, homeFolderId }, use) =>
    use(async (files) => {
      const { id } = await api.createFolder(homeFolderId, 'Site');
      for (const [name, content] of Object.entries(files))
        await api.upload(id, name, await content);
      await signIn(page, backend);
      await openPath(page, 'My files', 'Site');
    }),
  showOffline: ({ page, backend, show }, use) =>
    use(async (files) => {
      await show(files);
      await button(page, 'Back').click();
      await chooseAction(page, 'Site', 'Make available offline');
      await openPath(page, 'Site');
      for (const name of Object.keys(files)) {
        await expect(row(page, name)).toHaveAccessibleName(/Available offline/, {
          timeout: 120_000,
        });
      }
      await goOffline(page, backend);
      await page.reload();
      await unlock(page);
    }),
});

export const failure = (page: Page) => shown(page, 'viewer-failure');
export { expect };
