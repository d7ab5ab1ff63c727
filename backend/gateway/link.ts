// The backend's end of a gateway's link. It is `ssh -R`, except that no port is opened.
import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Channel, Connection } from 'ssh2';
import type { Context } from '../context';
import type { GatewayRow } from '../db/gateway-rows';
import { perNode } from '../per-node';
import { limitsMs } from './carrier';
import { addRoute, findGateway, removeRoutes, renewRoutes, renewedEveryMs } from './records';
import { hostUnreachable, linkLost, tunnelDown } from './refusals';
import { streamOf } from './streams';
import { nameOf, parseTarget, type Target } from './targets';

/** Someone who has signed in over SSH. */
export interface Peer {
  ssh: Connection;
  gateway: GatewayRow;
  lost: AbortSignal;
  drop(): void;
}

interface Link extends Peer {
  targets: Set<string>;
}

const mostTargets = 1000;
/** How soon a removal on another node is noticed. */
const checkedEveryMs = 1000;

/** The links that this node holds, by id, oldest first. */
export const linksOf = perNode(() => new Map<string, Link>());

/** SSH's reason for a channel that the other end could not connect (RFC 4254, 5.1). */
const connectFailed = 2;

/** Asks the other end of a link for a channel, and gives it as a stream or says what is wrong. */
export function openChannel(
  target: Target,
  lost: AbortSignal,
  ask: (done: (error: (Error & { reason?: number }) | undefined, channel: Channel) => void) => void,
): Promise<Duplex> {
  return new Promise((resolve, reject) => {
    let late = false;
    // The link stays: it may only be busy, and its keep-alives will tell.
    const timer = setTimeout(() => {
      late = true;
      reject(tunnelDown('The gateway does not answer.'));
    }, limitsMs.answer).unref();
    ask((error, channel) => {
      clearTimeout(timer);
      if (!error && late) return void streamOf(channel, lost).destroy();
      if (!error) return resolve(streamOf(channel, lost));
      if (error.reason !== connectFailed) return reject(linkLost(error));
      reject(hostUnreachable(`The gateway cannot reach ${nameOf(target)}.`));
    });
  });
}

export function openOnLink(link: Link, target: Target): Promise<Duplex> {
  return openChannel(target, link.lost, (done) =>
    link.ssh.forwardOut(target.host, target.port, '127.0.0.1', 0, done),
  );
}

/** Publishes the hosts that a gateway offers, for as long as its link lasts. */
export async function holdLink(context: Context, peer: Peer, nodeUrl: string): Promise<void> {
  const { ssh, gateway, lost, drop } = peer;
  const link: Link = { ...peer, targets: new Set() };
  const key = { gatewayId: gateway.id, linkId: randomUUID() };
  const connectedAt = context.now();
  let adding = Promise.resolve();
  ssh.on('request', (accept, reject, kind, { bindAddr: host, bindPort: port }) => {
    const target = nameOf({ host, port });
    adding = adding
      .then(async () => {
        const fits = link.targets.size < mostTargets && parseTarget(target)?.host === host;
        if (kind !== 'tcpip-forward' || !fits || lost.aborted) return reject?.();
        await addRoute(context, { ...key, target, nodeUrl, connectedAt });
        link.targets.add(target);
        accept?.();
      })
      .catch(drop);
  });

  linksOf(context).set(key.linkId, link);
  lost.addEventListener('abort', () => linksOf(context).delete(key.linkId));
  try {
    let renewedAt = connectedAt;
    while (await sleep(checkedEveryMs, true, { signal: lost }).catch(() => false)) {
      if (!(await findGateway(context.db, gateway.id))) return;
      if (Math.abs(context.now() - renewedAt) < renewedEveryMs) continue;
      renewedAt = context.now();
      if (!(await renewRoutes(context, key))) return;
    }
  } finally {
    drop();
    await adding;
    await removeRoutes(context, key);
  }
}
