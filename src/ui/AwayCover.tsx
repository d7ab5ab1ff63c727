import { useSyncExternalStore } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { usePalette } from './theme';

function watchAppState(onChange: () => void) {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

const isAway = () => Platform.OS !== 'web' && /^(inactive|background)$/.test(AppState.currentState);

/**
 * Hides its siblings while a phone's app is not in front. Android would show them on return until
 * the lock is drawn, and the blur of iOS's app switcher lies under every layer.
 */
export function AwayCover() {
  const { page } = usePalette();
  if (!useSyncExternalStore(watchAppState, isAway)) return null;
  return <View testID="away-cover" style={[StyleSheet.absoluteFill, { backgroundColor: page }]} />;
}
