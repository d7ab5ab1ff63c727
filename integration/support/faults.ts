// What a network can do to a reply. Each takes the function that makes the real request.

/** The reply with only its first `bytes`, after which the connection breaks. */
export async function cutAfter(bytes, pass) {
  const reply = await pass();
  const body = new Uint8Array(await reply.arrayBuffer());
  if (body.length <= bytes) return new Response(body.length > 0 ? body : null, reply);
  let sent = false;
  const pull = (stream) => {
    if (sent) return stream.error(new TypeError('Connection reset'));
    sent = true;
    stream.enqueue(body.slice(0, bytes));
  };
  return new Response(new ReadableStream({ pull }, { highWaterMark: 0 }), reply);
}

export const faults = {
  refused: () => Promise.reject(new TypeError('Network request failed')),
  captivePortal: () =>
    new Response('<html>Welcome! Accept the terms.</html>', {
      headers: { 'content-type': 'text/html' },
    }),
  badGateway: () => new Response('<html>502 Bad Gateway</html>', { status: 502 }),
  async serverError(pass) {
    const real = await pass();
    await real.body?.cancel();
    const headers = { 'satchel-time': real.headers.get('satchel-time') };
    return Response.json(
      { code: 'internal', message: 'Something broke.' },
      { status: 500, headers },
    );
  },
  async lostReply(pass) {
    await (await pass()).body?.cancel();
    throw new TypeError('Connection reset');
  },
  async corrupted(pass) {
    const reply = await pass();
    const body = new Uint8Array(await reply.arrayBuffer());
    body[body.length >> 1] ^= 1;
    return new Response(body, reply);
  },
};

export const carriesContent = (path) => /\/(content|bundle)$/.test(path);
export const isEventStream = (path) => path.endsWith('/events');
