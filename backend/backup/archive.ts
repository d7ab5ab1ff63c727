// A tar file whose last entry is a digest of all the others, so that no cut or damage goes unseen.
import { createHash, randomUUID, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import type { Chunks } from '../storage/blob-store';

const digestName = 'digest';

async function* hashed(chunks: Chunks, hash: Hash): AsyncIterable<Uint8Array> {
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
}

/** Gives the SHA-256 of what it added. One call at a time. */
export type AddEntry = (name: string, size: number, content: Chunks) => Promise<string>;

/** The file appears only once it is whole and flushed. */
export async function writeArchive<Result>(file: string, fill: (add: AddEntry) => Promise<Result>) {
  if (existsSync(file)) throw new Error(`${file} exists already. Give a new name.`);
  const folder = dirname(file);
  if (!existsSync(folder)) throw new Error(`The folder ${folder} does not exist.`);
  const draft = `${file}.${randomUUID()}.partial`;
  const [tar, digest] = [pack(), createHash('sha256')];
  const output = createWriteStream(draft, { mode: 0o600, flush: true, highWaterMark: 1 << 20 });

  const add: AddEntry = async (name, size, content) => {
    const hash = createHash('sha256');
    await pipeline(hashed(content, hash), tar.entry({ name, size, mode: 0o600 }));
    const checksum = hash.digest('hex');
    digest.update(`${checksum} ${name}\n`);
    return checksum;
  };

  async function fillAndEnd() {
    const result = await fill(add);
    tar.entry({ name: digestName, mode: 0o600 }, digest.digest('hex'));
    tar.finalize();
    return result;
  }

  try {
    const [, result] = await Promise.all([pipeline(tar, output), fillAndEnd()]);
    await rename(draft, file);
    return result;
  } catch (error) {
    await finished(output.destroy()).catch(() => undefined);
    await rm(draft, { force: true });
    throw error;
  }
}

export interface Entry {
  name: string;
  size: number;
  /** To be read to its end or not at all, before the next entry is asked for. */
  content: AsyncIterable<Uint8Array>;
}

/** Throws after the last entry unless all of them are as they were written. */
export async function* readArchive(file: string): AsyncIterable<Entry> {
  const [tar, digest] = [extract(), createHash('sha256')];
  const input = createReadStream(file, { highWaterMark: 1 << 20 });
  // A failure of either stream ends the loop below.
  pipeline(input, tar).catch(() => undefined);
  let recorded: string | undefined;
  for await (const entry of tar) {
    const { name, size = 0 } = entry.header;
    if (name === digestName) {
      recorded = await text(entry);
      continue;
    }
    const hash = createHash('sha256');
    const content = hashed(entry as AsyncIterable<Buffer>, hash);
    yield { name, size, content };
    for await (const unread of content) void unread;
    digest.update(`${hash.digest('hex')} ${name}\n`);
  }
  if (recorded !== digest.digest('hex')) throw new Error('its digest does not match');
}
