import type { Actor } from '../access/grants';
import { requireVersion } from '../access/held-files';
import type { Context } from '../context';
import { readAs } from '../http/api';
import { detectTypeOf } from '../previews/detect-type';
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

/** The content of a version that the user may view; the current one unless another is named. */
export async function requireContent(
  context: Context,
  actor: Actor,
  fileId: string,
  versionId?: string,
) {
  const { row, version } = await readAs(context, actor, (access) =>
    requireVersion(access, fileId, versionId),
  );
  const isCurrent = version.id === row.currentVersionId;
  const mimeType = isCurrent ? row.mimeType : await typeOfBlob(context, version, row.name);
  return { ...version, mimeType };
}
