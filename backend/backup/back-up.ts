import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context } from '../context';
import { isoTime, type Db } from '../db/schema';
import { snapshot } from '../db/transactions';
import { markOf } from '../key-mark';
import { isLost, type StoredBlob } from '../storage/blob-store';
import { holdingBlobs } from '../storage/discard';
import { windows } from '../storage/streams';
import { writeArchive, type AddEntry } from './archive';
import { entryNames, smallBlobs, type Manifest } from './manifest';
import { carriedTables, migrationsApplied, readTable } from './tables';

const addWhole = (add: AddEntry, name: string, bytes: Buffer) => add(name, bytes.length, [bytes]);

/** Gives the blobs that the rows speak of. */
async function addTables(db: Db, add: AddEntry): Promise<StoredBlob[]> {
  for (const table of await carriedTables(db)) {
    let number = 0;
    for await (const rows of readTable(db, table)) {
      const packed = await promisify(gzip)(JSON.stringify(rows), { level: 1 });
      await addWhole(add, `tables/${table}/${++number}.json.gz`, packed);
    }
  }
  return (
    db
      .selectFrom('fileVersions')
      .select(['storageKey', 'checksum', 'sizeBytes'])
      .distinct()
      // Without one, it is a file of an internal repository that was never fetched.
      .where('checksum', '<>', '')
      .execute()
  );
}

const nullIfLost = (error: unknown) => (isLost(error) ? null : Promise.reject(error));

/** Null if a small blob is lost. A large one's entry has begun by then, so gaps become zeros. */
async function contentOf({ blobs }: Context, { storageKey, sizeBytes }: StoredBlob) {
  const source = blobs.source(storageKey);
  if (sizeBytes <= smallBlobs.bytes) {
    return source.read(0, sizeBytes).then((bytes) => [bytes], nullIfLost);
  }
  const read = async (start: number, length: number) =>
    (await source.read(start, length).catch(nullIfLost)) ?? Buffer.alloc(length);
  return windows({ read }, 0, sizeBytes);
}

/** Gives the keys of those that the store has lost or altered. They must not stop the rest. */
async function addBlobs(context: Context, add: AddEntry, blobs: StoredBlob[]): Promise<string[]> {
  const damaged: string[] = [];
  for (let at = 0; at < blobs.length; at += smallBlobs.atOnce) {
    const batch = blobs.slice(at, at + smallBlobs.atOnce);
    const contents = await Promise.all(batch.map((blob) => contentOf(context, blob)));
    for (const [index, { storageKey, sizeBytes, checksum }] of batch.entries()) {
      const content = contents[index];
      const found = content && (await add(`blobs/${storageKey}`, sizeBytes, content));
      if (found !== checksum) damaged.push(storageKey);
    }
  }
  return damaged;
}

/** Writes the state of one moment to `file`, while servers go on. `keyFile` is carried along. */
export function backUp(context: Context, file: string, keyFile?: string) {
  return holdingBlobs(context, () =>
    writeArchive(file, async (add) => {
      const manifest: Manifest = {
        createdAt: isoTime(context.now()),
        migrations: await migrationsApplied(context.db),
        keyMark: markOf(context.secretKey),
      };
      await addWhole(add, entryNames.manifest, Buffer.from(JSON.stringify(manifest)));
      if (keyFile) await addWhole(add, entryNames.secretKey, await readFile(keyFile));
      const blobs = await snapshot(context.db, (db) => addTables(db, add));
      return { blobs: blobs.length, damaged: await addBlobs(context, add, blobs) };
    }),
  );
}
