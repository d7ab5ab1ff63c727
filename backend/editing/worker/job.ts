import type { Edits } from '../../../contract/editing';
import type { Conversion } from '../../previews/conversion';

export interface ReadJob extends Conversion {
  language: string;
}

export interface EditJob extends ReadJob {
  edits: Edits;
  author: string;
  now: number;
}
