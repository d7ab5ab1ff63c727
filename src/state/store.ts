import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { hasCode } from '../../contract/errors';
import type { Workspace } from '../container/types';
import { browsingSlice } from './browsing-slice';
import { draftsSlice } from './drafts-slice';
import { viewingSlice } from './viewing/viewing-slice';

const reducer = combineSlices(viewingSlice, browsingSlice, draftsSlice);

/** A store that is saved in the workspace's sealed settings, and lives no longer than it. */
export function openStore(workspace: Workspace, onWriteFailure: (error: Error) => void) {
  const { settings } = workspace;
  // A write can be on its way when the container closes, and has nowhere to go then.
  const setItem = (key: string, value: string) =>
    settings.setItem(key, value).catch((error: unknown) => {
      if (!hasCode(error, 'container_closed')) throw error;
    });
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'app',
        version: 1,
        storage: { ...settings, setItem },
        // By default a slow read counts as empty, and the defaults then overwrite what was saved.
        timeout: 0,
        writeFailHandler: onWriteFailure,
      },
      reducer,
    ),
    middleware: (defaults) => defaults({ serializableCheck: false }),
    // A browser extension would otherwise be shown, and could keep, the state.
    devTools: false,
  });
  return { store, persistor: persistStore(store) };
}
