import type { Access } from '../access/grants';
import { heldFiles, loadVersions, requireAction, type HeldFile } from '../access/held-files';
import { notFound } from '../access/refusals';
import type { FileVersionRow } from '../db/schema';
import { isStored } from '../repositories/content';

export type KeptVersion = FileVersionRow & { mimeType: string };
export type KeepableVersion = KeptVersion & { file: HeldFile };

/** The current versions of those files that the user may keep offline. */
export async function keepableVersions(
  access: Access,
  fileIds: string[],
): Promise<KeepableVersion[]> {
  const files = (await heldFiles(access, fileIds)).filter(({ actions }) => actions.offline);
  const versions = await loadVersions(
    access.db,
    files.map(({ row }) => row.currentVersionId),
  );
  return files.map((file) => ({
    ...versions.get(file.row.currentVersionId)!,
    mimeType: file.row.mimeType,
    file,
  }));
}

/** A version for each item, in order. Throws unless the user may keep them all. */
export async function requireKeptVersions(
  access: Access,
  items: { fileId: string; versionId: string }[],
): Promise<KeptVersion[]> {
  const held = await heldFiles(
    access,
    items.map(({ fileId }) => fileId),
  );
  const files = new Map(held.map((file) => [file.row.id, file]));
  const versions = await loadVersions(
    access.db,
    items.map(({ versionId }) => versionId),
  );
  return items.map(({ fileId, versionId }) => {
    const [file, version] = [files.get(fileId), versions.get(versionId)];
    if (!file) throw notFound('file');
    requireAction(file, 'offline');
    if (version?.fileId !== fileId || !isStored(version)) throw notFound('version');
    return { ...version, mimeType: file.row.mimeType };
  });
}
