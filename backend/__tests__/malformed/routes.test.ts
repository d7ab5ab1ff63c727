import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { connect, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { serverErrorStatus } from '../../../contract/errors';
import { eachCase, fuzzScale } from '../../../testing/malformed';
import { linkPath } from '../../gateway/carrier';
import { previewSettings } from '../../previews/settings';
import { issueScriptToken } from '../../sign-in/sessions';
import { clientOf, startBackend } from '../../testing';
import { requestFor } from './requests';
import { furnish } from './world';

const requestsPerRoute = 20;
const timeout = fuzzScale * 900_000;

/** Stands where a provider or a repository would, and makes no sense past one discovery. */
async function startListener(t) {
  const server = createServer((request, response) => {
    const issuer = `http://${request.headers.host}/a`;
    if (request.url === '/a/.well-known/openid-configuration') {
      const endpoints = {
        authorization_endpoint: issuer,
        token_endpoint: issuer,
        jwks_uri: issuer,
      };
      return response
        .setHeader('content-type', 'application/json')
        .end(JSON.stringify({ issuer, ...endpoints }));
    }
    const status = [200, 207, 401, 404, 500][request.url.length % 5];
    response.writeHead(status, { 'content-type': 'application/json' }).end('{"a":<');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** A new route's address field that `requests.ts` does not know of must not reach anything else. */
function confineConnections(t, addresses) {
  const allowed = addresses.filter(Boolean).map((address) => new URL(address).host);
  const strays = [];
  const original = Socket.prototype.connect;
  Socket.prototype.connect = function (...given) {
    const [first, second] = given.flat();
    const { host = second, port = first, path } = Object(first);
    if ((path && !first.port) || allowed.includes(`${host}:${port}`))
      return original.apply(this, given);
    strays.push(`${host}:${port}`);
    return this.destroy(new Error('The test allows no such connection.'));
  };
  t.after(() => void (Socket.prototype.connect = original));
  return strays;
}

async function startWatched(t, options = {}) {
  const [routes, log] = [[], []];
  const webDir = await mkdtemp(join(tmpdir(), 'satchel-web-'));
  t.after(() => rm(webDir, { recursive: true }));
  await writeFile(join(webDir, 'index.html'), '');
  const backend = await startBackend({
    ...options,
    webDir,
    now: () => Date.parse('2030-01-01T00:00:00Z'),
    previews: { ...previewSettings(), soffice: null, ffmpeg: null, onDemand: true },
    log: { level: 'warn', stream: { write: (line) => log.push(line) } },
    onRoute: (route) =>
      routes.push(...[route.method].flat().map((method) => ({ ...route, method }))),
  });
  t.after(backend.close);
  return { ...backend, routes, log };
}

test('no malformed request makes any route fail', { timeout }, async (t) => {
  // First, so that it stops before the listener's port is free for others.
  const backend = await startWatched(t);
  const listener = await startListener(t);
  const { SATCHEL_TEST_POSTGRES, SATCHEL_TEST_STORE } = process.env;
  const strays = confineConnections(t, [listener, SATCHEL_TEST_POSTGRES, SATCHEL_TEST_STORE]);
  const { app, context, log } = backend;
  const routes = backend.routes.filter(({ config }) => !config?.endless);
  const using = (methods) => routes.filter(({ method }) => methods.includes(method));
  // Reads come after writes, so that they meet whatever those have stored.
  const order = [['PUT'], ['POST'], ['PATCH'], ['GET', 'HEAD', 'OPTIONS'], ['DELETE'], ['GET']];
  const [statuses, faults, served] = [{}, new Map(), new Set()];

  await eachCase('routes', 1, async (chance) => {
    const { admin, known, learn } = await furnish(backend);
    let token = await issueScriptToken(context, admin);
    for (const route of order.flatMap(using)) {
      const name = `${route.method} ${route.url}`;
      const isMdms = route.url.startsWith('/mdm/');
      const bearer = isMdms
        ? (await clientOf(app, token).call('POST', '/admin/device-management/mdm-key')).secret
        : token;
      for (let count = route.method === 'HEAD' ? 4 : requestsPerRoute; count > 0; count--) {
        const request = requestFor(route, chance, { known, listener });
        request.headers.authorization = `Bearer ${bearer}`;
        const { statusCode, headers, body } = await app.inject(request);
        const json =
          /^application\/json/.test(headers['content-type']) && !headers['content-encoding'];
        const reply = json && body && !headers.etag ? JSON.parse(body) : undefined;
        statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
        if (statusCode < 400) served.add(name);
        if (statusCode < 400) learn(route.url, reply, headers.location);
        const uncoded = statusCode >= 400 && reply && serverErrorStatus[reply.code] !== statusCode;
        if (statusCode !== 500 && !uncoded) continue;
        const cause = JSON.parse(log.at(-1) ?? '{}').err?.stack.slice(0, 400);
        const sent = JSON.stringify({ ...request, payload: String(request.payload) }).slice(0, 900);
        faults.set(
          `${name} gave ${statusCode} ${body}\n${cause?.split('\n')[0]}`,
          `${cause}\n${sent}`,
        );
      }
      // The route may have signed this token out, or reported its device as rooted.
      if (/^\/(auth|devices)\//.test(route.url)) token = await issueScriptToken(context, admin);
    }
    return 'done';
  });

  t.diagnostic(
    `${routes.length} routes, ${served.size} of them served: ${JSON.stringify(statuses)}`,
  );
  assert.deepEqual(strays, []);
  assert.equal([...faults].map((fault) => fault.join('\n')).join('\n\n'), '');
  assert.ok(served.size > routes.length * 0.6, 'Too few requests get as far as a handler.');
});

test('no malformed HTTP brings the server down', { timeout }, async (t) => {
  const { origin, addOrganisation, log } = await startWatched(t, { listen: true });
  const { admin } = await addOrganisation();
  const common = `host: localhost\r\nauthorization: Bearer ${admin.token}\r\n`;
  const upgrade = `connection: upgrade\r\nsec-websocket-version: 13\r\nsec-websocket-key: ${'A'.repeat(22)}==`;
  const gateway = await admin.call('POST', '/admin/gateways', { name: 'Office' });
  const samples = [
    `GET /search?q=word HTTP/1.1\r\n${common}\r\nGET /health HTTP/1.1\r\n${common}\r\n`,
    `GET /devices/me/events HTTP/1.1\r\n${common}\r\n`,
    `POST /recent HTTP/1.1\r\n${common}content-type: application/json\r\ntransfer-encoding: chunked\r\n\r\n2\r\n{}\r\n0\r\n\r\n`,
    `PATCH /policy HTTP/1.1\r\n${common}${upgrade}\r\nupgrade: h2c\r\ncontent-type: application/json\r\ncontent-length: 2\r\n\r\n{}`,
    `GET ${linkPath(gateway.id)} HTTP/1.1\r\n${common}${upgrade}\r\nupgrade: websocket\r\n\r\n\x82\x8b\0\0\0\0SSH-2.0-a\r\n`,
  ];
  const outcomes = await eachCase('http', 200, async ({ pick, damage, garble, oneIn }) => {
    const sample = pick(samples);
    const socket = connect(Number(new URL(origin).port), '127.0.0.1');
    let heard = '';
    socket.on('error', () => {}).on('data', (bytes) => (heard += bytes));
    // A request that is cut short gets no answer until the line is closed.
    socket.setTimeout(200, () => socket.end());
    socket.write(
      oneIn(2) ? damage(Buffer.from(sample, 'latin1')) : Buffer.from(garble(sample), 'latin1'),
    );
    // The event stream and a gateway's link would stay open.
    socket.once('data', () => socket.destroy());
    await new Promise((resolve) => socket.once('close', resolve));
    assert.doesNotMatch(heard, /^HTTP\/1\.1 500/, log.at(-1));
    return heard.slice(9, 10) || 'none';
  });
  t.diagnostic(JSON.stringify(outcomes));
  assert.ok(outcomes[4] > 0);
  assert.equal((await fetch(`${origin}/org/acme`)).status, 200);
});
