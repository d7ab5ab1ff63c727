// The authorisation code flow towards the organisation's provider, with state, nonce and PKCE.
import * as oidc from 'openid-client';
import { SatchelError } from '../../../contract/errors';
import type { AuthorizeQuery } from '../../../contract/sign-in';
import type { Context } from '../../context';
import type { HandOffRow, ProviderRow } from '../../db/identity-rows';
import { minutes } from '../../durations';
import { digestOf, newSecret } from '../../random-secrets';
import { languageFor } from '../page/texts';
import { isSafeAddress } from '../redirects';
import { discover } from './discovery';
import { secretOf } from './records';

/** Long enough for a second factor, or a change of password on the way. */
const lifetime = minutes(30);
/** Covers the provider's rounding to seconds, and its time to answer. */
const slackSeconds = 5;

/**
 * Each organisation has its own, so that one's provider cannot pass off a reply that another's
 * gave.
 */
export function callbackUriOf(orgId: string, origin: URL): string {
  if (isSafeAddress(origin)) return new URL(`/auth/callback/${orgId}`, origin).href;
  throw new SatchelError('invalid_request', 'Off loopback, the server needs --public-url.');
}

/** Gives the address at the provider to send the browser to. */
export async function beginHandOff(
  context: Context,
  provider: ProviderRow,
  query: AuthorizeQuery,
  callbackUri: string,
): Promise<string> {
  const { db, now } = context;
  const config = await discover(provider, secretOf(context, provider), callbackUri);
  const [state, nonce, verifier] = [newSecret(), newSecret(), newSecret()];
  await db
    .deleteFrom('handOffs')
    .where('startedAt', '<', now() - lifetime)
    .execute();
  await db
    .insertInto('handOffs')
    .values({
      stateHash: digestOf(state),
      orgId: provider.orgId,
      nonce,
      verifier,
      callbackUri,
      query: JSON.stringify(query),
      startedAt: now(),
    })
    .execute();
  return oidc.buildAuthorizationUrl(config, {
    redirect_uri: callbackUri,
    scope: 'openid email',
    state,
    nonce,
    code_challenge: digestOf(verifier),
    code_challenge_method: 'S256',
    // After a wipe or a sign-out, the provider's own cookie must not be enough.
    prompt: 'login',
    max_age: '0',
    ui_locales: languageFor(query.lang),
  }).href;
}

/** A hand-off serves one reply, right or wrong. */
export function takeHandOff({ db }: Context, orgId: string, state: string) {
  return db
    .deleteFrom('handOffs')
    .where('stateHash', '=', digestOf(state))
    .where('orgId', '=', orgId)
    .returningAll()
    .executeTakeFirst();
}

/** Whom the provider vouches for. */
export interface Vouched {
  issuer: string;
  subject: string;
  email: unknown;
  emailVerified: unknown;
}

/** Throws unless the reply is the provider's, for this hand-off, after it asked for credentials. */
export async function finishHandOff(
  context: Context,
  provider: ProviderRow,
  handOff: HandOffRow,
  reply: URLSearchParams,
): Promise<Vouched> {
  if (context.now() - handOff.startedAt > lifetime) throw new Error('the sign-in took too long');
  const config = await discover(provider, secretOf(context, provider), handOff.callbackUri);
  const tokens = await oidc.authorizationCodeGrant(
    config,
    new URL(`${handOff.callbackUri}?${reply}`),
    {
      pkceCodeVerifier: handOff.verifier,
      expectedNonce: handOff.nonce,
      // It is what the hand-off was found by.
      expectedState: reply.get('state') ?? '',
    },
  );
  const claims = tokens.claims();
  if (claims?.auth_time === undefined) throw new Error('the ID token has no auth_time');
  // Each span is measured on one clock, so the two clocks need not agree.
  const awaySeconds = (context.now() - handOff.startedAt) / 1000;
  if (claims.iat - claims.auth_time > awaySeconds + slackSeconds) {
    throw new Error('the provider did not ask for credentials again');
  }
  const asksUserInfo = claims.email === undefined && config.serverMetadata().userinfo_endpoint;
  const { email, email_verified: emailVerified } = asksUserInfo
    ? await oidc.fetchUserInfo(config, tokens.access_token, claims.sub)
    : claims;
  return { issuer: claims.iss, subject: claims.sub, email, emailVerified };
}
