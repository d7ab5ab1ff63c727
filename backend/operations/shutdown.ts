import type { Context } from '../context';
import type { Api } from '../http/api';

/** For closing down once the requests are over, in case a database or a program hangs. */
const closingMs = 30_000;

/** Every acknowledged write is already durable, so cutting short loses nothing that was promised. */
export function stopOnSignal(api: Api, context: Context, graceSeconds: number): void {
  let stopping = false;
  async function stop() {
    // A terminal and a wrapper may each pass on the same Ctrl-C.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), graceSeconds * 1000 + closingMs);
    api.server.close();
    api.log.info('Stopping: no new connections are taken.');
    const cut = await api.traffic.drain(graceSeconds * 1000);
    if (cut > 0) api.log.warn({ requests: cut }, 'Running requests were cut short.');
    await api.close();
    await context.db.destroy();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
}
