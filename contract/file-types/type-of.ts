import { strFromU8 } from 'fflate';
import mime from 'mime';
import { locateDirectory } from '../archive/locate-directory';
import type { ZipSource } from '../archive/zip-format';
import { isOffice, kindOf } from '../file-kinds';
import { extensionOf } from '../names';
import { compoundSignature, topStreams } from './compound-file';
import { trackHandlers } from './mp4-tracks';

export const headBytes = 16 * 1024;
const unknown = 'application/octet-stream';

/** One name for each format, where the two libraries or common use have several. */
const canonical: Record<string, string> = {
  'application/mp4': 'video/mp4',
  'application/ogg': 'audio/ogg',
  'audio/ogg; codecs=opus': 'audio/ogg',
  'audio/x-aac': 'audio/aac',
  'audio/x-aiff': 'audio/aiff',
  'audio/x-flac': 'audio/flac',
  'audio/x-m4a': 'audio/mp4',
  'image/heic-sequence': 'image/heic',
  'image/heif': 'image/heic',
  'image/heif-sequence': 'image/heic',
  'image/vnd.microsoft.icon': 'image/x-icon',
  'text/rtf': 'application/rtf',
  'video/MP1S': 'video/mpeg',
  'video/MP2P': 'video/mpeg',
  'video/matroska': 'video/x-matroska',
  'video/vnd.avi': 'video/x-msvideo',
  'video/x-m4v': 'video/mp4',
};

const officeStreams = [
  ['worddocument', 'application/msword'],
  ['workbook', 'application/vnd.ms-excel'],
  ['book', 'application/vnd.ms-excel'],
  ['powerpoint document', 'application/vnd.ms-powerpoint'],
] as const;

const packageMarks = /\[Content_Types\]\.xml|_rels\/|META-INF\/manifest\.xml/;
const asfVideoStream = '\xc0\xef\x19\xbc\x4d\x5b\xcf\x11\xa8\xfd\x00\x80\x5f\x5c\x44\x2b';
const svgStart =
  /^(?:\s|<\?[^>]*>|<!--(?:[^-]|-(?!->))*-->|<!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?>)*<svg[\s>]/;

const canonicalOf = (type: string) => canonical[type] ?? type;
export const typeByName = (name: string) => canonicalOf(mime.getType(extensionOf(name)) ?? unknown);

/** `file-type`'s verdict, on the first bytes that it is given or on the whole file. */
export type Sniff = (head: Uint8Array) => Promise<{ mime: string } | undefined>;

/** A file's MIME type, from its content first and then from its name. */
export async function typeOf(file: ZipSource, name: string, sniff: Sniff): Promise<string> {
  const bytes = await file.read(0, headBytes);
  const head = strFromU8(bytes, true);
  const named = typeByName(name);
  if (head.startsWith(compoundSignature)) return compoundType(file, named);
  // Text goes first, since "BMW" or a UTF-16 mark passes for a signature.
  const textType = typeOfText(head, named);
  if (textType) return textType;
  const found = canonicalOf((await sniff(bytes).catch(() => undefined))?.mime ?? unknown);
  if (found === unknown) return named;
  // A self-extracting archive starts as a program.
  const mayEndAsZip = named === 'application/zip' && kindOf(found) === 'other';
  if (mayEndAsZip && (await locateDirectory(file).catch(() => null))) return named;
  if (found === 'application/zip' && isOffice(named)) return packageType(file, head, named);
  if (/^video\/(mp4|quicktime|3gpp2?)$/.test(found)) {
    const handlers = await trackHandlers(file);
    return handlers.includes('soun') && !handlers.includes('vide') ? 'audio/mp4' : found;
  }
  if (found.endsWith('ms-asf')) {
    return head.includes(asfVideoStream) ? 'video/x-ms-wmv' : 'audio/x-ms-wma';
  }
  const holdsEither = found === 'video/webm' || found === 'video/x-matroska';
  return holdsEither && kindOf(named) === 'audio' ? found.replace('video', 'audio') : found;
}

/** Null unless the bytes read as text. */
function typeOfText(head: string, named: string): string | null {
  if (head === '') return named === 'video/mp2t' ? 'text/plain' : named;
  const text = /^(\xff\xfe|\xfe\xff)/.test(head)
    ? fromUtf16(head)
    : head.replace(/^\xef\xbb\xbf/, '');
  const pdfStart = named === 'application/pdf' ? /^[^]{0,1024}%PDF-/ : /^\s*%PDF-/;
  if (pdfStart.test(text)) return 'application/pdf';
  if (/^\s*\{\\rtf/.test(text)) return 'application/rtf';
  if (/[\0-\x06\x0e-\x19\x1c-\x1f]/.test(text)) return null;
  if (svgStart.test(text)) return 'image/svg+xml';
  // Many systems export HTML or XML under a .doc or .xls name, and Office opens it.
  if (isOffice(named) && /^\s*</.test(text)) return named;
  if (kindOf(named) === 'spreadsheet') return 'text/csv';
  return kindOf(named) === 'text' ? named : 'text/plain';
}

// Hermes' TextDecoder knows UTF-8 alone.
function fromUtf16(marked: string): string {
  const low = marked[0] === '\xff' ? 0 : 1;
  return marked
    .slice(2)
    .replace(/[^]{2}/g, (unit) =>
      String.fromCharCode(unit.charCodeAt(low) + unit.charCodeAt(1 - low) * 256),
    );
}

async function compoundType(file: ZipSource, named: string): Promise<string> {
  const streams = await topStreams(file);
  const found = officeStreams.find(([stream]) => streams.has(stream))?.[1];
  // Encryption hides which kind of document it is.
  const unnamedSecret = streams.has('encryptedpackage') && !isOffice(named);
  return found ?? (unnamedSecret ? typeByName('any.docx') : named);
}

/** `file-type` gives up on an Office package that is damaged or keeps its manifest far in. */
async function packageType(file: ZipSource, head: string, named: string): Promise<string> {
  const length = 16 * headBytes;
  const tail = strFromU8(await file.read(Math.max(0, file.size - length), length), true);
  const isPlainZip = tail.includes('PK\x05\x06') && !packageMarks.test(head + tail);
  return isPlainZip ? 'application/zip' : named;
}
