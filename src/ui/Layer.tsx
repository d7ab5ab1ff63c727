import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { AwayCover } from './AwayCover';
import { useBackDismisses } from './system-back';
import { usePalette, useReducedMotion } from './theme';

interface Props {
  label: string;
  onClose(): void;
  /** What a press outside does, if not `onClose`. */
  onOutside?(): void;
  dimmed?: boolean;
  /** Places the content in the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Floats over the whole app for as long as it is mounted, and holds the focus. */
export function Layer({ label, onClose, onOutside, dimmed = true, style, children }: Props) {
  const { scrim } = usePalette();
  const opacity = useEntrance();
  // Android's Back reaches the modal itself.
  useBackDismisses(Platform.OS === 'web' && onClose);
  // A keyboard that is already up would lie over the layer, which hears only of one that comes.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [dimmed ? 24 : 0, 0] });
  const content = (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]} onAccessibilityEscape={onClose}>
      <Backdrop colour={dimmed ? scrim : undefined} onPress={onOutside ?? onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View style={[styles.passThrough, style, { transform: [{ translateY }] }]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
  // iOS drops a modal, picker or print panel that is presented while another modal is leaving.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
        <AwayCover />
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
      <AwayCover />
    </Modal>
  );
}

function Backdrop({ colour, onPress }: { colour?: string; onPress(): void }) {
  const style = [StyleSheet.absoluteFill, { backgroundColor: colour }];
  // A browser would give a Pressable the layer's first focus.
  if (Platform.OS === 'web') return <View style={style} {...{ onClick: onPress }} />;
  return <Pressable accessible={false} style={style} onPress={onPress} />;
}

/** Runs from 0 to 1 on mounting, or starts at 1 where motion is unwanted. */
function useEntrance(): Animated.Value {
  const reduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(reduced ? 1 : 0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const entrance = Animated.timing(progress, { toValue: 1, duration: 150, useNativeDriver });
    entrance.start();
    return () => entrance.stop();
  }, [progress]);
  return progress;
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
