import formBody from '@fastify/formbody';
import { z } from 'zod';
import { passwordLength } from '../../contract/admin-rules';
import { authorizeQuery } from '../../contract/sign-in';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { redirectWithCode } from './codes';
import { checkCredentials } from './credentials';
import { loadPage } from './page/load';
import { sendSignInPage } from './page/render';
import { providerAdminRoutes } from './provider/admin-routes';
import { providerRoutes } from './provider/routes';

const form = z.object({ email: z.string().max(320), password: z.string().max(passwordLength.max) });

export async function signInPageRoutes(api: Api, context: Context, publicUrl?: URL) {
  api.register(async (scope: Api) => providerAdminRoutes(scope, context, publicUrl));
  providerRoutes(api, context, publicUrl);
  await api.register(formBody);

  api.get(
    '/auth/authorize',
    {
      config: { admits: 'anyone' },
      schema: { summary: 'Show the sign-in page', querystring: authorizeQuery },
    },
    async ({ query, host }, reply) =>
      sendSignInPage(reply, await loadPage(context, query, publicUrl, host)),
  );

  api.post(
    '/auth/authorize',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'Check credentials, and redirect with a code',
        consumes: ['application/x-www-form-urlencoded'],
        querystring: authorizeQuery,
        body: form,
      },
    },
    async (request, reply) => {
      const { query, body, host, ip: address } = request;
      const page = await loadPage(context, query, publicUrl, host);
      const checked = await checkCredentials(context, { ...body, orgId: page.orgId, address });
      // Administrators keep their passwords, so that a broken provider cannot shut them all out.
      const isMember = typeof checked !== 'string' && checked.role !== 'admin';
      const outcome = isMember && page.provider?.allowPasswords === 0 ? 'wrong' : checked;
      if (typeof outcome === 'string') {
        reply.code(outcome === 'throttled' ? 429 : 400);
        return sendSignInPage(reply, { ...page, email: body.email, problem: outcome });
      }
      return redirectWithCode(context, reply, outcome.id, query);
    },
  );
}
