import { accessSync, constants, existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { cacheFolder } from './paths';

/** Where conda-forge's programs are installed, which needs no administrator. */
export const peersFolder = path.join(cacheFolder, 'peers');

const folders = [
  ...(process.env.PATH ?? '').split(path.delimiter),
  path.join(peersFolder, 'bin'),
  '/usr/sbin',
  '/Applications/LibreOffice.app/Contents/MacOS',
  '/Applications/Chromium.app/Contents/MacOS',
  '/Applications/Google Chrome.app/Contents/MacOS',
];

function isExecutable(file: string): boolean {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** The full path of the first of these programs that is installed. */
export function findProgram(...names: string[]): string | undefined {
  return names
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find(isExecutable);
}

/** The folder of PostgreSQL's server programs, which neither Debian nor Homebrew puts on the PATH. */
export function findPostgres(): string | undefined {
  const versions = ['/usr/lib/postgresql', '/opt/homebrew/opt', '/usr/local/opt']
    .filter((parent) => existsSync(parent))
    .flatMap((parent) => readdirSync(parent).map((name) => path.join(parent, name)))
    .filter((folder) => folder.includes('postgresql'))
    .reverse();
  const initdb =
    versions.map((folder) => path.join(folder, 'bin/initdb')).find(isExecutable) ??
    findProgram('initdb');
  return initdb && path.dirname(realpathSync(initdb));
}

export function findChromium(): string | undefined {
  return (
    process.env.SATCHEL_CHROMIUM ??
    findProgram('chromium', 'chromium-browser', 'google-chrome', 'Google Chrome', 'Chromium')
  );
}
