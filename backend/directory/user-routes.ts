import { z } from 'zod';
import {
  account,
  accountPatch,
  accountQuery,
  madePassword,
  newAccount,
  next,
  passwordChange,
} from '../../contract/admin';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { idParams, noContent, type Api } from '../http/api';
import { changeAccount, listAccounts } from './accounts';
import { changeOwnPassword, resetPassword } from './password-changes';
import { createUser } from './users';

const config = { admits: 'admin' } as const;

export function userRoutes(api: Api, context: Context) {
  api.post(
    '/me/password',
    {
      schema: {
        summary: "Change the user's own password, and end their other sessions",
        body: passwordChange,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await changeOwnPassword(context, caller, body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/users',
    {
      config,
      schema: {
        summary: "List the organisation's users, by address",
        querystring: accountQuery,
        response: { 200: z.object({ users: z.array(account), next }) },
      },
    },
    ({ caller, query }) => listAccounts(context.db, caller.user.orgId, query),
  );

  api.post(
    '/admin/users',
    {
      config,
      schema: {
        summary: 'Add a user, with a temporary password',
        body: newAccount,
        response: { 201: account.extend(madePassword.shape) },
      },
    },
    async ({ caller, body }, reply) => {
      const { user, password } = await createUser(
        context,
        { ...body, orgId: caller.user.orgId, passwordTemporary: true },
        (change, { email, displayName, role }) =>
          recordAction(change, caller.user, {
            topic: 'user',
            verb: 'added',
            subject: email,
            details: { displayName, role },
          }),
      );
      return reply.code(201).send({ ...user, disabled: false, password });
    },
  );

  api.patch(
    '/admin/users/:id',
    {
      config,
      schema: {
        summary: "Change a user's name, address or role, or disable or enable them",
        params: idParams,
        body: accountPatch,
        response: { 200: account },
      },
    },
    ({ caller: { user }, params, body }) =>
      write(context, user.orgId, (change) => changeAccount(change, user, params.id, body)),
  );

  api.post(
    '/admin/users/:id/password',
    {
      config,
      schema: {
        summary: "Replace a user's password with a temporary one, and end their sessions",
        params: idParams,
        response: { 200: madePassword },
      },
    },
    ({ caller, params }) => resetPassword(context, caller, params.id),
  );
}
