// Hashes files as they grow, from the page cache, so that an upload costs the server's thread less.
import { LRUCache } from 'lru-cache';
import { createHash, type Hash } from 'node:crypto';
import { closeSync, openSync, readSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';

/** Hashes the file's first `end` bytes. An `end` before the last one starts again. */
export interface Question {
  path: string;
  end: number;
}

export type Answer = { checksum: string } | { code?: string; message: string };

const progress = new LRUCache<string, { hash: Hash; length: number }>({ max: 10_000 });
const buffer = Buffer.allocUnsafe(256 * 1024);

function checksumOf({ path, end }: Question): string {
  const known = progress.get(path);
  const state = known && known.length <= end ? known : { hash: createHash('sha256'), length: 0 };
  progress.set(path, state);
  const file = openSync(path, 'r');
  try {
    for (;;) {
      const count = readSync(file, buffer.subarray(0, end - state.length), {
        position: state.length,
      });
      if (count === 0) return state.hash.copy().digest('hex');
      state.hash.update(buffer.subarray(0, count));
      state.length += count;
    }
  } finally {
    closeSync(file);
  }
}

function answerTo(question: Question): Answer {
  try {
    return { checksum: checksumOf(question) };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return { code, message };
  }
}

parentPort!.on('message', (question: Question) => parentPort!.postMessage(answerTo(question)));
