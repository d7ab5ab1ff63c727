import { z } from 'zod';
import { filePatch } from '../../contract/browsing';
import { fileView, id } from '../../contract/model';
import { requireFile } from '../access/held-files';
import type { Context } from '../context';
import { idParams, noContent, readAs, writeAs, type Api } from '../http/api';
import { sendBlob } from '../http/send-blob';
import { downloadOf, lookCloser } from '../repositories/content';
import { deleteFile, restoreFile, updateFile } from './edit';
import { requireCheckedVersion, typeOfVersion } from './inspect';

export function fileRoutes(api: Api, context: Context) {
  api.get(
    '/files/:id',
    { schema: { summary: "Get a file's details", params: idParams, response: { 200: fileView } } },
    async ({ caller, params }) => {
      const load = () => readAs(context, caller, (access) => requireFile(access, params.id));
      const { row, view } = await load();
      if (row.sourceName === null) return view;
      await lookCloser(context, row);
      return (await load()).view;
    },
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
    async ({ caller, params, query, headers }, reply) => {
      const held = await requireCheckedVersion(context, caller, params.id, query.version);
      const row = { ...held.row, mimeType: await typeOfVersion(context, held) };
      return sendBlob(reply, await downloadOf(context, { ...held, row }, headers['if-range']));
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
