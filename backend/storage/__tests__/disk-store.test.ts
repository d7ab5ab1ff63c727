import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { isLost } from '../blob-store';
import { createDiskStore } from '../disk-store';

async function newStore(t) {
  const root = await mkdtemp(join(tmpdir(), 'satchel-blobs-'));
  t.after(() => rm(root, { recursive: true }));
  return createDiskStore(root);
}

test('a checksum is that of the bytes that stayed, whatever failed writes came between', async (t) => {
  const store = await newStore(t);
  const sizes = fc.array(fc.constantFrom(1, 300_000, 2 ** 20), { maxLength: 4 });
  const writes = fc.array(fc.record({ sizes, fails: fc.boolean() }), { maxLength: 4 });
  let filler = 0;
  const holds = fc.asyncProperty(writes, sizes, async (earlier, last) => {
    const [key, kept] = [randomUUID(), createHash('sha256')];
    let offset = 0;
    for (const write of [...earlier, { sizes: last, fails: false }]) {
      const chunks = write.sizes.map((size) => Buffer.alloc(size, filler++));
      function* sent() {
        yield* chunks;
        if (write.fails) throw new Error('Cut off.');
      }
      const appending = store.append(key, offset, sent());
      if (write.fails) await assert.rejects(appending, /Cut off/);
      else [offset] = [await appending, kept.update(Buffer.concat(chunks))];
    }
    assert.equal(await store.checksum(key), kept.digest('hex'));
  });
  await fc.assert(holds, { seed: 5, numRuns: 60 });
});

test('the checksum of an absent blob says that it is lost', async (t) => {
  await assert.rejects((await newStore(t)).checksum(randomUUID()), isLost);
});
