// `node --import tsx scripts/with-partners.ts COMMAND...` runs tests on PostgreSQL and S3.
import { main, run } from './lib/commands';
import { withSharedStorage } from './partners/shared-storage';

main(async () => {
  const [program = '', ...args] = process.argv.slice(2);
  process.exitCode = await withSharedStorage((env) => run(program, args, { env }));
});
