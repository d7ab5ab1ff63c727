import type { Readable } from 'node:stream';
import type { BlobSource } from '../../storage/blob-store';

/** Source names, from the repository's root down. */
export type SourcePath = readonly string[];

export interface Entry {
  /** The name's exact bytes, percent-encoded: see `names.ts`. */
  sourceName: string;
  isFolder: boolean;
  sizeBytes: number;
  modifiedAt: number;
  /** Changes when the file's bytes do. */
  stamp: string;
}

export interface Span {
  start: number;
  length: number;
}

/**
 * A file server. Null means that it answered and has nothing there; every other outcome that is
 * not a success is a SatchelError.
 */
export interface Source {
  list(path: SourcePath): Promise<Entry[] | null>;
  stat(path: SourcePath): Promise<Entry | null>;
  read(path: SourcePath, span?: Span): Promise<Readable | null>;
  write(path: SourcePath, bytes: BlobSource, sizeBytes: number): Promise<void>;
  makeFolder(path: SourcePath): Promise<void>;
  /** Never replaces: a name that is taken gives `already_exists`. */
  move(from: SourcePath, to: SourcePath, isFolder: boolean): Promise<void>;
  remove(path: SourcePath, isFolder: boolean): Promise<void>;
  /** Also ends whatever is under way. */
  close(): Promise<void>;
}

/** `address` names the server, and `via` is where to connect: the same, or a tunnel's port. */
export interface Route {
  address: URL;
  via: { host: string; port: number };
  username: string;
  password: string;
}
