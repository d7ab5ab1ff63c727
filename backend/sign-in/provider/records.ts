import { SatchelError } from '../../../contract/errors';
import type { ProviderChange } from '../../../contract/identity';
import type { Context } from '../../context';
import type { ProviderRow } from '../../db/identity-rows';
import { flag, type Db } from '../../db/schema';
import type { Write } from '../../db/transactions';
import { seal, unseal } from '../../secrets';

export const findProvider = (db: Db, orgId: string) =>
  db.selectFrom('providers').selectAll().where('orgId', '=', orgId).executeTakeFirst();

type Client = Pick<ProviderRow, 'orgId' | 'issuer' | 'clientId'>;

const purposeOf = ({ orgId, issuer, clientId }: Client) =>
  JSON.stringify(['provider', orgId, issuer, clientId]);

export const secretOf = (context: Context, provider: ProviderRow) =>
  unseal(context, purposeOf(provider), provider.sealedSecret);

/** Subjects mean something only to the issuer, and often only to the client, that was told them. */
export async function removeProvider({ db, orgId }: Write) {
  for (const table of ['providers', 'providerAccounts', 'handOffs'] as const) {
    await db.deleteFrom(table).where('orgId', '=', orgId).execute();
  }
}

export async function saveProvider(context: Context, change: Write, wanted: ProviderChange) {
  const { db, orgId } = change;
  const client = { orgId, issuer: wanted.issuer, clientId: wanted.clientId };
  const earlier = await findProvider(db, orgId);
  // Otherwise the stored secret could be sent to an issuer of an administrator's choosing.
  const same = earlier && purposeOf(earlier) === purposeOf(client) ? earlier : undefined;
  const sealedSecret = wanted.clientSecret
    ? seal(context, purposeOf(client), wanted.clientSecret)
    : same?.sealedSecret;
  if (!sealedSecret) {
    throw new SatchelError('provider_secret_needed', 'A new issuer or client needs its secret.');
  }
  if (!same) await removeProvider(change);
  const provider = {
    ...client,
    sealedSecret,
    allowPasswords: flag(wanted.allowPasswords),
    trustAddresses: flag(wanted.trustAddresses),
  };
  await db
    .insertInto('providers')
    .values(provider)
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(provider))
    .execute();
  return { isNew: !earlier, provider };
}
