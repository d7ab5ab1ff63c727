import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../state/workspace';
import { showFailure } from '../../ui/toasts';
import { FolderPicker } from './FolderPicker';

/** Closing it loses nothing: the upload waits on Home for its folder. */
export function PlaceSheet({ uploadId, onClose }: { uploadId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { uploads } = useWorkspace();
  return (
    <FolderPicker
      startAt={null}
      titleOf={(name) => (name ? t('uploads.into', { name }) : t('folder.upload'))}
      confirmLabel={t('uploads.here')}
      onChoose={({ id }) => uploads.place(uploadId, id).catch(showFailure)}
      onClose={onClose}
    />
  );
}
