import type { Push } from '../../contract/devices';
import { grantsAlong, usersOf } from '../access/audience';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import { logExtent } from '../db/transactions';
import { entriesBetween, idsIn, type Entry } from './feed';

export interface Listener {
  orgId: string;
  userId: string;
  deviceId: string;
  send(push: Push): void;
}

/** The log is the only source, so that writes by other processes are pushed too. */
const pollMs = 500;
/** After a write here the log is read sooner, but late enough for a burst to make one push. */
const gatherMs = 50;

async function usersConcerned(db: Db, orgId: string, entries: Entry[], after: number) {
  const folders = await inBatches(idsIn(entries, 'folderId'), (batch) =>
    db.selectFrom('folders').select('path').where('id', 'in', batch).execute(),
  );
  const granted = await grantsAlong(
    db,
    folders.map(({ path }) => path),
  );
  const changedFiles = entries.filter(({ kind }) => kind === 'file');
  const recipients = await inBatches(idsIn(changedFiles, 'fileId'), (batch) =>
    db
      .selectFrom('shares')
      .select('recipientId as principalId')
      .where('fileId', 'in', batch)
      .where('revoked', '=', 0)
      .execute(),
  );
  const regranted = await db
    .selectFrom('users')
    .select('id as principalId')
    .where('orgId', '=', orgId)
    .where('accessRevision', '>', after)
    .execute();
  const principalIds = [...granted, ...recipients, ...regranted].map((row) => row.principalId);
  return new Set(await usersOf(db, [...principalIds, ...idsIn(entries, 'subjectId')]));
}

interface Audience {
  position: number;
  listeners: Set<Listener>;
}

async function tell(db: Db, orgId: string, audience: Audience): Promise<void> {
  const { logPosition } = await logExtent(db, orgId);
  if (logPosition === audience.position) return;
  const entries = await entriesBetween(db, orgId, audience.position, logPosition);
  const subjects = new Set(idsIn(entries, 'subjectId'));
  const everyone = entries.some(({ kind }) => kind === 'policy');
  const users = await usersConcerned(db, orgId, entries, audience.position);
  audience.position = logPosition;
  for (const { deviceId, userId, send } of audience.listeners) {
    if (subjects.has(deviceId)) send('compliance');
    if (everyone || users.has(userId)) send('changes');
  }
}

export function startPushes({ db, events }: Context, onError: (error: unknown) => void) {
  const audiences = new Map<string, Audience>();
  let running = Promise.resolve();
  let soon: NodeJS.Timeout | undefined;

  function look() {
    soon = undefined;
    running = running
      .then(async () => {
        for (const [orgId, audience] of audiences) await tell(db, orgId, audience);
      })
      .catch(onError);
  }
  const lookSoon = () => void (soon ??= setTimeout(look, gatherMs).unref());
  const poll = setInterval(lookSoon, pollMs).unref();
  events.on('logged', lookSoon);

  return {
    /** Once this resolves, no later write is missed. Gives the function that stops listening. */
    async listen(listener: Listener): Promise<() => void> {
      const { orgId } = listener;
      const { logPosition: position } = await logExtent(db, orgId);
      const audience = audiences.get(orgId) ?? { position, listeners: new Set() };
      audiences.set(orgId, audience);
      audience.listeners.add(listener);
      return () => {
        if (audience.listeners.delete(listener) && audience.listeners.size === 0) {
          audiences.delete(orgId);
        }
      };
    },
    stop(): Promise<void> {
      events.off('logged', lookSoon);
      clearInterval(poll);
      clearTimeout(soon);
      return running;
    },
  };
}
