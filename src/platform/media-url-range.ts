import parseRange from 'range-parser';
import type { MediaSource } from './media-url-types';

export interface RangeReply {
  status: 200 | 206 | 404 | 416;
  headers: Record<string, string>;
  start: number;
  /** One past the last byte. */
  end: number;
}

const neverKept = { 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' };

const refusal = (status: 404 | 416, headers = {}): RangeReply => ({
  status,
  headers: { ...neverKept, 'Content-Length': '0', ...headers },
  start: 0,
  end: 0,
});

export const notFound = refusal(404);

/** With `pieceEnd`, a range is cut there, and the player asks again. */
export function replyToRange(
  { size, mimeType }: MediaSource,
  header: string | null,
  pieceEnd?: MediaSource['pieceEnd'],
): RangeReply {
  const ranges = header === null ? null : parseRange(size, header);
  if (ranges === -1) return refusal(416, { 'Content-Range': `bytes */${size}` });
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  const start = range?.start ?? 0;
  const asked = range ? range.end + 1 : size;
  const end = Math.min(asked, pieceEnd?.(start) ?? asked);
  const partial = range !== undefined || end < size;
  return {
    status: partial ? 206 : 200,
    headers: {
      ...neverKept,
      'Accept-Ranges': 'bytes',
      'Content-Type': mimeType,
      'Content-Length': String(end - start),
      ...(partial && { 'Content-Range': `bytes ${start}-${end - 1}/${size}` }),
    },
    start,
    end,
  };
}
