import type { Context } from './context';
import { inBatches } from './db/batches';
import type { Db } from './db/schema';
import { write } from './db/transactions';
import { days, restorableSince } from './durations';
import { within } from './folders/paths';
import { purgeFetchedVersions } from './repositories/old-versions';
import { throttle } from './sign-in/credentials';
import { removeDiscardedBlobs } from './storage/discard';
import { abandonUpload } from './uploads/lifecycle';

const keptFor = {
  unfinishedUpload: days(7),
  /** So that a device that missed the final reply and was then long offline makes no duplicate. */
  finishedUpload: days(90),
  /** For the same reason. A draft that outlives its session opens a new one on the same base. */
  editingSession: days(90),
  changeLog: days(30),
};

const filesPerTransaction = 200;

const fileIds = (db: Db) => db.selectFrom('files').select('files.id').limit(filesPerTransaction);

async function purgeFiles(context: Context, orgId: string, doomed: (db: Db) => FileIds) {
  for (;;) {
    const gone = await write(context, orgId, async ({ db }) => {
      const ids = (await doomed(db).execute()).map(({ id }) => id);
      const versions = await inBatches(ids, (batch) =>
        db.deleteFrom('fileVersions').where('fileId', 'in', batch).returningAll().execute(),
      );
      await inBatches(ids, (batch) => db.deleteFrom('files').where('id', 'in', batch).execute());
      await inBatches(
        versions.map(({ storageKey }) => storageKey),
        (batch) =>
          db
            .insertInto('discardedBlobs')
            .values(batch.map((storageKey) => ({ storageKey })))
            .execute(),
      );
      return versions.map(({ checksum }) => checksum);
    });
    if (gone.length === 0) return;
    context.events.emit('contentPurged', gone);
    await removeDiscardedBlobs(context);
  }
}

type FileIds = ReturnType<typeof fileIds>;

async function purgeDeleted(context: Context, orgId: string) {
  const cutOff = restorableSince(context.now());
  await purgeFiles(context, orgId, (db) =>
    fileIds(db).where('orgId', '=', orgId).where('deletedAt', '<=', cutOff),
  );
  const folders = await context.db
    .selectFrom('folders')
    .select('path')
    .where('orgId', '=', orgId)
    .where('deletedAt', '<=', cutOff)
    .execute();
  for (const { path } of folders) {
    await purgeFiles(context, orgId, (db) =>
      fileIds(db).where(
        'folderId',
        'in',
        db.selectFrom('folders').select('id').where(within(path)),
      ),
    );
    await write(context, orgId, ({ db }) => db.deleteFrom('folders').where(within(path)).execute());
  }
}

function pruneLog(context: Context, orgId: string) {
  return write(context, orgId, async ({ db, now }) => {
    const { logFloor } = await db
      .selectFrom('changes')
      .select((eb) => eb.fn.max<number | null>('position').as('logFloor'))
      .where('orgId', '=', orgId)
      .where('createdAt', '<', now - keptFor.changeLog)
      .executeTakeFirstOrThrow();
    if (logFloor === null) return;
    await db.updateTable('organisations').set({ logFloor }).where('id', '=', orgId).execute();
    await db
      .deleteFrom('changes')
      .where('orgId', '=', orgId)
      .where('position', '<=', logFloor)
      .execute();
  });
}

async function dropOldUploads(context: Context) {
  const { db, now } = context;
  const abandoned = await db
    .selectFrom('uploads')
    .select('id')
    .where('fileId', 'is', null)
    .where('touchedAt', '<', now() - keptFor.unfinishedUpload)
    .execute();
  for (const { id } of abandoned) await abandonUpload(context, id);
  await db
    .deleteFrom('uploads')
    .where('touchedAt', '<', now() - keptFor.finishedUpload)
    .execute();
}

/** Removes what has outlived its use. Safe to run at any time, and on several nodes at once. */
export async function tidy(context: Context): Promise<void> {
  const { db, now } = context;
  for (const { id } of await db.selectFrom('organisations').select('id').execute()) {
    await purgeDeleted(context, id);
    await purgeFetchedVersions(context, id);
    await pruneLog(context, id);
  }
  if (context.hasPeers) context.events.emit('contentPurged', []);
  await db
    .deleteFrom('repositories')
    .where('removed', '=', 1)
    .where(
      'id',
      'not in',
      db.selectFrom('folders').select('repositoryId').where('parentId', 'is', null),
    )
    .execute();
  await dropOldUploads(context);
  await removeDiscardedBlobs(context);
  await db
    .deleteFrom('editingSessions')
    .where('touchedAt', '<', now() - keptFor.editingSession)
    .execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now()).execute();
  await db
    .deleteFrom('signInAttempts')
    .where('createdAt', '<', now() - throttle.window)
    .execute();
}
