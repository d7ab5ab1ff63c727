import { hardware, nativeCall } from '../hardware';
import { phone } from '../index';

/** Reading and requesting, where a setting of the phone is the user's answer. */
export function permission(
  setting: 'cameraAllowed' | 'microphoneAllowed' | 'notificationsAllowed',
) {
  function answer() {
    const asked = hardware.permissionsAsked.includes(setting);
    const granted = asked && hardware[setting];
    const status = granted ? 'granted' : asked ? 'denied' : 'undetermined';
    return { granted, status, canAskAgain: granted || !asked };
  }
  const request = nativeCall(async () => {
    // On Android a request is an activity of its own, even for what is already granted.
    const pauses = process.env.EXPO_OS === 'android';
    if (pauses) phone.toBackground();
    await new Promise(setImmediate);
    hardware.permissionsAsked.push(setting);
    if (pauses) phone.toForeground();
    return answer();
  });
  return [nativeCall(answer), request] as const;
}
