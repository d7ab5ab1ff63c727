import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { startCompany } from '../../__tests__/support';
import { createServer } from '../../server';
import { clientOf } from '../../testing';
import { linksOf } from '../link';
import { renewedEveryMs } from '../records';
import { startTestGateway } from '../testing';
import { connectThroughTunnel } from '../tunnel';
import { digest, echo, startHost, startRelay, until } from './support';

/** A gateway that dials, through a balancer, another node than the one that needs it. */
async function prepare(t, { allow = [], nodeUrl } = {}) {
  const cleanUp = [];
  t.after(async () => {
    for (const step of cleanUp.reverse()) await step();
  });
  const world = await startCompany(t, { listen: true });
  const { context, admin } = world;
  const holder = { context: { ...context } };
  holder.app = await createServer(holder.context, { nodeUrl });
  cleanUp.push(() => holder.app.close());
  const balancer = await startRelay(t, await holder.app.listen({ host: '127.0.0.1', port: 0 }));
  const host = await startHost(t);
  const gateway = await startTestGateway({
    origin: balancer.origin,
    admin,
    allow: [host.name, ...allow],
  });
  cleanUp.push(gateway.stop);
  assert.deepEqual([linksOf(context).size, linksOf(holder.context).size], [0, 1]);
  const open = (target = host.target) => connectThroughTunnel(context, admin.orgId, target);
  return { ...world, holder, balancer, host, gateway, open };
}

test('a node uses a link that another node holds', async (t) => {
  const bytes = randomBytes(6_000_000);
  const received = [];
  const sender = await startHost(t, (socket) => socket.end(bytes));
  const receiver = await startHost(t, async (socket) => received.push(await buffer(socket)));
  const refusing = connect((await startHost(t)).target);
  await once(refusing, 'connect');
  t.after(() => refusing.destroy());
  const refuser = { host: '127.0.0.1', port: refusing.localPort };
  const { host, gateway, open } = await prepare(t, {
    allow: [sender.name, receiver.name, `127.0.0.1:${refuser.port}`],
  });

  for (const back of await Promise.all([1, 2, 3].map(async () => echo(await open(), bytes)))) {
    assert.equal(digest(back), digest(bytes));
  }
  await until(() => host.open.size === 0);
  assert.equal(digest(await buffer(await open(sender.target))), digest(bytes));
  (await open(receiver.target)).end(bytes);
  assert.equal(digest(await until(() => received[0])), digest(bytes));
  await assert.rejects(open(refuser), { code: 'repository_unreachable' });

  const cut = assert.rejects(buffer(await open()), { code: 'tunnel_down' });
  await gateway.stop();
  await cut;
  await assert.rejects(open(), { code: 'tunnel_down' });
});

test('a removal on one node cuts the link on another', async (t) => {
  const { admin, holder, host, gateway, open } = await prepare(t);
  const cut = assert.rejects(buffer(await open()), { code: 'tunnel_down' });
  await admin.call('DELETE', `/admin/gateways/${gateway.id}`);
  await assert.rejects(connectThroughTunnel(holder.context, admin.orgId, host.target), {
    code: 'tunnel_down',
  });
  await cut;
  await until(() => linksOf(holder.context).size === 0 && host.open.size === 0);
});

test('when the node that holds a link stops, the gateway moves to another', async (t) => {
  const { origin, context, holder, balancer, open } = await prepare(t);
  balancer.state.origin = origin;
  await holder.app.close();
  await until(async () => String(await echo(await open(), 'moved')) === 'moved');
  assert.equal(linksOf(context).size, 1);
});

test('a link stays listed while it is renewed, and one left by a dead node does not', async (t) => {
  const { admin, context, clock, holder, host, open } = await prepare(t);
  const route = await context.db.selectFrom('gatewayRoutes').selectAll().executeTakeFirstOrThrow();
  const nodeUrl = (await startHost(t, (socket) => socket.destroy())).origin;
  const left = { ...route, linkId: 'left', nodeUrl, connectedAt: route.connectedAt + 1 };
  await context.db
    .insertInto('gatewayRoutes')
    .values([left, { ...left, target: 'old.example:445' }])
    .execute();
  assert.equal(String(await echo(await open(), 'passed over')), 'passed over');

  const listed = async (app) => (await clientOf(app, admin.token).get('/admin/gateways')).gateways;
  assert.deepEqual((await listed(holder.app))[0].hosts, [host.name, 'old.example:445']);
  clock.now += 4 * renewedEveryMs;
  await until(async () => (await listed(holder.app))[0].connected);
  const [{ hosts, lastSeenAt }] = await listed(holder.app);
  assert.deepEqual([hosts, Date.parse(lastSeenAt)], [[host.name], clock.now]);
});

test('nodes dial the address that a node names for itself', async (t) => {
  const between = await startRelay(t, (await startHost(t, (socket) => socket.destroy())).origin);
  const { balancer, open } = await prepare(t, { nodeUrl: new URL(between.origin) });
  await assert.rejects(open(), { code: 'tunnel_down', message: /--node-url/ });
  between.state.origin = balancer.state.origin;
  assert.equal(String(await echo(await open(), 'named')), 'named');
});
