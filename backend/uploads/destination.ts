import { Metadata } from '@tus/server';
import { z } from 'zod';
import { conflictChoices } from '../../contract/edit-kinds';
import { SatchelError } from '../../contract/errors';
import { id } from '../../contract/model';
import { bytesPerMb } from '../../contract/protocol';
import { requireFolder, type Access } from '../access/grants';
import { requireFile } from '../access/held-files';
import { storedName } from '../folders/naming';
import { refuseConflict, type Base } from '../versions/conflicts';

export type Destination = { folderId: string; name: string } | ({ fileId: string } & Base);

const metadata = z.union([
  z.object({
    fileId: id,
    baseVersion: z.coerce.number().int().min(1),
    onConflict: z.enum(conflictChoices).optional(),
    uploadId: id.optional(),
  }),
  // tus sends an empty value as none.
  z.object({ folderId: id, name: z.string().nullable(), uploadId: id.optional() }),
]);

function parseMetadata(header: string) {
  try {
    return metadata.parse(Metadata.parse(header));
  } catch {
    throw new SatchelError(
      'invalid_request',
      'Upload-Metadata needs folderId and name, or fileId and baseVersion, each in base64.',
    );
  }
}

export function readMetadata(header: string): { destination: Destination; clientId?: string } {
  const { uploadId: clientId, ...target } = parseMetadata(header);
  if ('fileId' in target) return { destination: target, clientId };
  return { destination: { ...target, name: storedName(target.name ?? '') }, clientId };
}

/** Run when an upload is created, and again when it ends. Gives the file it replaces, if any. */
export async function checkDestination(
  access: Access,
  destination: Destination,
  sizeBytes: number,
) {
  const target =
    'fileId' in destination
      ? { replaces: await requireFile(access, destination.fileId, 'edit'), ...destination }
      : { into: await requireFolder(access, destination.folderId, 'edit'), ...destination };
  if (sizeBytes > access.policy.maxUploadMb * bytesPerMb) {
    throw new SatchelError('file_too_large', 'File exceeds the size limit.');
  }
  if ('replaces' in target) refuseConflict(target.replaces, target);
  return target;
}
