import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { useBackDismisses } from '../../ui/android-back';
import { useClaimedKey } from '../parts/use-claimed-key';

/** While there is a step to go back inside the Viewer, the system's Back and Escape take it. */
export function useBack(step: (() => void) | undefined): void {
  useClaimedKey(({ key }) => key === 'Escape', step);
  useBackDismisses(step);

  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!step || Platform.OS !== 'web') return;
    return navigation?.addListener('beforeRemove', (leaving) => {
      // The app's own buttons name the screen that they are on, and the browser's Back does not.
      const { type, source } = leaving.data.action;
      if (type !== 'GO_BACK' || source) return;
      leaving.preventDefault();
      step();
    });
  }, [navigation, step]);
}
