import { useTranslation } from 'react-i18next';
import { kindOf } from '../../../contract/file-kinds';
import { dotted, sizeText } from '../../lib/format';
import { isFile, type Entry } from '../../state/entries';
import { Summary } from '../../ui/ListRow';
import { EntryTile } from '../lists/EntryTile';
import { itemCountText } from '../lists/item-count';
import { useFolderName } from '../roots';

/** Says which file or folder a sheet is about. */
export function EntryHeading({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const folderName = useFolderName();
  const detail = isFile(entry)
    ? dotted(
        t(`kinds.${kindOf(entry.mimeType)}`),
        sizeText(entry.sizeBytes),
        t('facts.versionNumber', { number: entry.version }),
      )
    : itemCountText(entry);
  return (
    <Summary
      tile={<EntryTile entry={entry} />}
      name={folderName(entry.id, entry.name)}
      detail={detail}
    />
  );
}
