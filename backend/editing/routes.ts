import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { editingSession, saved, saveRequest, sessionRequest } from '../../contract/editing';
import { id } from '../../contract/model';
import type { Context } from '../context';
import { requireContent } from '../files/inspect';
import { idParams, readAs, type Api } from '../http/api';
import type { Previews } from '../previews/service';
import { createDocuments } from './documents';
import { saveEdits } from './save';
import { openSession, requireSession, type SessionKey } from './sessions';

const sessionParams = idParams.extend({ editId: id });

function keyOf(request: FastifyRequest<{ Params: z.infer<typeof sessionParams> }>): SessionKey {
  return { id: request.params.editId, userId: request.caller.user.id, fileId: request.params.id };
}

export function editingRoutes(api: Api, context: Context, previews: Previews): void {
  const documents = createDocuments(previews);

  api.put(
    '/files/:id/edits/:editId',
    {
      schema: {
        summary: 'Open or resume an editing session, and get what can be edited',
        params: sessionParams,
        body: sessionRequest,
        response: { 200: editingSession },
      },
    },
    (request) => openSession(context, documents, request.caller, keyOf(request), request.body),
  );

  api.post(
    '/files/:id/edits/:editId/save',
    {
      schema: {
        summary: "Save a session's edits as a new version, or make its editable copy",
        params: sessionParams,
        body: saveRequest,
        response: { 200: saved },
      },
    },
    (request) => saveEdits(context, documents, request.caller, keyOf(request), request.body),
  );

  api.get(
    '/files/:id/edits/:editId/pages/:page',
    {
      schema: {
        summary: "A page of a session's PDF as a JPEG, to draw on",
        params: sessionParams.extend({ page: z.coerce.number().int().min(1).max(1_000_000) }),
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      const key = keyOf(request);
      const { session } = await readAs(context, caller, (access) => requireSession(access, key));
      const content = await requireContent(context, caller, key.fileId, session.versionId);
      const picture = await documents.pagePicture(key.userId, content, params.page);
      return reply.type('image/jpeg').send(picture);
    },
  );
}
