import { degrees, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import iconv from 'iconv-lite';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { editLimits } from '../../../contract/edit-kinds';
import { assertRefused } from '../../__tests__/support';
import { samplePdf } from '../../demo/samples';
import { previewBackend } from '../../previews/__tests__/harness';
import { contentOf, edit, tryToEdit, versionsOf } from './support';

describe('editing text and PDFs', () => {
  const it = previewBackend();
  const stored = async (name, bytes) => ({ id: await it.upload(name, bytes) });

  for (const [encoding, language, before, word] of [
    ['UTF-8', 'en', 'café\nOLD\n', '😀'],
    ['UTF-8', 'en', '\ufeffcafé\r\nOLD', 'é'],
    ['UTF-8', 'en', 'a\r\nb\nc\rOLD\r\nb\r\n\n', 'x'],
    ['UTF-16LE', 'en', '\ufeffa\r\nOLD\r\n', '語'],
    ['UTF-16BE', 'en', '\ufeffa\rOLD\r', '語'],
    ['Windows-1252', 'de', 'Größe;€\r\nOLD\r\n', 'Maß'],
    ['Windows-1251', 'ru', 'Привет\r\nOLD\r\n', 'мир'],
    ['Shift_JIS', 'ja', '日本語\r\nOLD\r\n', '東京'],
  ]) {
    test(`${encoding} ${JSON.stringify(before)} changes by one word alone`, async () => {
      const file = await stored('a.txt', iconv.encode(before, encoding));
      const { document, save } = await edit(it.member, file, { language });
      assert.equal(document.encoding, encoding);
      assert.doesNotMatch(document.text, /[\r\ufeff]/);
      await save({ texts: { text: document.text.replace('OLD', word) } });
      const after = iconv.encode(before.replace('OLD', word), encoding);
      assert.deepEqual(await contentOf(it.member, file.id), after);
    });
  }

  test("a new line gets the file's line end, and an empty file takes text", async () => {
    for (const [before, after] of [
      ['a\r\n', 'a\r\nb\r\n'],
      ['', 'a\nb\n'],
    ]) {
      const file = await stored('b.txt', before);
      await (await edit(it.member, file)).save({ texts: { text: 'a\nb\n' } });
      assert.equal(String(await contentOf(it.member, file.id)), after);
    }
  });

  test('what cannot be kept is refused with its cause', async () => {
    const file = await stored('c.txt', iconv.encode('Größe', 'Windows-1252'));
    const { send } = await edit(it.member, file);
    await assertRefused(send({ texts: { text: '東京' } }), 422, 'edit_character_unsupported');
    await assertRefused(send({ texts: { other: 'x' } }), 400, 'invalid_request');
    assert.equal((await versionsOf(it.member, file.id)).length, 1);

    const page = [{ heading: 'A', paragraphs: [] }];
    for (const [name, bytes, code] of [
      [
        'stray.txt',
        Buffer.concat([Buffer.from('é'.repeat(20)), Buffer.of(0xff)]),
        'edit_unsupported',
      ],
      ['long.txt', 'x'.repeat(editLimits.textBytes + 1), 'edit_too_large'],
      ['data.bin', Buffer.of(0, 1, 2), 'edit_unsupported'],
      ['locked.pdf', await samplePdf('A', page, { password: 'secret' }), 'edit_protected'],
      ['cut.pdf', '%PDF-1.7\n1 0 obj', 'file_damaged'],
    ]) {
      await assertRefused(tryToEdit(it.member, await stored(name, bytes)), 422, code);
    }
  });

  test('marks become annotations where they were drawn, however the page is turned', async () => {
    const pdf = await PDFDocument.create();
    for (const angle of [0, 90, 180, 270]) {
      const page = pdf.addPage([700, 900]);
      page.setCropBox(50, 80, 400, 800);
      page.setRotation(degrees(angle));
    }
    const original = Buffer.from(await pdf.save());
    const file = await stored('plan.pdf', original);
    const { document, save, send } = await edit(it.member, file);
    assert.deepEqual(document.shapes, [0.5, 2, 0.5, 2]);
    const marksOn = (page) => [
      { kind: 'note', page, at: [0.8, 0.1], text: 'Prüfen (東京) \\' },
      { kind: 'highlight', page, from: [0.3, 0.3], to: [0.1, 0.2] },
      { kind: 'pen', page, points: [0.6, 0.9].map((x) => [x, 0.7]) },
    ];
    await assertRefused(send({ marks: marksOn(5) }), 400, 'invalid_request');
    await save({ marks: [1, 2, 3, 4].flatMap(marksOn) });
    await (await edit(it.member, file)).save({ marks: [{ ...marksOn(1)[0], at: [0.5, 0.5] }] });

    const bytes = await contentOf(it.member, file.id);
    assert.deepEqual(bytes.subarray(0, original.length), original);
    const { context, catalog } = await PDFDocument.load(bytes);
    const firstPage = context.lookup(catalog.Pages().Kids().get(0));
    const annotations = firstPage
      .Annots()
      .asArray()
      .map((ref) => context.lookup(ref));
    const valuesOf = (key) => annotations.map((each) => each.get(PDFName.of(key))?.decodeText());
    assert.deepEqual(valuesOf('Subtype'), ['Text', 'Highlight', 'Ink', 'Text']);
    assert.deepEqual([valuesOf('Contents')[0], valuesOf('T')[0]], ['Prüfen (東京) \\', 'member']);

    const { url } = await edit(it.member, file);
    await assertRefused(it.member.send('GET', `${url}/pages/5`), 404, 'not_found');
    for (const page of [1, 2, 3, 4]) {
      const picture = (await it.member.send('GET', `${url}/pages/${page}`)).rawPayload;
      const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
      const colourAt = (x, y) => {
        const at = (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * 3;
        return ['red', 'yellow', 'white'][Number(data[at + 1] > 128) + Number(data[at + 2] > 128)];
      };
      assert.deepEqual(
        [colourAt(0.814, 0.1), colourAt(0.2, 0.25), colourAt(0.75, 0.7), colourAt(0.2, 0.75)],
        ['yellow', 'yellow', 'red', 'white'],
        `page ${page}`,
      );
    }
  });
});
