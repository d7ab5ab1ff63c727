import formBody from '@fastify/formbody';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { passwordLength } from '../../contract/admin-rules';
import { authorizeQuery, type AuthorizeQuery } from '../../contract/sign-in';
import type { Context } from '../context';
import { requireOrganisation } from '../directory/organisations';
import type { Api } from '../http/api';
import { issueCode } from './codes';
import { checkCredentials } from './credentials';
import { sendSignInPage } from './page/render';
import { requireRedirect } from './redirects';

const form = z.object({ email: z.string().max(320), password: z.string().max(passwordLength.max) });

export async function signInPageRoutes(api: Api, context: Context, publicUrl?: URL) {
  await api.register(formBody);

  async function pageFor({ host }: FastifyRequest, query: AuthorizeQuery) {
    requireRedirect(query.redirect_uri, publicUrl, host);
    const { id: orgId, name } = await requireOrganisation(context.db, query.org);
    return { orgId, query, organisationName: name };
  }

  api.get(
    '/auth/authorize',
    {
      config: { admits: 'anyone' },
      schema: { summary: 'Show the sign-in page', querystring: authorizeQuery },
    },
    async (request, reply) => sendSignInPage(reply, await pageFor(request, request.query)),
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
      const { query, body, ip: address } = request;
      const page = await pageFor(request, query);
      const outcome = await checkCredentials(context, { ...body, orgId: page.orgId, address });
      if (typeof outcome === 'string') {
        reply.code(outcome === 'throttled' ? 429 : 400);
        return sendSignInPage(reply, { ...page, email: body.email, problem: outcome });
      }
      const code = await issueCode(context, outcome.id, query);
      const answer = new URLSearchParams({ code, state: query.state });
      return reply.redirect(`${query.redirect_uri}?${answer}`, 303);
    },
  );
}
