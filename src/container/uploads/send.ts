import { SatchelError, hasCode } from '../../../contract/errors';
import type { UploadCalls, UploadPosition } from '../../api/upload-calls';
import type { ByteSource } from '../ports';

const smallestChunk = 32 * 1024;
const largestChunk = 16 * 1024 * 1024;
/** Sending shows no progress, so a chunk must end well within the time-out for silence. */
const chunkTargetMs = 5000;

interface Upload {
  source: ByteSource;
  metadata: Record<string, string>;
  url: string | null;
  onCreated(url: string): Promise<void>;
  onSent(bytes: number): void;
}

/** Sends one upload from where the backend has it, in chunks sized to the link. */
export function createSender(calls: UploadCalls, elapsed: () => number) {
  let chunkBytes = 256 * 1024;

  async function timed<Result>(bytes: number, request: () => Promise<Result>) {
    const start = elapsed();
    const resize = (wanted: number) =>
      (chunkBytes = Math.round(Math.min(largestChunk, Math.max(smallestChunk, wanted))));
    try {
      const result = await request();
      if (bytes >= chunkBytes)
        resize(chunkBytes * Math.min(4, chunkTargetMs / Math.max(1, elapsed() - start)));
      return result;
    } catch (error) {
      if (hasCode(error, 'unreachable')) resize(chunkBytes / 4);
      throw error;
    }
  }

  return async (
    { source, metadata, onCreated, onSent, ...upload }: Upload,
    signal: AbortSignal,
  ): Promise<void> => {
    let { url } = upload;
    let position: UploadPosition | null = null;
    if (url) {
      position = await calls.position(url, signal).catch((error: unknown) => {
        // The backend has given the upload up, so it starts again.
        if (hasCode(error, 'not_found')) return null;
        throw error;
      });
    }
    if (!url || !position) {
      const chunk = await source.read(0, chunkBytes);
      const created = await timed(chunk.length, () =>
        calls.create(metadata, source.size, chunk, signal),
      );
      [url, position] = [created.url, created];
      if (!position.fileId) await onCreated(url);
    }
    while (!position.fileId) {
      const { offset }: UploadPosition = position;
      onSent(offset);
      const chunk = await source.read(offset, chunkBytes);
      position = await timed(chunk.length, () => calls.append(url, offset, chunk, signal));
      if (!position.fileId && position.offset <= offset)
        throw new SatchelError('internal', 'The server took no more of the upload.');
    }
  };
}
