import { SatchelError } from '../../contract/errors';

/** For background work whose failure shows elsewhere, or is made good by its next run. */
export function ignoreFailure(): undefined {
  return undefined;
}

export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = () => {
      clearTimeout(timer);
      reject(new SatchelError('cancelled'));
    };
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', cancel);
      resolve();
    }, ms);
    if (signal.aborted) cancel();
    else signal.addEventListener('abort', cancel);
  });
}

/** One run at a time. Callers that arrive during a run share the next one. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= last = last.catch(ignoreFailure).then(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}

/** Calls `action` once, `ms` after the first of any number of calls. */
export function batched(action: () => void, ms: number, lifetime: AbortSignal): () => void {
  let due = false;
  return () => {
    if (due) return;
    due = true;
    pause(ms, lifetime).then(() => {
      due = false;
      action();
    }, ignoreFailure);
  };
}

const retryMs = { first: 1000, longest: 5 * 60_000 };

/** Once called, runs `task` after ever longer pauses for as long as it fails in a way that may pass. */
export function retried(
  task: () => Promise<void>,
  mayPass: (error: unknown) => boolean,
  lifetime: AbortSignal,
): () => void {
  let running: Promise<void> | null = null;
  async function run() {
    for (let ms = retryMs.first; ; ms = Math.min(retryMs.longest, ms * 2)) {
      await pause(ms, lifetime);
      if (!(await task().then(() => false, mayPass))) return;
    }
  }
  return () => {
    running ??= run()
      .catch(ignoreFailure)
      .finally(() => (running = null));
  };
}

export function every(ms: number, action: () => void, lifetime: AbortSignal): void {
  if (lifetime.aborted) return;
  const timer = setInterval(action, ms);
  lifetime.addEventListener('abort', () => clearInterval(timer));
}

export function* inGroups<Value>(values: readonly Value[], size: number): Generator<Value[]> {
  for (let start = 0; start < values.length; start += size) yield values.slice(start, start + size);
}

/** Runs `open` when first asked, and again only if it failed. */
export function lazily<Value>(open: () => Promise<Value>): () => Promise<Value> {
  let opening: Promise<Value> | undefined;
  return () =>
    (opening ??= open().catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}
