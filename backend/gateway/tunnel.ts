// How the rest of the backend reaches a host inside a company's network.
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

export interface TunnelPort {
  port: number;
  close(): void;
}

/**
 * Gives a port on 127.0.0.1 that leads to the target, for programs that must dial for themselves.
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
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
