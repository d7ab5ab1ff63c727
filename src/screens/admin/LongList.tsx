import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListQuery } from '../../../contract/admin';
import { useAdminList, type Listing } from '../../state/administration';
import { EmptyList } from '../../ui/EmptyList';
import type { IconName } from '../../ui/Icon';
import { SearchField } from '../../ui/SearchField';
import { metrics } from '../../ui/theme';
import { RowList } from '../lists/RowList';
import { useBottomClearance } from '../Page';
import { Unloaded } from '../sharing/parts';
import { useLayers } from './layers';

interface Props<Row, Query> {
  list: Listing<Row, Query>;
  filter?: Partial<Query>;
  /** For when it is empty. */
  icon: IconName;
  /** What to do about it being empty. */
  advice?: string;
  inSheet?: boolean;
  row(row: Row, first: boolean): ReactElement;
  /** Goes between the search field and the rows. */
  children?: ReactNode;
}

/** A list that the backend searches and sends in pages. */
export function LongList<Row extends { id: string }, Query extends ListQuery>(
  props: Props<Row, Query>,
) {
  const { list, filter, icon, advice, inSheet, row, children } = props;
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  const [typed, setTyped] = useState('');
  const { rows, error, more, reload } = useAdminList(list, filter, typed, useLayers().revision);
  const unloaded = <Unloaded {...{ error, reload }} />;
  const nothing =
    typed === '' ? (advice ?? t('admin.nothing')) : t('search.noResults', { query: typed });
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('admin.search')} value={typed} onChange={setTyped} />
      </View>
      {children}
      <RowList
        data={rows}
        clearance={inSheet ? 0 : clearance}
        renderItem={({ item, index }) => row(item, index === 0)}
        onEndReached={more}
        onRefresh={inSheet ? undefined : async () => reload()}
        ListEmptyComponent={rows ? <EmptyList icon={icon} text={nothing} /> : unloaded}
        ListFooterComponent={rows && error ? unloaded : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingHorizontal: metrics.gutter, paddingBottom: 8 },
});
