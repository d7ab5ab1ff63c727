import { dateText, dotted, percentText, sizeText, timeLeftText } from '../format';
import { bestLanguage } from '../languages';
import { readSetupCode, writeSetupCode } from '../setup-code';
import { withTypedTags } from '../tags';
import { i18n, switchLanguage } from '../translation';

afterEach(() => switchLanguage('en'));

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1023, '1 KB'],
  [348_160, '340 KB'],
  [1_048_000, '1 MB'],
  [1_887_437, '1.8 MB'],
  [500 * 2 ** 20, '500 MB'],
  [3 * 2 ** 50, '3,072 TB'],
])('%d bytes read as %s', (bytes, text) => expect(sizeText(bytes)).toBe(text));

test('dates go by the calendar, not by 24 hours', () => {
  const now = new Date(2027, 2, 10, 0, 30).getTime();
  const on = (...parts: [number, number, number, number]) =>
    dateText(new Date(...parts).toISOString(), now);
  expect(on(2027, 2, 10, 0)).toBe('Today');
  expect(on(2027, 2, 9, 23)).toBe('Yesterday');
  expect(on(2027, 0, 2, 12)).toBe('2 Jan');
  expect(on(2026, 11, 28, 12)).toBe('28 Dec 2026');
});

test('progress never reads as finished early', () => {
  expect(percentText(0.999)).toBe('99%');
  expect([0, 59, 90, 5400].map(timeLeftText)).toEqual([
    '1 s left',
    '59 s left',
    '2 min left',
    '1.5 h left',
  ]);
});

test('numbers follow the language', async () => {
  await switchLanguage('de');
  expect(sizeText(1_887_437)).toContain('1,8');
});

test("a user's text stays text inside a sentence", () => {
  const query = `$t(common.close) {{query}} $& <b> 100%`;
  expect(i18n.t('search.noResults', { query })).toBe(`No results for '${query}'.`);
});

test('in Arabic, inserted text cannot reorder the line', async () => {
  expect(dotted('a', '', null, 'b')).toBe('a · b');
  await switchLanguage('ar');
  expect(i18n.t('actions.for', { name: '2 plans.pdf' })).toContain('\u20682 plans.pdf\u2069');
  expect(dotted('a', 'b')).toBe('\u200f\u2068a\u2069 · \u2068b\u2069');
});

test.each([
  [['de-AT'], 'de'],
  [['fi-FI', 'sv-FI', 'en'], 'sv'],
  [['pt-PT'], 'pt-BR'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['fi'], 'en'],
  [[], 'en'],
])('a device set to %j gets %s', (tags, language) => expect(bestLanguage(tags)).toBe(language));

test('a set-up code reads back, and other codes are refused', () => {
  const code = { server: 'https://files.example.com:8443/a', organisation: 'müller & co+' };
  expect(readSetupCode(writeSetupCode(code))).toEqual(code);
  expect(readSetupCode('https://example.com/?server=a&organisation=b')).toBeNull();
  expect(readSetupCode('satchel://setup?server=a')).toBeNull();
});

test('typed tags are trimmed, split, kept once and limited', () => {
  expect(withTypedTags(['Site'], ' site, crane ,,点検、Crane')).toEqual(['Site', 'crane', '点検']);
  expect(withTypedTags([], 'x'.repeat(65))).toBeNull();
  expect(withTypedTags([], Array.from({ length: 33 }, (_, tag) => tag).join())).toBeNull();
});
