import type { Write } from '../db/transactions';

/** An external link is a share whose recipient is this and the digest of the link's secret. */
export const linkPrefix = 'link:';

/** For good: allowing links again brings none of them back. */
export async function endLinks({ db, orgId }: Write): Promise<void> {
  await db
    .updateTable('shares')
    .set({ revoked: 1 })
    .where('recipientId', 'like', `${linkPrefix}%`)
    .where('sharedBy', 'in', db.selectFrom('users').select('id').where('orgId', '=', orgId))
    .execute();
}
