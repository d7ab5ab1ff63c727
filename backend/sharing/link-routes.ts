import { z } from 'zod';
import { madeLink } from '../../contract/collaboration';
import { SatchelError } from '../../contract/errors';
import { limits } from '../../contract/protocol';
import { loadVersions, requireFile } from '../access/held-files';
import { forbidden } from '../access/refusals';
import type { Context } from '../context';
import { loadPolicy } from '../directory/policy';
import { days } from '../durations';
import { idParams, writeAs, type Api } from '../http/api';
import { originOf } from '../http/origin';
import { sendBlob } from '../http/send-blob';
import { digestOf, newSecret } from '../random-secrets';
import { downloadOf } from '../repositories/content';
import { isCurrent } from '../repositories/mirror/refresh';
import { linkPrefix } from './end-links';
import { addShare, sharesInForce } from './shares';

const holderOf = (secret: string) => linkPrefix + digestOf(secret);

const percentEncoded = (name: string) => Buffer.from(name).toString('hex').replace(/../g, '%$&');

async function linkedFile({ db, now }: Context, secret: string) {
  const row = await sharesInForce(db, now())
    .innerJoin('files', 'files.id', 'shares.fileId')
    .innerJoin('folders', 'folders.id', 'files.folderId')
    .selectAll('files')
    .where('recipientId', '=', holderOf(secret))
    .where('files.deletedAt', 'is', null)
    .where('folders.deletedWith', 'is', null)
    .executeTakeFirst();
  if (!row) throw new SatchelError('not_found', 'This link has expired or was withdrawn.');
  const [version] = (await loadVersions(db, [row.currentVersionId])).values();
  return { row, version: version! };
}

export function linkRoutes(api: Api, context: Context, publicUrl?: URL) {
  api.post(
    '/files/:id/links',
    {
      schema: {
        summary: 'Make a link from which anyone can download a file',
        params: idParams,
        body: madeLink.pick({ expiresAt: true }),
        response: { 201: madeLink },
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      const { expiresAt } = request.body;
      const origin = originOf(request, publicUrl);
      const secret = newSecret();
      const { id } = await writeAs(context, caller, async (change, access) => {
        const file = await requireFile(access, params.id, 'share');
        // Read in this transaction, so that no link slips in as the policy is turned off.
        if (!(await loadPolicy(change.db, change.orgId)).allowExternalLinks) {
          throw forbidden("The organisation's policy does not allow external links.");
        }
        // A link may run to the end of its last day, in any time zone.
        if (Date.parse(expiresAt) > change.now + days(limits.linkDays + 2)) {
          throw new SatchelError(
            'invalid_request',
            `A link lasts ${limits.linkDays} days at most.`,
          );
        }
        const terms = { permission: 'view', allowDownload: true, expiresAt } as const;
        return addShare(change, access, file, { ...terms, recipientId: holderOf(secret) });
      });
      const url = new URL(`/links/${secret}`, origin).href;
      return reply.code(201).send({ id, url, expiresAt });
    },
  );

  api.get(
    '/links/:secret',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'Download the file behind an external link',
        params: z.object({ secret: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const linked = await linkedFile(context, params.secret);
      const file = (await isCurrent(context, linked.row))
        ? linked
        : await linkedFile(context, params.secret);
      const download = await downloadOf(context, file);
      reply.headers({
        'content-disposition': `attachment; filename*=UTF-8''${percentEncoded(file.row.name)}`,
        'x-robots-tag': 'noindex',
      });
      return sendBlob(reply, download);
    },
  );
}
