import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { projectFolder } from './paths';

/** Progress goes to standard error, which leaves standard output to results. */
export const announce = (step: string) => console.error(`» ${step}`);

/** Runs a program in the project's folder to its end, passes signals on, and gives its status. */
export async function run(program: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(program, args, { cwd: projectFolder, stdio: 'inherit', ...options });
  let received: NodeJS.Signals | undefined;
  const passOn = (signal: NodeJS.Signals) => child.kill((received = signal));
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
  signals.forEach((signal) => process.on(signal, passOn));
  const [status] = (await once(child, 'exit')) as [number | null];
  signals.forEach((signal) => process.off(signal, passOn));
  if (received) process.exit(status ?? 1);
  return status ?? 1;
}

/** Runs the command of an installed npm package. */
export const runPackage = (command: string, args: string[], options?: SpawnOptions) =>
  run(process.execPath, [path.join(projectFolder, 'node_modules/.bin', command), ...args], options);

/** Runs every step, even after one has failed, and throws if any did. */
export async function runSteps(steps: Record<string, () => Promise<number>>) {
  const failed: string[] = [];
  for (const [name, step] of Object.entries(steps)) {
    announce(name);
    await step().then(
      (status) => status === 0 || failed.push(name),
      (error: Error) => failed.push(`${name} (${error.message})`),
    );
  }
  if (failed.length) throw new Error(`Failed: ${failed.join(', ')}.`);
}

/** Runs a script's body, and turns its failure into a message and an exit status. */
export function main(body: () => Promise<unknown>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
