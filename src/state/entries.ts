import type { FileView, Folder } from '../../contract/model';
import type { Item } from '../container/types';

/** What a row of a list stands for. */
export type Entry = FileView | Folder;

export const isFile = (entry: Entry): entry is FileView => 'mimeType' in entry;
export const itemOf = (entry: Entry): Item => ({
  kind: isFile(entry) ? 'file' : 'folder',
  id: entry.id,
});
export const parentOf = (entry: Entry) => (isFile(entry) ? entry.folderId : entry.parentId);
