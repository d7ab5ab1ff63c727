// `npm test [backend] [app] [browser]`
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Argument, program } from 'commander';
import { buildBackend } from './build/backend';
import { buildWeb } from './build/web';
import { main, run, runPackage, runSteps } from './lib/commands';
import { filesUnder } from './lib/files';
import { projectFolder } from './lib/paths';
import { browser, installMissing, previewTools, ps } from './lib/system-packages';

const workers = Math.min(4, availableParallelism());

const suites = {
  async backend() {
    const folders = ['backend', 'integration'].map((name) => path.join(projectFolder, name));
    const files = (await Promise.all(folders.map(filesUnder))).flat();
    return run(process.execPath, [
      ...['--import', 'tsx', '--test', '--test-reporter=spec', `--test-concurrency=${workers}`],
      ...files.filter((file) => file.endsWith('.test.ts')),
    ]);
  },
  app: () => runPackage('jest', [`--maxWorkers=${workers}`]),
  async browser() {
    process.env.SATCHEL_WEB_BUILD = await buildWeb();
    return runPackage('playwright', ['test', `--workers=${workers}`]);
  },
};

main(async () => {
  const all = Object.keys(suites);
  program.addArgument(new Argument('[suites...]').choices(all).default(all)).parse();
  const chosen = program.processedArgs[0] as (keyof typeof suites)[];

  await installMissing([...previewTools, browser, ps]);
  process.env.SATCHEL_BACKEND_BUILD = await buildBackend();
  await runSteps(Object.fromEntries(chosen.map((name) => [`${name} tests`, suites[name]])));
  console.log('All tests passed.');
});
