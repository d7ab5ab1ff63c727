import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ListQuery } from '../../contract/admin';
import type { Listing } from '../api/admin-calls';
import { useStatus } from './container';
import { useLoaded, usePages, useSettled } from './loading';
import { useOverview, useWorkspace } from './workspace';

export type { Listing, ManagementSecret } from '../api/admin-calls';

export const useAdministration = () => useWorkspace().administration;
export const useIsAdministrator = () => useOverview().user.role === 'admin';

/** Loads again on a new `revision`, when the network returns, and every `pollMs` if given. */
export function useAdminValue<Value>(load: () => Promise<Value>, revision = 0, pollMs?: number) {
  const [polls, setPolls] = useState(0);
  const loaded = useLoaded(load, `${revision} ${polls} ${useStatus().online}`);
  const { value, error } = loaded;
  // Counted from each answer, so that a slow one is never overtaken by the next question.
  useEffect(() => {
    if (!pollMs || !(value || error)) return;
    const timer = setTimeout(() => setPolls((count) => count + 1), pollMs);
    return () => clearTimeout(timer);
  }, [pollMs, value, error]);
  return loaded;
}

/** The rows of a long list that match `filter` and what has been typed. */
export function useAdminList<Row, Query extends ListQuery>(
  list: Listing<Row, Query>,
  filter: Partial<Query> | undefined,
  typed: string,
  revision: number,
) {
  const query = JSON.stringify({ ...filter, q: useSettled(typed, 200) });
  const fetchPage = useCallback(
    (cursor?: string) => list({ ...JSON.parse(query), cursor }),
    [list, query],
  );
  const { pages, ...rest } = usePages(fetchPage, `${revision} ${useStatus().online}`);
  return { ...rest, rows: useMemo(() => pages?.flatMap((page) => page.rows), [pages]) };
}
