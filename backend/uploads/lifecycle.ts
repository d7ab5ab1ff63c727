import { randomUUID } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import { sourceFailures } from '../../contract/source-failures';
import type { Actor } from '../access/grants';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import { insertRow, prepared } from '../db/prepared';
import type { Db, UploadRow } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { loadPolicy } from '../directory/policy';
import { inspectBlob } from '../files/inspect';
import { addFile } from '../files/records';
import { writeAs } from '../http/api';
import { removeDiscardedBlobs } from '../storage/discard';
import { saveOver } from '../versions/conflicts';
import { checkDestination, readMetadata, type Destination } from './destination';

export async function requireUpload(db: Db, id: string): Promise<UploadRow> {
  const upload = await db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst();
  if (!upload) throw notFound('upload');
  return upload;
}

export type UploadPlan = ReturnType<typeof planUpload>;

export function planUpload({ user }: Actor, metadata: string, sizeBytes: number) {
  return { ...readMetadata(metadata), userId: user.id, sizeBytes };
}

const uploadsBy = prepared((db, userId: string, clientId: string) =>
  db
    .selectFrom('uploads')
    .selectAll()
    .where('userId', '=', userId)
    .where('clientId', '=', clientId),
);

/** The upload that this user already created with the same `uploadId`. */
export async function findUpload(db: Db, plan: UploadPlan): Promise<UploadRow | undefined> {
  const { userId, clientId, destination, sizeBytes } = plan;
  if (!clientId) return undefined;
  const [known] = await uploadsBy(db, userId, clientId);
  const isSame =
    known?.destination === JSON.stringify(destination) && known.sizeBytes === sizeBytes;
  if (!known || isSame) return known;
  throw new SatchelError('already_exists', 'That uploadId belongs to another file.');
}

export async function insertUpload(
  { db, now }: Write,
  { destination, clientId = randomUUID(), ...plan }: UploadPlan,
  progress: Pick<UploadRow, 'storageKey' | 'receivedBytes' | 'fileId'>,
): Promise<UploadRow> {
  const identity = { id: randomUUID(), clientId, destination: JSON.stringify(destination) };
  const upload = { ...plan, ...identity, ...progress, touchedAt: now };
  await insertRow(db, 'uploads', upload);
  return upload;
}

export function openUpload(context: Context, actor: Actor, plan: UploadPlan) {
  return writeAs(context, actor, async (change, access) => {
    const known = await findUpload(change.db, plan);
    if (known) return known;
    await checkDestination(access, plan.destination, plan.sizeBytes);
    return insertUpload(change, plan, { storageKey: randomUUID(), receivedBytes: 0, fileId: null });
  });
}

/** Drops an upload and its bytes, unless it has become a version. */
export async function abandonUpload(context: Context, id: string): Promise<void> {
  const owner = await context.db
    .selectFrom('uploads')
    .innerJoin('users', 'users.id', 'uploads.userId')
    .select('orgId')
    .where('uploads.id', '=', id)
    .executeTakeFirst();
  if (!owner) return;
  // As the only writer, so that another node is not making it a version meanwhile.
  await write(context, owner.orgId, async ({ db }) => {
    const blob = await db
      .deleteFrom('uploads')
      .where('id', '=', id)
      .where('fileId', 'is', null)
      .returning('storageKey')
      .executeTakeFirst();
    if (blob) await db.insertInto('discardedBlobs').values(blob).execute();
  });
  await removeDiscardedBlobs(context);
}

async function nameOf(db: Db, destination: Destination): Promise<string> {
  if ('name' in destination) return destination.name;
  const file = db.selectFrom('files').select('name').where('id', '=', destination.fileId);
  return (await file.executeTakeFirst())?.name ?? '';
}

async function commitUpload(context: Context, { user }: Actor, upload: UploadRow) {
  const destination: Destination = JSON.parse(upload.destination);
  if (upload.sizeBytes === 0) await context.blobs.append(upload.storageKey, 0, []);
  const content = await inspectBlob(context, upload, await nameOf(context.db, destination));
  const actor = { user, policy: await loadPolicy(context.db, user.orgId) };
  const fileId = await writeAs(context, actor, async (change, access) => {
    const finished = (await requireUpload(change.db, upload.id)).fileId;
    if (finished) return finished;
    const target = await checkDestination(access, destination, upload.sizeBytes);
    const { id } =
      'replaces' in target
        ? await saveOver(change, target.replaces, target, user.id, content)
        : await addFile(change, { ...target, createdBy: user.id }, content);
    await change.db
      .updateTable('uploads')
      .set({ fileId: id })
      .where('id', '=', upload.id)
      .execute();
    return id;
  });
  context.events.emit('versionAdded', content);
  return fileId;
}

/** Gives the file's id once all bytes are in, making the version if that is still to do. */
export async function settleUpload(context: Context, actor: Actor, upload: UploadRow) {
  if (upload.fileId !== null || upload.receivedBytes < upload.sizeBytes) return upload.fileId;
  try {
    return await commitUpload(context, actor, upload);
  } catch (error) {
    // A refusal is final. After any other failure the bytes stay for another try.
    if (error instanceof SatchelError && !sourceFailures.includes(error.code))
      await abandonUpload(context, upload.id);
    throw error;
  }
}
