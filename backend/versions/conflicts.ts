import type { ConflictChoice } from '../../contract/edit-kinds';
import { SatchelError } from '../../contract/errors';
import { withSuffix } from '../../contract/names';
import type { FileRow } from '../db/schema';
import type { Write } from '../db/transactions';
import { addFile, addVersion, type Content } from '../files/records';

export interface Base {
  baseVersion: number;
  onConflict?: ConflictChoice;
}

export function refuseConflict({ version }: FileRow, { baseVersion, onConflict }: Base): void {
  if (version === baseVersion || onConflict) return;
  throw new SatchelError('version_conflict', `The file is now at version ${version}.`);
}

/**
 * Gives the file that got the content. A conflict copy lies beside the original even if its author
 * has only a share: anywhere else it would outlive the share.
 */
export function saveOver(
  change: Write,
  file: FileRow,
  base: Base,
  authorId: string,
  content: Content,
): Promise<FileRow> {
  refuseConflict(file, base);
  if (file.version === base.baseVersion || base.onConflict === 'overwrite') {
    return addVersion(change, file, authorId, content);
  }
  const name = withSuffix(file.name, 'conflict', 'file');
  return addFile(change, { folderId: file.folderId, name, createdBy: authorId }, content);
}
