import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { SatchelError } from '../../contract/errors';
import type { Biometrics } from '../container/ports';

const key = 'biometric-secret';
// The key store itself asks for the face or finger, so no answer given to JavaScript opens it.
const guarded = (authenticationPrompt?: string): SecureStore.SecureStoreOptions => ({
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt,
});

function declined(cause: unknown): never {
  throw new SatchelError('biometrics_failed', 'The face or finger was not accepted.', { cause });
}

const forget = () => SecureStore.deleteItemAsync(key, guarded());

export const biometrics = {
  available: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  async keep(secret, prompt) {
    // Android asks on every write. iOS adds a new item without asking, and asks to replace one.
    if (Platform.OS === 'ios') {
      const answer = await authenticateAsync({
        promptMessage: prompt,
        disableDeviceFallback: true,
      });
      if (!answer.success) declined(answer.error);
      await forget();
    }
    await SecureStore.setItemAsync(key, secret, guarded(prompt)).catch(declined);
  },

  release: (prompt) => SecureStore.getItemAsync(key, guarded(prompt)).catch(declined),
  forget,
} satisfies Biometrics;
