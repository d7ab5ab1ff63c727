import { sql } from 'kysely';
import { z } from 'zod';
import { colleague, colleagueQuery, type Colleague } from '../../contract/collaboration';
import { holdingWords, searchTextOf } from '../admin/listing';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import type { Api } from '../http/api';

const longestList = 20;

function directory(db: Db, orgId: string) {
  const users = db
    .selectFrom('users')
    .select(['id', 'displayName as name', sql<string | null>`email`.as('email')])
    .select(['searchText', sql<number>`disabled`.as('disabled')])
    .where('orgId', '=', orgId);
  const groups = db
    .selectFrom('groups')
    .select(['id', 'name', sql<string | null>`null`.as('email')])
    .select(['searchText', sql<number>`0`.as('disabled')])
    .where('orgId', '=', orgId);
  return db.selectFrom(users.unionAll(groups).as('colleagues')).select(['id', 'name', 'email']);
}

/** The organisation's users and groups among these ids. */
export async function loadColleagues(db: Db, orgId: string, ids: Iterable<string>) {
  const found = await inBatches(ids, (batch) =>
    directory(db, orgId).where('id', 'in', batch).execute(),
  );
  return new Map<string, Colleague>(found.map((each) => [each.id, each]));
}

export function colleagueRoutes(api: Api, { db }: Context) {
  api.get(
    '/colleagues',
    {
      schema: {
        summary: `Find up to ${longestList} colleagues and groups by name or address`,
        querystring: colleagueQuery,
        response: { 200: z.object({ colleagues: z.array(colleague) }) },
      },
    },
    async ({ caller: { user }, query }) => {
      let found = directory(db, user.orgId)
        .where('disabled', '=', 0)
        .where(holdingWords(searchTextOf('colleagues'), query.q));
      if (query.only) found = found.where('email', 'is not', null);
      if (!query.with) found = found.where('id', '<>', user.id);
      return { colleagues: await found.orderBy('name').limit(longestList).execute() };
    },
  );
}
