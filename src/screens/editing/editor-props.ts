import type { Edits } from '../../../contract/editing';

/** What the editor of each kind of document is given. */
export interface EditorProps {
  edits: Edits;
  /** While a save is under way. */
  frozen: boolean;
  mayCopy: boolean;
  onChange(edits: Edits): void;
}

/** Text that is back as it was is no edit. */
export function withText(edits: Edits, key: string, text: string, original: string): Edits {
  const { [key]: _, ...others } = edits.texts;
  return { ...edits, texts: text === original ? others : { ...others, [key]: text } };
}
