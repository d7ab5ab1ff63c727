// The app's half of the authorisation code flow with PKCE.
import { fromHex, toBase64, utf8 } from '../../../contract/bytes';
import { SatchelError } from '../../../contract/errors';
import type { AuthorizeQuery } from '../../../contract/sign-in';
import type { Bytes, Platform } from '../ports';
import type { PendingSignIn } from './records';

const urlSafe = (bytes: Bytes) =>
  toBase64(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

export async function beginSignIn(
  { crypto, signInWindow }: Pick<Platform, 'crypto' | 'signInWindow'>,
  { server, code, language }: { server: string; code: string; language: string },
) {
  const verifier = urlSafe(crypto.random(32));
  const state = urlSafe(crypto.random(16));
  const query = {
    org: code,
    redirect_uri: signInWindow.redirectUri,
    code_challenge: urlSafe(fromHex(await crypto.sha256(utf8(verifier)))),
    code_challenge_method: 'S256',
    state,
    lang: language,
  } satisfies AuthorizeQuery;
  return {
    verifier,
    state,
    url: `${server}/auth/authorize?${new URLSearchParams(query).toString()}`,
  };
}

export function codeFrom(redirect: string, pending: PendingSignIn): string {
  const searchParams = new URLSearchParams(redirect.split(/[?#]/)[1]);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== pending.state) {
    throw new SatchelError(
      'sign_in_failed',
      'The reply does not belong to the sign-in begun here.',
    );
  }
  return code;
}

/** An address as people type it, as an origin. HTTPS only, loopback aside. */
export function cleanServerAddress(typed: string): string {
  const invalid = new SatchelError(
    'server_address_invalid',
    'The server needs an https:// address.',
  );
  const text = typed.trim();
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    throw invalid;
  }
  const loopback = ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
  if (url.protocol !== 'https:' && !(loopback && url.protocol === 'http:')) throw invalid;
  return url.origin;
}
