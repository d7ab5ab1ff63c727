// The bytes of files in internal repositories: passed through, or fetched once into our own store.
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import { bytesPerMb } from '../../contract/protocol';
import { loadVersions } from '../access/held-files';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import type { FileRow, FileVersionRow } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { loadPolicy } from '../directory/policy';
import { recordRevision } from '../files/records';
import type { Download } from '../http/send-blob';
import { perNode } from '../per-node';
import { detectTypeOf } from '../previews/detect-type';
import type { BlobSource } from '../storage/blob-store';
import { withNewBlob } from '../storage/new-blob';
import { randomAccess } from '../storage/random-access';
import { gathered, handOver } from '../storage/streams';
import { within } from '../within';
import { locateFile } from './mirror/locate';
import { isCurrent } from './mirror/refresh';
import { inBackground } from './node-state';
import { asSourceFailure, changedAtSource, unreachable } from './sources/failures';
import type { Span } from './sources/source';

/** A file up to this size is fetched whole when it is opened, which also tells its type. */
const fetchedOnOpening = 4 * bytesPerMb;
const lookCloserMs = 2500;
const mostFruitlessTries = 8;

export interface FileAndVersion {
  row: FileRow;
  version: FileVersionRow;
}

const fetchesOf = perNode(() => new Map<string, Promise<FileAndVersion>>());

const typedOf = perNode(() => new LRUCache<string, true>({ max: 10_000 }));

export const isStored = ({ checksum }: Pick<FileVersionRow, 'checksum'>) => checksum !== '';

/**
 * A download that is cut goes on from where it was. The last chunk waits until the source has
 * confirmed that the file did not change meanwhile.
 */
async function* bytesAtSource(
  context: Context,
  file: FileRow,
  { start, length }: Span,
): AsyncIterable<Buffer> {
  const { source, path } = await locateFile(context, file);
  let last: Buffer | undefined;
  let [received, fruitless] = [0, 0];
  do {
    const before = received;
    const rest = { start: start + received, length: length - received };
    let failure: unknown = unreachable('it sent another length than it listed');
    try {
      const span = rest.length === file.sizeBytes ? undefined : rest;
      for await (const chunk of (length > 0 && (await source.read(path, span))) || []) {
        if ((received += chunk.length) > length) break;
        if (last) yield last;
        last = chunk;
      }
    } catch (error) {
      failure = error;
    }
    // After a failure this also gives the better cause, such as a tunnel that is down.
    if (!(await isCurrent(context, file))) throw changedAtSource();
    fruitless = received === before && length > 0 ? fruitless + 1 : 0;
    if (received > length || fruitless === mostFruitlessTries) throw asSourceFailure(failure);
  } while (received < length);
  if (last) yield last;
}

/** A listing tells only the name, so the type is put right once the bytes have been seen. */
async function recordType(change: Write, { id, currentVersionId }: FileRow, mimeType: string) {
  const file = await change.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (file?.currentVersionId !== currentVersionId || file.mimeType === mimeType) return;
  await recordRevision(change, file, { mimeType });
}

async function fetchVersion(context: Context, { row, version }: FileAndVersion) {
  const { blobs } = context;
  const { maxUploadMb } = await loadPolicy(context.db, row.orgId);
  if (row.sizeBytes > Math.max(fetchedOnOpening, maxUploadMb * bytesPerMb)) {
    throw new SatchelError(
      'file_too_large',
      `The server fetches a file of at most ${maxUploadMb} MB from a repository.`,
    );
  }
  return withNewBlob(context, async (storageKey, keep) => {
    await blobs.append(
      storageKey,
      0,
      bytesAtSource(context, row, { start: 0, length: row.sizeBytes }),
    );
    const checksum = await blobs.checksum(storageKey);
    const mimeType = await detectTypeOf(
      randomAccess(blobs.source(storageKey), row.sizeBytes),
      row.name,
    );
    return write(context, row.orgId, async (change) => {
      const { db } = change;
      await db
        .updateTable('fileVersions')
        .set({ storageKey, checksum })
        .where('id', '=', version.id)
        .where('checksum', '=', '')
        .execute();
      const [latest] = (await loadVersions(db, [version.id])).values();
      if (!latest) throw notFound('version');
      await recordType(change, row, mimeType);
      // Another node may have been quicker.
      if (latest.storageKey === storageKey) await keep(db);
      return { row: { ...row, mimeType }, version: latest };
    });
  });
}

/** The same file and version, once the bytes are in our own store. */
export async function withBytes(context: Context, held: FileAndVersion): Promise<FileAndVersion> {
  const { id } = held.version;
  if (isStored(held.version)) return held;
  const fetches = fetchesOf(context);
  const fetching = fetches.get(id) ?? fetchVersion(context, held).finally(() => fetches.delete(id));
  fetches.set(id, fetching);
  return inBackground(context, fetching);
}

function passedThrough(context: Context, file: FileRow): BlobSource {
  const chunks = (start: number, length: number) =>
    gathered(bytesAtSource(context, file, { start, length }), bytesPerMb);
  return {
    async read(start, length) {
      const pieces: Buffer[] = [];
      for await (const piece of chunks(start, length)) pieces.push(piece);
      return Buffer.concat(pieces);
    },
    async copyTo(sink, start, length) {
      for await (const piece of chunks(start, length)) await handOver(sink, piece);
    },
  };
}

async function learnType(context: Context, fileId: string) {
  const { db } = context;
  const row = await db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow();
  const [version] = (await loadVersions(db, [row.currentVersionId])).values();
  if (!version || isStored(version) || typedOf(context).has(version.id)) return;
  if (row.sizeBytes <= fetchedOnOpening) return void (await withBytes(context, { row, version }));
  const mimeType = await detectTypeOf(
    randomAccess(passedThrough(context, row), row.sizeBytes),
    row.name,
  );
  if (mimeType !== row.mimeType)
    await write(context, row.orgId, (change) => recordType(change, row, mimeType));
  typedOf(context).set(version.id, true);
}

/** Brings a file's version and type up to date, as far as its source answers in a moment. */
export async function lookCloser(context: Context, file: FileRow): Promise<void> {
  const looking = isCurrent(context, file).then(() => learnType(context, file.id));
  await within(lookCloserMs, Promise.allSettled([inBackground(context, looking)]));
}

/**
 * A large file that came from a source is sent on as it arrives, before its checksum is known. So
 * its ETag is made from its id, unless `ifRange` shows that the caller goes by the checksum.
 */
export async function downloadOf(
  context: Context,
  held: FileAndVersion,
  ifRange?: string | string[],
): Promise<Download> {
  const isLarge = held.version.foundIn !== null && held.version.sizeBytes > fetchedOnOpening;
  const { row, version } = isLarge ? held : await withBytes(context, held);
  const { id, storageKey, sizeBytes, checksum } = version;
  const byChecksum = !isLarge || (isStored(version) && ifRange === `"${checksum}"`);
  return {
    source: isStored(version) ? context.blobs.source(storageKey) : passedThrough(context, row),
    checksum: byChecksum ? checksum : hash('sha256', id),
    mimeType: row.mimeType,
    sizeBytes,
  };
}
