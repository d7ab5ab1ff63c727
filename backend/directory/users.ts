import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { SatchelError } from '../../contract/errors';
import type { User } from '../../contract/model';
import { searchText } from '../../contract/text-keys';
import type { Context } from '../context';
import { flag, type Db } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { addRootFolder } from '../folders/members';
import { generatePassword, hashPassword } from '../sign-in/passwords';

export const userColumns = [
  'users.id',
  'users.orgId',
  'users.email',
  'users.displayName',
  'users.role',
  'users.locale',
  'users.homeFolderId',
] as const;

export const cleanEmail = (typed: string) => typed.trim().normalize('NFC').toLowerCase();

const emailAddress = z.email({ pattern: z.regexes.unicodeEmail });

export function findUser(db: Db, orgId: string, email: string) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('email', '=', cleanEmail(email))
    .executeTakeFirst();
}

/** An address and a name as they are stored. With no name, the address serves as one. */
export function identityColumns(typed: { email: string; displayName?: string }) {
  const email = cleanEmail(typed.email);
  if (!emailAddress.safeParse(email).success) {
    throw new SatchelError('email_invalid', `"${email}" is not an email address.`);
  }
  const oneLine = typed.displayName?.toWellFormed().replace(/[\s\p{Cc}]+/gu, ' ');
  const displayName = oneLine?.trim().normalize('NFC') || email;
  return { email, displayName, searchText: searchText(displayName, [email]) };
}

export async function requireFreeEmail({ db, orgId }: Write, email: string): Promise<void> {
  if (!(await findUser(db, orgId, email))) return;
  throw new SatchelError('already_exists', `${email} already has an account.`);
}

export type NewUser = Pick<User, 'orgId' | 'email'> &
  Partial<Pick<User, 'displayName' | 'role' | 'locale'>> & {
    password?: string;
    passwordTemporary?: boolean;
  };

/**
 * Adds a user with an empty home folder. A password is generated unless one is given. `alongside`
 * runs in the same transaction.
 */
export async function createUser(
  context: Context,
  details: NewUser,
  alongside?: (change: Write, user: User) => Promise<void>,
) {
  const { orgId, role = 'member', locale = 'en', password = generatePassword() } = details;
  const identity = identityColumns(details);
  const { email, displayName } = identity;
  const ids = { id: randomUUID(), homeFolderId: randomUUID() };
  const user: User = { ...ids, orgId, email, displayName, role, locale };
  const passwordHash = await hashPassword(password);
  const passwordTemporary = flag(details.passwordTemporary ?? false);

  await write(context, orgId, async (change) => {
    const { db } = change;
    await requireFreeEmail(change, email);
    await db
      .insertInto('users')
      .values({
        ...user,
        ...identity,
        passwordHash,
        passwordTemporary,
        accessRevision: 0,
        disabled: 0,
      })
      .execute();
    const { id: repositoryId, name } = await db
      .selectFrom('repositories')
      .select(['id', 'name'])
      .where('orgId', '=', orgId)
      .where('personal', '=', 1)
      .executeTakeFirstOrThrow();
    await addRootFolder(change, { repositoryId, name, ownerId: user.id }, user.homeFolderId);
    await alongside?.(change, user);
  });
  return { user, password };
}

export async function setPassword({ db }: Context, userId: string, password: string) {
  const passwordHash = await hashPassword(password);
  await db
    .updateTable('users')
    .set({ passwordHash, passwordTemporary: 0 })
    .where('id', '=', userId)
    .execute();
}
