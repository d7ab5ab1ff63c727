import { buffer, json, text } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { writeAlone } from '../db/transactions';
import { replaceMark } from '../key-mark';
import { readArchive } from './archive';
import { entryNames, manifestFields, smallBlobs, type Manifest } from './manifest';
import { restartLogs } from './restart-logs';
import { addRows, checkingReferencesLast, holdsData, migrationsApplied } from './tables';

export interface Backup extends Manifest {
  file: string;
  secretKey?: string;
}

/** Reads the whole file, and throws unless it is a backup just as it was written. */
export async function checkBackup(file: string): Promise<Backup> {
  let [manifest, secretKey]: [unknown?, string?] = [];
  try {
    for await (const { name, content } of readArchive(file)) {
      if (name === entryNames.manifest) manifest = await json(content);
      if (name === entryNames.secretKey) secretKey = await text(content);
    }
    return { ...manifestFields.parse(manifest), file, secretKey };
  } catch (cause) {
    // The system's own errors say more: no such file, or no permission.
    if ((cause as NodeJS.ErrnoException).syscall) throw cause;
    throw new Error(`${file} is cut short, damaged or not a Satchel backup.`, { cause });
  }
}

async function refuseData(db: Db): Promise<void> {
  if (!(await holdsData(db))) return;
  throw new Error('There is Satchel data here already. Restore into an empty folder or database.');
}

export async function checkTarget({ db }: Context, backup: Backup): Promise<void> {
  await refuseData(db);
  if (isDeepStrictEqual(backup.migrations, await migrationsApplied(db))) return;
  throw new Error('Another release of Satchel made this backup. Restore with that, then upgrade.');
}

async function restoreBlobs({ blobs }: Context, file: string): Promise<void> {
  let batch: [string, Buffer][] = [];
  const storeBatch = () => Promise.all(batch.map(([key, bytes]) => blobs.append(key, 0, [bytes])));
  for await (const { name, size, content } of readArchive(file)) {
    const storageKey = /^blobs\/([\w-]+)$/.exec(name)?.[1];
    if (!storageKey) continue;
    if (size > smallBlobs.bytes) await blobs.append(storageKey, 0, content);
    else if (batch.push([storageKey, await buffer(content)]) === smallBlobs.atOnce) {
      await storeBatch();
      batch = [];
    }
  }
  await storeBatch();
}

async function restoreRows(db: Db, file: string): Promise<void> {
  for await (const { name, content } of readArchive(file)) {
    const [kind, table] = name.split('/');
    if (kind === 'blobs') return;
    if (table) await addRows(db, table, JSON.parse(String(gunzipSync(await buffer(content)))));
  }
}

/** The rows come last and in one transaction, so a restore that is cut can just be run again. */
export async function restore(context: Context, backup: Backup): Promise<void> {
  await checkTarget(context, backup);
  await restoreBlobs(context, backup.file);
  await writeAlone(context.db, async (db) => {
    await refuseData(db);
    await checkingReferencesLast(db, () => restoreRows(db, backup.file));
    // Their bytes are not in a backup, so their devices must begin again.
    await db.deleteFrom('uploads').where('fileId', 'is', null).execute();
    await replaceMark(db, backup.keyMark);
    await restartLogs(db, context.now());
  });
}
