// `npm run corpus -- DIR`
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import { main } from './lib/commands';
import { browser, installMissing, previewTools } from './lib/system-packages';

main(async () => {
  program
    .description('Opens every file under DIR in the real app, online and then offline.')
    .argument('<DIR>', 'a folder of files, checked against its expected.tsv if it has one')
    .parse();
  const folder = path.resolve(program.args[0]!);
  if (!(await stat(folder).catch(() => null))?.isDirectory()) {
    throw new Error(`${folder} is not a folder.`);
  }
  await installMissing([...previewTools, browser]);
  // Only now, since it looks for the browser as it loads.
  const { checkFolder } = await import('./corpus/check-folder');
  if (!(await checkFolder(folder))) process.exitCode = 1;
});
