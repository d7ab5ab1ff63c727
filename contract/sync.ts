import { z } from 'zod';
import { serverErrorStatus, type ServerErrorCode } from './errors';
import { fileItem, fileView, folder, id, policy } from './model';
import type { Part } from './parts';
import { limits } from './protocol';

const logPosition = z.int().min(0);
const some = <Item extends z.ZodType>(item: Item) => z.array(item).max(limits.idsPerRequest);

/** `GET /changes?cursor=`: what to ask `/sync` about. It holds ids only, never a name. */
export const changes = z.object({
  cursor: logPosition,
  policy,
  /** Access may have changed, too much changed to list, or the cursor is 0 or unknown. */
  everything: z.boolean(),
  /** Visible folders whose own entry or listing changed, a subfolder's item count included. */
  folderIds: z.array(id),
  /** Files that changed, left a visible folder, or had a share to this user made or ended. */
  fileIds: z.array(id),
  /** `GET /overview` may now answer differently. */
  overview: z.boolean(),
});
export type Changes = z.infer<typeof changes>;

/** `POST /sync`. Revision 0 asks for a whole listing. */
export const syncRequest = z.object({
  folders: some(z.object({ id, revision: logPosition })),
  fileIds: some(id),
});
export type SyncRequest = z.infer<typeof syncRequest>;

export const folderDelta = z.object({
  folder,
  /** Where to ask from next time. */
  revision: logPosition,
  /** The reply was full: ask again from `revision`. */
  more: z.boolean(),
  /** Forget what was held before: the revision asked for was 0 or is unknown. */
  reset: z.boolean(),
  /** Added or changed. */
  files: z.array(fileItem),
  /** Every subfolder, changed or not, since their grants change without a log entry. */
  folders: z.array(folder),
  removedFileIds: z.array(id),
});
export type FolderDelta = z.infer<typeof folderDelta>;

/** One snapshot. A folder or file that was asked for and is absent is gone for this user. */
export const syncReply = z.object({ folders: z.array(folderDelta), files: z.array(fileView) });
export type SyncReply = z.infer<typeof syncReply>;

const part = z.string().max(128) as z.ZodType<Part, Part>;
const errorCode = z.enum(Object.keys(serverErrorStatus) as ServerErrorCode[]);

/** `POST /offline/plan`. */
export const planRequest = z.object({ fileIds: some(id) });

export const plannedPart = z.object({
  part,
  sizeBytes: z.int(),
  mimeType: z.string(),
  /** SHA-256 in hex. In quotes it is also the part's ETag. */
  checksum: z.string(),
});
export type PlannedPart = z.infer<typeof plannedPart>;

/** All that viewing a file's current version needs on this device's platform. */
export const filePlan = z.object({
  fileId: id,
  versionId: id,
  parts: z.array(plannedPart),
  /** Parts that cannot be made, so that the cause can be shown offline too. */
  refusals: z.array(z.object({ part, code: errorCode })),
  /** Parts are still being made: ask again. */
  pending: z.boolean(),
});
export type FilePlan = z.infer<typeof filePlan>;

/** A file that the user may not keep offline is absent. */
export const plans = z.object({ files: z.array(filePlan) });
export type Plans = z.infer<typeof plans>;

/** `POST /offline/bundle` answers with these parts' bytes end to end, or refuses them all. */
export const bundleRequest = z.object({
  items: some(z.object({ fileId: id, versionId: id, part })),
});
export type BundleRequest = z.infer<typeof bundleRequest>;
