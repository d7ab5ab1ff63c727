import type { Access } from '../access/grants';
import type { Write } from '../db/transactions';

/** The log entry names the user and not the file, which they may have no right to know of. */
export async function noteMention({ db, log }: Write, eventId: string, userId: string) {
  await db.insertInto('mentions').values({ eventId, userId, seen: 0 }).execute();
  await log({ kind: 'views', subjectId: userId });
}

export async function countUnseenMentions({ db, user }: Access): Promise<number> {
  const { count } = await db
    .selectFrom('mentions')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', user.id)
    .where('seen', '=', 0)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function markMentionsSeen({ db, log }: Write, userId: string) {
  const { numUpdatedRows } = await db
    .updateTable('mentions')
    .set({ seen: 1 })
    .where('userId', '=', userId)
    .where('seen', '=', 0)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await log({ kind: 'views', subjectId: userId });
}
