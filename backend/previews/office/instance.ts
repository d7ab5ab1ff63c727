import { createHash, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { confine } from '../../programs/confine';
import type { Member } from '../processes/warm-pool';
import { writeProfile } from './profile';
import { service } from './uno';
import { openConnection, type Connection } from './urp-connection';
import { wire } from './urp-values';

export interface OfficeInstance extends Member {
  socketPath: string;
  /** Private to the instance, and deleted with it. */
  folder: string;
}

const connectEveryMs = 25;
/** `.*` stands for every scheme that has no handler of its own, such as `smb`. */
const remoteSchemes = [
  ...['http', 'https', 'ftp', 'webdav', 'webdavs', '.*'],
  ...['vnd.sun.star.webdav', 'vnd.sun.star.webdavs', 'vnd.libreoffice.cmis'],
];

/** LibreOffice chooses the place itself, whatever TMPDIR says. */
const socketNamed = (name: string) => `/tmp/OSL_PIPE_${process.getuid?.()}_${name}`;

/** Where LibreOffice listens for a second start with its profile. Stopping leaves it behind. */
function ownSocketOf(profile: string): string {
  const digest = [...createHash('md5').update(profile, 'utf16le').digest()];
  return socketNamed(`SingleOfficeIPC_${digest.map((byte) => byte.toString(16)).join('')}`);
}

/** Some links escape the profile's settings, such as a style sheet in HTML saved as `.doc`. */
async function forgetProtocols(connection: Connection) {
  const broker = await service(connection, 'ucb.UniversalContentBroker');
  const [noHandler, replacing] = [wire.id(''), wire.boolean(true)];
  for (const scheme of remoteSchemes) {
    const reply = await broker.call(
      'registerContentProvider',
      noHandler,
      wire.string(scheme),
      replacing,
    );
    // Read, or the connection would lose track of the sender's cache.
    reply.object();
  }
}

/** A headless LibreOffice with a profile of its own, listening on a socket only this user can open. */
export function launchOffice(program: string, scratch: string): OfficeInstance {
  const name = `satchel-${randomUUID()}`;
  const folder = join(scratch, name);
  const profile = pathToFileURL(folder).href;
  const socketPath = socketNamed(name);
  writeProfile(folder);
  const office = confine(
    [
      program,
      `-env:UserInstallation=${profile}`,
      // Run by root, it would make the system's own cache private, and so fail for every other user.
      `-env:UNO_SHARED_PACKAGES_CACHE=${profile}/shared-extensions`,
      `--accept=pipe,name=${name};urp;`,
      ...['--headless', '--invisible', '--nodefault', '--nologo', '--norestore', '--nolockcheck'],
    ],
    // A thread for each core of a large machine would use up the memory cap in stacks.
    { env: { TMPDIR: folder, SAL_DISABLE_OPENCL: '1', MAX_CONCURRENCY: '4' } },
  );
  let alive = true;
  const tidied = office.exited.then(async () => {
    alive = false;
    const everything = { force: true, recursive: true, maxRetries: 10 };
    const leftovers = [socketPath, ownSocketOf(profile), folder];
    await Promise.allSettled(leftovers.map((path) => rm(path, everything)));
  });

  async function listening() {
    while (alive) {
      const connection = await openConnection(socketPath).catch(() => sleep(connectEveryMs, null));
      if (connection) return forgetProtocols(connection).finally(connection.close);
    }
    throw new Error('LibreOffice exited at start.');
  }

  return {
    ...office,
    socketPath,
    folder,
    ready: listening(),
    stop: () => office.stop().then(() => tidied),
  };
}
