// A child process for the decoders that run in Node, so that none can stall or crash the server.
import type { ErrorCode } from '../../../contract/errors';
import { bytesPerMb } from '../../../contract/protocol';
import { applyEdits, readEditable } from '../../editing/worker/tasks';
import { asRefusal } from '../refusals';
import { extractEntries } from './archive';
import { imageRendition, imageThumbnail, tiffToPdf, tiffTraits } from './images';
import { pdfPage, pdfText, pdfThumbnail } from './pdf';

const tasks = {
  applyEdits,
  extractEntries,
  imageRendition,
  imageThumbnail,
  pdfPage,
  pdfText,
  pdfThumbnail,
  readEditable,
  tiffToPdf,
  tiffTraits,
};

export type TaskName = keyof typeof tasks;
export type JobOf<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type Answer = { mimeType: string } | { code: ErrorCode; message: string; detail: string };

/** A decoder's WebAssembly memory never shrinks, so a swollen worker makes way for a new one. */
const keptBytes = 768 * bytesPerMb;

const answer = (message: Answer | 'ready') =>
  process.send?.(message, () => process.memoryUsage.rss() > keptBytes && process.exit());

process.on('message', async ({ name, job }: { name: TaskName; job: never }) => {
  try {
    answer({ mimeType: await tasks[name](job) });
  } catch (error) {
    const { code, message, cause } = asRefusal(error);
    answer({ code, message, detail: String(cause) });
  }
});
answer('ready');
