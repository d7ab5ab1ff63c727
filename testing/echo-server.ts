import { once } from 'node:events';
import { type RequestListener, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A loopback server for the platform's own tests. `otherwise` answers any other address. */
export async function startEchoServer(
  otherwise: RequestListener = (_request, reply) => reply.end(),
) {
  const server = createServer((request, reply) => {
    if (request.url === '/echo') {
      request.pipe(reply.writeHead(200, { note: request.headers.note }));
    } else if (request.url === '/endless') {
      reply.writeHead(200, { 'content-type': 'text/event-stream' }).write('begun');
    } else {
      otherwise(request, reply);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
