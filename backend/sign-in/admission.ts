import type { FastifyRequest } from 'fastify';
import { SatchelError } from '../../contract/errors';
import { headers } from '../../contract/protocol';
import { forbidden } from '../access/refusals';
import type { Context } from '../context';
import { preparedOne } from '../db/prepared';
import type { Db } from '../db/schema';
import { loadPolicy } from '../directory/policy';
import { userColumns } from '../directory/users';
import type { Admission, Caller } from '../http/api';
import { findToken, isUsable, refuseIfWiped, type FoundToken } from './tokens';

export const unauthenticated = () =>
  new SatchelError('unauthenticated', 'Send a valid bearer token, or sign in.');

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** The token that a request carries. The device token comes first where it counts. */
export function credentialOf(request: FastifyRequest, deviceTokenCounts: boolean) {
  const deviceToken = request.headers[headers.deviceToken];
  if (deviceTokenCounts && typeof deviceToken === 'string') {
    return { kind: 'device', secret: deviceToken } as const;
  }
  const secret = bearerOf(request);
  if (!secret) throw unauthenticated();
  return { kind: 'session', secret } as const;
}

const loadUser = preparedOne((db, id: string) =>
  db.selectFrom('users').select(userColumns).where('id', '=', id),
);

async function callerOf(db: Db, token: FoundToken): Promise<Caller> {
  const { deviceId: id, platform, compliance, reason } = token;
  const user = await loadUser(db, token.userId);
  return {
    user,
    policy: await loadPolicy(db, user.orgId),
    device: { id, platform, compliance, reason },
    ended: token.state !== 'live',
    superseded: token.sessionId !== token.latestSessionId,
  };
}

/** Runs before any route's body is read. */
export async function admit(
  { db, now }: Context,
  request: FastifyRequest,
  admits: Exclude<Admission, 'anyone' | 'key'>,
): Promise<Caller> {
  const { kind, secret } = credentialOf(request, admits === 'device');
  const token = await findToken(db, kind, secret);
  refuseIfWiped(token);
  if (!token || (kind === 'session' && !isUsable(token, now()))) throw unauthenticated();
  if (admits !== 'device' && token.compliance !== 'compliant') {
    const reason = token.reason ?? 'This device has not sent its report yet.';
    throw new SatchelError('device_noncompliant', reason);
  }
  const caller = await callerOf(db, token);
  if (admits === 'admin' && caller.user.role !== 'admin') {
    throw forbidden('Only an administrator may do this.');
  }
  return caller;
}
