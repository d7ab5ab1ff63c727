import { createPageSearch } from '../page-search';

const search = createPageSearch([
  'Die Straße ist ge-\nsperrt.',
  'one two three four five six seven Résumé of the\nﬁrst visit, and a second RÉSUMÉ',
  '東京都の安全手引き',
]);
const pagesOf = (query) => search(query).map(({ page }) => page);

test('finds every match whatever its case, accents, ligatures and line breaks', () => {
  expect(pagesOf('resume')).toEqual([2, 2]);
  expect(pagesOf('the  first')).toEqual([2]);
  expect(pagesOf('STRASSE ist gesperrt')).toEqual([1]);
  expect(pagesOf('安全')).toEqual([3]);
  expect(pagesOf('.*')).toEqual([]);
  expect(pagesOf(' ')).toEqual([]);
});

test('an excerpt shows the words around the match as they are written', () => {
  expect(search('resume')[0].excerpt).toBe(
    'two three four five six seven Résumé of the ﬁrst visit, and a',
  );
});
