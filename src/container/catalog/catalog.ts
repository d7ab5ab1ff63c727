import type { Overview } from '../../../contract/browsing';
import type { FileItem, FileView, Folder, Policy } from '../../../contract/model';
import type { FolderDelta } from '../../../contract/sync';
import { openJournal } from '../sealing/journal';
import type { SealedStore } from '../sealing/store';
import { ignoreFailure } from '../tasks';
import type { Item } from '../types';
import { createShards } from './shards';

export interface Head {
  cursor: number;
  policy: Policy;
  /** Server time at which the backend last vouched for everything held. */
  confirmedAt: number;
  /** The same, one sync earlier: the age of a copy whose file that sync replaced. */
  confirmedBefore: number;
}

interface Held {
  heldAt: number;
  /** Fetched outside a sync, so the next one asks about it whatever the change log says. */
  unchecked: boolean;
}

export interface HeldFolder extends Held {
  folder: Folder;
  subfolders: Folder[];
  shards: string[];
  revision: number;
  complete: boolean;
}

/** A file known by itself: chosen for offline use, or opened. */
export interface HeldFile extends Held {
  view: FileView;
}

/** A choice made on the device that the backend has yet to hear of. */
export type Unsent =
  | { deed: 'opened'; file: FileView; at: number }
  | { deed: 'favourite'; item: Item; favourite: boolean; entry: FileView | Folder | null };

type Schema = {
  head: Head;
  overview: Overview;
  folders: HeldFolder;
  files: HeldFile;
  unsent: Unsent;
};

const only = '';

export type Catalog = Awaited<ReturnType<typeof openCatalog>>;

/** The local index. Changes show in memory at once, and reach the disk together at `save`. */
export async function openCatalog(store: SealedStore, now: () => number) {
  const names = await store.names();
  const shards = createShards(store);
  const journal = await openJournal<Schema>(store, 'catalog', names, shards.save);
  const folders = journal.table('folders');
  const files = journal.table('files');
  const shardsAtStart = new Set([...folders.values()].flatMap((held) => held.shards));
  let replacedShards: string[] = [];
  let generation = 0;

  const stored = journal.table('head').get(only);
  // Each folder carries its own revision, so asking about them all mends whatever was lost.
  if (stored && journal.damaged) journal.set('head', only, { ...stored, cursor: 0 });

  function setFolder(id: string, held: HeldFolder | undefined) {
    const before = folders.get(id)?.shards ?? [];
    replacedShards.push(...before.filter((name) => !held?.shards.includes(name)));
    journal.set('folders', id, held);
    generation++;
  }

  /** Loads a folder's files. A damaged shard empties the folder, which the next sync fills. */
  async function load(id: string): Promise<HeldFolder | undefined> {
    for (;;) {
      const held = folders.get(id);
      if (!held) return undefined;
      const whole = await shards.load(held.shards);
      if (folders.get(id) !== held) continue;
      if (whole) return held;
      setFolder(id, { ...held, shards: [], revision: 0, complete: false, unchecked: true });
    }
  }

  const isLoaded = (held: HeldFolder) => held.shards.every(shards.isLoaded);

  return {
    folders,
    files,
    unsent: journal.table('unsent'),
    shards,
    load,
    isLoaded,
    /** Rises with every change, for whatever is computed from the index. */
    generation: () => generation,
    ready: () => journal.table('head').has(only) && journal.table('overview').has(only),
    head: () => journal.table('head').get(only)!,
    overview: () => journal.table('overview').get(only)!,

    async loadAll(ids: Iterable<string> = folders.keys()) {
      const wanted = [...ids].filter((id) => folders.has(id) && !isLoaded(folders.get(id)!));
      await Promise.all(wanted.map(load));
    },

    setHead: (head: Head) => journal.set('head', only, head),
    setOverview(overview: Overview) {
      journal.set('overview', only, overview);
      generation++;
    },
    setUnsent(key: string, unsent: Unsent | undefined) {
      journal.set('unsent', key, unsent);
      generation++;
    },
    setFile(id: string, view: FileView | undefined, unchecked = false) {
      journal.set(
        'files',
        id,
        view && { view, unchecked, heldAt: unchecked ? now() : (files.get(id)?.heldAt ?? now()) },
      );
      generation++;
    },
    dropFolder: (id: string) => setFolder(id, undefined),

    /** The folder must be loaded. */
    applyDelta(delta: FolderDelta, unchecked = false) {
      const before = folders.get(delta.folder.id);
      setFolder(delta.folder.id, {
        folder: delta.folder,
        subfolders: delta.folders,
        shards: shards.revise(
          delta.reset ? [] : (before?.shards ?? []),
          delta.files,
          delta.removedFileIds,
        ),
        revision: delta.revision,
        complete: !delta.more,
        heldAt: before?.heldAt ?? now(),
        unchecked,
      });
    },

    async save() {
      const replaced = replacedShards;
      replacedShards = [];
      try {
        await journal.save();
      } catch (error) {
        replacedShards.push(...replaced);
        throw error;
      }
      await shards.remove(replaced).catch(ignoreFailure);
    },

    /** Of the shards that were there at the start, those that no folder then pointed to. */
    removeOrphans: () => store.removeOrphans(names, shardsAtStart),
  };
}

export const viewIn = (
  folder: Folder,
  item: FileItem,
  shares: FileView['shares'] = [],
): FileView => ({
  ...item,
  repositoryId: folder.repositoryId,
  folderName: folder.name,
  grant: folder.grant,
  shares,
});
