import { z } from 'zod';
import { id, moment } from './model';

export const gateway = z.object({
  id,
  name: z.string(),
  connected: z.boolean(),
  /** Each `host:port` that it lists. Empty while it is not connected. */
  hosts: z.array(z.string()),
  /** Null if it has never connected. */
  lastSeenAt: moment.nullable(),
  createdAt: moment,
});
export type Gateway = z.infer<typeof gateway>;

/** `GET /admin/gateways`. `DELETE /admin/gateways/{id}` removes one and cuts its link. */
export const gatewayList = z.object({ gateways: z.array(gateway) });
export type GatewayList = z.infer<typeof gatewayList>;

/** `POST /admin/gateways`. The name follows the rule for file names. */
export const newGateway = gateway.pick({ name: true });

/** Its reply. The token is given only this once. */
export const addedGateway = gateway.extend({ token: z.string() });
export type AddedGateway = z.infer<typeof addedGateway>;
