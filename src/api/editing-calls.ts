import type { Bytes } from '../../contract/bytes';
import type {
  EditingSession,
  SaveRequest,
  Saved,
  SessionRequest,
  TypedVersion,
  VersionPage,
} from '../../contract/editing';
import { limits } from '../../contract/protocol';
import { dataOf, type Send } from './client';
import { filePath } from './file-calls';
import { silenceMs } from './transport';

/** The backend says nothing while it works on a document. */
const timeout = silenceMs + limits.officeSeconds * 1000;

/** Calls about versions and editing sessions. */
export function editingCalls(send: Send) {
  const versionPath = (fileId: string, id: string) => `${filePath(fileId)}/versions/${id}`;
  return {
    versions: (fileId: string, cursor?: string) =>
      dataOf(send<VersionPage>({ url: `${filePath(fileId)}/versions`, params: { cursor } })),
    version: (fileId: string, id: string) =>
      dataOf(send<TypedVersion>({ url: versionPath(fileId, id) })),
    restoreVersion: (fileId: string, id: string) =>
      send({ method: 'post', url: `${versionPath(fileId, id)}/restore` }),

    session(fileId: string, id: string) {
      const url = `${filePath(fileId)}/edits/${id}`;
      return {
        open: (data: SessionRequest) =>
          dataOf(send<EditingSession>({ method: 'put', url, data, timeout })),
        save: (data: SaveRequest) =>
          dataOf(send<Saved>({ method: 'post', url: `${url}/save`, data, timeout })),
        page: (page: number, signal: AbortSignal) =>
          dataOf(
            send<Bytes>({
              url: `${url}/pages/${page}`,
              responseType: 'arraybuffer',
              signal,
              timeout,
            }),
          ),
      };
    },
  };
}

export type EditingCalls = ReturnType<typeof editingCalls>;
