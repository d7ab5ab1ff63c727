import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';

/** A row of `expected.tsv`. An empty field is not checked. */
export interface Expectation {
  file: string;
  shows?: string;
  measure?: string;
  contains?: string;
  password?: string;
}

export interface Sighting {
  shows: 'pages' | 'image' | 'video' | 'audio' | 'archive' | 'text' | 'details' | 'refused';
  measure: string;
  /** Whether the expected text or entry name was on show. */
  contains: boolean;
  /** Something amiss that the other fields do not tell, such as a blank page. */
  fault?: string;
}

export async function readExpectations(folder: string): Promise<Map<string, Expectation>> {
  const file = path.join(folder, 'expected.tsv');
  if (!existsSync(file)) return new Map();
  const text = await readFile(file, 'utf8');
  const options = { header: true, delimiter: '\t', fastMode: true, skipEmptyLines: true };
  const { data, meta } = Papa.parse<Expectation>(text, options);
  if (!meta.fields?.includes('file')) throw new Error(`${file} has no column named "file".`);
  return new Map(data.map((row) => [row.file.normalize('NFC'), row]));
}

function measureAgrees({ shows, measure }: Sighting, wanted: string): boolean {
  if (shows === 'refused') return wanted.split(/[- ]/).every((word) => measure.includes(word));
  if (shows === 'audio' || shows === 'video') return Math.abs(+measure - +wanted) < 1;
  return measure === wanted;
}

/** Why what was seen is wrong, or null. With no row, anything but a refusal is right. */
export function missOf(seen: Sighting, expected: Expectation | undefined): string | null {
  if (expected?.shows ? seen.shows !== expected.shows : seen.shows === 'refused') {
    return `expected ${expected?.shows || 'it to open'}`;
  }
  if (expected?.measure && !measureAgrees(seen, expected.measure)) {
    return `expected ${expected.measure}`;
  }
  if (expected?.contains && !seen.contains) return `"${expected.contains}" does not show`;
  return seen.fault ?? null;
}
