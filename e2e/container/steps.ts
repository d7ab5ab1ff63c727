import type { Page } from '@playwright/test';
import { samplePdf } from '../../backend/demo/samples';
import { button, goOffline, heading, keepOffline, openPath, signIn, unlock } from '../support/app';
import type { Backend } from '../support/backend';
import type { Device } from '../support/device';
import { expect, test as base } from '../support/fixtures';
import { storedItems } from '../support/plaintext-scan';
import { viewer } from '../viewers/support/viewer';

export const pdfSaying = (words: string, pages = 1) =>
  samplePdf(
    'Manual',
    Array.from({ length: pages }, (_, index) => ({
      heading: `Chapter ${index + 1}`,
      paragraphs: [words],
    })),
  );

export const note = { name: 'Gate codes.txt', text: 'The north gate opens with 4711.' };

/** Adds `keptNote`: the member is signed in, looks at My files, and has `note` offline. */
export const test = base.extend<{ keptNote: { id: string; version: number; address: string } }>({
  keptNote: async ({ page, backend, api, homeFolderId }, use) => {
    const file = await api.upload(homeFolderId, note.name, note.text);
    await signIn(page, backend);
    await openPath(page, 'My files');
    await keepOffline(page, note.name);
    await use({ ...file, address: `/app/folders/${homeFolderId}/files/${file.id}` });
  },
});

export async function expectToRead(page: Page, name: string, text: string) {
  await openPath(page, name);
  await expect(viewer(page)).toContainText(text);
  await button(viewer(page), 'Back').click();
  await expect(viewer(page)).toBeHidden();
}

/** Stops the server and the browser, starts the browser alone, and unlocks at `address`. */
export async function coldStartOffline(device: Device, backend: Backend, address = '/') {
  await goOffline(device.page, backend);
  const page = await device.restart({ offline: true });
  await page.goto(address);
  await unlock(page);
  return page;
}

/** The sealed records in some areas of the container, or in all. */
export async function sealedRecords(page: Page, areas = '') {
  const place = new RegExp(`^IndexedDB: satchel-shelf/records/(${areas})`);
  return (await storedItems(page)).filter((item) => place.test(item.place));
}

export async function expectWiped(page: Page) {
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => sealedRecords(page)).toEqual([]);
  expect((await storedItems(page)).filter(({ place }) => place.endsWith('/keyring'))).toEqual([]);
}

export async function expectCredentialsDemanded(page: Page) {
  await button(page, 'Sign in').click();
  await expect(page.locator('input[type=password]')).toBeVisible();
}

export async function openSettings(page: Page) {
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
}

export async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

export interface DeviceRecord {
  id: string;
  platform: string;
  compliance: string;
  serial: string | null;
  wipeConfirmedAt: string | null;
}

/** The browser's device record, and what an administrator can do to it. */
export async function administer(backend: Backend) {
  const admin = backend.api('admin');
  const record = async () => {
    const { devices } = await admin.call<{ devices: DeviceRecord[] }>('GET', '/admin/devices');
    return devices.find((device) => device.platform === 'web')!;
  };
  const route = `/admin/devices/${(await record()).id}`;
  return {
    record,
    flag: (reason: string) =>
      admin.call('PUT', `${route}/compliance`, { compliance: 'noncompliant', reason }),
    clear: () =>
      admin.call('PUT', `${route}/compliance`, { compliance: 'compliant', reason: null }),
    wipe: () => admin.call('POST', `${route}/wipe`),
  };
}

export { expect };
