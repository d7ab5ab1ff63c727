import type { UnoObject } from './uno';
import { Short, wire } from './urp-values';
import { wrapLongCells } from './wrap-long-cells';

// In hundredths of a millimetre. A PDF page is at most 200 inches wide; wider sheets are shrunk.
const widestPage = 500_000;
const slack = 200;

/** Gives each sheet a page as wide as its cells, so that no row is cut into strips. */
export async function fitSheets(workbook: UnoObject): Promise<void> {
  const sheets = await workbook.child('getSheets');
  const widthByStyle = new Map<string, number>();
  const count = (await sheets.call('getCount')).long();
  for (let index = 0; index < count; index++) {
    const sheet = await sheets.child('getByIndex', wire.long(index));
    const isShown = await sheet.get('IsVisible');
    if (isShown) await wrapLongCells(sheet);
    // Every cell is printed only once no sheet at all says what to print.
    await sheet.call('setPrintAreas', wire.emptySequence);
    if (!isShown) continue;
    const used = await sheet.child('createCursor');
    await used.call('gotoEndOfUsedArea', wire.boolean(true));
    const style = String(await sheet.get('PageStyle'));
    widthByStyle.set(style, Math.max(widthByStyle.get(style) ?? 0, Number(await used.get('Size'))));
  }
  const families = await workbook.child('getStyleFamilies');
  const pageStyles = await families.child('getByName', wire.string('PageStyles'));
  for (const [name, cellsWidth] of widthByStyle) {
    const page = await pageStyles.child('getByName', wire.string(name));
    const length = async (property: string) => Number(await page.get(property));
    const needed =
      cellsWidth + (await length('LeftMargin')) + (await length('RightMargin')) + slack;
    await page.set({
      Width: Math.min(widestPage, Math.max(needed, await length('Width'))),
      ScaleToPagesX: new Short(1),
      ScaleToPagesY: new Short(0),
    });
  }
}
