import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { SatchelError } from '../../contract/errors';
import { headers } from '../../contract/protocol';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import type { UploadRow } from '../db/schema';
import { idParams, type Api } from '../http/api';
import { openUpload, planUpload, requireUpload } from './lifecycle';
import { settleInTime } from './slow-sources';
import { createTus, uploadPath } from './tus';
import { storeWholeFile } from './whole-file';

const creationHeaders = z.looseObject({
  'tus-resumable': z.literal('1.0.0'),
  'upload-length': z.string().regex(/^\d{1,15}$/),
  'upload-metadata': z.string(),
});

const overrideHeaders = z.looseObject({
  'x-http-method-override': z.enum(['HEAD', 'PATCH', 'DELETE']),
});

const summaries = {
  HEAD: 'Ask how much of an upload has arrived',
  PATCH: 'Send more of an upload',
  DELETE: 'Abandon an upload',
} as const;

export function uploadRoutes(api: Api, context: Context) {
  const tus = createTus(context);
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));
  api.addHook('onSend', async (_request, reply) => void reply.header('tus-resumable', '1.0.0'));

  async function tellProgress({ caller }: FastifyRequest, reply: FastifyReply, upload: UploadRow) {
    const fileId = await settleInTime(context, caller, upload);
    reply.header('upload-offset', upload.receivedBytes);
    if (fileId) reply.header(headers.fileId, fileId);
  }

  async function serve(request: FastifyRequest, reply: FastifyReply, method: string, id: string) {
    const answer = await tus(request, method, id);
    if (method !== 'DELETE')
      await tellProgress(request, reply, await requireUpload(context.db, id));
    return reply.code(answer.status).headers(answer.headers).send();
  }

  api.options(
    '/files',
    { schema: { summary: 'Ask which tus extensions are served' } },
    async (request, reply) => {
      const answer = await tus(request, 'OPTIONS', '');
      return reply.code(answer.status).headers(answer.headers).send();
    },
  );

  api.post(
    '/files',
    { schema: { summary: 'Upload a file or a new version, by tus 1.0', headers: creationHeaders } },
    async (request, reply) => {
      const { 'upload-metadata': metadata, 'upload-length': length } = request.headers;
      if (Number(request.headers['content-length']) > Number(length)) {
        throw new SatchelError('request_too_large', 'The body is longer than Upload-Length.');
      }
      const plan = planUpload(request.caller, metadata, Number(length));
      const whole = await storeWholeFile(context, request, plan);
      if (!whole)
        return serve(request, reply, 'POST', (await openUpload(context, request.caller, plan)).id);
      await tellProgress(request, reply, whole);
      return reply.code(201).header('location', `${uploadPath}/${whole.id}`).send();
    },
  );

  async function serveOwn(
    request: FastifyRequest,
    reply: FastifyReply,
    method: string,
    id: string,
  ) {
    const { userId } = await requireUpload(context.db, id);
    if (userId !== request.caller.user.id) throw notFound('upload');
    return serve(request, reply, method, id);
  }

  for (const [method, summary] of Object.entries(summaries)) {
    api.route({
      method,
      url: `${uploadPath}/:id`,
      config: { swagger: { exposeHeadRoute: true } },
      schema: { summary, params: idParams },
      handler: (request, reply) => serveOwn(request, reply, method, request.params.id),
    });
  }

  const summary = 'Stand in for a method that the client cannot send';
  api.post(
    `${uploadPath}/:id`,
    { schema: { summary, params: idParams, headers: overrideHeaders } },
    (request, reply) =>
      serveOwn(request, reply, request.headers['x-http-method-override'], request.params.id),
  );
}
