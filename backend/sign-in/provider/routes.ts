import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { authorizeQuery, type AuthorizeQuery } from '../../../contract/sign-in';
import type { Context } from '../../context';
import { write } from '../../db/transactions';
import { idParams, type Api } from '../../http/api';
import { originOf } from '../../http/origin';
import { redirectWithCode } from '../codes';
import { loadPage } from '../page/load';
import { sendDeadEnd, sendSignInPage, type SignInPage } from '../page/render';
import { accountFor } from './accounts';
import { describeFailure } from './discovery';
import { beginHandOff, callbackUriOf, finishHandOff, takeHandOff } from './hand-off';

const config = { admits: 'anyone' } as const;

/** The page shows users what they can do, and the log tells administrators why. */
function refuse(
  reply: FastifyReply,
  page: SignInPage,
  problem: 'providerFailed' | 'noAccount',
  cause: string,
) {
  reply.log.warn({ organisation: page.query.org, cause }, 'A sign-in by provider was refused.');
  return sendSignInPage(reply.code(400), { ...page, problem });
}

export function providerRoutes(api: Api, context: Context, publicUrl?: URL) {
  api.get(
    '/auth/provider',
    {
      config,
      exposeHeadRoute: false,
      schema: {
        summary: "Hand a sign-in to the organisation's provider",
        querystring: authorizeQuery,
      },
    },
    async (request, reply) => {
      const { query, host } = request;
      const page = await loadPage(context, query, publicUrl, host);
      if (!page.provider) return sendSignInPage(reply, page);
      const callbackUri = callbackUriOf(page.orgId, originOf(request, publicUrl));
      return beginHandOff(context, page.provider, query, callbackUri).then(
        (address) => reply.redirect(address, 303),
        (error: unknown) => refuse(reply, page, 'providerFailed', describeFailure(error)),
      );
    },
  );

  api.get(
    '/auth/callback/:id',
    {
      config,
      exposeHeadRoute: false,
      schema: {
        summary: "Take the provider's reply, and redirect with a code",
        params: idParams,
        querystring: z.object({ state: z.string() }).catchall(z.string()),
      },
    },
    async ({ params, query: answer, host }, reply) => {
      const handOff = await takeHandOff(context, params.id, answer.state);
      if (!handOff) return sendDeadEnd(reply);
      const query: AuthorizeQuery = JSON.parse(handOff.query);
      const page = await loadPage(context, query, publicUrl, host);
      if (!page.provider) return sendSignInPage(reply, page);
      const vouched = await finishHandOff(
        context,
        page.provider,
        handOff,
        new URLSearchParams(answer),
      ).catch(describeFailure);
      if (typeof vouched === 'string') return refuse(reply, page, 'providerFailed', vouched);
      const account = await write(context, page.orgId, (change) => accountFor(change, vouched));
      if ('refusal' in account) return refuse(reply, page, 'noAccount', account.refusal);
      return redirectWithCode(context, reply, { id: account.userId }, query);
    },
  );
}
