import type { FileItem, FileView, Folder } from '../../../contract/model';
import { viewIn, type Catalog, type HeldFolder } from './catalog';

export type Lookup = ReturnType<typeof createLookup>;

/** Finds files and folders wherever the index holds them. */
export function createLookup(catalog: Catalog) {
  function perGeneration<Value>(compute: () => Value): () => Value {
    let known: { generation: number; value: Value } | undefined;
    return () => {
      const generation = catalog.generation();
      if (known?.generation !== generation) known = { generation, value: compute() };
      return known.value;
    };
  }

  /** Files known outside any folder listing. */
  const looseFiles = perGeneration(() => {
    const { recent, favourites, shared, new: fresh } = catalog.overview();
    const views = [
      ...recent,
      ...favourites,
      ...fresh,
      ...shared,
      ...[...catalog.files.values()].map(({ view }) => view),
    ];
    return new Map(views.map((view) => [view.id, view]));
  });

  const knownFolders = perGeneration(() => {
    const { roots, favouriteFolders } = catalog.overview();
    const held = [...catalog.folders.values()];
    const all = [
      ...roots,
      ...favouriteFolders,
      ...held.flatMap(({ subfolders }) => subfolders),
      ...held.map(({ folder }) => folder),
    ];
    return new Map(all.map((folder) => [folder.id, folder]));
  });

  const itemsById = new WeakMap<HeldFolder, Map<string, FileItem>>();
  function itemIn(held: HeldFolder, id: string) {
    if (!catalog.isLoaded(held)) return undefined;
    if (!itemsById.has(held)) {
      itemsById.set(
        held,
        new Map(catalog.shards.filesIn(held.shards).map(({ item }) => [item.id, item])),
      );
    }
    return itemsById.get(held)?.get(id);
  }

  const views = new WeakMap<HeldFolder, FileView[]>();
  /** The files of a loaded folder, in no order and without their shares. */
  function viewsIn(held: HeldFolder) {
    if (!catalog.isLoaded(held)) return [];
    if (!views.has(held))
      views.set(
        held,
        catalog.shards.filesIn(held.shards).map(({ item }) => viewIn(held.folder, item)),
      );
    return views.get(held)!;
  }

  const view = (folder: Folder, item: FileItem) =>
    viewIn(folder, item, looseFiles().get(item.id)?.shares);

  /** Among the folders loaded so far. `likelyFolderId` spares the walk through the others. */
  function loadedFile(id: string, likelyFolderId = ''): FileView | undefined {
    const loose = looseFiles().get(id);
    if (loose) return loose;
    const likely = catalog.folders.get(likelyFolderId);
    for (const held of likely && itemIn(likely, id) ? [likely] : catalog.folders.values()) {
      const item = itemIn(held, id);
      if (item) return viewIn(held.folder, item);
    }
    return undefined;
  }

  function ancestors(folder: Folder): Folder[] {
    const path: Folder[] = [];
    let parent = knownFolders().get(folder.parentId ?? '');
    // Folders fetched at different moments of two moves can point at each other.
    while (parent && parent !== folder && !path.includes(parent)) {
      path.unshift(parent);
      parent = knownFolders().get(parent.parentId ?? '');
    }
    return path;
  }

  return {
    perGeneration,
    looseFiles,
    knownFolders,
    view,
    viewsIn,
    loadedFile,
    ancestors,

    async file(id: string) {
      if (!loadedFile(id)) await catalog.loadAll();
      return loadedFile(id);
    },

    /** `roots` and every folder that the index knows below them, held or not. */
    tree(
      roots: Iterable<string>,
      subfoldersOf = (id: string) => catalog.folders.get(id)?.subfolders,
    ) {
      const ids = new Set(roots);
      for (const id of ids) subfoldersOf(id)?.forEach((subfolder) => ids.add(subfolder.id));
      return ids;
    },
  };
}
