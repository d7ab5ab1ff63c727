import { execFile } from 'node:child_process';
import { realpath } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { BuildKind } from '../../scripts/build/store';
import { projectFolder } from '../../scripts/lib/paths';

const builds: Partial<Record<BuildKind, Promise<string>>> = {};

async function build(kind: BuildKind): Promise<string> {
  const given = process.env[`SATCHEL_${kind.toUpperCase()}_BUILD`];
  if (given) return realpath(given);
  // In a process of its own, since esbuild does not run inside Jest's sandbox.
  const args = ['--import', 'tsx', 'scripts/build.ts', kind];
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: projectFolder });
  return stdout.trim();
}

/** The folder of a current build, or the one in `SATCHEL_WEB_BUILD` or `SATCHEL_BACKEND_BUILD`. */
export const built = (kind: BuildKind) => (builds[kind] ??= build(kind));
