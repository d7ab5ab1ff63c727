import type { Actor } from '../access/grants';
import { requireVersion } from '../access/held-files';
import type { Context } from '../context';
import { readAs } from '../http/api';
import { detectTypeOf } from '../previews/detect-type';
import { withBytes, type FileAndVersion } from '../repositories/content';
import { isCurrent } from '../repositories/mirror/refresh';
import { randomAccess } from '../storage/random-access';
import type { Content } from './records';

type Blob = Pick<Content, 'storageKey' | 'sizeBytes'>;

export function typeOfBlob({ blobs }: Context, blob: Blob, name: string): Promise<string> {
  return detectTypeOf(randomAccess(blobs.source(blob.storageKey), blob.sizeBytes), name);
}

/** What a version records about a blob that is whole. */
export async function inspectBlob(
  context: Context,
  { storageKey, sizeBytes }: Blob,
  name: string,
): Promise<Content> {
  const [checksum, mimeType] = await Promise.all([
    context.blobs.checksum(storageKey),
    typeOfBlob(context, { storageKey, sizeBytes }, name),
  ]);
  return { storageKey, sizeBytes, checksum, mimeType };
}

/** A version that the user may view, the current one unless named, once its source agrees. */
export async function requireCheckedVersion(
  context: Context,
  actor: Actor,
  fileId: string,
  versionId?: string,
): Promise<FileAndVersion> {
  const load = () => readAs(context, actor, (access) => requireVersion(access, fileId, versionId));
  const held = await load();
  // A named version is asked for a piece at a time.
  return (await isCurrent(context, held.row, versionId !== undefined)) ? held : load();
}

export async function typeOfVersion(context: Context, { row, version }: FileAndVersion) {
  return version.id === row.currentVersionId
    ? row.mimeType
    : typeOfBlob(context, version, row.name);
}

export async function contentOf(context: Context, held: FileAndVersion) {
  const stored = await withBytes(context, held);
  return { ...stored.version, mimeType: await typeOfVersion(context, stored) };
}

/** The content of a version that the user may view; the current one unless another is named. */
export async function requireContent(
  context: Context,
  actor: Actor,
  fileId: string,
  versionId?: string,
) {
  return contentOf(context, await requireCheckedVersion(context, actor, fileId, versionId));
}
