// How the rest of the backend reaches a host inside a company's network.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { hasCode } from '../../contract/errors';
import type { Context } from '../context';
import { linksOf, openOnLink } from './link';
import { liveRoutes } from './records';
import { tunnelDown } from './refusals';
import { openThroughNode } from './relay';
import { splice } from './streams';
import { nameOf, parseTarget, type Target } from './targets';

export type { Target };

/**
 * Connects through any of the organisation's gateways that lists the target. Throws `tunnel_down`
 * if there is none, and `repository_unreachable` if it is the host that does not answer.
 */
export async function connectThroughTunnel(
  context: Context,
  orgId: string,
  typed: Target,
): Promise<Duplex> {
  const target = parseTarget(nameOf(typed)) ?? typed;
  const name = nameOf(target);
  const routes = await liveRoutes(context, orgId);
  if (routes.length === 0) throw tunnelDown('No gateway is connected.');

  let failure: unknown = tunnelDown(`No connected gateway lists ${name}.`);
  for (const route of routes.filter((route) => route.target === name)) {
    const link = linksOf(context).get(route.linkId);
    try {
      return await (link ? openOnLink(link, target) : openThroughNode(context, route, target));
    } catch (error) {
      if (!hasCode(failure, 'repository_unreachable')) failure = error;
    }
  }
  throw failure;
}

/** Throws as `connectThroughTunnel` does, unless the target can be reached now. */
export async function checkTunnel(context: Context, orgId: string, target: Target): Promise<void> {
  (await connectThroughTunnel(context, orgId, target)).resume().end();
}

export interface TunnelPort extends Target {
  close(): void;
}

/**
 * Any organisation's administrator can have the server dial an address, so a tunnel's must be too
 * hard to guess. Linux has all of 127.0.0.0/8 on loopback; macOS has the one address.
 */
function secretLoopbackAddress(): string {
  if (process.platform !== 'linux') return '127.0.0.1';
  return [127, randomInt(1, 256), randomInt(256), randomInt(1, 255)].join('.');
}

/**
 * Gives a loopback port that leads to the target, for programs that must dial for themselves.
 * Each connection finds its own way, so the port outlives any link. One that finds none is reset.
 */
export async function openTunnelPort(
  context: Context,
  orgId: string,
  target: Target,
): Promise<TunnelPort> {
  await checkTunnel(context, orgId, target);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', () => {}).once('close', () => sockets.delete(socket));
    connectThroughTunnel(context, orgId, target).then(
      (stream) => splice(socket, stream),
      () => socket.destroyed || socket.resetAndDestroy(),
    );
  });
  const host = secretLoopbackAddress();
  await once(server.listen(0, host).unref(), 'listening');
  return {
    host,
    port: (server.address() as AddressInfo).port,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
