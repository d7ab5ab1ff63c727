import { open, type FileHandle } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import type { BlobSource } from './blob-store';

const chunkBytes = 1024 * 1024;

async function readExactly(file: FileHandle, into: Buffer, position: number): Promise<Buffer> {
  const { bytesRead } = await file.read(into, 0, into.length, position);
  if (bytesRead < into.length) throw new Error('A stored file is shorter than its record says.');
  return into;
}

/** Resolves when the sink no longer needs `bytes`. A closed socket may never call back. */
function handOver(sink: Writable, bytes: Buffer): Promise<void> {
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

export function fileSource(path: string): BlobSource {
  async function using<Result>(task: (file: FileHandle) => Promise<Result>): Promise<Result> {
    const file = await open(path);
    try {
      return await task(file);
    } finally {
      await file.close();
    }
  }

  return {
    read: (start, length) => using((file) => readExactly(file, Buffer.allocUnsafe(length), start)),

    // Two buffers take turns, one being filled while the other is sent. A read stream allocates a
    // buffer per chunk, which costs speed and leaves garbage.
    copyTo: (sink, start, length) =>
      using(async (file) => {
        const size = Math.min(length, chunkBytes);
        let [free, busy] = [Buffer.allocUnsafe(size), Buffer.allocUnsafe(size)];
        let sending = Promise.resolve();
        for (let done = 0; done < length; done += size) {
          const reading = readExactly(file, free.subarray(0, length - done), start + done);
          const [chunk] = await Promise.all([reading, sending]);
          sending = handOver(sink, chunk);
          [free, busy] = [busy, free];
        }
        await sending;
      }),
  };
}
