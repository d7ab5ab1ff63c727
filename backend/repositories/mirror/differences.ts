import { duplicateKey } from '../../../contract/names';
import type { Db, FolderRow } from '../../db/schema';
import { shownName } from '../sources/names';
import type { Entry } from '../sources/source';

interface Mirrored extends Pick<FolderRow, 'id' | 'nameKey' | 'sourceName' | 'deletedAt'> {
  sourceStamp?: string | null;
}

export interface Arrival {
  entry: Entry;
  name: string;
  nameKey: string;
}

export interface Differences {
  gone: string[];
  /** Changed, or back after a time away: they keep their ids, and so their grants and comments. */
  renewed: (Arrival & { id: string })[];
  added: Arrival[];
}

/**
 * A source may hold names that are duplicates by our rule. One of them has the usual key, which
 * keeps users from typing the name again, and the others get a key that no name can have.
 */
function compare(rows: Mirrored[], entries: Entry[]): Differences {
  const listed = new Map(entries.map((entry) => [entry.sourceName, entry]));
  const known = new Map<string | null, Mirrored>();
  const taken = new Set<string>();
  const found: Differences = { gone: [], renewed: [], added: [] };
  for (const row of rows) {
    const isLive = row.deletedAt === null;
    if (isLive || !known.has(row.sourceName)) known.set(row.sourceName, row);
    if (isLive && listed.has(row.sourceName!)) taken.add(row.nameKey);
    else if (isLive) found.gone.push(row.id);
  }
  for (const [sourceName, entry] of listed) {
    const row = known.get(sourceName);
    const isLive = row?.deletedAt === null;
    const isCurrent = isLive && (entry.isFolder || row.sourceStamp === entry.stamp);
    const hasUsualKey = isLive && !row.nameKey.includes('/');
    if (isCurrent && hasUsualKey) continue;
    const name = shownName(sourceName);
    const usual = duplicateKey(name);
    const nameKey = hasUsualKey || !taken.has(usual) ? usual : `${usual}/${sourceName}`;
    taken.add(nameKey);
    if (!row) found.added.push({ entry, name, nameKey });
    else if (!isCurrent || nameKey !== row.nameKey) {
      found.renewed.push({ id: row.id, entry, name, nameKey });
    }
  }
  return found;
}

/** How a folder's mirror differs from a listing of its source. Null if it does not. */
export async function differencesIn(db: Db, folder: FolderRow, entries: Entry[]) {
  const columns = ['id', 'nameKey', 'sourceName', 'deletedAt'] as const;
  const files = compare(
    await db
      .selectFrom('files')
      .select([...columns, 'sourceStamp'])
      .where('folderId', '=', folder.id)
      .execute(),
    entries.filter(({ isFolder }) => !isFolder),
  );
  const folders = compare(
    await db.selectFrom('folders').select(columns).where('parentId', '=', folder.id).execute(),
    entries.filter(({ isFolder }) => isFolder),
  );
  const lists = [...Object.values(files), ...Object.values(folders)];
  return folder.unread || lists.some(({ length }) => length > 0) ? { files, folders } : null;
}
