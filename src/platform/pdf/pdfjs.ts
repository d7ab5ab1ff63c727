// Browsers only. pdf.js is served as its own modules, since Metro cannot bundle it.
import type * as Core from 'pdfjs-dist';
import type * as Components from 'pdfjs-dist/web/pdf_viewer.mjs';
import { SatchelError } from '../../../contract/errors';
import type { ByteSource } from '../../container/ports';

export type PdfCore = typeof Core;
export type PdfComponents = typeof Components;

export const pdfjsAsset = (path: string) => new URL(`/pdfjs/${path}`, location.href).href;

const rangeBytes = 256 * 1024;
/** The start and the end of a file cost two sealed segments in any case. */
const wholeUpTo = 2 * 1024 * 1024;

const loadModule = (path: string) =>
  import(/* @metro-ignore */ pdfjsAsset(path)).catch((cause: unknown) => {
    throw new SatchelError('unreachable', `${path} could not be loaded.`, { cause });
  });

export async function loadCore(): Promise<PdfCore> {
  const core: PdfCore = await loadModule('pdf.min.mjs');
  core.GlobalWorkerOptions.workerSrc = pdfjsAsset('pdf.worker.min.mjs');
  return core;
}

const settingsFor = (core: PdfCore, worker: Core.PDFWorker) => ({
  worker,
  verbosity: core.VerbosityLevel.ERRORS,
  cMapUrl: pdfjsAsset('cmaps/'),
  iccUrl: pdfjsAsset('iccs/'),
  standardFontDataUrl: pdfjsAsset('standard_fonts/'),
  wasmUrl: pdfjsAsset('wasm/'),
});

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
  const [components] = await Promise.all([loadModule('pdf_viewer.mjs'), stylesheet]);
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

/** A large file is read only in the ranges that pdf.js asks for. */
async function feed(core: PdfCore, { source, signal, onReadError }: Opening) {
  // pdf.js moves each buffer to its worker, and the container gives each read one of its own.
  const read = (begin: number, end: number) => source.read(begin, end - begin);
  if (source.size <= wholeUpTo) return { data: await read(0, source.size) };
  const range = new core.PDFDataRangeTransport(source.size, null);
  range.requestDataRange = (begin, end) => {
    read(begin, end).then(
      (bytes) => signal.aborted || range.onDataRange(begin, bytes),
      (error: unknown) => signal.aborted || onReadError(error),
    );
  };
  return { range };
}

/** A worker serves one file, so that its plaintext goes with it. The next one is started ahead. */
let spareWorker: Core.PDFWorker | undefined;

const startWorker = (core: PdfCore) =>
  core.PDFWorker.create({ verbosity: core.VerbosityLevel.ERRORS });

/** A worker's first page takes several times as long as the next, as it compiles its own code. */
async function rehearse(core: PdfCore, worker: Core.PDFWorker) {
  const data = await (await fetch(pdfjsAsset('rehearsal.pdf'))).arrayBuffer();
  if (worker !== spareWorker) return;
  const task = core.getDocument({ ...settingsFor(core, worker), data });
  await task.promise
    .then(async (pdf) => (await pdf.getPage(1)).getOperatorList())
    .finally(() => task.destroy());
}

export function startSpareWorker(core: PdfCore): void {
  if (!spareWorker) rehearse(core, (spareWorker = startWorker(core))).catch(() => {});
}

function takeWorker(core: PdfCore, signal: AbortSignal): Core.PDFWorker {
  const worker = spareWorker ?? startWorker(core);
  spareWorker = undefined;
  signal.addEventListener('abort', () => startSpareWorker(core));
  return worker;
}

/** Scripts in the file never run. */
export async function openPdf(opening: Opening) {
  const { password, signal } = opening;
  const core = await loadCore();
  signal.throwIfAborted();
  const worker = takeWorker(core, signal);
  let task: Core.PDFDocumentLoadingTask | undefined;
  signal.addEventListener('abort', () => {
    void Promise.resolve(task?.destroy()).finally(() => worker.destroy());
  });
  const bytes = await feed(core, opening);
  signal.throwIfAborted();
  task = core.getDocument({
    ...bytes,
    ...settingsFor(core, worker),
    password,
    rangeChunkSize: rangeBytes,
    disableAutoFetch: true,
    disableStream: true,
  });
  try {
    return await task.promise;
  } catch (cause) {
    const locked = cause instanceof core.PasswordException;
    throw new SatchelError(locked ? 'file_password_protected' : 'file_damaged', undefined, {
      cause,
    });
  }
}
