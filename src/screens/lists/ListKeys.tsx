// Keyboard use of a list in a browser. A row and its menu button carry its index in `data-row`.
import { useEffect, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { browserOnly } from '../../ui/browser-only';
import { usePlace } from '../routes';

interface KeyTarget {
  count: number;
  /** Scrolls to a row, which is rendered some frames later. */
  reveal(index: number): Promise<void> | undefined;
  toggle(index: number): void;
  rename(index: number): void;
  remove(index: number): void;
  selectAll(): void;
  /** Given while there is a selection. */
  clear?(): void;
}

const rowsPerPage = 8;

/** The list recycles its rows, so their order in the document is not the order on screen. */
function tabInScreenOrder(event: KeyboardEvent<HTMLElement>) {
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('input, [tabindex="0"]')];
  const rowOf = (stop: HTMLElement) => Number(stop.dataset.row ?? NaN);
  const inRows = stops.filter((stop) => rowOf(stop) >= 0).sort((a, b) => rowOf(a) - rowOf(b));
  const ordered = stops.map((stop) => (rowOf(stop) >= 0 ? inRows.shift() : stop));
  const at = ordered.indexOf(event.target as HTMLElement);
  if (at < 0) return;
  const next = ordered[at + (event.shiftKey ? -1 : 1)];
  if (next) event.preventDefault();
  // With no next stop, the browser leaves the page from the document's last or first one.
  (next ?? stops.at(event.shiftKey ? 0 : -1))?.focus({ preventScroll: !next });
}

let latestKey: KeyboardEvent<HTMLElement> | undefined;

function onListKey(event: KeyboardEvent<HTMLElement>, list: KeyTarget): void {
  latestKey = event;
  const page = event.currentTarget;
  const focused = event.target as HTMLElement;
  // React also brings events here from sheets, which lie elsewhere in the document.
  if (!page.contains(focused)) return;
  if (event.key === 'Tab') return tabInScreenOrder(event);
  const typing = focused.tagName === 'INPUT';
  const { row } = focused.dataset;
  const index = Number(row ?? -1);

  async function focusRow(wanted: number) {
    const target = Math.max(0, Math.min(wanted, list.count - 1));
    const find = () => page.querySelector<HTMLElement>(`[data-row="${target}"]`);
    if (find()) return find()?.focus();
    await list.reveal(target);
    // Rows are recycled for some frames after a jump, which takes the focus away again.
    for (let frame = 0, steady = 0; frame < 120 && steady < 10 && latestKey === event; frame++) {
      steady = find() === document.activeElement ? steady + 1 : 0;
      find()?.focus();
      await new Promise(requestAnimationFrame);
    }
  }

  const steps: Record<string, number> = {
    ArrowUp: index - 1,
    PageUp: index - rowsPerPage,
    PageDown: index + rowsPerPage,
    Home: 0,
    End: list.count - 1,
  };
  const commands: Record<string, (index: number) => void> = {
    ' ': list.toggle,
    F2: list.rename,
    Delete: list.remove,
  };
  const step = steps[event.key];
  const pressesMenu = event.key === ' ' && focused.hasAttribute('aria-haspopup');
  const command = !pressesMenu && commands[event.key];

  if (event.key === 'ArrowDown') void focusRow(index + 1);
  else if (typing) return;
  else if (event.key === 'Escape' && list.clear) list.clear();
  else if (event.key === 'a' && (event.ctrlKey || event.metaKey)) list.selectAll();
  else if (row === undefined) return;
  else if (step !== undefined) void focusRow(step);
  else if (command) command(index);
  else return;
  event.preventDefault();
  event.stopPropagation();
}

export function ListKeys({ children, ...list }: KeyTarget & { children: ReactNode }) {
  const { shown } = usePlace();
  const page = useRef<View>(null);
  const [lastFocused, setLastFocused] = useState<HTMLElement>();
  const row = lastFocused?.dataset.row ? lastFocused : undefined;

  // The focus is lost when its page is covered or its row leaves, and the keys with it.
  useEffect(() => {
    if (Platform.OS !== 'web' || !shown) return;
    const focused = document.activeElement ?? document.body;
    if (focused !== document.body && !focused.closest('[aria-hidden=true]')) return;
    (row?.isConnected ? row : (page.current as unknown as HTMLElement)).focus({
      preventScroll: true,
    });
  }, [shown, list.count, row]);

  const handlers = browserOnly({
    tabIndex: -1,
    onKeyDownCapture: (event: KeyboardEvent<HTMLElement>) => onListKey(event, list),
    onFocus: ({ target }: { target: HTMLElement }) => setLastFocused(target),
  });
  return (
    <View ref={page} style={styles.page} {...handlers}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
