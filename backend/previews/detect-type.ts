import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import mime from 'mime';
import { isOffice, kindOf } from '../../contract/file-kinds';
import { extensionOf } from '../../contract/names';
import { isCompoundFile, topStreams } from './formats/compound-file';
import { trackHandlers } from './formats/mp4-tracks';
import { withFile, type RandomAccess } from './formats/random-access';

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
  'video/matroska': 'video/x-matroska',
  'video/vnd.avi': 'video/x-msvideo',
  'video/x-m4v': 'video/mp4',
};

const officeStreams: Record<string, string> = {
  worddocument: 'application/msword',
  workbook: 'application/vnd.ms-excel',
  book: 'application/vnd.ms-excel',
  'powerpoint document': 'application/vnd.ms-powerpoint',
};

const asfVideoStream = Buffer.from('c0ef19bc4d5bcf11a8fd00805f5c442b', 'hex');
const svgStart =
  /^(?:\s|<\?[^>]*>|<!--(?:[^-]|-(?!->))*-->|<!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?>)*<svg[\s>]/;

const canonicalOf = (type: string) => canonical[type] ?? type;
const typeByName = (name: string) => canonicalOf(mime.getType(extensionOf(name)) ?? unknown);

/** A file's MIME type, from its content first and then from its name. */
export function detectType(path: string, name: string): Promise<string> {
  return withFile(path, async (file) => {
    const head = await file.read(0, headBytes);
    const named = typeByName(name);
    if (isCompoundFile(head)) return compoundType(file, named);
    const text = typeOfText(head, named);
    if (text) return text;
    const sniffing = file.size > headBytes ? fileTypeFromFile(path) : fileTypeFromBuffer(head);
    const found = canonicalOf((await sniffing.catch(() => undefined))?.mime ?? unknown);
    if (found === unknown) return named;
    if (found === 'application/zip' && isOffice(named)) return packageType(file, head, named);
    if (/^(video\/(mp4|quicktime|3gpp2?)|audio\/mp4)$/.test(found)) return mp4Type(file, found);
    if (found.endsWith('ms-asf')) {
      return head.includes(asfVideoStream) ? 'video/x-ms-wmv' : 'audio/x-ms-wma';
    }
    const holdsEither = found === 'video/webm' || found === 'video/x-matroska';
    return holdsEither && kindOf(named) === 'audio' ? found.replace('video', 'audio') : found;
  });
}

/** A quick guess from the first bytes alone. It takes Office packages for plain zips. */
export async function guessType(head: Buffer, name: string): Promise<string> {
  if (isCompoundFile(head)) return 'application/msword';
  if (head.toString('latin1', 0, 4) === 'PK\x03\x04') return 'application/zip';
  const named = typeByName(name);
  return (
    typeOfText(head, named) ??
    canonicalOf((await fileTypeFromBuffer(head).catch(() => undefined))?.mime ?? named)
  );
}

/** Null unless the bytes are text. Asked first, since "BMW" or a UTF-16 mark passes for a signature. */
function typeOfText(head: Buffer, named: string): string | null {
  if (head.length === 0) return named === 'video/mp2t' ? 'text/plain' : named;
  const mark = head.toString('hex', 0, 2);
  const encoding = mark === 'fffe' ? 'utf-16le' : mark === 'feff' ? 'utf-16be' : 'utf-8';
  const text = new TextDecoder(encoding).decode(head);
  const pdfStart = named === 'application/pdf' ? /^[^]{0,1024}%PDF-/ : /^\s*%PDF-/;
  if (pdfStart.test(text)) return 'application/pdf';
  if (/^\s*\{\\rtf/.test(text)) return 'application/rtf';
  if (/[\0-\x06\x0e-\x19\x1c-\x1f]/.test(text)) return null;
  if (svgStart.test(text)) return 'image/svg+xml';
  // Many systems export HTML or XML under a .doc or .xls name, and Office opens it.
  if (isOffice(named) && /^\s*</.test(text)) return named;
  return kindOf(named) === 'text' ? named : 'text/plain';
}

async function compoundType(file: RandomAccess, named: string): Promise<string> {
  const streams = await topStreams(file);
  const found = Object.entries(officeStreams).find(([stream]) => streams.has(stream))?.[1];
  if (found) return found;
  // Encryption hides which kind of document it is.
  const encrypted = streams.has('encryptedpackage');
  return encrypted && !isOffice(named) ? typeByName('unnamed.docx') : named;
}

/** `file-type` gives up on a package that is damaged or keeps its manifest far in. */
async function packageType(file: RandomAccess, head: Buffer, named: string): Promise<string> {
  const tail = await file.read(Math.max(0, file.size - 16 * headBytes), 16 * headBytes);
  const marks = ['[Content_Types].xml', '_rels/', 'META-INF/manifest.xml'];
  const isPackage = marks.some((mark) => head.includes(mark) || tail.includes(mark));
  return isPackage || !tail.includes('PK\x05\x06') ? named : 'application/zip';
}

async function mp4Type(file: RandomAccess, found: string): Promise<string> {
  const handlers = await trackHandlers(file);
  return handlers.includes('soun') && !handlers.includes('vide') ? 'audio/mp4' : found;
}
