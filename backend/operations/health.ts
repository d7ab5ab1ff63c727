import { once } from 'node:events';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { errorBody } from '../http/errors';

const patienceMs = 5000;

export function healthRoute(api: Api, { db, blobs }: Context) {
  const probes = {
    database: () => db.selectFrom('organisations').select('id').limit(1).execute(),
    store: () => blobs.check(),
  };

  async function failingParts() {
    const late = once(AbortSignal.timeout(patienceMs), 'abort').then(() => {
      throw new Error(`No answer in ${patienceMs} ms.`);
    });
    const results = Object.entries(probes).map(([part, probe]) =>
      Promise.race([probe(), late]).then(
        () => [],
        (err: unknown) => {
          api.log.error({ err }, `The ${part} failed its health check.`);
          return [part];
        },
      ),
    );
    return (await Promise.all(results)).flat();
  }

  // Anyone may ask, so those who ask at once share one check.
  let running: Promise<string[]> | undefined;

  const schema = {
    summary: 'Check that the server, its database and its store answer',
    response: { 200: z.object({ status: z.literal('ok') }), 503: errorBody },
  };
  api.get('/health', { config: { admits: 'anyone' }, schema }, async (_request, reply) => {
    const failing = await (running ??= failingParts().finally(() => (running = undefined)));
    if (failing.length === 0) return { status: 'ok' as const };
    const message = `No answer from the ${failing.join(' or the ')}.`;
    return reply.code(503).send({ code: 'server_unhealthy', message });
  });
}
