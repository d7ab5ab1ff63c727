import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const dismissals = new Set<() => void>();

/**
 * While `dismiss` is given, the Back of Android or of a browser runs it instead of leaving the
 * page. Of several, the one that began last goes first, however often the others render.
 */
export function useBackDismisses(dismiss: (() => void) | false | undefined): void {
  const wanted = Boolean(dismiss);
  const onBack = useEffectEvent(() => {
    if (dismiss) dismiss();
    return true;
  });

  useEffect(() => {
    if (!wanted || Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => presses.remove();
  }, [wanted]);

  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!wanted || Platform.OS !== 'web' || !navigation) return;
    const own = () => onBack();
    dismissals.add(own);
    const stop = navigation.addListener('beforeRemove', (leaving) => {
      // The app's own buttons name the screen that they are on, and the browser's Back does not.
      const { type, source } = leaving.data.action;
      if (type !== 'GO_BACK' || source || leaving.defaultPrevented) return;
      leaving.preventDefault();
      [...dismissals].at(-1)?.();
    });
    return () => {
      dismissals.delete(own);
      stop();
    };
  }, [wanted, navigation]);
}
