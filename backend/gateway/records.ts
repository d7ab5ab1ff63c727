import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { utils, type ParsedKey } from 'ssh2';
import { SatchelError } from '../../contract/errors';
import type { AddedGateway, Gateway } from '../../contract/gateways';
import { duplicateKey } from '../../contract/names';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import type { GatewayRouteRow, GatewayRow } from '../db/gateway-rows';
import { isoTime, isoTimeOrNull, type Db } from '../db/schema';
import type { Write } from '../db/transactions';
import { digestOf, newSecret } from '../random-secrets';
import { seal, unseal } from '../secrets';
import { fingerprintOf, writeToken, type GatewayToken } from './token';

export const renewedEveryMs = 10_000;
/** A route that has not been renewed for this long belongs to a node that has died. */
const staleAfterMs = 3 * renewedEveryMs;

type LinkKey = Pick<GatewayRouteRow, 'gatewayId' | 'linkId'>;

const present = (row: GatewayRow, hosts: string[]): Gateway => ({
  id: row.id,
  name: row.name,
  connected: hosts.length > 0,
  hosts,
  lastSeenAt: isoTimeOrNull(row.lastSeenAt),
  createdAt: isoTime(row.createdAt),
});

export const hostKeyOf = (context: Context, row: GatewayRow) =>
  unseal(context, `gateway ${row.id}`, row.sealedHostKey);

/** What nodes show each other. Only one that can unseal the host key can work it out. */
export function nodeTokenOf(id: string, hostKey: string): GatewayToken {
  const fingerprint = fingerprintOf((utils.parseKey(hostKey) as ParsedKey).getPublicSSH());
  return { id, fingerprint, secret: digestOf(hostKey) };
}

export async function addGateway(
  context: Context,
  { db, orgId, now }: Write,
  name: string,
): Promise<AddedGateway> {
  const id = randomUUID();
  const secret = newSecret();
  const { privateKey: hostKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { type: 'sec1', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const row = await db
    .insertInto('gateways')
    .values({
      id,
      orgId,
      name,
      nameKey: duplicateKey(name),
      secretHash: digestOf(secret),
      sealedHostKey: seal(context, `gateway ${id}`, hostKey),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new SatchelError('already_exists', `There is already a gateway "${name}".`);
  return { ...present(row, []), token: writeToken({ ...nodeTokenOf(id, hostKey), secret }) };
}

export function removeGateway({ db, orgId }: Write, id: string) {
  return db
    .deleteFrom('gateways')
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .returning('name')
    .executeTakeFirstOrThrow(() => notFound('gateway'));
}

export function findGateway(db: Db, id: string) {
  return db.selectFrom('gateways').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Each host that a connected gateway of the organisation lists, on the newest link first. */
export function liveRoutes({ db, now }: Context, orgId: string) {
  return db
    .selectFrom('gatewayRoutes')
    .innerJoin('gateways', 'gateways.id', 'gatewayId')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('seenAt', '>', now() - staleAfterMs)
    .orderBy('connectedAt', 'desc')
    .execute();
}

export async function listGateways(context: Context, orgId: string): Promise<Gateway[]> {
  const routes = await liveRoutes(context, orgId);
  const rows = await context.db
    .selectFrom('gateways')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('nameKey')
    .execute();
  return rows.map((row) => {
    const hosts = routes.filter(({ id }) => id === row.id).map(({ target }) => target);
    return present(row, [...new Set(hosts)].sort());
  });
}

const markSeen = ({ db, now }: Context, id: string) =>
  db.updateTable('gateways').set({ lastSeenAt: now() }).where('id', '=', id).execute();

export async function addRoute(context: Context, route: Omit<GatewayRouteRow, 'seenAt'>) {
  const { db, now } = context;
  await db
    .deleteFrom('gatewayRoutes')
    .where('gatewayId', '=', route.gatewayId)
    .where('linkId', '!=', route.linkId)
    .where('seenAt', '<=', now() - staleAfterMs)
    .execute();
  await markSeen(context, route.gatewayId);
  await db
    .insertInto('gatewayRoutes')
    .values({ ...route, seenAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Gives false if the link's routes are gone. */
export async function renewRoutes(context: Context, key: LinkKey): Promise<boolean> {
  await markSeen(context, key.gatewayId);
  const { numUpdatedRows } = await context.db
    .updateTable('gatewayRoutes')
    .set({ seenAt: context.now() })
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function removeRoutes({ db }: Context, key: LinkKey): Promise<void> {
  await db
    .deleteFrom('gatewayRoutes')
    .where((eb) => eb.and(key))
    .execute();
}
