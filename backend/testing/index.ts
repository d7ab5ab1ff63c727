// The real backend, for tests on either side of the API: on an in-memory database, or on
// PostgreSQL and an object store in the run that has them.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openContext } from '../context';
import { createServer, type ServerOptions } from '../server';
import { storedBlobs } from './blobs';
import { provisioner } from './organisations';
import { storageOfThisRun } from './shared-storage';

export { clientOf, creationHeaders, tusHeaders, type Client } from './client';
export { addBareFiles } from './many-files';
export { authorizeUrl, obtainCode, signIn, submitSignIn } from './sign-in';

export interface BackendOptions extends ServerOptions {
  now?: () => number;
  /** Also listens on a free loopback port, whose address is `origin`. */
  listen?: boolean;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

export async function startBackend({ now, listen, ...options }: BackendOptions = {}) {
  process.env.SATCHEL_PREVIEWS ??= 'on-demand';
  const dataDir = await mkdtemp(join(tmpdir(), 'satchel-test-'));
  const shared = await storageOfThisRun();
  const context = await openContext({ ...shared, dataDir, inMemory: true, now });
  const app = await createServer(context, options);
  const origin = listen ? await app.listen({ host: '127.0.0.1', port: 0 }) : 'http://localhost';

  async function close() {
    await app.close();
    await context.db.destroy();
    await shared?.release();
    await rm(dataDir, { recursive: true, force: true, maxRetries: 5 });
  }

  const countBlobs = async () => (await storedBlobs(dataDir, shared?.storeUrl)).length;

  return { app, context, origin, countBlobs, ...provisioner(context, app), close };
}
