import type { ByteSource } from '../../container/ports';
import { wideEncodingOf, type Encoding } from '../../../contract/text-encodings';
import { decode } from './encodings';

/** Up to this size a file is one block, so that all of it can be selected and searched. */
const wholeUpTo = 128 * 1024;
const blockBytes = 8 * 1024;
/** How far past its nominal start a block may begin, so as to begin with a line. */
const reach = 4 * 1024;

/** Where in `bytes` a line begins, or failing that a character. */
function firstBoundary(bytes: Uint8Array, encoding: Encoding | null): number {
  if (encoding?.startsWith('UTF-16')) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const unit = (at: number) =>
      at + 1 < bytes.length ? view.getUint16(at, encoding === 'UTF-16LE') : 0;
    for (let at = 0; at < bytes.length; at += 2) if (unit(at) === 0x0a) return at + 2;
    return (unit(0) & 0xfc00) === 0xdc00 ? 2 : 0;
  }
  const lineEnd = bytes.indexOf(0x0a);
  if (lineEnd >= 0) return lineEnd + 1;
  const character = bytes.subarray(0, 4).findIndex((byte) => (byte & 0xc0) !== 0x80);
  return Math.max(0, character);
}

export interface TextFile {
  /** As judged from the start of the file. */
  encoding: Encoding;
  blockCount: number;
  /** Any block can be read without those before it. Together they are the whole text. */
  block(index: number): Promise<string>;
  whole(): Promise<string>;
}

export async function openText(
  source: ByteSource,
  language: string,
  chosen: Encoding | null,
): Promise<TextFile> {
  const head = await source.read(0, wholeUpTo);
  const fixed = chosen ?? wideEncodingOf(head);
  // Judged block by block, since a log can be ASCII for megabytes before its first accent.
  const textOf = async (bytes: Uint8Array) => (await decode(bytes, fixed, language)).text;
  const opening = await decode(head, fixed, language);
  const blockCount = source.size <= wholeUpTo ? 1 : Math.ceil(source.size / blockBytes);
  return {
    encoding: opening.encoding,
    blockCount,
    whole: async () => textOf(await source.read(0, source.size)),
    async block(index) {
      if (blockCount === 1) return opening.text;
      const bytes = await source.read(index * blockBytes, blockBytes + reach);
      const start = index === 0 ? 0 : firstBoundary(bytes.subarray(0, reach), fixed);
      const end = blockBytes + firstBoundary(bytes.subarray(blockBytes), fixed);
      return textOf(bytes.subarray(start, end));
    },
  };
}

const longestRun = { lines: 40, characters: 5000 };
const pieceOfLine = new RegExp(`[^]{1,${longestRun.characters}}[\\udc00-\\udfff]?`, 'g');

/** Runs of a few lines, since iOS draws nothing of a very tall text view. */
export function runsOf(text: string): string[] {
  if (text === '') return [];
  const lines = text.replace(/(\r\n?|\n)$/, '').split(/\r\n?|\n/);
  const runs: string[][] = [];
  let characters = 0;
  for (const line of lines.flatMap((whole) => whole.match(pieceOfLine) ?? [''])) {
    const run = runs.at(-1);
    characters += line.length;
    if (run && run.length < longestRun.lines && characters <= longestRun.characters) run.push(line);
    else {
      runs.push([line]);
      characters = line.length;
    }
  }
  return runs.map((run) => run.join('\n'));
}
