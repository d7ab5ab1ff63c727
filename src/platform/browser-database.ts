import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import { SatchelError } from '../../contract/errors';

const storeName = 'records';

type Store = IDBPObjectStore<unknown, [typeof storeName], typeof storeName, 'readwrite'>;

/** An IndexedDB database of one store, opened on first use and again if the browser closes it. */
export function browserDatabase(name: string) {
  let connection: Promise<IDBPDatabase> | null = null;
  const disconnected = () => {
    connection = null;
  };
  const connect = () =>
    (connection ??= openDB(name, 1, {
      upgrade: (database) => database.createObjectStore(storeName),
      terminated: disconnected,
    }).catch((error: unknown) => {
      disconnected();
      throw error;
    }));

  return {
    async reading() {
      return (await connect()).transaction(storeName).store;
    },

    /** Makes all the changes or none, and resolves once they are on disk. */
    async write(change: (store: Store) => Promise<unknown>[]): Promise<void> {
      const database = await connect();
      const transaction = database.transaction(storeName, 'readwrite', { durability: 'strict' });
      try {
        await Promise.all([transaction.done, ...change(transaction.store)]);
      } catch (cause) {
        if (transaction.error?.name !== 'QuotaExceededError') throw cause;
        throw new SatchelError('storage_full', 'The browser has no room left.', { cause });
      }
    },
  };
}
