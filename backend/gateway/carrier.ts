// SSH travels in a WebSocket, so that it needs no port of its own and passes proxies.
import type { Duplex } from 'node:stream';
import { createWebSocketStream, type WebSocket } from 'ws';

export const linkPath = (gatewayId: string) => `/gateways/${gatewayId}/link`;

/** A message holds one SSH packet, of 35,000 bytes at most. */
export const carrierOptions = { maxPayload: 256 * 1024, perMessageDeflate: false };

export const limitsMs = {
  keepAlive: 10_000,
  handshake: 15_000,
  /** For an inside host to accept a connection. */
  host: 8000,
  /** For a gateway to say whether it did. */
  answer: 12_000,
};

const keepAlivesMissed = 3;

/**
 * Gives an open WebSocket as a stream, and calls `drop` once nothing at all has arrived for three
 * keep-alives. SSH's own would time out behind a download on a slow link.
 */
export function carry(
  webSocket: WebSocket,
  drop: (reason: Error) => void,
  keepAliveMs = limitsMs.keepAlive,
): Duplex {
  const stream = createWebSocketStream(webSocket);
  let missed = 0;
  for (const event of ['message', 'ping', 'pong']) webSocket.on(event, () => (missed = 0));
  const timer = setInterval(() => {
    if (missed++ < keepAlivesMissed) webSocket.ping();
    else drop(new Error('The link went silent.'));
  }, keepAliveMs);
  webSocket.once('close', () => clearInterval(timer));
  return stream.once('end', () => stream.destroy());
}
