import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { SetupCode } from '../../lib/setup-code';
import { codeText } from '../../lib/translation';
import { canScanCodes } from '../../platform/CodeScanner';
import { useContainer, useStatus } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { Field } from '../../ui/Field';
import { StatusPage } from '../../ui/StatusPage';
import { useLanguageButton } from './language-button';
import { ScanSheet } from './ScanSheet';

export function ServerSetup({ asksForServer }: { asksForServer: boolean }) {
  const { t } = useTranslation();
  const container = useContainer();
  const language = useLanguageButton();
  const [code, setCode] = useState('');
  const [server, setServer] = useState(useStatus().server ?? '');
  const [scanning, setScanning] = useState(false);
  const { busy, error, submit } = useSubmission();
  const aboutServer =
    asksForServer && (error === 'server_address_invalid' || error === 'unreachable');
  const problem = error && codeText(error);

  const proceed = () =>
    submit(() => container.chooseOrganisation(code, asksForServer ? server : undefined));

  // The fields are only filled in, so that the user sees which server a code leads to.
  function fillIn(scanned: SetupCode) {
    setScanning(false);
    setServer(scanned.server);
    setCode(scanned.organisation);
  }

  return (
    <StatusPage
      icon="briefcase-outline"
      title={t('setup.title')}
      lines={[t('setup.explanation')]}
      actions={[
        { label: t('setup.continue'), busy, onPress: proceed },
        canScanCodes && {
          label: t('setup.scan'),
          icon: 'qr-code-outline',
          onPress: () => setScanning(true),
        },
        language.button,
      ]}
    >
      {asksForServer && (
        <Field
          label={t('setup.server')}
          hint={t('setup.serverHint')}
          inputMode="url"
          value={server}
          error={aboutServer ? problem : null}
          onChangeText={setServer}
          onSubmitEditing={proceed}
        />
      )}
      <Field
        label={t('setup.code')}
        autoFocus={Platform.OS === 'web'}
        enterKeyHint="go"
        value={code}
        error={aboutServer ? null : problem}
        onChangeText={setCode}
        onSubmitEditing={proceed}
      />
      {scanning && <ScanSheet onScanned={fillIn} onClose={() => setScanning(false)} />}
      {language.sheet}
    </StatusPage>
  );
}
