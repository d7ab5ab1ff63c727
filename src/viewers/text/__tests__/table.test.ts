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

test.each([
  ['uneven rows', 'Item;Price;Note\nNut;1,50\nBolt;2,00;new\nRing;0,75\nPin;3,10', ['Pin', '3,10']],
  ['titles with commas', 'Prices, 2027\nHamburg, May\nItem;Price\nNut;1,50', ['Nut', '1,50']],
  ['one column of amounts', 'Amount\n1,50\n-22\n1.300,00', ['1.300,00']],
  ['numbers under a header', 'x,y\n1,50\n2,75', ['2', '75']],
  ['uneven rows and no header', 'Nut;1,50\nBolt;2,00;new', ['Bolt', '2,00', 'new']],
  ['lists of numbers', 'order,items\n1001,12;15;18\n1002,7;9', ['1002', '7;9']],
  ['lists between tabs', 'Doe\ta;b;c\t5\nRoe\td;e\t7', ['Roe', 'd;e', '7']],
  ['numbers alone', '1,50\n2,75', ['2', '75']],
  ['semicolons inside cells', 'id,tags\n1,a;b\n2,c;d', ['2', 'c;d']],
])('a decimal comma is told from a delimiter, with %s', (_, text, last) => {
  expect(readTable(text)?.rows.at(-1)).toEqual(last);
});

test('a column is as wide as a total far below', () => {
  expect(readTable(`${'a,\n'.repeat(300)}a,1234567.89`)?.widths).toEqual([1, 10]);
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
