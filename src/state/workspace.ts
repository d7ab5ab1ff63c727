// Hooks for components that exist only while the container is open.
import { createContext, useContext, useEffect, useReducer } from 'react';
import type { Holding } from '../../contract/actions';
import type { Workspace } from '../container/types';
import { useRevision } from './container';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('There is no WorkspaceProvider above this component.');
  return workspace;
}

export function usePolicy() {
  useRevision('policy');
  return useWorkspace().policy();
}

export function useOverview() {
  useRevision('overview');
  return useWorkspace().overview();
}

const longestTimer = 2 ** 31 - 1;

/** What the user may do with a file or folder now. It follows policy, refusals and share expiry. */
export function useActions(target: Holding & { id: string }) {
  const workspace = useWorkspace();
  const [expiries, expire] = useReducer((count: number) => count + 1, 0);
  useRevision('policy', 'index');
  const now = workspace.now();
  const ends = (target.shares ?? []).map(({ expiresAt }) => Date.parse(expiresAt ?? ''));
  const nextEnd = Math.min(...ends.filter((end) => end > now));
  useEffect(() => {
    if (nextEnd === Infinity) return;
    const timer = setTimeout(expire, Math.min(nextEnd - workspace.now(), longestTimer));
    return () => clearTimeout(timer);
  }, [workspace, nextEnd, expiries]);
  return workspace.actions(target);
}
