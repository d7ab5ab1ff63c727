import { createMemoryDisk } from '../../../testing/device/memory-disk';
import { nodeCrypto } from '../../../testing/device/node-crypto';
import { openCache } from '../reading/cache';
import { createStore } from '../sealing/store';

test('the cache stays within its limit, and the least recently used file gives way', async () => {
  const disk = createMemoryDisk();
  let time = 0;
  const cache = await openCache(
    createStore(disk.mount().shelf, 'cache', nodeCrypto, nodeCrypto.random(32)),
    () => time++,
    3000,
  );
  const address = (fileId) => ({ fileId, versionId: 'v', part: 'content' });
  const view = (id, size = 1000) =>
    cache.keep(
      () => true,
      address(id),
      'folder',
      { sizeBytes: size, mimeType: 'text/plain', checksum: id },
      0,
      new Uint8Array(size),
    );

  for (const id of ['a', 'b', 'c']) await view(id);
  cache.use(address('a'));
  await view('d');
  await view('too-large', 3001);

  const held = await Promise.all(
    ['a', 'b', 'c', 'd', 'too-large'].map((id) => cache.segment(address(id), id, 0)),
  );
  expect(held.map(Boolean)).toEqual([true, false, true, true, false]);
  expect(cache.bytes()).toBe(3000);
  expect(disk.keysIn('cache').filter((key) => key.includes('blob'))).toHaveLength(3);
});
