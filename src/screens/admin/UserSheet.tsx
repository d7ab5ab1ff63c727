import { useTranslation } from 'react-i18next';
import type { Account } from '../../../contract/admin';
import { maxDisplayNameLength, maxEmailLength } from '../../../contract/admin-rules';
import { useAdministration } from '../../state/administration';
import { useOverview } from '../../state/workspace';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Text } from '../../ui/Text';
import { FormDialog } from '../forms/FormDialog';
import { AssignedFoldersSheet } from './AssignmentSheets';
import { Question, SecretDialog } from './dialogs';
import { useLayers } from './layers';
import { MembershipSheet } from './MembershipSheet';

function PasswordShown({ email, password }: { email: string; password: string }) {
  const { t } = useTranslation();
  return (
    <SecretDialog title={email} label={t('password.label')} secret={password}>
      <Text variant="caption" tone="secondary">
        {t('admin.user.passwordAdvice')}
      </Text>
    </SecretDialog>
  );
}

function withRole<Values extends { administrator?: boolean }>({ administrator, ...named }: Values) {
  const role: Account['role'] = administrator ? 'admin' : 'member';
  return { ...named, role: administrator === undefined ? undefined : role };
}

/** Adds a user, or changes the one given. */
export function UserForm({ user }: { user?: Account }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { addUser, changeUser } = useAdministration();
  const { email = '', displayName = '', role } = user ?? {};
  return (
    <FormDialog
      title={user ? t('editing.title') : t('admin.user.add')}
      initial={{ email, displayName, administrator: role === 'admin' }}
      inputs={[
        {
          name: 'email',
          kind: 'email',
          label: t('admin.user.email'),
          required: true,
          maxLength: maxEmailLength,
          codes: ['email_invalid', 'already_exists'],
        },
        { name: 'displayName', label: t('facts.name'), maxLength: maxDisplayNameLength },
        { name: 'administrator', label: t('admin.user.administrator') },
      ]}
      save={async (values, edited) => {
        if (user) return changeUser(user.id, withRole(edited)).then(close);
        const added = await addUser(withRole(values));
        show(<PasswordShown email={added.email} password={added.password} />);
      }}
      onClose={close}
    />
  );
}

export function UserSheet({ user, provider }: { user: Account; provider: boolean }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const calls = useAdministration();
  const isMe = useOverview().user.id === user.id;
  const { id, email, disabled } = user;

  const groups = (
    <MembershipSheet
      title={t('admin.sections.groups')}
      icon="people-outline"
      list={calls.groups}
      filter={{ userId: id }}
      describe={({ name }) => ({ name })}
      remove={(group) => calls.setGroupMember(group.id, id, false)}
    />
  );
  const reset = (
    <Question
      title={email}
      message={t('admin.user.resetWarning')}
      action={t('admin.user.reset')}
      act={() => calls.resetPassword(id)}
      followUp={({ password }) => <PasswordShown {...{ email, password }} />}
    />
  );
  const unlink = (
    <Question
      harmless
      title={email}
      message={t('admin.user.unlinkWarning')}
      action={t('admin.user.unlink')}
      act={() => calls.unlinkUser(id)}
    />
  );
  const switchLabel = t(disabled ? 'admin.user.enable' : 'admin.user.disable');
  const switchOver = (
    <Question
      harmless={disabled}
      title={email}
      message={t(disabled ? 'admin.user.enableWarning' : 'admin.user.disableWarning')}
      action={switchLabel}
      act={() => calls.changeUser(id, { disabled: !disabled })}
    />
  );

  return (
    <Sheet title={user.displayName} onClose={close}>
      <SheetRow
        icon="create-outline"
        label={t('editing.title')}
        onPress={() => show(<UserForm user={user} />)}
      />
      <SheetRow
        icon="people-outline"
        label={t('admin.sections.groups')}
        onPress={() => show(groups)}
      />
      <SheetRow
        icon="folder-outline"
        label={t('admin.assignedFolders')}
        onPress={() => show(<AssignedFoldersSheet principalId={id} />)}
      />
      <SheetRow icon="key-outline" label={t('admin.user.reset')} onPress={() => show(reset)} />
      {provider && (
        <SheetRow
          icon="unlink-outline"
          label={t('admin.user.unlink')}
          onPress={() => show(unlink)}
        />
      )}
      {!isMe && (
        <SheetRow
          destructive={!disabled}
          icon={disabled ? 'checkmark-circle-outline' : 'ban-outline'}
          label={switchLabel}
          onPress={() => show(switchOver)}
        />
      )}
    </Sheet>
  );
}
