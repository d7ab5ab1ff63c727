import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { codeText } from '../../lib/translation';
import { useContainer } from '../../state/container';
import { useSubmission } from '../../state/loading';
import { passcodeDemands } from '../../state/passcode';
import { Dialog } from '../../ui/Dialog';
import { StatusPage } from '../../ui/StatusPage';
import { useLeaving } from './leaving';
import { PasscodeField } from './PasscodeField';

function usePasscodeForm({ changing, onDone }: { changing?: boolean; onDone?(): void }) {
  const { t } = useTranslation();
  const container = useContainer();
  const [current, setCurrent] = useState('');
  const [passcode, setPasscode] = useState('');
  const [repeated, setRepeated] = useState('');
  const [fault, setFault] = useState<'noCurrent' | 'short' | 'mismatch' | null>(null);
  const passcodeField = useRef<TextInput>(null);
  const repeatField = useRef<TextInput>(null);
  const { busy, error, submit } = useSubmission();
  const { digitsOnly, minLength } = passcodeDemands;
  const rule = digitsOnly
    ? t('passcode.ruleDigits', { minLength })
    : t('passcode.ruleCharacters', { minLength });

  function save() {
    if (changing && current === '') return setFault('noCurrent');
    if (passcode.length < minLength) return setFault('short');
    if (passcode !== repeated) return setFault('mismatch');
    setFault(null);
    void submit(() => container.setPasscode(passcode, changing ? current : undefined).then(onDone));
  }

  const refusal = fault ? null : error;
  const aboutCurrent = fault === 'noCurrent' || refusal === 'passcode_wrong';
  const weak = fault === 'short' || refusal === 'passcode_too_weak';
  const otherProblem = refusal && !aboutCurrent && !weak ? codeText(refusal) : null;
  const fields = (
    <>
      {changing && (
        <PasscodeField
          label={t('passcode.current')}
          autoFocus
          value={current}
          error={aboutCurrent ? codeText('passcode_wrong') : null}
          onChangeText={setCurrent}
          onSubmitEditing={() => passcodeField.current?.focus()}
        />
      )}
      <PasscodeField
        ref={passcodeField}
        label={t('passcode.new')}
        hint={rule}
        autoFocus={!changing}
        value={passcode}
        error={weak ? rule : null}
        onChangeText={setPasscode}
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <PasscodeField
        ref={repeatField}
        label={t('passcode.repeat')}
        value={repeated}
        error={fault === 'mismatch' ? t('passcode.mismatch') : otherProblem}
        onChangeText={setRepeated}
        onSubmitEditing={save}
      />
    </>
  );
  return { fields, confirm: { label: t('passcode.set'), busy, onPress: save } };
}

export function SetPasscode() {
  const { t } = useTranslation();
  const { fields, confirm } = usePasscodeForm({});
  const leaving = useLeaving('account');
  return (
    <StatusPage
      icon="key-outline"
      title={t('passcode.title')}
      lines={[t('passcode.explanation')]}
      actions={[confirm, { label: leaving.label, kind: 'plain', onPress: leaving.ask }]}
    >
      {fields}
      {leaving.dialog}
    </StatusPage>
  );
}

interface DialogProps {
  changing?: boolean;
  message?: string;
  onClose(set: boolean): void;
}

export function PasscodeDialog({ changing, message, onClose }: DialogProps) {
  const { t } = useTranslation();
  const { fields, confirm } = usePasscodeForm({ changing, onDone: () => onClose(true) });
  return (
    <Dialog
      title={t(changing ? 'passcode.change' : 'passcode.title')}
      message={message}
      confirm={confirm}
      onClose={() => onClose(false)}
    >
      {fields}
    </Dialog>
  );
}
