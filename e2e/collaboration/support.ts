import type { Page } from '@playwright/test';
import { signIn } from '../support/app';
import { launchOptions } from '../support/chromium';
import { launchDevice, type Device } from '../support/device';
import { expect, test as base } from '../support/fixtures';

const args = [
  ...launchOptions.args,
  '--use-fake-device-for-media-stream',
  '--deny-permission-prompts',
];

/** `page` has a made-up camera and microphone, which are refused until the test allows them. */
export const cameraTest = base.extend({
  device: async ({ backend, viewport, locale }, use) => {
    const options = { viewport, locale, args };
    await withDevice(await launchDevice(backend.origin, options), use);
  },
});

/** `editorPage` is a second browser, in which the editor is signed in. */
export const test = base.extend<{ editorPage: Page }>({
  editorPage: async ({ backend }, use) =>
    withDevice(await launchDevice(backend.origin), async ({ page }) => {
      await signIn(page, backend, 'editor');
      await use(page);
    }),
});

export async function withDevice(device: Device, task: (device: Device) => Promise<void>) {
  await task(device);
  await device.dispose();
  expect(device.problems).toEqual([]);
}

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const matching = (page: Page, name: RegExp) => page.getByRole('button', { name });
export { expect };
