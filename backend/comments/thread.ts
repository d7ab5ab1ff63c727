import { randomUUID } from 'node:crypto';
import type { Comment, CommentPage, NewComment, PageQuery } from '../../contract/collaboration';
import { SatchelError } from '../../contract/errors';
import type { Access } from '../access/grants';
import { requireFile } from '../access/held-files';
import { notFound } from '../access/refusals';
import { noteMention } from '../activity/mentions';
import { recordActivity } from '../changes/activity';
import { isoTime, type Tables } from '../db/schema';
import type { Write } from '../db/transactions';
import { beyond, cursorAt, readCursor } from '../http/page-cursor';
import { loadColleagues } from '../sharing/colleagues';

async function present({ db, user }: Access, rows: Tables['comments'][]): Promise<Comment[]> {
  const parsed = rows.map((row) => ({ ...row, mentions: JSON.parse(row.mentions) as string[] }));
  const ids = parsed.flatMap(({ authorId, mentions }) => [authorId, ...mentions]);
  const people = await loadColleagues(db, user.orgId, ids);
  const nameOf = (id: string) => people.get(id)?.name ?? '';
  return parsed.map((row) => ({
    ...row,
    authorName: nameOf(row.authorId),
    mentionNames: row.mentions.map(nameOf),
    createdAt: isoTime(row.createdAt),
  }));
}

export async function readThread(
  access: Access,
  fileId: string,
  { cursor, limit }: PageQuery,
): Promise<CommentPage> {
  await requireFile(access, fileId);
  const rows = await access.db
    .selectFrom('comments')
    .selectAll()
    .where('fileId', '=', fileId)
    .where(beyond(readCursor(cursor, 'comments'), 'createdAt', 'desc'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit && rows[limit - 1];
  return {
    comments: await present(access, rows.slice(0, limit)),
    next: last ? cursorAt('comments', { value: last.createdAt, id: last.id }) : null,
  };
}

async function insertComment(change: Write, access: Access, fileId: string, typed: NewComment) {
  const { db, orgId, now } = change;
  const { row: file } = await requireFile(access, fileId);
  const authorId = access.user.id;
  const { id = randomUUID() } = typed;
  const earlier = await db.selectFrom('comments').selectAll().where('id', '=', id).execute();
  if (earlier.some((row) => row.authorId !== authorId || row.fileId !== fileId)) {
    throw new SatchelError('already_exists', 'That id belongs to another comment.');
  }
  if (earlier.length > 0) return earlier;

  const mentions = [...new Set(typed.mentions)];
  const mentioned = await loadColleagues(db, orgId, mentions);
  if (mentions.some((userId) => !mentioned.get(userId)?.email)) throw notFound('user to mention');
  const body = typed.body.toWellFormed();
  const row = { id, fileId, authorId, body, mentions: JSON.stringify(mentions), createdAt: now };
  await db.insertInto('comments').values(row).execute();
  // So that devices with this thread open hear of it.
  await change.log({ kind: 'file', folderId: file.folderId, fileId });
  const event = { kind: 'comment', actorId: authorId, fileId, summary: file.name } as const;
  const eventId = await recordActivity(change, event);
  for (const userId of mentions) {
    if (userId !== authorId) await noteMention(change, eventId, userId);
  }
  return [row];
}

export async function addComment(change: Write, access: Access, fileId: string, typed: NewComment) {
  const [added] = await present(access, await insertComment(change, access, fileId, typed));
  return added as Comment;
}
