// Browsers only. pdf.js is served as its own modules, since Metro cannot bundle it.
import type * as Core from 'pdfjs-dist';
import type * as Components from 'pdfjs-dist/web/pdf_viewer.mjs';
import { SatchelError } from '../../../contract/errors';

export type PdfCore = typeof Core;
export type PdfComponents = typeof Components;

export const pdfjsAsset = (path: string) => new URL(`/pdfjs/${path}`, location.origin).href;

export const parserModule = 'pdf.worker.min.mjs';

export const loadModule = (path: string) =>
  import(/* @metro-ignore */ pdfjsAsset(path)).catch((cause: unknown) => {
    throw new SatchelError('unreachable', `${path} could not be loaded.`, { cause });
  });

export async function loadCore(): Promise<PdfCore> {
  const core: PdfCore = await loadModule('pdf.min.mjs');
  core.GlobalWorkerOptions.workerSrc = pdfjsAsset(parserModule);
  return core;
}

/** A worker's first page takes several times as long as the next, as it compiles its own code. */
export async function loadRehearsal() {
  return new Uint8Array(await (await fetch(pdfjsAsset('rehearsal.pdf'))).arrayBuffer());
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
  const [components] = await Promise.all([loadModule('pdf_viewer.mjs'), stylesheet]);
  return components;
}
