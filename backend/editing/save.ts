import { createHash } from 'node:crypto';
import { editKindOf } from '../../contract/edit-kinds';
import type { SaveRequest, Saved } from '../../contract/editing';
import { SatchelError } from '../../contract/errors';
import { withoutForbidden } from '../../contract/names';
import { bytesPerMb } from '../../contract/protocol';
import type { Access, Actor } from '../access/grants';
import { heldFiles } from '../access/held-files';
import type { Context } from '../context';
import type { EditingSessionRow } from '../db/schema';
import { inspectBlob, requireContent } from '../files/inspect';
import { addFile } from '../files/records';
import { readAs, writeAs } from '../http/api';
import { withNewBlob } from '../storage/new-blob';
import { refuseConflict, saveOver } from '../versions/conflicts';
import { nameOfCopy, type Documents } from './documents';
import { requireRoomForCopy, requireSession, type SessionKey } from './sessions';

type Target = Pick<EditingSessionRow, 'targetId' | 'targetName' | 'targetVersion'>;

const savedAs = ({ targetId, targetName, targetVersion }: Target): Saved => ({
  fileId: targetId,
  name: targetName,
  version: targetVersion,
});

/**
 * Applies the edits to the session's base. The session remembers what it last wrote, so its next
 * save is no conflict, and a repeated or overtaken one changes nothing.
 */
export async function saveEdits(
  context: Context,
  documents: Documents,
  actor: Actor,
  key: SessionKey,
  { sequence, onConflict, ...edits }: SaveRequest,
): Promise<Saved> {
  const { user, policy } = actor;
  const savedDigest = createHash('sha256').update(JSON.stringify(edits)).digest('hex');

  /** Run before the slow work, and again in the transaction that records it. */
  async function assess(access: Access) {
    const { file, session } = await requireSession(access, key);
    const done = sequence < session.sequence || savedDigest === session.savedDigest;
    // After "keep both" the session goes on in the copy, unless that is gone.
    const [written] = await heldFiles(access, [session.targetId]);
    const [target, baseVersion] = written?.actions.edit
      ? [written, session.targetVersion]
      : [file, 0];
    return { file, session, done, target, base: { baseVersion, onConflict } };
  }

  const before = await readAs(context, actor, assess);
  if (before.done) return savedAs(before.session);
  const { versionId, language } = before.session;
  const original = await requireContent(context, actor, key.fileId, versionId);
  const converts = editKindOf(original.mimeType) === 'copy';
  if (!converts) refuseConflict(before.target, before.base);
  const name = converts
    ? nameOfCopy(withoutForbidden(before.file.row.name), original.mimeType)
    : before.target.row.name;

  return withNewBlob(context, async (storageKey, keep) => {
    const changes = { edits, language, author: user.displayName, now: context.now() };
    const sizeBytes = await documents.edit(user.id, original, changes, (bytes) =>
      context.blobs.append(storageKey, 0, bytes),
    );
    if (sizeBytes > policy.maxUploadMb * bytesPerMb) {
      throw new SatchelError('file_too_large', 'File exceeds the size limit.');
    }
    const content = await inspectBlob(context, { storageKey, sizeBytes }, name);
    const outcome = await writeAs(context, actor, async (change, access) => {
      const { file, session, done, target, base } = await assess(access);
      if (done) return { target: session, isNew: false };
      requireRoomForCopy(file, original.mimeType);
      const row = await (converts
        ? addFile(change, { folderId: file.row.folderId, name, createdBy: user.id }, content)
        : saveOver(change, target, base, user.id, content));
      const written = { targetId: row.id, targetName: row.name, targetVersion: row.version };
      await change.db
        .updateTable('editingSessions')
        .set({ ...written, sequence, savedDigest, touchedAt: change.now })
        .where((eb) => eb.and(key))
        .execute();
      await keep(change.db);
      return { target: written, isNew: true };
    });
    if (outcome.isNew) context.events.emit('versionAdded', content);
    return savedAs(outcome.target);
  });
}
