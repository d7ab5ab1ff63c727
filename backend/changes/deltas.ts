import type { FolderDelta, SyncReply, SyncRequest } from '../../contract/sync';
import { heldFolders, type Access, type HeldFolder } from '../access/grants';
import { fileViews } from '../access/held-files';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import { logExtent } from '../db/transactions';
import { fileItemColumns, presentFile } from '../files/present';
import { loadFolders, presentFolder } from '../folders/present';

const entriesPerReply = 10_000;

type FileChanges = Pick<FolderDelta, 'files' | 'removedFileIds' | 'more' | 'revision'>;

/**
 * The first `room` changes after `since`, in the order they happened. A file that changes while
 * the client pages moves to the end of that order, so none is missed.
 */
async function fileChanges(
  db: Db,
  folder: HeldFolder,
  { since, latest, room }: { since: number; latest: number; room: number },
): Promise<FileChanges> {
  const none = { files: [], removedFileIds: [] };
  if (folder.revision <= since) return { ...none, more: false, revision: latest };
  if (room === 0) return { ...none, more: true, revision: since };

  const files = await db
    .selectFrom('files')
    .select([...fileItemColumns, 'revision'])
    .where('folderId', '=', folder.id)
    .where('revision', '>', since)
    .where('deletedAt', 'is', null)
    .orderBy('revision')
    .limit(room + 1)
    .execute();
  const departed = db
    .selectFrom('departures')
    .select(['fileId', 'revision'])
    .where('folderId', '=', folder.id)
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(room + 1);
  const departures = since === 0 ? [] : await departed.execute();

  const revisions = [...files, ...departures].map(({ revision }) => revision).sort((a, b) => a - b);
  const more = revisions.length > room;
  const upTo = (more && revisions[room - 1]) || latest;
  const included = ({ revision }: { revision: number }) => revision <= upTo;
  return {
    files: files.filter(included).map(presentFile),
    removedFileIds: departures.filter(included).map(({ fileId }) => fileId),
    more,
    revision: upTo,
  };
}

async function subfoldersOf(access: Access, parentIds: string[]) {
  const rows = await inBatches(parentIds, (batch) =>
    access.db
      .selectFrom('folders')
      .selectAll()
      .where('parentId', 'in', batch)
      .where('deletedAt', 'is', null)
      .execute(),
  );
  const byParent = new Map(
    parentIds.map((id): [string | null, FolderDelta['folders']] => [id, []]),
  );
  for (const folder of heldFolders(access, rows)) {
    byParent.get(folder.parentId)?.push(presentFolder(access, folder));
  }
  return byParent;
}

export async function readDeltas(access: Access, request: SyncRequest): Promise<SyncReply> {
  const { logPosition: latest, logStart } = await logExtent(access.db, access.user.orgId);
  const held = new Map(request.folders.map(({ id, revision }) => [id, revision]));
  const visible = await loadFolders(access, [...held.keys()]);
  const subfolders = await subfoldersOf(
    access,
    visible.map(({ id }) => id),
  );
  const folders: FolderDelta[] = [];
  let room = entriesPerReply;
  for (const folder of visible) {
    const asked = held.get(folder.id) ?? 0;
    const since = asked > latest || asked < logStart ? 0 : asked;
    const changes = await fileChanges(access.db, folder, { since, latest, room });
    room -= changes.files.length + changes.removedFileIds.length;
    folders.push({
      ...changes,
      folder: presentFolder(access, folder),
      folders: subfolders.get(folder.id) ?? [],
      reset: since === 0,
    });
  }
  return { folders, files: await fileViews(access, request.fileIds) };
}
