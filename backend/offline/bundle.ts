import pLimit from 'p-limit';
import { SatchelError } from '../../contract/errors';
import { derivedParts, type Part } from '../../contract/parts';
import { bytesPerMb, limits } from '../../contract/protocol';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import type { Demand } from '../previews/fair-queue';
import type { Original } from '../previews/maker';
import { madeOrThrow } from '../previews/part-cache';
import type { Product } from '../previews/recipes';
import { entriesIn, type Previews } from '../previews/service';
import type { BlobSource } from '../storage/blob-store';
import { fileSource } from '../storage/file-source';
import type { KeptVersion } from './kept-versions';

const filesOpenAtOnce = 32;

/** The bytes of these parts end to end. Each must be one that a plan has listed. */
export async function readBundle(
  { blobs }: Context,
  previews: Previews,
  demand: Demand,
  items: { version: KeptVersion; part: Part }[],
): Promise<Buffer> {
  const entriesByZip = new Map<string, Map<string, Original>>();

  function made(original: Original, product: Product) {
    const outcome = previews.poll(original, product, demand);
    if (!outcome) throw notFound('part yet');
    return madeOrThrow(outcome);
  }

  function entryOf(zip: Original, checksum: string) {
    const entries = entriesByZip.get(zip.folder) ?? entriesIn(zip, made(zip, 'entries'));
    entriesByZip.set(zip.folder, entries);
    return entries.get(checksum);
  }

  const located = items.map(({ version, part }): { source: BlobSource; sizeBytes: number } => {
    if (part === 'content')
      return { source: blobs.source(version.storageKey), sizeBytes: version.sizeBytes };
    const [, checksum, name] = /^(?:entries\/([^/]+)\/)?([^]*)$/.exec(part)!;
    const derived = derivedParts.find((known) => known === name);
    if (!derived) throw new SatchelError('invalid_request', `There is no part "${part}".`);
    const file = previews.originalOf(version);
    const original = checksum ? entryOf(file, checksum) : file;
    if (!original) throw notFound('entry');
    const { path, sizeBytes } = made(original, derived);
    return { source: fileSource(path), sizeBytes };
  });

  if (located.reduce((total, { sizeBytes }) => total + sizeBytes, 0) > limits.bundleBytes) {
    const limit = `${limits.bundleBytes / bytesPerMb} MB`;
    throw new SatchelError('request_too_large', `A bundle holds at most ${limit}.`);
  }
  const read = ({ source, sizeBytes }: (typeof located)[number]) => source.read(0, sizeBytes);
  return Buffer.concat(await pLimit(filesOpenAtOnce).map(located, read));
}
