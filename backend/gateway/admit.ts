import { setMaxListeners } from 'node:events';
import type { Socket } from 'node:net';
import { Server, type ServerConfig } from 'ssh2';
import type { WebSocket } from 'ws';
import type { GatewayRow } from '../db/gateway-rows';
import { digestOf } from '../random-secrets';
import { carry, limitsMs } from './carrier';
import type { Role } from './dial';
import type { Peer } from './link';
import { nodeTokenOf } from './records';

/** Speaks SSH as the server, and gives whoever dialled one try to prove who they are. */
export function admitPeer(
  webSocket: WebSocket,
  { gateway, hostKey }: { gateway: GatewayRow; hostKey: string },
  onAdmitted: (role: Role, peer: Peer) => void,
): void {
  const ending = new AbortController();
  setMaxListeners(0, ending.signal);
  const stream = carry(webSocket, drop);
  function drop() {
    clearTimeout(deadline);
    ending.abort();
    stream.destroy();
  }
  const deadline = setTimeout(drop, limitsMs.handshake);
  stream.on('error', drop).on('close', drop);

  const hashes = new Map<string, string>([
    ['gateway', gateway.secretHash],
    ['node', digestOf(nodeTokenOf(gateway.id, hostKey).secret)],
  ]);
  // The carrier decides when a link is dead.
  const config = { hostKeys: [hostKey], keepaliveCountMax: Number.MAX_SAFE_INTEGER };
  const server = new Server(config as ServerConfig, (ssh) => {
    ssh.on('error', drop).once('authentication', (attempt) => {
      const hash = hashes.get(attempt.username);
      if (attempt.method !== 'password' || digestOf(attempt.password) !== hash) {
        attempt.reject();
        return void ssh.end();
      }
      clearTimeout(deadline);
      attempt.accept();
      onAdmitted(attempt.username as Role, { ssh, gateway, lost: ending.signal, drop });
    });
  });
  server.injectSocket(stream as Socket);
}
