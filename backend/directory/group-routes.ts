import { z } from 'zod';
import { id } from '../../contract/model';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { storedName } from '../folders/naming';
import { idParams, noContent, type Api } from '../http/api';
import { addGroup, listGroups, removeGroup, setGroupMember } from './groups';

const group = z.object({ id, name: z.string(), userIds: z.array(id) });
const config = { admits: 'admin' } as const;

export function groupRoutes(api: Api, context: Context) {
  api.get(
    '/admin/groups',
    {
      config,
      schema: { summary: 'List groups', response: { 200: z.object({ groups: z.array(group) }) } },
    },
    async ({ caller }) => ({ groups: await listGroups(context.db, caller.user.orgId) }),
  );

  api.post(
    '/admin/groups',
    {
      config,
      schema: {
        summary: 'Add a group',
        body: group.pick({ name: true }),
        response: { 201: group },
      },
    },
    async ({ caller, body }, reply) => {
      const name = storedName(body.name);
      const added = await write(context, caller.user.orgId, (change) => addGroup(change, name));
      return reply.code(201).send({ ...added, userIds: [] });
    },
  );

  api.delete(
    '/admin/groups/:id',
    {
      config,
      schema: { summary: 'Delete a group and its grants', params: idParams, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await write(context, caller.user.orgId, (change) => removeGroup(change, params.id));
      return reply.code(204).send();
    },
  );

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
      async handler({ caller, params: { id: groupId, userId } }, reply) {
        await write(context, caller.user.orgId, (change) =>
          setGroupMember(change, { groupId, userId }, belongs),
        );
        return reply.code(204).send();
      },
    });
  }
}
