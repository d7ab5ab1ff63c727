// rclone speaks SMB for us. Each repository gets one process, driven through its HTTP interface.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { SatchelError } from '../../../contract/errors';
import { confine } from '../../programs/confine';
import { findProgram } from '../../programs/find-program';
import { createHttpClient } from './http';
import type { Route } from './source';

/** The name of the one remote that the process knows. */
export const remote = 'source:';

const flags = [
  ...['rcd', '--rc-serve', '--rc-addr', '127.0.0.1:0', '--config', '/dev/null'],
  // Retrying a wrong password would lock the account.
  ...['--retries', '1', '--low-level-retries', '1', '--contimeout', '10s', '--timeout', '2m'],
  ...['--rc-job-expire-duration', '1s', '--rc-job-expire-interval', '2s'],
];

const missing = (detail: string) =>
  new SatchelError('repository_tool_missing', `SMB needs rclone 1.60 or later: ${detail}.`);

/** rclone takes a password only in its own disguise. */
async function obscured(program: string, password: string): Promise<string> {
  if (password === '') return '';
  const child = spawn(program, ['obscure', '-'], {
    env: { NODE_ENV: 'production' },
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  child.stdin.on('error', () => {}).end(`${password}\n`);
  const [output, [code]] = await Promise.all([text(child.stdout), once(child, 'close')]);
  if (code !== 0) throw missing('it did not run');
  return output.trim();
}

export function accountOf(username: string) {
  const [, domain = 'WORKGROUP', user] = /^(?:([^\\]*)\\)?([^]*)$/.exec(username)!;
  return { domain, user: user || 'guest' };
}

export async function startRclone({ via, username, password }: Route) {
  const program = findProgram('rclone', process.env.SATCHEL_RCLONE);
  if (!program) throw missing('it is not on PATH, and SATCHEL_RCLONE does not name it');
  const { domain, user } = accountOf(username);
  const login = { username: 'satchel', password: randomBytes(24).toString('hex') };
  // Secrets go in the environment, which other users cannot read, unlike a command line.
  const env = {
    RCLONE_RC_USER: login.username,
    RCLONE_RC_PASS: login.password,
    RCLONE_CONFIG_SOURCE_TYPE: 'smb',
    RCLONE_CONFIG_SOURCE_HOST: via.host.includes(':') ? `[${via.host}]` : via.host,
    RCLONE_CONFIG_SOURCE_PORT: String(via.port),
    RCLONE_CONFIG_SOURCE_DOMAIN: domain,
    RCLONE_CONFIG_SOURCE_USER: user,
    RCLONE_CONFIG_SOURCE_PASS: await obscured(program, password),
    RCLONE_CONFIG_SOURCE_IDLE_TIMEOUT: '20s',
    // rclone's own internal spelling, so that it maps no character of a name to another.
    RCLONE_CONFIG_SOURCE_ENCODING: 'Slash,Ctl,Del,Dot',
  };
  const running = confine([program, ...flags], { env, network: true, stdio: ['ignore', 'pipe'] });
  const port = await new Promise<number>((resolve, reject) => {
    // The rest of its log names files, and is dropped.
    createInterface(running.child.stderr!).on('line', (line) => {
      const found = /Serving remote control on \[?http:\/\/127\.0\.0\.1:(\d+)/.exec(line);
      if (found) resolve(Number(found[1]));
    });
    void running.exited.then(() => reject(missing('it did not start')));
  });
  const address = new URL(`http://127.0.0.1:${port}`);
  const client = createHttpClient({ ...login, address, via: { host: address.hostname, port } });
  let alive = true;
  void running.exited.then(() => (alive = false));

  return {
    send: client.send,
    isAlive: () => alive,
    async stop() {
      client.close();
      await running.stop();
    },
  };
}

export type Rclone = Awaited<ReturnType<typeof startRclone>>;
