import { z } from 'zod';
import { fileKinds } from './file-kinds';
import { fileItem, fileView, folder, id, moment, repository, user } from './model';
import { limits, sortFields } from './protocol';
import { minQueryLength } from './text-keys';

const pageCursor = z.string().max(4096).optional();

/** `GET /folders/{id}`. Folders come first, by name unless `sort` is date. Ties go by id. */
export const listingQuery = z.object({
  sort: z.enum(sortFields).default('name'),
  order: z.enum(['asc', 'desc']).default('asc'),
  limit: z.coerce.number().int().min(1).max(limits.listingPage).default(200),
  cursor: pageCursor,
  /** In an internal repository the first page is checked at the source, unless this is `skip`. */
  source: z.enum(['check', 'skip']).optional(),
});
export type ListingQuery = z.infer<typeof listingQuery>;

export const listing = z.object({
  folder,
  folders: z.array(folder),
  files: z.array(fileItem),
  next: z.string().nullable(),
  /** The ancestors that the user may see, outermost first. */
  path: z.array(folder),
  /** A place in the change log from which `/sync` can carry this listing on. */
  revision: z.int(),
});
export type Listing = z.infer<typeof listing>;

/** `GET /search`. Hits come in the natural order of their names. */
export const searchQuery = z.object({
  q: z.string().trim().min(minQueryLength).max(255),
  kind: z.enum(fileKinds).optional(),
  repositoryId: id.optional(),
  /** This folder and all below it. */
  folderId: id.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: pageCursor,
});
export type SearchQuery = z.infer<typeof searchQuery>;

export const searchResult = z.object({ files: z.array(fileView), next: z.string().nullable() });
export type SearchResult = z.infer<typeof searchResult>;

/** `GET /overview`: all that Home shows. `recent` and `new` hold at most 50 files, newest first. */
export const overview = z.object({
  user,
  repositories: z.array(repository),
  /** The user's outermost folders, the personal one first. */
  roots: z.array(folder),
  recent: z.array(fileView),
  favourites: z.array(fileView),
  favouriteFolders: z.array(folder),
  shared: z.array(fileView),
  new: z.array(fileView),
  unseenMentions: z.int(),
});
export type Overview = z.infer<typeof overview>;

/** `POST /recent`. A device reports what it opened offline once it is back. */
export const openedFiles = z.object({
  opened: z.array(z.object({ fileId: id, at: moment })).max(limits.idsPerRequest),
});
export type OpenedFiles = z.infer<typeof openedFiles>;

const typedName = z.string().max(4096);

export const newFolder = z.object({ parentId: id, name: typedName });
export const folderPatch = z.object({ name: typedName, parentId: id }).partial();
export type FolderPatch = z.infer<typeof folderPatch>;

export const filePatch = z
  .object({
    name: typedName,
    folderId: id,
    tags: z.array(z.string().trim().min(1).max(64)).max(32),
  })
  .partial();
export type FilePatch = z.infer<typeof filePatch>;

/** `GET /deleted`: what the user may restore, last deleted first. */
export const deletedItems = z.object({
  files: z.array(fileView.extend({ deletedAt: moment })),
  folders: z.array(folder.extend({ deletedAt: moment })),
  next: z.string().nullable(),
});
export type DeletedItems = z.infer<typeof deletedItems>;
