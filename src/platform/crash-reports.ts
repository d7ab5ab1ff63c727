import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { anonymousError } from './anonymous-error';

function connect() {
  // Importing it throws in a build without its config files, where its native side is left out.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const instance = library.getCrashlytics();
  // The library has just put in a handler that would send each uncaught error with its message.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => handle(anonymousError(error), fatal));
  return { library, instance };
}

// Its native side stores reports and sends them when it can, so no call waits or fails.
const reporter = Constants.expoConfig?.extra?.crashReports === true ? connect() : null;

export function reportCrash(error: unknown): void {
  reporter?.library.recordError(reporter.instance, anonymousError(error));
}

/** Anything but one plain word is dropped. */
export function leaveBreadcrumb(routeName: string): void {
  if (/^[a-z]{1,32}$/i.test(routeName)) reporter?.library.log(reporter.instance, routeName);
}
