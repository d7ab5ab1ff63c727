import { openJournal } from './sealing/journal';
import type { SealedStore } from './sealing/store';
import type { Workspace } from './types';

export async function openSettings(store: SealedStore): Promise<Workspace['settings']> {
  const journal = await openJournal<{ values: string }>(store, 'settings', await store.names());
  const set = (key: string, value?: string) => {
    journal.set('values', key, value);
    return journal.save();
  };
  return {
    getItem: async (key) => journal.table('values').get(key) ?? null,
    setItem: set,
    removeItem: (key) => set(key),
  };
}
