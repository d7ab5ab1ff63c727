import { useTranslation } from 'react-i18next';
import type { PendingUpload } from '../../container/types';
import { dotted, percentText, sizeText } from '../../lib/format';
import { codeText } from '../../lib/translation';
import { useStatus } from '../../state/container';
import { useWorkspace } from '../../state/workspace';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Tile } from '../../ui/Tile';
import { showFailure } from '../../ui/toasts';
import { badges } from './local-status';

interface Props {
  upload: PendingUpload;
  first: boolean;
  onPlace?(upload: PendingUpload): void;
  onDiscard(upload: PendingUpload): void;
}

export function UploadRow({ upload, first, onPlace, onDiscard }: Props) {
  const { t } = useTranslation();
  const { uploads } = useWorkspace();
  const { online } = useStatus();
  const { id, name, state, error, sentBytes, sizeBytes } = upload;
  const failed = state === 'failed';

  function describe() {
    if (state === 'held') return t('uploads.needsFolder');
    if (failed) return dotted(t('uploads.failed'), error && codeText(error));
    if (state === 'uploading') {
      const percent = percentText(sentBytes / Math.max(1, sizeBytes));
      return dotted(t('uploads.uploading', { percent }), sizeText(sizeBytes));
    }
    if (!online) return t('uploads.waitingForNetwork');
    return t(upload.attempts > 0 ? 'uploads.retrying' : 'uploads.queued');
  }

  return (
    <ListRow
      first={first}
      tile={<Tile icon="cloud-upload-outline" badge={failed ? badges.failed : null} />}
      name={name}
      detail={describe()}
      detailTone={failed ? 'failure' : 'busy'}
      trailing={
        <>
          {upload.needsFolder && onPlace && (
            <IconButton
              icon="folder-open-outline"
              shape="bare"
              label={t('uploads.place', { name })}
              onPress={() => onPlace(upload)}
            />
          )}
          {failed && (
            <IconButton
              icon="refresh"
              shape="bare"
              label={t('uploads.retry', { name })}
              onPress={() => uploads.retry(id).catch(showFailure)}
            />
          )}
          <IconButton
            icon="close"
            shape="bare"
            tone="secondary"
            label={t('uploads.discard', { name })}
            onPress={() => onDiscard(upload)}
          />
        </>
      }
    />
  );
}
