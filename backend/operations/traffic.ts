import type { FastifyReply, FastifyRequest } from 'fastify';
import { EventEmitter, once } from 'node:events';

/** Holds nothing that a client has chosen but the method. */
export interface Answered {
  method: string;
  /** The pattern, such as `/files/:id`. */
  route: string;
  /** 499 if the client left before the answer began. */
  status: number;
  ms: number;
}

export type Traffic = ReturnType<typeof watchTraffic>;

declare module 'fastify' {
  interface FastifyInstance {
    traffic: Traffic;
  }
  interface FastifyContextConfig {
    /** The reply never ends by itself, so a shutdown does not wait for it. */
    endless?: boolean;
  }
}

/** Follows each request to its end, for the log, the metrics and a clean shutdown. */
export function watchTraffic() {
  const events = new EventEmitter<{ answered: [Answered]; idle: [] }>();
  const open = { requests: 0, streams: 0 };
  let draining = false;

  function follow(request: FastifyRequest, reply: FastifyReply) {
    const began = performance.now();
    const { method, ip: address, routeOptions } = request;
    const { url: route = 'none', config } = routeOptions;
    const kind = config?.endless ? 'streams' : 'requests';
    if (draining) reply.header('connection', 'close');
    open[kind]++;
    // Fastify's own hooks miss a request whose client has left.
    reply.raw.once('close', () => {
      const status = reply.raw.headersSent ? reply.raw.statusCode : 499;
      const answered = { method, route, status, ms: Math.round(performance.now() - began) };
      const who = { address, user: request.caller?.user.id, device: request.caller?.device.id };
      request.log.info({ ...answered, ...who }, 'request');
      if (kind === 'requests') events.emit('answered', answered);
      open[kind]--;
      if (open.requests === 0) events.emit('idle');
    });
  }

  /** Waits for the running requests, and gives the number that outlasted the wait. */
  async function drain(ms: number): Promise<number> {
    draining = true;
    const signal = AbortSignal.timeout(ms);
    if (open.requests > 0) await once(events, 'idle', { signal }).catch(() => {});
    return open.requests;
  }

  return { events, open, follow, drain };
}
