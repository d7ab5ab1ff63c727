import { randomUUID } from 'node:crypto';
import type { FileShares, NewShare } from '../../contract/collaboration';
import { SatchelError } from '../../contract/errors';
import type { Share } from '../../contract/model';
import type { Access } from '../access/grants';
import { heldFiles, requireAction, requireFile, type HeldFile } from '../access/held-files';
import { notFound } from '../access/refusals';
import { recordActivity } from '../changes/activity';
import { flag, isoTime, type Db, type StoredShare } from '../db/schema';
import type { Write } from '../db/transactions';
import { presentShareTerms } from '../files/present';
import { loadColleagues } from './colleagues';
import { linkPrefix } from './end-links';

// A later one has a year of five digits, which the API's format cannot hold.
const latestMoment = Date.parse('9999-12-31T23:59:59Z');

function presentShare(row: StoredShare): Share {
  const { id, fileId, sharedBy, recipientId } = row;
  return { id, fileId, sharedBy, recipientId, ...presentShareTerms(row), revoked: false };
}

export function sharesInForce(db: Db, now: number) {
  return db
    .selectFrom('shares')
    .where('revoked', '=', 0)
    .where((eb) => eb.or([eb('expiresAt', 'is', null), eb('expiresAt', '>', now)]));
}

/** Checks neither the user's right to share `file` nor the recipient. */
export async function addShare(
  change: Write,
  { user }: Access,
  { row: file }: HeldFile,
  terms: NewShare,
): Promise<Share> {
  const expiresAt =
    terms.expiresAt === null ? null : Math.min(Date.parse(terms.expiresAt), latestMoment);
  if (expiresAt !== null && expiresAt <= change.now) {
    throw new SatchelError('invalid_request', 'expiresAt is in the past.');
  }
  const fileId = file.id;
  const row: StoredShare = {
    ...terms,
    id: randomUUID(),
    fileId,
    sharedBy: user.id,
    allowDownload: flag(terms.allowDownload),
    expiresAt,
    revoked: 0,
    createdAt: change.now,
  };
  await change.db.insertInto('shares').values(row).execute();
  await change.log({ kind: 'share', fileId, subjectId: row.recipientId });
  await recordActivity(change, { kind: 'share', actorId: user.id, fileId, summary: file.name });
  return presentShare(row);
}

/** Open to the share's maker, and to whoever could share the file now. */
export async function revokeShare(change: Write, access: Access, shareId: string) {
  const { db } = change;
  const row = await db
    .selectFrom('shares')
    .selectAll()
    .where('id', '=', shareId)
    .executeTakeFirst();
  if (!row) throw notFound('share');
  if (row.sharedBy !== access.user.id) {
    const [file] = await heldFiles(access, [row.fileId]);
    if (!file) throw notFound('share');
    requireAction(file, 'share');
  }
  await db.updateTable('shares').set({ revoked: 1 }).where('id', '=', shareId).execute();
  await change.log({ kind: 'share', fileId: row.fileId, subjectId: row.recipientId });
}

export async function listShares(access: Access, fileId: string): Promise<FileShares> {
  const { db, now, user } = access;
  await requireFile(access, fileId, 'share');
  const rows = await sharesInForce(db, now)
    .innerJoin('users', 'users.id', 'shares.sharedBy')
    .selectAll('shares')
    .select('displayName as sharedByName')
    .where('fileId', '=', fileId)
    .orderBy('createdAt', 'desc')
    .execute();
  const recipientIds = rows.map(({ recipientId }) => recipientId);
  const recipients = await loadColleagues(db, user.orgId, recipientIds);
  return {
    shares: rows.flatMap((row) => {
      const recipient = recipients.get(row.recipientId);
      return recipient ? { ...presentShare(row), recipient } : [];
    }),
    links: rows.flatMap(({ id, recipientId, sharedBy, sharedByName, expiresAt }) =>
      recipientId.startsWith(linkPrefix) && expiresAt !== null
        ? { id, sharedBy, sharedByName, expiresAt: isoTime(expiresAt) }
        : [],
    ),
  };
}
