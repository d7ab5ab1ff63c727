import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { FileView } from '../../../contract/model';
import type { IconName } from '../../ui/Icon';
import type { ViewerProps } from '../../viewers/types';

export interface PanelProps {
  /** As it is now. The panel is closed once the user may no longer see it. */
  file: FileView;
  onClose(): void;
  /** Closes the panel and opens a file afresh, at its current version unless another is named. */
  onShow(fileId: string, versionId?: string): void;
}

/** A button of the Viewer's toolbar, and what it opens. */
export interface FileTool {
  icon: IconName;
  label: ParseKeys;
  offered(file: FileView, allowed: ViewerProps['allowed']): boolean;
  Panel: ComponentType<PanelProps>;
  /** The panel takes the Viewer's place, and is not offered over an earlier version. */
  fills?: boolean;
}
