import { useEffect, useReducer, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { dateTimeText, dotted } from '../../lib/format';
import { useWorkspace } from '../../state/workspace';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';

const cell = { width: 340, height: 190 };

const gridFor = ({ width, height }: typeof cell) => ({
  columns: Math.max(1, Math.round(width / cell.width)),
  rows: Math.max(1, Math.round(height / cell.height)),
});

/** Ties a screenshot to whoever took it, where it cannot be prevented. */
export function Watermark() {
  const styles = useStyles();
  const workspace = useWorkspace();
  // On a narrow screen the Viewer fills the window, so this needs no second render.
  const [grid, setGrid] = useState(() => gridFor(Dimensions.get('window')));
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 20_000);
    return () => clearInterval(timer);
  }, []);
  const mark = dotted(workspace.user().email, dateTimeText(workspace.now()));
  return (
    <View
      testID="viewer-watermark"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.cover]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (!shallowEqual(grid, gridFor(layout))) setGrid(gridFor(layout));
      }}
    >
      {Array.from({ length: grid.rows }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: grid.columns }, (_, column) => (
            <Text key={column} variant="caption" tone="secondary" centred style={styles.mark}>
              {mark}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  cover: { zIndex: 1, overflow: 'hidden', pointerEvents: 'none', userSelect: 'none' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // Mid grey shows on white paper and on the black ground alike.
  mark: { flex: 1, opacity: 0.4, transform: [{ rotate: '-24deg' }] },
}));
