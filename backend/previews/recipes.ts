import { isOffice, kindOf } from '../../contract/file-kinds';
import type { DerivedPart } from '../../contract/parts';
import type { Conversion } from './conversion';
import { createFairQueue, type FairQueue } from './fair-queue';
import { createMediaConverter } from './media';
import { createOfficeConverter } from './office/converter';
import type { PreviewSettings } from './settings';
import type { JobOf, TaskName } from './worker/main';
import { createWorkers } from './workers';

/** `entries` is the list of what a zip holds, and is never served. */
export type Product = DerivedPart | 'entries';

export interface Recipe {
  /** Made from the file's `preview.pdf` instead of from the file. */
  fromPreview?: true;
  queue: FairQueue;
  /** `folder` is where the parts of the file are kept. Gives the type of what it wrote. */
  make(job: Conversion & { folder: string }): Promise<string>;
}

export type Recipes = ReturnType<typeof createRecipes>;

/** Which program makes which part of which kind of file. Slow and quick work queue apart. */
export function createRecipes(settings: PreviewSettings, scratch: string) {
  const office = createOfficeConverter(settings, scratch);
  const media = createMediaConverter(settings);
  const workers = createWorkers();
  const [workerQueue, probeQueue] = [createFairQueue(), createFairQueue()];
  const officeQueue = createFairQueue();

  const inWorker = (
    task: Exclude<TaskName, 'readEditable' | 'applyEdits' | 'pdfPage'>,
  ): Recipe => ({
    queue: workerQueue,
    make: (job) => workers.run(task, job),
  });

  const pdf = { thumbnail: inWorker('pdfThumbnail'), text: inWorker('pdfText') };
  const image = { thumbnail: inWorker('imageThumbnail'), rendition: inWorker('imageRendition') };
  const audio = {
    traits: { queue: probeQueue, make: media.traits },
    rendition: { queue: createFairQueue(), make: media.rendition },
  };
  const table: Record<string, Partial<Record<Product, Recipe>>> = {
    pdf,
    image,
    audio,
    video: { ...audio, thumbnail: { queue: probeQueue, make: media.thumbnail } },
    archive: { entries: inWorker('extractEntries') },
    'image/tiff': {
      ...image,
      traits: inWorker('tiffTraits'),
      'preview.pdf': inWorker('tiffToPdf'),
    },
    office: {
      'preview.pdf': { queue: officeQueue, make: office.toPdf },
      thumbnail: { ...pdf.thumbnail, fromPreview: true },
      text: { ...pdf.text, fromPreview: true },
    },
  };

  return {
    find: (mimeType: string, product: Product) =>
      (table[mimeType] ?? table[isOffice(mimeType) ? 'office' : kindOf(mimeType)])?.[product],
    /** For results that are not kept as parts. They queue as an open viewer's work does. */
    converters: {
      inWorker: <Name extends TaskName>(userId: string, task: Name, job: JobOf<Name>) =>
        workerQueue.run({ userId, urgency: 'viewing' }, () => workers.run(task, job)),
      toOpenXml: (userId: string, job: Conversion) =>
        officeQueue.run({ userId, urgency: 'viewing' }, () => office.toOpenXml(job)),
    },
    warm() {
      office.warm();
      workers.warm();
    },
    async close() {
      await Promise.all([office.close(), media.close(), workers.close()]);
    },
  };
}
