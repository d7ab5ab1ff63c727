import { z } from 'zod';
import { group, groupQuery, next } from '../../contract/admin';
import { id } from '../../contract/model';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { storedName } from '../folders/naming';
import { idParams, noContent, type Api } from '../http/api';
import { requireAccount } from './accounts';
import {
  addGroup,
  listGroups,
  removeGroup,
  renameGroup,
  requireGroup,
  setGroupMember,
} from './groups';

const config = { admits: 'admin' } as const;
const named = group.pick({ name: true });
const topic = 'group';

function membershipRoutes(api: Api, context: Context) {
  for (const method of ['PUT', 'DELETE'] as const) {
    const belongs = method === 'PUT';
    api.route({
      method,
      url: '/admin/groups/:id/members/:userId',
      config,
      schema: {
        summary: belongs ? 'Add a user to a group' : 'Take a user out of a group',
        params: idParams.extend({ userId: id }),
        response: noContent,
      },
      async handler({ caller: { user }, params: { id: groupId, userId } }, reply) {
        await write(context, user.orgId, async (change) => {
          const { name } = await requireGroup(change, groupId);
          const { email } = await requireAccount(change, userId);
          await setGroupMember(change, { groupId, userId }, belongs);
          await recordAction(change, user, {
            topic: 'groupMember',
            verb: belongs ? 'added' : 'removed',
            subject: name,
            details: { email },
          });
        });
        return reply.code(204).send();
      },
    });
  }
}

export function groupRoutes(api: Api, context: Context) {
  membershipRoutes(api, context);

  api.get(
    '/admin/groups',
    {
      config,
      schema: {
        summary: 'List groups, by name',
        querystring: groupQuery,
        response: { 200: z.object({ groups: z.array(group), next }) },
      },
    },
    ({ caller, query }) => listGroups(context.db, caller.user.orgId, query),
  );

  api.post(
    '/admin/groups',
    { config, schema: { summary: 'Add a group', body: named, response: { 201: group } } },
    async ({ caller: { user }, body }, reply) => {
      const name = storedName(body.name);
      const added = await write(context, user.orgId, async (change) => {
        await recordAction(change, user, { topic, verb: 'added', subject: name });
        return addGroup(change, name);
      });
      return reply.code(201).send(added);
    },
  );

  api.patch(
    '/admin/groups/:id',
    {
      config,
      schema: {
        summary: 'Rename a group',
        params: idParams,
        body: named,
        response: { 200: group },
      },
    },
    ({ caller: { user }, params, body }) =>
      write(context, user.orgId, async (change) => {
        const before = await requireGroup(change, params.id);
        const details = { name: storedName(body.name) };
        await renameGroup(change, params.id, details.name);
        await recordAction(change, user, { topic, verb: 'changed', subject: before.name, details });
        return { ...before, ...details };
      }),
  );

  api.delete(
    '/admin/groups/:id',
    {
      config,
      schema: { summary: 'Delete a group and its grants', params: idParams, response: noContent },
    },
    async ({ caller: { user }, params }, reply) => {
      await write(context, user.orgId, async (change) => {
        const { name } = await requireGroup(change, params.id);
        await removeGroup(change, params.id);
        await recordAction(change, user, { topic, verb: 'removed', subject: name });
      });
      return reply.code(204).send();
    },
  );
}
