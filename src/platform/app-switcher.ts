// Android has one flag for the app switcher and for screenshots, which policy may allow. So the
// flag is up whenever the app lacks the focus, and comes down only if no viewer holds a key to it.
import Emm from '@mattermost/react-native-emm';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../container/ports';
import { reportCrash } from './crash-reports';

const key = 'app-switcher';
const hide = () => void preventScreenCaptureAsync(key).catch(reportCrash);
const show = () => void allowScreenCaptureAsync(key).catch(reportCrash);

export function hideInAppSwitcher(): Unsubscribe {
  // This library writes the same flag on every resume. Left off, it would unblock an open viewer.
  Emm.enableBlurScreen(true);
  show();
  // An app that comes back to an open dialog is active, and the dialog still has the focus.
  const facts = { focused: true, active: true };
  function learn(change: Partial<typeof facts>) {
    const { focused, active } = Object.assign(facts, change);
    if (focused && active) show();
    else hide();
  }
  const subscriptions = [
    AppState.addEventListener('blur', () => learn({ focused: false })),
    AppState.addEventListener('focus', () => learn({ focused: true })),
    AppState.addEventListener('change', (state) => learn({ active: state === 'active' })),
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    show();
  };
}
