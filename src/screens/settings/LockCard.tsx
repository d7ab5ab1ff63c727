import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { codeText } from '../../lib/translation';
import { useContainer, useStatus } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { autoLockChoices } from '../../state/passcode';
import { usePolicy } from '../../state/workspace';
import { Card } from '../../ui/Card';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { Dialog } from '../../ui/Dialog';
import { SettingRow } from '../../ui/SettingRow';
import { showFailure, showToast } from '../../ui/toasts';
import { PasscodeField } from '../gate/PasscodeField';
import { PasscodeDialog } from '../gate/SetPasscode';
import { PasswordDialog } from './PasswordDialog';
import { useOpenSheet } from './sheets';

export function LockCard() {
  const { t } = useTranslation();
  const container = useContainer();
  const { passcodeSet, biometrics, autoLockSeconds } = useStatus();
  const { passcodeRequired } = usePolicy();
  const sheet = useOpenSheet<'set' | 'change' | 'remove' | 'autoLock' | 'password'>();
  const delayText = (seconds: number) =>
    seconds === 0 ? t('settings.lockAtOnce') : t('settings.lockAfter', { count: seconds / 60 });
  const toggleBiometrics = () =>
    container.setBiometrics(biometrics === 'off', t('settings.biometrics')).catch(showFailure);

  return (
    <Card label={t('settings.security')}>
      <SettingRow
        chevron
        icon="key-outline"
        label={t(passcodeSet ? 'passcode.change' : 'passcode.title')}
        hint={passcodeRequired ? t('settings.passcodeRequired') : undefined}
        onPress={sheet.opener(passcodeSet ? 'change' : 'set')}
      />
      {passcodeSet && !passcodeRequired && (
        <SettingRow
          chevron
          icon="lock-open-outline"
          label={t('passcode.remove')}
          onPress={sheet.opener('remove')}
        />
      )}
      {passcodeSet && biometrics !== 'unavailable' && (
        <SettingRow
          icon="finger-print"
          label={t('settings.biometrics')}
          on={biometrics === 'on'}
          onPress={toggleBiometrics}
        />
      )}
      {passcodeSet && (
        <>
          <SettingRow
            chevron
            icon="timer-outline"
            label={t('settings.autoLock')}
            value={delayText(autoLockSeconds)}
            onPress={sheet.opener('autoLock')}
          />
          <SettingRow
            icon="lock-closed-outline"
            label={t('settings.lockNow')}
            onPress={() => container.lock().catch(showFailure)}
          />
        </>
      )}
      <SettingRow
        chevron
        icon="person-circle-outline"
        label={t('password.change')}
        onPress={sheet.opener('password')}
      />
      {sheet.name === 'password' && <PasswordDialog onClose={sheet.close} />}
      {(sheet.name === 'set' || sheet.name === 'change') && (
        <PasscodeDialog
          changing={sheet.name === 'change'}
          onClose={(set) => {
            sheet.close();
            if (set) showToast({ text: t('passcode.saved') });
          }}
        />
      )}
      {sheet.name === 'remove' && <RemovalDialog onClose={sheet.close} />}
      {sheet.name === 'autoLock' && (
        <ChoiceSheet<number>
          title={t('settings.autoLock')}
          choices={autoLockChoices.map((value) => ({ value, label: delayText(value) }))}
          chosen={autoLockSeconds}
          onChoose={(seconds) => container.setAutoLock(seconds).catch(showFailure)}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}

function RemovalDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const container = useContainer();
  const [current, setCurrent] = useState('');
  const { busy, error, submit } = useSubmission();
  const remove = () => current && submit(() => container.removePasscode(current).then(onClose));
  return (
    <Dialog
      title={t('passcode.remove')}
      message={t(Platform.OS === 'web' ? 'passcode.removeInBrowser' : 'passcode.removeOnPhone')}
      confirm={{ label: t('passcode.remove'), kind: 'danger', busy, onPress: remove }}
      onClose={onClose}
    >
      <PasscodeField
        label={t('passcode.current')}
        autoFocus
        value={current}
        error={error && codeText(error)}
        onChangeText={setCurrent}
        onSubmitEditing={remove}
      />
    </Dialog>
  );
}
