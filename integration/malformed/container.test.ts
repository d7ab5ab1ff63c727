// What the device reads back from its own disk, or takes in a bundle: the right bytes or none.
import assert from 'node:assert/strict';
import { fetchBundle } from '../../src/container/offline/fetch-parts';
import { openJournal } from '../../src/container/sealing/journal';
import { createSealing, sealedSegmentBytes } from '../../src/container/sealing/segments';
import { createStore } from '../../src/container/sealing/store';
import { createMemoryDisk } from '../../testing/device/memory-disk';
import { nodeCrypto } from '../../testing/device/node-crypto';
import { survives } from './outcomes';

const key = nodeCrypto.random(32);
const storeOn = (shelf) => createStore(shelf, 'index', nodeCrypto, key);

survives('sealed segments', 500, ['copy_damaged'], async ({ pick, damage, oneIn }) => {
  const sealing = createSealing(nodeCrypto, key);
  const plain = Buffer.alloc(oneIn(25) ? sealedSegmentBytes + 100 : pick([0, 1, 300]), 'words');
  const sealed = await sealing.sealWhole('label', plain);
  const spoiled = damage(sealed);
  const opened = await sealing.openWhole('label', new Uint8Array(spoiled));
  assert.ok(spoiled.equals(sealed) && plain.equals(opened));
});

survives('journal', 300, ['damaged'], async ({ pick, damage, oneIn }) => {
  const { shelf } = createMemoryDisk().mount();
  const store = storeOn(shelf);
  const open = async () => openJournal(store, 'test', await store.names());
  const written = await open();
  for (const row of ['a', 'b', 'c']) await written.commit('rows', row, row);
  const names = await store.names();
  const name = pick(names);
  const bytes = new Uint8Array(damage(await store.get(oneIn(4) ? pick(names) : name, 0)));
  await store.put([{ name, segment: 0, bytes }]);

  const journal = await open();
  const rows = [...journal.table('rows')];
  assert.ok(rows.every(([row, value]) => row === value));
  assert.equal(rows.length, journal.damaged ? 2 : 3);
  await journal.commit('rows', 'd', 'd');
  assert.equal((await open()).damaged, false);
  return journal.damaged ? 'damaged' : 'whole';
});

survives('offline bundle', 500, ['0 arrived', '2 arrived', '3 arrived'], async (chance) => {
  const store = storeOn(createMemoryDisk().mount().shelf);
  const parts = [40, 0, 300, 1].map((length) => chance.bytes(length));
  const transfers = await Promise.all(
    parts.map(async (bytes, index) => ({
      address: { fileId: String(index), versionId: 'v', part: 'content' },
      stored: {
        blob: `blob-${index}`,
        sizeBytes: bytes.length,
        checksum: await nodeCrypto.sha256(bytes),
      },
    })),
  );
  const sent = chance.damage(Buffer.concat(parts));
  async function bundle(_request, take) {
    for (let at = 0; at < sent.length;) take(sent.subarray(at, (at += chance.below(100))));
  }
  const needs = { store, crypto: nodeCrypto, calls: { bundle } };
  const { arrived } = await fetchBundle(needs, transfers, () => {}, new AbortController().signal);
  let at = 0;
  for (const [index, transfer] of transfers.entries()) {
    const isRight = parts[index].equals(sent.subarray(at, (at += parts[index].length)));
    assert.equal(arrived.has(transfer), isRight && at <= sent.length);
    assert.equal((await store.get(transfer.stored.blob, 0)) !== null, arrived.has(transfer));
  }
  return `${arrived.size} arrived`;
});
