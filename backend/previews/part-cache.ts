// Each derived part is a file, and beside it a record of it or of why there is none.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { SatchelError, type ServerErrorCode } from '../../contract/errors';

export interface MadePart {
  path: string;
  sizeBytes: number;
  mimeType: string;
  checksum: string;
}

export interface Refusal {
  code: ServerErrorCode;
  message: string;
}

export type Outcome = MadePart | Refusal;

export const isRefusal = (outcome: Outcome): outcome is Refusal => 'code' in outcome;

export function madeOrThrow(outcome: Outcome): MadePart {
  if (isRefusal(outcome)) throw new SatchelError(outcome.code, outcome.message);
  return outcome;
}

const recordOf = (path: string) => `${path}.json`;

/** Synchronous, since a plan reads a thousand tiny records. One that a crash cut short is absent. */
export function readOutcome(path: string): Outcome | null {
  try {
    const record: Omit<MadePart, 'path'> | Refusal = JSON.parse(
      readFileSync(recordOf(path), 'utf8'),
    );
    return 'code' in record ? record : { ...record, path };
  } catch {
    return null;
  }
}

export async function keepRefusal(path: string, refusal: Refusal): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(recordOf(path), JSON.stringify(refusal));
}

/** Moves a finished draft into place. Its bytes are durable before a record speaks of them. */
export async function keepPart(path: string, draft: string, mimeType: string): Promise<MadePart> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  const file = await open(draft, 'r+');
  async function measure() {
    for await (const chunk of file.createReadStream({
      autoClose: false,
      highWaterMark: 256 * 1024,
    })) {
      hash.update(chunk);
      sizeBytes += chunk.length;
    }
  }
  try {
    await Promise.all([measure(), file.sync(), mkdir(dirname(path), { recursive: true })]);
  } finally {
    await file.close();
  }
  const record = { sizeBytes, mimeType, checksum: hash.digest('hex') };
  await rename(draft, path);
  await writeFile(recordOf(path), JSON.stringify(record));
  return { ...record, path };
}
