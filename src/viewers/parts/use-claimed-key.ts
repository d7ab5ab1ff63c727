import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, takes a key from the rest of the app while there is a handler and no dialog. */
export function useClaimedKey(
  matches: (event: KeyboardEvent) => boolean,
  handler?: (event: KeyboardEvent) => void,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (!handler || !matches(event) || document.querySelector('[aria-modal=true]')) return;
    event.preventDefault();
    handler(event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
