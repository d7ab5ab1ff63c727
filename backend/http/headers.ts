import type { FastifyReply, FastifyRequest } from 'fastify';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { headers } from '../../contract/protocol';

/** Replies start out as inert, uncacheable data. The two kinds of page loosen this themselves. */
export function stampReply(reply: FastifyReply, now: number): FastifyReply {
  return reply.headers({
    [headers.time]: now,
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; sandbox; frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
}

/** HTTP clients often name a type for a body that they do not send. */
export function forgetTypeOfAbsentBody({ raw: { headers: sent } }: FastifyRequest): void {
  const hasBody = sent['transfer-encoding'] !== undefined || Number(sent['content-length']) > 0;
  if (!hasBody && /json|urlencoded/.test(sent['content-type'] ?? '')) delete sent['content-type'];
}

export function acceptsGzip(request: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(request.headers['accept-encoding'] ?? '');
}

// Above the size of any reply that holds a token, whose length compression could betray.
const compressedFrom = 2048;
const compress = promisify(gzip);

export async function compressText(request: FastifyRequest, reply: FastifyReply, body: unknown) {
  if (typeof body !== 'string' || body.length < compressedFrom || !acceptsGzip(request))
    return body;
  reply.header('content-encoding', 'gzip');
  return compress(body, { level: 1, chunkSize: 256 * 1024 });
}
