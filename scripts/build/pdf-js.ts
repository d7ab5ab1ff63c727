import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { build } from 'esbuild';
import { addPdfJsWorker } from './pdf-js-worker';

const source = path.dirname(require.resolve('pdfjs-dist/package.json'));
const copied = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/web/images',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];
/** The engine for scripts inside PDFs, which never run, and decoders for want of WebAssembly. */
const unused = /quickjs|nowasm/i;

/** A page of text for an idle worker to practise on. */
async function rehearsalPdf() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const line = 'Company files on phone, desktop and web, with or without a signal.\n';
  pdf.addPage().drawText(line.repeat(50), { x: 60, y: 780, size: 11, lineHeight: 14 });
  return pdf.save();
}

/** pdf.js is loaded as ES modules from `/pdfjs/`, outside Metro's bundle. */
export async function addPdfJs(webFolder: string): Promise<void> {
  const folder = path.join(webFolder, 'pdfjs');
  await build({
    entryPoints: ['mjs', 'css'].map((type) => path.join(source, `legacy/web/pdf_viewer.${type}`)),
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    minify: true,
    logLevel: 'error',
  });
  await addPdfJsWorker(folder);
  await writeFile(path.join(folder, 'rehearsal.pdf'), await rehearsalPdf());
  for (const name of copied) {
    await cp(path.join(source, name), path.join(folder, path.basename(name)), {
      recursive: true,
      filter: (file) => !unused.test(path.basename(file)),
    });
  }
}
