// Takes the WebSockets that gateways and other nodes open on the server's own port.
import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { Server as TlsServer, TLSSocket } from 'node:tls';
import { WebSocketServer } from 'ws';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { admitPeer } from './admit';
import { carrierOptions, linkPath } from './carrier';
import { holdLink } from './link';
import { findGateway, hostKeyOf } from './records';
import { serveNode } from './relay';
import { nameOf } from './targets';

const linkAddress = new RegExp(`^${linkPath('([\\da-f-]{36})')}$`);

/** Where the load balancer reached this node is most likely where the other nodes can. */
function addressOf(socket: Socket): string {
  const host = socket.localAddress!.replace(/^::ffff:/, '');
  const scheme = socket instanceof TLSSocket ? 'https' : 'http';
  return `${scheme}://${nameOf({ host, port: socket.localPort! })}`;
}

/**
 * Node hands over every request that offers an upgrade, such as the `h2c` of Java's client and of
 * `curl --http2`. This gives one back without the offer.
 */
function declineUpgrade(server: Server, request: IncomingMessage, unread: Buffer) {
  const { method, url, httpVersion, headersDistinct, socket } = request;
  const fields = Object.entries(headersDistinct).flatMap(([name, values = []]) =>
    name === 'upgrade' ? [] : values.map((value) => `${name}: ${value}\r\n`),
  );
  const head = `${method} ${url} HTTP/${httpVersion}\r\n${fields.join('')}\r\n`;
  socket.unshift(Buffer.concat([Buffer.from(head, 'latin1'), unread]));
  server.emit(server instanceof TlsServer ? 'secureConnection' : 'connection', socket);
}

function refuse(socket: Socket, status: number) {
  socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\n\r\n`);
  socket.destroySoon();
}

export function acceptLinks(api: Api, context: Context, nodeUrl?: URL): void {
  const webSockets = new WebSocketServer({ ...carrierOptions, noServer: true });
  const holding = new Set<Promise<void>>();
  const logFailure = (err: unknown) => api.log.error({ err }, 'A gateway link failed');

  async function accept(id: string, request: IncomingMessage, unread: Buffer) {
    const { socket } = request;
    const address = nodeUrl?.origin ?? addressOf(socket);
    const gateway = await findGateway(context.db, id);
    if (!gateway) return refuse(socket, 410);
    const hostKey = hostKeyOf(context, gateway);
    webSockets.handleUpgrade(request, socket, unread, (webSocket) =>
      admitPeer(webSocket, { gateway, hostKey }, (role, peer) => {
        if (role === 'node') return serveNode(context, peer);
        const held = holdLink(context, peer, address).catch(logFailure);
        holding.add(held);
        void held.then(() => holding.delete(held));
      }),
    );
  }

  api.server.on('upgrade', (request: IncomingMessage, socket: Socket, unread: Buffer) => {
    const id = linkAddress.exec(request.url ?? '')?.[1];
    if (!id) return declineUpgrade(api.server, request, unread);
    socket.on('error', () => {});
    accept(id, request, unread).catch((error: unknown) => {
      logFailure(error);
      refuse(socket, 500);
    });
  });

  api.addHook('preClose', async () => {
    webSockets.close();
    for (const webSocket of webSockets.clients) webSocket.terminate();
    await Promise.all(holding);
  });
}
