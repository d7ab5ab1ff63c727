// The end of the tunnel that runs inside the company network.
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { limitsMs } from './carrier';
import { dial, type Dialling } from './dial';
import { splice, streamOf } from './streams';
import { nameOf, type Target } from './targets';

export interface GatewayOptions extends Omit<Dialling, 'role'> {
  allow: Target[];
  signal: AbortSignal;
  log(line: string): void;
}

const pauseMs = { first: 250, longest: 5000 };

async function connectInside(target: Target, lost: AbortSignal) {
  const socket = connect({ ...target, noDelay: true, keepAlive: true });
  socket.setTimeout(limitsMs.host, () => socket.destroy(new Error('It does not answer.')));
  try {
    await once(socket, 'connect', { signal: lost });
    return socket.setTimeout(0);
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

/** Serves one link, and throws the reason for its end. */
async function serveLink({ allow, log, ...dialling }: GatewayOptions, onConnected: () => void) {
  const { ssh, lost, drop } = await dial({ ...dialling, role: 'gateway' });
  ssh.on('tcp connection', ({ destIP, destPort }, accept, reject) => {
    const target = allow.find(({ host, port }) => host === destIP && port === destPort);
    if (!target) return reject();
    connectInside(target, lost)
      .then((socket) => splice(socket, streamOf(accept(), lost)))
      .catch((error: NodeJS.ErrnoException) => {
        if (lost.aborted) return;
        log(`Cannot reach ${nameOf(target)}: ${error.code ?? error.message}`);
        reject();
      });
  });
  try {
    for (const { host, port } of allow) await promisify(ssh.forwardIn).call(ssh, host, port);
    onConnected();
  } catch (error) {
    drop(error as Error);
  }
  if (!lost.aborted) await once(lost, 'abort');
  throw lost.reason;
}

/** Keeps a link to the backend, and dials again whatever ends it, until `signal` aborts. */
export async function runGateway(options: GatewayOptions): Promise<void> {
  const { server, allow, signal, log } = options;
  let pause = pauseMs.first;
  let lastCause = '';
  function onConnected() {
    log(`Connected to ${new URL(server).origin}, for ${allow.map(nameOf).join(', ')}`);
    pause = pauseMs.first;
    lastCause = '';
  }
  while (!signal.aborted) {
    await serveLink(options, onConnected).catch((error: NodeJS.ErrnoException) => {
      const cause = error.message || String(error.code);
      if (cause !== lastCause && !signal.aborted) log(`Not connected, and trying again: ${cause}`);
      lastCause = cause;
    });
    await sleep(pause * (1 - Math.random() / 2), undefined, { signal }).catch(() => {});
    pause = Math.min(2 * pause, pauseMs.longest);
  }
}
