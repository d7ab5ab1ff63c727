import { fileTypeFromBuffer } from 'file-type/core';
import mime from 'mime';
import { entryPaths } from '../../../contract/archive/entry-paths';
import { openZip } from '../../../contract/archive/open-zip';
import type { ZipSource } from '../../../contract/archive/zip-format';
import { typeOf } from '../../../contract/file-types/type-of';

const mainParts: Record<string, string> = {
  'word/document.xml': 'docx',
  'xl/workbook.xml': 'xlsx',
  'ppt/presentation.xml': 'pptx',
};

/** An extracted entry's type, by the rule that the backend has for stored files. */
export function entryType(source: ZipSource, name: string): Promise<string> {
  return typeOf(source, name, async (head) => {
    // To look inside a zip, file-type needs DecompressionStream, which Hermes lacks.
    const found = await fileTypeFromBuffer(head).catch(() => undefined);
    const isZip = head[0] === 0x50 && head[1] === 0x4b && head[2] === 3 && head[3] === 4;
    if (!isZip || (found && found.mime !== 'application/zip')) return found;
    return { mime: (await officeType(source).catch(() => null)) ?? 'application/zip' };
  });
}

async function officeType(source: ZipSource): Promise<string | null> {
  for (const { folders, name } of entryPaths(await openZip(source))) {
    const extension = folders.length === 1 && mainParts[`${folders[0]}/${name}`];
    if (extension) return mime.getType(extension);
  }
  return null;
}
