import { useCallback, useMemo } from 'react';
import type { FileKind } from '../../contract/file-kinds';
import { minQueryLength } from '../../contract/text-keys';
import type { SearchPage } from '../container/types';
import { useRevision, useStatus } from './container';
import { usePages, useSettled } from './loading';
import { useWorkspace } from './workspace';

export interface Filters {
  kind?: FileKind;
  repositoryId?: string;
}

export const searchable = (typed: string) => [...typed.trim()].length >= minQueryLength;

const nothing: SearchPage = { files: [], next: null, local: false };

/** Searches as the user types, and again when files change or the network comes or goes. */
export function useSearch(typed: string, { kind, repositoryId }: Filters, folderId?: string) {
  const workspace = useWorkspace();
  const query = typed.trim();
  const q = useSettled(query, 120);
  const changes = useSettled(useRevision('index', 'overview'), 300);
  const { online } = useStatus();
  const fetchPage = useCallback(
    async (cursor: string | undefined, signal: AbortSignal) =>
      !searchable(q)
        ? nothing
        : workspace.search({ q, kind, repositoryId, folderId, cursor }, signal),
    [workspace, q, kind, repositoryId, folderId],
  );
  const { pages, current, ...paging } = usePages(fetchPage, `${changes} ${online}`);
  const files = useMemo(() => pages?.flatMap((page) => page.files) ?? [], [pages]);
  return {
    ...paging,
    query,
    files,
    active: searchable(query),
    answeredQuery: q,
    answered: current && q === query,
    local: pages?.[0]?.local ?? false,
  };
}

export type Search = ReturnType<typeof useSearch>;
