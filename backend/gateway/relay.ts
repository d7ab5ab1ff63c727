// A node that lacks a gateway's link goes through the node that has it, as `ssh -J` would.
import type { Duplex } from 'node:stream';
import { hasCode } from '../../contract/errors';
import type { Context } from '../context';
import type { GatewayRouteRow, GatewayRow } from '../db/gateway-rows';
import { dial } from './dial';
import { linksOf, openChannel, openOnLink, type Peer } from './link';
import { hostKeyOf, nodeTokenOf } from './records';
import { tunnelDown } from './refusals';
import { splice, streamOf } from './streams';
import { nameOf, type Target } from './targets';

const unreachableNode =
  "The node with the gateway's link is out of reach. If this lasts, set --node-url.";

export async function openThroughNode(
  context: Context,
  route: GatewayRow & GatewayRouteRow,
  target: Target,
): Promise<Duplex> {
  const token = nodeTokenOf(route.id, hostKeyOf(context, route));
  const { ssh, lost, drop } = await dial({ server: route.nodeUrl, role: 'node', token }).catch(
    (cause: unknown) => {
      throw tunnelDown(unreachableNode, cause);
    },
  );
  try {
    const stream = await openChannel(target, lost, (done) =>
      ssh.forwardOut('127.0.0.1', 0, target.host, target.port, done),
    );
    return stream.once('close', () => ssh.end());
  } catch (error) {
    drop();
    throw hasCode(error, 'repository_unreachable') ? error : tunnelDown(unreachableNode, error);
  }
}

/** Any failure but the inside host's is passed on by dropping the other node's connection. */
export function serveNode(context: Context, { ssh, gateway, lost, drop }: Peer): void {
  ssh.on('tcpip', async (accept, reject, { destIP: host, destPort: port }) => {
    const link = [...linksOf(context).values()].findLast(
      (held) => held.gateway.id === gateway.id && held.targets.has(nameOf({ host, port })),
    );
    if (!link) return drop();
    link.lost.addEventListener('abort', drop, { signal: lost });
    try {
      const stream = await openOnLink(link, { host, port });
      if (lost.aborted) stream.destroy();
      else splice(stream, streamOf(accept(), lost));
    } catch (error) {
      if (hasCode(error, 'repository_unreachable') && !lost.aborted) reject();
      else drop();
    }
  });
}
