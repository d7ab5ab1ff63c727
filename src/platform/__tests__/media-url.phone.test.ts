import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { waitFor } from '@testing-library/react-native';
import { phone } from '../../../testing/phone';
import { listening } from '../../../testing/phone/modules/tcp-socket';
import { serveMedia } from '../media-url';

const film = randomBytes(700_000);
const inMemory = async (offset, length) => new Uint8Array(film.subarray(offset, offset + length));
const until = (check) => waitFor(check, { timeout: 30_000 });
let stop;
afterEach(() => stop());

async function serve(source = {}) {
  const seen = { url: null, errors: [] };
  stop = serveMedia(
    { size: film.length, mimeType: 'video/mp4', read: inMemory, ...source },
    { onUrl: (url) => (seen.url = url), onError: (error) => seen.errors.push(error) },
  );
  await until(() => expect(seen.url).not.toBeNull());
  return seen;
}

async function start(url, range?, method = 'GET') {
  const asking = request(url, { method, headers: range ? { range } : {}, agent: false }).end();
  return (await once(asking, 'response'))[0];
}

async function get(...args: Parameters<typeof start>) {
  const reply = await start(...args);
  return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
}

test.each([
  [undefined, 200, 0, 700_000],
  ['bytes=0-1', 206, 0, 2],
  ['bytes=262143-', 206, 262_143, 700_000],
  ['bytes=-500', 206, 699_500, 700_000],
  ['bytes=699999-9999999', 206, 699_999, 700_000],
])('the range %s is answered exactly and may not be cached', async (range, status, from, to) => {
  const reply = await get((await serve()).url, range);
  expect(reply.status).toBe(status);
  expect(reply.body.equals(film.subarray(from, to))).toBe(true);
  expect(reply.headers['content-range']).toBe(range && `bytes ${from}-${to - 1}/700000`);
  expect(reply.headers).toMatchObject({ 'cache-control': 'no-store', 'content-type': 'video/mp4' });
});

test('a range past the end, HEAD and another method get no bytes', async () => {
  const { url } = await serve();
  const replies = [
    await get(url, 'bytes=700000-'),
    await get(url, '', 'HEAD'),
    await get(url, '', 'PUT'),
  ];
  expect(replies.map(({ status, body }) => [status, body.length])).toEqual([
    [416, 0],
    [200, 0],
    [404, 0],
  ]);
});

test('it listens on loopback alone, and only for the token of this opening', async () => {
  const earlier = new URL((await serve()).url);
  stop();
  const { origin } = new URL((await serve()).url);
  expect(listening()).toMatchObject([{ address: '127.0.0.1' }]);
  expect((await get(origin + earlier.pathname)).status).toBe(404);
  expect((await get(`${origin}/`)).status).toBe(404);
});

test('a request in pieces is answered, and an endless one is dropped', async () => {
  const { port, pathname } = new URL((await serve()).url);
  const slow = connect(Number(port), '127.0.0.1').setNoDelay();
  for (const piece of [`GET ${pathname}`, ' HTTP/1.1\r\nRANGE: bytes=0-0\r', '\n\r\n']) {
    await new Promise((sent) => slow.write(piece, () => setImmediate(sent)));
  }
  expect((await buffer(slow)).toString('latin1')).toMatch(/^HTTP\/1.1 206 /);
  const endless = connect(Number(port), '127.0.0.1');
  endless.write('x'.repeat(9000));
  expect(await buffer(endless)).toHaveLength(0);
});

test('it reads no faster than the player takes, and stopping ends the transfer', async () => {
  let read = 0;
  const zeros = async (_offset, length) => ((read += length), new Uint8Array(length));
  const { url } = await serve({ size: 2 ** 30, read: zeros });
  const stalled = await start(url, 'bytes=0-');
  // A second player sets the pace: while it takes 40 MB, the stalled one may only fill its buffers.
  await get(url, 'bytes=0-39999999');
  expect(read - 40_000_000).toBeLessThan(20_000_000);
  stop();
  await expect(buffer(stalled)).rejects.toThrow('aborted');
  await expect(get(url)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('a failed read cuts the reply and reports its cause', async () => {
  const cause = new Error('locked');
  const seen = await serve({ read: () => Promise.reject(cause) });
  await expect(get(seen.url)).rejects.toThrow();
  expect(seen.errors).toEqual([cause]);
});

test('nothing listens in the background, and the return brings a new address', async () => {
  const seen = await serve();
  const before = seen.url;
  phone.toBackground();
  expect([seen.url, listening()]).toEqual([null, []]);
  phone.toForeground();
  await until(() => expect(seen.url).not.toBeNull());
  expect(new URL(seen.url).pathname).not.toBe(new URL(before).pathname);
  expect((await get(seen.url)).body.equals(film)).toBe(true);
});
