import { createContainer } from '../container';
import { platform } from '../platform';
import { reportCrash } from '../platform/crash-reports';
import { observe } from './container';
import { openPreferences } from './preferences';
import { raiseSystemNotices } from './system-notices';

/** Starts all that runs without a screen, which is all that a background launch needs. */
export function launch() {
  const container = createContainer(platform);
  const observed = observe(container);
  const preferences = openPreferences();
  raiseSystemNotices(container, preferences.ready);
  container.start().catch(reportCrash);
  return { observed, preferences };
}

export type Launched = ReturnType<typeof launch>;
