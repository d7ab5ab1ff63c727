import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../state/workspace';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { showFailure } from '../../ui/toasts';

interface Props {
  fileId: string;
  /** False if the device could not store the changes. */
  kept: boolean;
  onLeave(): void;
  onStay(): void;
}

export function LeaveDialog({ fileId, kept, onLeave, onStay }: Props) {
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
      {kept && <Button label={t('editing.keepDraft')} onPress={onLeave} />}
    </Dialog>
  );
}
