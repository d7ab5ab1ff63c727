import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { isFile, type Entry } from '../../state/entries';
import { useWorkspace } from '../../state/workspace';
import type { EntryCommands } from './commands';
import { DetailsSheet } from './DetailsSheet';
import { DiscardUploadDialog } from './DiscardUploadDialog';
import { EntryMenu } from './EntryMenu';
import { MoveSheet } from './MoveSheet';
import { NameDialog } from './NameDialog';
import { PlaceSheet } from './PlaceSheet';
import { TagsDialog } from './TagsDialog';
import type { Task } from './task';
import { UploadSources } from './UploadSources';

const Capture = lazy(() => import('../capture/Capture'));
const CommentsSheet = lazy(() => import('../comments/CommentsSheet'));
const MembersSheet = lazy(() => import('../sharing/MembersSheet'));
const ShareSheet = lazy(() => import('../sharing/ShareSheet'));

interface Props {
  task: Task;
  commands: EntryCommands;
  onSelect?(entry: Entry): void;
  onClose(): void;
}

export const Tasks = (props: Props) => (
  <Suspense>
    <OpenTask {...props} />
  </Suspense>
);

function OpenTask({ task, commands, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  switch (task.kind) {
    case 'menu':
      return <EntryMenu {...{ task, commands, onSelect, onClose }} />;
    case 'details':
      return <DetailsSheet entry={task.entry} onClose={onClose} />;
    case 'tags':
      return <TagsDialog file={task.file} onClose={onClose} />;
    case 'share':
      return <ShareSheet file={task.file} onClose={onClose} />;
    case 'comments':
      return <CommentsSheet file={task.file} onClose={onClose} />;
    case 'members':
      return <MembersSheet folder={task.folder} onClose={onClose} />;
    case 'capture':
      return <Capture onClose={onClose} />;
    case 'upload':
      return <UploadSources folderId={task.folderId} onClose={onClose} />;
    case 'placeUpload':
      return <PlaceSheet uploadId={task.upload.id} onClose={onClose} />;
    case 'move':
      return <MoveSheet entries={task.entries} onMoving={commands.onDone} onClose={onClose} />;
    case 'rename': {
      const { id, name: initial } = task.entry;
      const file = isFile(task.entry);
      return (
        <NameDialog
          title={t('actions.rename')}
          confirmLabel={t('common.save')}
          save={(name) => workspace[file ? 'updateFile' : 'updateFolder'](id, { name })}
          {...{ initial, file, onClose }}
        />
      );
    }
    case 'newFolder':
      return (
        <NameDialog
          title={t('folder.newFolder')}
          confirmLabel={t('folder.create')}
          save={(name) => workspace.createFolder(task.parentId, name)}
          onClose={onClose}
        />
      );
    case 'discardUpload':
      return <DiscardUploadDialog upload={task.upload} onClose={onClose} />;
  }
}
