import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';
import { Touch, type TouchProps } from './Touch';

interface Props {
  icon?: IconName;
  label: string;
  hint?: string;
  value?: string;
  /** Makes the row a switch. */
  on?: boolean;
  /** Marks a row that leads to a choice or a page. */
  chevron?: boolean;
  destructive?: boolean;
  onPress?: TouchProps['onPress'];
}

export function SettingRow({ icon, label, hint, value, on, chevron, destructive, onPress }: Props) {
  const styles = useStyles();
  const content: ReactNode = (
    <>
      {icon && <Icon name={icon} size={21} tone={destructive ? 'failure' : 'accent'} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text tone={destructive ? 'failure' : 'text'} style={styles.label}>
            {label}
          </Text>
          {value ? (
            <Text tone="secondary" style={styles.value}>
              {value}
            </Text>
          ) : null}
        </View>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
      {on !== undefined && (
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.knob, on && styles.knobOn]} />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touch
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      onPress={onPress}
      style={styles.row}
    >
      {content}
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
    paddingVertical: 11,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
    outlineOffset: -3,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  label: { maxWidth: '100%', fontWeight: '500' },
  value: { maxWidth: '100%' },
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.secondary,
  },
  trackOn: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  knob: { width: 18, height: 18, borderRadius: 9, backgroundColor: palette.secondary },
  knobOn: { marginStart: 'auto', backgroundColor: palette.onAccent },
}));
