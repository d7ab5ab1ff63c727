import { hasCode } from '../../../contract/errors';
import type { FileItem } from '../../../contract/model';
import { searchText, sortKey } from '../../../contract/text-keys';
import type { SealedStore } from '../sealing/store';
import { fromColumns, toColumns } from './columns';

export interface IndexedFile {
  item: FileItem;
  sortKey: string;
  searchText: string;
}

export const indexed = (item: FileItem): IndexedFile => ({
  item,
  sortKey: sortKey(item.name),
  searchText: searchText(item.name, item.tags),
});

export function byName(a: IndexedFile, b: IndexedFile): number {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  return a.item.id < b.item.id ? -1 : 1;
}

type StoredShard = ReturnType<typeof pack>;

const pack = (files: IndexedFile[]) => ({
  items: toColumns(files.map((file) => file.item)),
  sortKeys: files.map((file) => file.sortKey),
  searchTexts: files.map((file) => file.searchText),
});

const unpack = ({ items, sortKeys, searchTexts }: StoredShard): IndexedFile[] =>
  fromColumns(items).map((item, at) => ({
    item,
    sortKey: sortKeys[at]!,
    searchText: searchTexts[at]!,
  }));

const filesPerShard = 2000;

/** A power of two, so that a growing folder is dealt out again only when it has doubled. */
const shardCountFor = (files: number) =>
  files === 0 ? 0 : 2 ** Math.max(0, Math.ceil(Math.log2(files / filesPerShard)));
const shardOf = (id: string, count: number) => parseInt(id.slice(-4), 16) % count;

/**
 * A folder's files, in one sealed shard or, for a large folder, several. A shard is never
 * changed in place: a change writes a new one, and the journal switches to it.
 */
export function createShards(store: SealedStore) {
  const loaded = new Map<string, IndexedFile[]>();
  const loading = new Map<string, Promise<boolean>>();
  const unsaved = new Map<string, IndexedFile[]>();

  async function read(name: string) {
    const stored = await store.getDocument<StoredShard>(name).catch((error: unknown) => {
      if (hasCode(error, 'copy_damaged')) return null;
      throw error;
    });
    if (stored) loaded.set(name, unpack(stored));
    return stored !== null;
  }

  function add(files: IndexedFile[]) {
    const name = store.newBlobName();
    loaded.set(name, files.sort(byName));
    unsaved.set(name, files);
    return name;
  }

  const filesIn = (names: readonly string[]) => names.flatMap((name) => loaded.get(name) ?? []);

  return {
    /** Of shards that are loaded. */
    filesIn,
    shard: (name: string) => loaded.get(name) ?? [],
    isLoaded: (name: string) => loaded.has(name),

    /** False if one is missing or damaged. */
    async load(names: readonly string[]) {
      const wanted = names.filter((name) => !loaded.has(name));
      for (const name of wanted) {
        if (!loading.has(name))
          loading.set(
            name,
            read(name).finally(() => loading.delete(name)),
          );
      }
      return (await Promise.all(wanted.map((name) => loading.get(name)))).every(Boolean);
    },

    /** The shards after a change to loaded ones. Those that it does not touch keep their names. */
    revise(names: readonly string[], changed: FileItem[], removedIds: string[]): string[] {
      const replaced = new Set([...removedIds, ...changed.map(({ id }) => id)]);
      if (replaced.size === 0) return [...names];
      const files = [
        ...filesIn(names).filter(({ item }) => !replaced.has(item.id)),
        ...changed.map(indexed),
      ];
      const count = shardCountFor(files.length);
      const dealt = Array.from({ length: count }, (): IndexedFile[] => []);
      for (const file of files) dealt[shardOf(file.item.id, count)]?.push(file);
      const touched = new Set([...replaced].map((id) => shardOf(id, count)));
      return dealt.map((shard, at) =>
        count === names.length && !touched.has(at) ? names[at]! : add(shard),
      );
    },

    async save() {
      const shards = [...unsaved];
      await store.putDocuments(shards.map(([name, files]) => [name, pack(files)]));
      for (const [name] of shards) unsaved.delete(name);
    },

    async remove(names: string[]) {
      for (const name of names) loaded.delete(name);
      await store.remove(names);
    },
  };
}
