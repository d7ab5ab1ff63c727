import { sql } from 'kysely';
import type { DeviceQuery } from '../../contract/admin';
import { isoTimeOrNull, type Db } from '../db/schema';
import { holdingWords, pageOf, searchTextOf } from './listing';

const searched = ['platform', 'model', 'serial', 'imei', 'phoneNumber', 'macAddress', 'deviceUid'];
const searchText = sql`(${searchTextOf('users')} || ${sql.join(
  searched.map((column) => sql`' ' || lower(coalesce(${sql.ref(`devices.${column}`)}, ''))`),
  sql` || `,
)})`;

export async function listDevices(db: Db, orgId: string, { q, only, ...page }: DeviceQuery) {
  let query = db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .selectAll('devices')
    .select('email')
    .where('users.orgId', '=', orgId)
    .where(holdingWords(searchText, q));
  if (only) query = query.where('compliance', '=', only);
  const { rows, next } = await pageOf(db, query, { list: 'devices', by: 'email' }, page);
  const devices = rows.map((row) => ({
    ...row,
    rooted: row.rooted === 1,
    held: row.held === 1,
    lastReportAt: isoTimeOrNull(row.lastReportAt),
    wipeRequestedAt: isoTimeOrNull(row.wipeRequestedAt),
    wipeConfirmedAt: isoTimeOrNull(row.wipeConfirmedAt),
  }));
  return { devices, next };
}
