import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { filesUnder } from '../lib/files';
import { projectFolder } from '../lib/paths';

const namedByContent = /^\/(_expo\/static|assets)\//;
const notPartOfTheApp = /LICENSE|service-worker|\.(br|gz)$/;

async function precacheEntry(webFolder: string, file: string) {
  const address = `/${path.relative(webFolder, file).split(path.sep).join('/')}`;
  const hash = createHash('sha256')
    .update(await readFile(file))
    .digest('base64');
  return {
    url: address === '/index.html' ? '/' : address,
    revision: namedByContent.test(address) ? null : hash.slice(0, 12),
    // Without it, a captive portal's page or another version's file could be stored as ours.
    integrity: `sha256-${hash}`,
  };
}

/** Bundles the service worker with the list of every file now in the folder. */
export async function addServiceWorker(webFolder: string): Promise<void> {
  const entries = await Promise.all(
    (await filesUnder(webFolder))
      .filter((file) => !notPartOfTheApp.test(path.basename(file)))
      .map((file) => precacheEntry(webFolder, file)),
  );
  await build({
    entryPoints: [path.join(projectFolder, 'src/service-worker/main.ts')],
    outfile: path.join(webFolder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(entries), 'process.env.NODE_ENV': '"production"' },
  });
}
