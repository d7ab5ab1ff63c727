import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasCode } from '../../../contract/errors';
import type { ProviderSettings } from '../../../contract/identity';
import { useAdministration, useAdminValue } from '../../state/administration';
import { Card } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { SettingRow } from '../../ui/SettingRow';
import { metrics } from '../../ui/theme';
import { FormDialog } from '../forms/FormDialog';
import { Unloaded } from '../sharing/parts';
import { Cause, CopyableField, Question } from './dialogs';
import { useLayers } from './layers';
import { Explanation, SectionPage } from './SectionPage';

const unset = {
  issuer: '',
  clientId: '',
  clientSecret: '',
  allowPasswords: true,
  trustAddresses: false,
};

function ProviderForm({ provider }: Pick<ProviderSettings, 'provider'>) {
  const { t } = useTranslation();
  const { close } = useLayers();
  const calls = useAdministration();
  const labelled = (name: keyof typeof unset) => ({
    name,
    label: t(`admin.provider.fields.${name}`),
  });
  const [cause, setCause] = useState<string>();

  async function save(values: typeof unset, edited: Partial<typeof unset>) {
    setCause(undefined);
    try {
      const { provider: current } = await calls.provider();
      const { clientSecret, ...rest } = { ...values, ...(provider && current), ...edited };
      await calls.setProvider({ ...rest, clientSecret: clientSecret.trim() || undefined });
      close();
    } catch (failure) {
      if (hasCode(failure, 'provider_unavailable')) setCause((failure as Error).message);
      throw failure;
    }
  }

  return (
    <FormDialog
      title={t('admin.sections.provider')}
      initial={{ ...unset, ...provider }}
      inputs={[
        { ...labelled('issuer'), kind: 'url', required: true },
        { ...labelled('clientId'), required: true },
        {
          ...labelled('clientSecret'),
          kind: 'secret',
          hint: provider ? t('admin.secretKept') : undefined,
          // The stored secret is never sent to another issuer or client.
          check: ({ issuer, clientId, clientSecret }) =>
            clientSecret.trim() === '' &&
            (issuer !== provider?.issuer || clientId !== provider.clientId) &&
            t('forms.required'),
        },
        { ...labelled('allowPasswords'), hint: t('admin.provider.passwordsHint') },
        { ...labelled('trustAddresses'), hint: t('admin.provider.trustHint') },
      ]}
      save={save}
      onClose={close}
    >
      {() => cause && <Cause text={cause} />}
    </FormDialog>
  );
}

function ProviderCards({ redirectUri, provider }: ProviderSettings) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { removeProvider } = useAdministration();
  const answer = (yes: boolean) => t(yes ? 'report.yes' : 'report.no');
  const remove = (
    <Question
      title={t('admin.sections.provider')}
      message={t('admin.provider.deleteWarning')}
      action={t('actions.delete')}
      act={removeProvider}
    />
  );
  return (
    <>
      <Card>
        <View style={{ padding: metrics.gutter }}>
          <CopyableField label={t('admin.provider.redirectUri')} value={redirectUri} />
        </View>
      </Card>
      <Card>
        {provider && (
          <Facts
            facts={[
              [t('admin.provider.fields.issuer'), provider.issuer],
              [t('admin.provider.fields.clientId'), provider.clientId],
              [t('admin.provider.fields.allowPasswords'), answer(provider.allowPasswords)],
              [t('admin.provider.fields.trustAddresses'), answer(provider.trustAddresses)],
            ]}
          />
        )}
        <SettingRow
          chevron
          icon="create-outline"
          label={t(provider ? 'editing.title' : 'admin.provider.setUp')}
          onPress={() => show(<ProviderForm provider={provider} />)}
        />
        {provider && (
          <SettingRow
            destructive
            icon="trash-outline"
            label={t('actions.delete')}
            onPress={() => show(remove)}
          />
        )}
      </Card>
    </>
  );
}

export function ProviderSection() {
  const { t } = useTranslation();
  const { provider } = useAdministration();
  const { value, error, reload } = useAdminValue(provider, useLayers().revision);
  return (
    <SectionPage title={t('admin.sections.provider')}>
      <Explanation text={t('admin.provider.explanation')} />
      {value ? <ProviderCards {...value} /> : <Unloaded {...{ error, reload }} />}
    </SectionPage>
  );
}
