import type { Connection, Surroundings, Unsubscribe } from '../container/ports';

interface NetworkInformation extends EventTarget {
  type?: string;
}

const network = (navigator as { connection?: NetworkInformation }).connection;

function connection(): Connection {
  if (!navigator.onLine) return 'none';
  return network?.type === 'cellular' ? 'metered' : 'unmetered';
}

function listen(sources: [EventTarget | undefined, string][], listener: () => void): Unsubscribe {
  const subscription = new AbortController();
  for (const [target, event] of sources) {
    target?.addEventListener(event, listener, { signal: subscription.signal });
  }
  return () => subscription.abort();
}

export const surroundings = {
  connection: async () => connection(),

  onConnection(listener) {
    // `change` also fires whenever the browser revises its estimate of the speed.
    let last = connection();
    const sources: Parameters<typeof listen>[0] = [
      [window, 'online'],
      [window, 'offline'],
      [network, 'change'],
    ];
    return listen(sources, () => {
      if (connection() !== last) listener((last = connection()));
    });
  },

  onPresence: (listener) =>
    listen([[document, 'visibilitychange']], () => listener(!document.hidden)),

  onWake: () => () => {},
  now: () => Date.now(),
  elapsed: () => performance.now(),
} satisfies Surroundings;
