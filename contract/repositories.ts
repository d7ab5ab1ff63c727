import { z } from 'zod';
import { serverErrorStatus, type ServerErrorCode } from './errors';
import { id, moment, repository } from './model';
import { limits } from './protocol';

const errorCode = z.enum(Object.keys(serverErrorStatus) as ServerErrorCode[]);
const typedName = z.string().max(4096);

/** Where an internal repository's files are, and the account that Satchel uses there. */
const connection = z.object({
  baseUrl: z
    .string()
    .max(2000)
    .describe('https://host/path for WebDAV; smb://host/share/path or \\\\host\\share for SMB'),
  needsVpn: z.boolean(),
  username: z.string().trim().max(256).describe('Empty for none. SMB also takes DOMAIN\\name'),
  password: z.string().max(1024),
});
const newConnection = connection.partial({ needsVpn: true, username: true, password: true });

/** A repository as an administrator sees it. The password never comes back. */
export const managedRepository = repository.extend({
  rootFolderId: id,
  /** Null, like `username`, for a cloud repository. */
  baseUrl: z.string().nullable(),
  username: z.string().nullable(),
  hasPassword: z.boolean(),
  /** When the whole source was last read. */
  scannedAt: moment.nullable(),
  /** What stopped the latest reading of it. */
  problem: errorCode.nullable(),
});
export type ManagedRepository = z.infer<typeof managedRepository>;

/** `GET /admin/repositories`, by name. The one that holds personal folders is left out. */
export const repositoryList = z.object({ repositories: z.array(managedRepository) });
export type RepositoryList = z.infer<typeof repositoryList>;

/** `POST /admin/repositories`. It connects to nothing, so a source may be added while it is down. */
export const newRepository = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cloud'), name: typedName }),
  newConnection.extend({ kind: z.literal('internal'), name: typedName }),
]);
export type NewRepository = z.infer<typeof newRepository>;

/**
 * `PATCH /admin/repositories/{id}`. Without `password` the stored one stays, unless `baseUrl`,
 * `needsVpn` or `username` changes: that is refused with `repository_password_needed`.
 */
export const repositoryPatch = connection.extend({ name: typedName }).partial();
export type RepositoryPatch = z.infer<typeof repositoryPatch>;

/** `POST /admin/repositories/test`. `repositoryId` lends its stored password, by the same rule. */
export const connectionTest = newConnection.extend({ repositoryId: id.optional() });
export type ConnectionTest = z.infer<typeof connectionTest>;

/** A failed test is an error whose code names the cause and whose message has the detail. */
export const connectionReport = z.object({ itemCount: z.int() });
export type ConnectionReport = z.infer<typeof connectionReport>;

/** `POST /sources/check`: compares these with their source, so that the next sync is current. */
export const sourceCheck = z.object({
  folderIds: z.array(id).max(limits.idsPerRequest),
  fileIds: z.array(id).max(limits.idsPerRequest),
});
export type SourceCheck = z.infer<typeof sourceCheck>;

/** What the user cannot see, or is not in an internal repository, is in no list. */
export const sourceReport = z.object({
  checked: z.array(id),
  /** Not reached in time: ask again. */
  pending: z.array(id),
  failed: z.array(z.object({ id, code: errorCode })),
});
export type SourceReport = z.infer<typeof sourceReport>;
