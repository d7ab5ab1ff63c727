// Records what was found at a source. Nothing here goes back to it, and it has no author to log.
import { randomUUID } from 'node:crypto';
import { setImmediate as giveWay } from 'node:timers/promises';
import { typeByName } from '../../../contract/file-types/type-of';
import type { Context } from '../../context';
import type { FileRow, FolderRow } from '../../db/schema';
import { write, type Write } from '../../db/transactions';
import { labelColumns, recordRevision } from '../../files/records';
import { subfoldersChanged, touchFolder } from '../../folders/create';
import { markDeleted, markRestored } from '../../folders/deletion';
import { nameColumns } from '../../folders/naming';
import { childPath } from '../../folders/paths';
import type { Arrival, Differences } from './differences';
import type { Located } from './locate';

/** Other requests get the database between two transactions. */
const rowsPerTransaction = 500;

interface Step {
  change: Write;
  folder: FolderRow;
  repositoryName: string;
}

const loadFiles = ({ db }: Write, ids: string[]) =>
  db.selectFrom('files').selectAll().where('id', 'in', ids).execute();
const loadFolders = ({ db }: Write, ids: string[]) =>
  db.selectFrom('folders').selectAll().where('id', 'in', ids).execute();

function contentColumns({ change, folder }: Step, { entry, name }: Arrival, version: number) {
  return {
    version,
    currentVersionId: randomUUID(),
    mimeType: typeByName(name),
    sizeBytes: entry.sizeBytes,
    sourceStamp: entry.stamp,
    updatedAt: Math.min(entry.modifiedAt || change.now, change.now),
    updatedBy: folder.ownerId,
  };
}

/** With no checksum: the bytes are still at the source alone. */
const versionOf = ({ repositoryName }: Step, file: FileRow) => ({
  id: file.currentVersionId,
  fileId: file.id,
  number: file.version,
  storageKey: file.currentVersionId,
  checksum: '',
  sizeBytes: file.sizeBytes,
  createdBy: file.updatedBy,
  createdAt: file.updatedAt,
  foundIn: repositoryName,
});

/**
 * In name order, with ids in order too. A transaction then writes a few neighbouring pages of each
 * index where it would write them all, and devices get the top of the list first.
 */
function inIndexOrder(arrivals: Arrival[]) {
  const sortedIds = () => arrivals.map(() => randomUUID()).sort();
  const [ids, versionIds] = [sortedIds(), sortedIds()];
  return arrivals
    .map((arrival) => ({ ...arrival, labels: labelColumns(arrival.name, []) }))
    .sort(({ labels: a }, { labels: b }) =>
      a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey),
    )
    .map((arrival, at) => ({ ...arrival, id: ids[at]!, versionId: versionIds[at]! }));
}

async function addFiles(step: Step, arrivals: ReturnType<typeof inIndexOrder>) {
  const { change, folder } = step;
  const { db, orgId } = change;
  // Each file needs a log position of its own, but one entry tells devices about them all.
  await db
    .updateTable('organisations')
    .set((eb) => ({ logPosition: eb('logPosition', '+', arrivals.length - 1) }))
    .where('id', '=', orgId)
    .execute();
  const last = await change.log({ kind: 'folder', folderId: folder.id });
  const rows = arrivals.map((arrival, index): FileRow => ({
    ...arrival.labels,
    ...contentColumns(step, arrival, 1),
    id: arrival.id,
    currentVersionId: arrival.versionId,
    orgId,
    folderId: folder.id,
    nameKey: arrival.nameKey,
    sourceName: arrival.entry.sourceName,
    createdBy: folder.ownerId,
    deletedAt: null,
    revision: last - arrivals.length + 1 + index,
  }));
  await db.insertInto('files').values(rows).execute();
  await db
    .insertInto('fileVersions')
    .values(rows.map((row) => versionOf(step, row)))
    .execute();
  await touchFolder(change, folder.id, rows.length, last);
}

