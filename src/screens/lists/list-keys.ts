// Keyboard use of a list in a browser. Rows carry their index in `data-row`.
import type { KeyboardEvent } from 'react';

export interface KeyTarget {
  count: number;
  /** Resolves once the row is rendered. */
  reveal(index: number): Promise<void> | undefined;
  toggle(index: number): void;
  rename(index: number): void;
  remove(index: number): void;
  selectAll(): void;
  /** Given while there is a selection. */
  clear?(): void;
}

const rowsPerPage = 8;

export function onListKey(event: KeyboardEvent<HTMLElement>, list: KeyTarget): void {
  const page = event.currentTarget;
  const focused = event.target as HTMLElement;
  // React also brings events here from sheets, which lie elsewhere in the document.
  if (!page.contains(focused)) return;
  const typing = focused.tagName === 'INPUT';
  const row = focused.closest<HTMLElement>('[data-row]')?.dataset.row;
  const index = Number(row ?? -1);

  async function focusRow(wanted: number) {
    const target = Math.max(0, Math.min(wanted, list.count - 1));
    const find = () => page.querySelector<HTMLElement>(`[data-row="${target}"]`);
    if (!find()) await list.reveal(target);
    find()?.focus();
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
  const command = commands[event.key];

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
