import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { nameOf } from '../targets';

/** Waits for a condition, which may throw meanwhile, and gives its value. */
export async function until(condition) {
  const deadline = Date.now() + 120_000;
  for (;;) {
    try {
      const value = await condition();
      if (value) return value;
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    if (Date.now() > deadline) throw new Error(`Never true: ${condition}`);
    await sleep(25);
  }
}

/** A host on loopback, which by default sends back what it is sent. */
export async function startHost(t, serve = (socket) => socket.pipe(socket)) {
  const open = new Set();
  const seen = { connections: 0 };
  const server = createServer((socket) => {
    seen.connections++;
    open.add(socket);
    socket.on('error', () => {}).on('close', () => open.delete(socket));
    serve(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => (server.close(), open.forEach((socket) => socket.destroy())));
  const target = { host: '127.0.0.1', port: server.address().port };
  return { target, name: nameOf(target), origin: `http://${nameOf(target)}`, open, seen };
}

/** Stands between a gateway and its server, and can stop passing bytes without closing anything. */
export async function startRelay(t, origin) {
  const state = { origin };
  const passing = new Set();
  const fars = [];
  const host = await startHost(t, (near) => {
    const far = connect(Number(new URL(state.origin).port), '127.0.0.1');
    const pair = { near, far };
    passing.add(pair);
    fars.push(far);
    far.on('error', () => {}).on('close', () => passing.has(pair) && near.destroy());
    near.on('close', () => passing.has(pair) && far.destroy());
    near.pipe(far).pipe(near);
  });
  function silence() {
    for (const { near, far } of passing) [near, far].forEach((end) => end.unpipe().resume());
    passing.clear();
  }
  const close = () => fars.forEach((far) => far.destroy());
  t.after(close);
  return { ...host, state, silence, close };
}

export const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Sends bytes to an echoing host, and gives what came back. */
export async function echo(stream, bytes) {
  stream.write(bytes);
  const chunks = [];
  let missing = Buffer.byteLength(bytes);
  for await (const chunk of stream) {
    chunks.push(chunk);
    if ((missing -= chunk.length) <= 0) break;
  }
  return Buffer.concat(chunks);
}
