import { z } from 'zod';
import { typedVersion, versionPage, type FileVersion } from '../../contract/editing';
import { fileView, id } from '../../contract/model';
import { loadVersions, requireFile } from '../access/held-files';
import type { Context } from '../context';
import { isoTime, type Db } from '../db/schema';
import { requireContent } from '../files/inspect';
import { addVersion } from '../files/records';
import { idParams, readAs, writeAs, type Api } from '../http/api';

const pageRows = 100;
const versionParams = idParams.extend({ versionId: id });

/** Newest first, from the version with this number. */
async function versionsFrom(db: Db, fileId: string, number: number, limit: number) {
  const rows = await db
    .selectFrom('fileVersions')
    .innerJoin('users', 'users.id', 'fileVersions.createdBy')
    .selectAll('fileVersions')
    .select('users.displayName as authorName')
    .where('fileId', '=', fileId)
    .where('number', '<=', number)
    .orderBy('number', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row): FileVersion => ({
    ...row,
    authorName: row.foundIn ?? row.authorName,
    createdAt: isoTime(row.createdAt),
  }));
}

export function versionRoutes(api: Api, context: Context) {
  api.get(
    '/files/:id/versions',
    {
      schema: {
        summary: "List a file's versions, newest first",
        params: idParams,
        querystring: z.object({ cursor: z.coerce.number().int().min(1).optional() }),
        response: { 200: versionPage },
      },
    },
    ({ caller, params, query }) =>
      readAs(context, caller, async (access) => {
        const { row } = await requireFile(access, params.id);
        const found = await versionsFrom(
          access.db,
          row.id,
          query.cursor ?? row.version,
          pageRows + 1,
        );
        return {
          versions: found.slice(0, pageRows),
          next: found[pageRows]?.number.toString() ?? null,
        };
      }),
  );

  api.get(
    '/files/:id/versions/:versionId',
    {
      schema: {
        summary: "Get a version's details and type",
        params: versionParams,
        response: { 200: typedVersion },
      },
    },
    async ({ caller, params }) => {
      const { number, mimeType } = await requireContent(
        context,
        caller,
        params.id,
        params.versionId,
      );
      const [version] = await versionsFrom(context.db, params.id, number, 1);
      return { ...version!, mimeType };
    },
  );

  api.post(
    '/files/:id/versions/:versionId/restore',
    {
      schema: {
        summary: 'Make an earlier version the newest',
        description: 'Does nothing if the file has those bytes now, so it is safe to repeat.',
        params: versionParams,
        response: { 200: fileView },
      },
    },
    async ({ caller, params }) => {
      const content = await requireContent(context, caller, params.id, params.versionId);
      const file = await writeAs(context, caller, async (change, access) => {
        const { row } = await requireFile(access, params.id, 'edit');
        const [current] = (await loadVersions(change.db, [row.currentVersionId])).values();
        if (current?.checksum !== content.checksum) {
          await addVersion(change, row, caller.user.id, content, 'restore');
        }
        return (await requireFile(access, params.id)).view;
      });
      context.events.emit('versionAdded', content);
      return file;
    },
  );
}
