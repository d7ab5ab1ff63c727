import fc from 'fast-check';
import { createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { createMemoryDisk } from '../../../testing/device/memory-disk';
import { nodeCrypto } from '../../../testing/device/node-crypto';
import { blobSegments, sourceOver } from '../sealing/blob-reader';
import { sealStream } from '../sealing/blob-writer';
import { createStore } from '../sealing/store';

const mib = 1024 * 1024;
const first = mib - 56;
const later = mib - 16;
const key = nodeCrypto.random(32);
const pool = new Uint8Array(randomBytes(4 * mib));
const settings = { seed: 20270106, numRuns: 40 };

const nearBoundary = fc.tuple(
  fc.constantFrom(0, first, first + later, first + 2 * later),
  fc.integer({ min: -2, max: 2 }),
);
const anySize = fc.oneof(
  nearBoundary.map(([edge, step]) => Math.max(0, edge + step)),
  fc.nat(3.5 * mib),
);
const severalSegments = fc.integer({ min: first + 2 * later + 1, max: 4 * mib });

async function sealed(
  size,
  {
    label = 'file/version/content',
    chunkBytes = 300_000,
    name = 'blob-a',
    disk = createMemoryDisk(),
  } = {},
) {
  const store = createStore(disk.mount().shelf, 'offline', nodeCrypto, key);
  const plain = pool.subarray(0, size);
  async function* chunks() {
    for (let at = 0; at < size; at += chunkBytes) yield plain.subarray(at, at + chunkBytes);
  }
  await sealStream(store, name, label, chunks());
  const source = (asSize = size, asLabel = label) =>
    sourceOver(asSize, blobSegments(store, name, asLabel, asSize), new AbortController().signal);
  const at = (segment) => `offline/${name}/${segment}`;
  return { disk, plain, source, at, readAll: (...as) => source(...as).read(0, Infinity) };
}

const refused = (reading) => expect(reading).rejects.toMatchObject({ code: 'copy_damaged' });

/** Written from Tink's description of AES-GCM-HKDF streaming, sharing no code with the container. */
function independentReader(ciphertext, keyMaterial, associatedData) {
  const headerLength = ciphertext[0];
  expect(headerLength).toBe(1 + 32 + 7);
  const pseudorandom = createHmac('sha256', ciphertext.subarray(1, 33))
    .update(keyMaterial)
    .digest();
  const fileKey = createHmac('sha256', pseudorandom)
    .update(associatedData)
    .update(Buffer.of(1))
    .digest();
  const plain = [];
  for (let index = 0, start = headerLength; start < ciphertext.length; start = ++index * mib) {
    const end = Math.min((index + 1) * mib, ciphertext.length);
    const nonce = Buffer.concat([ciphertext.subarray(33, 40), Buffer.alloc(5)]);
    nonce.writeUInt32BE(index, 7);
    nonce[11] = Number(end === ciphertext.length);
    const cipher = createDecipheriv('aes-256-gcm', fileKey, nonce).setAuthTag(
      ciphertext.subarray(end - 16, end),
    );
    plain.push(cipher.update(ciphertext.subarray(start, end - 16)), cipher.final());
  }
  return Buffer.concat(plain);
}

test('any range of a file of any size reads back exactly', () =>
  fc.assert(
    fc.asyncProperty(
      anySize,
      fc.integer({ min: 50_000, max: 3 * mib }),
      fc.array(fc.tuple(anySize, anySize), { minLength: 1, maxLength: 4 }),
      async (size, chunkBytes, ranges) => {
        const { plain, source } = await sealed(size, { chunkBytes });
        const file = source();
        for (const [offset, length] of ranges) {
          expect(
            Buffer.compare(
              await file.read(offset, length),
              plain.subarray(offset, offset + length),
            ),
          ).toBe(0);
        }
      },
    ),
    settings,
  ));

test('an independent reader opens the segments joined end to end', () =>
  fc.assert(
    fc.asyncProperty(anySize, async (size) => {
      const { disk, plain, at } = await sealed(size);
      const ciphertext = Buffer.concat(
        Array.from({ length: disk.records.size }, (_, segment) => disk.records.get(at(segment))),
      );
      expect(
        Buffer.compare(independentReader(ciphertext, key, 'satchel/1/file/version/content'), plain),
      ).toBe(0);
    }),
    settings,
  ));

test('the independent reader opens a document too', async () => {
  const disk = createMemoryDisk();
  const value = 'x'.repeat(2 * mib);
  await createStore(disk.mount().shelf, 'index', nodeCrypto, key).putDocuments([['page', value]]);
  const text = independentReader(
    Buffer.from(disk.records.get('index/page/0')),
    key,
    'satchel/1/index/page',
  ).toString();
  expect(text === JSON.stringify({ format: 1, value })).toBe(true);
});

test('a flipped bit is refused, in the header too', () =>
  fc.assert(
    fc.asyncProperty(
      anySize.filter((size) => size > 0),
      fc.nat(),
      fc.oneof(fc.nat(39), fc.nat()),
      fc.nat(7),
      async (size, segment, byte, bit) => {
        const { disk, at, readAll } = await sealed(size);
        const record = disk.records.get(at(byte < 40 ? 0 : segment % disk.records.size));
        record[byte % record.length] ^= 1 << bit;
        await refused(readAll());
      },
    ),
    settings,
  ));

test('a cut inside a segment is refused', () =>
  fc.assert(
    fc.asyncProperty(severalSegments, fc.nat(3), fc.nat(), async (size, segment, kept) => {
      const { disk, at, readAll } = await sealed(size);
      const record = disk.records.get(at(segment));
      disk.records.set(at(segment), record.slice(0, kept % record.length));
      await refused(readAll());
    }),
    settings,
  ));

test.each([1, 2, 3])(
  'a cut after %i whole segments is refused, even if the size is changed to fit',
  async (kept) => {
    const { disk, at, readAll } = await sealed(3.5 * mib);
    for (let segment = kept; segment < 4; segment++) disk.records.delete(at(segment));
    await refused(readAll());
    await refused(readAll(first + (kept - 1) * later));
  },
);

test('reordered segments are refused', () =>
  fc.assert(
    fc.asyncProperty(
      severalSegments,
      fc.uniqueArray(fc.nat(3), { minLength: 2, maxLength: 2 }),
      async (size, [a, b]) => {
        const { disk, at, readAll } = await sealed(size);
        const moved = disk.records.get(at(a));
        disk.records.set(at(a), disk.records.get(at(b))).set(at(b), moved);
        await refused(readAll());
      },
    ),
    { ...settings, numRuns: 15 },
  ));

test('a segment swapped in from another sealing of the same bytes is refused', () =>
  fc.assert(
    fc.asyncProperty(severalSegments, fc.nat(3), async (size, segment) => {
      const { disk, at, readAll } = await sealed(size);
      const other = await sealed(size, { disk, name: 'blob-b' });
      disk.records.set(at(segment), disk.records.get(other.at(segment)));
      await refused(readAll());
    }),
    { ...settings, numRuns: 15 },
  ));

test.each(['other/version/content', 'file/other/content', 'file/version/thumbnail'])(
  'a whole file swapped in as %s is refused',
  async (label) => {
    await refused((await sealed(1000)).readAll(1000, label));
  },
);
