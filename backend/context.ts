import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from './db/open';
import type { Db } from './db/schema';
import type { BlobStore, StoredBlob } from './storage/blob-store';
import { createDiskStore } from './storage/disk-store';

/** Hints within this process, sent after the commit. Nothing that must happen depends on them. */
interface Events {
  logged: [];
  versionAdded: [version: StoredBlob & { mimeType: string }];
  /** Versions with these checksums are gone for good, so what was derived from them can go. */
  contentPurged: [checksums: string[]];
}

/** What every part of the backend is given. */
export interface Context {
  db: Db;
  blobs: BlobStore;
  dataDir: string;
  /** Epoch milliseconds. */
  now(): number;
  events: EventEmitter<Events>;
}

export interface ContextOptions {
  dataDir: string;
  inMemory?: boolean;
  now?: () => number;
}

export const databaseFile = (dataDir: string) => join(dataDir, 'satchel.db');

export async function openContext(options: ContextOptions): Promise<Context> {
  const { dataDir, inMemory, now = Date.now } = options;
  const blobDir = join(dataDir, 'blobs');
  await mkdir(blobDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(inMemory ? ':memory:' : databaseFile(dataDir));
  return { db, blobs: createDiskStore(blobDir), dataDir, now, events: new EventEmitter() };
}
