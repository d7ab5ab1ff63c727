// What a healthy server never does, played by a small one of our own.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { assertRefused, namesOf, startCompany } from '../../__tests__/support';
import { eventually } from '../../testing/eventually';

const content = '0123456789';
const described = (href, properties) =>
  `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop>` +
  '<d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>';
const folder = described(
  'https://inner.example/other/prefix/',
  '<d:resourcetype><d:collection/></d:resourcetype>',
);
const file = described('/other/prefix/caf%E9.txt', '<d:getcontentlength>10</d:getcontentlength>');
const multistatus = (body) => `<d:multistatus xmlns:d="DAV:">${body}</d:multistatus>`;

async function start(t) {
  const company = await startCompany(t);
  const fake = { listing: null, failures: 0, get: null, paths: [] };
  const server = createServer((request, reply) => {
    const { method, url, headers } = request;
    fake.paths.push(url);
    if (method === 'GET') return fake.get(request, reply);
    if (fake.failures-- > 0) return reply.writeHead(500).end();
    if (headers.depth === '1' && fake.listing) return fake.listing(reply);
    reply.writeHead(207).end(multistatus(headers.depth === '1' ? folder + file : file));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}/dav`;
  const { admin } = company;
  const body = { kind: 'internal', name: 'Odd', baseUrl, username: 'u', password: 'p' };
  const url = `/folders/${(await admin.call('POST', '/admin/repositories', body)).rootFolderId}`;
  await eventually(async () =>
    (await admin.get('/admin/repositories')).repositories.some((r) => r.scannedAt),
  );
  return { admin, fake, url, baseUrl, listed: (await admin.get(url)).files[0] };
}

test('only a whole listing can remove an entry', async (t) => {
  const { admin, fake, url, baseUrl } = await start(t);
  const failed =
    '<d:response><d:href>/other/prefix/x</d:href><d:status>HTTP/1.1 500 No</d:status></d:response>';
  const answers = [
    [503, 'repository_unreachable', 207, multistatus(folder).slice(0, -16)],
    [503, 'repository_unreachable', 207, ''],
    [503, 'repository_unreachable', 207, multistatus(folder + failed)],
    [503, 'repository_unreachable', 502, 'Bad gateway'],
    [424, 'repository_refused', 207, multistatus('')],
    [424, 'repository_refused', 403, ''],
    [424, 'repository_not_found', 200, '<html>Please sign in</html>'],
    [424, 'repository_not_found', 302, ''],
    [424, 'repository_not_found', 404, ''],
  ];
  for (const [status, code, sent, body] of answers) {
    fake.listing = (reply) => reply.writeHead(sent, { location: `${baseUrl}/elsewhere` }).end(body);
    await assertRefused(admin.send('GET', url), status, code);
    assert.deepEqual(namesOf((await admin.get(`${url}?source=skip`)).files), ['café.txt']);
  }
  assert.ok(!fake.paths.includes('/dav/elsewhere'));
  const secure = { baseUrl: baseUrl.replace('http', 'https') };
  await assertRefused(
    admin.send('POST', '/admin/repositories/test', secure),
    424,
    'repository_certificate_invalid',
  );
});

test('a listing that breaks off as the folder changes is read again', async (t) => {
  const { admin, fake, url } = await start(t);
  const added = described('/other/prefix/new.txt', '<d:getcontentlength>1</d:getcontentlength>');
  const bodies = [
    `${multistatus(folder)}Internal Server Error`,
    multistatus(folder).slice(0, -16),
    multistatus(folder + file + added),
  ];
  fake.listing = (cut) => {
    fake.listing = (reply) => reply.writeHead(207).end(bodies.shift());
    cut.writeHead(207).write(multistatus(folder).slice(0, -16), () => cut.socket.end());
  };
  assert.deepEqual(namesOf((await admin.get(url)).files), ['café.txt', 'new.txt']);
});

test('HTTP 500 is a refusal only if it lasts', async (t) => {
  const { admin, fake, url } = await start(t);
  fake.failures = 2;
  assert.deepEqual(namesOf((await admin.get(url)).files), ['café.txt']);
  fake.failures = Infinity;
  await assertRefused(admin.send('GET', url), 424, 'repository_refused');
});

test('a name that is not UTF-8 opens, through cuts and with ranges ignored', async (t) => {
  const { admin, fake, listed } = await start(t);
  const read = () => admin.send('GET', `/files/${listed.id}/content`);
  fake.get = (_request, reply) => reply.end(`${content}!`);
  await assertRefused(read(), 503, 'repository_unreachable');

  fake.get = ({ url, headers }, reply) => {
    assert.equal(url, '/dav/caf%e9.txt');
    const from = Number(/\d+/.exec(headers.range ?? '0')[0]);
    reply.writeHead(200, { 'content-length': content.length });
    if (from >= 6) reply.end(content);
    else reply.write(content.slice(0, from + 4), () => reply.socket.end());
  };
  assert.equal((await read()).body, content);
});
