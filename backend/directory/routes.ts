import { z } from 'zod';
import { organisation, policy, user } from '../../contract/model';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { write } from '../db/transactions';
import type { Api } from '../http/api';
import { requireOrganisation } from './organisations';
import { changePolicy } from './policy';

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
    ({ caller, body: { id: _id, ...details } }) =>
      write(context, caller.user.orgId, async (change) => {
        await recordAction(change, caller.user, { topic: 'policy', verb: 'changed', details });
        return changePolicy(change, details);
      }),
  );
}
