import { takeOverMessage } from '../service-worker/messages';
import type { WatchAppUpdates } from './app-updates';

const checkEveryMs = 60 * 60 * 1000;

export const watchAppUpdates: WatchAppUpdates = (onWaiting) => {
  // The development server has no service worker, and some private windows allow none.
  if (__DEV__ || !('serviceWorker' in navigator)) return () => {};
  const stop = new AbortController();
  const { signal } = stop;

  function follow(update: ServiceWorker) {
    const react = () => {
      if (update.state === 'installed') onWaiting(() => update.postMessage(takeOverMessage));
      // Whichever tab asked for it, the files that this page loads lazily are now gone.
      if (update.state === 'activated') location.reload();
    };
    update.addEventListener('statechange', react, { signal });
    react();
  }

  async function check() {
    // Registering again also repairs a first install that lost the network.
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    const followUpdate = () => {
      const update = registration.installing ?? registration.waiting;
      if (update && registration.active && !followed.has(update)) {
        followed.add(update);
        follow(update);
      }
    };
    registration.onupdatefound = followUpdate;
    followUpdate();
    await registration.update();
  }

  const followed = new WeakSet<ServiceWorker>();
  // With no network the stored version goes on, and the next check tries again.
  const tryCheck = () => void (document.hidden || check().catch(() => {}));
  const timer = setInterval(tryCheck, checkEveryMs);
  document.addEventListener('visibilitychange', tryCheck, { signal });
  addEventListener('online', tryCheck, { signal });
  void check().catch(() => {});

  return () => {
    stop.abort();
    clearInterval(timer);
  };
};
