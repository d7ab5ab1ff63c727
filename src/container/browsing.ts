import { SatchelError, hasCode } from '../../contract/errors';
import type { FileView } from '../../contract/model';
import type { FileCalls } from '../api/file-calls';
import type { Catalog } from './catalog/catalog';
import { createListings } from './catalog/listing';
import type { Lookup } from './catalog/lookup';
import type { Outbox } from './catalog/outbox';
import { createLocalSearch, localCursor, searchPageRows } from './catalog/search';
import type { Sync } from './catalog/sync';
import type { Change } from './changes';
import type { Rights } from './rights';
import { ignoreFailure } from './tasks';
import type { Container, Item, Workspace } from './types';

/** On a dead link a search would rather be local at once than complete in 30 s. */
const searchPatienceMs = 4000;

interface Needs {
  catalog: Catalog;
  lookup: Lookup;
  outbox: Outbox;
  sync: Sync;
  rights: Rights;
  calls: FileCalls;
  events: Container['events'];
  online(): boolean;
  syncAll(): Promise<void>;
  change: Change;
}

/** Listing, finding and rearranging files. */
export function createBrowsing({
  catalog,
  lookup,
  outbox,
  sync,
  rights,
  calls,
  events,
  change,
  ...needs
}: Needs) {
  const listings = createListings(catalog, lookup, calls);
  const searchLocally = createLocalSearch(catalog, lookup, rights.mayView);

  async function file(id: string): Promise<FileView> {
    const known = await lookup.file(id);
    if (known && rights.mayView(known)) return known;
    if (known && !needs.online()) throw new SatchelError('not_found', 'The share has expired.');
    return calls.file(id).catch((error: unknown) => {
      throw known && hasCode(error, 'unreachable')
        ? new SatchelError('not_found', 'The share has expired.')
        : error;
    });
  }

  const knownFolder = (id: string) => lookup.knownFolders().get(id) ?? null;
  const entryOf = async ({ kind, id }: Item) =>
    kind === 'file' ? file(id).catch(() => null) : knownFolder(id);

  return {
    file,
    folder: listings.folder,
    folderName: (id) => knownFolder(id)?.name,
    deleted: calls.deleted,
    createFolder: (parentId, name) =>
      change(parentId, 'upload', calls.createFolder(parentId, name)),
    remove: async (item) => void (await change(item.id, 'delete', calls.remove(item))),
    restore: async (item) => void (await change(item.id, 'delete', calls.restore(item))),
    updateFile: async (id, patch) =>
      void (await change(
        id,
        patch.folderId ? 'move' : patch.tags ? 'edit' : 'rename',
        calls.update({ kind: 'file', id }, patch),
      )),
    updateFolder: async (id, patch) =>
      void (await change(
        id,
        patch.parentId ? 'move' : 'rename',
        calls.update({ kind: 'folder', id }, patch),
      )),

    async refreshFolder(id, sorting) {
      if (catalog.folders.get(id)?.complete) return needs.syncAll();
      await listings.fetch(id, sorting);
      events.emit('index', [id]);
      await catalog.save().catch(ignoreFailure);
      if (!catalog.folders.get(id)?.complete) {
        sync.wake(id);
        sync.fill().catch(ignoreFailure);
      }
    },

    async search(query, signal) {
      if (!needs.online() || query.cursor?.startsWith(localCursor)) return searchLocally(query);
      try {
        return {
          ...(await calls.search({ ...query, limit: searchPageRows }, searchPatienceMs, signal)),
          local: false,
        };
      } catch (error) {
        if (!hasCode(error, 'unreachable') || query.cursor) throw error;
        return searchLocally(query);
      }
    },

    async setFavourite(item, favourite) {
      outbox.favoured(item, favourite, await entryOf(item));
      events.emit('overview');
      await catalog.save();
      sync.current().catch(ignoreFailure);
    },
  } satisfies Partial<Workspace>;
}
