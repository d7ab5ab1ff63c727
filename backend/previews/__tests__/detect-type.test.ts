import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { kindOf } from '../../../contract/file-kinds';
import {
  sampleDocx,
  samplePdf,
  samplePicture,
  sampleSvg,
  sampleXlsx,
  sampleZip,
} from '../../demo/samples';
import { detectType } from '../detect-type';
import { encode, onDisk, picture, sampleHeic, tone } from './made-files';

const typeOf = (name: string, bytes: Uint8Array | string) =>
  detectType(onDisk('typed', bytes), name);
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

test('content decides before the name', async () => {
  const pdf = await samplePdf('Title', [{ heading: 'One', paragraphs: [] }]);
  assert.equal(await typeOf('photo.jpg', await samplePicture(8, 8).png().toBuffer()), 'image/png');
  assert.equal(await typeOf('photo.jpg', sampleHeic()), 'image/heic');
  assert.equal(await typeOf('notes.txt', pdf), 'application/pdf');
  assert.equal(
    await typeOf('mail.PDF', Buffer.concat([Buffer.from('junk\n'), pdf])),
    'application/pdf',
  );
  assert.equal(kindOf(await typeOf('letter.docx', sampleXlsx({ Sheet: [[1]] }))), 'spreadsheet');
  assert.equal(await typeOf('export.xls', 'part;count\nvalve;2'), 'text/csv');
  assert.equal(kindOf(await typeOf('letter.zip', sampleDocx('Letter'))), 'document');
  assert.equal(await typeOf('letter.docx', sampleZip({ 'a.txt': 'a' })), 'application/zip');
  assert.equal(await typeOf('letter.doc', '{\\rtf1 Hello}'), 'application/rtf');
  assert.equal(await typeOf('letter.doc', 'Only words'), 'text/plain');
  assert.equal(
    await typeOf('logo', `<?xml version="1.0"?>\n<!-- a -->\n${sampleSvg()}`),
    'image/svg+xml',
  );
});

test('a zip behind a program is a zip if it is named one', async () => {
  const program = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(200)]);
  const extractor = Buffer.concat([program, sampleZip({ 'a.txt': 'a' })]);
  assert.equal(await typeOf('setup.zip', extractor), 'application/zip');
  assert.equal(kindOf(await typeOf('setup.zip', program)), 'other');
});

test('text is never taken for the format that its first bytes resemble', async () => {
  assert.equal(await typeOf('cars.csv', 'BMW,320\n'), 'text/csv');
  assert.equal(await typeOf('notes.txt', utf16('Grüße aus Köln')), 'text/plain');
  assert.equal(await typeOf('table.CSV', utf16('a;b').swap16()), 'text/csv');
  assert.equal(await typeOf('notes.md', 'A PDF starts with %PDF-1.7'), 'text/markdown');
  assert.equal(await typeOf('page.html', '<html><svg></svg></html>'), 'text/html');
  for (const name of ['main.ts', 'main.py', 'run.bat', 'Makefile', 'list.m3u8']) {
    assert.equal(await typeOf(name, 'const a = 1;\n'), 'text/plain', name);
  }
});

test('the name decides for a file that is empty, cut short or unknown', async () => {
  assert.equal(kindOf(await typeOf('LETTER.DOCX', '')), 'document');
  assert.equal(
    kindOf(await typeOf('letter.docx', sampleDocx('Letter').subarray(0, 60))),
    'document',
  );
  assert.equal(
    await typeOf('export.xls', '<html><table></table></html>'),
    'application/vnd.ms-excel',
  );
  assert.equal(await typeOf('pdf', Buffer.of(0, 1, 2, 3)), 'application/octet-stream');
});

test('a container that can hold either is audio or video by its tracks', async () => {
  assert.equal(await typeOf('memo.mp4', encode('memo.mp4', tone)), 'audio/mp4');
  assert.equal(await typeOf('clip.m4a', encode('clip.mp4', `${tone} ${picture}`)), 'video/mp4');
  assert.equal(await typeOf('memo', encode('memo.wma', tone)), 'audio/x-ms-wma');
  const soundFirst = encode('clip.wmv', `${tone} ${picture} -map 0 -map 1`);
  assert.equal(await typeOf('clip', soundFirst), 'video/x-ms-wmv');
  assert.equal(await typeOf('clip.ts', encode('clip.ts', `${picture} -r 25`)), 'video/mp2t');
});

test('any bytes after a known signature get some type', async () => {
  const signatures = ['d0cf11e0a1b11ae1', '504b0304', '000000186674797069736f6d', 'fffe'];
  const tails = fc.array(fc.constantFrom(0, 0, 0, 1, 2, 9, 255), { maxLength: 3000, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...signatures), tails, async (signature, tail) => {
      const bytes = Buffer.concat([Buffer.from(signature, 'hex'), Buffer.from(tail)]);
      assert.match(await typeOf('any.doc', bytes), /^[a-z]+\/[\w.+-]+$/);
    }),
    { seed: 1, numRuns: 200 },
  );
});
