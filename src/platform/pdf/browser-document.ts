import type { PDFDocumentLoadingTask, PDFWorker } from 'pdfjs-dist';
import { SatchelError } from '../../../contract/errors';
import { loadCore, loadRehearsal, type PdfCore } from './pdfjs';
import { feed, settingsFor, type Feeding } from './pdfjs-settings';
import { spareWorker } from './spare-worker';

interface Opening extends Feeding {
  password: string | undefined;
  /** Closes the document and ends its worker. */
  signal: AbortSignal;
}

const inUse = new WeakSet<PDFWorker>();

async function rehearse(core: PdfCore, worker: PDFWorker) {
  const data = await loadRehearsal();
  if (inUse.has(worker)) return;
  const task = core.getDocument({ ...settingsFor(core), worker, data });
  await task.promise
    .then(async (pdf) => (await pdf.getPage(1)).getOperatorList())
    .finally(() => task.destroy());
}

export const parsers = spareWorker(async () => {
  const core = await loadCore();
  const worker = core.PDFWorker.create({ verbosity: core.VerbosityLevel.ERRORS });
  rehearse(core, worker).catch(() => {});
  return worker;
});

/** Scripts in the file never run. */
export async function openPdf(opening: Opening) {
  const { password, signal } = opening;
  const core = await loadCore();
  signal.throwIfAborted();
  const taken = parsers.take(signal);
  let task: PDFDocumentLoadingTask | undefined;
  signal.addEventListener('abort', () => {
    void Promise.resolve(task?.destroy()).finally(async () => (await taken).destroy());
  });
  const worker = await taken;
  inUse.add(worker);
  const bytes = await feed(core, opening);
  signal.throwIfAborted();
  task = core.getDocument({ ...bytes, ...settingsFor(core), worker, password });
  try {
    return await task.promise;
  } catch (cause) {
    const locked = cause instanceof core.PasswordException;
    throw new SatchelError(locked ? 'file_password_protected' : 'file_damaged', undefined, {
      cause,
    });
  }
}
