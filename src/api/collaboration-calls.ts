import type {
  ActivityPage,
  Colleague,
  ColleagueQuery,
  CommentPage,
  FileShares,
  FolderMember,
  MadeLink,
  NewComment,
  NewShare,
} from '../../contract/collaboration';
import type { Permission } from '../../contract/model';
import { dataOf, type Send } from './client';
import { filePath } from './file-calls';

/** Calls about shares, members, comments and activity. */
export function collaborationCalls(send: Send) {
  const get = <Data>(url: string, params?: object) => dataOf(send<Data>({ url, params }));
  const post = <Data>(url: string, data?: object) =>
    dataOf(send<Data>({ method: 'post', url, data }));
  const membersPath = (folderId: string) => `/folders/${encodeURIComponent(folderId)}/members`;
  return {
    colleagues: (query: ColleagueQuery) => get<{ colleagues: Colleague[] }>('/colleagues', query),
    shares: (fileId: string) => get<FileShares>(`${filePath(fileId)}/shares`),
    share: (fileId: string, share: NewShare) => post(`${filePath(fileId)}/shares`, share),
    link: (fileId: string, expiresAt: string) =>
      post<MadeLink>(`${filePath(fileId)}/links`, { expiresAt }),
    /** Ends a share or a link. */
    revoke: (id: string) => dataOf(send({ method: 'delete', url: `/shares/${id}` })),
    members: (folderId: string) => get<{ members: FolderMember[] }>(membersPath(folderId)),
    setMember(folderId: string, colleagueId: string, permission: Permission | null) {
      const url = `${membersPath(folderId)}/${colleagueId}`;
      const request = permission ? { method: 'put', data: { permission } } : { method: 'delete' };
      return dataOf(send({ url, ...request }));
    },
    comments: (fileId: string, cursor?: string) =>
      get<CommentPage>(`${filePath(fileId)}/comments`, { cursor }),
    comment: (fileId: string, comment: NewComment) => post(`${filePath(fileId)}/comments`, comment),
    activity: (cursor?: string) => get<ActivityPage>('/activity', { cursor }),
    markMentionsSeen: () => post('/activity/seen'),
  };
}

export type CollaborationCalls = ReturnType<typeof collaborationCalls>;
