import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanName, extensionOf } from '../../../contract/names';
import { codeText } from '../../lib/translation';
import { useSubmission } from '../../state/loading';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';

interface Props {
  title: string;
  confirmLabel: string;
  initial?: string;
  /** Leaves the extension out of the first selection, so that typing keeps it. */
  file?: boolean;
  save(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({ title, confirmLabel, initial = '', file, save, onClose }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(initial);
  const end = file && extensionOf(initial) ? initial.lastIndexOf('.') : initial.length;
  const [selection, setSelection] = useState<{ start: number; end: number } | undefined>({
    start: 0,
    end,
  });
  const { busy, error, submit } = useSubmission();

  const confirm = () =>
    submit(async () => {
      if (initial === '' || name !== initial) await save(cleanName(name));
      onClose();
    });

  return (
    <Dialog
      title={title}
      confirm={{ label: confirmLabel, busy, onPress: confirm }}
      onClose={onClose}
    >
      <Field
        label={t('facts.name')}
        autoFocus
        enterKeyHint="done"
        value={name}
        selection={selection}
        error={error && codeText(error)}
        onChangeText={(typed) => {
          setSelection(undefined);
          setName(typed);
        }}
        // Once it has taken effect, the cursor is the user's again.
        onSelectionChange={({ nativeEvent: { selection: now } }) => {
          if (now.start === 0 && now.end === end) setSelection(undefined);
        }}
        onPressIn={() => setSelection(undefined)}
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}
