const sideMargin = 8;
/** On a wide screen a page stops growing here, so that lines stay readable. */
const largestFit = 1.5;

export function fittedScale(viewWidth: number, pageWidth: number): number {
  const scale = (viewWidth - 2 * sideMargin) / pageWidth;
  return Math.min(Math.floor(scale * 1000) / 1000, largestFit);
}
