import { useLayoutEffect, useRef, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { browserOnly } from './browser-only';

/**
 * For FlashList's `CellRendererComponent`. A browser reports a layout a moment late, and FlashList
 * throws if that row has left the list by then.
 */
export function ListCell({ onLayout, ...view }: ViewProps & { ref?: Ref<View> }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return (
    <View
      {...view}
      style={[styles.cell, view.style]}
      onLayout={(event) => report.current?.(event)}
    />
  );
}

// Recycling one row then repaints no other.
const styles = StyleSheet.create({ cell: browserOnly({ contain: 'content' }) });
