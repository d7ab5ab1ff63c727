import type { Listing } from '../../../contract/browsing';
import type { Folder } from '../../../contract/model';
import { sortKey } from '../../../contract/text-keys';
import type { FileCalls } from '../../api/file-calls';
import type { FolderContents, Sorting } from '../types';
import type { Catalog, HeldFolder } from './catalog';
import type { Lookup } from './lookup';
import { byName, type IndexedFile } from './shards';

const firstPageRows = 200;

const compare = <Key>(a: Key, b: Key) => (a < b ? -1 : a > b ? 1 : 0);
const fileOrders: Record<Sorting['field'], (a: IndexedFile, b: IndexedFile) => number> = {
  name: byName,
  date: (a, b) => compare(a.item.updatedAt, b.item.updatedAt) || compare(a.item.id, b.item.id),
  size: (a, b) => a.item.sizeBytes - b.item.sizeBytes || compare(a.item.id, b.item.id),
};

function sortedFolders(folders: Folder[], { field, descending }: Sorting): Folder[] {
  const sorted = folders
    .map((folder) => ({ folder, key: field === 'date' ? folder.updatedAt : sortKey(folder.name) }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.folder.id, b.folder.id))
    .map(({ folder }) => folder);
  return descending ? sorted.reverse() : sorted;
}

/** Folder listings from the index, in the backend's order. */
export function createListings(
  catalog: Catalog,
  lookup: Lookup,
  calls: Pick<FileCalls, 'listing'>,
) {
  /** The backend's first page of a large folder, shown until the index has all of it. */
  const firstPages = new Map<string, { sorting: Sorting; listing: Listing }>();
  const ancestry = new Map<string, Folder[]>();
  const sorted = new WeakMap<
    HeldFolder,
    { sorting: Sorting } & Pick<FolderContents, 'folders' | 'files'>
  >();
  const same = (a: Sorting, b: Sorting) => a.field === b.field && a.descending === b.descending;

  function rowsOf(held: HeldFolder, sorting: Sorting) {
    const known = sorted.get(held);
    if (known && same(known.sorting, sorting)) return known;
    const files = catalog.shards.filesIn(held.shards).sort(fileOrders[sorting.field]);
    if (sorting.descending) files.reverse();
    const rows = {
      sorting,
      folders: sortedFolders(held.subfolders, sorting),
      files: files.map(({ item }) => lookup.view(held.folder, item)),
    };
    sorted.set(held, rows);
    return rows;
  }

  /** A folder opened by its address has ancestors that the index never listed. */
  function pathOf(folder: Folder) {
    const path = lookup.ancestors(folder);
    const top = path[0] ?? folder;
    const above = ancestry.get(top.id) ?? [];
    return above.at(-1)?.id === top.parentId ? [...above, ...path] : path;
  }

  return {
    async folder(id: string, sorting: Sorting): Promise<FolderContents | null> {
      const held = await catalog.load(id);
      if (!held) return null;
      if (held.complete) firstPages.delete(id);
      const first = firstPages.get(id);
      const { folders, files } =
        first && same(first.sorting, sorting)
          ? {
              folders: first.listing.folders,
              files: first.listing.files.map((item) => lookup.view(held.folder, item)),
            }
          : rowsOf(held, sorting);
      return {
        folder: held.folder,
        path: pathOf(held.folder),
        folders,
        files,
        complete: held.complete,
      };
    },

    /** Adds a folder to the index. It never replaces one, as that is the sync's to do. */
    async fetch(id: string, sorting: Sorting) {
      const listing = await calls.listing(id, {
        sort: sorting.field,
        order: sorting.descending ? 'desc' : 'asc',
        limit: firstPageRows,
      });
      ancestry.set(id, listing.path);
      const more = listing.next !== null;
      if (more) firstPages.set(id, { sorting, listing });
      if (catalog.folders.has(id)) return;
      const { folder, folders, files, revision } = listing;
      catalog.applyDelta(
        {
          folder,
          folders,
          files: more ? [] : files,
          revision: more ? 0 : revision,
          more,
          reset: true,
          removedFileIds: [],
        },
        true,
      );
    },
  };
}
