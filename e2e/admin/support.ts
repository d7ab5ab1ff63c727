import type { Page } from '@playwright/test';
import { wideViewport } from '../browsing/support';
import { withDevice } from '../collaboration/support';
import { button, signIn } from '../support/app';
import { launchDevice } from '../support/device';
import { expect, test as base } from '../support/fixtures';

/** `adminPage` is a second browser, wide, with the web console open. */
export const test = base.extend<{ adminPage: Page }>({
  adminPage: async ({ backend }, use) =>
    withDevice(await launchDevice(backend.origin, { viewport: wideViewport }), async ({ page }) => {
      await signIn(page, backend, 'admin');
      await button(page.getByRole('navigation'), 'Admin policy').click();
      await use(page);
    }),
});

export const openSection = (page: Page, name: string) =>
  button(page.getByRole('main'), name).click();

export { expect };
