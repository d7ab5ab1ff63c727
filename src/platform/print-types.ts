import type { ByteSource } from '../container/ports';

export type Printable =
  | { kind: 'pdf'; source: ByteSource; password?: string }
  | { kind: 'image'; source: ByteSource; mimeType: string }
  | { kind: 'text'; text: string };

/** Settles once the system's print dialog is done with the content. An abort withdraws it. */
export type Print = (printable: Printable, signal: AbortSignal) => Promise<void>;
