import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { createNotifier } from '../lib/notifier';
import { ContainerContext, useObserved } from './container';

/** While `resting`, the container's events do not render the children. They catch up after. */
export function Resting({ resting, children }: { resting: boolean; children: ReactNode }) {
  const observed = useObserved();
  const relay = useMemo(() => ({ ...observed, ...createNotifier() }), [observed]);
  useLayoutEffect(() => {
    if (resting) return;
    relay.notify();
    return observed.subscribe(relay.notify);
  }, [observed, relay, resting]);
  return <ContainerContext value={relay}>{children}</ContainerContext>;
}
