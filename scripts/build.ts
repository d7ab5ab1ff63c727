// `npm run build [web] [backend]` prints the folder of each build.
import { Argument, program } from 'commander';
import { buildBackend } from './build/backend';
import { main } from './lib/commands';

const builds = {
  backend: buildBackend,
  web: async () => (await import('./build/web')).buildWeb(),
};
const kinds = Object.keys(builds);

main(async () => {
  program.addArgument(new Argument('[kinds...]').choices(kinds).default(kinds)).parse();
  for (const kind of program.processedArgs[0] as (keyof typeof builds)[]) {
    console.log(await builds[kind]());
  }
});
