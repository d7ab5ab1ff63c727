import { parsers } from './browser-document';
import { painters } from './browser-first-look';

/** Starts pdf.js ahead of the first PDF, provided that this takes no download. */
export function preparePdf(): void {
  if (!navigator.serviceWorker?.controller) return;
  painters.prepare();
  parsers.prepare();
}
