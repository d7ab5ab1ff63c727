import { sql, type SqlBool } from 'kysely';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { ActivityEvent, ActivityPage, PageQuery } from '../../contract/collaboration';
import type { Access, Actor } from '../access/grants';
import { heldFiles, sharesReceived } from '../access/held-files';
import type { Context } from '../context';
import { isoTime } from '../db/schema';
import { loadFolders } from '../folders/present';
import { readAs } from '../http/api';
import { beyond, cursorAt, readCursor, type Place } from '../http/page-cursor';

/** A user may see few of the organisation's events, so they are sifted a stretch at a time. */
export const eventsPerStretch = 5000;

function eventsBefore({ db }: Access, place: Place | null) {
  return db
    .selectFrom('activityEvents')
    .where(beyond(place, 'createdAt', 'desc'))
    .orderBy('createdAt', 'desc');
}

/** Deleted folders are included, since their deletion is an event too. */
function foldersReached({ db, grants }: Access) {
  return db
    .selectFrom('folders as granted')
    .crossJoin('folders')
    .where('granted.id', 'in', ['', ...grants.keys()])
    .where(sql<SqlBool>`folders.path >= granted.path and folders.path < granted.path || '~'`)
    .select('folders.id');
}

const mentionsOf = ({ db, user }: Access) =>
  db.selectFrom('mentions').select('eventId as id').where('userId', '=', user.id);

/** The ids of the events about what the user reaches, which include all that they may see. */
function eventsInReach(access: Access) {
  const { db } = access;
  const events = db.selectFrom('activityEvents').select('id');
  const files = db.selectFrom('files').select('id').where('folderId', 'in', foldersReached(access));
  return events
    .where('folderId', 'in', foldersReached(access))
    .unionAll(events.where('fileId', 'in', files))
    .unionAll(events.where('fileId', 'in', sharesReceived(access).select('fileId')))
    .unionAll(mentionsOf(access));
}

/** Whether the events in the user's reach are no more work to find than one stretch. */
async function reachesLittle(access: Access): Promise<boolean> {
  const { items } = await access.db
    .selectFrom('folders')
    .select(sql<number>`coalesce(sum("itemCount" + 1), 0)`.as('items'))
    .where('id', 'in', foldersReached(access))
    .executeTakeFirstOrThrow();
  if (items > eventsPerStretch) return false;
  return !(await eventsInReach(access).offset(eventsPerStretch).limit(1).executeTakeFirst());
}

function visibleEvents(access: Access, place: Place | null) {
  const { db, grants } = access;
  const event = <Value>(column: string) => sql.ref<Value>(`activityEvents.${column}`);
  const folderOfFile = db
    .selectFrom('files')
    .select('folderId')
    .where('id', '=', event<string>('fileId'));
  const reachedNow = sql`coalesce(${event('folderId')}, ${folderOfFile}) in ${foldersReached(access)}`;
  // What is moved into a shared folder does not bring its private past along.
  const reachedThen = db
    .selectFrom('folders')
    .select('id')
    .where('id', 'in', ['', ...grants.keys()])
    .where(sql<SqlBool>`${event('path')} like '%' || folders.id || '%'`);
  const granted = sql<SqlBool>`(exists ${reachedThen} and ${reachedNow})`;
  // A share shows nothing from before it was made, such as the file's earlier names.
  const sharedFile = sql`${event('fileId')} in ${sharesReceived(access).select('fileId')}`;
  const shared = sql<SqlBool>`(${sharedFile} and exists ${sharesReceived(access)
    .innerJoin('files', 'files.id', 'shares.fileId')
    .innerJoin('folders', 'folders.id', 'files.folderId')
    .select('shares.id')
    .where('shares.fileId', '=', event<string>('fileId'))
    .where('shares.createdAt', '<=', event<number>('createdAt'))
    .where('files.deletedAt', 'is', null)
    .where('folders.deletedWith', 'is', null)})`;
  const mentionsMe = sql<SqlBool>`id in ${mentionsOf(access)}`;
  const actor = db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', event<string>('actorId'));
  return eventsBefore(access, place)
    .selectAll()
    .select([
      sql<SqlBool>`(${granted} or ${shared})`.as('witnessed'),
      mentionsMe.as('mentionsMe'),
      actor.as('actorName'),
    ])
    .where((eb) => eb.or([granted, mentionsMe, shared]))
    .orderBy('id', 'desc');
}

/** `end` is the time at which the stretch ends, unless it takes in all that is left. */
async function chooseStretch(access: Access, place: Place | null, sifted: number) {
  const visible = visibleEvents(access, place);
  // Most users find a page in the first stretch, and are spared the question.
  if (sifted === 1 && (await reachesLittle(access))) {
    return { query: visible.where('id', 'in', eventsInReach(access)) };
  }
  const { orgId } = access.user;
  const oldest = eventsBefore(access, place).where('orgId', '=', orgId).select('createdAt');
  const end = (await oldest.offset(eventsPerStretch).limit(1).executeTakeFirst())?.createdAt;
  return { query: visible.where('orgId', '=', orgId).where('createdAt', '>=', end ?? 0), end };
}

async function readStretch(access: Access, place: Place | null, limit: number, sifted: number) {
  const { query, end } = await chooseStretch(access, place, sifted);
  const rows = await query.limit(limit).execute();
  const idsIn = (column: 'fileId' | 'folderId') => rows.flatMap((row) => row[column] ?? []);
  const files = (await heldFiles(access, idsIn('fileId'))).map(({ row }) => row);
  const folders = await loadFolders(access, idsIn('folderId'));
  const open = new Map<string | null, string>(
    [...files, ...folders].map(({ id, name }) => [id, name]),
  );
  const events = rows.map(
    ({ witnessed, path: _path, fileId, folderId, ...row }): ActivityEvent => ({
      ...row,
      actorName: row.actorName ?? '',
      fileId: open.has(fileId) ? fileId : null,
      folderId: open.has(folderId) ? folderId : null,
      summary: witnessed ? row.summary : (open.get(fileId) ?? ''),
      mentionsMe: Boolean(row.mentionsMe),
      createdAt: isoTime(row.createdAt),
    }),
  );
  return { events, onward: end === undefined ? null : { value: end, id: '' } };
}

export async function readFeed(
  context: Context,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<ActivityPage> {
  const events: ActivityEvent[] = [];
  let place: Place | null = readCursor(cursor, 'activity');
  let sifted = 0;
  do {
    const from: Place | null = place;
    const room = limit + 1 - events.length;
    const stretch = await readAs(context, actor, (access) =>
      readStretch(access, from, room, sifted),
    );
    events.push(...stretch.events);
    place = stretch.onward;
    sifted += 1;
    await yieldToOthers();
  } while (place && events.length <= limit);
  const last = events.length > limit && events[limit - 1];
  return {
    events: events.slice(0, limit),
    next: last ? cursorAt('activity', { value: Date.parse(last.createdAt), id: last.id }) : null,
  };
}
