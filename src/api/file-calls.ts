import type {
  DeletedItems,
  FilePatch,
  FolderPatch,
  Listing,
  ListingQuery,
  OpenedFiles,
  Overview,
  SearchQuery,
  SearchResult,
} from '../../contract/browsing';
import type { FileView, Folder, Policy } from '../../contract/model';
import type { SourceCheck, SourceReport } from '../../contract/repositories';
import type { Changes, SyncReply, SyncRequest } from '../../contract/sync';
import { dataOf, type Send } from './client';

interface Item {
  kind: 'file' | 'folder';
  id: string;
}

// An id can come from the address bar.
const pathOf = ({ kind, id }: Item) => `/${kind}s/${encodeURIComponent(id)}`;
export const filePath = (id: string) => pathOf({ kind: 'file', id });
const folderPath = (id: string) => pathOf({ kind: 'folder', id });

/** Calls about names, places and changes. */
export function fileCalls(send: Send) {
  const get = <Data>(url: string, params?: object) => dataOf(send<Data>({ url, params }));
  const post = <Data>(url: string, data?: object) =>
    dataOf(send<Data>({ method: 'post', url, data }));
  return {
    policy: () => get<Policy>('/policy'),
    overview: () => get<Overview>('/overview'),
    changes: (cursor: number) => get<Changes>('/changes', { cursor }),
    sync: (request: SyncRequest) => post<SyncReply>('/sync', request),
    checkSources: (request: SourceCheck) => post<SourceReport>('/sources/check', request),
    listing: (id: string, query: ListingQuery) =>
      get<Listing>(folderPath(id), { ...query, source: 'skip' }),
    file: (id: string, timeout?: number) => dataOf(send<FileView>({ url: filePath(id), timeout })),
    search: (params: SearchQuery, timeout: number, signal?: AbortSignal) =>
      dataOf(send<SearchResult>({ url: '/search', params, timeout, signal })),
    deleted: (cursor?: string) => get<DeletedItems>('/deleted', { cursor }),
    reportOpened: (opened: OpenedFiles) => post('/recent', opened),
    setFavourite: (item: Item, favourite: boolean) =>
      send({ method: favourite ? 'put' : 'delete', url: `${pathOf(item)}/favourite` }),
    createFolder: (parentId: string, name: string) => post<Folder>('/folders', { parentId, name }),
    update: (item: Item, data: FilePatch | FolderPatch) =>
      send({ method: 'patch', url: pathOf(item), data }),
    remove: (item: Item) => send({ method: 'delete', url: pathOf(item) }),
    restore: (item: Item) => post(`${pathOf(item)}/restore`),
  };
}

export type FileCalls = ReturnType<typeof fileCalls>;
