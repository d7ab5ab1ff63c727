import { z } from 'zod';
import { maxDisplayNameLength, maxEmailLength, passwordLength } from './admin-rules';
import { colleague, pageQuery } from './collaboration';
import { compliance } from './devices';
import { id, permission, user } from './model';

export const listQuery = pageQuery.extend({
  q: z.string().max(255).default('').describe('Words that must all occur'),
});
export type ListQuery = z.infer<typeof listQuery>;

export const next = z.string().nullable();

export const account = user.extend({ disabled: z.boolean() });
export type Account = z.infer<typeof account>;

export const accountQuery = listQuery.extend({
  only: z.enum(['administrators', 'disabled']).optional(),
  groupId: id.optional(),
});
export type AccountQuery = z.infer<typeof accountQuery>;

export const newAccount = z.strictObject({
  email: z.string().max(maxEmailLength),
  displayName: z.string().max(maxDisplayNameLength).optional(),
  role: user.shape.role.optional(),
});
export type NewAccount = z.infer<typeof newAccount>;

export const accountPatch = newAccount.extend({ disabled: z.boolean() }).partial();
export type AccountPatch = z.infer<typeof accountPatch>;

/** Given this once: the backend keeps only its hash. */
export const madePassword = z.object({ password: z.string() });
export type MadePassword = z.infer<typeof madePassword>;

export const passwordChange = z.object({
  current: z.string().max(passwordLength.max),
  password: z.string().min(passwordLength.min).max(passwordLength.max),
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const group = z.object({ id, name: z.string(), memberCount: z.int() });
export type Group = z.infer<typeof group>;

export const groupQuery = listQuery.extend({ userId: id.optional() });
export type GroupQuery = z.infer<typeof groupQuery>;

export const companyFolder = z.object({ id, name: z.string(), memberCount: z.int() });
export type CompanyFolder = z.infer<typeof companyFolder>;

export const companyFolderQuery = listQuery.extend({
  parentId: id.optional().describe("Without it, the repositories' root folders"),
});
export type CompanyFolderQuery = z.infer<typeof companyFolderQuery>;

/** A grant made on a company folder itself. */
export const assignment = z.object({
  id: z.string(),
  folderId: id,
  /** The names from the repository down to the folder. */
  folderPath: z.array(z.string()),
  colleague,
  permission,
});
export type Assignment = z.infer<typeof assignment>;

export const assignmentQuery = listQuery.extend({
  folderId: id.optional(),
  principalId: id.optional().describe('A user or a group'),
});
export type AssignmentQuery = z.infer<typeof assignmentQuery>;

export const deviceQuery = listQuery.extend({ only: compliance.shape.compliance.optional() });
export type DeviceQuery = z.infer<typeof deviceQuery>;
