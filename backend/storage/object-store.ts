// An object cannot be appended to, so a blob is a row of objects, listed in the database. A piece
// is listed once it is stored, and never changes. When two nodes write one upload, the first to
// list a piece wins and the other passes over those bytes, so neither needs a lock.
import { LRUCache } from 'lru-cache';
import { createHash, randomUUID, type Hash } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { Db } from '../db/schema';
import { shorterThanRecorded, type BlobSource, type BlobStore } from './blob-store';
import type { Bucket } from './bucket';
import { gathered, handOver, windows } from './streams';

const pieceBytes = 4 * 1024 * 1024;

/** `lendingDir` takes the copies that programs are given. */
export function createObjectStore(db: Db, bucket: Bucket, lendingDir: string): BlobStore {
  /** The digests so far of blobs that this node alone has written, which saves reading them. */
  const digests = new LRUCache<string, { hash: Hash; length: number }>({ max: 10_000 });
  const piecesOf = (storageKey: string) =>
    db.selectFrom('blobPieces').selectAll().where('storageKey', '=', storageKey);
  const lastOf = (storageKey: string) => piecesOf(storageKey).orderBy('start', 'desc').limit(1);

  async function lengthOf(storageKey: string): Promise<number> {
    const last = await lastOf(storageKey).executeTakeFirst();
    return last ? last.start + last.length : 0;
  }

  /** Gives the blob's length, which is another writer's doing if that one came first. */
  async function addPiece(storageKey: string, start: number, bytes: Buffer): Promise<number> {
    const objectId = randomUUID();
    await bucket.put(`${storageKey}/${objectId}`, bytes);
    const { numInsertedOrUpdatedRows: won } = await db
      .insertInto('blobPieces')
      .values({ storageKey, start, length: bytes.length, objectId })
      .onConflict((taken) => taken.doNothing())
      .executeTakeFirstOrThrow();
    if (!won) {
      await bucket.remove([`${storageKey}/${objectId}`]);
      return lengthOf(storageKey);
    }
    const length = start + bytes.length;
    const before = start ? digests.get(storageKey) : { hash: createHash('sha256'), length: 0 };
    if (before?.length === start)
      digests.set(storageKey, { hash: before.hash.update(bytes), length });
    return length;
  }

  function source(storageKey: string): BlobSource {
    async function read(from: number, wanted: number): Promise<Buffer> {
      if (wanted === 0) return Buffer.alloc(0);
      const first = lastOf(storageKey).where('start', '<=', from).clearSelect().select('start');
      const pieces = await piecesOf(storageKey)
        .where('start', '>=', first)
        .where('start', '<', from + wanted)
        .orderBy('start')
        .execute();
      const last = pieces.at(-1);
      if (!last || last.start + last.length < from + wanted) throw shorterThanRecorded();
      const parts = await pLimit(8).map(pieces, ({ objectId, start, length }) => {
        const [begin, end] = [Math.max(from - start, 0), Math.min(from + wanted - start, length)];
        return bucket.read(`${storageKey}/${objectId}`, begin, end - begin);
      });
      return Buffer.concat(parts);
    }
    return {
      read,
      async copyTo(sink, start, length) {
        for await (const bytes of windows({ read }, start, length)) await handOver(sink, bytes);
      },
    };
  }

  return {
    source,

    async check() {
      await bucket.keysUnder('nothing/')[Symbol.asyncIterator]().next();
    },

    async append(storageKey, offset, chunks) {
      let [stored, received] = [await lengthOf(storageKey), offset];
      for await (const bytes of gathered(chunks, pieceBytes)) {
        const start = received;
        received += bytes.length;
        while (stored < received) {
          if (stored < start) throw shorterThanRecorded();
          stored = await addPiece(storageKey, stored, bytes.subarray(stored - start));
        }
      }
      return received;
    },

    async checksum(storageKey) {
      const length = await lengthOf(storageKey);
      const written = digests.get(storageKey);
      if (written?.length === length) return written.hash.copy().digest('hex');
      const hash = createHash('sha256');
      for await (const bytes of windows(source(storageKey), 0, length)) hash.update(bytes);
      return hash.digest('hex');
    },

    async withPath(storageKey, task) {
      const path = join(lendingDir, randomUUID());
      await mkdir(lendingDir, { recursive: true, mode: 0o700 });
      try {
        const content = windows(source(storageKey), 0, await lengthOf(storageKey));
        await writeFile(path, content, { mode: 0o600 });
        return await task(path);
      } finally {
        await rm(path, { force: true });
      }
    },

    async remove(storageKey) {
      await db.deleteFrom('blobPieces').where('storageKey', '=', storageKey).execute();
      // By the store's own listing, which also has the objects that a crash left unlisted.
      for await (const names of bucket.keysUnder(`${storageKey}/`)) await bucket.remove(names);
    },
  };
}
