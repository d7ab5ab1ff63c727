import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { PendingUpload } from '../../container/types';
import { dateTimeText, dotted, sizeText } from '../../lib/format';
import { codeText } from '../../lib/translation';
import { useVersions } from '../../state/versions';
import { useActions } from '../../state/workspace';
import { Button } from '../../ui/Button';
import { EmptyList, Loading } from '../../ui/EmptyList';
import { Problem } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Tile } from '../../ui/Tile';
import { RowList } from '../lists/RowList';
import { UploadRow } from '../lists/UploadRow';
import { DiscardUploadDialog } from '../tasks/DiscardUploadDialog';
import type { PanelProps } from '../viewing/tool';

export function VersionsSheet({ file, onClose, onShow }: PanelProps) {
  const { t } = useTranslation();
  const allowed = useActions(file);
  const { versions, error, unsent, busy, refusal, ...history } = useVersions(file);
  const [discarding, setDiscarding] = useState<PendingUpload | null>(null);
  // iOS keeps a sheet above everything, its own file picker included.
  if (history.picking && Platform.OS === 'ios') return null;
  if (discarding) {
    return <DiscardUploadDialog upload={discarding} onClose={() => setDiscarding(null)} />;
  }

  const footer = (allowed.edit || refusal) && (
    <>
      {refusal && <Problem text={codeText(refusal)} />}
      {allowed.edit && (
        <Button
          icon="cloud-upload-outline"
          label={t('versions.replace')}
          busy={busy}
          onPress={history.replace}
        />
      )}
    </>
  );
  const retry = { label: t('common.retry'), onPress: history.reload };

  return (
    <Sheet tall title={t('versions.title')} footer={footer} onClose={onClose}>
      {unsent.map((upload) => (
        <UploadRow key={upload.id} upload={upload} first={false} onDiscard={setDiscarding} />
      ))}
      <RowList
        data={versions}
        extraData={[allowed.edit, busy]}
        onEndReached={history.more}
        ListEmptyComponent={
          error ? (
            <EmptyList icon="alert-circle-outline" text={codeText(error)} action={retry} />
          ) : (
            <Loading />
          )
        }
        renderItem={({ item, index }) => {
          const { id, number, authorName, createdAt, sizeBytes } = item;
          const current = index === 0;
          return (
            <ListRow
              tile={<Tile icon={current ? 'document-text-outline' : 'time-outline'} />}
              name={dotted(t('versions.number', { number }), current && t('versions.current'))}
              detail={dotted(authorName, dateTimeText(createdAt), sizeText(sizeBytes))}
              onPress={() => onShow(file.id, current ? undefined : id)}
              trailing={
                allowed.edit &&
                !current && (
                  <IconButton
                    icon="arrow-undo-outline"
                    shape="bare"
                    tone="accent"
                    disabled={busy}
                    label={t('versions.restore', { number })}
                    onPress={() => history.restore(item, () => onShow(file.id))}
                  />
                )
              }
            />
          );
        }}
      />
    </Sheet>
  );
}
