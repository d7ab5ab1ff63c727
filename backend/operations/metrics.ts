import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SatchelError } from '../../contract/errors';
import type { Api } from '../http/api';
import { digestOf } from '../random-secrets';
import { bearerOf } from '../sign-in/admission';

/** This node's own figures. No label holds a name or an id. */
export function metricsRoute(api: Api, token: string) {
  const { traffic } = api;
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: 'satchel_request_duration_seconds',
    help: 'Time from the start of a request to the end of its reply.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10, 60],
    registers,
  });
  traffic.events.on('answered', ({ ms, ...labels }) => durations.observe(labels, ms / 1000));

  const gauges = [
    ['satchel_running_requests', 'Requests that are being answered.', 'requests'],
    ['satchel_event_streams', 'Devices that are listening for pushes.', 'streams'],
  ] as const;
  for (const [name, help, kind] of gauges) {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers,
      collect: () => gauge.set(traffic.open[kind]),
    });
  }

  api.get(
    '/metrics',
    {
      config: { admits: 'key' },
      async onRequest(request) {
        // Comparing digests lets no timing betray the token.
        if (digestOf(bearerOf(request) ?? '') === digestOf(token)) return;
        throw new SatchelError('unauthenticated', 'Send the metrics token as the bearer token.');
      },
      schema: { summary: 'Get metrics for Prometheus, with the metrics token' },
    },
    async (_request, reply) => reply.type(register.contentType).send(await register.metrics()),
  );
}
