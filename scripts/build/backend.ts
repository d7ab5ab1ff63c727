import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { projectFolder } from '../lib/paths';
import { buildFolder, digest, draftFolder, keepDraft, makeLatest } from './store';

/** Bundles an entry, and in turn each worker that it names by `require.resolve('./worker')`. */
async function bundle(entry: string, name: string, bundles: Map<string, string>) {
  const workers = new Map<string, string>();
  const findWorkers: Plugin = {
    name: 'workers',
    setup: (plugin) =>
      plugin.onResolve({ filter: /^\./ }, ({ kind, path: target, resolveDir }) => {
        if (kind !== 'require-resolve') return undefined;
        const source = path.resolve(resolveDir, target);
        const workerName = path.relative(projectFolder, source).split(path.sep).slice(1).join('-');
        workers.set(`${workerName}.js`, source);
        return { path: `./${workerName}.js`, external: true };
      }),
  };
  const { outputFiles } = await build({
    absWorkingDir: projectFolder,
    entryPoints: [entry],
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    write: false,
    logLevel: 'silent',
    plugins: [findWorkers],
  });
  bundles.set(name, outputFiles.map((file) => file.text).join(''));
  for (const [workerName, source] of workers) {
    if (!bundles.has(workerName)) await bundle(source, workerName, bundles);
  }
}

/** Gives the folder that holds `main.js`, the `satchel` command. */
export async function buildBackend(): Promise<string> {
  const bundles = new Map<string, string>();
  await bundle('backend/cli/main.ts', 'main.js', bundles);
  bundles.set('main.js', bundles.get('main.js')!.replace(/^(#!.*\n)?/, '#!/usr/bin/env node\n'));

  const folder = buildFolder('backend', digest([...bundles].sort().flat()));
  if (!existsSync(folder)) {
    const draft = await draftFolder('backend');
    for (const [name, text] of bundles) {
      await writeFile(path.join(draft, name), text, { mode: 0o755 });
    }
    await keepDraft(draft, folder);
  }
  return makeLatest('backend', folder);
}
