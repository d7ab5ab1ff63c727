import { randomUUID } from 'node:crypto';
import { insertRow, preparedOne } from '../db/prepared';
import type { ActivityRow } from '../db/schema';
import type { Write } from '../db/transactions';

type Subject = { fileId: string } | { folderId: string };

const pathOfFolder = preparedOne((db, id: string) =>
  db.selectFrom('folders').select('path').where('id', '=', id),
);

const pathOfFile = preparedOne((db, id: string) =>
  db
    .selectFrom('files')
    .innerJoin('folders', 'folders.id', 'files.folderId')
    .select('folders.path')
    .where('files.id', '=', id),
);

/** The summary is the item's name at the time; the app words the line by `kind`. Gives its id. */
export async function recordActivity(
  { db, orgId, now }: Write,
  event: Pick<ActivityRow, 'kind' | 'actorId' | 'summary'> & Subject,
): Promise<string> {
  const id = randomUUID();
  const { path } = await ('folderId' in event
    ? pathOfFolder(db, event.folderId)
    : pathOfFile(db, event.fileId));
  await insertRow(db, 'activityEvents', { ...event, id, orgId, path, createdAt: now });
  return id;
}
