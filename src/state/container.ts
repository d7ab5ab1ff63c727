// How components reach the container, and follow its events.
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Container, ContainerEvents, Status } from '../container/types';
import { createNotifier } from '../lib/notifier';

type EventName = keyof ContainerEvents;

/** Counts the container's events, so that one between a render and its effects is not missed. */
export function observe(container: Container) {
  const counts = { status: 0, overview: 0, policy: 0, index: 0, offline: 0, uploads: 0 };
  const { notify, subscribe } = createNotifier();
  for (const name of Object.keys(counts) as EventName[]) {
    container.events.on(name, () => {
      counts[name]++;
      notify();
    });
  }
  return { container, counts, subscribe };
}

export const ContainerContext = createContext<ReturnType<typeof observe> | null>(null);

export function useObserved() {
  const observed = useContext(ContainerContext);
  if (!observed) throw new Error('There is no ContainerContext above this component.');
  return observed;
}

export const useContainer = (): Container => useObserved().container;

/** Renders again on each of these events, and gives a number that changes with them. */
export function useRevision(...names: EventName[]): number {
  const { counts, subscribe } = useObserved();
  return useSyncExternalStore(subscribe, () => names.reduce((sum, name) => sum + counts[name], 0));
}

export function useStatus(): Status {
  const { container, subscribe } = useObserved();
  return useSyncExternalStore(
    subscribe,
    useCallback(() => container.status(), [container]),
  );
}
