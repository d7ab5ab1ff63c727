import { hash } from 'node:crypto';
import {
  folderPatch,
  listing,
  listingQuery,
  newFolder,
  type ListingQuery,
} from '../../contract/browsing';
import { folder } from '../../contract/model';
import { requireFolder, type Access } from '../access/grants';
import type { Context } from '../context';
import { idParams, noContent, readAs, writeAs, type Api, type Caller } from '../http/api';
import { clientHas } from '../http/send-blob';
import { sendSpliced } from '../http/spliced-json';
import { refreshFolder } from '../repositories/mirror/refresh';
import { addSubfolder } from './create';
import { deleteFolder, restoreFolder, updateFolder } from './edit';
import { createLister } from './listing';
import { presentFolder } from './present';

const show = async (access: Access, id: string) =>
  presentFolder(access, await requireFolder(access, id));

export function folderRoutes(api: Api, context: Context) {
  const list = createLister();

  async function pageOf(
    caller: Caller,
    id: string,
    { source, ...query }: ListingQuery,
  ): ReturnType<typeof list> {
    const page = await readAs(context, caller, async (access) => {
      const held = await requireFolder(access, id);
      const needsCheck = held.sourceName !== null && source !== 'skip' && !query.cursor;
      return needsCheck ? null : list(access, held, query);
    });
    if (page) return page;
    await refreshFolder(context, id);
    return pageOf(caller, id, { ...query, source: 'skip' });
  }

  api.get(
    '/folders/:id',
    {
      schema: {
        summary: 'List a page of a folder',
        params: idParams,
        querystring: listingQuery,
        response: { 200: listing, 304: noContent[204].describe('Unchanged') },
      },
    },
    async (request, reply) => {
      const { files, personal, revision } = await pageOf(
        request.caller,
        request.params.id,
        request.query,
      );
      // Weak, since `revision` moves on with changes elsewhere while the page stays the same.
      const etag = `W/"${hash('sha256', JSON.stringify([files.key, personal]), 'base64url')}"`;
      reply.header('etag', etag);
      if (clientHas(request, etag)) return reply.code(304).send();
      return sendSpliced(reply, files.start, { ...personal, revision });
    },
  );

  api.post(
    '/folders',
    { schema: { summary: 'Create a folder', body: newFolder, response: { 201: folder } } },
    async ({ caller, body }, reply) => {
      const created = await writeAs(context, caller, async (change, access) => {
        const parent = await requireFolder(access, body.parentId, 'edit');
        return show(access, (await addSubfolder(change, parent, body.name, caller.user.id)).id);
      });
      return reply.code(201).send(created);
    },
  );

  api.patch(
    '/folders/:id',
    {
      schema: {
        summary: 'Rename or move a folder',
        params: idParams,
        body: folderPatch,
        response: { 200: folder },
      },
    },
    ({ caller, params, body }) =>
      writeAs(context, caller, async (change, access) => {
        await updateFolder(change, access, params.id, body);
        return show(access, params.id);
      }),
  );

  api.delete(
    '/folders/:id',
    { schema: { summary: 'Delete a folder', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await writeAs(context, caller, (change, access) => deleteFolder(change, access, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/folders/:id/restore',
    {
      schema: { summary: 'Restore a deleted folder', params: idParams, response: { 200: folder } },
    },
    ({ caller, params }) =>
      writeAs(context, caller, async (change, access) => {
        await restoreFolder(change, access, params.id);
        return show(access, params.id);
      }),
  );
}
