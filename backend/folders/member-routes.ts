import { z } from 'zod';
import { folderMember } from '../../contract/collaboration';
import { id, permission, type Permission } from '../../contract/model';
import { requireFolder, type Access } from '../access/grants';
import { findCompanyFolder, loadPathNames } from '../admin/company-folders';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import type { Write } from '../db/transactions';
import { idParams, noContent, readAs, writeAs, type Api, type Caller } from '../http/api';
import { forbidden } from '../access/refusals';
import { loadColleagues } from '../sharing/colleagues';
import { setMember } from './members';

const memberParams = idParams.extend({ principalId: id.describe('A user or a group') });

/**
 * Owners manage members, and so do administrators, though never in personal folders. Gives the
 * folder if it is managed by that role.
 */
async function requireManager(access: Access, folderId: string) {
  const { db, user } = access;
  const assigned = user.role === 'admin' && (await findCompanyFolder(db, user.orgId, folderId));
  if (!assigned) await requireFolder(access, folderId, 'owner');
  return assigned;
}

async function recordAssignment(
  change: Write,
  { user }: Access,
  { path, principalId, held }: { path: string; principalId: string; held: Permission | null },
) {
  const namesOn = await loadPathNames(change.db, [path]);
  const holder = (await loadColleagues(change.db, user.orgId, [principalId])).get(principalId);
  await recordAction(change, user, {
    topic: 'assignment',
    verb: held ? 'added' : 'removed',
    subject: namesOn(path).join(' / '),
    details: { name: holder?.email ?? holder?.name, permission: held ?? undefined },
  });
}

async function listMembers(access: Access, folderId: string) {
  const { db, user } = access;
  await requireManager(access, folderId);
  const rows = await db
    .selectFrom('folderMembers')
    .selectAll()
    .where('folderId', '=', folderId)
    .execute();
  const byId = new Map(rows.map((row) => [row.userId ?? row.groupId ?? '', row]));
  return [...(await loadColleagues(db, user.orgId, byId.keys())).values()]
    .sort((one, other) => one.name.localeCompare(other.name))
    .flatMap((colleague) => {
      const row = byId.get(colleague.id);
      return row ? { ...row, colleague } : [];
    });
}

export function memberRoutes(api: Api, context: Context) {
  function assign(caller: Caller, params: z.infer<typeof memberParams>, held: Permission | null) {
    return writeAs(context, caller, async (change, access) => {
      const assigned = await requireManager(access, params.id);
      const theirHome = change.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', params.principalId)
        .where('homeFolderId', '=', params.id);
      if (held !== 'owner' && (await theirHome.executeTakeFirst())) {
        throw forbidden('A user always owns their personal folder.');
      }
      await setMember(change, params.id, params.principalId, held);
      if (assigned)
        await recordAssignment(change, access, { ...params, path: assigned.path, held });
    });
  }

  api.get(
    '/folders/:id/members',
    {
      schema: {
        summary: 'List the grants made on a folder itself',
        params: idParams,
        response: { 200: z.object({ members: z.array(folderMember) }) },
      },
    },
    ({ caller, params }) =>
      readAs(context, caller, async (access) => ({
        members: await listMembers(access, params.id),
      })),
  );

  api.put(
    '/folders/:id/members/:principalId',
    {
      schema: {
        summary: 'Grant a user or group access to a folder and all below it',
        params: memberParams,
        body: z.object({ permission }),
        response: noContent,
      },
    },
    async ({ caller, params, body }, reply) => {
      await assign(caller, params, body.permission);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/folders/:id/members/:principalId',
    { schema: { summary: 'Take a grant away', params: memberParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await assign(caller, params, null);
      return reply.code(204).send();
    },
  );
}
