import { randomUUID } from 'node:crypto';
import { phoneRedirectUri } from '../../contract/protocol';
import type { CodeExchange, SignedIn } from '../../contract/sign-in';
import type { Api } from '../http/api';
import { digestOf, newSecret } from '../random-secrets';
import { clientOf } from './client';

export interface Credentials {
  org: string;
  email: string;
  password: string;
}

export function authorizeUrl(org: string, verifier: string, overrides = {}): string {
  const query = {
    org,
    redirect_uri: phoneRedirectUri,
    code_challenge: digestOf(verifier),
    code_challenge_method: 'S256',
    state: 'state',
  };
  return `/auth/authorize?${new URLSearchParams({ ...query, ...overrides })}`;
}

/** Posts the sign-in form of the page at `url`, which may be a whole address. */
export function submitSignIn(app: Api, url: string, { email, password }: Omit<Credentials, 'org'>) {
  const payload = String(new URLSearchParams({ email, password }));
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return app.inject({ method: 'POST', url, payload, headers });
}

export async function obtainCode(app: Api, credentials: Credentials) {
  const codeVerifier = newSecret();
  const reply = await submitSignIn(app, authorizeUrl(credentials.org, codeVerifier), credentials);
  const code = new URL(String(reply.headers.location)).searchParams.get('code') ?? '';
  return { code, codeVerifier, redirectUri: phoneRedirectUri };
}

type DeviceOptions = Partial<Pick<CodeExchange, 'deviceUid' | 'platform'>> & { report?: boolean };

/** Signs a device in through the hosted page, and sends its report unless told not to. */
export async function signIn(app: Api, credentials: Credentials, options: DeviceOptions = {}) {
  const { deviceUid = randomUUID(), platform = 'ios', report = true } = options;
  const exchange = { ...(await obtainCode(app, credentials)), deviceUid, platform };
  const reply = await clientOf(app).send('POST', '/auth/token', exchange);
  const session = reply.json<SignedIn>();
  const client = clientOf(app, session.sessionToken);
  if (report) await client.call('POST', '/devices/report', { platform, deviceUid });
  return { ...session, ...client, deviceUid, cookies: reply.cookies };
}
