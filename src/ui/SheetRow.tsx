import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, metrics, useWide } from './theme';
import { Touch, type TouchProps } from './Touch';

interface Props {
  label: string;
  icon?: IconName;
  /** Makes the row one of several choices. */
  checked?: boolean;
  destructive?: boolean;
  onPress: TouchProps['onPress'];
}

export function SheetRow({ label, icon, checked, destructive, onPress }: Props) {
  const styles = useStyles();
  const tone = destructive ? 'failure' : 'text';
  return (
    <Touch
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      ignoresStray
      style={[styles.row, useWide() && styles.compact]}
    >
      {icon && <Icon name={icon} size={21} tone={tone} />}
      <Text tone={tone} style={styles.label}>
        {label}
      </Text>
      {checked && <Icon name="checkmark" tone="accent" />}
    </Touch>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
    outlineOffset: -2,
  },
  compact: { minHeight: metrics.target },
  label: { flex: 1, fontWeight: '500' },
}));
