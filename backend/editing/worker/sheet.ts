// Where the cells of a worksheet are, and which of them may be typed into.
import { damaged } from '../../previews/refusals';
import { areaOf, cellArea, columnName, overlap, type Area } from './areas';
import type { OfficePackage } from './office-package';
import { childOf, childrenOf, isOn, type XmlNode, type XmlPart } from './xml';

export interface Cell {
  reference: string;
  area: Area;
  row: XmlNode;
  /** Absent for a gap, whose cell would be inserted at `gapAt`. */
  node?: XmlNode;
  gapAt?: number;
  locked: boolean;
}

export interface Sheet {
  name: string;
  hidden: boolean;
  part: XmlPart;
  cells: Cell[];
}

/** On a larger sheet, only cells that hold something are offered. */
const cellsWithGaps = 10_000;

const isFilled = (node?: XmlNode) => Boolean(node?.children.length);

const grid = { rows: 1_048_576, columns: 16_384 };

/** A row's or a column's number, which must be inside the grid. */
function onGrid(stated: number, last: number): number {
  if (Number.isInteger(stated) && stated > 0 && stated <= last) return stated;
  throw damaged('workbook');
}

function placeCells(root: XmlNode) {
  let number = 0;
  return childrenOf(childOf(root, 'sheetData'), 'row').map((row) => {
    number = onGrid(Number(row.attributes.r ?? number + 1), grid.rows);
    let column = 0;
    const nodes = new Map<number, XmlNode>();
    for (const node of childrenOf(row, 'c')) {
      column = onGrid(
        node.attributes.r ? areaOf(node.attributes.r).left : column + 1,
        grid.columns,
      );
      nodes.set(column, node);
    }
    return { row, number, nodes };
  });
}

/** A table's part repeats its headings, and Excel calls the file damaged if the two differ. */
async function tableHeadings(office: OfficePackage, path: string): Promise<Area[]> {
  const areas: Area[] = [];
  for (const link of await office.links(path)) {
    if (link.kind !== 'table') continue;
    const { ref = '', headerRowCount } = (await office.part(link.path)).root.attributes;
    if (headerRowCount !== '0') areas.push({ ...areaOf(ref), bottom: areaOf(ref).top });
  }
  return areas;
}

export async function cellsOf(
  office: OfficePackage,
  { root, path }: XmlPart,
  isUnlocked: (node?: XmlNode) => boolean,
): Promise<Cell[]> {
  const rows = placeCells(root);
  const filled = rows.flatMap(({ nodes }) => [...nodes].filter(([, node]) => isFilled(node)));
  const width = filled.reduce((widest, [column]) => Math.max(widest, column), 0);
  const withGaps = rows.length * width <= cellsWithGaps;
  const isGuarded = isOn(childOf(root, 'sheetProtection')?.attributes.sheet);
  const merged = childrenOf(childOf(root, 'mergeCells'), 'mergeCell').map(({ attributes }) =>
    areaOf(attributes.ref ?? ''),
  );
  const computed = filled.flatMap(([, node]) => {
    const { t, ref } = childOf(node, 'f')?.attributes ?? {};
    return ref && t !== 'shared' ? areaOf(ref) : [];
  });
  const fixed = [...computed, ...(await tableHeadings(office, path))];

  return rows.flatMap(({ row, number, nodes }) => {
    const present = [...nodes.keys()];
    const columns = withGaps ? Array.from({ length: width }, (_, index) => index + 1) : present;
    return columns.flatMap((column): Cell | [] => {
      const node = nodes.get(column);
      const area = cellArea(number, column);
      const covers = (whole: Area) =>
        overlap(whole, area) && (whole.top !== number || whole.left !== column);
      if (!isFilled(node) && (!withGaps || nodes.size === 0 || merged.some(covers))) return [];
      const after = node ? undefined : nodes.get(present.findLast((each) => each < column) ?? 0);
      return {
        reference: columnName(column) + number,
        area,
        row,
        node,
        gapAt: after?.end ?? row.innerStart,
        locked:
          childOf(node, 'f') !== undefined ||
          (isGuarded && !isUnlocked(node)) ||
          fixed.some((each) => overlap(each, area)),
      };
    });
  });
}
