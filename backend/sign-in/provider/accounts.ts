import { recordEvent } from '../../admin/record';
import type { Write } from '../../db/transactions';
import { findUser } from '../../directory/users';
import { endSessionsOf } from '../sessions';
import type { Vouched } from './hand-off';
import { findProvider } from './records';

type Outcome = { userId: string } | { refusal: string };

/**
 * The first sign-in links the account with that verified address to the provider's subject. From
 * then on only the subject counts, so an address that passes to someone else opens nothing.
 */
export async function accountFor(change: Write, vouched: Vouched): Promise<Outcome> {
  const { db, orgId } = change;
  const { issuer, subject, email, emailVerified } = vouched;
  const provider = await findProvider(db, orgId);
  if (provider?.issuer !== issuer) return { refusal: 'the provider was changed meanwhile' };
  const links = db
    .selectFrom('providerAccounts')
    .innerJoin('users', 'users.id', 'providerAccounts.userId')
    .select(['userId', 'disabled'])
    .where('providerAccounts.orgId', '=', orgId)
    .where('issuer', '=', issuer);
  const disabled = { refusal: 'the account is disabled' };
  const linked = await links.where('subject', '=', subject).executeTakeFirst();
  if (linked) return linked.disabled ? disabled : linked;

  // Some providers send the claim as text.
  const verified = String(emailVerified ?? provider.trustAddresses === 1) === 'true';
  if (typeof email !== 'string') return { refusal: 'the provider gave no address' };
  if (!verified) return { refusal: 'the provider has not verified the address' };
  const user = await findUser(db, orgId, email);
  if (!user) return { refusal: 'no account has the address' };
  if (user.disabled) return disabled;
  if (await links.where('userId', '=', user.id).executeTakeFirst()) {
    return { refusal: 'the account is linked to another subject' };
  }
  const link = { userId: user.id, orgId, issuer, subject };
  await db.insertInto('providerAccounts').values(link).execute();
  await recordEvent(change, user, {
    topic: 'provider',
    verb: 'added',
    subject: user.email,
    details: { issuer },
  });
  // An administrator needs theirs for the day that the provider is down.
  if (user.passwordTemporary && user.role !== 'admin') {
    await db.updateTable('users').set({ passwordHash: '' }).where('id', '=', user.id).execute();
  }
  return link;
}

/** The sessions go too, since whoever held the link may have begun them. */
export async function unlinkProvider(change: Write, userId: string): Promise<void> {
  const link = change.db.deleteFrom('providerAccounts').where('userId', '=', userId);
  if (await link.returning('userId').executeTakeFirst()) await endSessionsOf(change, userId);
}
