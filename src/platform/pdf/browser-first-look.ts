import type { PDFDocumentProxy } from 'pdfjs-dist';
import { fittedScale } from './browser-zoom';
import type { PdfCore } from './pdfjs';

/** A page that takes longer is left to the viewer, which shows its progress. */
const patienceMs = 1500;

/**
 * Draws one page where the viewer will put it. Laying out every page first would take as long
 * again, and longer for a long document.
 */
export async function drawFirstLook(
  core: PdfCore,
  pdf: PDFDocumentProxy,
  pageNumber: number,
  { canvas, width }: { canvas: HTMLCanvasElement; width: number },
): Promise<void> {
  const page = await pdf.getPage(pageNumber);
  const natural = page.getViewport({ scale: core.PixelsPerInch.PDF_TO_CSS_UNITS });
  const scale = fittedScale(width, natural.width);
  // A receipt or a scroll would need a canvas far larger than the screen.
  if (natural.height * scale > 3 * innerHeight) return;
  const viewport = page.getViewport({ scale: natural.scale * scale * devicePixelRatio });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  const shownWidth = natural.width * scale;
  Object.assign(canvas.style, { width: `${shownWidth}px`, left: `${(width - shownWidth) / 2}px` });
  const task = page.render({ canvas, viewport });
  const timer = setTimeout(() => task.cancel(), patienceMs);
  await task.promise.finally(() => clearTimeout(timer));
  canvas.hidden = false;
  // Lets it reach the screen before the layout begins. Frames never come in a hidden tab.
  if (!document.hidden) await new Promise((next) => requestAnimationFrame(() => setTimeout(next)));
}
