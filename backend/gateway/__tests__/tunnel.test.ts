import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { test } from 'node:test';
import { assertRefused, dumpDatabase, startCompany } from '../../__tests__/support';
import { limitsMs } from '../carrier';
import { dial } from '../dial';
import { linksOf, openOnLink } from '../link';
import { parseTarget } from '../targets';
import { startTestGateway } from '../testing';
import { readToken } from '../token';
import { checkTunnel, connectThroughTunnel, openTunnelPort } from '../tunnel';
import { digest, echo, startHost, startRelay, until } from './support';

async function prepare(t, serve?) {
  const gateways = [];
  t.after(() => Promise.all(gateways.map((gateway) => gateway.stop())));
  const world = await startCompany(t, { listen: true });
  const { context, origin, admin } = world;
  const host = await startHost(t, serve);
  async function startGateway(options = {}) {
    gateways.push(await startTestGateway({ origin, admin, allow: [host.name], ...options }));
    return gateways.at(-1);
  }
  const open = (target = host.target) => connectThroughTunnel(context, admin.orgId, target);
  const listed = async () => (await admin.get('/admin/gateways')).gateways;
  return { ...world, host, startGateway, open, listed };
}

test('an administrator adds a gateway, sees it connect, and cuts it by removing it', async (t) => {
  const { context, admin, host, startGateway, open, listed } = await prepare(t);
  const idle = await admin.call('POST', '/admin/gateways', { name: ' Zürich ' });
  const { token, ...shown } = idle;
  assert.deepEqual(await listed(), [shown]);
  assert.deepEqual([idle.name, idle.connected, idle.lastSeenAt], ['Zürich', false, null]);
  await assertRefused(
    admin.send('POST', '/admin/gateways', { name: 'ZÜRICH' }),
    409,
    'already_exists',
  );
  await assertRefused(admin.send('POST', '/admin/gateways', { name: ' ' }), 400, 'name_empty');
  await assert.rejects(open(), { code: 'tunnel_down', message: 'No gateway is connected.' });

  const gateway = await startGateway();
  const { connected, hosts, lastSeenAt } = (await listed()).find(({ id }) => id === gateway.id);
  assert.deepEqual([connected, hosts, lastSeenAt], [true, [host.name], '2030-01-01T00:00:00.000Z']);
  const stored = JSON.stringify(await dumpDatabase(context));
  for (const secret of [readToken(token).secret, 'PRIVATE KEY'])
    assert.ok(!stored.includes(secret));

  const stream = await open();
  await admin.call('DELETE', `/admin/gateways/${gateway.id}`);
  assert.equal(stream.errored.code, 'tunnel_down');
  await assert.rejects(open(), { code: 'tunnel_down' });
  await until(() => host.open.size === 0);
  await until(() => gateway.lines.some((line) => line.includes('Was it removed?')));
  await assertRefused(admin.send('DELETE', `/admin/gateways/${gateway.id}`), 404, 'not_found');
  const recorded = await context.db
    .selectFrom('adminActions')
    .select('verb')
    .orderBy('position')
    .execute();
  assert.deepEqual(
    recorded.map(({ verb }) => verb),
    ['added', 'added', 'removed'],
  );
});

test('many connections at once each get their own bytes, and close behind them', async (t) => {
  const { context, admin, host, startGateway, open } = await prepare(t);
  await startGateway();
  const { close, ...entrance } = await openTunnelPort(context, admin.orgId, host.target);
  t.after(close);
  const sizes = [1, 32_768, 32_769, 5_000_000, ...Array(20).fill(100_000)];
  await Promise.all(
    sizes.flatMap((size) =>
      [open(), connect(entrance)].map(async (opening) => {
        const bytes = randomBytes(size);
        assert.equal(digest(await echo(await opening, bytes)), digest(bytes));
      }),
    ),
  );
  await until(() => host.open.size === 0);
});

test('the last bytes before a close arrive, in both directions', async (t) => {
  const bytes = randomBytes(6_000_000);
  const received = [];
  const sender = await startHost(t, (socket) => socket.end(bytes));
  const { context, admin, host, startGateway, open } = await prepare(t, async (socket) =>
    received.push(digest(await buffer(socket))),
  );
  await startGateway({ allow: [host.name, sender.name] });
  const { close, ...entrance } = await openTunnelPort(context, admin.orgId, sender.target);
  t.after(close);
  assert.equal(digest(await buffer(await open(sender.target))), digest(bytes));
  assert.equal(digest(await buffer(connect(entrance))), digest(bytes));
  (await open()).end(bytes);
  assert.equal(await until(() => received[0]), digest(bytes));
});

