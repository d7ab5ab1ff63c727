import { createCanvas } from '@napi-rs/canvas';
import { writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PageTexts } from '../../../contract/parts';
import { thumbnailSide, type Conversion } from '../conversion';
import { damaged, passwordProtected } from '../refusals';
import { withFile } from '../with-file';

const assets = dirname(require.resolve('pdfjs-dist/package.json'));

async function withPdf<Result>(path: string, task: (pdf: PDFDocumentProxy) => Promise<Result>) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return withFile(path, async (file) => {
    const range = new pdfjs.PDFDataRangeTransport(file.size, null);
    range.requestDataRange = async (begin, end) =>
      range.onDataRange(begin, await file.read(begin, end - begin));
    const loading = pdfjs.getDocument({
      range,
      rangeChunkSize: 1024 * 1024,
      disableAutoFetch: true,
      disableStream: true,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
      cMapUrl: `${assets}/cmaps/`,
      standardFontDataUrl: `${assets}/standard_fonts/`,
      wasmUrl: `${assets}/wasm/`,
    });
    try {
      return await task(await loading.promise);
    } catch (error) {
      throw error instanceof pdfjs.PasswordException
        ? passwordProtected('PDF')
        : damaged('PDF', error);
    } finally {
      await loading.destroy();
    }
  });
}

export async function pdfThumbnail({ input, output }: Conversion): Promise<string> {
  const jpeg = await withPdf(input, async (pdf) => {
    const page = await pdf.getPage(1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: thumbnailSide / Math.max(width, height) });
    const pixels = (length: number) => Math.max(1, Math.round(length));
    const canvas = createCanvas(pixels(viewport.width), pixels(viewport.height));
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    return canvas.encode('jpeg', 80);
  });
  await writeFile(output, jpeg);
  return 'image/jpeg';
}

async function textOfPage(pdf: PDFDocumentProxy, number: number): Promise<string> {
  const page = await pdf.getPage(number);
  const { items } = await page.getTextContent();
  page.cleanup();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}

export async function pdfText({ input, output }: Conversion): Promise<string> {
  const texts: PageTexts = { pages: [] };
  await withPdf(input, async (pdf) => {
    for (let number = 1; number <= pdf.numPages; number++) {
      // One broken page must not cost the search of the others.
      texts.pages.push(await textOfPage(pdf, number).catch(() => ''));
    }
  });
  await writeFile(output, JSON.stringify(texts));
  return 'application/json';
}
