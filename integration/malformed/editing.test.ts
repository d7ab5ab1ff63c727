// The editors, on packages that are sound as zips and as XML but senseless as documents.
import { strFromU8, unzipSync, zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { docxOf, samplePdf, samplePptx } from '../../backend/demo/samples';
import { officePackage, relationshipSchema } from '../../backend/demo/samples/office-package';
import { applyEdits, readEditable } from '../../backend/editing/worker/tasks';
import { wholeText } from '../../contract/edit-kinds';
import { editableDocument } from '../../contract/editing';
import { oddTexts } from '../../testing/malformed';
import { survives } from './outcomes';

const folder = mkdtempSync(join(tmpdir(), 'satchel-malformed-'));
after(() => rmSync(folder, { recursive: true }));
const [input, output] = [join(folder, 'input'), join(folder, 'output')];

/** Reads the file, edits some of what it offers, and reads the result. */
async function readAndEdit({ pick, below }, bytes, mimeType) {
  const job = { input, output, mimeType, language: pick(['en', 'de', 'ja']) };
  async function read(content) {
    await writeFile(input, content);
    await readEditable(job);
    return editableDocument.parse(JSON.parse(await readFile(output, 'utf8')));
  }
  const document = await read(bytes);
  const fields = document.sections?.flatMap((section) => section.fields) ?? [{ key: wholeText }];
  const typed = () => pick([pick(oddTexts), '12', '2030-01-02', '9:30', 'TRUE', 'Big\tnew\nwords']);
  const chosen = fields.filter(({ locked }) => !locked && below(2) === 0);
  const mark = pick([
    { kind: 'note', page: 1, at: [0, 1], text: pick(oddTexts) },
    { kind: 'pen', page: 1, points: [[0.5, 0.5]] },
    { kind: 'highlight', page: 1, from: [0, 0], to: [1, 1] },
  ]);
  const edits = {
    texts: Object.fromEntries(chosen.map(({ key }) => [key, typed()])),
    marks: [mark],
  };
  await applyEdits({ ...job, edits, author: 'Author', now: 0 });
  if (document.kind !== 'office') return;
  await read(await readFile(output)).catch((cause) =>
    assert.fail(`A save broke the file: ${cause.cause ?? cause}`),
  );
}

const sections = [{ heading: 'Cranes', paragraphs: ['Lift slowly'] }];
const run = (text) =>
  `<w:r><w:rPr><w:b/></w:rPr><w:t>${text}</w:t><w:tab/><w:br w:type="page"/></w:r>`;
const box = (form) => `<w:${form}><w:p>${run('Boxed')}</w:p></w:${form}>`;
const docx = docxOf(
  `<w:p><w:pPr><w:rPr><w:i/></w:rPr></w:pPr>${run('One')}<w:del>${run('Gone')}</w:del></w:p>` +
    `<w:p><w:r><w:AlternateContent>${box('Choice')}${box('Fallback')}</w:AlternateContent></w:r></w:p>` +
    '<w:tbl><w:tr><w:tc><w:tcPr><w:vMerge w:val="restart"/></w:tcPr><w:p/></w:tc></w:tr></w:tbl>',
);
const part = (name, root, content, links?) => ({
  ...{ path: `xl/${name}.xml`, type: `spreadsheetml.${root}`, links },
  xml: `<${root} xmlns:r="${relationshipSchema}">${content}</${root}>`,
});
const cells =
  '<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>1</v></c><c r="D1" s="1"><v>47000</v></c></row>' +
  '<row r="2" s="2"><c r="A2" t="b"><v>1</v></c><c s="2"><v>0.5</v></c><c t="inlineStr"><is><t>a</t></is></c></row>' +
  `<row><c r="A3"><f t="shared" ref="A3:B3">SUM(A1:D1)+'Stock'!B2</f><v>2</v></c><c r="C3"><f t="array" ref="C3:D3">B2</f></c></row>`;
const xlsx = officePackage(
  part(
    'workbook',
    'workbook',
    '<workbookPr date1904="0"/><sheets><sheet name="Stock" r:id="r1"/></sheets>',
    [
      ['worksheet', 'xl/sheet.xml'],
      ['sharedStrings', 'xl/strings.xml'],
      ['styles', 'xl/styles.xml'],
    ],
  ),
  part(
    'sheet',
    'worksheet',
    `<sheetData>${cells}</sheetData><mergeCells><mergeCell ref="A1:C1"/></mergeCells>`,
  ),
  part(
    'strings',
    'sst',
    '<si><t>a_x000D_</t></si><si><r><t>Big </t></r><r><t>nut</t></r><rPh><t>a</t></rPh></si>',
  ),
  part(
    'styles',
    'styleSheet',
    '<numFmts><numFmt numFmtId="164" formatCode="h:mm"/></numFmts><cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs>',
  ),
);

const oddValues = [
  ...oddTexts.filter((text) => !/[<&"\0]/.test(text)),
  'A0',
  'XFE1',
  `${'Z'.repeat(300)}1`,
  'A1:ZZZ99999999999',
  '&lt;&quot;',
];
const oddNames = [
  'constructor',
  '__proto__',
  'p',
  'r',
  't',
  'tc',
  'body',
  'br',
  'c',
  'row',
  'f',
  'v',
  'is',
  'AlternateContent',
];

function senseless(chance, bytes) {
  const { pick, garble, damage, oneIn } = chance;
  const parts = unzipSync(bytes);
  const names = Object.keys(parts);
  const name = pick(
    oneIn(4)
      ? names
      : names.filter((path) => /document.xml$|sheet.xml$|slide1.xml$|strings/.test(path)),
  );
  const xml = strFromU8(parts[name]);
  const elements = [...xml.matchAll(/<((?:\w+:)?)(\w+)([^>]*?)(?:\/>|>(?=(.*?)<\/\1\2>))/gs)];
  const { index, 0: tag, 1: prefix, 2: local, 3: attributes, 4: inner } = pick(elements);
  const whole = inner === undefined ? tag : `${tag}${inner}</${prefix}${local}>`;
  const swapped = (other) => xml.slice(0, index) + other + xml.slice(index + whole.length);
  const named = (other, content) =>
    `<${prefix}${other}${attributes}>${content}</${prefix}${other}>`;
  const change = pick([
    () => garble(xml, oddValues, /(?<==")[^"]*|(?<=>)[^<]+/g),
    () => garble(xml, oddValues, /(?<= (r|s|t|ref)=")[^"]*/g),
    () => swapped(named(pick(oddNames), inner ?? '')),
    () => swapped(pick(['', whole + whole, `<${prefix}${local}${attributes}/>`, inner ?? ''])),
    () => swapped(named(local, whole + pick(elements)[0].replace(/\/?>$/, '/>'))),
    () =>
      oneIn(10)
        ? swapped(`<${prefix}a>`.repeat(20_000) + whole + `</${prefix}a>`.repeat(20_000))
        : damage(parts[name]),
  ]);
  const mtime = new Date(2030, 0);
  const zip = zipSync({ ...parts, [name]: Buffer.from(change()) }, { level: 0, mtime });
  return oneIn(5) ? damage(zip) : zip;
}

const family = 'application/vnd.openxmlformats-officedocument';
for (const [title, bytes, type] of [
  ['docx', docx, 'wordprocessingml.document'],
  ['xlsx', xlsx, 'spreadsheetml.sheet'],
  ['pptx', samplePptx(sections), 'presentationml.presentation'],
]) {
  survives(title, 250, ['read', 'file_damaged'], (chance) =>
    readAndEdit(chance, senseless(chance, bytes), `${family}.${type}`),
  );
}

survives('text editor', 200, ['read', 'edit_unsupported'], (chance) => {
  const encoding = chance.pick(['utf8', 'utf16le', 'latin1']);
  return readAndEdit(
    chance,
    chance.damage(Buffer.from('\ufeffGröße\r\n日本語\ra\n', encoding)),
    'text/plain',
  );
});

const plainPdf = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Count 1 /Kids [3 0 R]>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /CropBox [9 9 500 700] /Rotate 90 /Annots [4 0 R]>> endobj
4 0 obj <</Type /Annot /Subtype /Text /Rect [0 0 9 9]>> endobj
trailer <</Root 1 0 R /Size 5>>
startxref 0
%%EOF`;
const writtenPdf = samplePdf('Manual', sections);
const pdfWords = [
  '1 0 R',
  '2 0 R',
  '3 0 R',
  '9 0 R',
  'null',
  '(a)',
  '[]',
  '<<>>',
  '/a',
  '-1',
  '9'.repeat(400),
];

survives('pdf editor', 250, ['read', 'file_damaged'], async (chance) => {
  const garbled = Buffer.from(chance.garble(plainPdf, pdfWords, /\d 0 R|\[.*?\]|\d+/g));
  return readAndEdit(
    chance,
    chance.oneIn(4) ? chance.damage(await writtenPdf) : garbled,
    'application/pdf',
  );
});
