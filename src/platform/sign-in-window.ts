import { openAuthSessionAsync } from 'expo-web-browser';
import { phoneRedirectUri } from '../../contract/protocol';
import type { SignInWindow } from '../container/ports';

export const signInWindow = {
  redirectUri: phoneRedirectUri,

  async open(url) {
    const result = await openAuthSessionAsync(url, phoneRedirectUri, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  takeRedirect: () => null,
} satisfies SignInWindow;
