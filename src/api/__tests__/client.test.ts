import { createClient } from '../client';

const ours = { 'satchel-time': '1234' };
const json = (body, status = 200) => new Response(JSON.stringify(body), { status, headers: ours });

function clientFor(reply) {
  const events = { answered: jest.fn(), unreachable: jest.fn() };
  const send = createClient(async (_url, request) => reply(request), events);
  return { events, get: (config = {}) => send({ url: 'http://127.0.0.1/x', ...config }) };
}

afterEach(() => jest.useRealTimers());

test('a refusal keeps its code, and tells the server time', async () => {
  const { get, events } = clientFor(() => json({ code: 'name_empty', message: 'No name.' }, 400));
  await expect(get()).rejects.toMatchObject({ code: 'name_empty', message: 'No name.' });
  expect(events.answered).toHaveBeenCalledWith(1234);
});

test.each([200, 401, 404, 502])(
  'a %i that is not from Satchel counts as no answer',
  async (status) => {
    const { get, events } = clientFor(
      () => new Response('<html>Welcome to the hotel</html>', { status }),
    );
    await expect(get()).rejects.toMatchObject({ code: 'unreachable' });
    expect(events.answered).not.toHaveBeenCalled();
  },
);

test.each([
  ['bytes', { 'content-length': '100' }, { responseType: 'arraybuffer' }],
  ['unzipped JSON', {}, {}],
])('a reply of %s that ends early counts as no answer', async (_kind, stated, config) => {
  const { get, events } = clientFor(
    () => new Response('{"files":[', { headers: { ...ours, ...stated } }),
  );
  await expect(get(config)).rejects.toMatchObject({ code: 'unreachable' });
  expect(events.unreachable).toHaveBeenCalledTimes(1);
});

test('30 s of silence ends a call, and a slow transfer that moves does not', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  let body;
  const { get } = clientFor(
    () =>
      new Response(new ReadableStream({ start: (stream) => (body = stream) }), { headers: ours }),
  );
  const chunks = [];
  let outcome = 'running';
  get({ onChunk: (chunk) => void chunks.push(chunk) }).catch((error) => (outcome = error.code));
  for (let chunk = 0; chunk < 4; chunk++) {
    await jest.advanceTimersByTimeAsync(29_000);
    body.enqueue(Uint8Array.of(chunk));
  }
  await jest.advanceTimersByTimeAsync(29_000);
  expect([outcome, chunks.length]).toEqual(['running', 4]);
  await jest.advanceTimersByTimeAsync(1001);
  expect(outcome).toBe('unreachable');
});

test('a 401 is tried once more with a new token, and no further', async () => {
  const seen = [];
  const { get } = clientFor(({ headers }) => {
    seen.push(headers.Authorization);
    return json({ code: 'unauthenticated' }, 401);
  });
  let token = 1;
  await expect(
    get({ bearer: { token: async () => `t${token}`, reject: () => token++ } }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(seen).toEqual(['Bearer t1', 'Bearer t2']);
});

test('a view is sent without the rest of its buffer', async () => {
  const { get } = clientFor(({ body }) => json([...body]));
  expect(
    (await get({ method: 'post', data: Uint8Array.of(1, 2, 3, 4).subarray(1, 3) })).data,
  ).toEqual([2, 3]);
});

test('a call with a short time-out does not sit out a refresh that hangs', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { get, events } = clientFor(() => json({}));
  const bearer = { token: () => new Promise(() => {}) };
  let outcome = 'running';
  get({ bearer, timeout: 4000 }).catch((error) => (outcome = error.code));
  await jest.advanceTimersByTimeAsync(4001);
  expect(outcome).toBe('unreachable');
  expect(events.unreachable).toHaveBeenCalledTimes(1);
});
