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
  await db
    .insertInto('activityEvents')
    .values({ ...event, id, orgId, createdAt: now })
    .execute();
  return id;
}
