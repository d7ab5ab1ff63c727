import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../../contract/protocol';
import { copyToClipboard } from '../../platform/clipboard';
import { useCollaboration } from '../../state/collaboration';
import { useSubmission } from '../../state/loading';
import { Banner } from '../../ui/Banner';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { ExpiryField, useExpiry } from './ExpiryField';
import { inset, Submit } from './parts';

export function LinkForm({ fileId, onClose }: { fileId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { link } = useCollaboration();
  const expiry = useExpiry(limits.linkDays);
  const { expiresAt } = expiry;
  const [url, setUrl] = useState<string | null>(null);
  const [copied, setCopied] = useState(false);
  const { submit, ...progress } = useSubmission();

  const footer = url ? (
    <Submit
      {...progress}
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? t('viewer.copied') : t('sharing.copyLink')}
      onPress={() => submit(() => copyToClipboard(url).then(setCopied))}
    />
  ) : (
    <Submit
      {...progress}
      label={t('sharing.createLink')}
      disabled={!expiresAt}
      onPress={() => expiresAt && submit(async () => setUrl((await link(fileId, expiresAt)).url))}
    />
  );

  return (
    <Sheet title={t('sharing.link')} footer={footer} onClose={onClose}>
      <Banner icon="globe-outline" tone="busy" text={t('sharing.linkWarning')} />
      {url ? (
        <View style={inset}>
          <Field
            label={t('sharing.link')}
            hint={t('sharing.linkOnce')}
            readOnly
            selectTextOnFocus
            value={url}
          />
        </View>
      ) : (
        <ExpiryField expiry={expiry} />
      )}
    </Sheet>
  );
}
