import { spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';

const memoryKiB = 2 * 1024 * 1024;

// Standard input is a leash. It closes when the program exits, when it is stopped and when the
// server dies in any way, and the watcher then ends the whole process group.
const leash = `
exec 9<&0 </dev/null
(trap '' TERM; read _ <&9; kill -TERM 0; sleep 1; kill -KILL 0) >/dev/null 2>&1 3>&- &
umask 077; ulimit -c 0; ulimit -d ${memoryKiB} 2>/dev/null
exec "$@" 9<&-`;

const withoutNetwork = ['--user', '--map-current-user', '--net'];
let canUnshare: boolean | undefined;

/** Linux can, unless user namespaces are turned off, as they are in many containers. */
export function canCutNetwork(): boolean {
  return (canUnshare ??= spawnSync('unshare', [...withoutNetwork, 'true']).status === 0);
}

export interface Confined {
  child: ChildProcess;
  /** Gives the exit code, or null after a signal or a failure to start. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
}

export interface ConfineOptions {
  env?: Record<string, string>;
  /** Only for a program that opens no user's file. */
  network?: boolean;
  /** What follows standard input. */
  stdio?: Extract<SpawnOptions['stdio'], unknown[]>;
}

/** Starts a program with capped memory, no network and none of the server's secrets. */
export function confine(command: string[], options: ConfineOptions = {}): Confined {
  const { PATH, HOME, TMPDIR } = process.env;
  const cut = !options.network && canCutNetwork() ? ['unshare', ...withoutNetwork] : [];
  const child = spawn('/bin/sh', ['-c', leash, 'sh', ...cut, ...command], {
    detached: true,
    env: { NODE_ENV: 'production', PATH, HOME, TMPDIR, LANG: 'C.UTF-8', ...options.env },
    stdio: ['pipe', ...(options.stdio ?? ['ignore', 'ignore'])],
  });
  const exited = new Promise<number | null>((resolve) => {
    child.on('exit', resolve).on('error', () => resolve(null));
  });
  return {
    child,
    exited,
    async stop() {
      child.stdin?.destroy();
      await exited;
    },
  };
}
