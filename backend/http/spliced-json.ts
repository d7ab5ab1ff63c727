import type { FastifyReply } from 'fastify';
import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync, gzip, gzipSync } from 'node:zlib';
import { acceptsGzip } from './headers';

/** The first fields of a JSON object, encoded once for many replies that end differently. */
export interface ReusableStart {
  bytes: Buffer;
  compressed?: Promise<{ stream: Buffer; crc: number }>;
}

export function reusableStart(fields: object): ReusableStart {
  return { bytes: Buffer.from(JSON.stringify(fields)).subarray(0, -1) };
}

const sliceBytes = 512 * 1024;
/** An ordinary page, for which a trip to another thread takes longer than the packing. */
const packedInPlace = 96 * 1024;

/** A flush in place of the finish leaves a gzip stream that more deflate blocks may follow. */
async function compressOpenEnded(bytes: Buffer) {
  const chunkSize = Math.max(1024, Math.min(sliceBytes, bytes.length) >> 1);
  const options = { level: 1, chunkSize, finishFlush: constants.Z_SYNC_FLUSH };
  const crc = crc32(bytes);
  if (bytes.length <= packedInPlace) return { crc, stream: gzipSync(bytes, options) };
  // In slices, so that several threads share the work. Only the first gets the gzip header.
  const compressing = Array.from({ length: Math.ceil(bytes.length / sliceBytes) }, (_, at) =>
    promisify(at === 0 ? gzip : deflateRaw)(
      bytes.subarray(at * sliceBytes, (at + 1) * sliceBytes),
      options,
    ),
  );
  return { crc, stream: Buffer.concat(await Promise.all(compressing)) };
}

async function gzipPieces(start: ReusableStart, end: Buffer): Promise<Buffer[]> {
  start.compressed ??= compressOpenEnded(start.bytes);
  // The end is nearly always short, and handing it to a thread costs more than packing it.
  const packedEnd = deflateRawSync(end, { level: 1 });
  const { stream, crc } = await start.compressed;
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(end, crc), 0);
  trailer.writeUInt32LE(start.bytes.length + end.length, 4);
  return [stream, packedEnd, trailer];
}

/** Sends the object made of `start` and then `fields`. */
export async function sendSpliced(reply: FastifyReply, start: ReusableStart, fields: object) {
  const end = Buffer.from(`,${JSON.stringify(fields).slice(1)}`);
  reply.type('application/json; charset=utf-8');
  if (!acceptsGzip(reply.request)) return reply.send(Buffer.concat([start.bytes, end]));
  const pieces = await gzipPieces(start, end);
  return reply.header('content-encoding', 'gzip').send(Buffer.concat(pieces));
}
