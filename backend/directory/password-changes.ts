import type { PasswordChange } from '../../contract/admin';
import { SatchelError } from '../../contract/errors';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import type { UserRow } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { writeAs, type Caller } from '../http/api';
import { checkCredentials } from '../sign-in/credentials';
import { generatePassword, hashPassword } from '../sign-in/passwords';
import { endSessionsOf } from '../sign-in/sessions';
import { requireAccount } from './accounts';
import { findUser } from './users';

/** Ends all that the old password began, except on the device that asks. */
async function replaceHash(
  change: Write,
  caller: Caller,
  userId: string,
  password: Pick<UserRow, 'passwordHash' | 'passwordTemporary'>,
) {
  await change.db.updateTable('users').set(password).where('id', '=', userId).execute();
  await endSessionsOf(change, userId, caller.device.id);
}

export async function changeOwnPassword(
  context: Context,
  caller: Caller,
  { current, password }: PasswordChange,
): Promise<void> {
  const { id, orgId, email } = caller.user;
  const wrong = new SatchelError('password_wrong', 'The current password is wrong.');
  // Guesses count against the device, so that a change of network gains no more of them.
  const attempt = { orgId, email, password: current, address: caller.device.id };
  const checked = await checkCredentials(context, attempt);
  if (checked === 'throttled') {
    throw new SatchelError('too_many_attempts', 'Too many wrong passwords. Try again later.');
  }
  if (typeof checked === 'string') throw wrong;
  const passwordHash = await hashPassword(password);
  await writeAs(context, caller, async (change) => {
    // A reset that came in meanwhile must stand.
    const stored = await findUser(change.db, orgId, email);
    if (stored?.passwordHash !== checked.passwordHash) throw wrong;
    await replaceHash(change, caller, id, { passwordHash, passwordTemporary: 0 });
  });
}

export async function resetPassword(context: Context, caller: Caller, userId: string) {
  const password = generatePassword();
  const passwordHash = await hashPassword(password);
  await write(context, caller.user.orgId, async (change) => {
    const { email: subject } = await requireAccount(change, userId);
    await replaceHash(change, caller, userId, { passwordHash, passwordTemporary: 1 });
    await recordAction(change, caller.user, { topic: 'password', verb: 'renewed', subject });
  });
  return { password };
}
