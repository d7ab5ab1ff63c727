import { sql } from 'kysely';
import { z } from 'zod';
import { colleague, colleagueQuery, type Colleague } from '../../contract/collaboration';
import { searchKey } from '../../contract/text-keys';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import type { Api } from '../http/api';

const longestList = 20;

function directory(db: Db, orgId: string) {
  const users = db
    .selectFrom('users')
    .select(['id', 'displayName as name', sql<string | null>`email`.as('email')])
    .where('orgId', '=', orgId);
  const groups = db
    .selectFrom('groups')
    .select(['id', 'name', sql<string | null>`null`.as('email')])
    .where('orgId', '=', orgId);
  return db.selectFrom(users.unionAll(groups).as('colleagues')).selectAll();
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
    async ({ caller: { user }, query: { q, only } }) => {
      const wanted = searchKey(q);
      const others = directory(db, user.orgId).where('id', '<>', user.id).orderBy('name');
      const matching = (await others.execute()).filter(
        ({ name, email }) =>
          (email || !only) && searchKey(`${name}\n${email ?? ''}`).includes(wanted),
      );
      return { colleagues: matching.slice(0, longestList) };
    },
  );
}
