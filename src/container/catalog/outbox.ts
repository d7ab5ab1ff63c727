import type { Overview } from '../../../contract/browsing';
import { hasCode } from '../../../contract/errors';
import type { FileView, Folder } from '../../../contract/model';
import type { FileCalls } from '../../api/file-calls';
import type { Item } from '../types';
import type { Catalog, Unsent } from './catalog';

const recentFiles = 50;

export type Outbox = ReturnType<typeof createOutbox>;

/** Favourites and opened files: shown at once, and told to the backend when it can be reached. */
export function createOutbox(
  catalog: Catalog,
  calls: Pick<FileCalls, 'reportOpened' | 'setFavourite'>,
) {
  const deeds = <Deed extends Unsent['deed']>(deed: Deed) =>
    [...catalog.unsent].filter(
      (row): row is [string, Extract<Unsent, { deed: Deed }>] => row[1].deed === deed,
    );
  const newestOpened = () =>
    deeds('opened')
      .map(([, opened]) => opened)
      .sort((a, b) => b.at - a.at);

  return {
    opened: (file: FileView, at: number) =>
      catalog.setUnsent(`opened/${file.id}`, { deed: 'opened', file, at }),
    favoured: (item: Item, favourite: boolean, entry: FileView | Folder | null) =>
      catalog.setUnsent(`favourite/${item.id}`, { deed: 'favourite', item, favourite, entry }),

    /** The backend's overview as it will be once it has heard. */
    overlay(overview: Overview): Overview {
      const opened = newestOpened().map(({ file }) => file);
      const favoured = deeds('favourite').map(([, deed]) => deed);
      const without = <Entry extends { id: string }>(entries: Entry[], ids: string[]) =>
        entries.filter(({ id }) => !ids.includes(id));
      const openedIds = opened.map(({ id }) => id);
      const withFavoured = <Entry extends FileView | Folder>(
        entries: Entry[],
        kind: Item['kind'],
      ) => [
        ...favoured.flatMap((deed) =>
          deed.favourite && deed.item.kind === kind && deed.entry ? [deed.entry as Entry] : [],
        ),
        ...without(
          entries,
          favoured.map(({ item }) => item.id),
        ),
      ];
      return {
        ...overview,
        recent: [...opened, ...without(overview.recent, openedIds)].slice(0, recentFiles),
        new: without(overview.new, openedIds),
        favourites: withFavoured(overview.favourites, 'file'),
        favouriteFolders: withFavoured(overview.favouriteFolders, 'folder'),
      };
    },

    /** `forget` belongs with the overview that shows what was sent, so that no row flickers. */
    async send() {
      const rows = [...catalog.unsent];
      const opened = newestOpened()
        .slice(0, 1000)
        .map(({ file, at }) => ({ fileId: file.id, at: new Date(at).toISOString() }));
      // A refusal must not hold up the sync behind it, which may carry a revocation.
      const unlessUnreachable = (error: unknown) => {
        if (hasCode(error, 'unreachable', 'cancelled')) throw error;
        return hasCode(error, 'not_found', 'forbidden', 'invalid_request');
      };
      const requests: Promise<unknown>[] = deeds('favourite').map(([, { item, favourite }]) =>
        calls.setFavourite(item, favourite),
      );
      if (opened.length > 0) requests.push(calls.reportOpened({ opened }));
      // A request left under way could overtake the one that later undoes it.
      await Promise.allSettled(requests);
      const settled = await Promise.all(
        requests.map((request) => request.then(() => true, unlessUnreachable)),
      );
      return {
        any: rows.length > 0,
        forget() {
          if (!settled.every(Boolean)) return;
          for (const [key, deed] of rows)
            if (catalog.unsent.get(key) === deed) catalog.setUnsent(key, undefined);
        },
      };
    },
  };
}
