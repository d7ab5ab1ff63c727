import path from 'node:path';
import { main } from './lib/commands';
import { projectFolder } from './lib/paths';
import { runSatchel } from './lib/satchel';
import { installMissing, previewTools } from './lib/system-packages';

main(async () => {
  // The server runs without these, and says which files it cannot preview.
  await installMissing(previewTools).catch((error: Error) => console.error(error.message));
  const data = path.join(projectFolder, '.data/demo');
  const port = process.env.PORT ?? '4600';
  await runSatchel(['serve', '--demo', '--data', data, '--port', port, ...process.argv.slice(2)]);
});
