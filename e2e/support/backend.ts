// The real backend as a child process. Free of Playwright, so Jest and scripts use it too.
import { spawn, type ChildProcess } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { endProcess, until, untilListening } from '../../scripts/lib/processes';
import { reservePorts } from '../../scripts/partners/ports';
import { connectApi } from './api';
import { built } from './builds';
import {
  copyOrganisation,
  forEachRole,
  satchel,
  satchelCommand,
  testOrganisation,
  type Role,
} from './organisation';

export interface BackendOptions {
  /** Serves the web app too, building it first if its sources have changed. */
  web?: boolean;
  /** The demo organisation and its files, in place of an empty one with the default policy. */
  demo?: boolean;
  env?: Record<string, string>;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

export async function startBackend({ web = false, demo = false, env }: BackendOptions = {}) {
  const command = await satchelCommand();
  const webFolder = web ? await built('web') : undefined;
  const data = await mkdtemp(path.join(tmpdir(), 'satchel-data-'));
  const copied = demo ? undefined : await copyOrganisation(data);
  const port = (await reservePorts())[0]!;
  const origin = `http://127.0.0.1:${port}`;
  let child: ChildProcess;
  let output = '';

  async function start(folder = webFolder) {
    const args = ['serve', '--data', data, '--port', String(port)];
    if (folder) args.push('--web', folder);
    if (demo) args.push('--demo');
    child = spawn(process.execPath, [command, ...args], {
      // Stopping stands for a lost connection, so it must cut what is running.
      env: { ...process.env, SATCHEL_PREVIEWS: 'on-demand', SATCHEL_SHUTDOWN_SECONDS: '0', ...env },
    });
    for (const stream of [child.stdout, child.stderr])
      stream?.on('data', (text) => (output += text));
    await untilListening(child, port).catch((error: Error) => {
      throw new Error(`${error.message}\n${output}`);
    });
  }

  async function demoAccount(role: Role) {
    const email = `${role}@demo.example`;
    const password = await until(child, () => output.match(`${email}\\s+(\\S+)\\s`)?.[1]);
    return { email, password, token: await satchel(data, 'token', email) };
  }

  await start();
  const accounts = copied ?? (await forEachRole(demoAccount));

  return {
    origin,
    port,
    data,
    organisation: demo ? 'demo' : testOrganisation,
    accounts,
    api: (role: Role = 'member') => connectApi(origin, accounts[role].token),
    satchel: (...args: string[]) => satchel(data, ...args),
    pid: () => child.pid,
    /** All that the server has printed. */
    output: () => output,
    stop: (signal?: NodeJS.Signals) => endProcess(child, signal),
    /** After `stop`: the same port and data, and if given, another build of the web app. */
    start,
    /** Stops the server and deletes its data. */
    async dispose() {
      await endProcess(child);
      await rm(data, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