test('a reader that stops holds up its sender and no one else, and can hang up', async (t) => {
  const block = Buffer.alloc(65_536);
  let sent = 0;
  const endless = await startHost(t, (socket) => {
    const send = () => {
      do sent += block.length;
      while (socket.write(block));
    };
    socket.on('drain', send);
    send();
  });
  const { host, startGateway, open } = await prepare(t);
  await startGateway({ allow: [host.name, endless.name] });
  const unread = await open(endless.target);
  const bytes = randomBytes(64_000_000);
  assert.equal(digest(await echo(await open(), bytes)), digest(bytes));
  assert.ok(sent > 0 && sent < bytes.length, `${sent} bytes were taken`);
  unread.destroy();
  await until(() => endless.open.size === 0);
});

test('a gateway reaches only what it lists, whatever the server asks for', async (t) => {
  const { context, host, startGateway, open } = await prepare(t);
  const unlisted = await startHost(t);
  await startGateway();
  const message = `No connected gateway lists ${unlisted.name}.`;
  await assert.rejects(open(unlisted.target), { code: 'tunnel_down', message });
  const [link] = linksOf(context).values();
  await assert.rejects(openOnLink(link, unlisted.target));
  await assert.rejects(openOnLink(link, { ...host.target, host: 'localhost' }));
  assert.equal(String(await echo(await open(), 'still here')), 'still here');
  assert.deepEqual([unlisted.seen.connections, host.seen.connections], [0, 1]);
});

test('a host that refuses is told apart from a tunnel that is down', async (t) => {
  const { context, admin, startGateway } = await prepare(t);
  // The near end of a connection holds a port on which nothing listens.
  const holder = connect((await startHost(t)).target);
  await once(holder, 'connect');
  t.after(() => holder.destroy());
  const target = { host: '127.0.0.1', port: holder.localPort };
  const gateway = await startGateway({ allow: [`127.0.0.1:${target.port}`] });
  await assert.rejects(checkTunnel(context, admin.orgId, target), {
    code: 'repository_unreachable',
  });
  assert.match(gateway.lines.at(-1), /^Cannot reach 127.0.0.1:\d+: ECONNREFUSED$/);
  await gateway.stop();
  await assert.rejects(openTunnelPort(context, admin.orgId, target), { code: 'tunnel_down' });
});

test("one organisation's gateway never serves another", async (t) => {
  const { context, host, startGateway, addOrganisation } = await prepare(t);
  const gateway = await startGateway();
  const { admin: other } = await addOrganisation('other');
  await assert.rejects(connectThroughTunnel(context, other.orgId, host.target), {
    code: 'tunnel_down',
  });
  assert.deepEqual(await other.get('/admin/gateways'), { gateways: [] });
  await assertRefused(other.send('DELETE', `/admin/gateways/${gateway.id}`), 404, 'not_found');
  assert.deepEqual([host.seen.connections, linksOf(context).size], [0, 1]);
});

test("another organisation cannot name a tunnel's port as its own repository", async (t) => {
  const { context, admin, host, startGateway, addOrganisation } = await prepare(t, (socket) =>
    socket.destroy(),
  );
  await startGateway();
  const opened = [];
  t.after(() => opened.forEach((port) => port.close()));
  const openPort = async () =>
    opened[opened.push(await openTunnelPort(context, admin.orgId, host.target)) - 1];
  const first = await openPort();
  if (process.platform !== 'linux') return assert.equal(first.host, '127.0.0.1');
  assert.notEqual(first.host, '127.0.0.1');

  // The request must go to a socket of this test, so it holds the same port on 127.0.0.1.
  const entrance = await until(async () => {
    const candidate = await openPort();
    const decoy = createServer((socket) => socket.destroy()).listen(candidate.port, '127.0.0.1');
    await once(decoy, 'listening');
    t.after(() => decoy.close());
    return candidate;
  });
  assert.notEqual(entrance.host, first.host);
  await until(() => host.seen.connections === opened.length);
  const { admin: other } = await addOrganisation('other');
  const baseUrl = `http://127.0.0.1:${entrance.port}/`;
  const reply = await other.send('POST', '/admin/repositories/test', { baseUrl });
  assert.deepEqual([reply.statusCode >= 400, host.seen.connections], [true, opened.length]);
});

