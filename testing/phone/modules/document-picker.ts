import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { hardware, nativeCall, sandbox } from '../hardware';

export function place(file: string, content: Uint8Array | string | number): string {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, typeof content === 'number' ? '' : content);
  if (typeof content === 'number') fs.truncateSync(file, content);
  if (fs.statSync(file).size > hardware.freeBytes) {
    fs.truncateSync(file, hardware.freeBytes);
    throw new Error('No space left on device');
  }
  return pathToFileURL(file).href;
}

export const getDocumentAsync = nativeCall(({ copyToCacheDirectory = true }) => {
  const assets = hardware.filesToPick.splice(0).map(({ name, content }) => {
    // iOS always makes a copy of its own first.
    let uri =
      process.env.EXPO_OS === 'ios'
        ? place(path.join(sandbox.temporary, 'app.satchel.container-Inbox', name), content)
        : `content://documents/${randomUUID()}`;
    if (copyToCacheDirectory) {
      const copy = randomUUID() + path.extname(name);
      uri = place(path.join(sandbox.cache, 'DocumentPicker', copy), content);
    }
    return { name, uri };
  });
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
});
