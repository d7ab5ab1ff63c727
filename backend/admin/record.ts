import { randomUUID } from 'node:crypto';
import type { RecordDetails, RecordTopic, RecordVerb } from '../../contract/admin-record';
import type { User } from '../../contract/model';
import { searchKey } from '../../contract/text-keys';
import type { Write } from '../db/transactions';

export interface AdminAction {
  topic: RecordTopic;
  verb: RecordVerb;
  subject?: string;
  /** The new values. Every administrator reads them, so name each one and never a secret. */
  details?: Partial<RecordDetails>;
}

/** Call inside the write that makes the change, so that neither is stored without the other. */
export async function recordAction(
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
