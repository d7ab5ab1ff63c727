import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../ui/theme';

const tabBarRoom = 92;

/** How far from the window's bottom the tab bar and the home bar reach. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + (useWide() ? 16 : tabBarRoom);
}

/** A column that keeps clear of the status bar and of a notch at either side. */
export function Page({ maxWidth, children }: { maxWidth?: number; children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const paddingHorizontal = useWide() ? 0 : Math.max(left, right);
  return (
    <View style={[styles.page, { maxWidth, paddingTop: top + 4, paddingHorizontal }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, width: '100%', alignSelf: 'center' } });
