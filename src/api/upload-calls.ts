import type { AxiosResponse } from 'axios';
import { toBase64, utf8, type Bytes } from '../../contract/bytes';
import { headers } from '../../contract/protocol';
import type { Send } from './client';
import type { ReplyHeaders } from './transport';

export interface UploadPosition {
  offset: number;
  /** Set once the backend has the whole file durably. */
  fileId: string | null;
}

const tus = { 'Tus-Resumable': '1.0.0' };
const withBytes = { ...tus, 'Content-Type': 'application/offset+octet-stream' };

function positionOf(reply: AxiosResponse): UploadPosition {
  const replyHeaders = reply.headers as ReplyHeaders;
  return {
    offset: Number(replyHeaders['upload-offset'] ?? 0),
    fileId: replyHeaders[headers.fileId] ?? null,
  };
}

/** tus 1.0 with creation-with-upload, sent through the one axios instance for its refresh. */
export function uploadCalls(send: Send) {
  return {
    async create(
      metadata: Record<string, string>,
      sizeBytes: number,
      data: Bytes,
      signal: AbortSignal,
    ) {
      const pairs = Object.entries(metadata).map(
        ([key, value]) => `${key} ${toBase64(utf8(value))}`,
      );
      const reply = await send({
        method: 'post',
        url: '/files',
        headers: { ...withBytes, 'Upload-Length': sizeBytes, 'Upload-Metadata': pairs.join(',') },
        data,
        signal,
      });
      // The path alone, so that the bearer token can go to no other host.
      const url = new URL(String(reply.headers.location), 'https://server').pathname;
      return { ...positionOf(reply), url };
    },
    position: (url: string, signal: AbortSignal) =>
      send({ method: 'head', url, headers: tus, signal }).then(positionOf),
    append: (url: string, offset: number, data: Bytes, signal: AbortSignal) =>
      send({
        method: 'patch',
        url,
        headers: { ...withBytes, 'Upload-Offset': offset },
        data,
        signal,
      }).then(positionOf),
    abandon: (url: string) => send({ method: 'delete', url, headers: tus }),
  };
}

export type UploadCalls = ReturnType<typeof uploadCalls>;
