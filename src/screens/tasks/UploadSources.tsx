import { useTranslation } from 'react-i18next';
import { useUploading } from '../../state/uploads';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';

/** Phones keep photos apart from files, behind a picker of their own. */
export function UploadSources({ folderId, onClose }: { folderId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { pick, pickPhotos } = useUploading(folderId);
  const closeAnd = (open: () => void) => () => {
    onClose();
    open();
  };
  return (
    <Sheet title={t('folder.upload')} onClose={onClose}>
      <SheetRow icon="document-outline" label={t('uploads.fromFiles')} onPress={closeAnd(pick)} />
      <SheetRow
        icon="images-outline"
        label={t('uploads.fromPhotos')}
        onPress={closeAnd(pickPhotos)}
      />
    </Sheet>
  );
}
