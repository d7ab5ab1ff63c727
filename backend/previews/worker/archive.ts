import { fileTypeFromBuffer } from 'file-type';
import { createHash } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { entryPaths } from '../../../contract/archive/entry-paths';
import { openZip } from '../../../contract/archive/open-zip';
import { readEntry } from '../../../contract/archive/read-entry';
import type { ZipSource } from '../../../contract/archive/zip-format';
import { SatchelError } from '../../../contract/errors';
import { compoundSignature } from '../../../contract/file-types/compound-file';
import { headBytes, typeOf } from '../../../contract/file-types/type-of';
import { partsToView } from '../../../contract/parts';
import { bytesPerMb } from '../../../contract/protocol';
import { devicePlatforms, type Conversion, type ListedEntry } from '../conversion';
import { detectType } from '../detect-type';
import { withFile } from '../with-file';

/** Entries can overlap and nest, so the total has a bound of its own. */
const inflateBudget = (zipBytes: number) => 64 * bytesPerMb + 10 * zipBytes;

const needsParts = (mimeType: string, sizeBytes: number) =>
  devicePlatforms.some(
    (platform) => partsToView({ mimeType, sizeBytes }, platform, null).length > 0,
  );

/** A container's type is known only from the whole of it. */
async function worthExtracting(head: Buffer<ArrayBuffer>, name: string, sizeBytes: number) {
  const start = head.toString('latin1', 0, 8);
  if (start.startsWith('PK\x03\x04') || start === compoundSignature) return true;
  const source: ZipSource = {
    size: head.length,
    read: async (at, length) => head.subarray(at, at + length),
  };
  return needsParts(await typeOf(source, name, fileTypeFromBuffer), sizeBytes);
}

async function headOf(chunks: AsyncIterable<Uint8Array>) {
  const pieces = [];
  let length = 0;
  for await (const chunk of chunks) {
    pieces.push(chunk);
    if ((length += chunk.length) >= headBytes) break;
  }
  return Buffer.concat(pieces, Math.min(length, headBytes));
}

async function save(chunks: AsyncIterable<Uint8Array>, path: string): Promise<string> {
  const hash = createHash('sha256');
  const file = await open(path, 'w');
  try {
    for await (const chunk of chunks) {
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    await file.sync();
  } finally {
    await file.close();
  }
  return hash.digest('hex');
}

/** The viewer reads the zip too, and tells the user why an entry does not open. */
function skipUnreadable(error: unknown) {
  if (!(error instanceof SatchelError)) throw error;
}

/**
 * Extracts the entries that need derived parts, from nested zips too, into `folder` under their
 * checksums, and lists them in `output`.
 */
export async function extractEntries({ input, output, folder }: Conversion & { folder: string }) {
  const found = new Map<string, ListedEntry>();
  let budget = 0;
  await mkdir(folder, { recursive: true });

  async function walk(file: ZipSource, depth: number) {
    if (depth === 0) budget = inflateBudget(file.size);
    const zip = await openZip(file, depth);
    const path = `${output}.${depth}`;

    async function visit(index: number, name: string) {
      const entry = zip.entry(index);
      const chunks = () => readEntry(zip, entry, { maxBytes: budget });
      if (!(await worthExtracting(await headOf(chunks()), name, entry.size))) return;
      const saving = save(chunks(), path);
      const checksum = await saving.finally(() => (budget -= entry.size));
      const mimeType = await detectType(path, name);
      if (mimeType === 'application/zip') return withFile(path, (inner) => walk(inner, depth + 1));
      if (!needsParts(mimeType, entry.size)) return;
      found.set(checksum, { checksum, mimeType, sizeBytes: entry.size });
      await rename(path, join(folder, checksum));
    }

    try {
      for (const { index, name } of entryPaths(zip)) {
        if (name !== null) await visit(index, name).catch(skipUnreadable);
      }
    } finally {
      await rm(path, { force: true });
    }
  }

  await withFile(input, (file) => walk(file, 0));
  await writeFile(output, JSON.stringify([...found.values()]));
  return 'application/json';
}
