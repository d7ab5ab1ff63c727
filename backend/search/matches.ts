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

/** Files that hold every term, in name order. The `+` keeps SQLite off the index of all names. */
export function matching({ db, orgId, terms }: Quest, after: Place | null) {
  return db
    .selectFrom('files')
    .select(['id', 'sortKey as value', 'folderId', 'mimeType'])
    .where(holdsAll(terms))
    .where(sql<SqlBool>`+"orgId" = ${orgId} and +"deletedAt" is null`)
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
  // Places exceed JavaScript's integers, so they travel as JSON text.
  const { rows } = await sql<{ places: string; cutKey: string | null }>`
    with candidates as materialized (
      select rowid as place from "searchTrigrams"
      where "searchTrigrams" match ${trigrams} and rowid >= ${bucketOf(after?.value ?? '')} << 31
      order by rowid limit ${sql.lit(probeRows)}
    ), cut as (select max(place) as place from candidates having count(*) = ${probeRows})
    select
      (select json_group_array(place) from candidates
        where not exists (select 1 from cut where cut.place >> 31 = candidates.place >> 31)
      ) as places,
      (select "sortKey" from cut cross join "searchPlaces" using (place)
        cross join files on id = "fileId"
      ) as "cutKey"`.execute(quest.db);
  const { places, cutKey } = rows[0] ?? { places: '[]', cutKey: null };
  const candidates = matching(quest, after).where(
    sql<SqlBool>`id in (select "fileId" from json_each(${places}) as listed
      cross join "searchPlaces" on place = listed.value)`,
  );
  if (cutKey === null) return { matches: await candidates.execute(), reached: null };
  const end = bucketPrefix(cutKey);
  return {
    matches: await candidates.where('sortKey', '<', end).execute(),
    reached: after && after.value >= end ? after : { value: end, id: '' },
  };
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
