// A real gateway in this process, for tests.
import type { AddedGateway, GatewayList } from '../../contract/gateways';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { runGateway } from './run';
import { parseTarget } from './targets';
import { readToken } from './token';

interface TestGatewayOptions {
  /** Of a backend that is listening. */
  origin: string;
  admin: { call<Reply>(method: 'GET' | 'POST', url: string, body?: object): Promise<Reply> };
  /** Each as `host:port`. */
  allow: string[];
  keepAliveMs?: number;
}

/** Adds a gateway to the administrator's organisation, and resolves once it is connected. */
export async function startTestGateway({ origin, admin, allow, keepAliveMs }: TestGatewayOptions) {
  const name = randomUUID();
  const { id, token } = await admin.call<AddedGateway>('POST', '/admin/gateways', { name });
  const lines: string[] = [];
  let stopping = new AbortController();
  let running = Promise.resolve();

  function start() {
    stopping = new AbortController();
    return new Promise<void>((resolve) => {
      running = runGateway({
        server: origin,
        token: readToken(token),
        allow: allow.map((text) => parseTarget(text)!),
        keepAliveMs,
        signal: stopping.signal,
        log: (line) => lines.push(line) && line.startsWith('Connected') && resolve(),
      });
    });
  }

  async function isConnected() {
    const list = await admin.call<GatewayList>('GET', '/admin/gateways');
    return list.gateways.some((gateway) => gateway.id === id && gateway.connected);
  }

  /** Resolves once the backend has noticed, or does not answer. */
  async function stop() {
    stopping.abort();
    await running;
    while (await isConnected().catch(() => false)) await sleep(20);
  }

  await start();
  return { id, token, lines, start, stop };
}
