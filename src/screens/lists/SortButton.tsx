import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import type { Sorting } from '../../container/types';
import { selectSorting, sortingChosen } from '../../state/browsing-slice';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { IconButton } from '../../ui/IconButton';
import { anchorOf, type Anchor } from '../../ui/Sheet';
import { usePlace } from '../routes';

const orders = {
  nameUp: { field: 'name', descending: false },
  nameDown: { field: 'name', descending: true },
  dateDown: { field: 'date', descending: true },
  dateUp: { field: 'date', descending: false },
  sizeDown: { field: 'size', descending: true },
  sizeUp: { field: 'size', descending: false },
} satisfies Record<string, Sorting>;

const names = Object.keys(orders) as (keyof typeof orders)[];

export function SortButton() {
  const { t } = useTranslation();
  const { shown } = usePlace();
  const dispatch = useDispatch();
  const { field, descending } = useSelector(selectSorting);
  const [sheet, setSheet] = useState<{ anchor?: Anchor } | null>(null);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        size={18}
        label={t('sort.title')}
        onPress={(event) => setSheet({ anchor: anchorOf(event) })}
      />
      {shown && sheet && (
        <ChoiceSheet
          title={t('sort.title')}
          anchor={sheet.anchor}
          choices={names.map((value) => ({ value, label: t(`sort.orders.${value}`) }))}
          chosen={`${field}${descending ? 'Down' : 'Up'}` as const}
          onChoose={(name) => dispatch(sortingChosen(orders[name]))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
