import type { DeletedItems } from '../../contract/browsing';
import { foldersHeld, grantAt, type Access } from '../access/grants';
import { heldFiles } from '../access/held-files';
import { isoTime } from '../db/schema';
import { restorableSince } from '../durations';
import { presentFolder } from '../folders/present';
import { beyond, cursorAt, readCursor } from '../http/page-cursor';
import { leftoverPrefix } from '../repositories/sources/names';

const pageLength = 200;

/** What lies in a deleted folder is not listed: it comes back with the folder. */
export async function readDeleted(access: Access, cursor?: string): Promise<DeletedItems> {
  const { db, user, now } = access;
  const after = readCursor(cursor, 'deleted');
  const deletedIn = (table: 'files' | 'folders') =>
    db
      .selectFrom(table)
      .select((eb) => ['id', eb.ref('deletedAt').$notNull().as('value')])
      .where('orgId', '=', user.orgId)
      .where('deletedAt', '>', restorableSince(now))
      // What was deleted at a source itself cannot be brought back.
      .where((eb) =>
        eb('sourceName', 'is', null).or('sourceName', 'like', `${leftoverPrefix('deleted')}%`),
      )
      .where(beyond(after, 'deletedAt', 'desc'))
      .where(table === 'files' ? 'folderId' : 'parentId', 'in', foldersHeld(access, 'edit'));
  const rows = await deletedIn('files')
    .unionAll(deletedIn('folders'))
    .orderBy('value', 'desc')
    .orderBy('id', 'desc')
    .limit(pageLength + 1)
    .execute();
  const ids = rows.slice(0, pageLength).map(({ id }) => id);
  const last = rows.length > pageLength && rows[pageLength - 1];

  const files = await heldFiles(access, ids, 'deleted');
  const folders = await db
    .selectFrom('folders')
    .selectAll()
    .where('id', 'in', ['', ...ids])
    .orderBy('deletedAt', 'desc')
    .execute();
  return {
    files: files.map(({ row, view }) => ({ ...view, deletedAt: isoTime(row.deletedAt ?? now) })),
    folders: folders.map((row) => ({
      ...presentFolder(access, { ...row, grant: grantAt(access, row.path) ?? 'edit' }),
      deletedAt: isoTime(row.deletedAt ?? now),
    })),
    next: last ? cursorAt('deleted', last) : null,
  };
}
