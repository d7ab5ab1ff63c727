import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, metrics, usePalette } from './theme';
import { Touch, type TouchProps } from './Touch';

const tones = {
  primary: 'onAccent',
  outline: 'text',
  danger: 'onStatus',
  plain: 'accent',
} as const;

export interface ButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  kind?: keyof typeof tones;
  icon?: IconName;
  /** Shows a spinner and takes no press. */
  busy?: boolean;
}

export function Button({ label, kind = 'primary', icon, busy, style, ...rest }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = tones[kind];
  return (
    <Touch
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : rest.onPress}
      style={[styles.button, styles[kind], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant="name" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 14,
  },
  primary: { backgroundColor: palette.accentFill },
  outline: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.tile },
  danger: { backgroundColor: palette.failure },
  plain: { minHeight: metrics.target, minWidth: metrics.target, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
}));
