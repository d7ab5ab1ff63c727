import { editKindOf } from '../../../contract/edit-kinds';
import { Editor } from '../editing/Editor';
import { VersionsSheet } from '../editing/VersionsSheet';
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
    icon: 'time-outline',
    label: 'versions.title',
    offered: (_, allowed) => allowed.view,
    Panel: VersionsSheet,
  },
  editTool,
];
