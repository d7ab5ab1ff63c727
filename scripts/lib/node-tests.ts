import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { announce, run } from './commands';
import { projectFolder } from './paths';

const failedFilesReporter = path.join(projectFolder, 'scripts/lib/failed-files-reporter.mjs');

/** Runs test files with `node:test`, and gives its status and the files that failed. */
async function runOnce(files: string[], workers: number, env: NodeJS.ProcessEnv) {
  const folder = await mkdtemp(path.join(tmpdir(), 'satchel-tests-'));
  const list = path.join(folder, 'failed');
  const reporters = [
    ['spec', 'stdout'],
    [failedFilesReporter, list],
  ].flatMap(([name, to]) => [`--test-reporter=${name}`, `--test-reporter-destination=${to}`]);
  const options = ['--import', 'tsx', '--test', `--test-concurrency=${workers}`, ...reporters];
  try {
    const status = await run(process.execPath, [...options, ...files], { env });
    const report = await readFile(list, 'utf8');
    // A run that was cut short cannot say which files would have failed.
    const failures = new Set(report.endsWith('\n\n') ? report.trim().split('\n') : []);
    return { status, failed: [...failures].map((file) => path.relative(projectFolder, file)) };
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** With `CI` set, the files that failed run once more, and are named again as the process ends. */
export async function runNodeTests(files: string[], workers: number, env = process.env) {
  const { status, failed } = await runOnce(files, workers, env);
  // A failure that belongs to none of the files could not be run again.
  const mayRetry = env.CI && failed.length > 0 && failed.every((file) => files.includes(file));
  if (!mayRetry) return status;
  announce(`second try: ${failed.join(' ')}`);
  process.once('exit', () => announce(`Failed at the first try: ${failed.join(' ')}`));
  return (await runOnce(failed, 1, env)).status;
}
