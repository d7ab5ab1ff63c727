import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../state/workspace';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { showFailure } from '../../ui/toasts';

interface Props {
  fileId: string;
  onLeave(): void;
  onStay(): void;
}

export function LeaveDialog({ fileId, onLeave, onStay }: Props) {
  const { t } = useTranslation();
  const { editing } = useWorkspace();
  return (
    <Dialog
      title={t('editing.leaveQuestion')}
      message={t('editing.unsaved')}
      confirm={{
        kind: 'danger',
        label: t('uploads.discardAction'),
        onPress: () => editing.discardDraft(fileId).catch(showFailure).then(onLeave),
      }}
      onClose={onStay}
    >
      <Button label={t('editing.keepDraft')} onPress={onLeave} />
    </Dialog>
  );
}
