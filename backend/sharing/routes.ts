import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { SatchelError } from '../../contract/errors';
import { id, share, shareTerms, type Share } from '../../contract/model';
import type { Access } from '../access/grants';
import { heldFiles, requireAction, requireFile } from '../access/held-files';
import { notFound } from '../access/refusals';
import { recordActivity } from '../changes/activity';
import type { Context } from '../context';
import { flag, type ShareRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { presentShareTerms } from '../files/present';
import { requirePrincipal } from '../folders/members';
import { idParams, noContent, writeAs, type Api } from '../http/api';

const newShare = z.object({
  recipientId: id.describe('A user or a group'),
  permission: shareTerms.shape.permission,
  allowDownload: z.boolean().default(false),
  expiresAt: shareTerms.shape.expiresAt.default(null),
});

async function addShare(
  change: Write,
  access: Access,
  fileId: string,
  terms: z.infer<typeof newShare>,
): Promise<Share> {
  const { row: file } = await requireFile(access, fileId, 'share');
  const { recipientId, permission } = terms;
  await requirePrincipal(change, recipientId);
  const expiresAt = terms.expiresAt === null ? null : Date.parse(terms.expiresAt);
  if (expiresAt !== null && expiresAt <= change.now) {
    throw new SatchelError('invalid_request', 'expiresAt is in the past.');
  }
  const parties = { id: randomUUID(), fileId, sharedBy: access.user.id, recipientId };
  const allowDownload = flag(terms.allowDownload);
  const row: ShareRow = {
    ...parties,
    permission,
    allowDownload,
    expiresAt,
    revoked: 0,
    createdAt: change.now,
  };
  await change.db.insertInto('shares').values(row).execute();
  await change.log({ kind: 'share', fileId, subjectId: recipientId });
  await recordActivity(change, {
    kind: 'share',
    actorId: row.sharedBy,
    fileId,
    summary: file.name,
  });
  return { ...parties, ...presentShareTerms(row), revoked: false };
}

/** Open to the share's maker, and to whoever could share the file now. */
async function revokeShare(change: Write, access: Access, shareId: string) {
  const { db } = change;
  const row = await db
    .selectFrom('shares')
    .selectAll()
    .where('id', '=', shareId)
    .executeTakeFirst();
  if (!row) throw notFound('share');
  if (row.sharedBy !== access.user.id) {
    const [file] = await heldFiles(access, [row.fileId]);
    if (!file) throw notFound('share');
    requireAction(file, 'share');
  }
  await db.updateTable('shares').set({ revoked: 1 }).where('id', '=', shareId).execute();
  await change.log({ kind: 'share', fileId: row.fileId, subjectId: row.recipientId });
}

export function shareRoutes(api: Api, context: Context) {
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
      const made = await writeAs(context, caller, (change, access) =>
        addShare(change, access, params.id, body),
      );
      return reply.code(201).send(made);
    },
  );

  api.delete(
    '/shares/:id',
    { schema: { summary: 'Revoke a share', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await writeAs(context, caller, (change, access) => revokeShare(change, access, params.id));
      return reply.code(204).send();
    },
  );
}
