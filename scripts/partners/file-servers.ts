// Real file servers on loopback, for tests: rclone's WebDAV, and Samba with signing required.
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createConnection } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { reservePorts } from './ports';
import { findProgram } from '../lib/programs';

export type Protocol = 'webdav' | 'smb';

interface Setup {
  home: string;
  folder: string;
  port: number;
  password: string;
  /** rclone then misses outside changes, but without it a listing costs the square of its length. */
  cached: boolean;
  /** Samba sends interim answers when it is busy, as it does by default. */
  interim: boolean;
}

function requireProgram(...names: string[]): string {
  const program = findProgram(...names);
  if (!program) throw new Error(`${names.at(-1)} is not installed. \`npm test\` installs it.`);
  return program;
}

const rclone = () => process.env.SATCHEL_RCLONE ?? requireProgram('rclone');

async function webdav({ folder, port, password, cached }: Setup) {
  const username = 'satchel';
  const args = ['serve', 'webdav', folder, '--addr', `127.0.0.1:${port}`, '--baseurl', '/dav'];
  const env = { ...process.env, RCLONE_USER: username, RCLONE_PASS: password };
  return {
    username,
    baseUrl: `http://127.0.0.1:${port}/dav`,
    launch: () =>
      spawn(rclone(), [...args, '--dir-cache-time', cached ? '1h' : '0', '--config', '/dev/null'], {
        env,
        stdio: 'ignore',
        detached: true,
      }),
  };
}

async function smb({ home, folder, port, password, interim }: Setup) {
  const { username } = userInfo();
  const config = join(home, 'smb.conf');
  const folders = ['private dir', 'ncalrpc dir', 'lock directory', 'state directory'];
  await writeFile(
    config,
    `[global]
${[...folders, 'cache directory', 'pid directory'].map((name) => `${name} = ${home}`).join('\n')}
log file = ${home}/log
interfaces = 127.0.0.1
bind interfaces only = yes
smb ports = ${port}
server role = standalone server
server signing = mandatory
server min protocol = SMB2
disable netbios = yes
load printers = no
[files]
path = ${folder}
read only = no
${interim ? '' : 'aio read size = 0\naio write size = 0'}
`,
  );
  execFileSync(requireProgram('pdbedit'), ['-s', config, '-a', '-t', '-u', username], {
    input: `${password}\n${password}\n`,
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  const smbd = requireProgram('samba-dot-org-smbd', 'smbd');
  return {
    username,
    baseUrl: `smb://127.0.0.1:${port}/files`,
    launch: () =>
      spawn(smbd, ['-F', '--no-process-group', '-s', config, '-l', home], {
        stdio: ['ignore', 'ignore', 'ignore'],
        detached: true,
      }),
  };
}

async function accepts(port: number): Promise<boolean> {
  const socket = createConnection(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(Boolean, () => false)
    .finally(() => socket.destroy());
}

/** Serves a new, empty `folder`. `connection` is what an administrator would type. */
export async function startFileServer(
  protocol: Protocol,
  { cached = false, interim = false } = {},
) {
  process.env.SATCHEL_RCLONE = rclone();
  const home = await mkdtemp(join(tmpdir(), 'satchel-source-'));
  const folder = join(home, 'served');
  await mkdir(folder);
  const port = (await reservePorts())[0]!;
  const password = `pä$$ "${randomBytes(9).toString('hex')}"`;
  const { launch, ...account } = await { webdav, smb }[protocol]({
    home,
    folder,
    port,
    password,
    cached,
    interim,
  });
  let child: ChildProcess | undefined;

  /** To its whole group, since Samba serves each connection from a process of its own. */
  const signal = (name: NodeJS.Signals) => void (child && process.kill(-child.pid!, name));
  const kill = () => signal('SIGKILL');

  async function start() {
    child = launch();
    process.once('exit', kill);
    while (!(await accepts(port))) {
      if (child.exitCode !== null) throw new Error(`The ${protocol} server did not start.`);
      await sleep(20);
    }
  }

  async function stop() {
    process.off('exit', kill);
    if (!child) return;
    kill();
    await once(child, 'exit');
    child = undefined;
  }

  await start();
  return {
    folder,
    port,
    connection: { ...account, password },
    start,
    stop,
    /** It still accepts connections, and then says nothing. */
    freeze: () => signal('SIGSTOP'),
    thaw: () => signal('SIGCONT'),
    /** Writes a file as somebody outside Satchel would. */
    async put(path: string, content: string | Uint8Array = path) {
      await mkdir(dirname(join(folder, path)), { recursive: true });
      await writeFile(join(folder, path), content);
    },
    close: () => stop().then(() => rm(home, { recursive: true, force: true, maxRetries: 5 })),
  };
}
