import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, listenTo, startCompany } from '../../__tests__/support';
import { authorizeUrl, clientOf, signIn, submitSignIn } from '../../testing';

const marker = 'zebracrossing';
const metricsToken = 'the-token-of-the-monitor';

async function watchedCompany(t) {
  const log = [];
  const stream = { write: (line) => log.push(line) };
  const world = await startCompany(t, {
    metricsToken,
    listen: true,
    log: { level: 'info', stream },
  });
  const metrics = async () =>
    (await clientOf(world.app, metricsToken).send('GET', '/metrics')).body;
  return { ...world, log, metrics };
}

/** Puts the marker wherever a user's words can go, and gives every secret that was in play. */
async function busyDay({ app, admin, editor, projects }) {
  await admin.call('PATCH', '/policy', { allowExternalLinks: true });
  await submitSignIn(app, authorizeUrl('acme', 'v', { state: marker }), {
    email: marker,
    password: marker,
  });
  const phone = await signIn(app, editor);
  const file = await phone.upload(projects.id, `${marker}.txt`, marker);
  await phone.call('POST', `/files/${file.id}/comments`, { body: marker });
  const link = await phone.call('POST', `/files/${file.id}/links`, {
    expiresAt: '2030-01-02T00:00:00Z',
  });
  const path = new URL(link.url).pathname;
  for (const url of [
    path,
    `/search?q=${marker}`,
    `/${marker}`,
    `/files/${marker}`,
    `/%E0${marker}`,
  ]) {
    await phone.send('GET', url, undefined, {
      referer: marker,
      'user-agent': marker,
      cookie: marker,
    });
  }
  await phone.send('PATCH', `/files/${file.id}`, `{"name":${marker}`, {
    'content-type': 'application/json',
  });
  const secrets = [phone.sessionToken, phone.refreshToken, phone.deviceToken, editor.password];
  return { phone, file, hidden: [marker, path.split('/').at(-1), editor.email, ...secrets] };
}

test('the log has a line for each request, with no secret, name or search word', async (t) => {
  const world = await watchedCompany(t);
  const { app, context, editor, log } = world;
  const { phone, file, hidden } = await busyDay(world);

  // As a library's error does, this one carries what it was working on.
  const failure = Object.assign(new Error('The store broke.'), { detail: marker });
  t.mock.method(context.blobs, 'source', () => {
    throw new Error('No bytes.', { cause: failure });
  });
  await assertRefused(phone.send('GET', `/files/${file.id}/content?${marker}`), 500, 'internal');
  await app.traffic.drain(60_000);

  const lines = log.map((line) => JSON.parse(line));
  const { status, user, device, address } = lines.find(({ route }) => route === '/search');
  assert.deepEqual([status, user, device, address], [200, editor.id, phone.deviceId, '127.0.0.1']);
  assert.equal(lines.filter(({ route }) => route === 'none').length, 2);
  assert.match(lines.find(({ err }) => err).err.cause.stack, /The store broke/);
  for (const secret of hidden) assert.ok(!log.join('').includes(secret), secret);
});

test("Fastify's warning about a second reply is logged without the address", async (t) => {
  const { editor, app, log } = await watchedCompany(t);
  const { follow } = app.traffic;
  let reply;
  t.mock.method(app.traffic, 'follow', (...given) => ((reply = given[1]), follow(...given)));
  await editor.get(`/search?q=${marker}`);
  reply.send('again');
  assert.match(log.join(''), /Reply was already sent/);
  assert.ok(!log.join('').includes(marker));
});

test('metrics need their own token, and name routes but nothing of a user', async (t) => {
  const world = await watchedCompany(t);
  const { app, origin, admin, metrics } = world;
  for (const client of [clientOf(app), clientOf(app, 'wrong'), admin]) {
    await assertRefused(client.send('GET', '/metrics'), 401, 'unauthenticated');
  }
  await assertRefused(clientOf(app, metricsToken).send('GET', '/me'), 401, 'unauthenticated');

  const { phone, hidden } = await busyDay(world);
  await listenTo(origin, { 'satchel-device-token': phone.deviceToken });
  await app.traffic.drain(60_000);
  const text = await metrics();
  assert.match(
    text,
    /^satchel_request_duration_seconds_count\{method="GET",route="\/search",status="200"\} 1$/m,
  );
  assert.match(text, /^satchel_event_streams 1$/m);
  assert.match(text, /^process_resident_memory_bytes \d+$/m);
  assert.doesNotMatch(text, /acme|[\da-f]{8}-[\da-f]{4}-/);
  for (const secret of hidden) assert.ok(!text.includes(secret), secret);
});

test('without a token there are no metrics', async (t) => {
  const { admin } = await startCompany(t);
  await assertRefused(admin.send('GET', '/metrics'), 404, 'not_found');
});

test('health names the part that fails, and recovers with it', async (t) => {
  const { app, context } = await watchedCompany(t);
  const health = async () => {
    const reply = await app.inject('/health');
    return [reply.statusCode, reply.json().status ?? reply.json().message];
  };
  const broken = () => Promise.reject(new Error('Gone.'));
  t.mock.method(context.blobs, 'check', broken);
  assert.match(String(await health()), /^503,No answer from .*the store/);
  const { db } = context;
  const selectFrom = db.selectFrom.bind(db);
  t.mock.method(db, 'selectFrom', () => selectFrom('missing'));
  assert.deepEqual(await health(), [503, 'No answer from the database or the store.']);
  t.mock.restoreAll();
  // A busy machine can make a sound part miss its time.
  for (let tries = 1; (await health())[0] !== 200; tries++) assert.ok(tries < 20);
});
