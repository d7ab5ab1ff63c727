import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import type { ErrorCode } from '../../../contract/errors';
import { codeText } from '../../lib/translation';
import { useSubmission } from '../../state/loading';
import { browserOnly } from '../../ui/browser-only';
import { Dialog } from '../../ui/Dialog';
import { Field, Problem } from '../../ui/Field';
import { SettingRow } from '../../ui/SettingRow';
import { metrics } from '../../ui/theme';

const kinds = {
  text: {},
  email: { inputMode: 'email' },
  url: { inputMode: 'url' },
  number: { inputMode: 'numeric', selectTextOnFocus: true },
  // Browsers ignore "off" on a password, and would fill in the one that the user signs in with.
  secret: { secureTextEntry: true, ...browserOnly({ autoComplete: 'new-password' }) },
} satisfies Record<string, TextInputProps>;

type FormValues = Record<string, string | boolean>;

/** A field, or a switch if its value is a boolean. */
export interface Input<Values> {
  name: keyof Values & string;
  label: string;
  hint?: string;
  kind?: keyof typeof kinds;
  maxLength?: number;
  required?: boolean;
  /** Gives what is wrong with the value, if anything. */
  check?(values: Values): string | false;
  /** The failures of a save that are shown beside this field. */
  codes?: readonly ErrorCode[];
}

interface Props<Values> {
  title: string;
  message?: string;
  confirmLabel?: string;
  danger?: boolean;
  initial: Values;
  inputs: Input<Values>[];
  /**
   * Sending only what was `edited` keeps a colleague's change to another field. Closing the dialog
   * is left to it, since another may follow.
   */
  save(values: Values, edited: Partial<Values>): Promise<unknown>;
  onClose(): void;
  children?(values: Values): ReactNode;
}

/** Stays open, with all that was typed, until a save succeeds. */
export function FormDialog<Values extends FormValues>(props: Props<Values>) {
  const { title, message, confirmLabel, danger, initial, inputs, save, onClose, children } = props;
  const { t } = useTranslation();
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const { busy, error, submit } = useSubmission();
  const set = (name: string, value: string | boolean) =>
    setValues((before) => ({ ...before, [name]: value }));

  const faultOf = ({ name, required, check }: Input<Values>) =>
    required && String(values[name]).trim() === '' ? t('forms.required') : check?.(values);
  const blamed = error && inputs.find(({ codes }) => codes?.includes(error));

  function confirm() {
    setTried(true);
    if (inputs.some(faultOf)) return;
    const edited = Object.entries(values).filter(([name, value]) => value !== initial[name]);
    void submit(() => save(values, Object.fromEntries(edited) as Partial<Values>));
  }

  function control(input: Input<Values>, index: number) {
    const { name, label, hint, kind = 'text', maxLength } = input;
    const value = values[name];
    if (typeof value === 'boolean') {
      return (
        <View key={name} style={styles.flush}>
          <SettingRow {...{ label, hint }} on={value} onPress={() => set(name, !value)} />
        </View>
      );
    }
    return (
      <Field
        key={name}
        {...{ label, hint, value, maxLength, ...kinds[kind] }}
        autoFocus={index === 0}
        error={(tried && faultOf(input)) || (error && input === blamed ? codeText(error) : null)}
        onChangeText={(typed) => set(name, typed)}
        onSubmitEditing={confirm}
      />
    );
  }

  return (
    <Dialog
      {...{ title, message, onClose }}
      confirm={{
        label: confirmLabel ?? t('common.save'),
        kind: danger ? 'danger' : 'primary',
        busy,
        onPress: confirm,
      }}
    >
      {inputs.map(control)}
      {error && !blamed && <Problem text={codeText(error)} />}
      {children?.(values)}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -metrics.gutter, marginBottom: -8 },
});
