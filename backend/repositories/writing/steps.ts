// The code that changes files and folders says here what that means at a source. It is run twice:
// first to collect the steps, and rolled back; then, once the source has them, to commit.
import { SatchelError } from '../../../contract/errors';
import { preparedOne } from '../../db/prepared';
import type { FileRow, FolderRow } from '../../db/schema';
import type { Write } from '../../db/transactions';
import { storedName } from '../../folders/naming';
import type { StoredBlob } from '../../storage/blob-store';
import { leftoverName, markOfAside, readLeftover, sourceNameOf } from '../sources/names';

export interface Place {
  folderId: string;
  sourceName: string;
}

export type Step = {
  to: Place;
  /** A file whose bytes the source is about to lose. They must be in our store, and unchanged. */
  keeps?: FileRow;
} & (
  | { kind: 'put'; content: StoredBlob }
  | { kind: 'makeFolder' }
  | { kind: 'move'; from: Place; isFolder: boolean }
);

export interface Outcome {
  sourceName: string;
  sourceStamp?: string;
}

type Listener = (step: Step) => Outcome;
const listeners = new WeakMap<Write, Listener>();

export const listenForSteps = (change: Write, listener: Listener) =>
  listeners.set(change, listener);

function atSource(change: Write, step: Step): Outcome {
  const listener = listeners.get(change);
  if (!listener) throw new Error('Only writeAs can change an internal repository.');
  return listener(step);
}

function placeIn(folderId: string, name: string): Place {
  const sourceName = sourceNameOf(name);
  if (readLeftover(sourceName) || markOfAside(sourceName))
    throw new SatchelError('name_reserved', 'That name is reserved.');
  return { folderId, sourceName };
}

const binIn = ({ now }: Write, folderId: string): Place => ({
  folderId,
  sourceName: leftoverName('deleted', now),
});

const homeOf = preparedOne((db, folderId: string) =>
  db.selectFrom('folders').select(['repositoryId', 'sourceName']).where('id', '=', folderId),
);

const inCloud = { sourceName: null, sourceStamp: null };

/** Each of these gives the columns that say where the row is at its source. */
export async function placeNewFile(
  change: Write,
  { folderId, name }: Pick<FileRow, 'folderId' | 'name'>,
  content: StoredBlob,
) {
  if ((await homeOf(change.db, folderId)).sourceName === null) return inCloud;
  return { ...inCloud, ...atSource(change, { kind: 'put', to: placeIn(folderId, name), content }) };
}

export function placeVersion(change: Write, file: FileRow, content: StoredBlob) {
  const { folderId, sourceName } = file;
  if (sourceName === null) return null;
  return atSource(change, { kind: 'put', to: { folderId, sourceName }, content, keeps: file });
}

export const placeNewFolder = (change: Write, parent: FolderRow, name: string) =>
  parent.sourceName === null
    ? null
    : atSource(change, { kind: 'makeFolder', to: placeIn(parent.id, name) });

type Item = Pick<FileRow, 'folderId' | 'name' | 'sourceName' | 'deletedAt'>;

/** Deleting is a move to a hidden name in the same folder, so that it can be undone. */
function placeItem(change: Write, before: Item, after: Item, isFolder: boolean) {
  const { folderId, sourceName } = before;
  if (sourceName === null) return null;
  const isRestored = before.deletedAt !== null;
  if (isRestored && !readLeftover(sourceName)) {
    throw new SatchelError('not_found', 'It was deleted at its source, not through Satchel.');
  }
  const isRenamed = isRestored || after.name !== before.name;
  if (!isRenamed && after.folderId === folderId && after.deletedAt === null) return null;
  const named = isRenamed ? placeIn(after.folderId, after.name) : { ...after, sourceName };
  const to = after.deletedAt === null ? named : binIn(change, folderId);
  return atSource(change, { kind: 'move', from: { folderId, sourceName }, to, isFolder });
}

export async function placeFile(change: Write, before: FileRow, after: FileRow) {
  const { db } = change;
  const { folderId, sourceName } = before;
  if (folderId === after.folderId) return placeItem(change, before, after, false);
  const [from, to] = [await homeOf(db, folderId), await homeOf(db, after.folderId)];
  if (from.repositoryId === to.repositoryId) return placeItem(change, before, after, false);

  // A name that only its source allows cannot leave it.
  storedName(after.name);
  const content = await db
    .selectFrom('fileVersions')
    .selectAll()
    .where('id', '=', before.currentVersionId)
    .executeTakeFirstOrThrow();
  const placed = await placeNewFile(change, after, content);
  if (sourceName !== null) {
    const leaving = { from: { folderId, sourceName }, to: binIn(change, folderId) };
    atSource(change, { kind: 'move', ...leaving, isFolder: false, keeps: before });
  }
  return placed;
}

/** Also records the outcome. A folder's own row is all that changes when it moves at a source. */
export async function placeFolder(change: Write, folder: FolderRow, patch: Partial<FolderRow>) {
  const itemOf = (row: FolderRow) => ({ ...row, folderId: row.parentId! });
  const placed = placeItem(change, itemOf(folder), itemOf({ ...folder, ...patch }), true);
  if (placed)
    await change.db.updateTable('folders').set(placed).where('id', '=', folder.id).execute();
}

export function requireSameSource(folder: FolderRow, target: FolderRow): void {
  const bothInCloud = folder.sourceName === null && target.sourceName === null;
  if (bothInCloud || folder.repositoryId === target.repositoryId) return;
  throw new SatchelError(
    'repository_move_unsupported',
    'A folder cannot move into or out of an internal repository. Move its files.',
  );
}
