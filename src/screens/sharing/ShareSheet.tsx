import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileView } from '../../../contract/model';
import { dateTimeText, dotted } from '../../lib/format';
import { useCollaboration, useShares } from '../../state/collaboration';
import { useSubmission } from '../../state/loading';
import { usePolicy } from '../../state/workspace';
import { Button } from '../../ui/Button';
import { EmptyList } from '../../ui/EmptyList';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Tile } from '../../ui/Tile';
import { EntryHeading } from '../tasks/EntryHeading';
import { LinkForm } from './LinkForm';
import { ListSheet } from './ListSheet';
import { ColleagueRow, Submit, Unloaded } from './parts';
import { ShareForm } from './ShareForm';

/** Who a file is shared with, and the way to more shares and links. */
export default function ShareSheet({ file, onClose }: { file: FileView; onClose(): void }) {
  const { t } = useTranslation();
  const { revoke } = useCollaboration();
  const { allowExternalLinks } = usePolicy();
  const { value, error, reload } = useShares(file.id);
  const [form, setForm] = useState<'share' | 'link' | null>(null);
  const revoking = useSubmission();

  function backToList() {
    setForm(null);
    reload();
  }
  if (form === 'share') return <ShareForm fileId={file.id} onClose={backToList} />;
  if (form === 'link' && allowExternalLinks)
    return <LinkForm fileId={file.id} onClose={backToList} />;

  const until = (end: string | null) => end && t('sharing.until', { when: dateTimeText(end) });
  const revokeButton = (id: string, name: string) => (
    <IconButton
      icon="remove-circle-outline"
      shape="bare"
      tone="failure"
      label={t('sharing.revoke', { name })}
      onPress={() => revoking.submit(() => revoke(id).then(reload))}
    />
  );
  const footer = (
    <>
      <Submit
        error={revoking.error}
        icon="person-add-outline"
        label={t('sharing.add')}
        onPress={() => setForm('share')}
      />
      {allowExternalLinks && (
        <Button
          kind="outline"
          icon="link-outline"
          label={t('sharing.link')}
          onPress={() => setForm('link')}
        />
      )}
    </>
  );

  const rows = value && [...value.shares, ...value.links];
  const row = (given: NonNullable<typeof rows>[number]) =>
    'recipient' in given ? (
      <ColleagueRow
        colleague={given.recipient}
        detail={dotted(
          t(`facts.grants.${given.permission}`),
          given.allowDownload && t('sharing.canDownload'),
          until(given.expiresAt),
        )}
        trailing={revokeButton(given.id, given.recipient.name)}
      />
    ) : (
      <ListRow
        tile={<Tile icon="link-outline" />}
        name={t('sharing.link')}
        detail={dotted(given.sharedByName, until(given.expiresAt))}
        trailing={revokeButton(given.id, t('sharing.link'))}
      />
    );

  return (
    <ListSheet
      title={t('actions.share')}
      header={<EntryHeading entry={file} />}
      {...{ rows, row, footer, onClose }}
    >
      {!rows && <Unloaded {...{ error, reload }} />}
      {rows?.length === 0 && <EmptyList icon="people-outline" text={t('sharing.none')} />}
    </ListSheet>
  );
}
