import { randomUUID } from 'node:crypto';
import type { ListQuery } from '../../contract/admin';
import type { RecordDetails, RecordTopic, RecordVerb } from '../../contract/admin-record';
import type { User } from '../../contract/model';
import { searchKey } from '../../contract/text-keys';
import { forbidden } from '../access/refusals';
import { isoTime, type Db } from '../db/schema';
import type { Write } from '../db/transactions';
import { holdingWords, pageOf, searchTextOf } from './listing';

export interface AdminAction {
  topic: RecordTopic;
  verb: RecordVerb;
  subject?: string;
  /** The new values. Every administrator reads them, so name each one and never a secret. */
  details?: Partial<RecordDetails>;
}

export function activeAdministrators(db: Db, orgId: string) {
  return db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'admin')
    .where('disabled', '=', 0);
}

/**
 * Call inside the write that makes the change, so that neither is stored without the other. It
 * also refuses an actor who has lost the role since the request was admitted.
 */
export async function recordAction(
  change: Write,
  actor: Pick<User, 'id' | 'email'>,
  action: AdminAction,
): Promise<void> {
  const { db, orgId } = change;
  if (!(await activeAdministrators(db, orgId).where('id', '=', actor.id).executeTakeFirst())) {
    throw forbidden('Only an administrator may do this.');
  }
  await recordEvent(change, actor, action);
}

/** Also for the steps by which any user takes hold of an account, which an administrator could too. */
export async function recordEvent(
  { db, orgId, now }: Write,
  actor: Pick<User, 'id' | 'email'>,
  { topic, verb, subject = '', details = {} }: AdminAction,
): Promise<void> {
  const { last } = await db
    .selectFrom('adminActions')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  const texts = Object.values(details).filter((value) => typeof value === 'string');
  await db
    .insertInto('adminActions')
    .values({
      id: randomUUID(),
      orgId,
      position: (last ?? 0) + 1,
      actorId: actor.id,
      actorEmail: actor.email,
      topic,
      verb,
      subject,
      details: JSON.stringify(details),
      searchText: searchKey([actor.email, subject, ...texts].join('\n')),
      createdAt: now,
    })
    .execute();
}

export async function listActions(db: Db, orgId: string, { q, ...page }: ListQuery) {
  const query = db
    .selectFrom('adminActions')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(holdingWords(searchTextOf('adminActions'), q));
  const order = { list: 'actions', by: 'position', direction: 'desc' } as const;
  const { rows, next } = await pageOf(db, query, order, page);
  const actions = rows.map((row) => ({
    ...row,
    details: JSON.parse(row.details) as RecordDetails,
    createdAt: isoTime(row.createdAt),
  }));
  return { actions, next };
}
