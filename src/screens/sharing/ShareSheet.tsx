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
import { Sheet } from '../../ui/Sheet';
import { Tile } from '../../ui/Tile';
import { EntryHeading } from '../tasks/EntryHeading';
import { LinkForm } from './LinkForm';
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

  return (
    <Sheet
      title={t('actions.share')}
      header={<EntryHeading entry={file} />}
      {...{ footer, onClose }}
    >
      {!value && <Unloaded {...{ error, reload }} />}
      {value && value.shares.length + value.links.length === 0 && (
        <EmptyList icon="people-outline" text={t('sharing.none')} />
      )}
      {value?.shares.map(({ id, recipient, permission, allowDownload, expiresAt }) => (
        <ColleagueRow
          key={id}
          colleague={recipient}
          detail={dotted(
            t(`facts.grants.${permission}`),
            allowDownload && t('sharing.canDownload'),
            until(expiresAt),
          )}
          trailing={revokeButton(id, recipient.name)}
        />
      ))}
      {value?.links.map(({ id, sharedByName, expiresAt }) => (
        <ListRow
          key={id}
          tile={<Tile icon="link-outline" />}
          name={t('sharing.link')}
          detail={dotted(sharedByName, until(expiresAt))}
          trailing={revokeButton(id, t('sharing.link'))}
        />
      ))}
    </Sheet>
  );
}
