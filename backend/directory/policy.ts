import type { Policy } from '../../contract/model';
import { preparedOne } from '../db/prepared';
import type { Db, PolicyRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { endLinks } from '../sharing/end-links';

const policyRow = preparedOne((db, orgId: string) =>
  db
    .selectFrom('policies')
    .innerJoin('organisations', 'organisations.policyId', 'policies.id')
    .selectAll('policies')
    .where('organisations.id', '=', orgId),
);

export async function loadPolicy(db: Db, orgId: string): Promise<Policy> {
  const row = await policyRow(db, orgId);
  return {
    ...row,
    allowOffline: row.allowOffline === 1,
    allowOpenIn: row.allowOpenIn === 1,
    allowPrint: row.allowPrint === 1,
    allowCopy: row.allowCopy === 1,
    allowScreenshot: row.allowScreenshot === 1,
    allowExternalLinks: row.allowExternalLinks === 1,
    passcodeRequired: row.passcodeRequired === 1,
  };
}

export type PolicySettings = Omit<Policy, 'id'>;

export function policyColumns(settings: PolicySettings) {
  const columns = Object.entries(settings).map(([field, value]) => [field, Number(value)]);
  return Object.fromEntries(columns) as Omit<PolicyRow, 'id'>;
}

export async function changePolicy(change: Write, patch: Partial<PolicySettings>): Promise<Policy> {
  const { id, ...current } = await loadPolicy(change.db, change.orgId);
  const settings = { ...current, ...patch };
  await change.db
    .updateTable('policies')
    .set(policyColumns(settings))
    .where('id', '=', id)
    .execute();
  if (!settings.allowExternalLinks) await endLinks(change);
  await change.log({ kind: 'policy' });
  return { id, ...settings };
}
