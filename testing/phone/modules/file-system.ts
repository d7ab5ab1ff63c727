// The native side of expo-file-system, on real files.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { alive, hardware, nativeCall, sandbox } from '../hardware';

interface Options {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const uriOf = (file: string) => pathToFileURL(file).href.replace(/[[\]|^]/g, encodeURIComponent);

function change(): void {
  if (alive()) hardware.beforeDiskChange();
  if (!alive()) throw new Error('The app has been killed.');
}

/** A file at a time, as on both phones, so that a kill can leave a part of a folder. */
function deleteTree(entry: string): void {
  if (fs.statSync(entry).isDirectory())
    for (const name of fs.readdirSync(entry)) deleteTree(path.join(entry, name));
  change();
  fs.rmSync(entry, { recursive: true });
}

abstract class Entry {
  protected path: string;

  constructor(uri: string) {
    // Android parses the address with java.net.URI.
    if (process.env.EXPO_OS === 'android' && /[[\]|^]/.test(uri)) {
      throw new Error('Illegal character in path');
    }
    this.path = path.resolve(fileURLToPath(uri));
    if (!this.path.startsWith(hardware.root)) throw new Error(`Missing permission for ${uri}`);
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  validatePath() {}

  delete() {
    deleteTree(this.path);
  }

  moveSync(destination: Entry, { overwrite }: Options = {}) {
    const inside = destination.stats?.isDirectory() ? path.basename(this.path) : '';
    const target = path.join(destination.path, inside);
    if (fs.existsSync(target)) {
      if (!overwrite) throw new Error('Destination already exists');
      deleteTree(target);
    }
    change();
    if (hardware.freeBytes < hardware.bytesToRename) throw new Error('No space left on device');
    fs.renameSync(this.path, target);
    this.path = target;
  }

  move(destination: Entry, options?: Options) {
    return nativeCall(() => this.moveSync(destination, options))();
  }

  rename(name: string) {
    if (name.includes('/')) throw new Error('child path escapes parent directory');
    change();
    const renamed = path.join(path.dirname(this.path), name);
    fs.renameSync(this.path, renamed);
    this.path = renamed;
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return uriOf(this.path);
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? 0;
  }

  create({ intermediates, overwrite }: Options = {}) {
    change();
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  bytes() {
    return nativeCall(() => this.bytesSync())();
  }

  open(mode = 'rw') {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    if (mode === 'wt') fs.ftruncateSync(descriptor);
    return {
      offset: mode === 'wa' ? this.size : 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        change();
        const count = Math.min(bytes.length, hardware.freeBytes);
        this.offset += fs.writeSync(descriptor, bytes, 0, count, this.offset);
        hardware.freeBytes -= count;
        if (count < bytes.length) throw new Error('Unable to write to a file handle');
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${uriOf(this.path)}/`;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates, idempotent }: Options = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Directory already exists');
    change();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(path.join(this.path, entry.name)),
    }));
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(sandbox.documents)}/`,
  cacheDirectory: `${uriOf(sandbox.cache)}/`,
  get availableDiskSpace() {
    return hardware.freeBytes;
  },
};
