import type { FastifyReply } from 'fastify';
import { SatchelError } from '../../contract/errors';
import type { AuthorizeQuery, CodeExchange } from '../../contract/sign-in';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { digestOf, newSecret } from '../random-secrets';
import { startSession } from './sessions';
import { lifetimes } from './tokens';

const wrongCode = () =>
  new SatchelError('sign_in_failed', 'The sign-in code is wrong, used or expired.');

/** Sends the browser back to the app, with a code that the app exchanges for a session. */
export async function redirectWithCode(
  { db, now }: Context,
  reply: FastifyReply,
  user: { id: string; passwordHash?: string },
  query: AuthorizeQuery,
) {
  const code = newSecret();
  await db
    .insertInto('signInCodes')
    .values({
      hash: digestOf(code),
      userId: user.id,
      passwordDigest: user.passwordHash ? digestOf(user.passwordHash) : null,
      challenge: query.code_challenge,
      redirectUri: query.redirect_uri,
      expiresAt: now() + lifetimes.code,
    })
    .execute();
  const answer = new URLSearchParams({ code, state: query.state });
  return reply.redirect(`${query.redirect_uri}?${answer}`, 303);
}

/** A code serves one try, right or wrong. */
export async function redeemCode(context: Context, exchange: CodeExchange) {
  const { db, now } = context;
  const issued = await db
    .deleteFrom('signInCodes')
    .where('hash', '=', digestOf(exchange.code))
    .returningAll()
    .executeTakeFirst();
  if (
    issued?.challenge !== digestOf(exchange.codeVerifier) ||
    issued.redirectUri !== exchange.redirectUri ||
    issued.expiresAt <= now()
  ) {
    throw wrongCode();
  }
  const { userId } = issued;
  const { orgId } = await db
    .selectFrom('users')
    .select('orgId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { deviceUid, platform } = exchange;
  return write(context, orgId, async (change) => {
    // The password may have been replaced since it was checked, even while it was being checked.
    const user = change.db.selectFrom('users').select('passwordHash').where('id', '=', userId);
    const current = digestOf((await user.executeTakeFirstOrThrow()).passwordHash);
    if ((issued.passwordDigest ?? current) !== current) throw wrongCode();
    return startSession(change, { userId, deviceUid, platform });
  });
}
