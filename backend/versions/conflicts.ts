import type { ConflictChoice } from '../../contract/edit-kinds';
import { SatchelError } from '../../contract/errors';
import { withSuffix, withoutForbidden } from '../../contract/names';
import { loadVersions, type HeldFile } from '../access/held-files';
import type { FileRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { addFile, addVersion, type Content } from '../files/records';

export interface Base {
  baseVersion: number;
  onConflict?: ConflictChoice;
}

export function refuseConflict({ row }: HeldFile, { baseVersion, onConflict }: Base): void {
  // After a restore from a backup, a base can be later than the file.
  if (baseVersion === row.version || onConflict) return;
  throw new SatchelError('version_conflict', `The file is now at version ${row.version}.`);
}

/** Gives the file that got the content, as it was just then. */
export async function saveOver(
  change: Write,
  file: HeldFile,
  base: Base,
  authorId: string,
  content: Content,
): Promise<FileRow> {
  refuseConflict(file, base);
  const { row } = file;
  const keepsBoth = row.version !== base.baseVersion && base.onConflict === 'keepBoth';
  if (keepsBoth && file.actions.upload) {
    const name = withSuffix(withoutForbidden(row.name), 'conflict', 'file');
    return addFile(change, { folderId: row.folderId, name, createdBy: authorId }, content);
  }
  const saved = await addVersion(change, row, authorId, content);
  if (keepsBoth) {
    // A share adds no file anywhere, so both stay in this one, with the other's on top.
    const [theirs] = (await loadVersions(change.db, [row.currentVersionId])).values();
    await addVersion(change, saved, authorId, { ...theirs!, mimeType: row.mimeType }, 'restore');
  }
  return saved;
}
