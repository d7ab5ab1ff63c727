import * as ScreenCapture from 'expo-screen-capture';
import type * as Android from './app-switcher';
import { reportCrash } from './crash-reports';

const fullBlur = 1;

export const hideInAppSwitcher = (() => {
  ScreenCapture.enableAppSwitcherProtectionAsync(fullBlur).catch(reportCrash);
  return () => void ScreenCapture.disableAppSwitcherProtectionAsync().catch(reportCrash);
}) satisfies typeof Android.hideInAppSwitcher;
