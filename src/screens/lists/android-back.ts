import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `dismiss` is given, Android's Back runs it instead of leaving the page. */
export function useBackDismisses(dismiss: (() => void) | false): void {
  useEffect(() => {
    if (!dismiss || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listening.remove();
  }, [dismiss]);
}
