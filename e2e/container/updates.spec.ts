import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { addServiceWorker } from '../../scripts/build/service-worker';
import { filesUnder } from '../../scripts/lib/files';
import * as app from '../support/app';
import { built } from '../support/builds';
import { expect, expectToRead, note, test } from './steps';

const offer = (page: Page) => page.getByText('A new version of Satchel is ready.');
const nextVersionMark = (page: Page) => page.locator('meta[name=next-version]');

/** A copy of the web app whose page differs by one tag. */
async function buildNextVersion(folder: string) {
  const filter = (file: string) => !/\.(br|gz)$/.test(file);
  await cp(await built('web'), folder, { recursive: true, filter });
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', '<meta name="next-version"></head>'));
  await addServiceWorker(folder);
  return folder;
}

test('a new version waits to be accepted, then reloads every tab and keeps the files', async ({
  page,
  backend,
  device,
  keptNote: _,
}, info) => {
  await app.untilInstalled(page);
  const second = await device.context.newPage();
  await second.goto('/');
  await expect(app.button(second, 'Use here')).toBeVisible();
  await backend.stop();
  await backend.start(await buildNextVersion(info.outputPath('next')));

  await page.reload();
  await app.unlock(page);
  await expect(offer(page)).toBeVisible();
  await expect(offer(second)).toBeVisible();
  await expect(nextVersionMark(page)).toHaveCount(0);
  await backend.stop();
  await expectToRead(page, note.name, note.text);

  await app.button(page, 'Update').click();
  await expect(nextVersionMark(page)).toHaveCount(1);
  await expect(nextVersionMark(second)).toHaveCount(1);
  await second.close();
  await page.reload();
  await app.unlock(page);
  await expectToRead(page, note.name, note.text);
  await expect(offer(page)).toHaveCount(0);
});

test('a version that does not arrive as it was built is never used', async ({
  page,
  backend,
  keptNote: _,
}, info) => {
  await app.untilInstalled(page);
  const next = await buildNextVersion(info.outputPath('next'));
  await writeFile(path.join(next, 'index.html'), '<h1>Welcome to the hotel network</h1>');
  await backend.stop();
  await backend.start(next);

  const outcome = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const update = (await registration.update(), registration.installing!);
    await new Promise((resolve) => update.addEventListener('statechange', resolve));
    return update.state;
  });
  expect(outcome).toBe('redundant');

  await app.goOffline(page, backend);
  await page.reload();
  await app.unlock(page);
  await expectToRead(page, note.name, note.text);
});

test('the app can be installed, and offline has all its files and answers only its own addresses', async ({
  page,
  backend,
  context,
}) => {
  await page.goto('/');
  await app.untilInstalled(page);
  const session = await context.newCDPSession(page);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await app.goOffline(page, backend);
  const web = await built('web');
  const addresses = (await filesUnder(web))
    .map((file) => `/${path.relative(web, file)}`)
    .filter((address) => !/\.(br|gz)$|LICENSE|service-worker|index\.html/.test(address));
  const unreachable = await page.evaluate(
    async (all) => {
      const replies = await Promise.allSettled(all.map((address) => fetch(address)));
      return all.filter((_, index) => replies[index]!.status === 'rejected');
    },
    [...addresses, '/health'],
  );
  expect(unreachable).toEqual(['/health']);

  await page.goto('/app/settings');
  await expect(app.heading(page, 'Welcome to Satchel')).toBeVisible();
  await expect(page.goto('/auth/authorize')).rejects.toThrow('ERR_');
});
