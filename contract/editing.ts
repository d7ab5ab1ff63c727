import { z } from 'zod';
import { conflictChoices, editLimits } from './edit-kinds';
import { id, moment } from './model';
import { languages } from './protocol';

export const fileVersion = z.object({
  id,
  fileId: id,
  number: z.int(),
  checksum: z.string(),
  sizeBytes: z.int(),
  createdBy: id,
  authorName: z.string(),
  createdAt: moment,
});
export type FileVersion = z.infer<typeof fileVersion>;

/** `GET /files/{id}/versions`, newest first. */
export const versionPage = z.object({
  versions: z.array(fileVersion),
  next: z.string().nullable(),
});
export type VersionPage = z.infer<typeof versionPage>;

export const typedVersion = fileVersion.extend({ mimeType: z.string() });
export type TypedVersion = z.infer<typeof typedVersion>;

const field = z.object({
  key: z.string(),
  text: z.string(),
  /** A cell's reference. */
  cell: z.string().optional(),
  /** Shown but not editable, as a formula is. */
  locked: z.boolean().optional(),
});
export type EditableField = z.infer<typeof field>;

const section = z.object({
  kind: z.enum(['body', 'header', 'footer', 'notes', 'sheet', 'slide']),
  /** A sheet's name or a slide's number. */
  name: z.string(),
  fields: z.array(field),
});
export type EditableSection = z.infer<typeof section>;

export const editableDocument = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string(), encoding: z.string() }),
  z.object({ kind: z.literal('office'), sections: z.array(section) }),
  /** `shapes` has each page's width divided by its height, as it is shown. */
  z.object({ kind: z.literal('pdf'), shapes: z.array(z.number()) }),
  z.object({ kind: z.literal('copy'), name: z.string() }),
]);
export type EditableDocument = z.infer<typeof editableDocument>;

/** `PUT /files/{id}/edits/{editId}`. The base is the current version unless one is named. */
export const sessionRequest = z.object({
  versionId: id.optional(),
  /** Decides an unmarked code page and the decimal sign. */
  language: z.enum(languages).default('en'),
});
export type SessionRequest = z.infer<typeof sessionRequest>;

export const editingSession = z.object({
  versionId: id,
  baseVersion: z.int(),
  /** That of the last save, or 0. */
  sequence: z.int(),
  document: editableDocument,
});
export type EditingSession = z.infer<typeof editingSession>;

/** Across and down from the top left of the page as it is shown, from 0 to 1. */
const point = z.tuple([z.number().min(0).max(1), z.number().min(0).max(1)]);
export type Point = z.infer<typeof point>;

const page = z.int().min(1);
const mark = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('note'),
    page,
    at: point,
    text: z.string().min(1).max(editLimits.noteLength),
  }),
  z.object({ kind: z.literal('highlight'), page, from: point, to: point }),
  z.object({ kind: z.literal('pen'), page, points: z.array(point).min(1) }),
]);
export type Mark = z.infer<typeof mark>;

/** All that differs from the base version, including what an earlier save already sent. */
export const edits = z.object({
  /** New text by the field's key. */
  texts: z.record(z.string(), z.string()).default({}),
  marks: z.array(mark).default([]),
});
export type Edits = z.infer<typeof edits>;

export const saveRequest = edits.extend({
  /** Rises with each save, so that a late one cannot undo its successor. */
  sequence: z.int().min(1),
  /** Without it, a save over someone else's version gets 409. */
  onConflict: z.enum(conflictChoices).optional(),
});
export type SaveRequest = z.infer<typeof saveRequest>;

/** `fileId` is another file's if a copy was made. */
export const saved = z.object({ fileId: id, name: z.string(), version: z.int() });
export type Saved = z.infer<typeof saved>;
