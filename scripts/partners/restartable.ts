import type { ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { endProcess, until } from '../lib/processes';

interface Server {
  /** Holds its data, and is deleted with it. */
  folder: string;
  launch(): ChildProcess;
  isReady(): Promise<unknown>;
  stopSignal: NodeJS.Signals;
}

/** Starts a server that a test may stop, and start again on the same data. */
export async function startRestartable({ folder, launch, isReady, stopSignal }: Server) {
  let child: ChildProcess;
  let log = '';

  async function start() {
    child = launch();
    child.stdout?.resume();
    child.stderr?.on('data', (text) => (log = (log + text).slice(-2000)));
    await until(child, isReady).catch((error: Error) => {
      throw new Error(`${error.message}\n${log}`);
    });
  }
  const stop = () => endProcess(child, stopSignal);
  await start();

  return {
    start,
    stop,
    async dispose() {
      await stop();
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
