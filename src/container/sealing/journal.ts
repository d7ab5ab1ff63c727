import { hasCode } from '../../../contract/errors';
import { coalesced, ignoreFailure } from '../tasks';
import type { SealedStore } from './store';

type Tables = Record<string, unknown>;
/** A row without a value was deleted. */
type Row = [table: string, key: string, value?: unknown];
interface Page {
  /** Holds every row, so earlier pages do not count. */
  whole: boolean;
  rows: Row[];
}

export interface Journal<Schema extends Tables> {
  table<Name extends keyof Schema & string>(name: Name): ReadonlyMap<string, Schema[Name]>;
  /** Takes effect in memory at once, and on disk with the next `save` that succeeds. */
  set<Name extends keyof Schema & string>(
    name: Name,
    key: string,
    value: Schema[Name] | undefined,
  ): void;
  /** Stores all unsaved rows, or none. */
  save(): Promise<void>;
  /** Sets and saves one row, and puts the old value back if that fails. */
  commit<Name extends keyof Schema & string>(
    name: Name,
    key: string,
    value: Schema[Name] | undefined,
  ): Promise<void>;
  /** A page could not be read, so some rows may be old or missing. */
  damaged: boolean;
}

const pagesBetweenCompactions = 64;

/**
 * Sealed tables whose writes cost what changed: each save adds one page of changed rows.
 * `names` are the area's names; `beforePage` stores whatever the unsaved rows point to.
 */
export async function openJournal<Schema extends Tables>(
  store: SealedStore,
  title: string,
  names: string[],
  beforePage?: () => Promise<void>,
): Promise<Journal<Schema>> {
  const tables = new Map<string, Map<string, unknown>>();
  const table = (name: string) => tables.get(name) ?? tables.set(name, new Map()).get(name)!;
  const apply = ([name, key, value]: Row) =>
    value === undefined ? table(name).delete(key) : table(name).set(key, value);

  const prefix = `${title}-`;
  let numbers = names
    .filter((name) => name.startsWith(prefix))
    .map((name) => Number(name.slice(prefix.length)))
    .sort((a, b) => a - b);
  let next = (numbers.at(-1) ?? 0) + 1;
  const pages = await Promise.all(
    numbers.map((number) =>
      store.getDocument<Page>(prefix + number).catch((error: unknown) => {
        if (hasCode(error, 'copy_damaged')) return null;
        throw error;
      }),
    ),
  );
  for (const page of pages) {
    if (page?.whole) tables.clear();
    page?.rows.forEach(apply);
  }
  const damaged = pages.includes(null);

  let mustCompact = damaged;
  let unsaved = new Map<string, Row>();

  const allRows = () =>
    [...tables].flatMap(([name, rows]) => [...rows].map(([key, value]): Row => [name, key, value]));
  // A large table waits for more pages, so that compacting it stays a small share of each write.
  const compactionDue = () =>
    numbers.length >=
    pagesBetweenCompactions + [...tables.values()].reduce((sum, rows) => sum + rows.size, 0) / 250;

  const save = coalesced(async () => {
    if (unsaved.size === 0) return;
    const taken = unsaved;
    unsaved = new Map();
    const whole = mustCompact || compactionDue();
    const page: Page = { whole, rows: whole ? allRows() : [...taken.values()] };
    try {
      await beforePage?.();
      await store.putDocuments([[prefix + next, page]]);
    } catch (error) {
      unsaved = new Map([...taken, ...unsaved]);
      throw error;
    }
    const earlier = numbers;
    numbers = whole ? [next++] : [...numbers, next++];
    if (!whole) return;
    mustCompact = false;
    await store.remove(earlier.map((number) => prefix + number)).catch(ignoreFailure);
  });

  function set(name: string, key: string, value: unknown) {
    if (value === undefined && !table(name).has(key)) return;
    const row: Row = value === undefined ? [name, key] : [name, key, value];
    apply(row);
    unsaved.set(`${name}/${key}`, row);
  }

  return {
    table: table as Journal<Schema>['table'],
    set,
    save,
    damaged,
    async commit(name, key, value) {
      const before = table(name).get(key);
      set(name, key, value);
      try {
        await save();
      } catch (error) {
        set(name, key, before);
        throw error;
      }
    },
  };
}
