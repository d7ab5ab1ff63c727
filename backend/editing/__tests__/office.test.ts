import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, shareWith } from '../../__tests__/support';
import { docxOf, sampleDocx, samplePptx, sampleXlsx, sampleZip } from '../../demo/samples';
import { officePackage, relationshipSchema, schemas } from '../../demo/samples/office-package';
import { previewBackend } from '../../previews/__tests__/harness';
import { changedParts, contentOf, edit, partsOf, tryToEdit } from './support';

const run = (text, look = '') => `<w:r>${look}<w:t xml:space="preserve">${text}</w:t></w:r>`;
const bold = '<w:rPr><w:b/></w:rPr>';
const sheetPath = 'xl/worksheets/sheet1.xml';

/** One sheet as Excel writes it: shared strings, styles and saved results. */
function workbookOf(rows, after = '') {
  const part = (path, type, root, content, links?) => ({
    path,
    type: `spreadsheetml.${type}`,
    xml: `<${root} xmlns="${schemas}/spreadsheetml/2006/main" xmlns:r="${relationshipSchema}">${content}</${root}>`,
    links,
  });
  const strings = `<si><t>Bolt</t></si><si><r><rPr><b/></rPr><t xml:space="preserve">Big </t></r><r><t>nut</t></r></si>`;
  const formats = `<cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="49"/><xf><protection locked="0"/></xf></cellXfs>`;
  const sheets = '<sheets><sheet name="Stock" sheetId="1" r:id="r1"/></sheets>';
  return officePackage(
    part('xl/workbook.xml', 'sheet.main', 'workbook', sheets, [
      ['worksheet', sheetPath],
      ['sharedStrings', 'xl/sharedStrings.xml'],
      ['styles', 'xl/styles.xml'],
    ]),
    part(sheetPath, 'worksheet', 'worksheet', `<sheetData>${rows}</sheetData>${after}`),
    part('xl/sharedStrings.xml', 'sharedStrings', 'sst', strings),
    part('xl/styles.xml', 'styles', 'styleSheet', formats),
  );
}

