import { z } from 'zod';
import { policyRanges } from './admin-rules';
import { languages } from './protocol';

export const id = z.uuid();
export const moment = z.iso.datetime({ offset: true });

export const permission = z.enum(['view', 'edit', 'owner']);
export type Permission = z.infer<typeof permission>;

export const organisation = z.object({ id, code: z.string(), name: z.string() });
export type Organisation = z.infer<typeof organisation>;

export const user = z.object({
  id,
  orgId: id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['member', 'admin']),
  locale: z.enum(languages),
  homeFolderId: id,
});
export type User = z.infer<typeof user>;

const between = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);

export const policy = z.object({
  id,
  allowOffline: z.boolean(),
  offlineMaxDays: between(policyRanges.offlineMaxDays),
  allowOpenIn: z.boolean(),
  allowPrint: z.boolean(),
  allowCopy: z.boolean(),
  allowScreenshot: z.boolean(),
  allowExternalLinks: z.boolean(),
  maxUploadMb: between(policyRanges.maxUploadMb),
  passcodeRequired: z.boolean(),
  wipeAfterFailedUnlocks: between(policyRanges.wipeAfterFailedUnlocks),
});
export type Policy = z.infer<typeof policy>;

export const repository = z.object({
  id,
  orgId: id,
  name: z.string(),
  kind: z.enum(['cloud', 'internal']),
  needsVpn: z.boolean(),
});

/** A folder as one user sees it. `parentId` is null where that user can see no parent. */
export const folder = z.object({
  id,
  repositoryId: id,
  parentId: id.nullable(),
  name: z.string(),
  ownerId: id,
  updatedAt: moment,
  /** Files and folders directly inside. */
  itemCount: z.int(),
  /** In an internal repository, and not yet listed at its source: it is not known to be empty. */
  unread: z.literal(true).optional(),
  grant: permission,
});
export type Folder = z.infer<typeof folder>;

export const fileItem = z.object({
  id,
  folderId: id,
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  currentVersionId: id,
  /** The number of the current version. */
  version: z.int(),
  tags: z.array(z.string()),
  createdBy: id,
  updatedAt: moment,
  deleted: z.boolean(),
});
export type FileItem = z.infer<typeof fileItem>;

export const shareTerms = z.object({
  permission: z.enum(['view', 'edit']),
  allowDownload: z.boolean(),
  expiresAt: moment.nullable(),
});
export type ShareTerms = z.infer<typeof shareTerms>;

export const share = shareTerms.extend({
  id,
  fileId: id,
  sharedBy: id,
  recipientId: id,
  revoked: z.boolean(),
});
export type Share = z.infer<typeof share>;

/** A file outside a folder listing, with what the user holds on it. */
export const fileView = fileItem.extend({
  repositoryId: id,
  /** Null, like `grant`, when the user reaches the file by a share alone. */
  folderName: z.string().nullable(),
  grant: permission.nullable(),
  shares: z.array(shareTerms),
});
export type FileView = z.infer<typeof fileView>;
