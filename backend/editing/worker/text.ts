import iconv from 'iconv-lite';
import { readFile, stat } from 'node:fs/promises';
import { editLimits, wholeText } from '../../../contract/edit-kinds';
import type { EditableDocument } from '../../../contract/editing';
import { codePageOf, isMostlyValid, wideEncodingOf } from '../../../contract/text-encodings';
import { cannotHold, noSuchField, notEditable, tooLarge } from '../refusals';
import type { EditJob, ReadJob } from './job';

const byteOrderMark = '\ufeff';
const lineEnd = /\r\n|\r|\n/g;

const decode = (bytes: Buffer, encoding: string) =>
  iconv.decode(bytes, encoding, { stripBOM: false });

/** Refuses a file whose untouched bytes a save would change. */
async function openText({ input, language }: ReadJob) {
  if ((await stat(input)).size > editLimits.textBytes) {
    throw tooLarge(`text may have ${editLimits.textBytes / 1024} KB`);
  }
  const bytes = await readFile(input);
  const encoding =
    wideEncodingOf(bytes) ?? (isMostlyValid(bytes.toString()) ? 'UTF-8' : codePageOf(language));
  const whole = decode(bytes, encoding);
  if (!iconv.encode(whole, encoding).equals(bytes))
    throw notEditable(`it is not valid ${encoding}`);
  const mark = whole.startsWith(byteOrderMark) ? byteOrderMark : '';
  return { encoding, mark, text: whole.slice(mark.length) };
}

/** A line that stays keeps its own end. A new or changed one gets the file's usual end. */
function withLineEnds(typed: string, original: string): string {
  const ends = original.match(lineEnd) ?? [];
  const count = (end: string) => ends.filter((each) => each === end).length;
  const usual = ['\n', '\r\n', '\r'].reduce((best, end) => (count(end) > count(best) ? end : best));
  const endsByLine = new Map<string, string[]>();
  const lines = original.split(lineEnd);
  for (let index = ends.length - 1; index >= 0; index--) {
    const line = lines[index]!;
    (endsByLine.get(line) ?? endsByLine.set(line, []).get(line)!).push(ends[index]!);
  }
  return typed
    .split(lineEnd)
    .map((line, index, all) =>
      index === all.length - 1 ? line : line + (endsByLine.get(line)?.pop() ?? usual),
    )
    .join('');
}

export async function readText(job: ReadJob): Promise<EditableDocument> {
  const { encoding, text } = await openText(job);
  return { kind: 'text', encoding, text: text.replace(lineEnd, '\n') };
}

export async function editText(job: EditJob): Promise<Uint8Array> {
  const { encoding, mark, text } = await openText(job);
  const { [wholeText]: typed = text, ...others } = job.edits.texts;
  for (const key of Object.keys(others)) throw noSuchField(key);
  const whole = mark + withLineEnds(typed, text);
  const bytes = iconv.encode(whole, encoding);
  if (decode(bytes, encoding) !== whole) throw cannotHold(encoding);
  return bytes;
}
