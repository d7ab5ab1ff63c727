import { PassThrough } from 'node:stream';
import { z } from 'zod';
import { changes, syncReply, syncRequest } from '../../contract/sync';
import type { Context } from '../context';
import { snapshot } from '../db/transactions';
import { readAs, type Api } from '../http/api';
import { admit } from '../sign-in/admission';
import { readDeltas } from './deltas';
import { readChanges } from './feed';
import { startPushes } from './pushes';

const heartbeatMs = 15_000;

function eventRoute(api: Api, context: Context) {
  const pushes = startPushes(context, (error) => api.log.error(error));
  const streams = new Set<PassThrough>();
  api.addHook('preClose', async () => {
    for (const stream of streams) stream.end();
    await pushes.stop();
  });

  api.get(
    '/devices/me/events',
    {
      config: { admits: 'device', endless: true },
      exposeHeadRoute: false,
      schema: { summary: 'Hear of changes and of compliance, as server-sent events' },
    },
    async (request, reply) => {
      const { user, device } = request.caller;
      const stream = new PassThrough();
      const say = (text: string) => void (stream.writable && stream.write(`${text}\n\n`));
      const stopListening = await pushes.listen({
        orgId: user.orgId,
        userId: user.id,
        deviceId: device.id,
        send(push) {
          say(`data: ${push}`);
          // A wiped device, or a disabled user's, has now been told, and hears nothing more.
          if (push === 'compliance') admit(context, request, 'device').catch(() => stream.end());
        },
      });
      const heartbeat = setInterval(say, heartbeatMs, ':');
      streams.add(stream);
      stream.once('close', () => {
        streams.delete(stream);
        clearInterval(heartbeat);
        stopListening();
      });
      say(':');
      // Without the last header, nginx in front would hold events back.
      reply.headers({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no' });
      return reply.send(stream);
    },
  );
}

export function changeRoutes(api: Api, context: Context) {
  eventRoute(api, context);

  api.get(
    '/changes',
    {
      schema: {
        summary: 'Ask what has changed since a cursor',
        querystring: z.object({ cursor: z.coerce.number().int().min(0).default(0) }),
        response: { 200: changes },
      },
    },
    ({ caller, query }) =>
      snapshot(context.db, (db) => readChanges(db, caller, context.now(), query.cursor)),
  );

  api.post(
    '/sync',
    {
      schema: {
        summary: 'Bring held folders and files up to date',
        body: syncRequest,
        response: { 200: syncReply },
      },
      // Checking ten thousand entries against the schema would cost more than reading them.
      serializerCompiler: () => JSON.stringify,
    },
    ({ caller, body }) => readAs(context, caller, (access) => readDeltas(access, body)),
  );
}
