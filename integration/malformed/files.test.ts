// The readers of what users upload.
import * as zipJs from '@zip.js/zip.js';
import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { sampleDocx, sampleMp4, sampleSvg, sampleWav, sampleZip } from '../../backend/demo/samples';
import { detectTypeOf } from '../../backend/previews/detect-type';
import { entryPaths, unstatedNames } from '../../contract/archive/entry-paths';
import { folderRows, folderTree } from '../../contract/archive/folder-tree';
import { openZip, savedAt } from '../../contract/archive/open-zip';
import { readEntry } from '../../contract/archive/read-entry';
import { compoundSignature, topStreams } from '../../contract/file-types/compound-file';
import { encodings } from '../../contract/text-encodings';
import { readTable } from '../../src/viewers/text/table';
import { openText, runsOf } from '../../src/viewers/text/text-blocks';
import { handmadeZip, packed, sourceOf } from '../../testing/handmade-zip';
import { survives } from './outcomes';

/** As strict as a real file: a reader that asks for a senseless place fails. */
function strictSource(bytes) {
  const source = sourceOf(bytes);
  return {
    size: source.size,
    read(offset, length) {
      assert.ok(
        [offset, length].every((n) => Number.isSafeInteger(n) && n >= 0),
        `${offset}+${length}`,
      );
      return source.read(offset, length);
    },
  };
}

async function writtenZip(options) {
  const writer = new zipJs.ZipWriter(new zipJs.Uint8ArrayWriter(), {
    ...{ useWebWorkers: false, lastModDate: new Date(2030, 0), ...options },
  });
  await writer.add('Größe/a.txt', new zipJs.TextReader('words '.repeat(40)));
  return writer.close();
}

const zips = Promise.all([
  handmadeZip([
    { name: 'a/b.txt', content: 'words '.repeat(40) },
    { name: 'a/' },
    { name: 'a/b.txt' },
  ]),
  handmadeZip([{ name: Buffer.of(0x83, 0x5c), content: 'a', method: 0 }], Buffer.from('comment')),
  writtenZip({ zip64: true }),
  writtenZip({ password: 'secret' }),
]);

survives('zip', 2000, ['read', 'file_damaged', 'file_password_protected'], async (chance) => {
  const zip = await openZip(strictSource(chance.damage(chance.pick(await zips))));
  unstatedNames(zip);
  folderRows(folderTree(entryPaths(zip)).root);
  for (let index = 0; index < zip.count; index++) {
    const entry = zip.entry(index);
    assert.ok(!Number.isNaN(savedAt(entry)?.getTime()));
    const bytes = await buffer(readEntry(zip, entry, { maxBytes: 1 << 20 }));
    assert.equal(bytes.length, entry.size);
  }
});

/** A header, a sector table, a directory with one stream, and that stream. */
function compoundFile() {
  const bytes = Buffer.alloc(512 * 4);
  const none = 0xffffffff;
  const put = (at, ...values) => packed(...values.map((value) => [4, value])).copy(bytes, at);
  bytes.write(compoundSignature, 'latin1');
  put(48, 1);
  put(68, none);
  put(512, none, none, none);
  put(1024 + 76, 1);
  bytes.write('WordDocument', 1152, 'utf16le');
  put(1152 + 64, 26, none, none);
  put(1152 + 116, 2, 4096);
  return bytes;
}

survives('compound file', 1000, ['stream', 'none'], async (chance) => {
  const streams = await topStreams(strictSource(chance.damage(compoundFile())));
  return streams.has('worddocument') ? 'stream' : 'none';
});

const typed = Promise.all([
  ...[sampleMp4(1), sampleWav(0.01), sampleDocx('a'), sampleZip({ a: 'a' }), compoundFile()],
  ...[
    Buffer.from(`<?xml?><!-- a --><!DOCTYPE a [b]>${sampleSvg()}`),
    Buffer.from('\ufeffa', 'utf16le'),
  ],
]);

survives('file type', 500, ['video', 'audio', 'application', 'image', 'text'], async (chance) => {
  const name = chance.garble(chance.pick(['a.docx', 'a.zip', 'a.pdf', 'a.constructor', 'a']));
  const type = await detectTypeOf(strictSource(chance.damage(chance.pick(await typed))), name);
  assert.match(type, /^[\w.+-]+\/[\w.+-]+/);
  return type.split('/')[0];
});

survives('text and tables', 300, ['table', 'text'], async ({ pick, damage, garble, oneIn }) => {
  const rows = garble('sep=;\nname;"a ""b""\nc";1,5\r\nGröße;日本語;2\n');
  const bytes = damage(
    Buffer.from(rows.repeat(oneIn(30) ? 4000 : 2), pick(['utf8', 'utf16le', 'latin1'])),
  );
  const file = await openText(
    strictSource(bytes),
    pick(['en', 'ja']),
    pick([null, pick(encodings)]),
  );
  for (let index = 0; index < file.blockCount; index++) runsOf(await file.block(index));
  return readTable(await file.whole()) ? 'table' : 'text';
});
