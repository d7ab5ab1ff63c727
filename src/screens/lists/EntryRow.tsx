import { memo } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { dateText, dotted, sizeText } from '../../lib/format';
import { i18n } from '../../lib/translation';
import { isFile, type Entry } from '../../state/entries';
import { useFavouriteIds, useLocalState } from '../../state/marks';
import { browserOnly } from '../../ui/browser-only';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { anchorOf, type Anchor } from '../../ui/Sheet';
import { EntryTile } from './EntryTile';
import { itemCountText } from './item-count';
import { badges, localStatusText } from './local-status';

export interface RowEvents {
  press(entry: Entry, event?: GestureResponderEvent): void;
  select(entry: Entry): void;
  menu(entry: Entry, anchor?: Anchor): void;
}

interface Props {
  entry: Entry;
  index: number;
  first: boolean;
  /** Undefined unless the list is selecting. */
  selected?: boolean;
  viewed: boolean;
  /** Also names the file's folder, in lists that mix folders. */
  located: boolean;
  /** Changes with the language, which spares each row the cost of `useTranslation`. */
  folderName(id: string, name: string): string;
  events: RowEvents;
}

export const EntryRow = memo(function EntryRow(props: Props) {
  const { entry, index, first, selected, viewed, located, folderName, events } = props;
  const { t } = i18n;
  const local = useLocalState(entry);
  const starred = useFavouriteIds().has(entry.id);
  const name = folderName(entry.id, entry.name);
  const badge = badges[local.state];
  const facts = isFile(entry)
    ? dotted(
        sizeText(entry.sizeBytes),
        dateText(entry.updatedAt),
        located && entry.folderName !== null && folderName(entry.folderId, entry.folderName),
      )
    : itemCountText(entry);
  const status = badge && localStatusText(local);
  const unsettled = badge && local.state !== 'available';
  const selecting = selected !== undefined;

  function onContextMenu(event: MouseEvent & GestureResponderEvent) {
    event.preventDefault();
    // A long touch raises this event too, and has already begun a selection.
    if ((event.nativeEvent as { pointerType?: string }).pointerType === 'touch') return;
    events.menu(entry, { x: event.clientX, y: event.clientY });
  }

  return (
    <ListRow
      accessibilityState={{ selected }}
      aria-label={[name, facts, starred && t('facts.favourite'), status].filter(Boolean).join(', ')}
      tile={<EntryTile entry={entry} badge={badge} />}
      name={name}
      detail={unsettled ? (status ?? facts) : facts}
      detailTone={unsettled ? badge.tone : 'secondary'}
      starred={starred}
      checked={selected}
      first={first}
      highlighted={selected ?? viewed}
      onPress={(event) => events.press(entry, event)}
      onLongPress={() => events.select(entry)}
      {...browserOnly({
        onContextMenu,
        dataSet: { row: index },
        'aria-pressed': selected,
        'aria-current': viewed || undefined,
      })}
      trailing={
        !selecting && (
          <IconButton
            icon="ellipsis-vertical"
            shape="bare"
            tone="secondary"
            size={18}
            label={t('actions.for', { name })}
            {...browserOnly({ dataSet: { row: index }, 'aria-haspopup': 'dialog' })}
            onPress={(event) => events.menu(entry, anchorOf(event))}
          />
        )
      }
    />
  );
});
