// Keeps the app's own files, and nothing else: any other request goes to the network unseen.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { takeOverMessage } from './messages';
import { answerMediaRequests } from './media';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

answerMediaRequests();

precacheAndRoute(APP_FILES, { cleanURLs: false });
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/'), { allowlist: [/^\/(\?|$)/, /^\/app\//] }),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// A new version waits until it is asked, since open pages still need the old version's files.
self.addEventListener('message', (event) => {
  if (event.data === takeOverMessage) event.waitUntil(self.skipWaiting());
});
