import mime from 'mime';
import { useTranslation } from 'react-i18next';
import type { ZipFile, ZipFolder } from '../../../contract/archive/folder-tree';
import { savedAt, type Zip } from '../../../contract/archive/open-zip';
import { kindOf } from '../../../contract/file-kinds';
import { extensionOf } from '../../../contract/names';
import { dateText, dotted, percentText, sizeText } from '../../lib/format';
import { errorText } from '../../lib/translation';
import { IconButton } from '../../ui/IconButton';
import { KindIcon } from '../../ui/KindIcon';
import { ListRow } from '../../ui/ListRow';
import { Tile } from '../../ui/Tile';
import type { Extraction } from './use-extraction';

export function InnerFolderRow({ folder, onPress }: { folder: ZipFolder; onPress(): void }) {
  const { t } = useTranslation();
  const detail = t('folder.items', { count: folder.files.length + (folder.folders?.size ?? 0) });
  return (
    <ListRow
      testID="archive-folder"
      aria-label={`${folder.name}, ${detail}`}
      tile={<Tile icon="folder-outline" />}
      name={folder.name}
      detail={detail}
      chevron
      onPress={onPress}
    />
  );
}

interface Props {
  zip: Zip;
  file: ZipFile;
  /** Of this file. */
  extraction: Extraction | null;
  onPress(): void;
  onCancel(): void;
}

export function EntryRow({ zip, file, extraction, onPress, onCancel }: Props) {
  const { t } = useTranslation();
  const entry = zip.entry(file.index);
  const saved = savedAt(entry);
  const kind = kindOf(mime.getType(extensionOf(file.name)) ?? '');
  const line =
    extraction?.state === 'running'
      ? ({
          detail: t('archive.extracting', { percent: percentText(extraction.fraction) }),
          detailTone: 'busy',
          trailing: (
            <IconButton shape="bare" icon="close" label={t('common.cancel')} onPress={onCancel} />
          ),
        } as const)
      : extraction?.state === 'failed'
        ? ({ detail: errorText(extraction.error), detailTone: 'failure' } as const)
        : {
            detail: dotted(
              sizeText(entry.size),
              saved && dateText(saved.getTime()),
              entry.encrypted && t('archive.needsPassword'),
            ),
          };
  return (
    <ListRow
      testID="archive-file"
      aria-label={`${file.name}, ${line.detail}`}
      aria-live={extraction?.state === 'failed' ? 'polite' : undefined}
      tile={
        <Tile badge={entry.encrypted ? { icon: 'lock-closed', tone: 'secondary' } : null}>
          <KindIcon kind={kind} name={file.name} />
        </Tile>
      }
      name={file.name}
      onPress={onPress}
      {...line}
    />
  );
}
