import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Workspace } from '../container/types';
import { browsingSlice } from './browsing-slice';
import { draftsSlice } from './drafts-slice';
import { viewingSlice } from './viewing/viewing-slice';

const reducer = combineSlices(viewingSlice, browsingSlice, draftsSlice);

/** A store that is saved in the workspace's sealed settings, and lives no longer than it. */
export function openStore(workspace: Workspace, onWriteFailure: (error: Error) => void) {
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'app',
        version: 1,
        storage: workspace.settings,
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
