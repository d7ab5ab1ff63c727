// The native side of expo-screen-capture.
import { hardware, nativeCall } from '../hardware';

const setting = (name: 'screenCaptureBlocked' | 'appSwitcherBlurred', value: boolean) =>
  nativeCall(() => void (hardware[name] = value));

export default {
  preventScreenCapture: setting('screenCaptureBlocked', true),
  allowScreenCapture: setting('screenCaptureBlocked', false),
  ...(process.env.EXPO_OS === 'ios' && {
    enableAppSwitcherProtection: setting('appSwitcherBlurred', true),
    disableAppSwitcherProtection: setting('appSwitcherBlurred', false),
  }),
};
