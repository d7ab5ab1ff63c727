import { useTranslation } from 'react-i18next';
import type { ManagedRepository } from '../../../contract/repositories';
import { dateTimeText, dotted } from '../../lib/format';
import { codeText } from '../../lib/translation';
import { useAdministration, useAdminValue } from '../../state/administration';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { Facts } from '../../ui/Facts';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Tile } from '../../ui/Tile';
import { Unloaded } from '../sharing/parts';
import { NameDialog } from '../tasks/NameDialog';
import { FolderMembersSheet } from './AssignmentSheets';
import { Question } from './dialogs';
import { useLayers } from './layers';
import { RepositoryForm } from './RepositoryForm';
import { SectionPage } from './SectionPage';

const icons = { cloud: 'cloud-outline', internal: 'lock-closed-outline' } as const;
const pollMs = 10_000;

function KindSheet() {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { addRepository } = useAdministration();
  const title = t('admin.repository.add');
  const cloud = (
    <NameDialog
      title={title}
      confirmLabel={t('folder.create')}
      save={(name) => addRepository({ kind: 'cloud', name })}
      onClose={close}
    />
  );
  return (
    <Sheet title={title} onClose={close}>
      <SheetRow
        icon={icons.cloud}
        label={t('home.repositoryKinds.cloud')}
        onPress={() => show(cloud)}
      />
      <SheetRow
        icon={icons.internal}
        label={dotted(t('home.repositoryKinds.internal'), 'WebDAV, SMB')}
        onPress={() => show(<RepositoryForm />)}
      />
    </Sheet>
  );
}

function RepositorySheet({ repository }: { repository: ManagedRepository }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { changeRepository, removeRepository } = useAdministration();
  const { id, name, kind, rootFolderId, baseUrl, scannedAt } = repository;
  const rename = (
    <NameDialog
      title={t('actions.rename')}
      confirmLabel={t('common.save')}
      initial={name}
      save={(typed) => changeRepository(id, { name: typed })}
      onClose={close}
    />
  );
  const remove = (
    <Question
      title={name}
      message={t(`admin.repository.deleteWarnings.${kind}`)}
      action={t('actions.delete')}
      act={() => removeRepository(id)}
    />
  );
  return (
    <Sheet title={name} onClose={close}>
      {kind === 'internal' && (
        <Facts
          facts={[
            [t('admin.repository.address'), baseUrl],
            [t('admin.repository.scanned'), scannedAt && dateTimeText(scannedAt)],
          ]}
        />
      )}
      <SheetRow
        icon="create-outline"
        label={t(kind === 'cloud' ? 'actions.rename' : 'editing.title')}
        onPress={() => show(kind === 'cloud' ? rename : <RepositoryForm repository={repository} />)}
      />
      <SheetRow
        icon="people-outline"
        label={t('actions.members')}
        onPress={() => show(<FolderMembersSheet folder={{ id: rootFolderId, name }} />)}
      />
      <SheetRow
        destructive
        icon="trash-outline"
        label={t('actions.delete')}
        onPress={() => show(remove)}
      />
    </Sheet>
  );
}

export function RepositoriesSection() {
  const { t } = useTranslation();
  const { show, revision } = useLayers();
  const { value, error, reload } = useAdminValue(
    useAdministration().repositories,
    revision,
    pollMs,
  );

  function row(repository: ManagedRepository) {
    const { id, name, kind, baseUrl, problem } = repository;
    return (
      <ListRow
        key={id}
        chevron
        tile={<Tile icon={icons[kind]} />}
        name={name}
        detail={problem ? codeText(problem) : dotted(t(`home.repositoryKinds.${kind}`), baseUrl)}
        detailTone={problem ? 'failure' : 'secondary'}
        onPress={() => show(<RepositorySheet repository={repository} />)}
      />
    );
  }

  return (
    <SectionPage
      title={t('home.repositories')}
      add={{ label: t('admin.repository.add'), onPress: () => show(<KindSheet />) }}
    >
      {!value && <Unloaded {...{ error, reload }} />}
      {value?.repositories.length === 0 && (
        <EmptyList icon="server-outline" text={t('admin.nothing')} />
      )}
      {value?.repositories[0] && <Card>{value.repositories.map(row)}</Card>}
    </SectionPage>
  );
}
