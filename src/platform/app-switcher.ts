import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { Unsubscribe } from '../container/ports';
import { reportCrash } from './crash-reports';

// Capture stays blocked while any key holds it, so this and a viewer cannot undo each other.
const key = 'app-switcher';
const fullBlur = 1;

export function hideInAppSwitcher(): Unsubscribe {
  if (Platform.OS === 'ios') {
    ScreenCapture.enableAppSwitcherProtectionAsync(fullBlur).catch(reportCrash);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync().catch(reportCrash);
  }
  // Android's one flag also blocks screenshots, which policy may allow, so it is raised only while
  // the app lacks the focus.
  const hide = () => void ScreenCapture.preventScreenCaptureAsync(key).catch(reportCrash);
  const show = () => void ScreenCapture.allowScreenCaptureAsync(key).catch(reportCrash);
  const subscriptions = [
    AppState.addEventListener('blur', hide),
    AppState.addEventListener('change', (state) => state === 'background' && hide()),
    AppState.addEventListener('focus', show),
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    show();
  };
}
