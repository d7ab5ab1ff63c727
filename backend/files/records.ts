import { randomUUID } from 'node:crypto';
import { searchText } from '../../contract/text-keys';
import { recordActivity } from '../changes/activity';
import { insertRow } from '../db/prepared';
import type { ActivityRow, FileRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { touchFolder } from '../folders/create';
import { freeName, nameColumns, storedName } from '../folders/naming';
import { placeFile, placeNewFile, placeVersion } from '../repositories/writing/steps';
import { bucketOf } from '../search/buckets';
import type { StoredBlob } from '../storage/blob-store';

export type Content = StoredBlob & { mimeType: string };

export function labelColumns(name: string, tags: readonly string[]) {
  const columns = nameColumns(name);
  return {
    ...columns,
    tags: JSON.stringify(tags),
    searchText: searchText(name, tags),
    searchBucket: bucketOf(columns.sortKey),
  };
}

async function logInFolder(change: Write, folderId: string, fileId: string, added: number) {
  const revision = await change.log({ kind: 'file', folderId, fileId });
  await touchFolder(change, folderId, added, revision);
  return revision;
}

/** Every change to an existing file goes through here, which keeps counts and deltas right. */
export async function recordRevision(change: Write, file: FileRow, patch: Partial<FileRow>) {
  const { db } = change;
  const listedIn = (row: FileRow) => (row.deletedAt === null ? row.folderId : null);
  const [from, to] = [listedIn(file), listedIn({ ...file, ...patch })];
  let revision = file.revision;
  if (from && from !== to) {
    revision = await logInFolder(change, from, file.id, -1);
    const departure = { folderId: from, fileId: file.id, revision };
    await db.insertInto('departures').values(departure).execute();
  }
  if (to) {
    revision = await logInFolder(change, to, file.id, from === to ? 0 : 1);
    await db
      .deleteFrom('departures')
      .where('folderId', '=', to)
      .where('fileId', '=', file.id)
      .execute();
  }
  await db
    .updateTable('files')
    .set({ ...patch, revision })
    .where('id', '=', file.id)
    .execute();
}

/** As `recordRevision`, and does the same at the file's source if it has one. */
export async function reviseFile(change: Write, file: FileRow, patch: Partial<FileRow>) {
  const placed = await placeFile(change, file, { ...file, ...patch });
  await recordRevision(change, file, { ...patch, ...placed });
}

function contentColumns({ now }: Write, content: Content, version: number, authorId: string) {
  const { mimeType, sizeBytes } = content;
  const stamp = { updatedBy: authorId, updatedAt: now };
  return { mimeType, sizeBytes, currentVersionId: randomUUID(), version, ...stamp };
}

async function recordVersion(
  change: Write,
  file: FileRow,
  content: Content,
  kind: ActivityRow['kind'],
): Promise<FileRow> {
  const { id: fileId, version: number, updatedBy: actorId } = file;
  const { storageKey, checksum, sizeBytes } = content;
  const version = { id: file.currentVersionId, fileId, number, storageKey, checksum, sizeBytes };
  const stamp = { createdBy: actorId, createdAt: change.now };
  await insertRow(change.db, 'fileVersions', { ...version, ...stamp });
  await recordActivity(change, { kind, actorId, fileId, summary: file.name });
  return file;
}

export interface NewFile {
  folderId: string;
  name: string;
  createdBy: string;
  tags?: readonly string[];
}

export async function addFile(change: Write, file: NewFile, content: Content): Promise<FileRow> {
  const { folderId, createdBy, tags = [] } = file;
  const id = randomUUID();
  const claim = { kind: 'file', id, name: storedName(file.name) } as const;
  const name = await freeName(change.db, folderId, claim);
  const row: FileRow = {
    id,
    orgId: change.orgId,
    folderId,
    createdBy,
    deletedAt: null,
    ...labelColumns(name, tags),
    ...(await placeNewFile(change, { folderId, name }, content)),
    ...contentColumns(change, content, 1, createdBy),
    revision: await logInFolder(change, folderId, id, 1),
  };
  await insertRow(change.db, 'files', row);
  return recordVersion(change, row, content, 'upload');
}

export async function addVersion(
  change: Write,
  file: FileRow,
  authorId: string,
  content: Content,
  kind: 'newVersion' | 'restore' = 'newVersion',
) {
  const patch = {
    ...contentColumns(change, content, file.version + 1, authorId),
    ...placeVersion(change, file, content),
  };
  await recordRevision(change, file, patch);
  return recordVersion(change, { ...file, ...patch }, content, kind);
}
