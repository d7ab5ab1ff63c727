import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import type { Workspace } from '../container/types';
import { showFailure } from '../ui/toasts';
import { openStore } from './store';
import { WorkspaceContext } from './workspace';

/** Only this component holds the store, so it leaves memory when the container closes. */
export function WorkspaceProvider(props: { workspace: Workspace; children: ReactNode }) {
  const [{ store, persistor }] = useState(() => openStore(props.workspace, showFailure));
  return (
    <WorkspaceContext value={props.workspace}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>{props.children}</PersistGate>
      </Provider>
    </WorkspaceContext>
  );
}
