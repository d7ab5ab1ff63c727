import Papa from 'papaparse';

export const tableLimits = { bytes: 8 * 1024 * 1024, columns: 256 };

export interface Table {
  rows: string[][];
  /** Of each column, in characters. */
  widths: number[];
}

const delimiters = [';', '\t', ',', '|'];
const sampleRows = 200;

export const isTabular = (mimeType: string) => /^text\/(csv|tab-separated-values)$/.test(mimeType);

const parse = (text: string, delimiter: string, preview = 0) =>
  Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });

/**
 * The delimiter that cuts the most rows to one length. Papa's own guess is thrown by a title row,
 * and by decimal commas beside semicolons.
 */
function delimiterOf(text: string): string {
  const agreement = delimiters.map((delimiter) => {
    const rowsByLength: Record<number, number> = {};
    for (const { length } of parse(text.slice(0, 64 * 1024), delimiter, sampleRows).data) {
      if (length > 1) rowsByLength[length] = (rowsByLength[length] ?? 0) + 1;
    }
    return Math.max(0, ...Object.values(rowsByLength));
  });
  return delimiters[agreement.indexOf(Math.max(...agreement))]!;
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
  const sample = rows.slice(0, sampleRows);
  const widths = Array.from({ length: columns }, (_, column) =>
    Math.max(...sample.map((row) => widthOf(row[column]))),
  );
  return { rows, widths };
}
