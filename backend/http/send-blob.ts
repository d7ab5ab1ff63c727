import type { FastifyReply, FastifyRequest } from 'fastify';
import type { OutgoingHttpHeaders } from 'node:http';
import parseRange from 'range-parser';
import { SatchelError } from '../../contract/errors';
import type { BlobSource } from '../storage/blob-store';

export interface Download {
  source: BlobSource;
  sizeBytes: number;
  mimeType: string;
  /** SHA-256 in hex. In quotes it is the ETag. */
  checksum: string;
}

const sentWhole = 256 * 1024;

export function clientHas(request: FastifyRequest, etag: string): boolean {
  const opaque = (tag: string) => tag.trim().replace(/^W\//, '');
  const held = request.headers['if-none-match']?.split(',').map(opaque) ?? [];
  return held.includes('*') || held.includes(opaque(etag));
}

/** Null means the whole blob, which is also the answer to several ranges or a malformed one. */
function wantedRange({ headers }: FastifyRequest, sizeBytes: number, etag: string) {
  if (sizeBytes === 0 || (headers['if-range'] ?? etag) !== etag) return null;
  if (!headers.range?.startsWith('bytes=')) return null;
  // The parser refuses a suffix longer than the blob, which HTTP reads as all of it.
  const range = headers.range.replace(/(?<==-)\d+$/, (last) => `${Math.min(+last, sizeBytes)}`);
  const ranges = parseRange(sizeBytes, range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : null;
}

/** Answers with stored bytes, honouring Range and ETag. A browser will save them, never run them. */
export async function sendBlob(reply: FastifyReply, download: Download): Promise<FastifyReply> {
  const { request } = reply;
  const { source, sizeBytes, mimeType, checksum } = download;
  const etag = `"${checksum}"`;
  reply.headers({ etag, 'accept-ranges': 'bytes' });
  if (clientHas(request, etag)) return reply.code(304).send();

  const range = wantedRange(request, sizeBytes, etag);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new SatchelError('range_not_satisfiable', `The file has ${sizeBytes} bytes.`);
  }
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  const length = end - start + 1;
  const small = length <= sentWhole && (await source.read(start, length));
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  reply.headers({
    'content-type': mimeType,
    'content-length': length,
    'content-disposition': reply.getHeader('content-disposition') ?? 'attachment',
  });
  if (small) return reply.send(small);

  reply.hijack().raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  try {
    if (request.method !== 'HEAD') await source.copyTo(reply.raw, start, length);
    reply.raw.end();
  } catch (error) {
    if (!reply.raw.destroyed) request.log.error(error);
    reply.raw.destroy();
  }
  return reply;
}
