import { editLimits } from '../../../contract/edit-kinds';
import { SatchelError } from '../../../contract/errors';
import { cellValues } from './cell-values';
import { staleResults } from './formulas';
import type { OfficeDocument, OfficePackage } from './office-package';
import { rewriteRuns, textOfRuns, type Run } from './runs';
import { cellsOf, type Cell, type Sheet } from './sheet';
import { childOf, childrenOf, replacing, spliced, textElement } from './xml';
import type { Splice, XmlNode, XmlPart } from './xml';

// A spreadsheet writes a character that XML lacks as _x000D_, and so must escape that pattern.
const unmasked = (text: string) =>
  text
    .replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n');
const masked = (text: string) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

const runsOf = (string: XmlNode | undefined): Run[] =>
  [string, ...childrenOf(string, 'r')]
    .flatMap((holder) => childrenOf(holder, 't'))
    .map((node) => ({ node, text: unmasked(node.text) }));

export async function openXlsx(office: OfficePackage, language: string): Promise<OfficeDocument> {
  const shared = await office.companion('sharedStrings');
  const sharedStrings = childrenOf(shared?.root, 'si');
  const values = cellValues(office.main.root, (await office.companion('styles'))?.root, language);
  const sheets: Sheet[] = [];
  for (const { attributes } of childrenOf(childOf(office.main.root, 'sheets'), 'sheet')) {
    const link = office.mainLinks.find(({ id }) => id === attributes[':id']);
    if (link?.kind !== 'worksheet') continue;
    const part = await office.part(link.path);
    const { name = '', state = 'visible' } = attributes;
    const cells = await cellsOf(office, part, values.isUnlocked);
    sheets.push({ name, hidden: state !== 'visible', part, cells });
  }
  const keyOf = ({ part }: Sheet, { reference }: Cell) => `${part.path}#${reference}`;

  const stringOf = (node?: XmlNode) =>
    node?.attributes.t === 's'
      ? sharedStrings[parseInt(childOf(node, 'v')?.text ?? '', 10)]
      : childOf(node, 'is');

  function textOf({ node }: Cell): string {
    if (!node) return '';
    const [string, formula] = [stringOf(node), childOf(node, 'f')];
    const stored = childOf(node, 'v')?.text;
    if (formula && (formula.text || stored === undefined)) return `=${formula.text}`;
    if (string) return textOfRuns(runsOf(string));
    if (node.attributes.t === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    return (node.attributes.t ?? 'n') === 'n' ? values.shown(node, stored ?? '') : (stored ?? '');
  }

  /** Written into the cell itself, since other cells may share the old string. */
  function inlineString(part: XmlPart, { node, row: { prefix } }: Cell, text: string): string {
    const string = stringOf(node);
    const element = (piece: string) => textElement(prefix, masked(piece));
    if (!string || !childOf(string, 'r') || string.prefix !== prefix) return element(text);
    const { source } = node?.attributes.t === 's' ? shared! : part;
    const splices = [
      ...rewriteRuns(runsOf(string), text, (_, piece) => element(piece)),
      ...childrenOf(string, 'rPh').map((reading) => replacing(reading, '')),
    ];
    return spliced(source, splices, string.innerStart, string.innerEnd);
  }

  /** Never a formula. Text stays text, and only an empty or numeric cell takes a number. */
  function write(part: XmlPart, cell: Cell, text: string): Splice {
    if (text.length > editLimits.cellLength) {
      const message = `A cell holds at most ${editLimits.cellLength} characters.`;
      throw new SatchelError('request_too_large', message);
    }
    const { node, reference, row, gapAt = 0 } = cell;
    const style = node?.attributes.s ?? row.attributes.s;
    const element = (name: string, content: string, attributes = '') =>
      `<${row.prefix}${name}${attributes}>${content}</${row.prefix}${name}>`;
    const holding = (content: string, type?: string) => {
      const look = style ? ` s="${Number(style)}"` : '';
      const xml = element('c', content, ` r="${reference}"${look}${type ? ` t="${type}"` : ''}`);
      return node ? replacing(node, xml) : { start: gapAt, end: gapAt, xml };
    };
    if (text === '') return holding('');
    const truth = node?.attributes.t === 'b' ? ['FALSE', 'TRUE'].indexOf(text.toUpperCase()) : -1;
    if (truth >= 0) return holding(element('v', String(truth)), 'b');
    const number = stringOf(node) && textOf(cell) ? null : values.typed(node, text);
    if (number !== null) return holding(element('v', String(number)));
    return holding(element('is', inlineString(part, cell, text)), 'inlineStr');
  }

  return {
    sections: sheets
      .filter(({ hidden }) => !hidden)
      .map((sheet) => ({
        kind: 'sheet',
        name: sheet.name,
        fields: sheet.cells.map((cell) => ({
          key: keyOf(sheet, cell),
          text: textOf(cell),
          cell: cell.reference,
          ...(cell.locked && { locked: true }),
        })),
      })),
    change(texts) {
      const changedIn = (sheet: Sheet) =>
        sheet.cells.filter((cell) => texts.has(keyOf(sheet, cell)));
      const stale = staleResults(
        sheets,
        sheets.flatMap((sheet) =>
          changedIn(sheet).map(({ area }) => ({ sheet: sheet.name, area })),
        ),
      );
      return sheets.map((sheet) => [
        sheet.part,
        changedIn(sheet)
          .map((cell) => write(sheet.part, cell, texts.get(keyOf(sheet, cell))!))
          .concat(stale(sheet)),
      ]);
    },
  };
}
