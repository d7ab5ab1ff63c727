import { useCallback, useMemo } from 'react';
import type { SmartView } from './browsing-slice';
import { useRevision } from './container';
import type { Entry } from './entries';
import { useLoaded, useSettled } from './loading';
import { useOverview, useWorkspace } from './workspace';

/** Undefined while the view is being read from the container. */
export function useSmartView(view: SmartView): Entry[] | undefined {
  const workspace = useWorkspace();
  const overview = useOverview();
  const wanted = view === 'offline';
  const { value: chosen } = useLoaded(
    useCallback(async () => (wanted ? workspace.offline.chosen() : undefined), [workspace, wanted]),
    useSettled(useRevision('offline', 'index'), 100),
  );
  return useMemo(() => {
    if (view === 'offline') return chosen && [...chosen.folders, ...chosen.files];
    if (view === 'favourites') return [...overview.favouriteFolders, ...overview.favourites];
    return overview[view];
  }, [view, overview, chosen]);
}
