import type { FileItem, ShareTerms } from '../../contract/model';
import { isoTime, isoTimeOrNull, type FileRow, type StoredShare } from '../db/schema';

export const fileItemColumns = [
  'id',
  'folderId',
  'name',
  'mimeType',
  'sizeBytes',
  'currentVersionId',
  'version',
  'tags',
  'createdBy',
  'updatedAt',
  'deletedAt',
] as const;

export function presentFile(row: Pick<FileRow, (typeof fileItemColumns)[number]>): FileItem {
  return {
    id: row.id,
    folderId: row.folderId,
    name: row.name,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    currentVersionId: row.currentVersionId,
    version: row.version,
    tags: JSON.parse(row.tags),
    createdBy: row.createdBy,
    updatedAt: isoTime(row.updatedAt),
    deleted: row.deletedAt !== null,
  };
}

export function presentShareTerms(row: StoredShare): ShareTerms {
  return {
    permission: row.permission,
    allowDownload: row.allowDownload === 1,
    expiresAt: isoTimeOrNull(row.expiresAt),
  };
}
