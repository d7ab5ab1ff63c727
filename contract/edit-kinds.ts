import { isOffice, kindOf } from './file-kinds';
import { bytesPerMb } from './protocol';

/** `office` is patched in place. `copy` is an older format, which is converted first. */
export type EditKind = 'text' | 'office' | 'pdf' | 'copy';

export function editKindOf(mimeType: string): EditKind | null {
  const kind = kindOf(mimeType);
  if (kind === 'text' || kind === 'pdf') return kind;
  if (!isOffice(mimeType)) return null;
  return /openxmlformats|macroenabled/i.test(mimeType) && !mimeType.includes('binary')
    ? 'office'
    : 'copy';
}

export const conflictChoices = ['keepBoth', 'overwrite'] as const;
export type ConflictChoice = (typeof conflictChoices)[number];

/** The key of a text file's only field. */
export const wholeText = 'text';

export const editLimits = {
  /** A text field with much more takes seconds to lay out. */
  textBytes: 256 * 1024,
  /** Of one XML part of an Office file, unpacked. */
  partBytes: 32 * bytesPerMb,
  unpackedBytes: 400 * bytesPerMb,
  fields: 50_000,
  cellLength: 32_767,
  noteLength: 2000,
} as const;

/** What the editor draws is what the PDF gets. Sizes are fractions of the page's width. */
export const markLooks = {
  pen: { rgb: [0.8, 0.1, 0.1], width: 0.004 },
  highlight: { rgb: [1, 0.88, 0.1] },
  note: { rgb: [1, 0.75, 0.1], side: 0.035 },
} as const;

export const hasEdits = ({ texts, marks }: { texts: object; marks: unknown[] }) =>
  marks.length + Object.keys(texts).length > 0;
