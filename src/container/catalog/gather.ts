import type { FileView } from '../../../contract/model';
import { limits } from '../../../contract/protocol';
import type { FolderDelta } from '../../../contract/sync';
import type { FileCalls } from '../../api/file-calls';
import { inGroups } from '../tasks';
import type { Catalog } from './catalog';

function merged(earlier: FolderDelta | null | undefined, later: FolderDelta): FolderDelta {
  if (!earlier || later.reset) return later;
  const newer = new Set([...later.removedFileIds, ...later.files.map(({ id }) => id)]);
  return {
    ...later,
    reset: earlier.reset,
    files: [...earlier.files.filter(({ id }) => !newer.has(id)), ...later.files],
    removedFileIds: [...earlier.removedFileIds, ...later.removedFileIds],
  };
}

export type Gathering = ReturnType<typeof createGathering>;

/**
 * Answers from the backend, kept aside until all have come. A sync that is cut therefore changes
 * nothing, and a file that moved is never missing from both of its folders.
 */
export function createGathering(catalog: Catalog, calls: Pick<FileCalls, 'sync'>) {
  /** Null for what is gone. */
  const folders = new Map<string, FolderDelta | null>();
  const files = new Map<string, FileView | null>();
  const askedFrom = new Map<string, number>();

  function revisionOf(id: string) {
    if (!askedFrom.has(id)) askedFrom.set(id, catalog.folders.get(id)?.revision ?? 0);
    return folders.get(id)?.revision ?? askedFrom.get(id)!;
  }

  return {
    folders,
    files,

    async ask(folderIds: string[], fileIds: string[] = []) {
      const folderGroups = [...inGroups(folderIds, limits.idsPerRequest)];
      const fileGroups = [...inGroups(fileIds, limits.idsPerRequest)];
      for (let at = 0; at < Math.max(folderGroups.length, fileGroups.length); at++) {
        const [someFolders = [], someFiles = []] = [folderGroups[at], fileGroups[at]];
        const reply = await calls.sync({
          folders: someFolders.map((id) => ({ id, revision: revisionOf(id) })),
          fileIds: someFiles,
        });
        const deltas = new Map(reply.folders.map((delta) => [delta.folder.id, delta]));
        for (const id of someFolders) {
          const delta = deltas.get(id);
          folders.set(id, delta ? merged(folders.get(id), delta) : null);
        }
        for (const id of someFiles) files.set(id, null);
        for (const view of reply.files) files.set(view.id, view);
      }
    },

    /** Loads what `apply` must rewrite, so that `apply` itself can be one step. */
    prepare: () =>
      catalog.loadAll(
        [...folders].flatMap(([id, delta]) =>
          delta && !delta.reset && delta.files.length + delta.removedFileIds.length > 0 ? [id] : [],
        ),
      ),

    /** Gives the folders that changed. */
    apply(): string[] {
      const changed: string[] = [];
      for (const [id, delta] of folders) {
        const held = catalog.folders.get(id);
        // A shard found damaged meanwhile has sent its folder back to revision 0.
        if (delta && !delta.reset && held?.revision !== askedFrom.get(id)) continue;
        if (delta) catalog.applyDelta(delta);
        else catalog.dropFolder(id);
        changed.push(id);
      }
      for (const [id, view] of files) catalog.setFile(id, view ?? undefined);
      return changed;
    },
  };
}
