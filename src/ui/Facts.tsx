import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';

/** Labelled values. One without a value is left out. */
export function Facts({ facts }: { facts: [string, string | null | false | undefined][] }) {
  const styles = useStyles();
  return (
    // It takes the focus so that a keyboard can scroll it.
    <View tabIndex={0} style={styles.list}>
      {facts.map(([label, value]) =>
        value ? (
          <View key={label} accessible style={styles.fact}>
            <Text tone="secondary" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ) : null,
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  list: { outlineOffset: -2 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
  },
  label: { minWidth: '42%', maxWidth: '100%' },
  value: { maxWidth: '100%', fontWeight: '500' },
}));
