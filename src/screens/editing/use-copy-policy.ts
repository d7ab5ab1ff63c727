import { useRef } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

/**
 * Props for a field that holds the document's text. A browser's guard stops the copy itself. A phone
 * reports none, and keyboards and gestures copy without the menu, so nothing may stay selected.
 */
export function useCopyPolicy(mayCopy: boolean) {
  const ref = useRef<TextInput>(null);
  if (mayCopy || Platform.OS === 'web') return {};
  const onSelectionChange: TextInputProps['onSelectionChange'] = ({ nativeEvent }) => {
    const { start, end } = nativeEvent.selection;
    if (start !== end) ref.current?.setSelection(end, end);
  };
  return { ref, onSelectionChange, contextMenuHidden: true };
}
