import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, metrics, usePalette } from './theme';

interface Props {
  icon: IconName;
  tone?: 'accent' | 'busy' | 'failure';
  title: string;
  /** One paragraph each. */
  lines?: (string | null | false | undefined)[];
  /** The first is the main one unless its `kind` says otherwise. */
  actions?: (ButtonProps | null | false | undefined)[];
  /** Fields or details between the explanation and the buttons. */
  children?: ReactNode;
}

function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listening = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listening.forEach((each) => each.remove());
  }, []);
  return open;
}

/** A whole page with one message or one question. It fills its parent. */
export function StatusPage({ icon, tone = 'accent', title, lines, actions, children }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const handheld = width < 600;
  // A number pad has no Enter key, so the button must stay above it.
  const cramped = useKeyboardOpen() || height < 480;
  const tint = { backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone] };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 },
        ]}
      >
        <View style={[styles.message, handheld && styles.grow]}>
          {!cramped && (
            <View style={[styles.tile, tint]}>
              <Icon name={icon} size={56} tone={tone} />
            </View>
          )}
          <Text role="heading" variant="headline" centred>
            {title}
          </Text>
          <View>
            {lines?.map((line) =>
              line ? (
                <Text key={line} tone="secondary" centred>
                  {line}
                </Text>
              ) : null,
            )}
          </View>
          {children ? <View style={styles.extras}>{children}</View> : null}
        </View>
        <View style={styles.actions}>
          {actions
            ?.filter((action) => !!action)
            .map((action, index) => (
              <Button key={action.label} kind={index ? 'outline' : 'primary'} {...action} />
            ))}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const column = { width: '100%', maxWidth: metrics.formWidth } as const;

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 24,
  },
  message: { ...column, justifyContent: 'center', gap: 12 },
  grow: { flexGrow: 1 },
  tile: {
    width: 128,
    height: 128,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: 32,
    borderWidth: 1,
  },
  extras: { gap: 14, marginTop: 12 },
  actions: { ...column, gap: 10 },
}));
