import type { UnoObject } from './uno';
import { Short, wire } from './urp-values';

const longText = '^.{100}';
// In hundredths of a millimetre.
const narrowestProse = 8000;
const proseWidth = 12_000;
/** Each takes several calls, and later ones nearly always lie in the same columns. */
const mostRangesFitted = 50;

async function findLongCells(sheet: UnoObject) {
  const search = await sheet.child('createSearchDescriptor');
  await search.call('setSearchString', wire.string(longText));
  const inValues = new Short(1);
  await search.set({ SearchRegularExpression: true, SearchType: inValues });
  return (await sheet.childIfAny('findAll', search.reference()))?.child('queryVisibleCells');
}

const isLaidOut = async (range: UnoObject) =>
  (await range.get('IsTextWrapped')) || (await range.call('getIsMerged')).byte();

async function makeRoomFor(range: UnoObject) {
  const columns = await range.child('getColumns');
  if (Number(await columns.get('Width')) < narrowestProse) await columns.set({ Width: proseWidth });
  const rows = await range.child('getRows');
  if (!(await rows.get('OptimalHeight'))) await rows.set({ OptimalHeight: true });
}

/**
 * On one line, a long text is cut off by its neighbour, or runs on and shrinks the whole sheet.
 * This must come before anything that makes pages, since that fixes each text's width for good.
 */
export async function wrapLongCells(sheet: UnoObject): Promise<void> {
  const found = await findLongCells(sheet);
  if (!found) return;
  const count = Math.min(mostRangesFitted, (await found.call('getCount')).long());
  for (let index = 0; index < count; index++) {
    const range = await found.child('getByIndex', wire.long(index));
    if (!(await isLaidOut(range))) await makeRoomFor(range);
  }
  if (count > 0) await found.set({ IsTextWrapped: true });
}
