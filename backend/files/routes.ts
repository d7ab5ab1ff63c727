import { z } from 'zod';
import { filePatch } from '../../contract/browsing';
import { fileView, id } from '../../contract/model';
import { requireFile } from '../access/held-files';
import type { Context } from '../context';
import { idParams, noContent, readAs, writeAs, type Api } from '../http/api';
import { sendBlob } from '../http/send-blob';
import { deleteFile, restoreFile, updateFile } from './edit';
import { requireContent } from './inspect';

export function fileRoutes(api: Api, context: Context) {
  api.get(
    '/files/:id',
    { schema: { summary: "Get a file's details", params: idParams, response: { 200: fileView } } },
    ({ caller, params }) =>
      readAs(context, caller, async (access) => (await requireFile(access, params.id)).view),
  );

  api.get(
    '/files/:id/content',
    {
      schema: {
        summary: "Download a file's bytes, with Range and ETag",
        params: idParams,
        querystring: z.object({ version: id.optional() }),
      },
    },
    async ({ caller, params, query }, reply) => {
      const content = await requireContent(context, caller, params.id, query.version);
      return sendBlob(reply, { ...content, source: context.blobs.source(content.storageKey) });
    },
  );

  api.patch(
    '/files/:id',
    {
      schema: {
        summary: 'Rename, move or tag a file',
        params: idParams,
        body: filePatch,
        response: { 200: fileView },
      },
    },
    ({ caller, params, body }) => updateFile(context, caller, params.id, body),
  );

  api.delete(
    '/files/:id',
    { schema: { summary: 'Delete a file', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await writeAs(context, caller, (change, access) => deleteFile(change, access, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/files/:id/restore',
    {
      schema: { summary: 'Restore a deleted file', params: idParams, response: { 200: fileView } },
    },
    ({ caller, params }) =>
      writeAs(context, caller, (change, access) => restoreFile(change, access, params.id)),
  );
}
