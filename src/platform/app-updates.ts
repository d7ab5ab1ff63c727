import type { Unsubscribe } from '../container/ports';

/** Calls back once a new version is stored in full. `apply` restarts the app in that version. */
export type WatchAppUpdates = (onWaiting: (apply: () => void) => void) => Unsubscribe;

/** A phone's app is updated by its store or by device management. */
export const watchAppUpdates: WatchAppUpdates = () => () => {};
