import { randomBytes, randomUUID } from 'node:crypto';
import { SatchelError } from '../../contract/errors';
import type { User } from '../../contract/model';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { write, type Write } from '../db/transactions';
import { findOrAddDevice, requireDevice, type DeviceClaim } from '../devices/records';
import { digestOf, newSecret } from '../random-secrets';
import {
  findToken,
  issueToken,
  isUsable,
  lifetimes,
  refuseIfWiped,
  type FoundToken,
} from './tokens';

/** How many refreshes back a token is still recognised, to tell it of a wipe or to spot a replay. */
const rememberedGenerations = 50;

const endLiveSessions = (db: Db) =>
  db.updateTable('sessions').set({ state: 'ended' }).where('state', '=', 'live');

/** Ends a user's sessions and pending sign-ins. The devices keep their files. */
export async function endSessionsOf(change: Write, userId: string, exceptDeviceId = '') {
  const { db } = change;
  await db.deleteFrom('signInCodes').where('userId', '=', userId).execute();
  const devices = db
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '<>', exceptDeviceId);
  await endLiveSessions(db).where('deviceId', 'in', devices).execute();
  // The push makes those devices sync, which is how they find out.
  await change.log({ kind: 'views', subjectId: userId });
}

async function openSession(change: Write, claim: DeviceClaim) {
  const { db, now } = change;
  const account = db.selectFrom('users').select('disabled').where('id', '=', claim.userId);
  if ((await account.executeTakeFirstOrThrow()).disabled) {
    throw new SatchelError('sign_in_failed', 'This account is disabled.');
  }
  const { id: deviceId, ...device } = await findOrAddDevice(change, claim);
  const [id, refreshProof] = [randomUUID(), newSecret()];
  const recoverySecret = device.recoverySecret ?? randomBytes(32).toString('base64');
  const proofHash = digestOf(refreshProof);
  await endLiveSessions(db).where('deviceId', '=', deviceId).execute();
  await db
    .insertInto('sessions')
    .values({ id, deviceId, proofHash, generation: 0, state: 'live', createdAt: now })
    .execute();
  await db
    .updateTable('devices')
    .set({ latestSessionId: id, recoverySecret, platform: claim.platform })
    .where('id', '=', deviceId)
    .execute();
  await db
    .updateTable('users')
    .set({ firstSignInAt: now })
    .where('id', '=', claim.userId)
    .where('firstSignInAt', 'is', null)
    .execute();
  return { sessionId: id, deviceId, refreshProof, recoverySecret };
}

async function issuePair({ db, now }: Write, sessionId: string, generation: number) {
  const issue = (kind: 'session' | 'refresh', lifetime: number) =>
    issueToken(db, { sessionId, generation, kind, expiresAt: now + lifetime });
  return {
    sessionToken: await issue('session', lifetimes.sessionToken),
    refreshToken: await issue('refresh', lifetimes.refreshToken),
  };
}

export async function startSession(change: Write, claim: DeviceClaim) {
  const { sessionId, ...session } = await openSession(change, claim);
  const lasting = { sessionId, generation: 0, kind: 'device', expiresAt: null } as const;
  const deviceToken = await issueToken(change.db, lasting);
  const pair = await issuePair(change, sessionId, 0);
  return { ...session, ...pair, deviceToken, userId: claim.userId };
}

/** A long-lived bearer token, on a device record of its own that an administrator can block. */
export function issueScriptToken(context: Context, user: Pick<User, 'id' | 'orgId'>) {
  return write(context, user.orgId, async (change) => {
    const claim = { userId: user.id, deviceUid: randomUUID(), platform: 'script' } as const;
    const { sessionId } = await openSession(change, claim);
    const expiresAt = change.now + lifetimes.scriptToken;
    return issueToken(change.db, { sessionId, generation: 0, kind: 'session', expiresAt });
  });
}

/**
 * A refresh token works until one issued from it has been used, so a lost reply costs nothing.
 * One that turns up after that has been copied, and ends the session.
 */
async function rotate(change: Write, secret: string, proof: string) {
  const { db, now } = change;
  const token = await findToken(db, 'refresh', secret);
  refuseIfWiped(token);
  if (!token || !isUsable(token, now) || token.proofHash !== digestOf(proof)) return null;
  const { sessionId, generation, platform } = token;
  if (generation < token.usedGeneration) {
    await endLiveSessions(db).where('id', '=', sessionId).execute();
    return null;
  }
  await db.updateTable('sessions').set({ generation }).where('id', '=', sessionId).execute();
  await db
    .deleteFrom('tokens')
    .where('sessionId', '=', sessionId)
    .where('generation', '<', generation - rememberedGenerations)
    .where('kind', '<>', 'device')
    .execute();
  const { recoverySecret } = await requireDevice(change, token.deviceId);
  if (recoverySecret === null) return null;
  return { ...(await issuePair(change, sessionId, generation + 1)), recoverySecret, platform };
}

export async function refreshSession(context: Context, secret: string, proof: string) {
  const token = await findToken(context.db, 'refresh', secret);
  const refreshed =
    token && (await write(context, token.orgId, (change) => rotate(change, secret, proof)));
  if (!refreshed) throw new SatchelError('session_ended', 'The session has ended. Sign in again.');
  return refreshed;
}

/** The device says that it has destroyed its key, which also confirms a wipe. */
export async function signOut(change: Write, { sessionId, deviceId, state }: FoundToken) {
  const device = change.db.updateTable('devices').where('id', '=', deviceId);
  await endLiveSessions(change.db).where('id', '=', sessionId).execute();
  await device.set({ recoverySecret: null }).where('latestSessionId', '=', sessionId).execute();
  if (state === 'wiped') {
    await device
      .set({ wipeConfirmedAt: change.now })
      .where('wipeConfirmedAt', 'is', null)
      .execute();
  }
}
