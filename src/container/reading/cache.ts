import { Mutex } from 'async-mutex';
import { hasCode } from '../../../contract/errors';
import type { PartAddress, PartPiece } from '../../api/content-calls';
import { partLabel } from '../offline/copies';
import type { Bytes } from '../ports';
import { blobSegments, type SegmentReader } from '../sealing/blob-reader';
import { openJournal } from '../sealing/journal';
import { lastSegment, type SegmentCipher } from '../sealing/segments';
import type { SealedStore } from '../sealing/store';
import { ignoreFailure } from '../tasks';

export const cacheLimitBytes = 512 * 1024 * 1024;
const mostEntries = 10_000;

export type PartFacts = Omit<PartPiece, 'bytes'>;

export interface CacheEntry extends PartFacts {
  fileId: string;
  versionId: string;
  folderId: string;
  blob: string;
  /** Which are stored, so that a miss need not wait for the disk. */
  segments: number[];
  storedBytes: number;
  usedAt: number;
}

const keyOf = ({ fileId, versionId, part }: PartAddress) => partLabel(fileId, versionId, part);

export type Cache = Awaited<ReturnType<typeof openCache>>;

/** Whichever segments of viewed files were read, sealed. The least recently used give way. */
export async function openCache(
  store: SealedStore,
  now: () => number,
  limitBytes = cacheLimitBytes,
) {
  const names = await store.names();
  const journal = await openJournal<{ entries: CacheEntry }>(store, 'cache', names);
  const entries = journal.table('entries');
  await store.removeOrphans(names, new Set([...entries.values()].map(({ blob }) => blob)));
  const writing = new Mutex();
  const lastKeeps = new Map<string, Promise<unknown>>();
  const bytes = () => [...entries.values()].reduce((sum, entry) => sum + entry.storedBytes, 0);

  async function evict(keys: string[]) {
    const blobs = keys.flatMap((key) => entries.get(key)?.blob ?? []);
    for (const key of keys) journal.set('entries', key, undefined);
    await store.remove(blobs);
    await journal.save().catch(ignoreFailure);
  }

  /** False if `needed` more bytes do not fit even with every other entry gone. */
  async function makeRoom(key: string, needed: number) {
    if ((entries.get(key)?.storedBytes ?? 0) + needed > limitBytes) return false;
    let excessBytes = bytes() + needed - limitBytes;
    let excessEntries = entries.size + 1 - mostEntries;
    if (excessBytes <= 0 && excessEntries <= 0) return true;
    const victims: string[] = [];
    for (const [other, entry] of [...entries].sort(([, a], [, b]) => a.usedAt - b.usedAt)) {
      if (excessBytes <= 0 && excessEntries <= 0) break;
      if (other === key) continue;
      victims.push(other);
      excessBytes -= entry.storedBytes;
      excessEntries--;
    }
    await evict(victims);
    return true;
  }

  // Both spare a read of the first segment, which holds the header.
  let lastRead: { blob: string; read: SegmentReader } | undefined;
  let lastWritten: { blob: string; cipher: SegmentCipher } | undefined;
  async function cipherFor(key: string, entry: CacheEntry | undefined) {
    if (!entry) return store.sealing.begin(key);
    if (lastWritten?.blob !== entry.blob) {
      const first = (await store.get(entry.blob, 0)) ?? new Uint8Array();
      lastWritten = { blob: entry.blob, cipher: await store.sealing.resume(key, first) };
    }
    return lastWritten.cipher;
  }

  async function write(
    address: PartAddress,
    folderId: string,
    facts: PartFacts,
    segment: number,
    plain: Bytes,
  ) {
    const key = keyOf(address);
    if (entries.has(key) && (segment === 0 || entries.get(key)?.checksum !== facts.checksum))
      await evict([key]);
    const before = entries.get(key);
    // The first segment holds the header that the others are sealed by.
    if ((segment > 0 && !before) || !(await makeRoom(key, plain.length))) return;
    const cipher = await cipherFor(key, before);
    const { fileId, versionId } = address;
    const blob = before?.blob ?? store.newBlobName();
    await store.put([
      {
        name: blob,
        segment,
        bytes: await cipher.seal(segment, segment === lastSegment(facts.sizeBytes), plain),
      },
    ]);
    lastWritten = { blob, cipher };
    journal.set('entries', key, {
      ...facts,
      fileId,
      versionId,
      folderId,
      blob,
      segments: [...(before?.segments ?? []), segment],
      storedBytes: (before?.storedBytes ?? 0) + plain.length,
      usedAt: now(),
    });
    await journal.save();
  }

  return {
    bytes,
    folderIds: () => new Set([...entries.values()].map(({ folderId }) => folderId)),
    isEmpty: () => entries.size === 0,
    holdsContentOf: (id: string) =>
      [...entries].some(([key, { fileId }]) => fileId === id && !key.endsWith('/thumbnail')),

    use(address: PartAddress): PartFacts | undefined {
      const entry = entries.get(keyOf(address));
      if (entry) journal.set('entries', keyOf(address), { ...entry, usedAt: now() });
      return entry;
    },

    /** Null for a segment that was never read, or is damaged. */
    async segment(address: PartAddress, checksum: string, segment: number) {
      const entry = entries.get(keyOf(address));
      if (entry?.checksum !== checksum || !entry.segments.includes(segment)) return null;
      const { blob, sizeBytes } = entry;
      if (lastRead?.blob !== blob) {
        lastRead = { blob, read: blobSegments(store, blob, keyOf(address), sizeBytes) };
      }
      return lastRead.read(segment).catch((error: unknown) => {
        if (hasCode(error, 'copy_damaged')) return null;
        throw error;
      });
    },

    /** Viewing goes on whether or not the disk takes it. */
    keep(allowed: () => boolean, ...segment: Parameters<typeof write>) {
      const key = keyOf(segment[0]);
      const kept: Promise<unknown> = writing
        .runExclusive(async () => (allowed() ? write(...segment) : undefined))
        .catch(ignoreFailure)
        .then(() => lastKeeps.get(key) === kept && lastKeeps.delete(key));
      lastKeeps.set(key, kept);
      return kept;
    },

    /** Settles once all that was given to `keep` for this part is stored. */
    written: (address: PartAddress) => lastKeeps.get(keyOf(address)),

    retain: (keep: (entry: CacheEntry) => boolean) =>
      writing.runExclusive(() =>
        evict([...entries].flatMap(([key, entry]) => (keep(entry) ? [] : [key]))),
      ),
  };
}
