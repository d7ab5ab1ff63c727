import path from 'node:path';
import { buildBackend } from '../build/backend';
import { run } from './commands';

/** Builds what the `satchel` command needs for these arguments, and runs it. */
export async function runSatchel(args: string[]): Promise<void> {
  if (args[0] === 'serve') await (await import('../build/web')).buildWeb();
  const command = path.join(await buildBackend(), 'main.js');
  process.exitCode = await run(process.execPath, [command, ...args], { cwd: process.cwd() });
}
