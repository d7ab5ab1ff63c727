import { useEffect, useReducer, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const fadeAfterMs = 3000;

/** Controls fade three seconds after the last `wake` while `mayFade`, but not for a screen reader. */
export function useFading(mayFade: boolean) {
  const [idle, setIdle] = useState(false);
  const [wakes, wake] = useReducer((count: number) => count + 1, 0);
  const [screenReader, setScreenReader] = useState(false);

  useEffect(() => {
    // A browser cannot tell, so there the faded controls stay within a screen reader's reach.
    if (Platform.OS === 'web') {
      const onKey = () => wake();
      window.addEventListener('keydown', onKey);
      return () => window.removeEventListener('keydown', onKey);
    }
    void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
    const listening = AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
    return () => listening.remove();
  }, []);

  useEffect(() => {
    if (!mayFade) return;
    const timer = setTimeout(() => setIdle(true), fadeAfterMs);
    return () => {
      clearTimeout(timer);
      setIdle(false);
    };
  }, [mayFade, wakes]);

  return {
    faded: idle && mayFade && !screenReader,
    wake: () => wake(),
    fade: () => setIdle(true),
  };
}
