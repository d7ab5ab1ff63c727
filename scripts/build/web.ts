import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { announce, runPackage } from '../lib/commands';
import { filesUnder } from '../lib/files';
import { distFolder, projectFolder } from '../lib/paths';
import { addPdfJs } from './pdf-js';
import { precompress } from './precompress';
import { addServiceWorker } from './service-worker';
import { buildFolder, digest, draftFolder, keepDraft, makeLatest } from './store';
import { addAppIcons, subsetIconFont } from './web-icons';

const sourceFolders = [
  'app',
  'assets/images',
  'contract',
  'plugins',
  'public',
  'scripts/build',
  'src',
];
const settings = ['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'];
const inProject = (name: string) => path.join(projectFolder, name);

async function sourceFiles(): Promise<string[]> {
  const files = await Promise.all(sourceFolders.map(inProject).map(filesUnder));
  return files
    .flat()
    .filter((file) => !/__tests__|\.test\.tsx?$/.test(path.relative(projectFolder, file)));
}

async function sourceKey(): Promise<string> {
  const files = [...settings.map(inProject), ...(await sourceFiles())];
  const contents = await Promise.all(files.map((file) => readFile(file)));
  return digest([...files.map((file) => path.relative(projectFolder, file)), ...contents]);
}

async function exportApp(folder: string) {
  const status = await runPackage('expo', ['export', '--platform', 'web', '--output-dir', folder], {
    stdio: ['ignore', 2, 2],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      BABEL_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  if (status !== 0) throw new Error('The web app could not be built. The cause is above.');
  await rm(path.join(folder, 'metadata.json'));
}

async function buildIfAbsent(): Promise<string> {
  const key = await sourceKey();
  if (existsSync(buildFolder('web', key))) return buildFolder('web', key);

  announce('Building the web app (about a minute the first time)');
  const draft = await draftFolder('web');
  try {
    await exportApp(draft);
    await Promise.all([
      addPdfJs(draft),
      addAppIcons(draft),
      subsetIconFont(draft, await sourceFiles()),
    ]);
    await addServiceWorker(draft);
    await precompress(draft);
    // Sources that were edited meanwhile may be in the build either way, so no key describes it.
    const folder = buildFolder('web', key === (await sourceKey()) ? key : digest([draft]));
    await keepDraft(draft, folder);
    return folder;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** Gives the folder of the web app as the sources now stand. One build runs at a time. */
export async function buildWeb(): Promise<string> {
  const current = buildFolder('web', await sourceKey());
  if (existsSync(current)) return makeLatest('web', current);

  await mkdir(distFolder, { recursive: true });
  const release = await lock(distFolder, {
    lockfilePath: path.join(distFolder, 'web.lock'),
    stale: 30_000,
    retries: { retries: 3600, factor: 1, minTimeout: 500 },
  });
  try {
    return await makeLatest('web', await buildIfAbsent());
  } finally {
    await release();
  }
}
