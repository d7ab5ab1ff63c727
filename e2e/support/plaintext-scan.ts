import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Device } from './device';

/** A word that occurs nowhere by chance. In lower case, so that a search key made of it matches. */
export const newMarker = () => `mark${randomBytes(8).toString('hex')}`;

/** The marker as UTF-8, as UTF-16 and in base64 at each of its three alignments, in Latin-1. */
function spellings(marker: string): string[] {
  const inBase64 = (shift: number) =>
    Buffer.from(' '.repeat(shift) + marker)
      .toString('base64')
      .slice(4, -4);
  // Without its last zero byte, UTF-16 of ASCII matches in either byte order.
  const inUtf16 = Buffer.from(marker, 'utf16le').toString('latin1').slice(0, -1);
  return [marker, inUtf16, ...[0, 1, 2].map(inBase64)];
}

/** A running browser deletes files and folders as it goes. */
function unlessGone(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function filesStillUnder(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const below = entries.map(async (entry) => {
    const place = path.join(folder, entry.name);
    if (entry.isDirectory()) return (await filesStillUnder(place).catch(unlessGone)) ?? [];
    return entry.isFile() ? [place] : [];
  });
  return (await Promise.all(below)).flat();
}

export async function scanDisk(folder: string, markers: string[]): Promise<string[]> {
  const needles = markers.flatMap(spellings);
  const found: string[] = [];
  for (const file of await filesStillUnder(folder)) {
    const bytes = await readFile(file).catch(unlessGone);
    if (needles.some((needle) => bytes?.includes(needle, 0, 'latin1'))) {
      found.push(`disk: ${path.relative(folder, file)}`);
    }
  }
  return found;
}

export interface StoredItem {
  place: string;
  size: number;
  matches: boolean;
}

/** Every record that the page's origin has stored, read through the browser's own interfaces. */
export async function storedItems(page: Page, markers: string[] = []): Promise<StoredItem[]> {
  // tsx, unlike Playwright's loader, wraps named functions in a helper that the page lacks.
  await page.evaluate('globalThis.__name ??= (value) => value');
  return page.evaluate(async (needles) => {
    const items: StoredItem[] = [];
    const latin1 = new TextDecoder('latin1');

    async function flatten(value: unknown): Promise<string> {
      if (value instanceof Blob) return latin1.decode(await value.arrayBuffer());
      if (value instanceof ArrayBuffer || ArrayBuffer.isView(value)) return latin1.decode(value);
      if (typeof value !== 'object' || !value) return String(value);
      const parts = Symbol.iterator in value ? [...(value as unknown[])] : Object.entries(value);
      return (await Promise.all(parts.map(flatten))).join('\n');
    }
    async function note(place: string, value: unknown) {
      const text = `${place}\n${await flatten(value)}`;
      const matches = needles.some((needle) => text.includes(needle));
      items.push({ place, size: text.length - place.length - 1, matches });
    }
    const settled = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    async function walk(folder: FileSystemDirectoryHandle, place: string) {
      for await (const [name, handle] of folder.entries()) {
        if (handle.kind === 'directory') await walk(handle, `${place}${name}/`);
        else await note(place + name, await handle.getFile());
      }
    }

    for (const [place, storage] of Object.entries({ localStorage, sessionStorage })) {
      for (const [key, value] of Object.entries(storage)) await note(`${place}: ${key}`, value);
    }
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([
          settled(store.getAllKeys()),
          settled(store.getAll()),
        ]);
        for (const [index, key] of keys.entries()) {
          await note(`IndexedDB: ${name}/${storeName}/${String(key)}`, values[index]);
        }
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        await note(`cache: ${request.url}`, await (await cache.match(request))?.blob());
      }
    }
    await walk(await navigator.storage.getDirectory(), 'files: ');
    await note('history state', [location.href, document.title, history.state]);
    return items;
  }, markers.flatMap(spellings));
}

/**
 * Where any of the markers can be read on the device. It looks inside the page, because the browser
 * compresses what it writes, and then on disk after closing the browser, which flushes its writes.
 * `device.restart()` opens it again.
 */
export async function findPlaintext(device: Device, markers: string[]): Promise<string[]> {
  const inPage = (await storedItems(device.page, markers)).filter((item) => item.matches);
  await device.context.close();
  return [...inPage.map((item) => item.place), ...(await scanDisk(device.profile, markers))];
}
