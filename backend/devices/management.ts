import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/schema';
import type { Write } from '../db/transactions';

export type Management = Omit<Selectable<Tables['deviceManagement']>, 'orgId'>;

const unmanaged: Management = {
  requireEnrolment: 0,
  enrolmentTokenHash: null,
  enrolmentTokenCreatedAt: null,
  mdmKeyHash: null,
  mdmKeyCreatedAt: null,
};

export async function loadManagement(db: Db, orgId: string): Promise<Management> {
  const stored = db.selectFrom('deviceManagement').selectAll().where('orgId', '=', orgId);
  return (await stored.executeTakeFirst()) ?? unmanaged;
}

export async function storeManagement({ db, orgId }: Write, changed: Partial<Management>) {
  await db
    .insertInto('deviceManagement')
    .values({ orgId, ...changed })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(changed))
    .execute();
}
