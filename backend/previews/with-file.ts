import { open } from 'node:fs/promises';
import type { ZipSource } from '../../contract/archive/zip-format';

export async function withFile<Result>(
  path: string,
  task: (file: ZipSource) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    return await task({
      size,
      async read(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        if (bytes.length > 0) await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      },
    });
  } finally {
    await handle.close();
  }
}
