import type { SearchQuery } from '../../../contract/browsing';
import { kindOf } from '../../../contract/file-kinds';
import type { FileView } from '../../../contract/model';
import { queryTerms } from '../../../contract/text-keys';
import type { SearchPage } from '../types';
import type { Catalog } from './catalog';
import type { Lookup } from './lookup';
import { byName, indexed, type IndexedFile } from './shards';

export const searchPageRows = 50;
/** Tells a cursor of the local index from the backend's. */
export const localCursor = 'local:';

interface Hit {
  file: IndexedFile;
  view(): FileView;
}

/** Search of the local index, with the backend's matching and order. */
export function createLocalSearch(
  catalog: Catalog,
  lookup: Lookup,
  visible: (file: FileView) => boolean,
) {
  const loose = lookup.perGeneration(() =>
    [...lookup.looseFiles().values()].map((view) => ({ file: indexed(view), view: () => view })),
  );

  return async (query: Omit<SearchQuery, 'limit'>): Promise<SearchPage> => {
    await catalog.loadAll();
    const [first = '', ...others] = queryTerms(query.q).sort((a, b) => b.length - a.length);
    const tree = query.folderId ? lookup.tree([query.folderId]) : null;
    const inScope = (folderId: string, repositoryId: string) =>
      (!tree || tree.has(folderId)) && (!query.repositoryId || query.repositoryId === repositoryId);
    const matchesRest = ({ searchText, item }: IndexedFile) =>
      others.every((term) => searchText.includes(term)) &&
      (!query.kind || kindOf(item.mimeType) === query.kind);

    const skipped = query.cursor?.startsWith(localCursor)
      ? Number(query.cursor.slice(localCursor.length))
      : 0;
    const wanted = skipped + searchPageRows + 1;
    let hits: Hit[] = loose().filter(({ file, view }) => {
      const { folderId, repositoryId } = view();
      return (
        file.searchText.includes(first) &&
        matchesRest(file) &&
        inScope(folderId, repositoryId) &&
        visible(view())
      );
    });
    const looseIds = new Set(hits.map(({ file }) => file.item.id));
    let cutOff: IndexedFile | undefined;
    const trim = () => {
      hits = hits.sort((a, b) => byName(a.file, b.file)).slice(0, wanted);
      cutOff = hits[wanted - 1]?.file;
    };

    // Hermes is several times slower with `for…of`, or a closure, in this loop.
    function matchesIn(shard: IndexedFile[]) {
      const matches: IndexedFile[] = [];
      for (let at = 0; at < shard.length; at++) {
        const file = shard[at]!;
        if (!file.searchText.includes(first) || !matchesRest(file)) continue;
        // A shard is in name order, so nothing after this can reach the page.
        if (cutOff && byName(file, cutOff) > 0) break;
        if (!looseIds.has(file.item.id)) matches.push(file);
      }
      return matches;
    }

    for (const { folder, shards } of catalog.folders.values()) {
      if (!inScope(folder.id, folder.repositoryId)) continue;
      for (const name of shards) {
        for (const file of matchesIn(catalog.shards.shard(name)))
          hits.push({ file, view: () => lookup.view(folder, file.item) });
        if (hits.length >= 2 * wanted) trim();
      }
    }
    trim();

    const end = skipped + searchPageRows;
    return {
      files: hits.slice(skipped, end).map((hit) => hit.view()),
      next: hits.length > end ? localCursor + end : null,
      local: true,
    };
  };
}
