import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useState, type Ref } from 'react';
import { browserOnly } from '../../ui/browser-only';
import { ListCell } from '../../ui/ListCell';
import { showFailure } from '../../ui/toasts';
import { PullToRefresh } from './PullToRefresh';

interface Props<Row> extends Omit<FlashListProps<Row>, 'onRefresh'> {
  onRefresh?(): Promise<void>;
  /** Space after the last row for what floats over the list. */
  clearance?: number;
  ref?: Ref<FlashListRef<Row>>;
}

const keyOf = ({ id }: { id: string }) => id;
// The browser's own anchoring would move the list a second time, and its pull would reload the app.
const scrollerStyle = browserOnly({
  overflowAnchor: 'none',
  overscrollBehaviorY: 'contain',
  willChange: 'scroll-position',
});
// Each step costs a browser a render and a layout while it scrolls on, so it takes few, far ahead.
const pace = browserOnly({ scrollEventThrottle: 80, drawDistance: 800 });

function Rows<Row extends { id: string }>({ onRefresh, clearance, ...list }: Props<Row>) {
  const [refreshing, setRefreshing] = useState(false);
  const [atTop, setAtTop] = useState(true);

  function refresh() {
    setRefreshing(true);
    void onRefresh?.()
      .catch(showFailure)
      .finally(() => setRefreshing(false));
  }

  return (
    <FlashList
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // Rows that arrive above keep the reader's place, but at the top they should come into view.
      maintainVisibleContentPosition={{ disabled: atTop }}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < 1)}
      {...pace}
      refreshControl={onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
      contentContainerStyle={{ paddingBottom: clearance }}
      overrideProps={{ style: scrollerStyle }}
      {...list}
    />
  );
}

/** Each render makes FlashList measure its rows again. */
export const RowList = memo(Rows) as typeof Rows;
