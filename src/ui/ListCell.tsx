import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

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
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}
