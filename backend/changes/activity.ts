import { randomUUID } from 'node:crypto';
import type { ActivityRow } from '../db/schema';
import type { Write } from '../db/transactions';

type Subject = { fileId: string } | { folderId: string };

/** The summary is the item's name at the time; the app words the line by `kind`. Gives its id. */
export async function recordActivity(
  { db, orgId, now }: Write,
  event: Pick<ActivityRow, 'kind' | 'actorId' | 'summary'> & Subject,
): Promise<string> {
  const id = randomUUID();
  const folderId =
    'folderId' in event
      ? event.folderId
      : db.selectFrom('files').select('folderId').where('id', '=', event.fileId);
  const path = db.selectFrom('folders').select('path').where('id', '=', folderId);
  await db
    .insertInto('activityEvents')
    .values({ ...event, id, orgId, path, createdAt: now })
    .execute();
  return id;
}
