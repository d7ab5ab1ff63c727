import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Folder } from '../../../contract/model';
import type { PendingUpload } from '../../container/types';
import { haptics } from '../../platform/haptics';
import { isFile, type Entry } from '../../state/entries';
import { usePreparedViewer } from '../../state/viewing/use-prepared-viewer';
import { useBackDismisses } from '../../ui/system-back';
import { useToastsAbove } from '../../ui/toasts';
import { useBottomClearance } from '../Page';
import { useFolderName } from '../roots';
import { useGo, usePlace } from '../routes';
import type { Task } from '../tasks/task';
import { Tasks } from '../tasks/Tasks';
import { useEntryCommands } from '../tasks/commands';
import { EntryRow, type RowEvents } from './EntryRow';
import { ListKeys } from './ListKeys';
import { RowList } from './RowList';
import { useSelection } from './selection';
import { SelectionBar } from './SelectionBar';
import { DownloadsCard } from './DownloadsCard';
import { UploadRow } from './UploadRow';

type Row = Entry | PendingUpload;
const isUpload = (row: Row): row is PendingUpload => 'sentBytes' in row;
const typeOf = (row: Row) => (isUpload(row) ? 'upload' : isFile(row) ? 'file' : 'folder');

export interface Listing {
  /** A list with another key starts again at its top. */
  key: string;
  entries: Entry[];
  uploads?: PendingUpload[];
  located?: boolean;
  empty: ReactElement;
  footer?: ReactElement | null;
  onEnd?(): void;
  onRefresh?(): Promise<void>;
}

interface Props {
  listing: Listing;
  /** Replaced by the count and its actions while rows are selected. */
  header: ReactNode;
  /** Between the header and the rows. */
  children: ReactNode;
  /** The folder that the page shows, and those above it. */
  above?: Folder[];
  task: Task | null;
  onTask(task: Task | null): void;
}

/** A page of files and folders, with all that can be done to them. */
export function EntryList({ listing, header, children, above, task, onTask }: Props) {
  const { entries, uploads, located = false } = listing;
  const go = useGo();
  const folderName = useFolderName();
  const { shown, viewedId, offerSiblings } = usePlace();
  const clearance = useBottomClearance();
  const [cardHeight, setCardHeight] = useState(0);
  const list = useRef<FlashListRef<Row>>(null);
  const { ids, selected, active: selecting, commands: selection } = useSelection(entries);
  const commands = useEntryCommands(onTask, selection.clear, above);
  const rows: Row[] = useMemo(
    () => (uploads?.length ? [...uploads, ...entries] : entries),
    [uploads, entries],
  );

  usePreparedViewer(shown ? entries : []);
  useToastsAbove(shown ? cardHeight : 0);
  useBackDismisses(shown && selecting && selection.clear);
  useEffect(() => {
    if (viewedId) offerSiblings(entries.filter(isFile));
  }, [viewedId, entries, offerSiblings]);

  const events = useMemo<RowEvents>(
    () => ({
      press(entry, event) {
        const keys = event?.nativeEvent as Partial<MouseEvent> | undefined;
        if (keys?.shiftKey) return selection.extendTo(entry);
        if (selecting || keys?.ctrlKey || keys?.metaKey) return selection.toggle(entry);
        if (Keyboard.isVisible()) Keyboard.dismiss();
        (isFile(entry) ? go.toFile : go.toFolder)(entry.id);
      },
      select(entry) {
        haptics.selected();
        selection.toggle(entry);
      },
      menu: (entry, anchor) =>
        onTask({ kind: 'menu', anchor, entries: ids.has(entry.id) ? selected : [entry] }),
    }),
    [go, selection, selecting, ids, selected, onTask],
  );

  const markedId = shown ? viewedId : undefined;
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) =>
      isUpload(item) ? (
        <UploadRow
          upload={item}
          first={index === 0}
          onPlace={(upload) => onTask({ kind: 'placeUpload', upload })}
          onDiscard={(upload) => onTask({ kind: 'discardUpload', upload })}
        />
      ) : (
        <EntryRow
          entry={item}
          index={index - (uploads?.length ?? 0)}
          first={index === 0}
          selected={selecting ? ids.has(item.id) : undefined}
          viewed={item.id === markedId}
          located={located}
          folderName={folderName}
          events={events}
        />
      ),
    [selecting, ids, markedId, located, folderName, events, onTask, uploads?.length],
  );

  const at = (index: number) => entries.slice(index, index + 1);

  return (
    <ListKeys
      count={entries.length}
      reveal={(index) => list.current?.scrollToIndex({ index: index + (uploads?.length ?? 0) })}
      toggle={(index) => at(index).forEach(selection.toggle)}
      rename={(index) => commands.run('rename', at(index))}
      remove={(index) => commands.run('delete', selecting ? selected : at(index))}
      selectAll={selection.all}
      clear={selecting ? selection.clear : undefined}
    >
      {selecting ? (
        <SelectionBar
          selected={selected}
          commands={commands}
          onAll={selection.all}
          onClear={selection.clear}
          onMore={(anchor) => onTask({ kind: 'menu', entries: selected, anchor })}
        />
      ) : (
        header
      )}
      {children}
      <RowList
        key={listing.key}
        ref={list}
        data={rows}
        getItemType={typeOf}
        renderItem={renderRow}
        ListEmptyComponent={listing.empty}
        ListFooterComponent={listing.footer}
        onEndReached={listing.onEnd}
        onRefresh={listing.onRefresh}
        clearance={clearance + cardHeight}
      />
      <View
        style={[styles.floating, { bottom: clearance }]}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        {shown && <DownloadsCard />}
      </View>
      {shown && task && (
        <Tasks
          task={task}
          commands={commands}
          onSelect={selecting ? undefined : selection.toggle}
          onClose={() => onTask(null)}
        />
      )}
    </ListKeys>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
});