async function renewFiles(step: Step, arrivals: Differences['renewed']) {
  const { change } = step;
  const byId = new Map(arrivals.map((arrival) => [arrival.id, arrival]));
  for (const file of await loadFiles(change, [...byId.keys()])) {
    const arrival = byId.get(file.id)!;
    const changed = file.sourceStamp !== arrival.entry.stamp;
    const content = changed && contentColumns(step, arrival, file.version + 1);
    await recordRevision(change, file, { ...content, nameKey: arrival.nameKey, deletedAt: null });
    if (!content) continue;
    // A version that nobody fetched is now nowhere.
    await change.db
      .deleteFrom('fileVersions')
      .where('id', '=', file.currentVersionId)
      .where('checksum', '=', '')
      .execute();
    // Dated when it was found, since the version before it is kept for 30 days from then.
    const version = { ...versionOf(step, { ...file, ...content }), createdAt: change.now };
    await change.db.insertInto('fileVersions').values(version).execute();
  }
}

async function dropFiles({ change }: Step, ids: string[]) {
  for (const file of await loadFiles(change, ids)) {
    await recordRevision(change, file, { deletedAt: change.now });
  }
}

async function addFolders({ change, folder }: Step, arrivals: Arrival[]) {
  const { orgId, repositoryId, ownerId } = folder;
  const rows = arrivals.map(({ entry, name, nameKey }) => {
    const id = randomUUID();
    const place = { parentId: folder.id, path: childPath(folder.path, id), nameKey };
    const updatedAt = Math.min(entry.modifiedAt || change.now, change.now);
    const empty = { itemCount: 0, revision: 0, unread: 1, updatedAt } as const;
    const owners = { orgId, repositoryId, ownerId };
    return {
      id,
      ...nameColumns(name),
      ...place,
      ...empty,
      ...owners,
      sourceName: entry.sourceName,
    };
  });
  await change.db.insertInto('folders').values(rows).execute();
  await subfoldersChanged(change, folder.id, rows.length);
}

async function renewFolders({ change }: Step, arrivals: Differences['renewed']) {
  const byId = new Map(arrivals.map((arrival) => [arrival.id, arrival]));
  for (const folder of await loadFolders(change, [...byId.keys()])) {
    const { nameKey } = byId.get(folder.id)!;
    await change.db.updateTable('folders').set({ nameKey }).where('id', '=', folder.id).execute();
    if (folder.deletedAt !== null) await markRestored(change, folder);
  }
}

async function dropFolders({ change }: Step, ids: string[]) {
  for (const folder of await loadFolders(change, ids)) await markDeleted(change, folder);
}

async function markRead({ change }: Step, ids: string[]) {
  await change.db.updateTable('folders').set({ unread: 0 }).where('id', 'in', ids).execute();
  for (const folderId of ids) await change.log({ kind: 'folder', folderId });
}

/** Call in the folder's turn. Removals come first, since they free names. */
export async function applyDifferences(
  context: Context,
  { folder: { id, orgId, unread }, repository }: Located,
  { files, folders }: Record<'files' | 'folders', Differences>,
): Promise<void> {
  async function inSteps<Item>(items: Item[], apply: (step: Step, some: Item[]) => Promise<void>) {
    for (let start = 0; start < items.length; start += rowsPerTransaction) {
      await write(context, orgId, async (change) => {
        // A folder above it may have been moved or deleted meanwhile.
        const [folder] = await loadFolders(change, [id]);
        if (folder?.deletedWith !== null) return;
        const some = items.slice(start, start + rowsPerTransaction);
        await apply({ change, folder, repositoryName: repository.name }, some);
      });
      await giveWay();
    }
  }
  await inSteps(files.gone, dropFiles);
  await inSteps(folders.gone, dropFolders);
  await inSteps(folders.renewed, renewFolders);
  await inSteps(folders.added, addFolders);
  await inSteps(files.renewed, renewFiles);
  await inSteps(inIndexOrder(files.added), addFiles);
  await inSteps(unread ? [id] : [], markRead);
}
