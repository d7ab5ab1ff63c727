import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { Tone } from './palettes';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';
import { Touch, type TouchProps } from './Touch';

interface SummaryProps {
  /** A Tile. */
  tile: ReactNode;
  name: string;
  detail?: string;
  detailTone?: Tone;
  starred?: boolean;
}

/** A browser can cut only the end, which is often all that tells two names apart. */
const nameLines = Platform.OS === 'web' ? 2 : 1;

/** A tile, a name and one line about it. */
export function Summary({ tile, name, detail, detailTone = 'secondary', starred }: SummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {tile}
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text variant="name" numberOfLines={nameLines} ellipsizeMode="middle" style={styles.name}>
            {name}
          </Text>
          {starred && <Icon name="star" size={14} tone="accent" />}
        </View>
        {detail ? (
          <Text
            variant="caption"
            tone={detailTone}
            numberOfLines={detailTone === 'failure' ? 4 : 2}
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface Props extends SummaryProps, Omit<TouchProps, 'children' | 'style'> {
  highlighted?: boolean;
  /** Leaves out the hairline above the row. */
  first?: boolean;
  chevron?: boolean;
  /** Shows a tick or an empty ring, while a list is selecting. */
  checked?: boolean;
  /** Controls of their own at the row's end. */
  trailing?: ReactNode;
}

export function ListRow(props: Props) {
  const { tile, name, detail, detailTone, starred, ...row } = props;
  const { highlighted, first, chevron, checked, trailing, ...touch } = row;
  const styles = useStyles();
  const summary = <Summary {...{ tile, name, detail, detailTone, starred }} />;
  return (
    <View style={[styles.row, first && styles.first, highlighted && styles.highlighted]}>
      {touch.onPress ? (
        <Touch
          ignoresStray
          style={[styles.main, Boolean(trailing) && styles.beforeControl]}
          {...touch}
        >
          {summary}
          {chevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
          {checked === true && <Icon name="checkmark-circle" size={24} tone="accent" />}
          {checked === false && <Icon name="ellipse-outline" size={24} tone="secondary" />}
        </Touch>
      ) : (
        <View style={styles.main}>{summary}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const line = { flexDirection: 'row', alignItems: 'center' } as const;

const useStyles = makeStyles((palette) => ({
  row: { ...line, borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.outline },
  first: { borderColor: 'transparent' },
  highlighted: { backgroundColor: palette.accentTint },
  main: {
    ...line,
    flex: 1,
    gap: 8,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 11,
    outlineOffset: -2,
  },
  beforeControl: { paddingEnd: 4 },
  trailing: { ...line, paddingEnd: 4 },
  summary: { ...line, flexGrow: 1, flexShrink: 1, gap: 12 },
  words: { flex: 1, gap: 1 },
  nameLine: { ...line, gap: 5 },
  name: { flexShrink: 1 },
}));
