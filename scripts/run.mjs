// @ts-check
// Installs the npm packages if any is missing, then runs the TypeScript file that it is given.
// It is JavaScript because it runs before the compiler is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const project = fileURLToPath(new URL('..', import.meta.url));

/** @param {string} file */
const readJson = (file) => JSON.parse(readFileSync(path.join(project, file), 'utf8'));

/** @param {string} message @returns {never} */
function fail(message) {
  console.error(message);
  process.exit(1);
}

function packagesMatchLock() {
  // npm writes this record last, so an interrupted install leaves none.
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(path.join(project, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional }]) =>
      folder === '' || optional || installed[folder]?.version === version,
  );
}

const oldestNode = readJson('package.json').engines.node.replace('>=', '');
if (process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0) {
  fail(`Satchel needs Node.js ${oldestNode} or later, and this is ${process.versions.node}.`);
}

if (!packagesMatchLock()) {
  console.error('» Installing npm packages (about two minutes where SQLite has to be compiled)');
  const verb = existsSync(path.join(project, 'node_modules/.package-lock.json'))
    ? 'install --no-save'
    : 'ci';
  const { status } = spawnSync(`npm ${verb} --include=dev --foreground-scripts --loglevel=error`, {
    cwd: project,
    shell: true,
    // Standard output is left to the command, whose callers may read it.
    stdio: ['ignore', 2, 2],
    env: { JOBS: 'max', ...process.env },
  });
  if (status !== 0) fail('The npm packages could not be installed. The cause is above.');
}

const require = createRequire(import.meta.url);
const script = path.join(project, process.argv[2] ?? fail('Usage: run.mjs SCRIPT [ARGUMENTS]'));
process.argv.splice(1, 2, script);
require('tsx/cjs');
(await import('tsx/esm/api')).register();
// npm moves to the project's folder, but paths in arguments are meant from where it was called.
process.chdir(process.env.INIT_CWD ?? '.');
require(script);
