// Each build has a folder named after its inputs and never changes, so a server that is using one
// is not disturbed by the next. `dist/web` and `dist/backend` are links to the latest.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, symlink, utimes } from 'node:fs/promises';
import path from 'node:path';
import { distFolder } from '../lib/paths';

export type BuildKind = 'web' | 'backend';

const keptForMs = 2 * 60 * 60 * 1000;

export function digest(parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(`${part.length}:`).update(part);
  return hash.digest('hex').slice(0, 16);
}

export const buildFolder = (kind: BuildKind, key: string) =>
  path.join(distFolder, `${kind}-${key}`);

export async function draftFolder(kind: BuildKind): Promise<string> {
  const folder = buildFolder(kind, `draft-${randomUUID()}`);
  await mkdir(folder, { recursive: true });
  return folder;
}

/** Gives a finished draft its name. If another process got there first, its equal build stays. */
export async function keepDraft(draft: string, folder: string): Promise<void> {
  await rename(draft, folder).catch((error: unknown) => {
    if (!existsSync(folder)) throw error;
    return rm(draft, { recursive: true });
  });
}

/** Points `dist/<kind>` at the folder, and deletes builds that have not been asked for lately. */
export async function makeLatest(kind: BuildKind, folder: string): Promise<string> {
  await utimes(folder, new Date(), new Date());
  const link = path.join(distFolder, `link-${randomUUID()}`);
  await symlink(path.basename(folder), link);
  await rename(link, path.join(distFolder, kind));

  for (const name of await readdir(distFolder)) {
    if (!name.startsWith(`${kind}-`)) continue;
    const other = path.join(distFolder, name);
    const used = await stat(other).catch(() => null);
    if (used && Date.now() - used.mtimeMs > keptForMs) {
      await rm(other, { recursive: true, force: true });
    }
  }
  return folder;
}
