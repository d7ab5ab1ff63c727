import { editKindOf } from '../../contract/edit-kinds';
import type { EditingSession, SessionRequest } from '../../contract/editing';
import { SatchelError } from '../../contract/errors';
import type { Access, Actor } from '../access/grants';
import { requireAction, requireFile, type HeldFile } from '../access/held-files';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { requireContent } from '../files/inspect';
import { readAs, writeAs } from '../http/api';
import type { Documents } from './documents';

/** The client chooses the id, so that opening a session twice is harmless. */
export interface SessionKey {
  id: string;
  userId: string;
  fileId: string;
}

const findSession = (db: Db, key: SessionKey) =>
  db
    .selectFrom('editingSessions')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();

/** A session grants nothing: every use of it asks for the right to edit afresh. */
export async function requireSession(access: Access, key: SessionKey) {
  const file = await requireFile(access, key.fileId, 'edit');
  const session = await findSession(access.db, key);
  if (!session) throw notFound('editing session');
  return { file, session };
}

/** An editable copy is a new file in the folder. */
export function requireRoomForCopy(file: HeldFile, mimeType: string): void {
  if (editKindOf(mimeType) === 'copy') requireAction(file, 'upload');
}

export async function openSession(
  context: Context,
  documents: Documents,
  actor: Actor,
  key: SessionKey,
  request: SessionRequest,
): Promise<EditingSession> {
  const [file, known] = await readAs(context, actor, async (access) => {
    const held = await requireFile(access, key.fileId, 'edit');
    return [held, await findSession(access.db, key)] as const;
  });
  const { versionId, language } = known ?? request;
  const base = await requireContent(context, actor, key.fileId, versionId);
  requireRoomForCopy(file, base.mimeType);
  const document = await documents.read(key.userId, base, file.row.name, language);

  return writeAs(context, actor, async ({ db, now }, access) => {
    const target = { targetId: key.fileId, targetName: file.row.name, targetVersion: base.number };
    await requireFile(access, key.fileId, 'edit');
    const session = await db
      .insertInto('editingSessions')
      .values({ ...key, ...target, versionId: base.id, language, sequence: 0, touchedAt: now })
      .onConflict((twin) =>
        twin.columns(['fileId', 'userId', 'id']).doUpdateSet({ touchedAt: now }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (session.versionId !== (request.versionId ?? base.id)) {
      throw new SatchelError('already_exists', 'That session has another base version.');
    }
    return { versionId: base.id, baseVersion: base.number, sequence: session.sequence, document };
  });
}
