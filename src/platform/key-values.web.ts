import type { KeyValueStore } from '../container/ports';
import { browserDatabase } from './browser-database';

// A plain value stays in the database's log long after it is replaced. A blob is kept in a file of
// its own, which the browser deletes, so a destroyed key does not linger in the profile.
function blobStore(name: string): KeyValueStore {
  const database = browserDatabase(name);
  return {
    async get(key) {
      const store = await database.reading();
      return ((await store.get(key)) as Blob | undefined)?.text() ?? null;
    },
    set: (key, value) => database.write((store) => [store.put(new Blob([value]), key)]),
    remove: (key) => database.write((store) => [store.delete(key)]),
  };
}

export const secrets = blobStore('satchel-secrets');
export const preferences = blobStore('satchel-preferences');
