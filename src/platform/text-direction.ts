import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** A phone stores the direction, and lays the app out by it from the next start. */
export function applyLanguage(_tag: string, rightToLeft: boolean): { needsRestart: boolean } {
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  return { needsRestart: I18nManager.isRTL !== rightToLeft };
}

export const restartApp = (): Promise<void> => reloadAppAsync('The text direction changed');
