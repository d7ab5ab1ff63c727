import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../contract/model';
import { codeText } from '../../lib/translation';
import { useChanges } from '../../state/changes';
import { parentOf, type Entry } from '../../state/entries';
import { FolderPicker } from './FolderPicker';

interface Props {
  entries: Entry[];
  onMoving(): void;
  onClose(): void;
}

export function MoveSheet({ entries, onMoving, onClose }: Props) {
  const { t } = useTranslation();
  const changes = useChanges();

  function objection(trail: Folder[]) {
    if (entries.some((entry) => trail.some(({ id }) => id === entry.id))) {
      return codeText('folder_into_itself');
    }
    const stays = entries.every((entry) => parentOf(entry) === trail.at(-1)?.id);
    return stays ? t('move.alreadyHere') : null;
  }

  return (
    <FolderPicker
      startAt={entries[0] ? parentOf(entries[0]) : null}
      titleOf={(name) => (name ? t('move.into', { name }) : t('actions.move'))}
      confirmLabel={t('move.here')}
      onChoose={(target) => {
        onMoving();
        void changes.move(entries, target);
      }}
      {...{ objection, onClose }}
    />
  );
}
