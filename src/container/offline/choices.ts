import { openJournal } from '../sealing/journal';
import type { SealedStore } from '../sealing/store';
import type { Item } from '../types';

type Preference = 'paused' | 'wifiOnly';

export type Choices = Awaited<ReturnType<typeof openChoices>>;

/** What the user chose to keep offline, and how it may be fetched. */
export async function openChoices(store: SealedStore) {
  const journal = await openJournal<{ pins: Item['kind']; filled: true; preferences: boolean }>(
    store,
    'choices',
    await store.names(),
  );
  const pins = journal.table('pins');
  const isOn = (preference: Preference) => journal.table('preferences').get(preference) ?? false;

  return {
    damaged: journal.damaged,
    has: (id: string) => pins.has(id),
    any: () => pins.size > 0,
    pinned: (kind: Item['kind']) =>
      [...pins].flatMap(([id, pinnedKind]) => (pinnedKind === kind ? [id] : [])),
    pin: ({ id, kind }: Item) => journal.commit('pins', id, kind),
    /** In force at once. The caller saves, after freeing the space that a full disk needs for it. */
    change(items: Item[], pinned: boolean) {
      for (const { id, kind } of items) {
        journal.set('pins', id, pinned ? kind : undefined);
        journal.set('filled', id, undefined);
      }
    },
    /** Whether a chosen folder's first download is over, so that what it lacks now is an update. */
    wasFilled: (id: string) => journal.table('filled').has(id),
    markFilled(ids: string[]) {
      for (const id of ids) journal.set('filled', id, true);
      return journal.save();
    },
    save: journal.save,
    preferences: () => ({ paused: isOn('paused'), wifiOnly: isOn('wifiOnly') }),
    prefer(preference: Preference, on: boolean) {
      journal.set('preferences', preference, on);
      return journal.save();
    },
  };
}
