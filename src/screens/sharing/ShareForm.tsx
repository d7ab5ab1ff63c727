import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Colleague } from '../../../contract/collaboration';
import type { ShareTerms } from '../../../contract/model';
import { useCollaboration } from '../../state/collaboration';
import { useSubmission } from '../../state/loading';
import { ChipGroup } from '../../ui/Chip';
import { SettingRow } from '../../ui/SettingRow';
import { Sheet } from '../../ui/Sheet';
import { ColleaguePicker } from './ColleaguePicker';
import { ExpiryField, useExpiry } from './ExpiryField';
import { Submit } from './parts';

const permissions = ['view', 'edit'] as const;

export function ShareForm({ fileId, onClose }: { fileId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { share } = useCollaboration();
  const [recipients, setRecipients] = useState<Colleague[]>([]);
  const [permission, setPermission] = useState<ShareTerms['permission']>('view');
  const [allowDownload, setAllowDownload] = useState(false);
  const expiry = useExpiry();
  const { expiresAt } = expiry;
  const { submit, ...progress } = useSubmission();

  async function shareWithAll() {
    if (expiresAt === undefined) return;
    for (const { id } of recipients) {
      await share(fileId, { recipientId: id, permission, allowDownload, expiresAt });
      // After a failure only those who are left get a share.
      setRecipients((left) => left.filter((each) => each.id !== id));
    }
    onClose();
  }

  const footer = (
    <Submit
      {...progress}
      label={t('actions.share')}
      disabled={recipients.length === 0 || expiresAt === undefined}
      onPress={() => submit(shareWithAll)}
    />
  );

  return (
    <Sheet title={t('sharing.add')} footer={footer} onClose={onClose}>
      <ColleaguePicker chosen={recipients} onChange={setRecipients} />
      <ChipGroup
        label={t('sharing.permission')}
        choices={permissions.map((value) => ({ value, label: t(`facts.grants.${value}`) }))}
        chosen={permission}
        onChoose={setPermission}
      />
      <ExpiryField expiry={expiry} />
      <SettingRow
        label={t('sharing.allowDownload')}
        hint={t('sharing.allowDownloadHint')}
        on={allowDownload}
        onPress={() => setAllowDownload(!allowDownload)}
      />
    </Sheet>
  );
}
