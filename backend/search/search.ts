import { setImmediate as otherRequests } from 'node:timers/promises';
import type { SearchQuery, SearchResult } from '../../contract/browsing';
import { kindOf } from '../../contract/file-kinds';
import { queryTerms } from '../../contract/text-keys';
import { foldersHeld, grantAt, requireFolder, type Access, type Actor } from '../access/grants';
import { fileViews, sharesReceived } from '../access/held-files';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import { dialectOf } from '../db/dialect';
import { within } from '../folders/paths';
import { readAs } from '../http/api';
import { cursorAt, readCursor } from '../http/page-cursor';
import * as postgres from './postgres-matches';
import type { Match, Stretch } from './quest';
import { matching } from './sqlite-matches';
import { sqliteStretches } from './sqlite-stretches';

type Reached = Stretch['reached'];

/** A scope of this many files is quicker to read whole than to pick out of common matches. */
const narrowScope = 20_000;
const stepsBeforeScopeCheck = 4;

interface Search {
  access: Access;
  query: SearchQuery;
  terms: string[];
  /** That of `query.folderId`, or empty. */
  scopePath: string;
}

async function keepWanted({ access, query, scopePath }: Search, matches: Match[]) {
  const ofKind = matches.filter(({ mimeType }) => !query.kind || kindOf(mimeType) === query.kind);
  const rows = await inBatches(
    ofKind.map(({ folderId }) => folderId),
    (batch) =>
      access.db
        .selectFrom('folders')
        .select(['id', 'path', 'repositoryId', 'deletedWith'])
        .where('id', 'in', batch)
        .execute(),
  );
  const inScope = rows
    .filter(({ path, deletedWith }) => deletedWith === null && path.startsWith(scopePath))
    .filter(({ repositoryId }) => repositoryId === (query.repositoryId ?? repositoryId));
  const granted = new Map(inScope.map(({ id, path }) => [id, grantAt(access, path) !== null]));
  const ungranted = ofKind.filter(({ folderId }) => granted.get(folderId) === false);
  const shares = await inBatches(
    ungranted.map(({ id }) => id),
    (batch) => sharesReceived(access).select('fileId').where('fileId', 'in', batch).execute(),
  );
  const shared = new Set(shares.map(({ fileId }) => fileId));
  return ofKind.filter(({ id, folderId }) => granted.get(folderId) || shared.has(id));
}

/** All remaining matches, if the user's folders hold few enough files; otherwise null. */
async function readNarrowScope({ access, query, terms, scopePath }: Search, after: Reached) {
  const { db, user } = access;
  const { repositoryId } = query;
  const folders = foldersHeld(access, 'view')
    .$if(scopePath !== '', (all) => all.where(within(scopePath)))
    .$if(!!repositoryId, (all) => all.where('folders.repositoryId', '=', repositoryId ?? ''));
  const { size } = await db
    .selectFrom('folders')
    .select((eb) => eb.fn.sum<number | null>('itemCount').as('size'))
    .where('id', 'in', folders)
    .executeTakeFirstOrThrow();
  if ((size ?? 0) > narrowScope) return null;
  const shared = sharesReceived(access).select('fileId');
  const find = dialectOf(db) === 'postgres' ? postgres.matching : matching;
  const matches = await find({ db, orgId: user.orgId, terms }, after)
    .where((eb) => eb.or([eb('folderId', 'in', folders), eb('id', 'in', shared)]))
    .execute();
  return { matches, reached: null };
}

/** Gives each next stretch of one search. */
function stretches() {
  const nextOnSqlite = sqliteStretches();
  return async (search: Search, step: number, after: Reached): Promise<Stretch> => {
    const { access, terms } = search;
    const quest = { db: access.db, orgId: access.user.orgId, terms };
    const rest = step === stepsBeforeScopeCheck && (await readNarrowScope(search, after));
    if (rest) return rest;
    return (dialectOf(access.db) === 'postgres' ? postgres.nextMatches : nextOnSqlite)(
      quest,
      after,
    );
  };
}

/** Works through the names in short steps, between which other requests are served. */
export async function searchFiles(
  context: Context,
  actor: Actor,
  query: SearchQuery,
): Promise<SearchResult> {
  const terms = [...new Set(queryTerms(query.q.replaceAll('\0', ' ')))];
  const start = readCursor(query.cursor, 'search');
  const hits: Match[] = [];
  const nextStretch = stretches();
  let reached: Reached = start && { value: String(start.value), id: start.id };

  for (let step = 0; terms.length > 0 && hits.length <= query.limit; step += 1) {
    if (step > 0) await otherRequests();
    reached = await readAs(context, actor, async (access) => {
      const scopePath = query.folderId ? (await requireFolder(access, query.folderId)).path : '';
      const search = { access, query, terms, scopePath };
      const stretch = await nextStretch(search, step, reached);
      for (const hit of await keepWanted(search, stretch.matches)) hits.push(hit);
      return stretch.reached;
    });
    if (!reached) break;
  }

  const ids = hits.slice(0, query.limit).map(({ id }) => id);
  const last = hits.length > query.limit && hits[query.limit - 1];
  return {
    files: await readAs(context, actor, (access) => fileViews(access, ids)),
    next: last ? cursorAt('search', last) : null,
  };
}
