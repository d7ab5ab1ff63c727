import { LRUCache } from 'lru-cache';
import { createHash, type Hash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { access, mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore, Chunks } from './blob-store';
import { fileSource } from './file-source';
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

/** Receiving, writing and flushing overlap, so that the last flush has little left to do. */
async function writeAll(file: FileHandle, chunks: Chunks, hash?: Hash): Promise<number> {
  let [length, flushed] = [0, 0];
  let [writing, flushing] = [Promise.resolve(), Promise.resolve()];
  for await (const bytes of gathered(chunks, batchBytes)) {
    await writing;
    if (length - flushed >= flushBytes) {
      await flushing;
      [flushing, flushed] = [file.datasync(), length];
    }
    writing = file.appendFile(bytes);
    // Their failures are thrown where they are awaited.
    void Promise.allSettled([writing, flushing]);
    hash?.update(bytes);
    length += bytes.length;
  }
  await Promise.all([writing, flushing]);
  return length;
}

export function createDiskStore(root: string): BlobStore {
  /** The digests so far of blobs that are being written, which saves reading them again. */
  const digests = new LRUCache<string, { hash: Hash; length: number }>({ max: 10_000 });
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
      const before = isNew ? { hash: createHash('sha256'), length: 0 } : digests.get(storageKey);
      const hash = before?.length === offset ? before.hash : undefined;
      digests.delete(storageKey);
      const file = await (isNew ? create(path) : open(path, appending));
      try {
        // What a crash left beyond the acknowledged length is dropped.
        if (!isNew) await file.truncate(offset);
        const length = offset + (await writeAll(file, chunks, hash));
        await Promise.all([file.sync(), isNew && syncDirectory(dirname(path))]);
        if (hash) digests.set(storageKey, { hash, length });
        return length;
      } finally {
        await file.close();
      }
    },

    async checksum(storageKey) {
      const written = digests.get(storageKey);
      if (written) return written.hash.copy().digest('hex');
      const hash = createHash('sha256');
      const chunks = createReadStream(pathOf(storageKey), { highWaterMark: 256 * 1024 });
      for await (const chunk of chunks) hash.update(chunk);
      return hash.digest('hex');
    },

    source: (storageKey) => fileSource(pathOf(storageKey)),
    withPath: (storageKey, task) => task(pathOf(storageKey)),
    remove: (storageKey) => rm(pathOf(storageKey), { force: true }),
  };
}
