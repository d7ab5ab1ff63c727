import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { build } from 'esbuild';
import { startEchoServer } from '../../testing/echo-server';
import { platformContract } from '../../testing/platform-contract';
import { launchDevice } from '../support/device';
import { newMarker, scanDisk } from '../support/plaintext-scan';

const test = base.extend({
  origin: [
    async ({}, use) => {
      const { outputFiles } = await build({
        entryPoints: ['page.ts', '../../src/platform/hashing-worker.ts'],
        absWorkingDir: __dirname,
        outdir: 'bundles',
        resolveExtensions: ['.web.ts', '.ts', '.js'],
        bundle: true,
        write: false,
      });
      const server = await startEchoServer(({ url, method }, reply) => {
        const script = outputFiles.find((file) => url.endsWith(path.parse(file.path).name));
        if (script)
          return reply.writeHead(200, { 'content-type': 'text/javascript' }).end(script.contents);
        if (method === 'POST')
          return reply.writeHead(303, { location: '/app/signed-in?code=1' }).end();
        const body =
          url === '/sign-in'
            ? '<form method="post"><button>Go</button></form>'
            : '<script src="/page"></script>';
        reply.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(body);
      });
      await use(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, use) => use(origin),
  // With a profile on disk, where the default context keeps everything in memory.
  device: async ({ origin }, use) => {
    const device = await launchDevice(origin);
    await device.page.goto('/app/');
    await use(device);
    await device.dispose();
  },
});

for (const name of Object.keys(platformContract)) {
  test(name, async ({ page }) => {
    await page.goto('/app/');
    await page.evaluate((check) => window.platformContract[check](platform, location.origin), name);
  });
}

test('a hashing worker that does not load is an error, and is tried again', async ({ page }) => {
  await page.goto('/app/');
  const digest = () => page.evaluate(async () => (await platform.crypto.startSha256()).hex());
  await page.route('**/hashing-worker', (route) => route.abort(), { times: 1 });
  await expect(digest()).rejects.toThrow('could not be loaded');
  expect(await digest()).toMatch(/^e3b0c442/);
});

test('what was acknowledged survives a kill', async ({ device }) => {
  await device.page.evaluate(async () => {
    await platform.shelf.put('index', [{ name: 'a', segment: 0, bytes: Uint8Array.of(7) }]);
    await platform.secrets.set('failures', '9');
  });
  await device.kill();
  const page = await device.restart();
  await page.goto('/app/');
  const read = async () => [
    [...(await platform.shelf.get('index', 'a', 0))],
    await platform.secrets.get('failures'),
  ];
  expect(await page.evaluate(read)).toEqual([[7], '9']);
});

test('a replaced or removed secret does not stay in the profile', async ({ device }) => {
  const [replaced, removed, kept] = [newMarker(), newMarker(), newMarker()];
  await device.page.evaluate(
    async ([replaced, removed, kept]) => {
      await platform.secrets.set('key', replaced);
      await platform.secrets.set('other', removed);
      await Promise.all([platform.secrets.get('key'), platform.secrets.get('other')]);
      await platform.secrets.set('key', kept);
      await platform.secrets.remove('other');
    },
    [replaced, removed, kept],
  );
  // The browser deletes the file of a value that was read once the page has let go of it.
  const left = () =>
    device.page.requestGC().then(() => scanDisk(device.profile, [replaced, removed]));
  await expect.poll(left).toEqual([]);
  expect(await scanDisk(device.profile, [kept])).not.toEqual([]);
});

test('a full quota is named, and the old record stays', async ({ device, origin }) => {
  const session = await device.context.newCDPSession(device.page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 2 ** 20 });
  const outcome = await device.page.evaluate(async () => {
    const put = (length) =>
      platform.shelf.put('offline', [
        { name: 'a', segment: 0, bytes: platform.crypto.random(length) },
      ]);
    await put(10);
    const code = await put(2 ** 22).catch((error) => error.code);
    return [code, (await platform.shelf.get('offline', 'a', 0)).length];
  });
  expect(outcome).toEqual(['storage_full', 10]);
});

test('a second tab gets the container only by insisting, after the first has left', async ({
  context,
}) => {
  const [first, second] = [await context.newPage(), await context.newPage()];
  const claim = (page, insist) =>
    page.evaluate((insist) => {
      const leave = () => new Promise((resolve) => (window.finishLeaving = resolve));
      return platform.tenancy.claim({ insist, leave });
    }, insist);
  await Promise.all([first.goto('/app/'), second.goto('/app/')]);
  expect([await claim(first, false), await claim(first, false)]).toEqual([true, true]);
  expect(await claim(second, false)).toBe(false);

  const takeOver = claim(second, true);
  await first.waitForFunction(() => 'finishLeaving' in window);
  expect((await first.evaluate(() => navigator.locks.query())).pending).toHaveLength(1);
  await first.evaluate(() => finishLeaving());
  expect(await takeOver).toBe(true);
  expect(await claim(first, false)).toBe(false);

  await second.reload();
  expect(await claim(second, false)).toBe(true);
});

test('sign-in comes back to the page it left, once, with no dead page behind it', async ({
  page,
}) => {
  await page.goto('/before');
  await page.goto('/app/folder/1');
  await page.evaluate(() => void platform.signInWindow.open('/sign-in'));
  await page.getByRole('button').click();
  // The page that takes the redirect has this address too, until it has gone back.
  await page.waitForFunction(() => navigation.canGoForward && 'platform' in window);
  await expect(page).toHaveURL('/app/folder/1');
  const take = () => page.evaluate(() => platform.signInWindow.takeRedirect());
  expect([await take(), await take()]).toEqual([expect.stringMatching(/signed-in\?code=1$/), null]);
  await page.goBack();
  await expect(page).toHaveURL('/before');
});

test('a redirect that lands in another tab is taken out of the address', async ({ page }) => {
  await page.goto('/app/signed-in?code=2');
  await expect(page).toHaveURL('/app/');
  expect(await page.evaluate(() => platform.signInWindow.takeRedirect())).toContain('code=2');
});

test('losing and regaining the network is reported', async ({ page, context }) => {
  await page.goto('/app/');
  await page.evaluate(() => {
    window.heard = [];
    platform.surroundings.onConnection((connection) => heard.push(connection));
  });
  await context.setOffline(true);
  await page.waitForFunction(() => heard.length === 1);
  await context.setOffline(false);
  await expect.poll(() => page.evaluate(() => heard)).toEqual(['none', 'unmetered']);
});

test('a dropped file is read in ranges, and a dropped folder is unreadable', async ({ page }) => {
  await page.goto('/app/');
  await page.evaluate(() => {
    document.documentElement.style.height = '100%';
    watchDrops(document.documentElement, {
      onHover() {},
      onDrop: (files) => (window.dropped = files),
    });
  });
  const session = await page.context().newCDPSession(page);
  const data = {
    items: [],
    files: [path.join(__dirname, 'page.ts'), __dirname],
    dragOperationsMask: 1,
  };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', { type, x: 20, y: 20, data });
  }
  await page.waitForFunction(() => 'dropped' in window);
  const read = () =>
    Promise.all(
      dropped.map((file) =>
        file.read(3, 9).then(
          (bytes) => new TextDecoder().decode(bytes),
          (error) => error.code,
        ),
      ),
    );
  expect(await page.evaluate(read)).toEqual(['The entry', 'file_unreadable']);
});
