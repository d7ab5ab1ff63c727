// The built `satchel` command in processes of its own, on either kind of storage.
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { request, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import { promisify } from 'node:util';
import { openContext } from '../../backend/context';
import type { Api } from '../../backend/http/api';
import { secretKeyFile } from '../../backend/secrets';
import { clientOf } from '../../backend/testing';
import { provisioner } from '../../backend/testing/organisations';
import { reserveStorage } from '../../backend/testing/shared-storage';
import { satchelCommand } from '../../e2e/support/organisation';
import { endProcess, until } from '../../scripts/lib/processes';
import { reservePorts } from '../../scripts/partners/ports';
import type { SharedStorage } from '../../scripts/partners/shared-storage';

interface Injected {
  method: string;
  url: string;
  payload?: object | string;
  headers?: OutgoingHttpHeaders;
}

/** Stands where the test clients expect a server in this process, and goes over HTTP. */
function remoteApp(origin: string): Api {
  async function inject({ method, url, payload, headers }: Injected) {
    const isJson = typeof payload === 'object' && !Buffer.isBuffer(payload);
    const all = { ...(isJson && { 'content-type': 'application/json' }), ...headers };
    const reply = await new Promise<IncomingMessage>((resolve, reject) =>
      request(new URL(url, origin), { method, headers: all, agent: false }, resolve)
        .on('error', reject)
        .end(isJson ? JSON.stringify(payload) : payload),
    );
    const rawPayload = await buffer(reply);
    const body = String(rawPayload);
    const { statusCode } = reply;
    return { statusCode, headers: reply.headers, rawPayload, body, json: () => JSON.parse(body) };
  }
  return { inject } as unknown as Api;
}

export type Installation = Awaited<ReturnType<typeof install>>;

/** Empty storage: a folder, or with `partners` a database and a part of the bucket. */
export async function install(t: TestContext, partners?: SharedStorage, secretKey?: string) {
  const [command, folder] = [await satchelCommand(), await mkdtemp(join(tmpdir(), 'satchel-'))];
  const reserved = partners && (await reserveStorage(partners.postgres.url, partners.store.url));
  const shared = reserved && { ...reserved, secretKey: secretKey ?? reserved.secretKey };
  const dataDir = join(folder, 'data');
  const env = {
    ...process.env,
    SATCHEL_PREVIEWS: 'on-demand',
    SATCHEL_DATABASE_URL: shared?.databaseUrl,
    SATCHEL_STORE_URL: shared?.storeUrl,
    SATCHEL_SECRET_KEY: shared?.secretKey,
  };
  const endings: (() => Promise<unknown>)[] = [];
  t.after(async () => {
    await Promise.all(endings.map((end) => end()));
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  });

  /** A server that has yet to be started. It keeps its port through restarts. */
  async function addNode(wantedPort?: number) {
    const port = wantedPort ?? (await reservePorts())[0]!;
    const data = shared ? join(folder, `node-${port}`) : dataDir;
    const origin = `http://127.0.0.1:${port}`;
    const app = remoteApp(origin);
    let child: ChildProcess | undefined;
    const kill = async () => child && endProcess(child, 'SIGKILL');
    endings.push(kill);

    async function start(wrapper: string[] = []) {
      const serve = [process.execPath, command, 'serve', '--data', data, '--port', String(port)];
      const [program = '', ...args] = [...wrapper, ...serve];
      let output = '';
      child = spawn(program, args, { env });
      for (const stream of [child.stdout, child.stderr]) {
        stream?.on('data', (text) => (output = (output + text).slice(-100_000)));
      }
      await until(child, () => output.includes('Satchel is at')).catch((error: Error) => {
        throw new Error(`${error.message}\n${output}`);
      });
    }

    const as = ({ token }: { token?: string }) => clientOf(app, token);
    return { origin, port, data, app, as, start, kill, pid: () => child?.pid };
  }

  /** The same storage, opened in this process. */
  async function open() {
    const context = await openContext({ ...shared, dataDir });
    endings.push(() => context.db.destroy());
    return context;
  }

  return {
    folder,
    dataDir,
    shared,
    secretKey: async () => shared?.secretKey ?? readFile(secretKeyFile(dataDir), 'utf8'),
    addNode,
    open,
    async addOrganisation({ app }: { app: Api }, code?: string) {
      const context = await open();
      return provisioner(context, app)
        .addOrganisation(code)
        .finally(() => context.db.destroy());
    },
    satchel: (args: string[], extra: NodeJS.ProcessEnv = {}) =>
      promisify(execFile)(process.execPath, [command, ...args, '--data', dataDir], {
        env: { ...env, ...extra },
      }),
  };
}
