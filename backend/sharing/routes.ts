import { fileShares, newShare } from '../../contract/collaboration';
import { share } from '../../contract/model';
import { requireFile } from '../access/held-files';
import type { Context } from '../context';
import { requirePrincipal } from '../folders/members';
import { idParams, noContent, readAs, writeAs, type Api } from '../http/api';
import { addShare, listShares, revokeShare } from './shares';

export function shareRoutes(api: Api, context: Context) {
  api.get(
    '/files/:id/shares',
    {
      schema: {
        summary: "List a file's shares and external links",
        params: idParams,
        response: { 200: fileShares },
      },
    },
    ({ caller, params }) => readAs(context, caller, (access) => listShares(access, params.id)),
  );

  api.post(
    '/files/:id/shares',
    {
      schema: {
        summary: 'Share a file with a user or group',
        params: idParams,
        body: newShare,
        response: { 201: share },
      },
    },
    async ({ caller, params, body }, reply) => {
      const made = await writeAs(context, caller, async (change, access) => {
        const file = await requireFile(access, params.id, 'share');
        await requirePrincipal(change, body.recipientId);
        return addShare(change, access, file, body);
      });
      return reply.code(201).send(made);
    },
  );

  api.delete(
    '/shares/:id',
    { schema: { summary: 'Revoke a share or a link', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await writeAs(context, caller, (change, access) => revokeShare(change, access, params.id));
      return reply.code(204).send();
    },
  );
}
