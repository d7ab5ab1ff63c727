import { addedGateway, gatewayList, newGateway } from '../../contract/gateways';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { write } from '../db/transactions';
import { storedName } from '../folders/naming';
import { idParams, noContent, type Api } from '../http/api';
import { linksOf } from './link';
import { addGateway, listGateways, removeGateway } from './records';

const config = { admits: 'admin' } as const;

export function gatewayRoutes(api: Api, context: Context) {
  api.get(
    '/admin/gateways',
    { config, schema: { summary: 'List gateways', response: { 200: gatewayList } } },
    async ({ caller }) => ({ gateways: await listGateways(context, caller.user.orgId) }),
  );

  api.post(
    '/admin/gateways',
    {
      config,
      schema: {
        summary: 'Add a gateway, and get its token',
        body: newGateway,
        response: { 201: addedGateway },
      },
    },
    async ({ caller: { user }, body }, reply) => {
      const name = storedName(body.name);
      const added = await write(context, user.orgId, async (change) => {
        await recordAction(change, user, { topic: 'gateway', verb: 'added', subject: name });
        return addGateway(context, change, name);
      });
      return reply.code(201).send(added);
    },
  );

  api.delete(
    '/admin/gateways/:id',
    {
      config,
      schema: {
        summary: 'Remove a gateway and cut its link',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller: { user }, params: { id } }, reply) => {
      await write(context, user.orgId, async (change) => {
        const { name } = await removeGateway(change, id);
        await recordAction(change, user, { topic: 'gateway', verb: 'removed', subject: name });
      });
      for (const link of linksOf(context).values()) if (link.gateway.id === id) link.drop();
      return reply.code(204).send();
    },
  );
}
