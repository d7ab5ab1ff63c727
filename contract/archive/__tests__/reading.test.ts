import * as zipJs from '@zip.js/zip.js';
import fc from 'fast-check';
import { deflateRawSync } from 'node:zlib';
import { SatchelError } from '../../errors';
import { entryPaths } from '../entry-paths';
import { folderRows, folderTree } from '../folder-tree';
import { openZip } from '../open-zip';
import { readEntry } from '../read-entry';
import { handmadeZip, sourceOf } from '../../../testing/handmade-zip';

const mb = 1 << 20;
const damaged = { code: 'file_damaged' };

async function content(bytes, options = {}, index = 0, chunks: Uint8Array[] = []) {
  const zip = await openZip(sourceOf(bytes));
  const reading = readEntry(zip, zip.entry(index), { maxBytes: 100 * mb, ...options });
  for await (const chunk of reading) chunks.push(chunk);
  return Buffer.concat(chunks);
}

async function written(plain, options) {
  const writer = new zipJs.ZipWriter(new zipJs.Uint8ArrayWriter(), { useWebWorkers: false });
  await writer.add('other', new zipJs.TextReader('other'));
  await writer.add('../wanted', new zipJs.Uint8ArrayReader(plain), options);
  return writer.close();
}

test('any content comes back exactly, stored or deflated', async () => {
  const runs = fc.array(fc.tuple(fc.uint8Array({ minLength: 1 }), fc.nat(300_000)), {
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(runs, fc.constantFrom(0, 8), async (parts, method) => {
      const plain = Buffer.concat(parts.map(([fill, length]) => Buffer.alloc(length, fill)));
      const read = await content(handmadeZip([{ name: 'a', content: plain, method }]));
      expect(read.equals(plain)).toBe(true);
    }),
    { seed: 4, numRuns: 25 },
  );
});

test('a changed byte fails the checksum', async () => {
  const zip = handmadeZip([{ name: 'a', content: 'pay 100', method: 0 }]);
  zip.write('9', zip.indexOf('100'));
  await expect(content(zip)).rejects.toMatchObject(damaged);
});

test('an entry over the limit is refused unread, and one at the limit is not', async () => {
  const zip = handmadeZip([{ name: 'a', content: Buffer.alloc(mb) }]);
  const chunks = [];
  await expect(content(zip, { maxBytes: mb - 1 }, 0, chunks)).rejects.toMatchObject({
    code: 'archive_entry_too_large',
  });
  expect(chunks).toEqual([]);
  expect(await content(zip, { maxBytes: mb })).toHaveLength(mb);
});

test('an entry that understates its size yields no more than it stated', async () => {
  const zip = handmadeZip([{ name: 'a', content: Buffer.alloc(64 * mb), statedSize: 1000 }]);
  const chunks = [];
  await expect(content(zip, {}, 0, chunks)).rejects.toMatchObject(damaged);
  expect(Buffer.concat(chunks).length).toBeLessThanOrEqual(1000);
});

test('a stream that ends early is given up without reading all that follows it', async () => {
  const stored = Buffer.concat([deflateRawSync('short'), Buffer.alloc(32 * mb)]);
  const source = sourceOf(handmadeZip([{ name: 'a', method: 8, stored, statedSize: 99 }]));
  const zip = await openZip(source);
  await expect(async () => {
    for await (const chunk of readEntry(zip, zip.entry(0), { maxBytes: mb })) void chunk;
  }).rejects.toMatchObject(damaged);
  expect(source.bytesRead).toBeLessThan(3 * mb);
});

test('an unknown method is named as unsupported', async () => {
  const zip = handmadeZip([{ name: 'a', content: 'x', method: 14 }]);
  await expect(content(zip)).rejects.toMatchObject({ code: 'preview_unsupported' });
});

test.each([
  ['AES', {}],
  ['AES in Zip64', { zip64: true }],
  ['ZipCrypto', { zipCrypto: true }],
  ['ZipCrypto with no descriptor', { zipCrypto: true, dataDescriptor: false }],
])('an entry under %s opens alone in another library', async (_case, options) => {
  const plain = Buffer.from('secret '.repeat(999));
  const zip = await written(new Uint8Array(plain), { password: 'pässword', ...options });
  async function* unzipAlone(alone, password) {
    const reader = new zipJs.Uint8ArrayReader(await alone.read(0, alone.size));
    const entries = await new zipJs.ZipReader(reader).getEntries();
    expect(entries.map(({ filename }) => filename)).toEqual(['entry']);
    yield entries[0].getData(new zipJs.Uint8ArrayWriter(), { password, useWebWorkers: false });
  }
  expect(await content(zip, { unzipAlone, password: 'pässword' }, 1)).toEqual(plain);
  await expect(content(zip, { unzipAlone }, 1)).rejects.toMatchObject({
    code: 'file_password_protected',
  });
});

test('a malformed zip gives the right bytes or a named refusal, and never hangs', async () => {
  const plain = Buffer.from('the quick brown fox '.repeat(40));
  const entries = [0, 8].map((method) => ({ name: `folder/${method}`, content: plain, method }));
  const writer = new zipJs.ZipWriter(new zipJs.Uint8ArrayWriter(), { useWebWorkers: false });
  const fixed = { zip64: true, lastModDate: new Date(2026, 0, 1) };
  await writer.add('wide', new zipJs.Uint8ArrayReader(new Uint8Array(plain)), fixed);
  const originals = [handmadeZip(entries), Buffer.from(await writer.close())];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
  const edits = fc.array(fc.tuple(fc.nat(), byte, fc.constantFrom(1, 4)), { maxLength: 4 });
  const outcomes = { read: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...originals), edits, fc.nat(9000), async (zip, list, cut) => {
      const bytes = Buffer.from(zip.subarray(0, cut));
      for (const [place, value, run] of list) {
        const at = bytes.length - 1 - (place % Math.min(bytes.length, 400));
        if (at >= 0) bytes.fill(value, at, Math.min(bytes.length, at + run));
      }
      try {
        const opened = await openZip(sourceOf(bytes));
        folderRows(folderTree(entryPaths(opened)).root);
        for (let index = 0; index < opened.count; index++) {
          const read = await content(bytes, {}, index);
          expect(read.length === 0 || read.equals(plain)).toBe(true);
        }
        outcomes.read++;
      } catch (error) {
        if (!(error instanceof SatchelError)) throw error;
        outcomes.refused++;
      }
    }),
    { seed: 4, numRuns: Number(process.env.ZIP_RUNS ?? 3000) },
  );
  expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(300);
});
