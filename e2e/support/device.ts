// A browser with a profile on disk, as a user has. Works without Playwright's test runner.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { launchOptions, phoneViewport } from './chromium';

/** Notes each uncaught error, breach of the content policy and request to another origin. */
function watch(context: BrowserContext, origins: () => string[], problems: string[]) {
  context.on('weberror', (event) => {
    problems.push(`Uncaught: ${event.error().stack || event.error().message}`);
  });
  context.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text())) problems.push(message.text());
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (/^(http|ws)s?:$/.test(url.protocol) && !origins().includes(url.origin)) {
      problems.push(`Request to another origin: ${url}`);
    }
  });
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;

export async function launchDevice(origin: string, options: BrowserContextOptions = {}) {
  const profile = await mkdtemp(path.join(tmpdir(), 'satchel-profile-'));
  const problems: string[] = [];
  /** Other origins that a test has started, and sends the browser to. */
  const partners: string[] = [];

  async function launch(offline: boolean) {
    const context = await chromium.launchPersistentContext(profile, {
      ...launchOptions,
      baseURL: origin,
      viewport: phoneViewport,
      locale: 'en-GB',
      offline,
      ...options,
    });
    watch(context, () => [origin, ...partners], problems);
    return { context, page: context.pages()[0] ?? (await context.newPage()) };
  }

  const device = {
    ...(await launch(false)),
    origin,
    profile,
    problems,
    partners,
    /** Ends the browser with no chance to tidy up. */
    async kill() {
      const session = await device.context.browser()!.newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const closed = device.context.waitForEvent('close');
      // Playwright makes the browser the leader of its own process group.
      process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
      await closed;
    },
    /** A cold start on the same profile, with a new `context` and a blank `page`. */
    async restart({ offline = false } = {}) {
      await device.context.close();
      Object.assign(device, await launch(offline));
      return device.page;
    },
    async dispose() {
      await device.context.close();
      await rm(profile, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  return device;
}
