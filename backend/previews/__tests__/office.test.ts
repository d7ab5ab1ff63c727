import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { before, test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { limits } from '../../../contract/protocol';
import { sampleDocx, samplePdf, samplePptx, sampleXlsx, sampleZip } from '../../demo/samples';
import { createOfficeConverter } from '../office/converter';
import { previewSettings } from '../settings';
import { fetchPart, previewBackend } from './harness';
import { folder, onDisk, savedAs } from './made-files';

const server = previewBackend();
const { upload, part, refusal, pages } = server;

const words = 'Grüße 日本語';
const docx = sampleDocx(words);
const xlsx = sampleXlsx({ Sheet: [[words]] });
const pptx = samplePptx([{ heading: words, paragraphs: [] }]);
const formats = {
  'a.doc': { from: docx, filter: 'MS Word 97' },
  'a.odt': { from: docx, filter: 'writer8' },
  'a.rtf': { from: docx, filter: 'Rich Text Format' },
  'a.xls': { from: xlsx, filter: 'MS Excel 97' },
  'a.ods': { from: xlsx, filter: 'calc8' },
  'a.ppt': { from: pptx, filter: 'MS PowerPoint 97' },
  'a.odp': { from: pptx, filter: 'impress8' },
};
const password = 'open sesame';
const locked = {
  'locked.xlsx': { from: xlsx, filter: 'Calc MS Excel 2007 XML', password },
  'locked.doc': { ...formats['a.doc'], password },
  'locked.xls': { ...formats['a.xls'], password },
  'locked.odt': { ...formats['a.odt'], password },
};
let saved: Record<string, Buffer>;
before(async () => void (saved = await savedAs({ ...formats, ...locked })));

test('every Office format is previewed, even under a name that hides it', async () => {
  const files = [docx, xlsx, pptx, ...Object.keys(formats).map((name) => saved[name])];
  for (const [index, bytes] of files.entries()) {
    const id = await upload('mislabelled.pdf', bytes);
    assert.equal((await part(id, 'preview.pdf')).type, 'application/pdf');
    const [page, ...more] = await pages(id);
    assert.match(page, /Grüße\s*日本語/, `file ${index}`);
    assert.deepEqual(more, []);
  }
});

test('a file that cannot be previewed gets its cause, for every part', async () => {
  const files: [string, Uint8Array | string, string][] = [
    ['empty.pptx', '', 'file_empty'],
    ['cut.docx', docx.subarray(0, 700), 'file_damaged'],
    ['cut.doc', saved['a.doc'].subarray(0, 1500), 'file_damaged'],
    ['cut.xls', saved['a.xls'].subarray(0, 1500), 'file_damaged'],
    [
      'noise.xlsx',
      Buffer.concat([Buffer.of(1, 2, 3, 4), Buffer.alloc(4000, createHash('sha512').digest())]),
      'file_damaged',
    ],
    ['notes.txt', 'words', 'preview_unsupported'],
    ...Object.keys(locked).map((name): [string, Buffer, string] => [
      name,
      saved[name],
      'file_password_protected',
    ]),
  ];
  for (const [name, bytes, code] of files) {
    const id = await upload(name, bytes);
    for (const asked of ['thumbnail', 'preview.pdf', 'text']) {
      assert.equal(await refusal(id, asked), code, `${asked} of ${name}`);
    }
  }
});

test('a file past the size limit is refused before LibreOffice is needed', async () => {
  const input = onDisk('huge.docx', docx);
  truncateSync(input, limits.officeBytes + 1);
  const converter = createOfficeConverter({ ...previewSettings(), soffice: null }, folder);
  await assert.rejects(
    converter.toPdf({ input, mimeType: 'application/msword', output: `${input}.pdf` }),
    {
      code: 'preview_too_large',
      message: /200 MB/,
    },
  );
});

test('a wide sheet keeps each row on one page, at its own size', async () => {
  const row = (number: number) => Array.from({ length: 60 }, (_, column) => `r${number}c${column}`);
  const id = await upload('wide.xlsx', sampleXlsx({ Wide: [row(0), row(1)], Narrow: [['alone']] }));
  assert.deepEqual(await pages(id), [`${row(0).join(' ')}\n${row(1).join(' ')}`, 'alone']);
  const pdf = await PDFDocument.load((await part(id, 'preview.pdf')).bytes);
  const [wide, narrow] = pdf.getPages().map((page) => page.getWidth());
  assert.ok(wide > 4 * narrow);
});

test('a long text wraps, where it would shrink its sheet or be cut off', async () => {
  const note = `${'The valve was replaced. '.repeat(25)}Signed`;
  const table = Array.from({ length: 80 }, (_, row) => [`r${row}`]);
  const made = sampleXlsx({
    First: [['a']],
    Log: [['b'], [note, 'beside'], ['c', note], ...table],
  });
  const others = await savedAs({
    'long.xls': { from: made, filter: 'MS Excel 97' },
    'long.ods': { from: made, filter: 'calc8' },
  });
  for (const [name, bytes] of Object.entries({ 'long.xlsx': made, ...others })) {
    const [, ...log] = await pages(await upload(name, bytes));
    assert.equal(log.length, 2, `At their own size, the rows of ${name} need two pages.`);
    assert.equal(log[0].match(/Signed/g).length, 2);
    assert.ok(log[0].split('\n').every((line) => line.length < 100));
  }
});

test('a long text neither shows its hidden row nor fails a protected sheet', async () => {
  const parts = unzipSync(sampleXlsx({ A: [['a'], ['x '.repeat(60)]], B: [['y '.repeat(60)]] }));
  const [first, second] = [1, 2].map((number) => `xl/worksheets/sheet${number}.xml`);
  const bytes = sampleZip({
    ...parts,
    [first]: strFromU8(parts[first]).replace('</row><row>', '</row><row hidden="1">'),
    [second]: strFromU8(parts[second]).replace('</sheetData>', '$&<sheetProtection sheet="1"/>'),
  });
  const [one, other] = await pages(await upload('guarded.xlsx', bytes));
  assert.deepEqual([one, other.match(/y/g).length], ['a', 60]);
});

test('a preview shows cells outside the print area, and no hidden sheet', async () => {
  const parts = unzipSync(
    sampleXlsx({ One: [['inside', 'outside']], Two: [['unprinted']], Three: [['hidden']] }),
  );
  const printArea =
    '<definedNames><definedName name="_xlnm.Print_Area" localSheetId="0">One!$A$1</definedName></definedNames>';
  const workbook = strFromU8(parts['xl/workbook.xml'])
    .replace('name="Three"', '$& state="hidden"')
    .replace('</sheets>', (end) => end + printArea);
  const id = await upload('areas.xlsx', sampleZip({ ...parts, 'xl/workbook.xml': workbook }));
  assert.deepEqual(await pages(id), ['inside outside', 'unprinted']);
});

test('Calibri is set in a font with the same metrics', async () => {
  const { bytes } = await part(await upload('fonts.docx', sampleDocx('Plain')), 'preview.pdf');
  assert.match(bytes.toString('latin1'), /Carlito|Calibri/);
});

test('a part is served by version, with ranges and its checksum as ETag', async () => {
  const { member } = server;
  const first = await member.upload(member.homeFolderId, 'plan.docx', sampleDocx('First'));
  await member.uploadVersion(first, sampleDocx('Second'));
  assert.deepEqual(await pages(first.id), ['Second']);
  assert.deepEqual(await server.json(first.id, `text?version=${first.currentVersionId}`), {
    pages: ['First'],
  });

  const { bytes } = await part(first.id, 'preview.pdf');
  const etag = `"${createHash('sha256').update(bytes).digest('hex')}"`;
  const range = await fetchPart(member, first.id, 'preview.pdf', { range: 'bytes=1-3' });
  assert.deepEqual([range.statusCode, range.body, range.headers.etag], [206, 'PDF', etag]);
  assert.equal(
    (await fetchPart(member, first.id, 'preview.pdf', { 'if-none-match': etag })).statusCode,
    304,
  );
});

test('a part is as private as its file, whatever version is named', async () => {
  const { member, editor } = server;
  const secret = await member.upload(member.homeFolderId, 'secret.docx', docx);
  const own = await editor.upload(editor.homeFolderId, 'own.docx', sampleDocx('Own'));
  await part(secret.id, 'preview.pdf');
  assert.equal((await fetchPart(editor, secret.id, 'preview.pdf')).statusCode, 404);
  const borrowed = `preview.pdf?version=${secret.currentVersionId}`;
  assert.equal((await fetchPart(editor, own.id, borrowed)).statusCode, 404);
});

test('a PDF has page text and a thumbnail, or the cause why not', async () => {
  const sections = ['One', 'Two'].map((heading) => ({ heading, paragraphs: [] }));
  const pdf = await samplePdf('Report', sections);
  const id = await upload('report.pdf', pdf);
  assert.deepEqual(await pages(id), ['Report\nOne\nPage 1 of 2', 'Report\nTwo\nPage 2 of 2']);
  assert.deepEqual((await part(id, 'preview.pdf')).bytes, Buffer.from(pdf));

  const thumbnail = sharp((await part(id, 'thumbnail')).bytes);
  const { data, info } = await thumbnail.raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [181, 256]);
  assert.ok(data[2] > data[0] + 30, 'the banner in the corner is blue');

  const lockedPdf = await upload('locked.pdf', await samplePdf('Report', sections, { password }));
  assert.equal(await refusal(lockedPdf, 'text'), 'file_password_protected');
  assert.equal(
    await refusal(await upload('cut.pdf', pdf.subarray(0, 300)), 'thumbnail'),
    'file_damaged',
  );
});
