import { sql } from 'kysely';
import type { Overview } from '../../contract/browsing';
import { foldersHeld, type Access, type HeldFolder } from '../access/grants';
import { fileViews, heldFiles, sharesReceived } from '../access/held-files';
import { countUnseenMentions } from '../activity/mentions';
import { days } from '../durations';
import { loadFolders, outermostFolders, presentFolder } from '../folders/present';

const shortListLength = 50;
const newFor = days(14);

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

function inNameOrder(a: { sortKey: string }, b: { sortKey: string }) {
  return a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey);
}

async function recentFiles(access: Access) {
  const views: Overview['recent'] = [];
  // Files that are now out of reach must not push the others off the list.
  for (let skipped = 0; views.length < shortListLength; skipped += shortListLength) {
    const rows = await access.db
      .selectFrom('openedFiles')
      .select('fileId as id')
      .where('userId', '=', access.user.id)
      .orderBy('openedAt', 'desc')
      .orderBy('fileId')
      .limit(shortListLength)
      .offset(skipped)
      .execute();
    views.push(...(await fileViews(access, idsOf(rows))));
    if (rows.length < shortListLength) break;
  }
  return views.slice(0, shortListLength);
}

/** Added or changed by others since the user first signed in, and not opened since. */
async function newFiles(access: Access) {
  const { db, user, now } = access;
  const { firstSignInAt } = await db
    .selectFrom('users')
    .select('firstSignInAt')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const since = Math.max(firstSignInAt ?? now, now - newFor);
  const opened = db
    .selectFrom('openedFiles')
    .select('openedAt')
    .where('userId', '=', user.id)
    .where('fileId', '=', sql.ref<string>('files.id'))
    .where('openedAt', '>=', sql.ref<number>('files.updatedAt'));
  const unseen = db
    .selectFrom('files')
    .select(['id', 'updatedAt'])
    .where('deletedAt', 'is', null)
    .where('updatedAt', '>=', since)
    .where('updatedBy', '<>', user.id)
    .where((eb) => eb.not(eb.exists(opened)))
    .orderBy('updatedAt', 'desc')
    .limit(shortListLength);
  const touched = foldersHeld(access, 'view').where('folders.updatedAt', '>=', since);
  const rows = [
    ...(await unseen.where('folderId', 'in', touched).execute()),
    ...(await unseen.where('id', 'in', sharesReceived(access).select('fileId')).execute()),
  ].sort((a, b) => b.updatedAt - a.updatedAt);
  return (await fileViews(access, idsOf(rows))).slice(0, shortListLength);
}

async function favourites(access: Access) {
  const { db, user } = access;
  const fileIds = db.selectFrom('favouriteFiles').select('fileId as id');
  const folderIds = db.selectFrom('favouriteFolders').select('folderId as id');
  const files = await heldFiles(
    access,
    idsOf(await fileIds.where('userId', '=', user.id).execute()),
  );
  const folders = await loadFolders(
    access,
    idsOf(await folderIds.where('userId', '=', user.id).execute()),
  );
  return {
    favourites: files.sort((a, b) => inNameOrder(a.row, b.row)).map(({ view }) => view),
    favouriteFolders: folders.sort(inNameOrder).map((folder) => presentFolder(access, folder)),
  };
}

export async function readOverview(access: Access): Promise<Overview> {
  const { db, user } = access;
  const isHome = ({ id }: HeldFolder) => Number(id === user.homeFolderId);
  const roots = (await outermostFolders(access))
    .sort((a, b) => isHome(b) - isHome(a) || inNameOrder(a, b))
    .map((folder) => presentFolder(access, folder));
  const received = sharesReceived(access).select('fileId as id').orderBy('createdAt', 'desc');
  const shared = await fileViews(access, idsOf(await received.execute()));
  const reached = new Set([...roots, ...shared].map(({ repositoryId }) => repositoryId));
  const repositories = await db
    .selectFrom('repositories')
    .select(['id', 'orgId', 'name', 'kind', 'needsVpn'])
    .where('orgId', '=', user.orgId)
    .orderBy('personal', 'desc')
    .orderBy('name')
    .execute();
  return {
    user,
    repositories: repositories
      .filter(({ id }) => reached.has(id))
      .map((row) => ({ ...row, needsVpn: row.needsVpn === 1 })),
    roots,
    shared,
    recent: await recentFiles(access),
    new: await newFiles(access),
    unseenMentions: await countUnseenMentions(access),
    ...(await favourites(access)),
  };
}
