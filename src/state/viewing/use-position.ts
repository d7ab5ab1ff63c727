import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { positionSaved, selectPosition } from './viewing-slice';

/** Where the user last left a document, read once, and the way to save it again. */
export function usePosition(key: string) {
  const store = useStore<Parameters<typeof selectPosition>[0]>();
  return useMemo(() => {
    const saved = () => selectPosition(store.getState(), key);
    return {
      savedPosition: saved(),
      savePosition(position: number | null) {
        if (position !== saved()) store.dispatch(positionSaved({ key, position }));
      },
    };
  }, [store, key]);
}
