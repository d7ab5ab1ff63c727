import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  label: string;
  /** Makes the chip one of several choices. */
  checked?: boolean;
  icon?: IconName;
}

/** Drawn 36 high inside a target of full height. */
export function Chip({ label, checked, icon, ...touch }: Props) {
  const styles = useStyles();
  const tone = checked ? 'onAccent' : 'text';
  return (
    <Touch
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      style={styles.target}
      {...touch}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Touch>
  );
}

export const chipRow = { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } as const;

export interface Choices<Value> {
  choices: { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
}

export function ChipGroup<Value>(props: Choices<Value> & { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="section" tone="secondary">
        {props.label}
      </Text>
      <View role="radiogroup" aria-label={props.label} style={chipRow}>
        {props.choices.map(({ value, label }) => (
          <Chip
            key={String(value)}
            label={label}
            checked={value === props.chosen}
            onPress={() => props.onChoose(value)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { gap: 4, paddingHorizontal: metrics.gutter, paddingVertical: 6 },
  target: { maxWidth: '100%', minWidth: metrics.target, paddingVertical: 4, borderRadius: 22 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.tile,
  },
  checked: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  label: { flexShrink: 1, fontWeight: '500' },
}));
