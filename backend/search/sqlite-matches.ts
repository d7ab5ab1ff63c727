// The only queries that are particular to SQLite. Each reads a bounded number of rows.
import { sql, type SqlBool } from 'kysely';
import { beyond, type Place } from '../http/page-cursor';
import { bucketOf, bucketPrefix } from './buckets';
import { inNameOrder, stretchMatches, type Quest, type Stretch } from './quest';

const probeRows = 1500;
const bucketProbeRows = 20_000;
const walkRows = 10_000;
const mostAlternatives = 500;

const holdsAll = (terms: string[]) =>
  sql<SqlBool>`${sql.join(
    terms.map((term) => sql`instr("searchText", ${term}) > 0`),
    sql` and `,
  )}`;

/** Files that hold every term, in name order. The `+` keeps SQLite off the index of all names. */
export function matching({ db, orgId, terms }: Quest, after: Place | null) {
  return inNameOrder(db, after)
    .where(holdsAll(terms))
    .where(sql<SqlBool>`+"orgId" = ${orgId} and +"deletedAt" is null`);
}

const quoted = (trigram: string) => `"${trigram.replaceAll('"', '""')}"`;

/** Trigrams that cover the terms. Empty when none is three characters long. */
export function trigramQuery(terms: string[]): string {
  const trigrams = terms.flatMap((term) => {
    const letters = [...term];
    const last = letters.length - 3;
    const starts = letters
      .map((_, at) => at)
      .filter((at) => at === last || (at < last && !(at % 3)));
    return starts.map((at) => letters.slice(at, at + 3).join(''));
  });
  return trigrams.map(quoted).join(' ');
}

/** Any indexed trigram that starts with a two-letter term. Empty when that would not help. */
export async function pairQuery({ db, terms }: Quest): Promise<string> {
  const pair = terms.find((term) => [...term].length === 2);
  if (!pair) return '';
  const { rows } = await sql<{ term: string }>`
    select term from "searchVocabulary" where term between ${pair} and ${`${pair}\u{10ffff}`}
    limit ${sql.lit(mostAlternatives)}`.execute(db);
  if (rows.length === mostAlternatives) return '';
  return [`${pair}\n`, ...rows.map(({ term }) => term)].map(quoted).join(' OR ');
}

/** `found` are the first names that hold the terms, of those up to `end`. */
async function stretchOf(
  quest: Quest,
  found: { value: string; id: string }[],
  end: Stretch['reached'],
): Promise<Stretch> {
  const ids = JSON.stringify(found.map(({ id }) => id));
  const listed = sql<SqlBool>`id in (select value from json_each(${ids}))`;
  return {
    matches: found.length > 0 ? await matching(quest, null).where(listed).execute() : [],
    reached: found[stretchMatches - 1] ?? end,
  };
}

/**
 * Takes the next candidates from the trigram index, which jumps over names that cannot match. It
 * orders them by bucket only, so the stretch ends where the last candidate's bucket begins.
 * With `wholeBucket` it takes far more of them, from the first bucket alone.
 */
export async function probe(
  quest: Quest,
  trigrams: string,
  after: Stretch['reached'],
  wholeBucket = false,
) {
  const bucket = bucketOf(after?.value ?? '');
  const placesFrom = (first: number) => sql`
    select rowid as place from "searchTrigrams"
    where "searchTrigrams" match ${trigrams} and rowid >= ${first} << 31`;
  const [most, inBucket, orNextBucket] = wholeBucket
    ? [
        bucketProbeRows,
        sql`and rowid < ${bucket + 1} << 31`,
        sql`union all select * from (${placesFrom(bucket + 1)} order by rowid limit 1) limit 1`,
      ]
    : [probeRows, sql``, sql``];
  const { rows } = await sql<{ value: string; id: string; isCut: number }>`
    with candidates as materialized (
      ${placesFrom(bucket)} ${inBucket} order by rowid limit ${sql.lit(most)}
    ), cut as materialized (
      select max(place) as place from candidates having count(*) = ${most} ${orNextBucket}
    ), found as (
      select "sortKey", id from candidates cross join "searchPlaces" using (place)
      where candidates.place >> 31 is not (select place >> 31 from cut)
        and ${holdsAll(quest.terms)} and ${beyond(after, 'sortKey', 'asc')}
      order by "sortKey", id limit ${sql.lit(stretchMatches)}
    )
    select "sortKey" as value, id, 0 as "isCut" from found
    union all select "sortKey", id, 1 from cut cross join "searchPlaces" using (place)
    order by value, id`.execute(quest.db);
  const found = rows.filter(({ isCut }) => !isCut).map(({ value, id }) => ({ value, id }));
  const cut = rows.find(({ isCut }) => isCut);
  if (!cut) return stretchOf(quest, found, null);
  const end = bucketPrefix(cut.value);
  // Buckets that differ in mid-letter share their prefix, which may lie behind what was found.
  const last = found.at(-1) ?? after;
  return stretchOf(quest, found, last?.value.startsWith(end) ? last : { value: end, id: '' });
}

/** Reads on through the names in order, which soon finds a page of a common term. */
export async function walk(quest: Quest, after: Place | null): Promise<Stretch> {
  const names = quest.db
    .selectFrom('files')
    .select(['id', 'sortKey as value'])
    .where('orgId', '=', quest.orgId)
    .where('deletedAt', 'is', null)
    .where(beyond(after, 'sortKey', 'asc'))
    .orderBy('sortKey')
    .orderBy('id');
  const end = await names
    .limit(1)
    .offset(walkRows - 1)
    .executeTakeFirst();
  const found = await names
    .$if(!!end, (all) => all.where(sql<SqlBool>`("sortKey", id) <= (${end?.value}, ${end?.id})`))
    .where(holdsAll(quest.terms))
    .limit(stretchMatches)
    .execute();
  return stretchOf(quest, found, end ?? null);
}
