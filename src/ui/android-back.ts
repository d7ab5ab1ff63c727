import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `dismiss` is given, Android's Back runs it instead of leaving the page. Of several, the one
 * that began last goes first, however often the others render.
 */
export function useBackDismisses(dismiss: (() => void) | false | undefined): void {
  const wanted = Boolean(dismiss) && Platform.OS === 'android';
  const onBack = useEffectEvent(() => {
    if (dismiss) dismiss();
    return true;
  });
  useEffect(() => {
    if (!wanted) return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => presses.remove();
  }, [wanted]);
}
