import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from './db/schema';
import { openSqlite } from './db/sqlite';
import { requireSecretKey } from './key-mark';
import { loadSecretKey } from './secrets';
import type { BlobStore, StoredBlob } from './storage/blob-store';
import { createDiskStore } from './storage/disk-store';
import { createObjectStore } from './storage/object-store';

/** Hints within this process, sent after the commit. Nothing that must happen depends on them. */
interface Events {
  logged: [];
  versionAdded: [version: StoredBlob & { mimeType: string }];
  /**
   * Versions with these checksums are gone for good, so what was derived from them can go. Sent
   * with none where another node may have purged some.
   */
  contentPurged: [checksums: string[]];
}

/** What every part of the backend is given. */
export interface Context {
  db: Db;
  blobs: BlobStore;
  /** With several nodes, each has its own, and it holds only what can be made again. */
  dataDir: string;
  /** Other nodes may be serving the same data. */
  hasPeers: boolean;
  /** Seals stored credentials. The same on every node. */
  secretKey: Buffer;
  /** Epoch milliseconds. */
  now(): number;
  events: EventEmitter<Events>;
}

export interface ContextOptions {
  dataDir: string;
  /** PostgreSQL and an object store, both or neither, in place of `dataDir`. */
  databaseUrl?: string;
  storeUrl?: string;
  inMemory?: boolean;
  /** Without it, a key is kept in `dataDir`. */
  secretKey?: string;
  /** For the commands that decide which key the data has. */
  anyKey?: boolean;
  now?: () => number;
}

export const databaseFile = (dataDir: string) => join(dataDir, 'satchel.db');

async function openLocal({ dataDir, inMemory }: ContextOptions) {
  const blobDir = join(dataDir, 'blobs');
  await mkdir(blobDir, { recursive: true, mode: 0o700 });
  const db = await openSqlite(inMemory ? ':memory:' : databaseFile(dataDir));
  return { db, blobs: createDiskStore(blobDir), hasPeers: false };
}

async function openShared({ dataDir, databaseUrl, storeUrl, secretKey }: ContextOptions) {
  if (!databaseUrl || !storeUrl) {
    throw new Error('Give --database-url and --store-url together: nodes must share both.');
  }
  if (!secretKey) {
    throw new Error('Give --secret-key (SATCHEL_SECRET_KEY) too: the same one on every node.');
  }
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // A single server never loads these libraries.
  const bucket = await (await import('./storage/bucket')).openBucket(storeUrl);
  const db = await (await import('./db/postgres')).openPostgres(databaseUrl);
  // The server empties this folder when it starts.
  const lendingDir = join(dataDir, 'previews', 'scratch');
  return { db, blobs: createObjectStore(db, bucket, lendingDir), hasPeers: true };
}

export async function openContext(options: ContextOptions): Promise<Context> {
  const { dataDir, databaseUrl, storeUrl, now = Date.now } = options;
  const storage = await (databaseUrl || storeUrl ? openShared : openLocal)(options);
  const loading = options.anyKey
    ? loadSecretKey(dataDir, options.secretKey)
    : requireSecretKey(storage.db, dataDir, options.secretKey);
  const secretKey = await loading.catch(async (error) => {
    await storage.db.destroy();
    throw error;
  });
  return { ...storage, dataDir, secretKey, now, events: new EventEmitter() };
}
