import type { ConflictChoice } from '../../../contract/edit-kinds';
import type { EditableDocument, Edits, Saved, VersionPage } from '../../../contract/editing';
import type { Language } from '../../../contract/protocol';
import type { Bytes } from '../ports';

/** An editing session, for as long as an editor shows it. */
export interface OpenEdit {
  document: EditableDocument;
  baseVersion: number;
  /** What an earlier visit left unsaved. */
  draft: Edits;
  /** Seals the edits on the device, where they outlast a lock, a restart and a failed save. */
  keep(edits: Edits): Promise<void>;
  /** Throws `version_conflict` if someone else saved first and no choice is given. */
  save(edits: Edits, onConflict?: ConflictChoice): Promise<Saved>;
  /** A JPEG of a PDF's page, counted from 1. It is never stored. */
  page(page: number, signal: AbortSignal): Promise<Bytes>;
}

/** All but the drafts needs the network. */
export interface Editing {
  versions(fileId: string, cursor?: string): Promise<VersionPage>;
  restoreVersion(fileId: string, versionId: string): Promise<void>;
  /** Resumes the session of the file's draft, if it has one. */
  open(fileId: string, language: Language): Promise<OpenEdit>;
  /** An `uploads` event follows when one comes or goes. */
  drafts(): Promise<{ fileId: string; name: string }[]>;
  discardDraft(fileId: string): Promise<void>;
}
