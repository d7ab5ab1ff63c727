// A small new file that comes whole with its creation takes one commit, where tus takes three.
import type { FastifyRequest } from 'fastify';
import { SatchelError } from '../../contract/errors';
import { bytesPerMb } from '../../contract/protocol';
import type { Context } from '../context';
import type { UploadRow } from '../db/schema';
import { addFile } from '../files/records';
import { writeAs } from '../http/api';
import { detectTypeOf } from '../previews/detect-type';
import { withNewBlob } from '../storage/new-blob';
import { perNode } from '../per-node';
import { within } from '../within';
import { checkDestination } from './destination';
import { findUpload, insertUpload, type UploadPlan } from './lifecycle';
import { goesToSource } from './slow-sources';

const mostBytes = bytesPerMb / 4;

const gatherMs = 10;

const storingOf = perNode(() => new Set<Promise<unknown>>());

/** Waits a moment for the other files that are being stored, so that all share a commit. */
async function inCompany(context: Context, storing: Promise<unknown>): Promise<void> {
  const all = storingOf(context).add(storing);
  await storing.finally(() => all.delete(storing));
  if (all.size > 0) await within(gatherMs, Promise.allSettled(all));
}

/** Gives the finished upload, or null, with the body unread, if this one has to go through tus. */
export async function storeWholeFile(
  context: Context,
  { headers, raw, caller }: FastifyRequest,
  plan: UploadPlan,
): Promise<UploadRow | null> {
  const { destination, sizeBytes } = plan;
  const isWhole =
    sizeBytes <= mostBytes &&
    headers['content-length'] === String(sizeBytes) &&
    headers['content-type'] === 'application/offset+octet-stream';
  if (!isWhole || !('folderId' in destination)) return null;
  if ((await findUpload(context.db, plan)) || (await goesToSource(context.db, destination)))
    return null;

  const bytes = await raw.toArray().then(Buffer.concat, () => {
    throw new SatchelError('invalid_request', 'The body was cut off.');
  });
  const read = async (offset: number, length: number) =>
    Uint8Array.from(bytes.subarray(offset, offset + length));
  return withNewBlob(context, async (storageKey, keep) => {
    const mimeType = await detectTypeOf({ size: sizeBytes, read }, destination.name);
    await inCompany(context, context.blobs.append(storageKey, 0, [bytes]));
    const checksum = await context.blobs.checksum(storageKey);
    const content = { storageKey, sizeBytes, checksum, mimeType };
    const upload = await writeAs(context, caller, async (change, access) => {
      // The same creation may have been sent twice at once.
      const twin = await findUpload(change.db, plan);
      if (twin) return twin;
      await checkDestination(access, destination, sizeBytes);
      const file = await addFile(change, { ...destination, createdBy: caller.user.id }, content);
      await keep(change.db);
      return insertUpload(change, plan, { storageKey, receivedBytes: sizeBytes, fileId: file.id });
    });
    if (upload.storageKey === storageKey) context.events.emit('versionAdded', content);
    return upload;
  });
}
