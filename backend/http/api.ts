import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { id } from '../../contract/model';
import { loadAccess, type Access, type Actor } from '../access/grants';
import { forbidden } from '../access/refusals';
import type { Context } from '../context';
import { preparedOne } from '../db/prepared';
import type { DeviceRow } from '../db/schema';
import { snapshot, type Write } from '../db/transactions';
import { writeThrough } from '../repositories/writing/write-through';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/**
 * Who gets as far as a route's handler. A route that names none admits `compliant` devices only.
 * `device` takes a session token or a device token, whatever the compliance.
 * `key` is for other programs: the route checks a key of its own, in its `onRequest`.
 */
export type Admission = 'anyone' | 'key' | 'device' | 'compliant' | 'admin';

export interface Caller extends Actor {
  device: Pick<DeviceRow, 'id' | 'platform' | 'compliance' | 'reason'>;
  /** Only a device token outlives its session. */
  ended: boolean;
  /** A later sign-in on the device has replaced the session that this token is from. */
  superseded: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    admits?: Admission;
  }
  interface FastifyRequest {
    /** Set on every route but those that admit `anyone` or a `key`. */
    caller: Caller;
  }
}

export const idParams = z.object({ id });
export const noContent = { 204: z.undefined().describe('Done') };

/** Reads on behalf of a user, from one snapshot. `work` may await queries and nothing else. */
export function readAs<Result>(
  context: Context,
  actor: Actor,
  work: (access: Access) => Promise<Result>,
): Promise<Result> {
  return snapshot(context.db, async (db) => work(await loadAccess(db, actor, context.now())));
}

const standingOf = preparedOne((db, userId: string) =>
  db.selectFrom('users').select('disabled').where('id', '=', userId),
);

/**
 * Writes on behalf of a user, whose access is read inside the same transaction. In an internal
 * repository `work` runs more than once, and all but the last run are rolled back.
 */
export function writeAs<Result>(
  context: Context,
  actor: Actor,
  work: (change: Write, access: Access) => Promise<Result>,
): Promise<Result> {
  return writeThrough(context, actor.user.orgId, async (change) => {
    // The user may have been disabled since the request, perhaps a long upload, was admitted.
    const { disabled } = await standingOf(change.db, actor.user.id);
    if (disabled) throw forbidden('This user is disabled.');
    return work(change, await loadAccess(change.db, actor, change.now));
  });
}
