import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The keys that have bytes in the store, by the store's own word. */
export async function storedBlobs(dataDir: string, storeUrl?: string): Promise<string[]> {
  if (!storeUrl) {
    const entries = await readdir(join(dataDir, 'blobs'), { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  }
  const bucket = await (await import('../storage/bucket')).openBucket(storeUrl);
  const keys = new Set<string>();
  for await (const names of bucket.keysUnder('')) {
    for (const name of names) keys.add(name.slice(0, name.indexOf('/')));
  }
  return [...keys];
}
