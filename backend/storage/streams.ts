import type { Writable } from 'node:stream';
import type { BlobSource, Chunks } from './blob-store';

/** Joins chunks until they reach `bytes`. The last batch may be empty. */
export async function* gathered(chunks: Chunks, bytes: number): AsyncIterable<Buffer> {
  let [batch, size] = [[] as Uint8Array[], 0];
  for await (const chunk of chunks) {
    batch.push(chunk);
    if ((size += chunk.length) < bytes) continue;
    yield Buffer.concat(batch);
    [batch, size] = [[], 0];
  }
  yield Buffer.concat(batch);
}

const windowBytes = 4 * 1024 * 1024;

/** Gives the bytes in turn, and reads the next window while the last is being used. */
export async function* windows(
  { read }: Pick<BlobSource, 'read'>,
  start: number,
  length: number,
): AsyncIterable<Buffer> {
  let ahead: Promise<Buffer> | undefined;
  for (let done = 0; done < length; done += windowBytes) {
    const current = ahead;
    ahead = read(start + done, Math.min(windowBytes, length - done));
    // Its failure is thrown where it is awaited.
    ahead.catch(() => undefined);
    if (current) yield await current;
  }
  if (ahead) yield await ahead;
}

/** Resolves when the sink no longer needs `bytes`. A closed socket may never call back. */
export function handOver(sink: Writable, bytes: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    const closed = () => reject(new Error('The receiver has gone.'));
    sink.once('close', closed);
    sink.write(bytes, (error) => {
      sink.off('close', closed);
      if (error) reject(error);
      else resolve();
    });
  });
}
