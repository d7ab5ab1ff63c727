// Browsers only. pdf.js is served as its own modules, since Metro cannot bundle it.
import type * as Core from 'pdfjs-dist';
import type * as Components from 'pdfjs-dist/web/pdf_viewer.mjs';
import { SatchelError } from '../../../contract/errors';
import type { ByteSource } from '../../container/ports';

export type PdfCore = typeof Core;
export type PdfComponents = typeof Components;

export const pdfjsAsset = (path: string) => new URL(`/pdfjs/${path}`, location.href).href;

const rangeBytes = 256 * 1024;

export async function loadCore(): Promise<PdfCore> {
  const core: PdfCore = await import(/* @metro-ignore */ pdfjsAsset('pdf.min.mjs'));
  core.GlobalWorkerOptions.workerSrc = pdfjsAsset('pdf.worker.min.mjs');
  return core;
}

let stylesheet: Promise<unknown> | undefined;

function loadStylesheet() {
  return new Promise((resolve, reject) => {
    const link = Object.assign(document.createElement('link'), {
      rel: 'stylesheet',
      href: pdfjsAsset('pdf_viewer.css'),
      onload: resolve,
      onerror() {
        stylesheet = undefined;
        link.remove();
        reject(new SatchelError('unreachable'));
      },
    });
    // First, so that the app's own rules win over its rules for :root.
    document.head.prepend(link);
  });
}

export async function loadComponents(): Promise<PdfComponents> {
  stylesheet ??= loadStylesheet();
  // The components read the core from a global as they load.
  await loadCore();
  const [components] = await Promise.all([
    import(/* @metro-ignore */ pdfjsAsset('pdf_viewer.mjs')),
    stylesheet,
  ]);
  return components;
}

interface Opening {
  source: ByteSource;
  password: string | undefined;
  /** Closes the document and ends its worker. */
  signal: AbortSignal;
  /** pdf.js has no way to hear of a failed read, and would wait for ever. */
  onReadError(error: unknown): void;
}

/** Reads only the ranges that pdf.js asks for. Scripts in the file never run. */
export async function openPdf({ source, password, signal, onReadError }: Opening) {
  const core = await loadCore();
  signal.throwIfAborted();
  const range = new core.PDFDataRangeTransport(source.size, null);
  range.requestDataRange = (begin, end) => {
    source.read(begin, end - begin).then(
      // A copy, because pdf.js moves the buffer to its worker.
      (bytes) => signal.aborted || range.onDataRange(begin, bytes.slice()),
      (error: unknown) => signal.aborted || onReadError(error),
    );
  };
  const task = core.getDocument({
    range,
    password,
    rangeChunkSize: rangeBytes,
    disableAutoFetch: true,
    disableStream: true,
    verbosity: core.VerbosityLevel.ERRORS,
    cMapUrl: pdfjsAsset('cmaps/'),
    iccUrl: pdfjsAsset('iccs/'),
    standardFontDataUrl: pdfjsAsset('standard_fonts/'),
    wasmUrl: pdfjsAsset('wasm/'),
  });
  signal.addEventListener('abort', () => void task.destroy());
  try {
    return await task.promise;
  } catch (cause) {
    const locked = cause instanceof core.PasswordException;
    throw new SatchelError(locked ? 'file_password_protected' : 'file_damaged', undefined, {
      cause,
    });
  }
}
