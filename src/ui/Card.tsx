import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, metrics } from './theme';

/** A group of rows, under a small label if it has one. */
export function Card({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label ? (
        <Text role="heading" aria-level={2} variant="section" tone="secondary">
          {label}
        </Text>
      ) : null}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { gap: 8, marginHorizontal: metrics.gutter, marginBottom: 20 },
  card: {
    overflow: 'hidden',
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  // Hides the first row's hairline, whichever row comes first.
  rows: { marginTop: -1 },
}));
