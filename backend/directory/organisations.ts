import { randomUUID } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import type { Organisation } from '../../contract/model';
import { cleanOrganisationCode } from '../../contract/names';
import { defaultPolicy } from '../../contract/protocol';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { writeAlone } from '../db/transactions';
import { policyColumns, type PolicySettings } from './policy';

export function findOrganisation(db: Db, typedCode: string): Promise<Organisation | undefined> {
  return db
    .selectFrom('organisations')
    .select(['id', 'code', 'name'])
    .where('code', '=', cleanOrganisationCode(typedCode))
    .executeTakeFirst();
}

/** A code that is too short or too long is as unknown as any other. */
export async function requireOrganisation(db: Db, typedCode: string): Promise<Organisation> {
  const unknown = new SatchelError('organisation_not_found', 'Organisation not found.');
  try {
    cleanOrganisationCode(typedCode);
  } catch {
    throw unknown;
  }
  const organisation = await findOrganisation(db, typedCode);
  if (!organisation) throw unknown;
  return organisation;
}

export async function createOrganisation(
  context: Context,
  details: { code: string; name: string; policy?: Partial<PolicySettings> },
): Promise<Organisation> {
  const code = cleanOrganisationCode(details.code);
  const organisation = { id: randomUUID(), code, name: details.name.trim() || code };
  await writeAlone(context.db, async (db) => {
    const policy = { id: randomUUID(), ...policyColumns({ ...defaultPolicy, ...details.policy }) };
    await db.insertInto('policies').values(policy).execute();
    if (await findOrganisation(db, code)) {
      throw new SatchelError('already_exists', `The organisation code "${code}" is taken.`);
    }
    // Position 0 means "from the start" to clients, so the log begins at 1.
    await db
      .insertInto('organisations')
      .values({ ...organisation, policyId: policy.id, logPosition: 1, logFloor: 1, logStart: 0 })
      .execute();
    const personal = { name: 'My files', kind: 'cloud', needsVpn: 0, personal: 1 } as const;
    await db
      .insertInto('repositories')
      .values({ ...personal, id: randomUUID(), orgId: organisation.id })
      .execute();
  });
  return organisation;
}
