import type { ByteSource, Bytes, Platform } from '../ports';
import { blobSegments, sourceOver } from '../sealing/blob-reader';
import { sealStream } from '../sealing/blob-writer';
import { assertOpen } from '../sealing/fence';
import { createStore } from '../sealing/store';
import { ignoreFailure } from '../tasks';

/** Files taken out of a zip, under a key that is never stored, so a kill leaves only noise. */
export function createExtraction({ shelf, crypto }: Pick<Platform, 'shelf' | 'crypto'>) {
  const store = createStore(shelf, 'scratch', crypto, crypto.random(32));
  const emptied = shelf.clear('scratch').catch(ignoreFailure);

  return async (
    chunks: AsyncIterable<Bytes>,
    lifetime: AbortSignal,
  ): Promise<ByteSource & { checksum: string }> => {
    await emptied;
    const name = store.newBlobName();
    const digest = await crypto.startSha256();
    async function* digested() {
      for await (const chunk of chunks) {
        assertOpen(lifetime);
        await digest.update(chunk);
        yield chunk;
      }
    }
    const size = await sealStream(store, name, name, digested());
    const remove = () => void store.remove([name]).catch(ignoreFailure);
    if (lifetime.aborted) remove();
    else lifetime.addEventListener('abort', remove);
    return {
      ...sourceOver(size, blobSegments(store, name, name, size), lifetime),
      checksum: await digest.hex(),
    };
  };
}
