import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../ui/theme';

/** A pill of buttons under a document. It has a row of its own, so that it covers nothing. */
export function Toolbar({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { paddingBottom: Math.max(useSafeAreaInsets().bottom, 8) }]}>
      <View role="group" aria-label={label} style={styles.pill}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { alignItems: 'center', paddingTop: 8 },
  pill: {
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: 999,
    backgroundColor: palette.tile,
  },
}));
