import { useMemo, useState } from 'react';
import type { Entry } from '../../state/entries';

const none: ReadonlySet<string> = new Set();

/** Which of the listed entries are selected. One that leaves the list leaves the selection. */
export function useSelection(entries: Entry[]) {
  const [ids, setIds] = useState(none);
  const selected = useMemo(
    () => (ids.size === 0 ? [] : entries.filter(({ id }) => ids.has(id))),
    [entries, ids],
  );
  const commands = useMemo(() => {
    const listed = (held: ReadonlySet<string>) =>
      new Set(entries.filter(({ id }) => held.has(id)).map(({ id }) => id));
    return {
      clear: () => setIds(none),
      all: () => setIds(new Set(entries.map(({ id }) => id))),
      toggle: ({ id }: Entry) =>
        setIds((held) => {
          const next = listed(held);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      /** Adds everything between the entry chosen last and this one. */
      extendTo: (entry: Entry) =>
        setIds((held) => {
          const last = [...held].at(-1);
          const to = entries.indexOf(entry);
          const found = entries.findIndex(({ id }) => id === last);
          const from = found < 0 ? to : found;
          const range = entries.slice(Math.min(from, to), Math.max(from, to) + 1);
          return new Set([...listed(held), ...range.map(({ id }) => id)]);
        }),
    };
  }, [entries]);
  return { ids, selected, active: selected.length > 0, commands };
}
