import { open, type FileHandle } from 'node:fs/promises';
import { shorterThanRecorded, type BlobSource } from './blob-store';
import { handOver } from './streams';

const chunkBytes = 1024 * 1024;

async function readExactly(file: FileHandle, into: Buffer, position: number): Promise<Buffer> {
  const { bytesRead } = await file.read(into, 0, into.length, position);
  if (bytesRead < into.length) throw shorterThanRecorded();
  return into;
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
        let free = Buffer.allocUnsafe(size);
        let busy = length > size ? Buffer.allocUnsafe(size) : free;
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
