// Two conversions of one document differ, and a device reads a part in ranges from any node. So
// the first node to finish a part stores it for all, and the others serve that one.
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { basename, join, relative, sep } from 'node:path';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import { writeAlone } from '../db/transactions';
import { removeDiscardedBlobs } from '../storage/discard';
import { windows } from '../storage/streams';

export type SharedParts = ReturnType<typeof createSharedParts>;

const namesIn = (folder: string) => readdir(folder).catch((): string[] => []);

/** `cache` is this node's copy, whose folders are `<2 letters>/<the original's storage key>`. */
export function createSharedParts(context: Context, cache: string) {
  const { db, blobs } = context;

  function identify(path: string) {
    const steps = relative(cache, path).split(sep);
    return { name: [basename(cache), ...steps].join('/'), originalKey: steps[1]! };
  }

  /** Writes the part that belongs at `path` to `draft`, and gives its type. Null if there is none. */
  async function fetch(path: string, draft: string): Promise<string | null> {
    const part = await db
      .selectFrom('sharedParts')
      .selectAll()
      .where('name', '=', identify(path).name)
      .executeTakeFirst();
    if (!part) return null;
    await writeFile(draft, windows(blobs.source(part.storageKey), 0, part.sizeBytes));
    return part.mimeType;
  }

  async function forgetShared() {
    await writeAlone(db, async (trx) => {
      const gone = await trx
        .deleteFrom('sharedParts')
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('fileVersions')
                .select('id')
                .whereRef('fileVersions.storageKey', '=', 'originalKey'),
            ),
          ),
        )
        .returning('storageKey')
        .execute();
      await inBatches(gone, (batch) => trx.insertInto('discardedBlobs').values(batch).execute());
    });
    await removeDiscardedBlobs(context);
  }

  async function forgetLocal() {
    const keys: string[] = [];
    for (const letters of await namesIn(cache)) keys.push(...(await namesIn(join(cache, letters))));
    const versions = await inBatches(keys, (batch) =>
      db.selectFrom('fileVersions').select('storageKey').where('storageKey', 'in', batch).execute(),
    );
    const kept = new Set(versions.map(({ storageKey }) => storageKey));
    for (const key of keys.filter((each) => !kept.has(each))) {
      await rm(join(cache, key.slice(0, 2), key), { recursive: true, force: true });
    }
  }

  return {
    /** Each node unpacks a zip itself, and what is derived from bytes sent to it is not kept. */
    covers: (path: string) => path.startsWith(cache + sep) && basename(path) !== 'entries',
    fetch,

    /** Leaves in `draft` the part that every node will serve, and gives its type. */
    async offer(path: string, draft: string, mimeType: string): Promise<string> {
      const storageKey = randomUUID();
      const sizeBytes = await blobs.append(storageKey, 0, createReadStream(draft));
      const { numInsertedOrUpdatedRows: won } = await db
        .insertInto('sharedParts')
        .values({ ...identify(path), storageKey, sizeBytes, mimeType })
        .onConflict((taken) => taken.doNothing())
        .executeTakeFirstOrThrow();
      if (won) return mimeType;
      await blobs.remove(storageKey);
      return (await fetch(path, draft)) ?? mimeType;
    },

    /** Removes the parts of versions that are gone, whichever node purged them. */
    async forgetPurged(): Promise<void> {
      await forgetShared();
      await forgetLocal();
    },
  };
}
