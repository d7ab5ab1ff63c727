import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { buf as crc32 } from 'crc-32';
import iconv from 'iconv-lite';
import { entryPaths, unstatedNames } from '../entry-paths';
import { folderRows, folderTree } from '../folder-tree';
import { openZip, savedAt } from '../open-zip';
import { crowdedZip, handmadeZip, packed, sourceOf } from '../../../testing/handmade-zip';

const open = (bytes, depth = 0) => openZip(sourceOf(bytes), depth);
const named = (...names) => handmadeZip(names.map((name) => ({ name })));

async function shown(bytes, decode?) {
  const walk = (folder, above) =>
    folderRows(folder).flatMap((row) =>
      'index' in row
        ? above + row.name
        : [`${above}${row.name}/`, ...walk(row, `${above}${row.name}/`)],
    );
  return walk(folderTree(entryPaths(await open(bytes), decode)).root, '');
}

test('folders come first, stated or implied, and names are in natural order', async () => {
  expect(await shown(named('10.txt', 'b/x', '2.txt', 'A/', 'b/c/y'))).toEqual([
    'A/', 'b/', 'b/c/', 'b/c/y', 'b/x', '2.txt', '10.txt',
  ]); // prettier-ignore
});

test('no path leaves the zip, and no name hides or disguises another', async () => {
  const zip = named(
    ...['../../up.txt', '/etc/./root', 'win\\dir\\file', '..', 'a\u202etxt.exe'],
    ...['same.txt', 'same.txt', 'same (2).txt', '__MACOSX/._same.txt'],
  );
  expect(await shown(zip)).toEqual([
    ...['etc/', 'etc/root', 'win/', 'win/dir/', 'win/dir/file', 'a\ufffdtxt.exe'],
    ...['same (2).txt', 'same.txt', 'same (3).txt', 'up.txt', '\ufffd'],
  ]);
});

test('a Shift JIS letter that ends in a backslash is not a folder', async () => {
  const zip = named(iconv.encode('表.txt', 'shift_jis'));
  expect(unstatedNames(await open(zip))).toBe('legacy');
  expect(await shown(zip, (bytes) => iconv.decode(bytes, 'shift_jis'))).toEqual(['表.txt']);
});

test('UTF-8 that macOS did not mark is recognised and composed', async () => {
  const zip = named('Cafe\u0301.txt');
  expect(unstatedNames(await open(zip))).toBe('utf-8');
  expect(await shown(zip)).toEqual(['Caf\u00e9.txt']);
});

test('a Unicode path field wins unless the entry was renamed after it was written', async () => {
  const field = (writtenFor) =>
    Buffer.concat([
      packed([2, 0x7075], [2, 11], [1, 1], [4, crc32(Buffer.from(writtenFor)) >>> 0]),
      Buffer.from('ü.txt'),
    ]);
  const entries = ['u.txt', 'renamed.txt'].map((name) => ({ name, extra: field('u.txt') }));
  expect(await shown(handmadeZip(entries))).toEqual(['renamed.txt', 'ü.txt']);
});

test('the time of an entry is its wall time', async () => {
  expect(savedAt((await open(named('a'))).entry(0))).toEqual(new Date(2025, 3, 14, 14, 34));
});

describe.each([false, true])('with Zip64 %s', (zip64) => {
  test.each([
    ['nothing else', '', ''],
    ['a program in front', 'MZ'.repeat(500), ''],
    ['padding behind', '', '\0'.repeat(300)],
  ])('a zip with %s is found', async (_case, before, after) => {
    const writer = new ZipWriter(new Uint8ArrayWriter(), { zip64, useWebWorkers: false });
    await writer.add('first', new Uint8ArrayReader(new Uint8Array(7)));
    await writer.add('second', new Uint8ArrayReader(new Uint8Array(9)));
    const bytes = Buffer.concat([Buffer.from(before), await writer.close(), Buffer.from(after)]);
    const { size, headerOffset } = (await open(bytes)).entry(1);
    expect(size).toBe(9);
    expect(bytes.toString('latin1', headerOffset + 30, headerOffset + 36)).toBe('second');
  });
});

test('an end record inside the comment is passed over', async () => {
  const comment = Buffer.from(`PK\x05\x06${'x'.repeat(40)}`);
  expect(await shown(handmadeZip([{ name: 'a' }], comment))).toEqual(['a']);
});

test('a zip cut short does not pass for the zip stored inside it', async () => {
  const outer = handmadeZip([{ name: 'inner.zip', content: named('a'), method: 0 }]);
  await expect(open(outer.subarray(0, -30))).rejects.toMatchObject({ code: 'file_damaged' });
});

test('an empty zip has no entries, and an empty file is no zip', async () => {
  expect(await shown(named())).toEqual([]);
  await expect(open(Buffer.alloc(0))).rejects.toMatchObject({ code: 'file_empty' });
});

test('listing reads the directory and not the content', async () => {
  const source = sourceOf(
    handmadeZip([{ name: 'big', content: Buffer.alloc(8 << 20), method: 0 }]),
  );
  expect((await openZip(source)).count).toBe(1);
  expect(source.bytesRead).toBeLessThan(70_000);
});

test('500,000 entries are listed, and one more is refused', async () => {
  const { root, fileCount } = folderTree(entryPaths(await open(crowdedZip(500_000))));
  expect(fileCount).toBe(500_000);
  expect(folderRows(root).at(-1)?.name).toBe('a (500000).txt');
  await expect(open(crowdedZip(500_001))).rejects.toMatchObject({
    code: 'archive_too_many_entries',
  });
});

test('a few entries cannot imply more folders than the limit', async () => {
  const zip = await open(
    named(...Array.from({ length: 20 }, (_, n) => `${n}/${'a/'.repeat(30_000)}`)),
  );
  expect(() => folderTree(entryPaths(zip))).toThrow('at most 500000 entries');
});

test('the third zip down opens and the fourth does not', async () => {
  expect((await open(named('a'), 2)).count).toBe(1);
  await expect(open(named('a'), 3)).rejects.toMatchObject({ code: 'archive_too_deep' });
});
