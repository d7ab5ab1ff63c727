import type { AxiosResponse } from 'axios';
import type { Bytes } from '../../contract/bytes';
import { SatchelError } from '../../contract/errors';
import type { DerivedPart, Part } from '../../contract/parts';
import { limits } from '../../contract/protocol';
import type { BundleRequest, Plans } from '../../contract/sync';
import { dataOf, type Send } from './client';
import { filePath } from './file-calls';
import { silenceMs, type ReplyHeaders } from './transport';

export interface PartAddress {
  fileId: string;
  versionId: string;
  part: Part;
}

/** From `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

export interface PartPiece {
  bytes: Bytes;
  sizeBytes: number;
  mimeType: string;
  checksum: string;
}

type OnChunk = (chunk: Bytes) => void | Promise<void>;

const checksumOf = (headers: ReplyHeaders) => /[0-9a-f]{64}/.exec(headers.etag ?? '')?.[0] ?? '';

function pieceOf(reply: AxiosResponse<Bytes>): PartPiece {
  const headers = reply.headers as ReplyHeaders;
  return {
    bytes: reply.data,
    sizeBytes: Number(headers['content-range']?.split('/')[1] ?? reply.data.length),
    mimeType: headers['content-type']?.split(';')[0] ?? 'application/octet-stream',
    checksum: checksumOf(headers),
  };
}

/** Calls that carry a file's bytes to the device. */
export function contentCalls(send: Send) {
  const request = ({ fileId, versionId, part }: PartAddress, { start, end }: Span) => ({
    url: `${filePath(fileId)}/${part}`,
    params: { version: versionId },
    headers: { Range: `bytes=${start}-${end - 1}` },
    responseType: 'arraybuffer' as const,
  });

  return {
    /** Null while the backend is still making the part. */
    async piece(address: PartAddress, span: Span, signal: AbortSignal): Promise<PartPiece | null> {
      const reply = await send<Bytes>({ ...request(address, span), signal });
      return reply.status === 202 ? null : pieceOf(reply);
    },

    async stream(
      address: PartAddress,
      checksum: string,
      span: Span,
      onChunk: OnChunk,
      signal: AbortSignal,
    ) {
      const ranged = request(address, span);
      await send({
        ...ranged,
        // A large file of an internal repository has its checksum as its ETag only if asked so.
        headers: { ...ranged.headers, 'If-Range': `"${checksum}"` },
        signal,
        onChunk(chunk, headers) {
          const from = Number(/\d+/.exec(headers['content-range'] ?? '0')?.[0]);
          if (checksumOf(headers) !== checksum || from !== span.start) {
            throw new SatchelError('copy_damaged', 'The server sent other bytes than it planned.');
          }
          return onChunk(chunk);
        },
      });
    },

    plan: (fileIds: string[], signal: AbortSignal) =>
      dataOf(send<Plans>({ method: 'post', url: '/offline/plan', data: { fileIds }, signal })),

    async bundle(data: BundleRequest, onChunk: OnChunk, signal: AbortSignal) {
      await send({ method: 'post', url: '/offline/bundle', data, onChunk, signal });
    },

    derive: (fileId: string, name: string, part: DerivedPart, data: Bytes, signal: AbortSignal) =>
      send<Bytes>({
        method: 'post',
        url: `${filePath(fileId)}/derive`,
        params: { name, part },
        headers: { 'Content-Type': 'application/octet-stream' },
        responseType: 'arraybuffer',
        timeout: silenceMs + limits.officeSeconds * 1000,
        data,
        signal,
      }).then(pieceOf),
  };
}

export type ContentCalls = ReturnType<typeof contentCalls>;
