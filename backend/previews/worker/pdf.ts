// PDFium's C interface is used directly: the package's wrapper never closes a page that it reads.
import { PDFiumModule } from '@hyzyla/pdfium';
import { open, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { PageTexts } from '../../../contract/parts';
import { bytesPerMb } from '../../../contract/protocol';
import { notFound } from '../../access/refusals';
import { thumbnailSide, type Conversion } from '../conversion';
import { damaged, passwordProtected, tooHeavy } from '../refusals';

type Pdfium = Awaited<ReturnType<typeof PDFiumModule>>;

const wrongPassword = 4;
const rgbxBitmap = 3;
const withAnnotationsAsRgb = 0x01 | 0x10;
const white = 0xffffffff;
/** WebAssembly memory never shrinks, so an instance that has outgrown this is dropped. */
const keptHeapBytes = 128 * bytesPerMb;
const pageSide = 2000;
const largestPdfBytes = 1024 * bytesPerMb;

let rested: Pdfium | undefined;

function allocate(pdfium: Pdfium, length: number): number {
  const address = length <= largestPdfBytes && pdfium.wasmExports.malloc(length);
  if (!address) throw tooHeavy('The PDF needs too much memory.');
  return address;
}

async function withPdf<Result>(path: string, task: (pdfium: Pdfium, pdf: number) => Result) {
  const pdfium = rested ?? (await PDFiumModule({}));
  if (!rested) pdfium._FPDF_InitLibraryWithConfig({});
  // After a failure the instance is not used again, which frees all that it held.
  rested = undefined;
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const address = allocate(pdfium, size);
    await file.read(pdfium.HEAPU8, address, size, 0);
    const pdf = pdfium._FPDF_LoadMemDocument(address, size, 0);
    if (!pdf) {
      throw (pdfium._FPDF_GetLastError() === wrongPassword ? passwordProtected : damaged)('PDF');
    }
    const result = task(pdfium, pdf);
    pdfium._FPDF_CloseDocument(pdf);
    pdfium.wasmExports.free(address);
    if (pdfium.HEAPU8.length <= keptHeapBytes) rested = pdfium;
    return result;
  } finally {
    await file.close();
  }
}

/** Lends memory to `fill`, and gives a copy of what it wrote there. */
function bytesFrom(pdfium: Pdfium, length: number, fill: (address: number) => void): Buffer {
  const address = allocate(pdfium, length);
  pdfium.HEAPU8.fill(0, address, address + length);
  fill(address);
  const bytes = Buffer.from(pdfium.HEAPU8.subarray(address, address + length));
  pdfium.wasmExports.free(address);
  return bytes;
}

async function drawPage({ input, output }: Conversion, index: number, longestSide: number) {
  const picture = await withPdf(input, (pdfium, pdf) => {
    if (index > 0 && index >= pdfium._FPDF_GetPageCount(pdf)) throw notFound('page');
    const page = pdfium._FPDF_LoadPage(pdf, index);
    if (!page) throw damaged('PDF');
    const across = pdfium._FPDF_GetPageWidth(page);
    const down = pdfium._FPDF_GetPageHeight(page);
    const scaled = (side: number) => Math.round((side * longestSide) / Math.max(across, down)) || 1;
    const [width, height] = [scaled(across), scaled(down)];
    const pixels = bytesFrom(pdfium, width * height * 4, (address) => {
      const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, rgbxBitmap, address, width * 4);
      pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, white);
      pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, withAnnotationsAsRgb);
      pdfium._FPDFBitmap_Destroy(bitmap);
    });
    pdfium._FPDF_ClosePage(page);
    return sharp(pixels, { raw: { width, height, channels: 4 } });
  });
  await picture.removeAlpha().jpeg().toFile(output);
  return 'image/jpeg';
}

export const pdfThumbnail = (job: Conversion) => drawPage(job, 0, thumbnailSide);

/** `page` counts from 1. */
export const pdfPage = (job: Conversion & { page: number }) =>
  drawPage(job, job.page - 1, pageSide);

/** Empty for a broken page, which must not cost the search of the others. */
function textOfPage(pdfium: Pdfium, pdf: number, index: number): string {
  const page = pdfium._FPDF_LoadPage(pdf, index);
  if (!page) return '';
  const text = pdfium._FPDFText_LoadPage(page);
  const count = Math.max(0, pdfium._FPDFText_CountChars(text));
  const units = bytesFrom(pdfium, (count + 1) * 2, (address) =>
    pdfium._FPDFText_GetText(text, 0, count, address),
  );
  pdfium._FPDFText_ClosePage(text);
  pdfium._FPDF_ClosePage(page);
  // U+FFFE stands where a word is hyphenated across lines.
  return units.toString('utf16le').replace(/[\0\r\ufffe]/g, '');
}

export async function pdfText({ input, output }: Conversion): Promise<string> {
  const texts: PageTexts = await withPdf(input, (pdfium, pdf) => ({
    pages: Array.from({ length: pdfium._FPDF_GetPageCount(pdf) }, (_, index) =>
      textOfPage(pdfium, pdf, index),
    ),
  }));
  await writeFile(output, JSON.stringify(texts));
  return 'application/json';
}
