import type { FastifyRequest } from 'fastify';
import { providerChange, providerSettings } from '../../../contract/identity';
import { recordAction } from '../../admin/record';
import type { Context } from '../../context';
import type { ProviderRow } from '../../db/identity-rows';
import { write } from '../../db/transactions';
import { requireAccount } from '../../directory/accounts';
import { idParams, noContent, type Api } from '../../http/api';
import { originOf } from '../../http/origin';
import { unlinkProvider } from './accounts';
import { cleanIssuer, discover } from './discovery';
import { callbackUriOf } from './hand-off';
import { findProvider, removeProvider, saveProvider } from './records';

const config = { admits: 'admin' } as const;
const response = { 200: providerSettings };

const present = ({ issuer, clientId, allowPasswords, trustAddresses }: ProviderRow) => ({
  issuer,
  clientId,
  allowPasswords: allowPasswords === 1,
  trustAddresses: trustAddresses === 1,
});

export function providerAdminRoutes(api: Api, context: Context, publicUrl?: URL) {
  const redirectUriFor = (request: FastifyRequest) =>
    callbackUriOf(request.caller.user.orgId, originOf(request, publicUrl));

  api.get(
    '/admin/provider',
    { config, schema: { summary: "Get the organisation's OpenID Connect provider", response } },
    async (request) => {
      const provider = await findProvider(context.db, request.caller.user.orgId);
      return {
        redirectUri: redirectUriFor(request),
        provider: provider ? present(provider) : null,
      };
    },
  );

  api.put(
    '/admin/provider',
    { config, schema: { summary: 'Set the provider', body: providerChange, response } },
    async (request) => {
      const { caller, body } = request;
      const redirectUri = redirectUriFor(request);
      const typed = { ...body, issuer: cleanIssuer(body.issuer) };
      const { issuer } = (await discover(typed, '', redirectUri)).serverMetadata();
      return write(context, caller.user.orgId, async (change) => {
        const saved = await saveProvider(context, change, { ...body, issuer });
        const provider = present(saved.provider);
        const verb = saved.isNew ? 'added' : 'changed';
        await recordAction(change, caller.user, { topic: 'provider', verb, details: provider });
        return { redirectUri, provider };
      });
    },
  );

  api.delete(
    '/admin/provider',
    { config, schema: { summary: 'Go back to passwords', response: noContent } },
    async ({ caller }, reply) => {
      await write(context, caller.user.orgId, async (change) => {
        await removeProvider(change);
        await recordAction(change, caller.user, { topic: 'provider', verb: 'removed' });
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/users/:id/provider-account',
    {
      config,
      schema: {
        summary: 'Unlink a user from the provider, so that the next sign-in links by address',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await write(context, caller.user.orgId, async (change) => {
        const { email: subject } = await requireAccount(change, params.id);
        await unlinkProvider(change, params.id);
        await recordAction(change, caller.user, { topic: 'provider', verb: 'removed', subject });
      });
      return reply.code(204).send();
    },
  );
}
