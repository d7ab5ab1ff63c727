import { test as base, expect } from '@playwright/test';
import type { Api } from './api';
import { startBackend, type Backend } from './backend';
import { built } from './builds';
import { launchDevice, type Device } from './device';

interface Fixtures {
  /** `test.use({ demo: true })` gives the demo organisation in place of an empty one. */
  demo: boolean;
  backend: Backend;
  /** The member's API, and the id of the member's personal folder. */
  api: Api;
  homeFolderId: string;
  /** The browser behind `page`. After `device.restart()`, use the page that it returns. */
  device: Device;
}

/** Each test has its own server and browser profile, and fails on any of `device.problems`. */
export const test = base.extend<Fixtures, { builds: void }>({
  builds: [
    async ({}, use) => {
      await Promise.all([built('web'), built('backend')]);
      await use();
    },
    { scope: 'worker', timeout: 900_000 },
  ],
  demo: [false, { option: true }],
  backend: async ({ builds: _, demo }, use, info) => {
    const backend = await startBackend({ web: true, demo });
    await use(backend);
    if (info.status !== info.expectedStatus)
      await info.attach('server', { body: backend.output() });
    await backend.dispose();
  },
  api: ({ backend }, use) => use(backend.api()),
  homeFolderId: async ({ api }, use) => use((await api.me()).homeFolderId),
  device: async ({ backend, viewport, locale }, use) => {
    const device = await launchDevice(backend.origin, { viewport, locale });
    await use(device);
    await device.dispose();
    expect(device.problems).toEqual([]);
  },
  context: ({ device }, use) => use(device.context),
  page: ({ device }, use) => use(device.page),
});

export { expect };
