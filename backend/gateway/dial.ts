import { once, setMaxListeners } from 'node:events';
import { Client } from 'ssh2';
import { WebSocket } from 'ws';
import { carrierOptions, carry, limitsMs, linkPath } from './carrier';
import { fingerprintOf, type GatewayToken } from './token';

/** A gateway offers its hosts. A node uses them, through the node that holds the gateway's link. */
export type Role = 'gateway' | 'node';

export interface Dialling {
  server: string | URL;
  role: Role;
  token: GatewayToken;
  signal?: AbortSignal;
  keepAliveMs?: number;
}

function explain(error: Error & { level?: string }): Error {
  if (error.level === 'client-authentication') return new Error('The server refused the token.');
  if (!error.message.startsWith('Host denied')) return error;
  return new Error('The server is not the one that issued the token.');
}

function explainStatus(status = 0): Error {
  if (status === 410) return new Error('The server has no such gateway. Was it removed?');
  const advice = status < 500 ? ' A proxy in front of it must pass WebSockets.' : '';
  return new Error(`The server answered ${status}.${advice}`);
}

/** Opens SSH to a backend. The secret is sent only once the server has proved who it is. */
export async function dial({ server, role, token, signal, keepAliveMs }: Dialling) {
  signal?.throwIfAborted();
  const webSocket = new WebSocket(new URL(linkPath(token.id), server), {
    ...carrierOptions,
    // Masking took over half of the CPU time. It keeps chosen bytes off the wire, as SSH does already.
    generateMask: (mask) => mask.fill(0),
    handshakeTimeout: limitsMs.handshake,
    // A node is dialled by its IP address, which its certificate does not name. SSH checks it.
    rejectUnauthorized: role === 'gateway',
  });
  const ssh = new Client();
  const ending = new AbortController();
  const lost = ending.signal;
  setMaxListeners(0, lost);
  function drop(reason?: Error) {
    ending.abort(reason);
    webSocket.terminate();
  }
  const stop = () => drop(signal?.reason);
  signal?.addEventListener('abort', stop, { signal: lost });
  ssh.on('error', (error) => drop(explain(error)));
  webSocket.on('error', drop);
  webSocket.on('close', () => drop(new Error('The server closed the link.')));
  webSocket.on('unexpected-response', (_, { statusCode }) => drop(explainStatus(statusCode)));
  webSocket.on('open', () =>
    ssh.connect({
      sock: carry(webSocket, drop, keepAliveMs),
      hostVerifier: (key: Buffer) => fingerprintOf(key) === token.fingerprint,
      username: role,
      password: token.secret,
      authHandler: ['password'],
      readyTimeout: limitsMs.handshake,
    }),
  );
  await once(ssh, 'ready', { signal: lost }).catch(() => lost.throwIfAborted());
  return { ssh, lost, drop };
}
