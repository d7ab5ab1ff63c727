// Runs on the Hermes VM: lists a zip, and unpacks and types each entry as the archive viewer does.
import { imageMeta } from 'image-meta';
import { entryPaths } from '../../contract/archive/entry-paths';
import { folderRows, folderTree } from '../../contract/archive/folder-tree';
import { openZip } from '../../contract/archive/open-zip';
import { readEntry } from '../../contract/archive/read-entry';
import { joinBytes, type Bytes } from '../../contract/bytes';
import { entryType } from '../../src/viewers/archive/entry-type';
import { decodeLegacy } from '../../src/viewers/code-pages';

const sourceOf = (bytes: Bytes) => ({
  size: bytes.length,
  read: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
});

export default async function unpack({ bytes }: { bytes: Bytes }) {
  const zip = await openZip(sourceOf(bytes));
  const { root } = folderTree(entryPaths(zip, (name) => decodeLegacy(name, 'shift_jis')));
  const found = [];
  for (const row of folderRows(root)) {
    if (!('index' in row)) continue;
    const chunks = [];
    for await (const chunk of readEntry(zip, zip.entry(row.index), { maxBytes: 1e7 })) {
      chunks.push(chunk);
    }
    const content = joinBytes(chunks);
    const type = await entryType(sourceOf(content), row.name);
    found.push([row.name, type, type.startsWith('image/') ? imageMeta(content).width : null]);
  }
  return found;
}
