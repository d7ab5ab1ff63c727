// A formula's saved result is wrong once a cell that it reads has changed. With the result
// removed, Excel and LibreOffice work it out again when they open the file.
import { areaOf, overlap, type Area } from './areas';
import type { Sheet } from './sheet';
import { childOf, replacing, type Splice, type XmlNode } from './xml';

export interface SheetArea {
  sheet: string;
  area: Area;
}

interface Formula extends SheetArea {
  /** Null if it may read anything, as through a name. */
  reads: SheetArea[] | null;
}

const reference =
  /(?:(?:'((?:[^']|'')+)'|([\p{L}\d_.]+))!)?(?<![\p{L}\d_.])(\$?[A-Z]{1,3}\$?\d+(?::\$?[A-Z]{1,3}\$?\d+)?)(?![\p{L}\d_.(])/gu;
/** Past this many stale formulas, tracing costs more than working them all out. */
const mostTraced = 500;

function readsOf(formula: XmlNode, sheet: string, own: Area): SheetArea[] | null {
  const text = formula.text.replace(/"[^"]*"/g, '');
  const rest = text.replace(reference, '').replace(/[\w.]+\(|TRUE|FALSE/g, '');
  if (formula.attributes.t === 'dataTable' || /INDIRECT|OFFSET/.test(text)) return null;
  if (/[\p{L}[:!]/u.test(rest)) return null;
  // The copies of a shared formula read as far on as they reach.
  const [down, across] = [own.bottom - own.top, own.right - own.left];
  const reads = [...text.matchAll(reference)].map(([, quoted, bare, cells]) => {
    const area = areaOf(cells!);
    return {
      sheet: (quoted?.replace(/''/g, "'") ?? bare ?? sheet).toLowerCase(),
      area: { ...area, bottom: area.bottom + down, right: area.right + across },
    };
  });
  return reads.some((read) => read.sheet.includes(':')) ? null : reads;
}

function formulasOf({ name, cells }: Sheet): Formula[] {
  return cells.flatMap(({ node, area: cell }) => {
    const formula = childOf(node, 'f');
    if (!formula || (!formula.text && !formula.attributes.ref)) return [];
    const area = formula.attributes.ref ? areaOf(formula.attributes.ref) : cell;
    return { sheet: name.toLowerCase(), area, reads: readsOf(formula, name, area) };
  });
}

const meet = (one: SheetArea, other: SheetArea) =>
  one.sheet === other.sheet && overlap(one.area, other.area);

/** Gives, for each sheet, the removal of the results that follow from the changed cells. */
export function staleResults(sheets: Sheet[], changed: SheetArea[]): (sheet: Sheet) => Splice[] {
  const fresh = new Set(sheets.flatMap(formulasOf));
  const stale = changed.map(({ sheet, area }) => ({ sheet: sheet.toLowerCase(), area }));
  for (let next = 0; next < stale.length && stale.length <= mostTraced; next++) {
    for (const formula of fresh) {
      if (formula.reads && !formula.reads.some((read) => meet(read, stale[next]!))) continue;
      fresh.delete(formula);
      stale.push(formula);
    }
  }
  return ({ name, cells }) =>
    cells.flatMap(({ node, area }) => {
      const result = childOf(node, 'f') && childOf(node, 'v');
      const isStale = () =>
        stale.length > mostTraced ||
        stale.some((each) => meet(each, { sheet: name.toLowerCase(), area }));
      return result && isStale() ? replacing(result, '') : [];
    });
}
