// What the administrator's lists share: a filter by words, and pages.
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { PageQuery } from '../../contract/collaboration';
import { queryTerms } from '../../contract/text-keys';
import type { Db } from '../db/schema';
import { beyond, cursorAt, readCursor, type Place } from '../http/page-cursor';

/** The rows whose `text`, a search key, holds every word of `query`. */
export function holdingWords(text: Expression<unknown>, query: string) {
  const patterns = queryTerms(query).map((term) => `%${term.replace(/[!%_]/g, '!$&')}%`);
  const tests = patterns.map((pattern) => sql`${text} like ${pattern} escape '!'`);
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

export const searchTextOf = (table: string) => sql.ref(`${table}.searchText`);

interface Order<Column> {
  list: string;
  by: Column;
  direction?: 'asc' | 'desc';
}

/** One page of what `query` selects, which must include `id` and the column to order by. */
export async function pageOf<Scope, Table extends keyof Scope, Row extends { id: string }>(
  db: Db,
  query: SelectQueryBuilder<Scope, Table, Row>,
  { list, by, direction = 'asc' }: Order<keyof Row & string>,
  { cursor, limit }: PageQuery,
): Promise<{ rows: Row[]; next: string | null }> {
  const order = sql.raw(direction);
  const { rows } = await sql<Row>`
    select * from ${query} as listed
    where ${beyond(readCursor(cursor, list), by, direction)}
    order by ${sql.ref(by)} ${order}, id ${order}
    limit ${limit + 1}`.execute(db);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next = last && cursorAt(list, { id: last.id, value: last[by] as Place['value'] });
  return { rows: rows.slice(0, limit), next: next ?? null };
}
