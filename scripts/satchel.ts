import { main } from './lib/commands';
import { runSatchel } from './lib/satchel';

main(() => runSatchel(process.argv.slice(2)));
