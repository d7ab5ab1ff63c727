import type { Context } from '../context';
import { detectType } from '../previews/detect-type';
import type { Content } from './records';

export function typeOfBlob({ blobs }: Context, storageKey: string, name: string): Promise<string> {
  return blobs.withPath(storageKey, (path) => detectType(path, name));
}

/** What a version records about a blob that is whole. */
export async function inspectBlob(
  context: Context,
  { storageKey, sizeBytes }: Pick<Content, 'storageKey' | 'sizeBytes'>,
  name: string,
): Promise<Content> {
  const [checksum, mimeType] = await Promise.all([
    context.blobs.checksum(storageKey),
    typeOfBlob(context, storageKey, name),
  ]);
  return { storageKey, sizeBytes, checksum, mimeType };
}
