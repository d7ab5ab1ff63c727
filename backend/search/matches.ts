// The only queries that are particular to SQLite. Each reads a bounded number of rows.
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db/schema';
import { beyond, type Place } from '../http/page-cursor';
import { bucketOf, bucketPrefix } from './buckets';

export interface Match extends Place {
  /** The sort key. */
  value: string;
  folderId: string;
  mimeType: string;
}

/** Matches in name order, and the place up to which none is missing; null at the end. */
export interface Stretch {
  matches: Match[];
  reached: { value: string; id: string } | null;
}

export interface Quest {
  db: Db;
  orgId: string;
  terms: string[];
}

const probeRows = 300;
const walkRows = 10_000;
const walkMatches = 200;

const holdsAll = (terms: string[]) =>
  sql<SqlBool>`${sql.join(
    terms.map((term) => sql`instr("searchText", ${term}) > 0`),
    sql` and `,
  )}`;

/** Live files that hold every term, in name order. */
export function matching({ db, terms }: Quest, after: Place | null) {
  return db
    .selectFrom('files')
    .select(['id', 'sortKey as value', 'folderId', 'mimeType'])
    .where(holdsAll(terms))
    .where(sql<SqlBool>`+"deletedAt" is null`)
    .where(beyond(after, 'sortKey', 'asc'))
    .orderBy('sortKey')
    .orderBy('id');
}

/** Trigrams that cover the terms. Empty when none is three characters long. */
export function trigramQuery(terms: string[]): string {
  const trigrams = terms.flatMap((term) => {
    const letters = [...term];
    const last = letters.length - 3;
    const starts = letters
      .map((_, at) => at)
      .filter((at) => at === last || (at < last && !(at % 2)));
    return starts.map((at) => letters.slice(at, at + 3).join(''));
  });
  return trigrams.map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(' ');
}

/**
 * Takes the next candidates from the trigram index, which jumps over names that cannot match. It
 * orders them by bucket only, so the stretch ends where the last candidate's bucket begins.
 */
export async function probe(quest: Quest, trigrams: string, after: Stretch['reached']) {
  const { rows } = await sql<{ id: string; sortKey: string; orgId: string }>`
    select files.id, files."sortKey", files."orgId"
    from "searchTrigrams"
    cross join "searchPlaces" on place = "searchTrigrams".rowid
    cross join files on files.id = "fileId"
    where "searchTrigrams" match ${trigrams}
      and "searchTrigrams".rowid >= ${bucketOf(after?.value ?? '')} << 31
    order by "searchTrigrams".rowid limit ${sql.lit(probeRows)}`.execute(quest.db);
  const cut = rows[probeRows - 1];
  const end = cut && bucketPrefix(cut.sortKey);
  const ids = rows
    .filter(({ sortKey, orgId }) => orgId === quest.orgId && (end === undefined || sortKey < end))
    .map(({ id }) => id);
  const listed = sql<SqlBool>`id in (select value from json_each(${JSON.stringify(ids)}))`;
  const matches = await matching(quest, after).where(listed).execute();
  if (end === undefined) return { matches, reached: null };
  return { matches, reached: after && after.value >= end ? after : { value: end, id: '' } };
}

/** Reads on through the names in order, which soon finds a page of a common term. */
export async function walk({ db, orgId, terms }: Quest, after: Place | null): Promise<Stretch> {
  const names = db
    .selectFrom('files')
    .select(['id', 'sortKey as value'])
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .where(beyond(after, 'sortKey', 'asc'))
    .orderBy('sortKey')
    .orderBy('id');
  const found = await db
    .selectFrom(names.select('searchText').limit(walkRows).as('names'))
    .select('id')
    .where(holdsAll(terms))
    .limit(walkMatches)
    .execute();
  const listed = sql<SqlBool>`id in (select value ->> 'id' from json_each(${JSON.stringify(found)}))`;
  const matches = await matching({ db, orgId, terms }, after).where(listed).execute();
  const lastRead = names.limit(1).offset(walkRows - 1);
  const reached = matches[walkMatches - 1] ?? (await lastRead.executeTakeFirst());
  return { matches, reached: reached ?? null };
}
