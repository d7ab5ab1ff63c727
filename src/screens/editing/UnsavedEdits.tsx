import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../lib/format';
import { useDrafts } from '../../state/drafts';
import { useWorkspace } from '../../state/workspace';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Tile } from '../../ui/Tile';
import { showFailure } from '../../ui/toasts';
import { useGo } from '../routes';

/** Every draft, so that one whose file is out of reach can still be seen and discarded. */
export function UnsavedEdits() {
  const { t } = useTranslation();
  const go = useGo();
  const { editing } = useWorkspace();
  const drafts = useDrafts();
  const [askedId, ask] = useState<string | null>(null);
  const asked = drafts.find(({ fileId }) => fileId === askedId);
  if (drafts.length === 0) return null;
  return (
    <>
      <Card label={t('settings.unsentUploads')}>
        {drafts.map(({ fileId, name }) => (
          <ListRow
            key={fileId}
            tile={<Tile icon="create-outline" />}
            name={name}
            detail={t('editing.unsaved')}
            detailTone="busy"
            onPress={() => go.toFile(fileId)}
            trailing={
              <IconButton
                icon="close"
                shape="bare"
                tone="secondary"
                label={dotted(t('uploads.discardAction'), name)}
                onPress={() => ask(fileId)}
              />
            }
          />
        ))}
      </Card>
      {asked && (
        <Dialog
          title={asked.name}
          message={t('editing.unsaved')}
          confirm={{
            kind: 'danger',
            label: t('uploads.discardAction'),
            onPress() {
              ask(null);
              editing.discardDraft(asked.fileId).catch(showFailure);
            },
          }}
          onClose={() => ask(null)}
        />
      )}
    </>
  );
}
