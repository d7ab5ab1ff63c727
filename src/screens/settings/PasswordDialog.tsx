import { useTranslation } from 'react-i18next';
import { passwordLength } from '../../../contract/admin-rules';
import { useAdministration } from '../../state/administration';
import { showToast } from '../../ui/toasts';
import { FormDialog } from '../forms/FormDialog';

const secret = { kind: 'secret', required: true, maxLength: passwordLength.max } as const;

export function PasswordDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { changePassword } = useAdministration();
  const rule = t('passcode.ruleCharacters', { minLength: passwordLength.min });
  return (
    <FormDialog
      title={t('password.change')}
      message={t('password.explanation')}
      initial={{ current: '', password: '', repeated: '' }}
      inputs={[
        { ...secret, name: 'current', label: t('password.current'), codes: ['password_wrong'] },
        {
          ...secret,
          name: 'password',
          label: t('password.new'),
          hint: rule,
          check: ({ password }) => password.length < passwordLength.min && rule,
        },
        {
          ...secret,
          name: 'repeated',
          label: t('password.repeat'),
          check: ({ password, repeated }) => password !== repeated && t('password.mismatch'),
        },
      ]}
      save={async ({ current, password }) => {
        await changePassword({ current, password });
        onClose();
        showToast({ text: t('password.changed') });
      }}
      onClose={onClose}
    />
  );
}
