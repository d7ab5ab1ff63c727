import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * Relays to a loopback port, holding bytes for half of `roundTripMs` each way. A new connection
 * costs one more round trip, as its handshake would. Bandwidth is not limited.
 */
export async function startLink(targetOrigin: string, roundTripMs = 0) {
  const sockets = new Set<Socket>();

  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({
      host: '127.0.0.1',
      port: Number(new URL(targetOrigin).port),
      noDelay: true,
    });
    const handshake = new Promise((resolve) => setTimeout(resolve, link.roundTripMs));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      let queue = handshake;
      const deliver = (action: () => void) => {
        const travel = () => new Promise((resolve) => setTimeout(resolve, link.roundTripMs / 2));
        queue = Promise.all([queue, link.roundTripMs && handshake.then(travel)]).then(action);
      };
      sockets.add(from);
      from.on('data', (bytes) => (link[from === far ? 'bytesDown' : 'bytesUp'] += bytes.length));
      from.on('data', (bytes) => deliver(() => to.write(bytes)));
      from.on('close', () => (sockets.delete(from), deliver(() => to.end())));
      from.on('error', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const link = {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Can be changed at any time. */
    roundTripMs,
    /** All that has crossed, headers included. */
    bytesDown: 0,
    bytesUp: 0,
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
  return link;
}
