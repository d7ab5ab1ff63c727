import type { Ref } from 'react';
import type { ByteSource } from '../../container/ports';

export interface OutlineEntry {
  title: string;
  depth: number;
  open(): void;
}

export interface Findings {
  /** Counted from 1; 0 if there is no match. */
  current: number;
  total: number;
  /** The words around the match, where the page cannot highlight it. */
  excerpt?: string;
}

export interface PdfControls {
  goTo(page: number): void;
  /** An empty query ends the search. */
  find(query: string): void;
  findNext(step: 1 | -1): void;
  /** Absent where a pinch is always at hand. */
  zoom?(step: 1 | -1): void;
  /** Absent where text can be selected on the page. */
  pageText?(page: number): Promise<string>;
}

export interface PdfEvents {
  onLoad(pages: number): void;
  onOutline(outline: OutlineEntry[]): void;
  onPage(page: number): void;
  onFindings(findings: Findings): void;
  onFindError(error: unknown): void;
  onLink(url: string): void;
  /** `file_password_protected` if the password is missing or wrong. */
  onError(error: unknown): void;
}

/** Only `selectable` may change: mount a new surface for another source or password. */
export interface PdfSurfaceProps {
  ref: Ref<PdfControls>;
  source: ByteSource;
  password: string | undefined;
  startPage: number;
  selectable: boolean;
  label: string;
  /** The backend's text of each page, for a library that cannot read text. */
  readPageTexts(): Promise<string[]>;
  events: PdfEvents;
}
