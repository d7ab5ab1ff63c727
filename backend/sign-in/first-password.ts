// A password that an administrator has seen opens nothing but the choice of another.
import { passwordLength } from '../../contract/admin-rules';
import { recordEvent } from '../admin/record';
import type { Context } from '../context';
import type { UserRow } from '../db/schema';
import { write } from '../db/transactions';
import { hashPassword, passwordMatches } from './passwords';

export interface Choice {
  newPassword?: string;
  repeated?: string;
}

/** Gives the user with the new password, or the problem for the page to show. */
export async function replaceTemporaryPassword(context: Context, user: UserRow, choice: Choice) {
  const { newPassword, repeated } = choice;
  if (newPassword === undefined) return 'choose';
  const isUnfit =
    newPassword.length < passwordLength.min ||
    newPassword !== repeated ||
    (await passwordMatches(user.passwordHash, newPassword));
  if (isUnfit) return 'unfit';
  const passwordHash = await hashPassword(newPassword);
  return write(context, user.orgId, async (change) => {
    const replaced = await change.db
      .updateTable('users')
      .set({ passwordHash, passwordTemporary: 0 })
      .where('id', '=', user.id)
      // A reset that came in meanwhile must stand.
      .where('passwordHash', '=', user.passwordHash)
      .returningAll()
      .executeTakeFirst();
    if (!replaced) return 'wrong';
    await recordEvent(change, user, { topic: 'password', verb: 'changed', subject: user.email });
    return replaced;
  });
}
