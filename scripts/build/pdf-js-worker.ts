import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transform } from 'esbuild';

const anchor = '      for (let last = kids.length - 1; last >= 0; last--) {\n';

/**
 * Before it shows the first page, pdf.js reads the entry of every page in a flat page list. A
 * scanner puts each entry beside its picture, so that means reading all through a large file. A
 * list with as many items as pages is flat, and the wanted entry can be taken by its place.
 */
const shortcut = `
  if (count === kids.length && xref.stream.length > 8 * 1024 * 1024) {
    const ref = kids[pageIndex - currentPageIndex];
    const page = ref instanceof Ref && (await xref.fetchAsync(ref));
    if (page instanceof Dict && !page.has("Kids")) {
      if (!pageIndexCache.has(ref)) pageIndexCache.put(ref, pageIndex);
      return [page, ref];
    }
  }
`;

export async function addPdfJsWorker(folder: string): Promise<void> {
  const source = await readFile(require.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs'), 'utf8');
  if (source.split(anchor).length !== 2) {
    throw new Error(`pdf.js has changed: fit the shortcut in ${__filename} to its getPageDict.`);
  }
  const patched = source.replace(anchor, shortcut + anchor);
  const { code } = await transform(patched, { minify: true, legalComments: 'inline' });
  await writeFile(path.join(folder, 'pdf.worker.min.mjs'), code);
}
