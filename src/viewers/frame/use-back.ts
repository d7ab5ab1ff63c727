import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useClaimedKey } from '../parts/use-claimed-key';

/** While there is a step to go back inside the Viewer, Android's Back and Escape take it. */
export function useBack(step: (() => void) | undefined): void {
  useClaimedKey(({ key }) => key === 'Escape', step);
  useEffect(() => {
    if (!step || Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => (step(), true));
    return () => presses.remove();
  }, [step]);
}
