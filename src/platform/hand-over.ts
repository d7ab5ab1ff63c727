// The one place where plaintext touches a phone's disk, for libraries that take only a path.
import { Directory, File, Paths } from 'expo-file-system';
import { toHex, utf8 } from '../../contract/bytes';
import { SatchelError } from '../../contract/errors';
import type { ByteSource } from '../container/ports';
import { cryptography } from './cryptography';
import { append, removeIfPresent, writeFailure } from './files';

export interface HandedOver {
  uri: string;
  path: string;
  /** Deletes it. Safe to call twice, and after a sweep. */
  release(): void;
}

const chunkBytes = 1024 * 1024;
const nameBytes = 255;

// The cache folder is private and outside backups on both phones.
const root = new Directory(Paths.cache, 'hand-over');

function newFolder(): Directory {
  const folder = new Directory(root, toHex(cryptography.random(12)));
  folder.create({ intermediates: true });
  return folder;
}

const describe = ({ uri }: File | Directory, folder: Directory): HandedOver => ({
  uri,
  path: decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, '')),
  release: () => removeIfPresent(folder),
});

/** One path segment that fits the file system, with the extension kept. */
function storable(fileName: string): string {
  const letters = Array.from(fileName.replace(/[/\\\p{Cc}]|^\.+$/gu, '_') || '_');
  const fits = () => utf8(letters.join('').normalize('NFD')).length <= nameBytes;
  while (!fits()) letters.splice(letters.length >> 1, 1);
  return letters.join('');
}

/** An empty folder for a library to write in. */
export function handOverFolder(): HandedOver {
  const folder = newFolder();
  return describe(folder, folder);
}

/** Give the real name only where the user will see it, as in another app. */
export async function handOver(
  source: ByteSource,
  fileName: string,
  signal?: AbortSignal,
): Promise<HandedOver> {
  let folder: Directory | undefined;
  try {
    folder = newFolder();
    const file = new File(folder, '.unfinished');
    file.create();
    for (let offset = 0; offset < source.size; offset += chunkBytes) {
      const bytes = await source.read(offset, Math.min(chunkBytes, source.size - offset));
      if (signal?.aborted) throw new SatchelError('cancelled');
      if (!file.exists) throw new SatchelError('container_closed');
      append(file, bytes);
    }
    // Renaming takes any name, while Android refuses an address with a bracket in it.
    file.rename(storable(fileName));
    return describe(file, folder);
  } catch (error) {
    const failure = writeFailure(error);
    if (folder) removeIfPresent(folder);
    throw failure;
  }
}

export const sweepHandOver = () => removeIfPresent(root);
