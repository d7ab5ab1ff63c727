import { useEffect, useState } from 'react';
import type { ViewerFrame } from './types';

/**
 * Runs a memoised `load` and gives its result, or null meanwhile. A rejection goes to the frame.
 * The signal aborts when the result is no longer wanted: release resources on it.
 */
export function useLoaded<Result>(
  frame: Pick<ViewerFrame, 'fail'>,
  load: (signal: AbortSignal) => Promise<Result>,
): Result | null {
  const [loaded, setLoaded] = useState<{ by: typeof load; result: Result } | null>(null);
  useEffect(() => {
    const wanted = new AbortController();
    load(wanted.signal).then(
      (result) => wanted.signal.aborted || setLoaded({ by: load, result }),
      (error: unknown) => wanted.signal.aborted || frame.fail(error),
    );
    return () => wanted.abort();
  }, [frame, load]);
  return loaded?.by === load ? loaded.result : null;
}
