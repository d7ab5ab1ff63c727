import { open } from 'node:fs/promises';

/** A read past the end is cut short. */
export interface RandomAccess {
  size: number;
  read(offset: number, length: number): Promise<Buffer<ArrayBuffer>>;
}

export async function withFile<Result>(
  path: string,
  use: (file: RandomAccess) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    return await use({
      size,
      async read(offset, length) {
        const bytes = Buffer.alloc(Math.max(0, Math.min(length, size - offset)));
        if (bytes.length > 0) await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      },
    });
  } finally {
    await handle.close();
  }
}
