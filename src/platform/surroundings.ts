import {
  type NetworkState,
  NetworkStateType,
  addNetworkStateListener,
  getNetworkStateAsync,
} from 'expo-network';
import { AppState } from 'react-native';
import type { Connection, Surroundings } from '../container/ports';
import { onWake } from './waking';

const metered = [NetworkStateType.CELLULAR, NetworkStateType.BLUETOOTH, NetworkStateType.WIMAX];

// Not by `isInternetReachable`: a company network may reach the server and nothing else.
function connectionOf({ type, isConnected }: NetworkState): Connection {
  if (!isConnected) return 'none';
  return type && metered.includes(type) ? 'metered' : 'unmetered';
}

export const surroundings = {
  connection: async () => connectionOf(await getNetworkStateAsync()),

  onConnection(listener) {
    // Android also reports every change of signal strength.
    let last: Connection | undefined;
    const subscription = addNetworkStateListener((state) => {
      if (connectionOf(state) !== last) listener((last = connectionOf(state)));
    });
    return () => subscription.remove();
  },

  onPresence(listener) {
    // iOS turns `inactive` under its own prompts, Face ID among them, which is not leaving.
    let inFront = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === (inFront ? 'background' : 'active')) listener((inFront = !inFront));
    });
    return () => subscription.remove();
  },

  onWake,
  now: () => Date.now(),
  elapsed: () => performance.now(),
} satisfies Surroundings;
