import type { OpenedFiles } from '../../contract/browsing';
import { requireFolder, type Access } from '../access/grants';
import { fileViews, requireFile } from '../access/held-files';
import type { Write } from '../db/transactions';

/** Skips files that are out of reach, as one opened offline may be by now. */
export async function markOpened(change: Write, access: Access, { opened }: OpenedFiles) {
  const userId = access.user.id;
  const files = await fileViews(
    access,
    opened.map(({ fileId }) => fileId),
  );
  const visible = new Set(files.map(({ id }) => id));
  for (const { fileId, at } of opened.filter((entry) => visible.has(entry.fileId))) {
    const openedAt = Math.min(Date.parse(at), change.now);
    await change.db
      .insertInto('openedFiles')
      .values({ userId, fileId, openedAt })
      .onConflict((conflict) =>
        conflict
          .columns(['fileId', 'userId'])
          .doUpdateSet({ openedAt })
          .where('openedFiles.openedAt', '<', openedAt),
      )
      .execute();
  }
  if (visible.size > 0) await change.log({ kind: 'views', subjectId: userId });
}

export async function setFavourite(
  { db, log }: Write,
  access: Access,
  { kind, id }: { kind: 'file' | 'folder'; id: string },
  favourite: boolean,
) {
  const userId = access.user.id;
  if (kind === 'file') {
    await requireFile(access, id);
    const mark = { userId, fileId: id };
    await db
      .deleteFrom('favouriteFiles')
      .where((eb) => eb.and(mark))
      .execute();
    if (favourite) await db.insertInto('favouriteFiles').values(mark).execute();
  } else {
    await requireFolder(access, id);
    const mark = { userId, folderId: id };
    await db
      .deleteFrom('favouriteFolders')
      .where((eb) => eb.and(mark))
      .execute();
    if (favourite) await db.insertInto('favouriteFolders').values(mark).execute();
  }
  await log({ kind: 'views', subjectId: userId });
}
