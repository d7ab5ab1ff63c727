import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { constants } from 'node:fs';
import { access, mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore, Chunks } from './blob-store';
import { fileSource } from './file-source';
import { forgetHash, hashFile } from './hash-file';
import { gathered } from './streams';

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot flush a directory, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

const appending = constants.O_WRONLY | constants.O_APPEND;
const batchBytes = 1024 * 1024;
const flushBytes = 32 * batchBytes;

const hashAhead = (path: string, end: number) => void Promise.allSettled([hashFile(path, end)]);

/**
 * Receiving, writing, hashing and flushing overlap, so that little is left to do at the end. Gives
 * the file's new length, and the last batch.
 */
async function writeAll(file: FileHandle, path: string, offset: number, chunks: Chunks) {
  let [length, flushed] = [offset, offset];
  let [writing, flushing] = [Promise.resolve(), Promise.resolve()];
  let last: Buffer = Buffer.of();
  for await (last of gathered(chunks, batchBytes)) {
    await writing;
    if (length > 0) hashAhead(path, length);
    if (length - flushed >= flushBytes) {
      await flushing;
      [flushing, flushed] = [file.datasync(), length];
    }
    writing = file.appendFile(last);
    // Their failures are thrown where they are awaited.
    void Promise.allSettled([writing, flushing]);
    length += last.length;
  }
  await Promise.all([writing, flushing]);
  return { length, last };
}

export function createDiskStore(root: string): BlobStore {
  /** Of blobs that came in one batch, which are not worth a trip to the other thread. */
  const smallChecksums = new LRUCache<string, string>({ max: 10_000 });
  const pathOf = (storageKey: string) => join(root, storageKey.slice(0, 2), storageKey);

  async function create(path: string): Promise<FileHandle> {
    const make = () => open(path, appending | constants.O_CREAT | constants.O_TRUNC, 0o600);
    // Nearly always the folder is there already.
    return make().catch(async (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await syncDirectory(root);
      return make();
    });
  }

  return {
    check: () => access(root, constants.R_OK | constants.W_OK),

    async append(storageKey, offset, chunks) {
      const path = pathOf(storageKey);
      const isNew = offset === 0;
      smallChecksums.delete(storageKey);
      const file = await (isNew ? create(path) : open(path, appending));
      try {
        // What a crash left beyond the acknowledged length is dropped.
        if (!isNew) await file.truncate(offset);
        else forgetHash(path);
        const { length, last } = await writeAll(file, path, offset, chunks);
        await Promise.all([file.sync(), isNew && syncDirectory(dirname(path))]);
        if (last.length === length)
          smallChecksums.set(storageKey, createHash('sha256').update(last).digest('hex'));
        return length;
      } finally {
        await file.close();
      }
    },

    checksum: async (storageKey) => smallChecksums.get(storageKey) ?? hashFile(pathOf(storageKey)),
    source: (storageKey) => fileSource(pathOf(storageKey)),
    withPath: (storageKey, task) => task(pathOf(storageKey)),
    remove: (storageKey) => rm(pathOf(storageKey), { force: true }),
  };
}
