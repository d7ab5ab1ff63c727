import { loadCore, startSpareWorker } from './pdfjs';

/** Starts pdf.js ahead of the first PDF, provided that this takes no download. */
export function preparePdf(): void {
  if (navigator.serviceWorker?.controller) loadCore().then(startSpareWorker, () => {});
}
