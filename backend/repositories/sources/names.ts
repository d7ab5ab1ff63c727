import { isUtf8 } from 'node:buffer';
import { hash, randomUUID } from 'node:crypto';

const unreserved = /^[\w.~-]*$/;

const fromBytes = (bytes: Buffer) =>
  bytes
    .toString('latin1')
    .replace(/[^\w.~-]/g, (byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`);

function bytesOf(segment: string): Buffer {
  const unescaped = Buffer.from(segment)
    .toString('latin1')
    .replace(/%([\da-f]{2})/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(unescaped, 'latin1');
}

/** A source name is a name's bytes in one spelling, which keeps even those that are not UTF-8. */
export const sourceNameOf = (name: string) =>
  unreserved.test(name) ? name : fromBytes(Buffer.from(name));

/** Servers differ in what they escape in an address. */
export const sourceNameInUrl = (segment: string) =>
  unreserved.test(segment) ? segment : fromBytes(bytesOf(segment));

export function nameAtSource(sourceName: string): string {
  if (unreserved.test(sourceName)) return sourceName;
  const bytes = bytesOf(sourceName);
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1');
}

/** What users see. A device makes a path of a name, and a database cannot store U+0000. */
export const shownName = (sourceName: string) => nameAtSource(sourceName).replace(/[/\0]/g, '_');

/** What Satchel itself leaves at a source, and never lists: deleted items and partial uploads. */
export type Leftover = 'deleted' | 'upload';

export const leftoverPrefix = (kind: Leftover) => `.satchel-${kind}-`;

export const leftoverName = (kind: Leftover, now: number) =>
  `${leftoverPrefix(kind)}${now}-${randomUUID()}`;

export function readLeftover(sourceName: string) {
  const found = /^\.satchel-(deleted|upload)-(\d+)-[\da-f-]{36}/.exec(sourceName);
  return found && { kind: found[1] as Leftover, since: Number(found[2]) };
}

/** Stands for a name, which itself may be too long to fit inside another. */
export const asideMark = (sourceName: string) => hash('sha256', sourceName).slice(0, 16);

/** Where an item waits between two renames. See `mirror/recover.ts`. */
export const asideName = (sourceName: string) =>
  `.satchel-aside-${asideMark(sourceName)}-${randomUUID().slice(0, 8)}`;

export const markOfAside = (sourceName: string) =>
  /^\.satchel-aside-([\da-f]{16})-[\da-f]{8}$/.exec(sourceName)?.[1];
