import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore } from './blob-store';
import { fileSource } from './file-source';

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot flush a directory, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

export function createDiskStore(root: string): BlobStore {
  const pathOf = (storageKey: string) => join(root, storageKey.slice(0, 2), storageKey);

  return {
    async append(storageKey, offset, chunks) {
      const path = pathOf(storageKey);
      const isNew = offset === 0;
      if (isNew && (await mkdir(dirname(path), { recursive: true, mode: 0o700 }))) {
        await syncDirectory(root);
      }
      const flags = constants.O_WRONLY | constants.O_APPEND | (isNew ? constants.O_CREAT : 0);
      const file = await open(path, flags, 0o600);
      try {
        // What a crash left beyond the acknowledged length is dropped.
        await file.truncate(offset);
        let length = offset;
        for await (const chunk of chunks) {
          await file.appendFile(chunk);
          length += chunk.length;
        }
        await Promise.all([file.sync(), isNew && syncDirectory(dirname(path))]);
        return length;
      } finally {
        await file.close();
      }
    },

    async checksum(storageKey) {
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
