import * as oidc from 'openid-client';
import { SatchelError } from '../../../contract/errors';
import { isSafeAddress } from '../redirects';

const timeoutSeconds = 10;

/** Words and codes only: the library's errors also carry whole replies, with tokens in them. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return '';
  const refusal = 'error' in error && typeof error.error === 'string' ? error.error : '';
  // A parser's message quotes what it could not read.
  const cause = error.cause instanceof SyntaxError ? '' : describeFailure(error.cause);
  return [error.message, refusal.slice(0, 64), cause].filter(Boolean).join(': ');
}

function authentication(secret: string): oidc.ClientAuth {
  // Providers disagree on how the header is encoded, so the body comes first where it is offered.
  return (server, ...request) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...request);
  };
}

/** As people copy it from a provider's console, which often shows the discovery document's. */
export const cleanIssuer = (typed: string) =>
  typed.replace(/\/\.well-known\/openid-configuration$/, '');

/**
 * Asks the issuer for its endpoints, at every use, so that no node holds an outdated answer.
 * Plain HTTP is for trying things out: both the provider and `callbackUri` must be on loopback.
 */
export async function discover(
  { issuer, clientId }: { issuer: string; clientId: string },
  secret: string,
  callbackUri: string,
): Promise<oidc.Configuration> {
  const allowsHttp = callbackUri.startsWith('http:');
  function checked(address: string | undefined): URL {
    const url = URL.parse(address ?? '');
    const safe = url && isSafeAddress(url) && (allowsHttp || url.protocol === 'https:');
    if (safe && !url.username && !url.password) return url;
    throw new Error('its addresses must begin with https:// and hold no password');
  }
  try {
    const config = await oidc.discovery(checked(issuer), clientId, {}, authentication(secret), {
      timeout: timeoutSeconds,
      execute: [
        oidc.enableNonRepudiationChecks,
        ...(allowsHttp ? [oidc.allowInsecureRequests] : []),
      ],
    });
    const found = config.serverMetadata();
    // The library lets Entra's shared issuers through, where any tenant could vouch for an address.
    if (checked(found.issuer).href !== checked(issuer).href) {
      throw new Error('it names another issuer');
    }
    for (const endpoint of [found.authorization_endpoint, found.token_endpoint, found.jwks_uri]) {
      checked(endpoint);
    }
    if (found.userinfo_endpoint) checked(found.userinfo_endpoint);
    return config;
  } catch (error) {
    const cause = describeFailure(error);
    throw new SatchelError('provider_unavailable', `The provider cannot be used: ${cause}.`);
  }
}
