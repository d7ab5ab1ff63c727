import { useId, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { isStray } from './stray-press';
import { usePalette } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** For what can appear under a finger between the two halves of a double press. */
  ignoresStray?: boolean;
}

/** Anything that can be pressed: it shows hover, press and being disabled. */
export function Touch({ style, disabled, ignoresStray, onPress, ...rest }: TouchProps) {
  const id = useId();
  const { hover } = usePalette();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && ((event) => (isStray(id, event) && ignoresStray) || onPress(event))}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        style,
        hovered && { boxShadow: `inset 0 0 0 200px ${hover}` },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
