import { z } from 'zod';
import { organisation, policy, user } from '../../contract/model';
import type { Context } from '../context';
import { write } from '../db/transactions';
import type { Api } from '../http/api';
import { requireOrganisation } from './organisations';
import { changePolicy } from './policy';
import { userColumns } from './users';

// Strict, so that a misspelt field is refused instead of seeming to take effect.
const policyPatch = z.strictObject(policy.shape).partial();

export function directoryRoutes(api: Api, context: Context) {
  api.get(
    '/org/:code',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'Look up an organisation',
        params: z.object({ code: z.string() }),
        response: { 200: organisation },
      },
    },
    ({ params }) => requireOrganisation(context.db, params.code),
  );

  api.get(
    '/me',
    { schema: { summary: 'Get the signed-in user', response: { 200: user } } },
    async ({ caller }) => caller.user,
  );

  api.get(
    '/policy',
    { schema: { summary: "Get the organisation's policy", response: { 200: policy } } },
    async ({ caller }) => caller.policy,
  );

  api.patch(
    '/policy',
    {
      config: { admits: 'admin' },
      schema: { summary: 'Change the policy', body: policyPatch, response: { 200: policy } },
    },
    ({ caller, body: { id: _id, ...settings } }) =>
      write(context, caller.user.orgId, (change) => changePolicy(change, settings)),
  );

  api.get(
    '/admin/users',
    {
      config: { admits: 'admin' },
      schema: {
        summary: "List the organisation's users",
        response: { 200: z.object({ users: z.array(user) }) },
      },
    },
    async ({ caller }) => ({
      users: await context.db
        .selectFrom('users')
        .select(userColumns)
        .where('orgId', '=', caller.user.orgId)
        .orderBy('email')
        .execute(),
    }),
  );
}
