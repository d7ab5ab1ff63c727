import Papa from 'papaparse';

export const tableLimits = { bytes: 8 * 1024 * 1024, columns: 256 };

export interface Table {
  rows: string[][];
  /** Of each column, in characters. */
  widths: number[];
}

const delimiters = ['\t', ';', ',', '|'];
const sampleRows = 200;

export const isTabular = (mimeType: string) => /^text\/(csv|tab-separated-values)$/.test(mimeType);

const parse = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' });

/** A heading over nothing but numbers such as `1.300,50`. */
const amountsAlone = /^[^,\n]*(\n[-\d.' ]*(,\d+)?)+$/;

const withoutDecimalCommas = (line: string) =>
  /[;\t|]/.test(line) ? line.replace(/(\d),(?=\d)/g, '$1') : line;

const rowLengths = (lines: string[], delimiter: string) =>
  parse(lines.join('\n'), delimiter).data.map(({ length }) => length);

/**
 * The delimiter that cuts all rows alike, else the one that cuts the most. Papa's own guess is
 * thrown by a title row, by rows of uneven length, and by decimal commas.
 */
function delimiterOf(text: string): string {
  const lines = text
    .slice(0, 64 * 1024)
    .split('\n', sampleRows)
    .filter(Boolean);
  const headed = lines.map((line, index) => (index === 0 ? withoutDecimalCommas(line) : line));
  const even = delimiters.find((delimiter) =>
    rowLengths(headed, delimiter).every((length, _, all) => length > 1 && length === all[0]),
  );
  if (even) return even;
  if (amountsAlone.test(lines.join('\n'))) return ';';
  const plain = lines.map(withoutDecimalCommas);
  const rowsCut = delimiters.map(
    (delimiter) => rowLengths(plain, delimiter).filter((length) => length > 1).length,
  );
  return delimiters[rowsCut.indexOf(Math.max(...rowsCut))]!;
}

const widthOf = (cell = '') =>
  cell
    .replace(/[\u1100-\uffff]/g, '--')
    .split('\n')
    .reduce((widest, line) => Math.max(widest, line.length), 0);

/** Null if the text cannot be shown faithfully as a table: a quote never closes, or it is too wide. */
export function readTable(saved: string): Table | null {
  const [hint = '', stated] = /^"?sep=(.)"?\r?\n/i.exec(saved) ?? [];
  const text = saved.slice(hint.length).replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const { data: rows, errors } = parse(text, stated ?? delimiterOf(text));
  const columns = rows.reduce((most, row) => Math.max(most, row.length), 0);
  if (errors.length > 0 || columns > tableLimits.columns) return null;
  const longest = new Array<string>(columns).fill('');
  for (const row of rows) {
    row.forEach((cell, column) => {
      if (cell.length > longest[column]!.length) longest[column] = cell;
    });
  }
  const sample = [longest, ...rows.slice(0, sampleRows)];
  const widths = longest.map((_, column) => Math.max(...sample.map((row) => widthOf(row[column]))));
  return { rows, widths };
}
