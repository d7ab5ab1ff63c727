import type { Platform } from './ports';

/** A browser has no secure key store to slow guessing, so its passcode must be longer. */
export function passcodeRule(platform: Platform['name']) {
  return platform === 'web'
    ? { minLength: 8, digitsOnly: false }
    : { minLength: 6, digitsOnly: true };
}

export const autoLockChoices = [0, 60, 300, 900] as const;
