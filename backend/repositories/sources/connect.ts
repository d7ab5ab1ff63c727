import { hasCode, type SatchelError } from '../../../contract/errors';
import type { Context } from '../../context';
import { checkTunnel, openTunnelPort, type TunnelPort } from '../../gateway/tunnel';
import { within } from '../../within';
import { endpointOf } from './address';
import { asSourceFailure, unreachable } from './failures';
import { openSmb } from './smb';
import type { Source } from './source';
import { openWebdav } from './webdav';

export interface Connection {
  orgId: string;
  baseUrl: string;
  needsVpn: boolean;
  username: string;
  password: string;
}

/** Nothing has it, but only the server can say so. */
const probedName = '.satchel-probe';

const patience = {
  /** A call that takes longer than this makes us ask whether the server is there at all. */
  slowMs: 5000,
  probeMs: 10_000,
  /** While a server is known to be silent, a call waits this long to hear otherwise. */
  silentMs: 1000,
  /** Between tries with a refused password, so that the account is not locked. */
  refusedMs: 60_000,
};

interface Opened {
  driver: Source;
  tunnel?: TunnelPort;
}

/** A source that connects when it is first used, and never keeps a caller long on a dead server. */
export function connect(context: Context, connection: Connection): Source {
  const { orgId, baseUrl, needsVpn, username, password } = connection;
  const address = new URL(baseUrl);
  const target = endpointOf(address);
  let opened: Promise<Opened> | undefined;
  let probing: Promise<boolean> | undefined;
  let refusal: { error: SatchelError; until: number } | undefined;
  let [silent, closed] = [false, false];

  async function open(): Promise<Opened> {
    if (closed) throw unreachable('the connection was closed');
    const tunnel = needsVpn ? await openTunnelPort(context, orgId, target) : undefined;
    const via = tunnel ? { host: tunnel.host, port: tunnel.port } : target;
    const openDriver = address.protocol === 'smb:' ? openSmb : openWebdav;
    return { tunnel, driver: openDriver({ address, via, username, password }) };
  }

  async function driver(): Promise<Source> {
    const opening = (opened ??= open());
    opening.catch(() => opened === opening && (opened = undefined));
    return (await opening).driver;
  }

  async function hangUp() {
    const closing = opened;
    opened = undefined;
    const { driver, tunnel } = (await closing?.catch(() => null)) ?? {};
    tunnel?.close();
    await driver?.close();
  }

  /** Whether the server answers, if only to refuse. If not, every call that waits on it ends. */
  function probe(): Promise<boolean> {
    const asking = async () => Promise.allSettled([(await driver()).stat([probedName])]);
    return (probing ??= within(patience.probeMs, Promise.allSettled([asking()])).then((heard) => {
      [probing, silent] = [undefined, !heard];
      if (silent) void hangUp();
      return !silent;
    }));
  }

  async function explained(failure: unknown): Promise<SatchelError> {
    const error = silent ? unreachable('it is silent') : asSourceFailure(failure);
    if (hasCode(error, 'repository_sign_in_refused')) {
      refusal = { error, until: Date.now() + patience.refusedMs };
    }
    // From behind the tunnel's port, a missing gateway looks like a server that hung up.
    if (needsVpn && !closed && hasCode(error, 'repository_unreachable')) {
      await within(patience.silentMs, checkTunnel(context, orgId, target));
    }
    return error;
  }

  async function call<Result>(task: (source: Source) => Promise<Result>): Promise<Result> {
    if (refusal && Date.now() < refusal.until) throw refusal.error;
    if (silent && !(await within(patience.silentMs, probe()))) throw await explained(null);
    const watch = setInterval(probe, patience.slowMs);
    try {
      return await task(await driver());
    } catch (failure) {
      throw await explained(failure);
    } finally {
      clearInterval(watch);
    }
  }

  return {
    list: (path) => call((source) => source.list(path)),
    stat: (path) => call((source) => source.stat(path)),
    read: (...args) => call((source) => source.read(...args)),
    write: (...args) => call((source) => source.write(...args)),
    makeFolder: (path) => call((source) => source.makeFolder(path)),
    move: (...args) => call((source) => source.move(...args)),
    remove: (...args) => call((source) => source.remove(...args)),
    close() {
      closed = true;
      return hangUp();
    },
  };
}
