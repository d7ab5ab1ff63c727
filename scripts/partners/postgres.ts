import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { findPostgres } from '../lib/programs';
import { reservePorts } from './ports';
import { startRestartable } from './restartable';

const execute = promisify(execFile);

/** PostgreSQL refuses to run as root. */
async function ordinaryUser(): Promise<{ uid?: number; gid?: number }> {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (flag: string) => Number((await execute('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function answers(url: string): Promise<boolean> {
  const client = new Client(url).on('error', () => undefined);
  return client.connect().then(
    () => client.end().then(() => true),
    () => false,
  );
}

/** A new, empty server on loopback. */
export async function startPostgres() {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed. `npm test` installs it.');
  const folder = await mkdtemp(path.join(tmpdir(), 'satchel-postgres-'));
  const [data, passwordFile] = [path.join(folder, 'data'), path.join(folder, 'password')];
  const password = randomBytes(16).toString('hex');
  const user = await ordinaryUser();
  await writeFile(passwordFile, password);
  for (const each of [folder, passwordFile]) await chown(each, user.uid ?? -1, user.gid ?? -1);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  const initdb = path.join(programs, 'initdb');
  // Most databases sort by a language's rules, which Satchel's order must not depend on.
  const hasIcu = (await execute(initdb, ['--help'])).stdout.includes('--icu-locale');
  const collation = hasIcu ? ['--locale-provider=icu', '--icu-locale=en'] : [];
  await execute(
    initdb,
    [
      ...['-D', data, '-U', 'satchel', '--pwfile', passwordFile, '--auth=password', '--no-sync'],
      ...['--encoding=UTF8', '--locale=C', ...collation],
    ],
    options,
  );

  const [port] = await reservePorts();
  const url = `postgres://satchel:${password}@127.0.0.1:${port}/postgres`;
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 400,
    // Only a loss of power could show the difference.
    fsync: 'off',
    dynamic_shared_memory_type: 'mmap',
  };
  const args = Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  const server = await startRestartable({
    folder,
    launch: () => spawn(path.join(programs, 'postgres'), ['-D', data, ...args], options),
    isReady: () => answers(url),
    // As in a crash: connections are cut, and the next start recovers from the log.
    stopSignal: 'SIGQUIT',
  });
  return { url, ...server };
}
