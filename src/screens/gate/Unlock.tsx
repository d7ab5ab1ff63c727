import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { codeText } from '../../lib/translation';
import { haptics } from '../../platform/haptics';
import { useContainer, useStatus } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { Dialog } from '../../ui/Dialog';
import { StatusPage } from '../../ui/StatusPage';
import { Text } from '../../ui/Text';
import { useLeaving } from './leaving';
import { PasscodeField } from './PasscodeField';

/** Runs once, as soon as the app is in front: the system shows no prompt for one that is not. */
function useOnceInFront(task: () => void, wanted: boolean) {
  const done = useRef(false);
  useEffect(() => {
    const run = () => {
      if (done.current || !wanted || AppState.currentState !== 'active') return;
      done.current = true;
      task();
    };
    run();
    const listening = AppState.addEventListener('change', run);
    return () => listening.remove();
  }, [task, wanted]);
}

export function Unlock({ attemptsLeft }: { attemptsLeft: number }) {
  const { t, i18n } = useTranslation();
  const container = useContainer();
  const { biometrics, organisation, signInError } = useStatus();
  const leaving = useLeaving('account');
  const [passcode, setPasscode] = useState('');
  const [forgot, setForgot] = useState(false);
  const { busy, error, submit } = useSubmission();
  const failure = busy ? null : (error ?? signInError);

  const tryBiometrics = useCallback(
    () => void submit(() => container.unlockWithBiometrics(t('unlock.title'))),
    [container, submit, t],
  );
  useOnceInFront(tryBiometrics, biometrics === 'on');

  function tryPasscode() {
    // A stray Enter must not cost an attempt.
    if (passcode === '') return;
    void submit(async () => {
      try {
        await container.unlock(passcode);
      } catch (refusal) {
        haptics.refused();
        setPasscode('');
        throw refusal;
      }
    });
  }

  function signInAgain() {
    setForgot(false);
    void submit(() => container.signIn(i18n.language));
  }

  return (
    <StatusPage
      icon="lock-closed-outline"
      title={t('unlock.title')}
      lines={[organisation?.name]}
      actions={[
        { label: t('unlock.action'), busy, onPress: tryPasscode },
        biometrics === 'on' && {
          label: t('unlock.biometrics'),
          icon: 'finger-print',
          onPress: tryBiometrics,
        },
        { label: t('unlock.forgot'), kind: 'plain', onPress: () => setForgot(true) },
        { label: leaving.label, kind: 'plain', onPress: leaving.ask },
      ]}
    >
      <PasscodeField
        label={t('unlock.passcode')}
        autoFocus={biometrics !== 'on'}
        value={passcode}
        error={failure && failure !== 'cancelled' ? codeText(failure) : null}
        onChangeText={setPasscode}
        onSubmitEditing={tryPasscode}
      />
      <Text variant="caption" tone={attemptsLeft > 3 ? 'secondary' : 'failure'} aria-live="polite">
        {t('unlock.attemptsLeft', { count: attemptsLeft })}
      </Text>
      {forgot && (
        <Dialog
          title={t('unlock.forgot')}
          message={t('unlock.forgotExplanation')}
          confirm={{ label: t('signIn.action'), onPress: signInAgain }}
          onClose={() => setForgot(false)}
        />
      )}
      {leaving.dialog}
    </StatusPage>
  );
}
