import { withSuffix } from '../names';
import { limits } from '../protocol';
import { sortKey } from '../text-keys';
import type { EntryPath } from './entry-paths';
import { tooManyEntries } from './open-zip';

export interface ZipFile {
  name: string;
  /** For `Zip.entry`. */
  index: number;
}

export interface ZipFolder {
  name: string;
  /** Null while it has none, since most have none and a map is not small. */
  folders: Map<string, ZipFolder> | null;
  files: ZipFile[];
}

export function folderTree(paths: Iterable<EntryPath>): { root: ZipFolder; fileCount: number } {
  const root: ZipFolder = { name: '', folders: null, files: [] };
  let fileCount = 0;
  let folderCount = 0;
  for (const { index, folders, name } of paths) {
    let folder = root;
    for (const step of folders) {
      let inner = folder.folders?.get(step);
      if (!inner) {
        // One entry's path can imply thousands of folders.
        if (++folderCount > limits.archiveEntries) throw tooManyEntries();
        inner = { name: step, folders: null, files: [] };
        (folder.folders ??= new Map()).set(step, inner);
      }
      folder = inner;
    }
    if (name === null) continue;
    folder.files.push({ name, index });
    fileCount++;
  }
  return { root, fileCount };
}

/** Folders, then files, each in natural order. Files of one name are numbered apart. */
export function folderRows(folder: ZipFolder): (ZipFolder | ZipFile)[] {
  return [...byName([...(folder.folders?.values() ?? [])]), ...numbered(byName(folder.files))];
}

function byName<Row extends { name: string }>(rows: Row[]): Row[] {
  return rows
    .map((row) => ({ row, key: sortKey(row.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ row }) => row);
}

function numbered(files: ZipFile[]): ZipFile[] {
  const lastNumber = new Map(files.map(({ name }) => [name, 0]));
  return files.map((file) => {
    let number = lastNumber.get(file.name)! + 1;
    let { name } = file;
    if (number > 1) {
      while (lastNumber.has((name = withSuffix(file.name, number, 'file')))) number++;
    }
    lastNumber.set(file.name, number);
    return name === file.name ? file : { ...file, name };
  });
}
