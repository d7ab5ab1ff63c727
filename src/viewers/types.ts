// The seam between the Viewer's frame and the viewer of each format.
import type { Action } from '../../contract/actions';
import type { DerivedPart } from '../../contract/parts';
import type { OpenFile, TypedSource } from '../container/types';
import type { Printable } from '../platform/print-types';
import type { IconName } from '../ui/Icon';

/** A stored file or an entry of a zip. The same object for as long as its viewer is mounted. */
export interface ViewedDocument {
  /** The name when it was opened. */
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** How many archives it is inside: 0 for a stored file. */
  depth: number;
  /** Waits while the backend makes the part, and throws the cause if it cannot. */
  part(part: 'content' | DerivedPart): Promise<TypedSource>;
  /** Seals a zip entry into the cache until the Viewer closes. */
  extract: OpenFile['extract'];
}

export interface ExtractedEntry {
  /** Without its folders. */
  name: string;
  mimeType: string;
  source: Awaited<ReturnType<OpenFile['extract']>>;
}

/** A round button in the header, or a row of the menu. */
export interface ViewerTool {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** What a viewer adds to the frame. Give it to `useChrome` on every render. */
export interface Chrome {
  /** Follows "Offline copy · " under the name: "3 / 117", "1800 × 1200". */
  status?: string;
  /** At most two fit beside the name on a small phone. */
  buttons?: ViewerTool[];
  menu?: ViewerTool[];
  /** The header lies over the content instead of above it, as for images and video. */
  overlay?: boolean;
  /** Fades an overlaid header out. The viewer owns the timer and the tap that ends it. */
  faded?: boolean;
  /** Leaves no room for the toolbar. */
  fullScreen?: boolean;
  /** While given, Back calls this instead of leaving the document. */
  onBack?: () => void;
  /** What Print prints. The frame knows how to print an image by itself. */
  printable?: () => Promise<Printable>;
}

/** The same object for as long as the viewer is mounted. */
export interface ViewerFrame {
  /** Prefer `useChrome`. */
  setChrome(chrome: Chrome): void;
  /** Replaces the viewer with a page that names the cause, by the error's code. */
  fail(error: unknown): void;
  /** Where the user last left this document, in the viewer's own unit: a page, or seconds. */
  savedPosition: number | null;
  /** Cheap enough to call every second. Null forgets it. */
  savePosition(position: number | null): void;
  /** Shows an entry over this viewer, which stays mounted and hidden until Back. */
  showEntry(entry: ExtractedEntry): void;
}

export interface ViewerProps {
  document: ViewedDocument;
  frame: ViewerFrame;
  /** Changes while the viewer is open, when policy does. */
  allowed: Record<Action, boolean>;
  /** Steps to the nearest file of the same kind in the list. Null at an end and inside a zip. */
  neighbours: { previous: (() => void) | null; next: (() => void) | null };
}
