import cookies from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import type { PlatformName } from '../../contract/devices';
import { codeExchange, refreshed, refreshRequest, signedIn } from '../../contract/sign-in';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { noContent, type Api } from '../http/api';
import { credentialOf } from './admission';
import { redeemCode } from './codes';
import { refreshSession, signOut } from './sessions';
import { findToken, lifetimes } from './tokens';

const refreshCookie = 'satchel-refresh';

export async function tokenRoutes(api: Api, context: Context, publicUrl?: URL) {
  await api.register(cookies);
  const secure = publicUrl?.protocol === 'https:';
  const scope = { path: '/auth', httpOnly: true, sameSite: 'strict', secure } as const;

  /** A browser's scripts never see its refresh token. */
  function deliver(reply: FastifyReply, platform: PlatformName, refreshToken: string) {
    if (platform !== 'web') return refreshToken;
    reply.setCookie(refreshCookie, refreshToken, {
      ...scope,
      maxAge: lifetimes.refreshToken / 1000,
    });
    return null;
  }

  api.post(
    '/auth/token',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: codeExchange,
        response: { 200: signedIn },
      },
    },
    async ({ body }, reply) => {
      const session = await redeemCode(context, body);
      return { ...session, refreshToken: deliver(reply, body.platform, session.refreshToken) };
    },
  );

  api.post(
    '/auth/refresh',
    {
      config: { admits: 'anyone' },
      schema: { summary: 'Renew a session', body: refreshRequest, response: { 200: refreshed } },
    },
    async (request, reply) => {
      const { refreshToken, refreshProof } = request.body;
      const secret = refreshToken ?? request.cookies[refreshCookie] ?? '';
      const { platform, ...session } = await refreshSession(context, secret, refreshProof);
      return { ...session, refreshToken: deliver(reply, platform, session.refreshToken) };
    },
  );

  api.post(
    '/auth/sign-out',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'End the session of a device token or bearer token, and confirm a wipe',
        response: noContent,
      },
    },
    async (request, reply) => {
      const { kind, secret } = credentialOf(request, true);
      const token = await findToken(context.db, kind, secret);
      if (token) await write(context, token.orgId, (change) => signOut(change, token));
      // A sign-out that was owed from earlier must not take the cookie of a newer session.
      const cookie = await findToken(context.db, 'refresh', request.cookies[refreshCookie] ?? '');
      if (cookie?.state !== 'live') reply.clearCookie(refreshCookie, scope);
      return reply.code(204).send();
    },
  );
}
