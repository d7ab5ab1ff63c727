import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesUnder } from '../lib/files';
import { cacheFolder } from '../lib/paths';
import { digest } from './store';

const compressible = /\.(m?js|css|html|webmanifest|wasm|ttf|bcmap)$/;
const encodings = { br: promisify(brotliCompress), gz: promisify(gzip) };
const cache = path.join(cacheFolder, 'compressed');

/** Brotli takes seconds on a large file, so results are kept by content. */
async function compress(file: string) {
  const bytes = await readFile(file);
  for (const [extension, encode] of Object.entries(encodings)) {
    const cached = path.join(cache, `${digest([bytes])}.${extension}`);
    if (!existsSync(cached)) {
      const draft = path.join(cache, randomUUID());
      await writeFile(draft, await encode(bytes));
      await rename(draft, cached);
    }
    await copyFile(cached, `${file}.${extension}`);
  }
}

/** Puts a `.br` and a `.gz` beside each file that gains from it. */
export async function precompress(folder: string): Promise<void> {
  await mkdir(cache, { recursive: true });
  const files = (await filesUnder(folder)).filter((file) => compressible.test(file));
  await Promise.all(files.map(compress));
}
