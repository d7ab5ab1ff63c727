import { useTranslation } from 'react-i18next';
import type { PendingUpload } from '../../container/types';
import { useWorkspace } from '../../state/workspace';
import { Dialog } from '../../ui/Dialog';
import { showFailure } from '../../ui/toasts';

interface Props {
  upload: PendingUpload;
  onClose(): void;
}

export function DiscardUploadDialog({ upload, onClose }: Props) {
  const { t } = useTranslation();
  const { uploads } = useWorkspace();
  return (
    <Dialog
      title={t('uploads.discardQuestion')}
      message={t('uploads.discardExplanation', { name: upload.name })}
      confirm={{
        label: t('uploads.discardAction'),
        kind: 'danger',
        onPress: () => uploads.remove(upload.id).catch(showFailure).then(onClose),
      }}
      onClose={onClose}
    />
  );
}
