import type { Context } from '../context';
import { write } from '../db/transactions';
import { restorableSince } from '../durations';

const versionsPerTransaction = 200;

/** Bytes that were fetched from a source go 30 days after a later version replaced them. */
export async function purgeFetchedVersions(context: Context, orgId: string): Promise<void> {
  const outlived = await context.db
    .selectFrom('fileVersions as old')
    .innerJoin('files', 'files.id', 'old.fileId')
    .select('old.id')
    .where('old.foundIn', 'is not', null)
    .where('files.orgId', '=', orgId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('fileVersions as later')
          .select('later.id')
          .whereRef('later.fileId', '=', 'old.fileId')
          .whereRef('later.number', '>', 'old.number')
          .where('later.createdAt', '<=', restorableSince(context.now())),
      ),
    )
    // A draft is applied to its session's base.
    .where('old.id', 'not in', context.db.selectFrom('editingSessions').select('versionId'))
    .execute();

  for (let start = 0; start < outlived.length; start += versionsPerTransaction) {
    const ids = outlived.slice(start, start + versionsPerTransaction).map(({ id }) => id);
    const checksums = await write(context, orgId, async ({ db }) => {
      const gone = await db
        .deleteFrom('fileVersions')
        .where('id', 'in', ids)
        .returningAll()
        .execute();
      const discarded: string[] = [];
      for (const { fileId, storageKey, checksum } of gone) {
        // Restoring a version makes another with the same blob.
        const twin = db
          .selectFrom('fileVersions')
          .select('id')
          .where((eb) => eb.and({ fileId, storageKey }));
        if (await twin.executeTakeFirst()) continue;
        await db.insertInto('discardedBlobs').values({ storageKey }).execute();
        discarded.push(checksum);
      }
      return discarded;
    });
    context.events.emit('contentPurged', checksums);
  }
}
