import { z } from 'zod';
import { commentLength, maxCommentLength, maxMentions } from './comment-rule';
import { id, moment, permission, share, shareTerms } from './model';

const next = z.string().nullable();
export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(4096).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** A user, or with no `email` a group. */
export const colleague = z.object({ id, name: z.string(), email: z.string().nullable() });
export type Colleague = z.infer<typeof colleague>;

export const colleagueQuery = z.object({
  q: z.string().trim().max(255).default(''),
  only: z.literal('users').optional(),
  with: z.literal('me').optional().describe('Without it, the user who asks is left out'),
});
export type ColleagueQuery = z.infer<typeof colleagueQuery>;

export const newShare = z.object({
  recipientId: id.describe('A user or a group'),
  permission: shareTerms.shape.permission,
  allowDownload: z.boolean().default(false),
  expiresAt: shareTerms.shape.expiresAt.default(null),
});
export type NewShare = z.infer<typeof newShare>;

/** `GET /files/{id}/shares`: those in force, newest first. */
export const fileShares = z.object({
  shares: z.array(share.extend({ recipient: colleague })),
  links: z.array(z.object({ id, sharedBy: id, sharedByName: z.string(), expiresAt: moment })),
});
export type FileShares = z.infer<typeof fileShares>;

/** The address is given this once: the backend keeps only its digest. */
export const madeLink = z.object({ id, url: z.string(), expiresAt: moment });
export type MadeLink = z.infer<typeof madeLink>;

export const folderMember = z.object({
  folderId: id,
  userId: id.nullable(),
  groupId: id.nullable(),
  permission,
  colleague,
});
export type FolderMember = z.infer<typeof folderMember>;

export const newComment = z.object({
  id: id.optional().describe('Makes a repeated request harmless'),
  body: z
    .string()
    .trim()
    .refine(
      (body) => body !== '' && commentLength(body) <= maxCommentLength,
      `A comment has 1 to ${maxCommentLength} characters.`,
    ),
  mentions: z.array(id).max(maxMentions).default([]),
});
export type NewComment = z.infer<typeof newComment>;

export const comment = z.object({
  id,
  fileId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  mentions: z.array(id),
  mentionNames: z.array(z.string()),
  createdAt: moment,
});
export type Comment = z.infer<typeof comment>;

/** Newest first. */
export const commentPage = z.object({ comments: z.array(comment), next });
export type CommentPage = z.infer<typeof commentPage>;

export const activityEvent = z.object({
  id,
  orgId: id,
  actorId: id,
  actorName: z.string(),
  /** Both are null unless the user can open the item now. */
  fileId: id.nullable(),
  folderId: id.nullable(),
  kind: z.enum(['upload', 'newVersion', 'share', 'comment', 'rename', 'move', 'delete', 'restore']),
  /** The item's name at the time. Empty for a mention in a file that the user may not see. */
  summary: z.string(),
  mentionsMe: z.boolean(),
  createdAt: moment,
});
export type ActivityEvent = z.infer<typeof activityEvent>;

/** Newest first. */
export const activityPage = z.object({ events: z.array(activityEvent), next });
export type ActivityPage = z.infer<typeof activityPage>;
