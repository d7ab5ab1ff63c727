// A browser worker that reads one page of a PDF and draws it, while the page's own thread is busy
// with the Viewer.
import { expose, transfer, wrap } from 'comlink';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { ByteSource } from '../../container/ports';
import { fittedScale } from './page-fit';
import { loadCore, loadModule, loadRehearsal, parserModule, type PdfCore } from './pdfjs';
import { feed, settingsFor } from './pdfjs-settings';

interface File {
  size: number;
  /** Serves the source's `read`. */
  reads: MessagePort;
  password: string | undefined;
}

export interface View {
  page: number;
  width: number;
  height: number;
  pixelRatio: number;
}

/** A worker has no SVG filters. Told "none", pdf.js works their effect out on the pixels. */
class NoFilters {
  addFilter = () => 'none';
  addAlphaFilter = () => 'none';
  addLuminosityFilter = () => 'none';
  addKnockoutFilter = () => 'none';
  destroy() {}
}

const open = (core: PdfCore, file: object) =>
  core.getDocument({
    ...settingsFor(core),
    ...file,
    FilterFactory: NoFilters,
    // pdf.js takes only fonts and canvases from its document.
    ownerDocument: {
      fonts: (globalThis as unknown as FontFaceSource).fonts,
      createElement: () => new OffscreenCanvas(1, 1),
    } as unknown as Document,
  }).promise;

async function draw(core: PdfCore, pdf: PDFDocumentProxy, view: View) {
  const page = await pdf.getPage(Math.min(view.page, pdf.numPages));
  const natural = page.getViewport({ scale: core.PixelsPerInch.PDF_TO_CSS_UNITS });
  const scale = fittedScale(view.width, natural.width);
  // A receipt or a scroll would need a canvas far larger than the screen.
  if (natural.height * scale > 3 * view.height) return null;
  const viewport = page.getViewport({ scale: natural.scale * scale * view.pixelRatio });
  const canvas = new OffscreenCanvas(viewport.width, viewport.height);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  return canvas.transferToImageBitmap();
}

// With its parser in the same thread, pdf.js starts no worker of its own.
const loaded = Promise.all([loadCore(), loadModule(parserModule)]);
let asked = false;

Promise.all([loaded, loadRehearsal()])
  .then(async ([[core], data]) => {
    if (asked) return;
    const view = { page: 1, width: 100, height: 100, pixelRatio: 1 };
    await draw(core, await open(core, { data }), view);
  })
  .catch(() => {});

async function drawPage({ size, reads, password }: File, view: View): Promise<ImageBitmap | null> {
  asked = true;
  const read = wrap<ByteSource['read']>(reads);
  const [core] = await loaded;
  const picture = await new Promise<ImageBitmap | null>((resolve, onReadError) => {
    feed(core, { source: { size, read }, onReadError })
      .then(async (bytes) => draw(core, await open(core, { ...bytes, password }), view))
      .then(resolve, onReadError);
  });
  return picture && transfer(picture, [picture]);
}

export type DrawPage = typeof drawPage;

expose(drawPage);
