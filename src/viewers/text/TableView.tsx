import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCell } from '../../ui/ListCell';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import type { Chrome, ViewerFrame } from '../types';
import { useChrome } from '../use-chrome';
import type { Table } from './table';

interface Props {
  table: Table;
  frame: ViewerFrame;
  chrome: Chrome;
  selectable: boolean;
}

const cellPadding = 10;
const characterWidth = 9;
const slackForWideLetters = 1;

export function TableView({ table: { rows, widths }, frame, chrome, selectable }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  useChrome(frame, { ...chrome, status: t('viewer.text.rows', { count: rows.length }) });

  // Longer cells wrap, so that nothing is ever cut off.
  const pointsFor = (characters: number) =>
    (Math.min(characters, 36) + slackForWideLetters) * characterWidth * fontScale +
    2 * cellPadding +
    2;
  const numberWidth = pointsFor(String(rows.length).length);
  const columns = widths.map(pointsFor);
  const width = columns.reduce((sum, column) => sum + column, numberWidth);

  return (
    <ScrollView horizontal testID="viewer-text" tabIndex={0} indicatorStyle="white">
      <View role="table" style={{ width }}>
        <FlashList
          data={rows}
          CellRendererComponent={ListCell}
          extraData={selectable}
          indicatorStyle="white"
          contentContainerStyle={{ paddingBottom: bottom }}
          renderItem={({ item: row, index }) => (
            <View role="row" style={[styles.row, index === 0 && styles.first]}>
              <View role="rowheader" style={[styles.cell, { width: numberWidth }]}>
                <Text variant="caption" tone="secondary" selectable={false}>
                  {index + 1}
                </Text>
              </View>
              {columns.map((columnWidth, column) => (
                <View key={column} role="cell" style={[styles.cell, { width: columnWidth }]}>
                  <Text variant={index === 0 ? 'label' : 'caption'} selectable={selectable}>
                    {row[column]}
                  </Text>
                </View>
              ))}
            </View>
          )}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.track,
  },
  first: { backgroundColor: palette.raised },
  cell: {
    paddingHorizontal: cellPadding,
    paddingVertical: 8,
    borderEndWidth: StyleSheet.hairlineWidth,
    borderColor: palette.track,
  },
}));
