import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { usePalette } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be pressed: it shows hover, press and being disabled. */
export function Touch({ style, disabled, ...rest }: TouchProps) {
  const { hover } = usePalette();
  return (
    <Pressable
      role="button"
      disabled={disabled}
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
