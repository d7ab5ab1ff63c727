import { limits } from '../../contract/protocol';
import type { Changes } from '../../contract/sync';
import { grantAt, loadAccess, type Access, type Actor } from '../access/grants';
import { sharesReceived } from '../access/held-files';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import { logExtent } from '../db/transactions';
import { loadPolicy } from '../directory/policy';
import { parentPath } from '../folders/paths';
import { loadFolders } from '../folders/present';

/** Past this many entries, comparing folder revisions is cheaper than reading the log. */
const longestReplay = 10_000;

export function entriesBetween(db: Db, orgId: string, after: number, upTo: number) {
  return db
    .selectFrom('changes')
    .select(['kind', 'folderId', 'fileId', 'subjectId'])
    .where('orgId', '=', orgId)
    .where('position', '>', after)
    .where('position', '<=', upTo)
    .execute();
}

export type Entry = Awaited<ReturnType<typeof entriesBetween>>[number];

export const idsIn = (entries: Entry[], column: 'folderId' | 'fileId' | 'subjectId') =>
  entries.flatMap((entry) => entry[column] ?? []);

async function concerning(access: Access, entries: Entry[]) {
  const folders = await loadFolders(access, idsIn(entries, 'folderId'));
  const visible = new Set(folders.map(({ id }) => id));
  const shares = await inBatches(idsIn(entries, 'fileId'), (batch) =>
    sharesReceived(access).select('fileId').where('fileId', 'in', batch).execute(),
  );
  const shared = new Set(shares.map(({ fileId }) => fileId));
  const relevant = entries.filter(({ folderId, fileId, subjectId }) =>
    subjectId === null
      ? visible.has(folderId ?? '') || shared.has(fileId ?? '')
      : access.principalIds.includes(subjectId),
  );
  // A parent's listing shows each subfolder's name, date and item count.
  const parents = folders.flatMap(({ parentId, path }) =>
    parentId && grantAt(access, parentPath(path)) ? [parentId] : [],
  );
  return {
    folderIds: [...new Set([...visible, ...parents])],
    fileIds: [...new Set(idsIn(relevant, 'fileId'))],
    overview: relevant.length > 0,
  };
}

export async function readChanges(db: Db, actor: Actor, now: number, cursor: number) {
  const { id, orgId } = actor.user;
  const { logPosition, logFloor } = await logExtent(db, orgId);
  // The caller's policy was read before this snapshot, and may be older than the cursor.
  const policy = await loadPolicy(db, orgId);
  const reply = { cursor: logPosition, policy, folderIds: [], fileIds: [] };
  const everything: Changes = { ...reply, everything: true, overview: true };
  if (cursor === logPosition) return { ...reply, everything: false, overview: false };
  if (cursor > logPosition || cursor < Math.max(logFloor, logPosition - longestReplay)) {
    return everything;
  }
  const user = db.selectFrom('users').select('accessRevision').where('id', '=', id);
  if ((await user.executeTakeFirstOrThrow()).accessRevision > cursor) return everything;

  const entries = await entriesBetween(db, orgId, cursor, logPosition);
  const found = await concerning(await loadAccess(db, actor, now), entries);
  const fits = found.folderIds.length + found.fileIds.length <= limits.idsPerRequest;
  return fits ? { ...reply, ...found, everything: false } : everything;
}
