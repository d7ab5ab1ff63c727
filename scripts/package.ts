// Fills `dist/package`, which is what npm packs: it leaves out links, such as `dist/web`.
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildBackend } from './build/backend';
import { buildWeb } from './build/web';
import { main } from './lib/commands';
import { distFolder } from './lib/paths';

main(async () => {
  const folder = path.join(distFolder, 'package');
  const builds = { backend: await buildBackend(), web: await buildWeb() };
  await rm(folder, { recursive: true, force: true });
  for (const [kind, build] of Object.entries(builds)) {
    await cp(build, path.join(folder, kind), { recursive: true });
  }
});
