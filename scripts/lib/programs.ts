import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import { cacheFolder } from './paths';

/** Where the benchmark installs a peer that needs no administrator. */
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

export function findChromium(): string | undefined {
  return (
    process.env.SATCHEL_CHROMIUM ??
    findProgram('chromium', 'chromium-browser', 'google-chrome', 'Google Chrome', 'Chromium')
  );
}
