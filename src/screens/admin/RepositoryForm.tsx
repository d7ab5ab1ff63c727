import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConnectionTest, ManagedRepository } from '../../../contract/repositories';
import { numberText } from '../../lib/format';
import { errorText } from '../../lib/translation';
import { useAdministration } from '../../state/administration';
import { useSubmission } from '../../state/loading';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { FormDialog } from '../forms/FormDialog';
import { Cause, nameCodes } from './dialogs';
import { useLayers } from './layers';

type Outcome = { itemCount: number } | { failure: Error };

/** The backend's own words mostly say the same again, so they wait to be asked for. */
function Failure({ failure }: { failure: Error }) {
  const { t } = useTranslation();
  const [detailed, setDetailed] = useState(false);
  return (
    <>
      <Problem text={errorText(failure)} />
      <Button
        kind="plain"
        label={t('actions.details')}
        aria-expanded={detailed}
        onPress={() => setDetailed(!detailed)}
      />
      {detailed && <Cause text={failure.message} />}
    </>
  );
}

/** Its outcome is shown only for as long as the form holds what was tested. */
function ConnectionCheck({ connection }: { connection: ConnectionTest }) {
  const { t } = useTranslation();
  const { testConnection } = useAdministration();
  const { busy, submit } = useSubmission();
  const [last, setLast] = useState<{ tested: string; outcome: Outcome }>();
  const tested = JSON.stringify(connection);
  const outcome = !busy && last?.tested === tested ? last.outcome : undefined;
  async function test() {
    const answer = await testConnection(connection).catch((failure: Error) => ({ failure }));
    setLast({ tested, outcome: answer });
  }
  return (
    <>
      <Button
        kind="outline"
        icon="pulse-outline"
        label={t('admin.repository.test')}
        busy={busy}
        onPress={() => submit(test)}
      />
      {outcome && 'itemCount' in outcome && (
        <Text role="alert" variant="caption" tone="accent">
          {t('admin.repository.tested', { total: numberText(outcome.itemCount) })}
        </Text>
      )}
      {outcome && 'failure' in outcome && <Failure failure={outcome.failure} />}
    </>
  );
}

/** Adds an internal repository, or changes the one given. */
export function RepositoryForm({ repository }: { repository?: ManagedRepository }) {
  const { t } = useTranslation();
  const { close } = useLayers();
  const { addRepository, changeRepository } = useAdministration();
  const initial = {
    name: repository?.name ?? '',
    baseUrl: repository?.baseUrl ?? '',
    username: repository?.username ?? '',
    password: '',
    needsVpn: repository?.needsVpn ?? false,
  };
  const connectionOf = ({ name: _name, password, ...rest }: typeof initial) => {
    const kept = repository?.hasPassword && password === '' && rest.username !== '';
    return { ...rest, password: kept ? undefined : password };
  };
  function save(values: typeof initial, edited: Partial<typeof initial>) {
    // With no user name there is no password to keep.
    const patch = edited.username === '' ? { ...edited, password: values.password } : edited;
    const saving = repository
      ? changeRepository(repository.id, patch)
      : addRepository({ kind: 'internal', ...values });
    return saving.then(close);
  }

  return (
    <FormDialog
      title={repository?.name ?? t('admin.repository.add')}
      initial={initial}
      inputs={[
        { name: 'name', label: t('facts.name'), required: true, codes: nameCodes },
        {
          name: 'baseUrl',
          kind: 'url',
          label: t('admin.repository.address'),
          hint: 'https://files.example.com/dav\nsmb://files.example.com/share',
          required: true,
          codes: ['repository_address_invalid'],
        },
        { name: 'username', label: t('admin.repository.username') },
        {
          name: 'password',
          kind: 'secret',
          label: t('password.label'),
          hint: repository?.hasPassword ? t('admin.secretKept') : undefined,
          codes: ['repository_password_needed'],
        },
        { name: 'needsVpn', label: t('admin.repository.needsVpn') },
      ]}
      save={save}
      onClose={close}
    >
      {(values) => (
        <ConnectionCheck connection={{ ...connectionOf(values), repositoryId: repository?.id }} />
      )}
    </FormDialog>
  );
}
