import { text } from 'node:stream/consumers';
import { entryPaths } from '../../../contract/archive/entry-paths';
import { openZip } from '../../../contract/archive/open-zip';
import { readEntry } from '../../../contract/archive/read-entry';
import type { ZipSource } from '../../../contract/archive/zip-format';
import { topStreams } from '../../../contract/file-types/compound-file';
import { bytesPerMb } from '../../../contract/protocol';
import { withFile } from '../with-file';

const wordEncryptedBit = 0x100;
const powerPointEncryptedToken = 0xf3d1c4df;
const excelFilePassRecord = 0x2f;

async function compoundHasPassword(file: ZipSource): Promise<boolean> {
  const streams = await topStreams(file);
  if (streams.has('encryptedpackage')) return true;
  if (streams.get('current user')?.u32(12) === powerPointEncryptedToken) return true;
  if ((streams.get('worddocument')?.u16(10) ?? 0) & wordEncryptedBit) return true;
  const book = streams.get('workbook') ?? streams.get('book');
  for (let at = 0; book && at + 4 <= book.bytes.length; at += 4 + book.u16(at + 2)) {
    if (book.u16(at) === excelFilePassRecord) return true;
  }
  return false;
}

async function openDocumentHasPassword(file: ZipSource): Promise<boolean> {
  const zip = await openZip(file);
  for (const { index, name } of entryPaths(zip)) {
    if (name !== 'manifest.xml') continue;
    const manifest = await text(readEntry(zip, zip.entry(index), { maxBytes: 4 * bytesPerMb }));
    return manifest.includes('encryption-data');
  }
  return false;
}

/** LibreOffice does not say why it refused a file. */
export function hasPassword(path: string): Promise<boolean> {
  return withFile(
    path,
    async (file) => (await compoundHasPassword(file)) || openDocumentHasPassword(file),
  ).catch(() => false);
}