test('each end refuses one that cannot prove who it is', async (t) => {
  const { context, origin, admin } = await prepare(t);
  const add = async (name) =>
    readToken((await admin.call('POST', '/admin/gateways', { name })).token);
  const [token, other] = [await add('One'), await add('Other')];
  const dialAs = (role, changes = {}) =>
    dial({ server: origin, role, token: { ...token, ...changes } });
  await assert.rejects(dialAs('gateway', { secret: other.secret }), /refused the token/);
  await assert.rejects(
    dialAs('gateway', { fingerprint: other.fingerprint }),
    /not the one that issued/,
  );
  await assert.rejects(dialAs('node'), /refused the token/);
  assert.equal(linksOf(context).size, 0);

  // A gateway gets nothing from the server: no shell, and no connection.
  const host = await startHost(t);
  const { ssh } = await dialAs('gateway');
  const refusal = (ask) => new Promise((resolve) => ask(resolve));
  assert.ok(await refusal((done) => ssh.exec('true', done)));
  assert.ok(await refusal((done) => ssh.forwardOut('', 0, '127.0.0.1', host.target.port, done)));
  assert.equal(host.seen.connections, 0);
  ssh.end();
});

test('a cut is an error and not an end, and a port outlives it', async (t) => {
  const { context, admin, host, startGateway, open } = await prepare(t);
  const gateway = await startGateway();
  const { close, ...entrance } = await openTunnelPort(context, admin.orgId, host.target);
  t.after(close);
  const [stream, socket] = [await open(), connect(entrance)];
  await once(
    socket.on('connect', () => socket.write('x')),
    'data',
  );
  const endings = [
    assert.rejects(buffer(stream), { code: 'tunnel_down' }),
    assert.rejects(once(socket, 'end'), { code: 'ECONNRESET' }),
  ];
  await gateway.stop();
  await Promise.all(endings);
  await assert.rejects(buffer(connect(entrance)), { code: 'ECONNRESET' });
  await gateway.start();
  assert.equal(String(await echo(connect(entrance), 'back')), 'back');
});

test('a host that resets its connection does not seem to have finished', async (t) => {
  const { startGateway, open } = await prepare(t, (socket) =>
    socket.once('data', () => socket.resetAndDestroy()),
  );
  await startGateway();
  await assert.rejects(echo(await open(), 'x'), { code: 'repository_unreachable' });
});

test('a gateway notices a link that has gone silent, and dials again', async (t) => {
  const { origin, startGateway, open } = await prepare(t);
  const relay = await startRelay(t, origin);
  const gateway = await startGateway({ origin: relay.origin, keepAliveMs: 250 });
  const count = (words) => gateway.lines.filter((line) => line.includes(words)).length;
  // A stall of the machine may have cost a link already.
  await until(() => gateway.lines.at(-1).startsWith('Connected'));
  const [silences, links] = [count('went silent'), count('Connected')];
  relay.silence();
  await until(() => count('went silent') > silences && count('Connected') > links);
  await until(async () => String(await echo(await open(), 'again')) === 'again');
  relay.close();
});

test('a gateway that is slow to answer fails that connection and keeps its link', async (t) => {
  const { context, origin, host, startGateway, open } = await prepare(t);
  const relay = await startRelay(t, origin);
  await startGateway({ origin: relay.origin });
  const [link] = linksOf(context).values();
  const [fromGateway] = relay.open;
  fromGateway.pause();
  const usual = limitsMs.answer;
  limitsMs.answer = 1;
  await assert.rejects(open(), { code: 'tunnel_down' }).finally(() => (limitsMs.answer = usual));
  fromGateway.resume();
  await until(() => host.seen.connections === 1 && host.open.size === 0);
  assert.equal(String(await echo(await openOnLink(link, host.target), 'kept')), 'kept');
});

test('a second gateway takes over a host that both list', async (t) => {
  const { startGateway, open } = await prepare(t);
  const [first, second] = [await startGateway(), await startGateway()];
  for (const gateway of [first, second]) {
    await gateway.stop();
    assert.equal(String(await echo(await open(), 'either')), 'either');
    await gateway.start();
  }
});

test('a request that offers another upgrade is served as usual', async (t) => {
  const { origin, admin } = await prepare(t);
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    connection: 'Upgrade',
    upgrade: 'h2c',
  };
  const sending = request(`${origin}/admin/gateways`, { method: 'POST', headers });
  const [reply] = await once(sending.end('{"name":"Über"}'), 'response');
  assert.deepEqual([reply.statusCode, (await json(reply)).name], [201, 'Über']);
});

test('a host is read the same however it is spelled, and nothing else is read as one', () => {
  assert.deepEqual(parseTarget('FILES.Corp.example:445'), {
    host: 'files.corp.example',
    port: 445,
  });
  assert.deepEqual(parseTarget('[FD00:0::1]:80'), { host: 'fd00::1', port: 80 });
  assert.deepEqual(parseTarget('bücher:80'), { host: 'xn--bcher-kva', port: 80 });
  for (const text of [
    '',
    'nas',
    'nas:0',
    'nas:65536',
    '*.corp:445',
    '10.0.0.0/8:445',
    'a@b:1',
    'smb://nas:445',
  ]) {
    assert.equal(parseTarget(text), undefined, text);
  }
});
