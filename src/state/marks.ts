// The marks that a user puts on files and folders: favourite, and available offline.
import { createContext, useContext } from 'react';
import type { Overview } from '../../contract/browsing';
import { hasCode } from '../../contract/errors';
import type { LocalFile } from '../container/types';
import { haptics } from '../platform/haptics';
import { showFailure } from '../ui/toasts';
import { useRevision } from './container';
import { itemOf, type Entry } from './entries';
import { useOverview, useWorkspace } from './workspace';

const favouriteIds = new WeakMap<Overview, Set<string>>();

export function useFavouriteIds(): ReadonlySet<string> {
  const overview = useOverview();
  const ids =
    favouriteIds.get(overview) ??
    new Set([...overview.favourites, ...overview.favouriteFolders].map(({ id }) => id));
  favouriteIds.set(overview, ids);
  return ids;
}

export function useLocalState(entry: Entry): LocalFile {
  useRevision('offline');
  return useWorkspace().offline.stateOf(itemOf(entry));
}

/** Asks the user to set a passcode, and says whether they did. */
export const PasscodeRequestContext = createContext(async () => false);

/** Each command shows its own failure, and never rejects. */
export function useMarking() {
  const workspace = useWorkspace();
  const requestPasscode = useContext(PasscodeRequestContext);

  async function keep(entries: Entry[]): Promise<void> {
    try {
      for (const entry of entries) await workspace.offline.keep(itemOf(entry));
    } catch (error) {
      if (!hasCode(error, 'passcode_needed')) throw error;
      if (await requestPasscode()) await keep(entries);
    }
  }

  async function release(entries: Entry[]) {
    for (const entry of entries) await workspace.offline.release(itemOf(entry));
  }

  async function star(entries: Entry[], favourite: boolean) {
    for (const entry of entries) await workspace.setFavourite(itemOf(entry), favourite);
  }

  const report = (work: Promise<void>) => work.then(haptics.confirmed, showFailure);
  return {
    setOffline: (entries: Entry[], kept: boolean) => report((kept ? keep : release)(entries)),
    setFavourite: (entries: Entry[], favourite: boolean) => report(star(entries, favourite)),
  };
}
