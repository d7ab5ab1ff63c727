import { useTranslation } from 'react-i18next';
import { dateText } from '../../lib/format';
import {
  useAdministration,
  useAdminValue,
  type ManagementSecret,
} from '../../state/administration';
import { whileBusy } from '../../ui/busy';
import { Card } from '../../ui/Card';
import { SettingRow } from '../../ui/SettingRow';
import { showFailure } from '../../ui/toasts';
import { Unloaded } from '../sharing/parts';
import { Question, SecretDialog } from './dialogs';
import { useLayers } from './layers';
import { SectionPage } from './SectionPage';

function SecretCard({ which, createdAt }: { which: ManagementSecret; createdAt: string | null }) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { issueSecret, revokeSecret } = useAdministration();
  const texts = which === 'mdm-key' ? 'key' : 'token';
  const title = t(`admin.management.${texts}.title`);
  const hint = t(`admin.management.${texts}.hint`);
  const action = t(createdAt ? 'admin.management.replace' : 'folder.create');
  const issue = (
    <Question
      {...{ title, action }}
      harmless={!createdAt}
      message={createdAt ? t('admin.management.replaceWarning') : hint}
      act={() => issueSecret(which)}
      followUp={({ secret }) => (
        <SecretDialog title={t('admin.sections.management')} label={title} secret={secret} />
      )}
    />
  );
  const revoke = (
    <Question
      title={title}
      message={t(`admin.management.${texts}.revokeWarning`)}
      action={t('admin.management.revoke')}
      act={() => revokeSecret(which)}
    />
  );
  return (
    <Card label={title}>
      <SettingRow
        chevron
        icon="key-outline"
        label={action}
        hint={hint}
        value={createdAt ? t('admin.management.created', { when: dateText(createdAt) }) : undefined}
        onPress={() => show(issue)}
      />
      {createdAt && (
        <SettingRow
          destructive
          icon="ban-outline"
          label={t('admin.management.revoke')}
          onPress={() => show(revoke)}
        />
      )}
    </Card>
  );
}

export function ManagementSection() {
  const { t } = useTranslation();
  const { show, changed, revision } = useLayers();
  const { management, requireEnrolment } = useAdministration();
  const { value, error, reload } = useAdminValue(management, revision);
  const label = t('admin.management.require');
  const turnOff = () => whileBusy(requireEnrolment(false)).then(changed, showFailure);
  const turnOn = (
    <Question
      title={label}
      message={t('admin.management.requireWarning')}
      action={t('admin.turnOn')}
      act={() => requireEnrolment(true)}
    />
  );
  return (
    <SectionPage title={t('admin.sections.management')}>
      {value ? (
        <>
          <Card>
            <SettingRow
              icon="ribbon-outline"
              label={label}
              on={value.requireEnrolment}
              onPress={() => (value.requireEnrolment ? turnOff() : show(turnOn))}
            />
          </Card>
          <SecretCard which="enrolment-token" createdAt={value.enrolmentTokenCreatedAt} />
          <SecretCard which="mdm-key" createdAt={value.mdmKeyCreatedAt} />
        </>
      ) : (
        <Unloaded {...{ error, reload }} />
      )}
    </SectionPage>
  );
}
