import { useTranslation } from 'react-i18next';
import { kindOf } from '../../../contract/file-kinds';
import { dateTimeText, dotted, numberText, sizeText } from '../../lib/format';
import { isFile, type Entry } from '../../state/entries';
import { useLocalState } from '../../state/marks';
import { Facts } from '../../ui/Facts';
import { Sheet } from '../../ui/Sheet';
import { itemCountText } from '../lists/item-count';
import { localStatusText } from '../lists/local-status';
import { useFolderName, useRepositories } from '../roots';

export function DetailsSheet({ entry, onClose }: { entry: Entry; onClose(): void }) {
  const { t } = useTranslation();
  const folderName = useFolderName();
  const local = useLocalState(entry);
  const repository = useRepositories().find(({ id }) => id === entry.repositoryId);
  const file = isFile(entry) && entry;
  return (
    <Sheet title={t('actions.details')} onClose={onClose}>
      <Facts
        facts={[
          [t('facts.name'), folderName(entry.id, entry.name)],
          [t('filter.type'), file ? t(`kinds.${kindOf(file.mimeType)}`) : t('folder.title')],
          [t('facts.size'), isFile(entry) ? sizeText(entry.sizeBytes) : itemCountText(entry)],
          [t('facts.modified'), dateTimeText(entry.updatedAt)],
          [t('facts.version'), file && numberText(file.version)],
          [
            t('folder.title'),
            file && file.folderName && folderName(file.folderId, file.folderName),
          ],
          [t('filter.repository'), repository?.name],
          [t('actions.tags'), file && dotted(...file.tags)],
          [t('facts.access'), t(`facts.grants.${entry.grant ?? 'share'}`)],
          [
            t('facts.onThisDevice'),
            dotted(localStatusText(local), local.keptBy === 'folder' && t('facts.keptByFolder')),
          ],
        ]}
      />
    </Sheet>
  );
}
