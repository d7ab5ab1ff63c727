import { SatchelError } from '../../contract/errors';
import { prepared } from '../db/prepared';
import type { Db, TokenRow } from '../db/schema';
import { days, minutes } from '../durations';
import { digestOf, newSecret } from '../random-secrets';

export const lifetimes = {
  code: minutes(5),
  sessionToken: minutes(15),
  /** Renewed by each refresh, and longer than any offline copy stays fresh. */
  refreshToken: days(60),
  scriptToken: days(365),
};

export async function issueToken(db: Db, token: Omit<TokenRow, 'hash'>): Promise<string> {
  const secret = newSecret();
  await db
    .insertInto('tokens')
    .values({ ...token, hash: digestOf(secret) })
    .execute();
  return secret;
}

const tokensByHash = prepared((db, kind: TokenRow['kind'], hash: string) =>
  db
    .selectFrom('tokens')
    .innerJoin('sessions', 'sessions.id', 'tokens.sessionId')
    .innerJoin('devices', 'devices.id', 'sessions.deviceId')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['sessionId', 'expiresAt', 'tokens.generation', 'state', 'proofHash', 'deviceId'])
    .select(['sessions.generation as usedGeneration', 'userId', 'orgId', 'platform'])
    .select(['compliance', 'reason', 'latestSessionId'])
    .where('hash', '=', hash)
    .where('kind', '=', kind),
);

/** Finds a token whatever has become of its session. */
export async function findToken(db: Db, kind: TokenRow['kind'], secret: string) {
  return (await tokensByHash(db, kind, digestOf(secret)))[0];
}

export type FoundToken = NonNullable<Awaited<ReturnType<typeof findToken>>>;

export function isUsable(token: FoundToken, now: number): boolean {
  return token.state === 'live' && (token.expiresAt === null || token.expiresAt > now);
}

export function refuseIfWiped(token: FoundToken | undefined): void {
  if (token?.state !== 'wiped') return;
  throw new SatchelError('device_wiped', 'An administrator has wiped this device.');
}
