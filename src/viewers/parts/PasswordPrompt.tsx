import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/Field';
import { StatusPage } from '../../ui/StatusPage';

interface Props {
  /** The last password was refused. */
  wrong?: boolean;
  onSubmit(password: string): void;
}

/** A whole page that asks for a file's own password, which is never stored. */
export function PasswordPrompt({ wrong, onSubmit }: Props) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submit = () => password && onSubmit(password);
  return (
    <StatusPage
      icon="key-outline"
      title={t('viewer.password.title')}
      lines={[t('viewer.password.explanation')]}
      actions={[{ label: t('common.open'), disabled: !password, onPress: submit }]}
    >
      <Field
        testID="viewer-password"
        label={t('viewer.password.label')}
        error={wrong ? t('viewer.password.wrong') : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        returnKeyType="go"
        secureTextEntry
        autoFocus
      />
    </StatusPage>
  );
}