describe('editing Office files', () => {
  const it = previewBackend();

  async function opened(name, before, request?) {
    const file = { id: await it.upload(name, before) };
    const session = await edit(it.member, file, request);
    const field = (wanted) =>
      session.fields.find(({ cell, text }) => cell === wanted || text === wanted);
    /** Takes new texts by a cell's reference or a paragraph's old text. */
    async function change(texts) {
      const byKey = Object.entries(texts).map(([wanted, text]) => [field(wanted).key, text]);
      await session.save({ texts: Object.fromEntries(byKey) });
      const after = await contentOf(it.member, file.id);
      return { parts: partsOf(after), changed: changedParts(before, after) };
    }
    return {
      ...session,
      file,
      field,
      change,
      preview: async () => (await it.pages(file.id)).join(),
    };
  }

  const sections = [{ heading: 'Cranes', paragraphs: ['Lift slowly'] }];
  for (const [name, bytes, part] of [
    ['a.docx', sampleDocx('Guide', sections), 'word/document.xml'],
    ['a.xlsx', sampleXlsx({ A: [['Rule'], ['Lift slowly']], B: [['Other']] }), sheetPath],
    ['a.pptx', samplePptx(sections), 'ppt/slides/slide1.xml'],
  ]) {
    test(`a word changed in ${name} shows in the preview, and changes one part`, async () => {
      const { change, preview } = await opened(name, bytes);
      const { changed } = await change({ 'Lift slowly': 'Lift <b>&\nnever' });
      assert.deepEqual(changed, [part]);
      assert.match(await preview(), /Lift <b>&\s*never/);
    });
  }

  test('untouched runs keep every character, and new words take the look of the old', async () => {
    const kept = `<w:del><w:r><w:tab/><w:delText>gone</w:delText></w:r></w:del><w:r><w:br w:type="page"/></w:r>`;
    const body = (first, middle, last) =>
      `<w:p><w:pPr><w:tabs><w:tab w:val="left" w:pos="9"/></w:tabs></w:pPr>${first}${run(middle, bold)}<w:r><w:t>&#32;😀 and</w:t></w:r>${kept}${last}</w:p>`;
    const before = docxOf(body(run('Wear a '), 'red', run(' hat')));
    const { change } = await opened('b.docx', before);
    const { parts } = await change({ 'Wear a red 😀 and hat': 'Bring a blue 😀 and hat\tnow' });
    const last = run(' hat').replace('</w:r>', '<w:tab/><w:t xml:space="preserve">now</w:t></w:r>');
    assert.deepEqual(parts, partsOf(docxOf(body(run('Bring a '), 'blue', last))));
  });

  test('a text box is listed once and changed in both of its forms', async () => {
    const box = (text) => {
      const content = `<w:txbxContent><w:p>${run(text)}</w:p></w:txbxContent>`;
      const forms = `<mc:Choice>${content}</mc:Choice><mc:Fallback>${content}</mc:Fallback>`;
      return docxOf(
        `<w:p>${run('Around')}<w:r><mc:AlternateContent xmlns:mc="mc">${forms}</mc:AlternateContent></w:r></w:p>`,
      );
    };
    const { fields, change } = await opened('c.docx', box('Inside'));
    assert.deepEqual(
      fields.map(({ text }) => text),
      ['Around', 'Inside'],
    );
    assert.deepEqual((await change({ Inside: 'Within' })).parts, partsOf(box('Within')));
  });

  test('the blank cells of a table can be filled in, and spacing is not listed', async () => {
    const cells = [
      '<w:p/>',
      `<w:p><w:pPr>${bold}</w:pPr></w:p>`,
      '<w:tcPr><w:vMerge/></w:tcPr><w:p/>',
    ];
    const row = cells.map((cell) => `<w:tc>${cell}</w:tc>`).join('');
    const form = docxOf(`<w:p/><w:tbl><w:tr>${row}</w:tr></w:tbl><w:p/>`);
    const { fields, save, file, preview } = await opened('form.docx', form);
    assert.equal(fields.length, 2);
    await save({ texts: { [fields[0].key]: 'Name', [fields[1].key]: 'Ada' } });
    assert.match(await preview(), /Name\s+Ada/);
    const xml = partsOf(await contentOf(it.member, file.id))['word/document.xml'];
    assert.ok(xml.includes(run('Ada', bold)));
  });

  const stock = workbookOf(
    `<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1"><v>1.5</v></c><c r="C1"><f>B1*2</f><v>3</v></c><c r="D1"><f>SUM(Stock!C1:C1)+1000</f><v>1003</v></c></row>` +
      `<row r="2"><c r="A2" t="s"><v>0</v></c><c r="B2" s="1"><v>45352</v></c><c r="D2"><f>B2+1</f><v>45353</v></c></row>` +
      `<row r="3"><c r="A3" t="s"><v>1</v></c><c r="B3" s="2"/></row>`,
  );

  test('what is typed into a cell never becomes a formula', async () => {
    const { change, preview, field, send } = await opened('b.xlsx', stock);
    await assertRefused(send({ texts: { [field('C1').key]: '9' } }), 400, 'invalid_request');
    const typed = { A1: '=1+1', C2: '@SUM(B1)', B3: '12', C3: '007', D3: '_x0041_' };
    const { parts, changed } = await change(typed);
    assert.deepEqual(changed, [sheetPath]);
    assert.deepEqual(parts[sheetPath].match(/<f>/g).length, 3);
    assert.match(parts[sheetPath], /"B2".*"C2".*"D2".*"B3" s="2" t="inlineStr".*"C3".*"D3"/);
    const shown = await preview();
    for (const text of [...Object.values(typed), 'Bolt']) assert.ok(shown.includes(text), text);
  });

  test('a number stays a number, and only the results that follow from it are worked out again', async () => {
    const { change, preview, field } = await opened('c.xlsx', stock, { language: 'de' });
    assert.deepEqual(
      ['B1', 'B2', 'C1'].map((cell) => field(cell).text),
      ['1,5', '2024-03-01', '=B1*2'],
    );
    const { parts } = await change({ B1: '60,5', A3: 'Big washer' });
    assert.match(parts[sheetPath], /<v>60.5<\/v>.*<f>B2\+1<\/f><v>45353<\/v>/);
    assert.match(
      parts[sheetPath],
      /<b\/><\/rPr><t xml:space="preserve">Big <\/t><\/r><r><t[^>]*>washer/,
    );
    assert.match(await preview(), /121\s+1121/);
    assert.match((await change({ B2: '2024-03-03' })).parts[sheetPath], /"B2" s="1"><v>45354</);
    assert.match((await change({ B2: '2024-02-31' })).parts[sheetPath], /"B2" s="1" t="inlineStr"/);
  });

  test('a protected sheet offers only its unlocked cells', async () => {
    const row = '<row><c><v>1</v></c><c s="3"><v>2</v></c></row>';
    const { fields } = await opened('d.xlsx', workbookOf(row, '<sheetProtection sheet="1"/>'));
    assert.deepEqual(
      fields.map(({ locked }) => locked),
      [true, undefined],
    );
  });

  test('a damaged file and a character that XML lacks are refused', async () => {
    const whole = sampleDocx('Guide');
    const unclosed = sampleZip({ ...partsOf(whole), 'word/document.xml': '<w:document>' });
    for (const bytes of [whole.slice(0, -40), unclosed]) {
      const file = { id: await it.upload('broken.docx', bytes) };
      await assertRefused(tryToEdit(it.member, file), 422, 'file_damaged');
    }
    const { send, fields } = await opened('d.docx', whole);
    await assertRefused(
      send({ texts: { [fields[0].key]: '\u0007' } }),
      422,
      'edit_character_unsupported',
    );
  });

  test('an older format gives one editable copy, to those who may add to the folder', async () => {
    const { document, save, file } = await opened('Minutes.rtf', '{\\rtf1 Agreed today\\par}');
    assert.deepEqual(document, { kind: 'copy', name: 'Minutes.docx' });
    const copy = await save({});
    assert.deepEqual([await save({}), copy.name], [copy, 'Minutes.docx']);
    assert.equal((await edit(it.member, { id: copy.fileId })).fields[0].text, 'Agreed today');
    assert.equal((await it.member.get(`/files/${file.id}`)).version, 1);
    await shareWith(it.member, file, it.editor, { permission: 'edit' });
    await assertRefused(tryToEdit(it.editor, file), 403, 'forbidden');
  });
});
