// expo-secure-store and expo-local-authentication, which share the enrolled faces and fingers.
import { hardware, nativeCall } from '../hardware';

interface Options {
  keychainService?: string;
  keychainAccessible?: string;
  requireAuthentication?: boolean;
  authenticationPrompt?: string;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';
export const WHEN_PASSCODE_SET_THIS_DEVICE_ONLY = 'whenPasscodeSetThisDeviceOnly';
export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

const ios = process.env.EXPO_OS === 'ios';

function slot(key: string, { keychainService = 'app' }: Options): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return `${keychainService}:${key}`;
}

function accepted(prompt = ''): boolean {
  hardware.biometricPrompts.push(prompt);
  return hardware.biometrics === 'accepts';
}

function admit(accessibility: string, asks: boolean, prompt?: string): void {
  if (ios && hardware.screenLocked && !accessibility.startsWith('afterFirstUnlock')) {
    throw new Error('User interaction is not allowed.');
  }
  if (asks && !accepted(prompt)) throw new Error('User canceled the operation.');
}

export const getItemAsync = nativeCall((key: string, options: Options = {}) => {
  const item = hardware.keychain.get(slot(key, options));
  if (!item || (item.enrolment ?? hardware.enrolment) !== hardware.enrolment) return null;
  admit(item.accessibility, item.enrolment !== null, options.authenticationPrompt);
  return item.value;
});

export const setItemAsync = nativeCall((key: string, value: string, options: Options = {}) => {
  const { keychainAccessible: accessibility = 'whenUnlocked', requireAuthentication } = options;
  const asks = !!requireAuthentication && (!ios || hardware.keychain.has(slot(key, options)));
  admit(accessibility, asks, options.authenticationPrompt);
  const enrolment = requireAuthentication ? hardware.enrolment : null;
  hardware.keychain.set(slot(key, options), { value, accessibility, enrolment });
});

export const deleteItemAsync = nativeCall(
  (key: string, options: Options = {}) => void hardware.keychain.delete(slot(key, options)),
);

export const getEnrolledLevelAsync = nativeCall(() =>
  hardware.biometrics === 'notEnrolled' ? SecurityLevel.SECRET : SecurityLevel.BIOMETRIC_STRONG,
);

export const authenticateAsync = nativeCall(({ promptMessage }: { promptMessage?: string }) =>
  accepted(promptMessage) ? { success: true } : { success: false, error: 'user_cancel' },
);
