import type { Writable } from 'node:stream';

export interface StoredBlob {
  storageKey: string;
  /** SHA-256 in hex. */
  checksum: string;
  sizeBytes: number;
}

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export const shorterThanRecorded = () =>
  Object.assign(new Error('A stored file is shorter than its record says.'), { code: 'SHORT' });

/** The store answers, and lacks the bytes. */
export function isLost(error: unknown): boolean {
  const { code, name } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' || code === 'SHORT' || name === 'NoSuchKey' || name === 'InvalidRange';
}

/** Bytes that can be sent in part. */
export interface BlobSource {
  read(start: number, length: number): Promise<Buffer>;
  /** Writes the bytes to `sink` and leaves it open. */
  copyTo(sink: Writable, start: number, length: number): Promise<void>;
}

/** Where the bytes of file versions live. A blob is written once, front to back. */
export interface BlobStore {
  /**
   * Writes from `offset` on, and resolves with the end of what it wrote once that is durable.
   * Bytes that are sent again must be the same: a store may keep either.
   */
  append(storageKey: string, offset: number, chunks: Chunks): Promise<number>;
  checksum(storageKey: string): Promise<string>;
  source(storageKey: string): BlobSource;
  /** Lends the blob as a local file, for programs that need a path. They must not change it. */
  withPath<Result>(storageKey: string, task: (path: string) => Promise<Result>): Promise<Result>;
  /** Rejects if the store does not answer. It changes nothing. */
  check(): Promise<void>;
  /** An absent blob is no error. */
  remove(storageKey: string): Promise<void>;
}
