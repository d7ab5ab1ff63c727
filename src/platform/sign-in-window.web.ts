import { webRedirectPath } from '../../contract/protocol';
import type { SignInWindow } from '../container/ports';

const departureKey = 'satchel-sign-in-departure';
const addressKey = 'satchel-sign-in-address';
const redirectKey = 'satchel-sign-in-redirect';

const tabHistory = 'navigation' in window ? window.navigation : undefined;

function take(key: string): string | null {
  const value = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return value;
}

/**
 * Takes the code out of the address before anything reads it, then goes back to the history entry
 * that the sign-in left from. So Back never leads to the used sign-in page, and a bookmark opened
 * while signed out still opens. A provider's pages in between put that entry out of reach, and then
 * only its address comes back. Says whether this page is on its way out.
 */
function returnToDeparture(): boolean {
  sessionStorage.setItem(redirectKey, location.href);
  history.replaceState(null, '', take(addressKey) ?? new URL('.', location.href));
  const key = take(departureKey);
  const departure = tabHistory?.entries().find((entry) => entry.key === key);
  if (departure) tabHistory?.traverseTo(departure.key);
  return departure !== undefined;
}

const leaving = location.pathname === webRedirectPath && returnToDeparture();

export const signInWindow = {
  redirectUri: location.origin + webRedirectPath,

  open(url) {
    sessionStorage.setItem(departureKey, tabHistory?.currentEntry?.key ?? '');
    sessionStorage.setItem(addressKey, location.href);
    location.assign(url);
    // Settles only if the browser kept this page alive and brings it back.
    return new Promise((resolve) => {
      addEventListener('pageshow', ({ persisted }) => persisted && resolve(take(redirectKey)));
    });
  },

  takeRedirect: () => (leaving ? null : take(redirectKey)),
} satisfies SignInWindow;
