// A real OpenID provider on loopback, whose sign-in page asks for a subject's name and nothing else.
import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Provider, { type Configuration } from 'oidc-provider';

const page = `<!doctype html><link rel="icon" href="data:,"><form method="post">
  <label>Work name <input name="subject"></label><button>Enter</button></form>`;
// By way of PEM: exporting a freshly generated key object as JWK can deadlock Node 20.
const { privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});
const key = createPrivateKey(privateKey).export({ format: 'jwk' });

export async function startProvider(redirectUris: string[], configuration: Configuration = {}) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = { clientId: 'satchel', clientSecret: 'a secret/with+signs-0123456789' };
  const state = {
    /** The claims of each subject. */
    people: {} as Record<string, object>,
    /** How often it has shown its page. */
    asked: 0,
    /** Makes it behave as if the user had entered credentials this many seconds earlier. */
    staleSeconds: 0,
  };
  const hour = 3600;
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: redirectUris,
      },
    ],
    jwks: { keys: [key] },
    cookies: { keys: ['for tests'] },
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: { AccessToken: hour, Grant: hour, IdToken: hour, Interaction: hour, Session: hour },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...state.people[sub] }) }),
    ...configuration,
  });

  async function interact(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'GET') {
      state.asked++;
      return response.setHeader('content-type', 'text/html').end(page);
    }
    const accountId = new URLSearchParams(await text(request)).get('subject');
    if (!accountId)
      return provider.interactionFinished(request, response, { error: 'access_denied' });
    const grant = new provider.Grant({ accountId, clientId: client.clientId });
    grant.addOIDCScope('openid email');
    return provider.interactionFinished(request, response, {
      login: { accountId, ts: Math.floor(Date.now() / 1000) - state.staleSeconds },
      consent: { grantId: await grant.save() },
    });
  }
  const serve = provider.callback();
  server.on('request', (request, response) =>
    (request.url?.startsWith('/interaction/') ? interact : serve)(request, response),
  );

  /** Goes through the provider's pages as a browser does, and gives the address that it ends at. */
  async function visit(address: string, subject: string, jar = new Map<string, string>()) {
    let url = new URL(address);
    let body: URLSearchParams | undefined;
    while (url.origin === issuer) {
      const headers = { cookie: [...jar.values()].join('; ') };
      const reply = await fetch(url, {
        method: body ? 'POST' : 'GET',
        body,
        headers,
        redirect: 'manual',
      });
      const content = await reply.text();
      if (reply.status >= 400) throw new Error(`The provider gave ${reply.status}: ${content}`);
      for (const [pair = ''] of reply.headers.getSetCookie().map((cookie) => cookie.split(';'))) {
        jar.set(pair.slice(0, pair.indexOf('=')), pair);
      }
      body = reply.ok ? new URLSearchParams({ subject }) : undefined;
      url = new URL(reply.headers.get('location') ?? url, url);
    }
    return url;
  }

  const close = () =>
    new Promise((resolve) => {
      server.close(resolve);
      server.closeAllConnections();
    });
  const settings = { issuer, ...client, allowPasswords: false, trustAddresses: false };
  return Object.assign(state, { settings, visit, close });
}
