import type { Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Listing, ListingQuery } from '../../contract/browsing';
import { heldFolders, type Access, type HeldFolder } from '../access/grants';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { logExtent } from '../db/transactions';
import { fileItemColumns, presentFile } from '../files/present';
import { beyond, cursorAt, readCursor, type Place } from '../http/page-cursor';
import { reusableStart, type ReusableStart } from '../http/spliced-json';
import { idsOnPath, parentPath } from './paths';
import { loadFolders, presentFolder } from './present';

const fileOrder = { name: 'sortKey', date: 'updatedAt', size: 'sizeBytes' } as const;
const folderOrder = { name: 'sortKey', date: 'updatedAt', size: 'sortKey' } as const;

const listName = (section: 'folders' | 'files', { sort, order }: ListingQuery) =>
  `${section} ${sort} ${order}`;

type Order = Pick<ListingQuery, 'sort' | 'order'>;

interface Stretch {
  id: string;
  limit: number;
  after: Place | null;
}

/** Prepares a query once for each order, for first and for later pages. */
function inEachOrder<Row>(build: (db: Db, query: Order, of: Stretch) => Compilable<Row>) {
  const prepare = (query: Order, isLater: boolean) =>
    prepared((db, id: string, limit: number, value: Place['value'], lastId: string) =>
      build(db, query, { id, limit, after: isLater ? { value, id: lastId } : null }),
    );
  const byOrder: Record<string, ReturnType<typeof prepare>> = {};
  return (db: Db, query: Order, { id, limit, after }: Stretch) => {
    const isLater = after !== null;
    const run = (byOrder[`${query.sort} ${query.order} ${isLater}`] ??= prepare(query, isLater));
    return run(db, id, limit, after?.value ?? '', after?.id ?? '');
  };
}

const subfolderRows = inEachOrder((db, { sort, order }, { id, limit, after }) =>
  db
    .selectFrom('folders')
    .selectAll()
    .where('parentId', '=', id)
    .where('deletedAt', 'is', null)
    .where(beyond(after, folderOrder[sort], order))
    .orderBy(folderOrder[sort], order)
    .orderBy('id', order)
    .limit(limit),
);

const fileRows = inEachOrder((db, { sort, order }, { id, limit, after }) =>
  db
    .selectFrom('files')
    .select(fileItemColumns)
    .select(`${fileOrder[sort]} as value`)
    .where('folderId', '=', id)
    .where('deletedAt', 'is', null)
    .where(beyond(after, fileOrder[sort], order))
    .orderBy(fileOrder[sort], order)
    .orderBy('id', order)
    .limit(limit),
);

async function folderPage(access: Access, id: string, query: ListingQuery, after: Place | null) {
  const { limit } = query;
  const column = folderOrder[query.sort];
  const rows = await subfolderRows(access.db, query, { id, limit: limit + 1, after });
  const folders = heldFolders(access, rows.slice(0, limit));
  const last = folders.at(-1);
  const cursor = last && cursorAt(listName('folders', query), { value: last[column], id: last.id });
  return { folders, cursor: cursor ?? null, more: rows.length > limit };
}

interface FilePage {
  query: ListingQuery;
  after: Place | null;
  room: number;
  /** Where the next page starts if subfolders have filled this one. */
  lastFolder: string | null;
  moreFolders: boolean;
}

async function readFiles(db: Db, folderId: string, page: FilePage) {
  const { query, after, room } = page;
  const rows = await fileRows(db, query, { id: folderId, limit: room + 1, after });
  const last = rows[room - 1];
  const cursor = last ? cursorAt(listName('files', query), last) : page.lastFolder;
  const more = page.moreFolders || rows.length > room;
  return { files: rows.slice(0, room).map(presentFile), next: more ? cursor : null };
}

/**
 * A page's files are the same for everyone who may see the folder, and the folder's revision
 * names their state, so they are encoded once and never need to be invalidated.
 */
export function createLister() {
  const encoded = new LRUCache<string, ReusableStart>({
    maxSize: 48 * 1024 * 1024,
    sizeCalculation: ({ bytes }) => bytes.length + 1024,
  });

  async function filesOf(db: Db, { id, revision }: HeldFolder, page: FilePage) {
    const key = JSON.stringify([id, revision, page]);
    const start = encoded.get(key) ?? reusableStart(await readFiles(db, id, page));
    encoded.set(key, start);
    return { start, key };
  }

  return async function list(access: Access, folder: HeldFolder, query: ListingQuery) {
    const { id } = folder;
    const place = readCursor(query.cursor, listName('folders', query), listName('files', query));
    const pastFolders = place?.list === listName('files', query);
    const { folders, cursor, more } = pastFolders
      ? { folders: [], cursor: null, more: false }
      : await folderPage(access, id, query, place);
    const files = await filesOf(access.db, folder, {
      query,
      after: pastFolders ? place : null,
      room: query.limit - folders.length,
      lastFolder: cursor,
      moreFolders: more,
    });
    const ancestors = await loadFolders(access, idsOnPath(parentPath(folder.path)));
    const present = (row: HeldFolder) => presentFolder(access, row);
    const personal: Pick<Listing, 'folder' | 'folders' | 'path'> = {
      folder: present(folder),
      folders: folders.map(present),
      path: ancestors.map(present),
    };
    const { logPosition: revision } = await logExtent(access.db, folder.orgId);
    return { files, personal, revision };
  };
}
