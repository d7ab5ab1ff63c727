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
import { fileSource } from '../storage/file-source';
import { within } from '../within';
import type { KeptVersion } from './kept-versions';

const filesOpenAtOnce = 32;
const fetchMs = 20_000;

/** The bytes of these parts end to end. Each must be one that a plan has listed. */
export async function readBundle(
  { blobs, hasPeers }: Context,
  previews: Previews,
  demand: Demand,
  items: { version: KeptVersion; part: Part }[],
): Promise<Buffer> {
  const entriesByZip = new Map<string, Map<string, Original>>();

  async function made(original: Original, product: Product) {
    // The plan may be another node's, whose parts this one has still to fetch.
    const outcome =
      previews.poll(original, product, demand) ??
      (hasPeers && (await within(fetchMs, previews.make(original, product, demand))));
    if (!outcome) throw notFound('part yet');
    return madeOrThrow(outcome);
  }

  async function entryOf(zip: Original, checksum: string) {
    const list = await made(zip, 'entries');
    const entries = entriesByZip.get(zip.folder) ?? entriesIn(zip, list);
    entriesByZip.set(zip.folder, entries);
    return entries.get(checksum);
  }

  async function locate({ version, part }: (typeof items)[number]) {
    if (part === 'content')
      return { source: blobs.source(version.storageKey), sizeBytes: version.sizeBytes };
    const [, checksum, name] = /^(?:entries\/([^/]+)\/)?([^]*)$/.exec(part)!;
    const derived = derivedParts.find((known) => known === name);
    if (!derived) throw new SatchelError('invalid_request', `There is no part "${part}".`);
    const file = previews.originalOf(version);
    const original = checksum ? await entryOf(file, checksum) : file;
    if (!original) throw notFound('entry');
    const { path, sizeBytes } = await made(original, derived);
    return { source: fileSource(path), sizeBytes };
  }

  const located = await Promise.all(items.map(locate));
  if (located.reduce((total, { sizeBytes }) => total + sizeBytes, 0) > limits.bundleBytes) {
    const limit = `${limits.bundleBytes / bytesPerMb} MB`;
    throw new SatchelError('request_too_large', `A bundle holds at most ${limit}.`);
  }
  const read = ({ source, sizeBytes }: (typeof located)[number]) => source.read(0, sizeBytes);
  return Buffer.concat(await pLimit(filesOpenAtOnce).map(located, read));
}
