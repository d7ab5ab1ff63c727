import type { Context } from '../context';
import { write } from '../db/transactions';
import { cleanEmail, findUser } from '../directory/users';
import { minutes } from '../durations';
import { digestOf } from '../random-secrets';
import { passwordMatches } from './passwords';

export const throttle = { failures: 10, window: minutes(15) };

interface Attempt {
  orgId: string;
  email: string;
  password: string;
  address: string;
}

/** An attempt counts before its password is checked, so parallel guesses gain nothing. */
function countAttempt(context: Context, orgId: string, key: string): Promise<boolean> {
  return write(context, orgId, async ({ db, now }) => {
    const earlier = await db
      .selectFrom('signInAttempts')
      .select('key')
      .where('key', '=', key)
      .where('createdAt', '>', now - throttle.window)
      .execute();
    if (earlier.length >= throttle.failures) return false;
    await db.insertInto('signInAttempts').values({ key, createdAt: now }).execute();
    return true;
  });
}

export async function checkCredentials(context: Context, attempt: Attempt) {
  const { orgId, email, password, address } = attempt;
  const key = digestOf(JSON.stringify([orgId, cleanEmail(email), address]));
  if (!(await countAttempt(context, orgId, key))) return 'throttled';
  const user = await findUser(context.db, orgId, email);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) return 'wrong';
  if (user.disabled) return 'wrong';
  await context.db.deleteFrom('signInAttempts').where('key', '=', key).execute();
  return user;
}
