import { strFromU8 } from 'fflate';
import type { Zip, ZipEntry } from './open-zip';

export type DecodeName = (bytes: Uint8Array) => string;

export interface EntryPath {
  /** For `Zip.entry`. */
  index: number;
  folders: string[];
  /** Null for a folder. */
  name: string | null;
}

const utf8 = new TextDecoder();
const decodeUtf8: DecodeName = (bytes) => utf8.decode(bytes);
// Control characters, and the direction overrides that can disguise an extension.
const misleading = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

function isAscii(bytes: Uint8Array): boolean {
  for (let at = 0; at < bytes.length; at++) if (bytes[at]! > 0x7f) return false;
  return true;
}

function pathOf({ nameBytes, nameIsUtf8 }: ZipEntry, decodeUnstated: DecodeName): string {
  if (isAscii(nameBytes)) return strFromU8(nameBytes, true);
  return (nameIsUtf8 ? decodeUtf8 : decodeUnstated)(nameBytes).normalize('NFC');
}

/**
 * What the names with no stated encoding look like. macOS and Linux write UTF-8 without saying
 * so; Windows writes its language's code page.
 */
export function unstatedNames(zip: Zip): 'none' | 'utf-8' | 'legacy' {
  let found: 'none' | 'utf-8' = 'none';
  for (let index = 0; index < zip.count; index++) {
    const { nameBytes, nameIsUtf8 } = zip.entry(index);
    if (nameIsUtf8 || isAscii(nameBytes)) continue;
    if (decodeUtf8(nameBytes).includes('\ufffd')) return 'legacy';
    found = 'utf-8';
  }
  return found;
}

/** Every entry that a user should see, under a path that stays inside the zip. */
export function* entryPaths(zip: Zip, decodeUnstated = decodeUtf8): Generator<EntryPath> {
  for (let index = 0; index < zip.count; index++) {
    const entry = zip.entry(index);
    // Split after decoding: in Shift JIS a letter's second byte can be a backslash.
    const steps = pathOf(entry, decodeUnstated).replace(misleading, '\ufffd').split(/[/\\]/);
    const isFolder = entry.markedAsFolder || (steps.at(-1) === '' && entry.size === 0);
    const folders = steps.filter((step) => step !== '' && step !== '.' && step !== '..');
    if (folders.includes('__MACOSX')) continue;
    yield { index, folders, name: isFolder ? null : (folders.pop() ?? '\ufffd') };
  }
}
