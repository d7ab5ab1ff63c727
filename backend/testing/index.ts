// The real backend, for tests on either side of the API: on an in-memory database, or on
// PostgreSQL and an object store in the run that has them.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Organisation, User } from '../../contract/model';
import { openContext } from '../context';
import type { PolicySettings } from '../directory/policy';
import { createOrganisation, createRepository, createUser } from '../provision';
import { createServer, type ServerOptions } from '../server';
import { issueScriptToken } from '../sign-in/sessions';
import { storedBlobs } from './blobs';
import { clientOf } from './client';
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
export type Account = Awaited<ReturnType<Backend['addUser']>>;

export async function startBackend({ now, listen, ...options }: BackendOptions = {}) {
  process.env.SATCHEL_PREVIEWS ??= 'on-demand';
  const dataDir = await mkdtemp(join(tmpdir(), 'satchel-test-'));
  const shared = await storageOfThisRun();
  const context = await openContext({ ...shared, dataDir, inMemory: true, now });
  const app = await createServer(context, options);
  const origin = listen ? await app.listen({ host: '127.0.0.1', port: 0 }) : 'http://localhost';

  /** A user, their credentials, and a client that holds a script token of theirs. */
  async function addUser(organisation: Organisation, name: string, role?: User['role']) {
    const { id: orgId, code: org } = organisation;
    const email = `${name}@${org}.example`;
    const { user, password } = await createUser(context, { orgId, email, displayName: name, role });
    const token = await issueScriptToken(context, user);
    return { ...user, org, password, token, ...clientOf(app, token) };
  }

  /** An organisation with three users. Only `admin` has a grant on the `company` folder. */
  async function addOrganisation(code = 'acme', policy?: Partial<PolicySettings>) {
    const organisation = await createOrganisation(context, { code, name: code, policy });
    const [admin, editor, member] = await Promise.all([
      addUser(organisation, 'admin', 'admin'),
      addUser(organisation, 'editor'),
      addUser(organisation, 'member'),
    ]);
    const company = await createRepository(context, admin, 'Company');
    return { organisation, admin, editor, member, company };
  }

  async function close() {
    await app.close();
    await context.db.destroy();
    await shared?.release();
    await rm(dataDir, { recursive: true, force: true, maxRetries: 5 });
  }

  const countBlobs = async () => (await storedBlobs(dataDir, shared?.storeUrl)).length;

  return { app, context, origin, countBlobs, addOrganisation, addUser, close };
}
