import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { SatchelError } from '../../contract/errors';
import { hasThumbnail, hasTraits, partsToView, type Traits } from '../../contract/parts';
import type { Context } from '../context';
import type { Content } from '../files/records';
import { devicePlatforms, type ListedEntry } from './conversion';
import type { Demand } from './fair-queue';
import { createMaker, type Original } from './maker';
import { isRefusal, type MadePart, type Outcome } from './part-cache';
import { createRecipes } from './recipes';
import type { PreviewSettings } from './settings';
import { createSharedParts } from './shared-parts';

/** Raised when parts would come out differently, so that old ones are not served. */
const cacheFormat = 'v1';
/** Beyond this many jobs, a bulk upload's parts wait until someone asks. */
const longestBacklog = 2000;

const readJson = <Value>({ path }: MadePart): Value => JSON.parse(readFileSync(path, 'utf8'));

export const traitsIn = (outcome: Outcome | null) =>
  outcome && !isRefusal(outcome) ? readJson<Traits>(outcome) : null;

/** The entries in a zip's `entries` part, by checksum. */
export function entriesIn(zip: Original, list: MadePart): Map<string, Original> {
  return new Map(
    readJson<ListedEntry[]>(list).map(({ checksum, mimeType, sizeBytes }) => {
      const path = join(zip.folder, checksum);
      return [
        checksum,
        { mimeType, sizeBytes, folder: `${path}.parts`, withPath: (task) => task(path) },
      ];
    }),
  );
}

export type Previews = ReturnType<typeof createPreviews>;

export function createPreviews(
  context: Context,
  settings: PreviewSettings,
  report: (error: SatchelError) => void,
) {
  const root = resolve(context.dataDir, 'previews');
  const scratch = join(root, 'scratch');
  const cache = join(root, cacheFormat);
  const shared = context.hasPeers ? createSharedParts(context, cache) : undefined;
  // What a node has kept may be from before a restore, and so differ from what the others serve.
  rmSync(shared ? root : scratch, { recursive: true, force: true, maxRetries: 5 });
  const recipes = createRecipes(settings, scratch);
  let closed = false;
  const maker = createMaker({
    recipes,
    scratch,
    shared,
    now: context.now,
    // Stopping fails every queued job, which is no news.
    report: (error) => closed || report(error),
  });
  const folderOf = (key: string) => join(cache, key.slice(0, 2), key);

  const originalOf = ({ storageKey, checksum, sizeBytes, mimeType }: Content): Original => ({
    mimeType,
    sizeBytes,
    // The same bytes under another name can have another type. A purged checksum can come back
    // while another node still has its old parts, and a storage key cannot.
    folder: join(folderOf(shared ? storageKey : checksum), encodeURIComponent(mimeType)),
    withPath: (task) => context.blobs.withPath(storageKey, (path) => task(resolve(path))),
  });

  return {
    make: maker.make,
    poll: maker.poll,
    warm: recipes.warm,
    converters: recipes.converters,
    originalOf,

    /** Starts on what any device would need of a new version. */
    async makeAhead(content: Content): Promise<void> {
      if (maker.backlog() > longestBacklog) return;
      const original = originalOf(content);
      const { mimeType } = content;
      const demand: Demand = { userId: '', urgency: 'ahead' };
      const traits = hasTraits(mimeType)
        ? traitsIn(await maker.make(original, 'traits', demand))
        : null;
      const parts = devicePlatforms.flatMap((platform) => partsToView(original, platform, traits));
      if (hasThumbnail(mimeType)) parts.unshift('thumbnail');
      for (const part of new Set(parts)) void maker.make(original, part, demand);
    },

    /** Lends a folder that is deleted with all its content afterwards. */
    async withScratch<Result>(task: (folder: string) => Promise<Result>): Promise<Result> {
      const folder = join(scratch, randomUUID());
      await mkdir(folder, { recursive: true });
      return task(folder).finally(() => rm(folder, { recursive: true, force: true }));
    },

    async forget(checksums: string[]): Promise<void> {
      if (shared) return shared.forgetPurged();
      for (const checksum of checksums)
        await rm(folderOf(checksum), { recursive: true, force: true });
    },

    async close(): Promise<void> {
      closed = true;
      await recipes.close();
      await maker.settled();
    },
  };
}
