import type { FileView, Folder } from '../../../contract/model';
import type { PendingUpload } from '../../container/types';
import type { Entry } from '../../state/entries';
import type { Anchor } from '../../ui/Sheet';

export interface MenuTask {
  kind: 'menu';
  entries: Entry[];
  anchor?: Anchor;
  /** The menu of the folder that the page shows. */
  inside?: boolean;
}

/** The one sheet or dialog that a list has open. */
export type Task =
  | MenuTask
  | { kind: 'rename' | 'details'; entry: Entry }
  | { kind: 'tags' | 'share' | 'comments'; file: FileView }
  | { kind: 'members'; folder: Folder }
  | { kind: 'capture' }
  | { kind: 'upload'; folderId: string }
  | { kind: 'move'; entries: Entry[] }
  | { kind: 'newFolder'; parentId: string }
  | { kind: 'discardUpload' | 'placeUpload'; upload: PendingUpload };
