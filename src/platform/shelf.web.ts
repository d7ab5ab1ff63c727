import type { Bytes, Shelf } from '../container/ports';
import { browserDatabase } from './browser-database';

const database = browserDatabase('satchel-shelf');

// Keys are [area, name, segment]. An array sorts after every string and number.
const everythingUnder = (...prefix: string[]) => IDBKeyRange.bound(prefix, [...prefix, []]);

/** IndexedDB would store the whole buffer behind a view. */
const trimmed = (bytes: Bytes) => (bytes.length < bytes.buffer.byteLength ? bytes.slice() : bytes);

export const shelf = {
  async get(area, name, segment) {
    const store = await database.reading();
    return ((await store.get([area, name, segment])) as Bytes | undefined) ?? null;
  },

  put: (area, records) =>
    database.write((store) =>
      records.map(({ name, segment, bytes }) => store.put(trimmed(bytes), [area, name, segment])),
    ),

  remove: (area, names) =>
    database.write((store) => names.map((name) => store.delete(everythingUnder(area, name)))),

  async names(area) {
    const store = await database.reading();
    const keys = (await store.getAllKeys(everythingUnder(area))) as [string, string, number][];
    return [...new Set(keys.map(([, name]) => name))];
  },

  clear: (area) => database.write((store) => [store.delete(everythingUnder(area))]),

  persist: () => navigator.storage.persist(),
} satisfies Shelf;
