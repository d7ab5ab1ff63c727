import type { Container } from '../container/types';
import { i18n } from '../lib/translation';
import { reportCrash } from '../platform/crash-reports';
import { askToNotify, raiseNotice, withdrawNotice } from '../platform/notices';

const hourMs = 60 * 60 * 1000;

/** Tells a user who is not looking of a block, a wipe, or copies about to go stale. */
export function raiseSystemNotices(container: Container, languageReady: Promise<void>): void {
  let lastState = '';
  let wasSignedOut = false;
  let lastStaleAt: number | undefined;

  async function onAccess() {
    const { access } = container.status();
    if (access.state === lastState) return;
    lastState = access.state;
    wasSignedOut ||= access.state === 'signedOut';
    await languageReady;
    if (access.state === 'open') {
      // Once for each sign-in, so that an unlock never ends in a prompt.
      if (wasSignedOut) void container.whileAway(askToNotify);
      wasSignedOut = false;
      await Promise.all([withdrawNotice('blocked'), withdrawNotice('wiped')]);
    } else if (access.state === 'blocked') {
      await withdrawNotice('stale');
      await raiseNotice('blocked', {
        title: i18n.t('blocked.title'),
        body: i18n.t('blocked.copiesRemoved'),
      });
    } else if (access.state === 'signedOut') {
      await withdrawNotice('stale');
      if (access.cause !== 'wiped') return;
      await raiseNotice('wiped', {
        title: i18n.t('notices.wipedTitle'),
        body: i18n.t('signIn.causes.wiped'),
      });
    }
  }

  async function onCopies() {
    const workspace = container.workspace();
    const staleAt = workspace?.offline.staleAt() ?? undefined;
    // Every sync moves it a little, which is not worth a new notice.
    if (!workspace || Math.abs((staleAt ?? 0) - (lastStaleAt ?? 0)) < hourMs) return;
    lastStaleAt = staleAt;
    if (staleAt === undefined) return withdrawNotice('stale');
    const leadMs = Math.min(24, 6 * workspace.policy().offlineMaxDays) * hourMs;
    const wait = staleAt - leadMs - workspace.now();
    await languageReady;
    const text = { title: i18n.t('notices.staleTitle'), body: i18n.t('notices.staleBody') };
    await raiseNotice('stale', text, wait > 0 ? Date.now() + wait : undefined);
  }

  container.events.on('status', () => void onAccess().catch(reportCrash));
  container.events.on('offline', () => void onCopies().catch(reportCrash));
}
