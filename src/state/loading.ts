// Hooks that turn the container's promises into what a render can show.
import { useCallback, useEffect, useRef, useState } from 'react';
import { codeOf, hasCode, type ErrorCode } from '../../contract/errors';

/** The value once it has stopped changing for a moment. */
export function useSettled<Value>(value: Value, milliseconds: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return settled;
}

type Load<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  from?: Load<Value>;
  value?: Value;
  error?: ErrorCode;
}

/** Loads again when `load` or `revision` changes. The last value stays until the next arrives. */
export function useLoaded<Value>(load: Load<Value>, revision: unknown = 0) {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const controller = new AbortController();
    const settle = (next: Outcome<Value>) => {
      if (!controller.signal.aborted) setOutcome({ from: load, ...next });
    };
    load(controller.signal).then(
      (value) => settle({ value }),
      (error) => settle({ error: codeOf(error) }),
    );
    return () => controller.abort();
  }, [load, revision, attempt]);
  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  return { value: outcome.value, error: outcome.error, current: outcome.from === load, reload };
}

type FetchPage<Page> = (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;

/** A list that arrives in pages. A new `revision` fetches as many again, so the place is kept. */
export function usePages<Page extends { next: string | null }>(
  fetchPage: FetchPage<Page>,
  revision: unknown,
) {
  const [wanted, setWanted] = useState({ fetchPage, count: 1 });
  const count = wanted.fetchPage === fetchPage ? wanted.count : 1;
  const held = useRef({ fetchPage, revision, pages: [] as Page[] });
  const load = useCallback(
    async (signal: AbortSignal) => {
      const fresh = held.current.fetchPage === fetchPage && held.current.revision === revision;
      const pages = fresh && held.current.pages.length < count ? [...held.current.pages] : [];
      try {
        while (pages.length < count && pages.at(-1)?.next !== null) {
          pages.push(await fetchPage(pages.at(-1)?.next ?? undefined, signal));
        }
      } catch (failure) {
        if (hasCode(failure, 'not_found', 'forbidden')) held.current.pages = [];
        if (held.current.fetchPage !== fetchPage || held.current.pages.length === 0) throw failure;
        return { fetchPage, pages: held.current.pages, failure: codeOf(failure) };
      }
      if (!signal.aborted) held.current = { fetchPage, revision, pages };
      return { fetchPage, pages };
    },
    [fetchPage, revision, count],
  );
  const { value, error, current, reload } = useLoaded(load);
  return {
    pages: value?.pages,
    /** Comes beside the pages already held, unless it says that access has ended. */
    error: current ? (error ?? value?.failure) : undefined,
    /** False while the pages are those of an earlier `fetchPage`. */
    current: value?.fetchPage === fetchPage,
    reload,
    more() {
      if (value?.failure) reload();
      else if (current && value?.pages.at(-1)?.next) setWanted({ fetchPage, count: count + 1 });
    },
  };
}

/** Runs one task at a time for a form, and keeps its failure to show beside the field. */
export function useSubmission() {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ErrorCode | null>(null);
  const running = useRef(false);
  const submit = useCallback(async (task: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await task();
    } catch (failure) {
      if (codeOf(failure) !== 'cancelled') setError(codeOf(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  return { busy, error, submit, isRunning: () => running.current };
}
