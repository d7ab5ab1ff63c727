// What `getDocument` is given, on the page and in a worker alike.
import type { ByteSource } from '../../container/ports';
import { pdfjsAsset, type PdfCore } from './pdfjs';

/** The start and the end of a file cost two sealed segments in any case. */
const wholeUpTo = 2 * 1024 * 1024;

export const settingsFor = (core: PdfCore) => ({
  verbosity: core.VerbosityLevel.ERRORS,
  cMapUrl: pdfjsAsset('cmaps/'),
  iccUrl: pdfjsAsset('iccs/'),
  standardFontDataUrl: pdfjsAsset('standard_fonts/'),
  wasmUrl: pdfjsAsset('wasm/'),
  useWorkerFetch: true,
  rangeChunkSize: 256 * 1024,
  disableAutoFetch: true,
  disableStream: true,
});

export interface Feeding {
  source: ByteSource;
  signal?: AbortSignal;
  /** pdf.js has no way to hear of a failed read, and would wait for ever. */
  onReadError(error: unknown): void;
}

/** A large file is read only in the ranges that pdf.js asks for. */
export async function feed(core: PdfCore, { source, signal, onReadError }: Feeding) {
  // pdf.js moves each buffer to its worker, and the container gives each read one of its own.
  const read = (begin: number, end: number) => source.read(begin, end - begin);
  if (source.size <= wholeUpTo) return { data: await read(0, source.size) };
  const range = new core.PDFDataRangeTransport(source.size, null);
  range.requestDataRange = (begin, end) => {
    read(begin, end).then(
      (bytes) => signal?.aborted || range.onDataRange(begin, bytes),
      (error: unknown) => signal?.aborted || onReadError(error),
    );
  };
  return { range };
}
