import { editKindOf } from '../../../contract/edit-kinds';
import CommentsSheet from '../comments/CommentsSheet';
import { Editor } from '../editing/Editor';
import { VersionsSheet } from '../editing/VersionsSheet';
import ShareSheet from '../sharing/ShareSheet';
import type { FileTool } from './tool';

export const editTool: FileTool = {
  icon: 'create-outline',
  label: 'editing.title',
  offered({ mimeType }, allowed) {
    const kind = editKindOf(mimeType);
    return kind !== null && (kind === 'copy' ? allowed.upload : allowed.edit);
  },
  Panel: Editor,
  fills: true,
};

/** The Viewer's toolbar, in its order. */
export const fileTools: FileTool[] = [
  {
    icon: 'chatbubble-outline',
    label: 'actions.comments',
    offered: (_, allowed) => allowed.view,
    Panel: CommentsSheet,
  },
  {
    icon: 'time-outline',
    label: 'versions.title',
    offered: (_, allowed) => allowed.view,
    Panel: VersionsSheet,
  },
  {
    icon: 'people-outline',
    label: 'actions.share',
    offered: (_, allowed) => allowed.share,
    Panel: ShareSheet,
  },
  editTool,
];
