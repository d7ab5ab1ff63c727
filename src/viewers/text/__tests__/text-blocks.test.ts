import fc from 'fast-check';
import iconv from 'iconv-lite';
import { openText, runsOf } from '../text-blocks';

function sourceOf(bytes) {
  const source = {
    size: bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      const piece = new Uint8Array(bytes.subarray(offset, offset + length));
      source.bytesRead += piece.length;
      return piece;
    },
  };
  return source;
}

async function shownText(bytes, language = 'en', chosen = null) {
  const file = await openText(sourceOf(bytes), language, chosen);
  const blocks = Array.from({ length: file.blockCount }, (_, index) => file.block(index));
  return (await Promise.all(blocks)).join('');
}

const marked = { addBOM: true };

test.each([
  ['UTF-8', 'hello é there', 'en', {}],
  ['UTF-8', 'Grüße 東京 🙂', 'ja', marked],
  ['UTF-16LE', 'Grüße 東京 🙂', 'en', marked],
  ['UTF-16BE', 'Grüße 東京 🙂', 'en', marked],
  ['UTF-16LE', 'Grüße 東京 🙂', 'en', {}],
  ['Windows-1252', 'café', 'en', {}],
  ['Windows-1252', 'Tür;12,50 € – “gut”', 'de', {}],
  ['Windows-1250', 'Zażółć gęślą jaźń', 'pl', {}],
  ['Windows-1251', 'Отчёт за январь', 'ru', {}],
  ['Shift_JIS', '名前,住所', 'ja', {}],
  ['GB18030', '姓名,地址', 'zh-Hans', {}],
])('reads %s: %s', async (encoding, text, language, options) => {
  expect(await shownText(iconv.encode(text, encoding, options), language)).toBe(text);
});

test('a chosen encoding overrules the language', async () => {
  expect(await shownText(iconv.encode('名前', 'Shift_JIS'), 'en', 'Shift_JIS')).toBe('名前');
});

test('an accent far into a Windows log is read, and a stray byte spoils no UTF-8', async () => {
  const log = `${'all is well\r\n'.repeat(20_000)}Köln`;
  expect(await shownText(iconv.encode(log, 'Windows-1252'))).toBe(log);
  const stray = Buffer.concat([Buffer.from('東京都港区'), Buffer.from([0xff])]);
  expect(await shownText(stray)).toBe('東京都港区\ufffd');
});

test('the blocks of a large file add up to its text, wherever their edges fall', async () => {
  const pattern = fc.array(
    fc.constantFrom('a', 'é', '東', '🙂', '\r\n', '\u0a0a', 'x'.repeat(5000)),
    {
      minLength: 1,
    },
  );
  const encoding = fc.constantFrom('UTF-8', 'UTF-16LE', 'UTF-16BE');
  await fc.assert(
    fc.asyncProperty(pattern, encoding, async (pieces, saved) => {
      const text = pieces.join('').repeat(Math.ceil(140_000 / pieces.join('').length));
      expect((await shownText(iconv.encode(text, saved, marked))) === text).toBe(true);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('the end of a huge line is reached without reading what comes before it', async () => {
  const source = sourceOf(Buffer.concat([Buffer.alloc(20_000_000, 'x'), Buffer.from('END')]));
  const file = await openText(source, 'en', null);
  expect(await file.block(file.blockCount - 1)).toMatch(/xEND$/);
  expect(source.bytesRead).toBeLessThan(200_000);
});

test('runs keep every line, under any line ending, and stay short', () => {
  expect(runsOf('a\r\n\r\nb\rc\n')).toEqual(['a\n\nb\nc']);
  const lines = Array.from({ length: 100 }, (_, index) => `line ${index}`).join('\n');
  expect(runsOf(lines)).toHaveLength(3);
  expect(runsOf(lines).join('\n')).toBe(lines);
  const long = `a${'🙂'.repeat(6000)}`;
  expect(runsOf(long).map((run) => run.length)).toEqual([5001, 5000, 2000]);
});
