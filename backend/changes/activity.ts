import { randomUUID } from 'node:crypto';
import type { ActivityRow } from '../db/schema';
import type { Write } from '../db/transactions';

type Subject = { fileId: string } | { folderId: string };

/** The summary is the item's name at the time; the app words the line by `kind`. */
export async function recordActivity(
  { db, orgId, now }: Write,
  event: Pick<ActivityRow, 'kind' | 'actorId' | 'summary'> & Subject,
): Promise<void> {
  await db
    .insertInto('activityEvents')
    .values({ ...event, id: randomUUID(), orgId, createdAt: now })
    .execute();
}
