// The database holds a mark of its secret key, so that no command goes on under another unnoticed.
import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { Db } from './db/schema';
import { loadSecretKey, secretKeyFile } from './secrets';

export const markOf = (secretKey: Buffer) =>
  createHmac('sha256', secretKey).update('key mark').digest('hex');

const storedMark = async (db: Db) =>
  (await db.selectFrom('keyMark').select('mark').executeTakeFirst())?.mark;

const insertMark = (db: Db, mark: string) => db.insertInto('keyMark').values({ id: 1, mark });

export async function replaceMark(db: Db, mark: string): Promise<void> {
  await insertMark(db, mark)
    .onConflict((earlier) => earlier.column('id').doUpdateSet({ mark }))
    .execute();
}

const wrongKey = () =>
  new Error(
    'This data has another secret key. Give that as SATCHEL_SECRET_KEY, or put its secret.key back. If it is lost, run `satchel key reset`.',
  );

/** The key that the database has been used with. The first one to come is that key. */
export async function requireSecretKey(db: Db, dataDir: string, given?: string): Promise<Buffer> {
  const known = await storedMark(db);
  if (known && !given && !existsSync(secretKeyFile(dataDir))) throw wrongKey();
  const secretKey = await loadSecretKey(dataDir, given);
  const mark = markOf(secretKey);
  if (!known) {
    await insertMark(db, mark)
      .onConflict((another) => another.doNothing())
      .execute();
  }
  if (mark !== (known ?? (await storedMark(db)))) throw wrongKey();
  return secretKey;
}
