import { SatchelError } from '../../contract/errors';
import { openPdf } from './pdf/browser-document';
import type { Print, Printable } from './print-types';

export const printsLockedPdfs = true;

const dotsPerPoint = 150 / 72;
const longestSide = 4096;

const sheetStyle = `
  [data-print-sheet] { display: none; }
  @media print {
    html, body { height: 100%; overflow: visible !important; background: white !important; }
    [data-print-sheet] { display: block; height: 100%; color: black; }
    [data-print-sheet] pre { white-space: pre-wrap; overflow-wrap: anywhere; font-size: 10pt; }
    [data-print-sheet] img { display: block; width: 100%; height: 100%; object-fit: contain; }
  }`;

async function pictureOf(blob: Blob): Promise<HTMLImageElement> {
  const picture = new Image();
  picture.src = URL.createObjectURL(blob);
  await new Promise((resolve, reject) => {
    picture.onload = resolve;
    picture.onerror = () => reject(new SatchelError('file_damaged'));
  }).finally(() => URL.revokeObjectURL(picture.src));
  return picture;
}

/** Pages go to the printer as pictures: the browser's own PDF viewer would offer to save them. */
async function drawPages(
  { source, password }: Printable & { kind: 'pdf' },
  signal: AbortSignal,
  onReadError: (error: unknown) => void,
) {
  const pdf = await openPdf({ source, password, signal, onReadError });
  const canvas = document.createElement('canvas');
  const pictures: HTMLElement[] = [];
  const paper = document.createElement('style');
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    paper.textContent ||= `@page { size: ${width}pt ${height}pt; margin: 0; }`;
    const scale = Math.min(dotsPerPoint, longestSide / Math.max(width, height));
    const viewport = page.getViewport({ scale });
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    page.cleanup();
    const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
    pictures.push(await pictureOf(blob ?? new Blob()));
  }
  return [paper, ...pictures];
}

async function elementsOf(printable: Printable, signal: AbortSignal): Promise<HTMLElement[]> {
  switch (printable.kind) {
    case 'pdf':
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new SatchelError('cancelled')));
        drawPages(printable, signal, reject).then(resolve, reject);
      });
    case 'image': {
      const { source, mimeType: type } = printable;
      return [await pictureOf(new Blob([await source.read(0, source.size)], { type }))];
    }
    case 'text':
      return [Object.assign(document.createElement('pre'), { textContent: printable.text })];
  }
}

export const print: Print = async (printable, wanted) => {
  const finished = new AbortController();
  const signal = AbortSignal.any([wanted, finished.signal]);
  const sheet = document.createElement('div');
  sheet.dataset.printSheet = '';
  try {
    const style = Object.assign(document.createElement('style'), { textContent: sheetStyle });
    sheet.append(style, ...(await elementsOf(printable, signal)));
    if (signal.aborted) return;
    document.body.append(sheet);
    await new Promise((resolve) => {
      window.addEventListener('afterprint', resolve, { signal });
      signal.addEventListener('abort', resolve);
      window.print();
    });
  } finally {
    finished.abort();
    sheet.remove();
  }
};
