import { useTranslation } from 'react-i18next';
import type { ConflictChoice } from '../../../contract/edit-kinds';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

interface Props {
  name: string;
  onChoose(choice: ConflictChoice): void;
  onClose(): void;
}

/** The backend checks the right to edit before it finds a conflict, and again after the choice. */
export function ConflictDialog({ name, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('conflict.title')}
      message={t('conflict.explanation', { name })}
      confirm={{
        kind: 'outline',
        label: t('conflict.overwrite'),
        onPress: () => onChoose('overwrite'),
      }}
      onClose={onClose}
    >
      <Button label={t('conflict.keepBoth')} onPress={() => onChoose('keepBoth')} />
    </Dialog>
  );
}
