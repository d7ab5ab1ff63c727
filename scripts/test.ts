// `npm test [backend] [postgres] [app] [browser]`
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Argument, program } from 'commander';
import { buildBackend } from './build/backend';
import { buildWeb } from './build/web';
import { main, runPackage, runSteps } from './lib/commands';
import { filesUnder } from './lib/files';
import { runNodeTests } from './lib/node-tests';
import { projectFolder } from './lib/paths';
import { peersFolder } from './lib/programs';
import {
  browser,
  installMissing,
  partners,
  previewTools,
  ps,
  rclone,
  sharedStorage,
} from './lib/system-packages';
import { withSharedStorage } from './partners/shared-storage';

const workers = Math.min(4, availableParallelism());

const usesNoStorage = /^integration\/(hermes|malformed)\//;
/** These start PostgreSQL and the object store themselves. */
const ofSeveralServers = /^integration\/servers\//;

async function backendTests(): Promise<string[]> {
  const folders = ['backend', 'integration'].map((name) => path.join(projectFolder, name));
  const files = (await Promise.all(folders.map(filesUnder))).flat();
  return files
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => path.relative(projectFolder, file));
}

const suites = {
  async backend() {
    await installMissing(partners);
    const files = (await backendTests()).filter((file) => !ofSeveralServers.test(file));
    return runNodeTests(files, workers);
  },
  /** The backend suite again, on PostgreSQL and an object store, with the tests that need them. */
  async postgres() {
    await installMissing([...partners, ...sharedStorage]);
    const files = (await backendTests()).filter((file) => !usesNoStorage.test(file));
    return withSharedStorage((env) => runNodeTests(files, workers, env));
  },
  app: () => runPackage('jest', [`--maxWorkers=${workers}`]),
  async browser() {
    await installMissing([rclone]);
    process.env.SATCHEL_WEB_BUILD = await buildWeb();
    return runPackage('playwright', ['test', `--workers=${workers}`]);
  },
};

main(async () => {
  const all = Object.keys(suites);
  program.addArgument(new Argument('[suites...]').choices(all).default(all)).parse();
  const chosen = program.processedArgs[0] as (keyof typeof suites)[];

  await installMissing([...previewTools, browser, ps]);
  process.env.PATH += path.delimiter + path.join(peersFolder, 'bin');
  process.env.SATCHEL_BACKEND_BUILD = await buildBackend();
  await runSteps(Object.fromEntries(chosen.map((name) => [`${name} tests`, suites[name]])));
  console.log('All tests passed.');
});
