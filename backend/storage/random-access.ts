import { LRUCache } from 'lru-cache';
import type { ZipSource } from '../../contract/archive/zip-format';
import type { BlobSource } from './blob-store';

const blockBytes = 256 * 1024;

/** A blob for a parser that makes many small reads, each of which could be a request. */
export function randomAccess(source: BlobSource, size: number): ZipSource {
  const blocks = new LRUCache<number, Promise<Buffer>>({
    max: 8,
    memoMethod: (start) => source.read(start, Math.min(blockBytes, size - start)),
  });
  return {
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      for (let done = 0; done < bytes.length;) {
        const inBlock = (offset + done) % blockBytes;
        done += (await blocks.memo(offset + done - inBlock)).copy(bytes, done, inBlock);
      }
      return bytes;
    },
  };
}
