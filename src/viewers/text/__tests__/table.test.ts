import { readTable } from '../table';

const prices = [
  ['Item', 'Price'],
  ['Door', '12,50'],
  ['Hinge', '1,20'],
];

test.each([
  ['commas and quotes', 'Item,Price\nDoor,"12,50"\nHinge,"1,20"\n'],
  ['semicolons', 'Item;Price\r\nDoor;12,50\r\nHinge;1,20\r\n'],
  ['tabs', 'Item\tPrice\nDoor\t12,50\nHinge\t1,20'],
  ['bars', 'Item|Price\nDoor|12,50\nHinge|1,20'],
  ["Excel's sep= line", 'sep=;\r\nItem;Price\r\nDoor;12,50\r\nHinge;1,20'],
  ['mixed line endings', 'Item;Price\rDoor;12,50\r\nHinge;1,20\n'],
])('reads a table saved with %s', (_, text) => {
  expect(readTable(text)?.rows).toEqual(prices);
});

test('title rows and empty rows keep their places', () => {
  expect(readTable('Prices, 2027\n\nItem;Price\nDoor;12,50\nHinge;1,20')?.rows).toEqual([
    ['Prices, 2027'],
    [''],
    ...prices,
  ]);
});

test('a quoted cell keeps its line breaks, quotes and delimiters', () => {
  expect(readTable('a,b\r\n"one\r\ntwo; ""x"", y",=1+1\r\n')?.rows).toEqual([
    ['a', 'b'],
    ['one\ntwo; "x", y', '=1+1'],
  ]);
});

test('a row longer than the header loses no cell', () => {
  expect(readTable('a,b\n1,2\n1,2,東京')?.widths).toEqual([1, 1, 4]);
});

test('what would be misread as a table is left to be shown as text', () => {
  expect(readTable('a,b\n"never closed,1\n2,3')).toBeNull();
  expect(readTable('x,'.repeat(300))).toBeNull();
});
