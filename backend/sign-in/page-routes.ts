import formBody from '@fastify/formbody';
import { z } from 'zod';
import { passwordLength } from '../../contract/admin-rules';
import { authorizeQuery } from '../../contract/sign-in';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { redirectWithCode } from './codes';
import { checkCredentials } from './credentials';
import { replaceTemporaryPassword } from './first-password';
import { loadPage } from './page/load';
import { sendSignInPage } from './page/render';
import { providerAdminRoutes } from './provider/admin-routes';
import { providerRoutes } from './provider/routes';

const password = z.string().max(passwordLength.max);
const form = z.object({
  email: z.string().max(320),
  password,
  newPassword: password.optional(),
  repeated: password.optional(),
});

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
      const known = isMember && page.provider?.allowPasswords === 0 ? 'wrong' : checked;
      const outcome =
        typeof known !== 'string' && known.passwordTemporary
          ? await replaceTemporaryPassword(context, known, body)
          : known;
      if (outcome === 'choose' || outcome === 'unfit') {
        const choosing = { password: body.password, unfit: outcome === 'unfit' };
        reply.code(choosing.unfit ? 400 : 200);
        return sendSignInPage(reply, { ...page, email: body.email, choosing });
      }
      if (typeof outcome === 'string') {
        reply.code(outcome === 'throttled' ? 429 : 400);
        return sendSignInPage(reply, { ...page, email: body.email, problem: outcome });
      }
      return redirectWithCode(context, reply, outcome, query);
    },
  );
}
