import { heading, signIn } from './app';
import type { Backend } from './backend';
import { launchDevice } from './device';
import { startLink } from './link';

/** Bytes on the wire, headers included, of a first visit: to the first screen, and on to Home. */
export async function measureFirstLoad(backend: Backend) {
  const link = await startLink(backend.origin);
  // The service worker fetches the rest in the background, and no screen waits for it.
  const { page, dispose } = await launchDevice(link.origin, { serviceWorkers: 'block' });
  try {
    await page.goto('/');
    await heading(page, 'Welcome to Satchel').waitFor();
    await page.evaluate('document.fonts.ready');
    const firstScreen = link.bytesDown;
    await signIn(page, backend);
    return { firstScreen, home: link.bytesDown };
  } finally {
    await dispose();
    link.stop();
  }
}
