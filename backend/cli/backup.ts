import { writeFile } from 'node:fs/promises';
import { backUp } from '../backup/back-up';
import { checkBackup, checkTarget, restore } from '../backup/restore';
import type { Context } from '../context';
import { markOf } from '../key-mark';
import { secretKeyFile } from '../secrets';
import { existing, inData } from './accounts';
import type { DataSettings } from './settings';

const damageListed = 100;

async function describeDamage({ db }: Context, storageKeys: string[]): Promise<string> {
  const versions = await db
    .selectFrom('fileVersions')
    .innerJoin('files', 'files.id', 'fileId')
    .select(['name', 'number', 'storageKey'])
    .where('storageKey', 'in', storageKeys.slice(0, damageListed))
    .execute();
  return [
    `The backup is written, but the store has lost or altered ${storageKeys.length} of its files:`,
    ...versions.map(
      ({ name, number, storageKey }) => `  ${name}, version ${number} (${storageKey})`,
    ),
  ].join('\n');
}

export function writeBackup(file: string, settings: DataSettings) {
  return inData(existing(settings), async (context) => {
    if (!(await context.db.selectFrom('organisations').select('id').executeTakeFirst())) {
      throw new Error('There is no organisation here to back up.');
    }
    const keyFile = settings.secretKey ? undefined : secretKeyFile(settings.data);
    const { blobs, damaged } = await backUp(context, file, keyFile);
    if (damaged.length > 0) throw new Error(await describeDamage(context, damaged));
    console.log(`Wrote ${file}, with ${blobs} stored files.`);
    if (!keyFile) console.log('It does not hold the secret key: keep that safe too.');
  });
}

/** Two installations in one place would each remove what the other still needs. */
async function refuseUsedBucket({ db }: Context, storeUrl: string): Promise<void> {
  const isRetry = await db.selectFrom('blobPieces').selectAll().limit(1).executeTakeFirst();
  if (isRetry) return;
  const bucket = await (await import('../storage/bucket')).openBucket(storeUrl);
  for await (const names of bucket.keysUnder('')) {
    if (names.length > 0)
      throw new Error('The bucket holds objects. Give an empty one, or a new prefix.');
  }
}

export async function restoreBackup(file: string, settings: DataSettings) {
  const backup = await checkBackup(file);
  const keyFile = secretKeyFile(settings.data);
  // Several nodes take their key from the settings alone.
  const carried = settings.databaseUrl || settings.secretKey ? undefined : backup.secretKey;
  const secretKey = settings.secretKey ?? carried;
  await inData({ ...settings, secretKey, anyKey: true }, async (context) => {
    await checkTarget(context, backup);
    if (settings.storeUrl) await refuseUsedBucket(context, settings.storeUrl);
    // A key that is already there has sealed nothing, since there is no data.
    if (carried) await writeFile(keyFile, carried, { mode: 0o600, flush: true });
    await restore(context, backup);
    console.log(`Restored the backup of ${backup.createdAt}.`);
    if (markOf(context.secretKey) === backup.keyMark) return;
    console.error(
      'warning: The backup was made under another secret key. Start the server with that one, or run `satchel key reset`.',
    );
  });
}
