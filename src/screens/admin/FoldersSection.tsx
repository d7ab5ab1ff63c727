import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanyFolder } from '../../../contract/admin';
import { numberText } from '../../lib/format';
import { useAdministration } from '../../state/administration';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { PageHeader } from '../../ui/PageHeader';
import { Tile } from '../../ui/Tile';
import { useBackDismisses } from '../../ui/system-back';
import { usePlace } from '../routes';
import { FolderMembersSheet } from './AssignmentSheets';
import { useLayers } from './layers';
import { LongList } from './LongList';
import { SectionHeader } from './SectionPage';

export function FoldersSection() {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { folders } = useAdministration();
  const [path, setPath] = useState<CompanyFolder[]>([]);
  const parent = path.at(-1);
  const up = () => setPath(path.slice(0, -1));
  useBackDismisses(usePlace().shown && path.length > 0 && up);
  const members = (folder: CompanyFolder) => ({
    icon: 'people-outline' as const,
    label: t('admin.membersOf', { name: folder.name }),
    onPress: () => show(<FolderMembersSheet folder={folder} />),
  });
  return (
    <>
      {parent ? (
        <PageHeader title={parent.name} onBack={up}>
          <IconButton {...members(parent)} />
        </PageHeader>
      ) : (
        <SectionHeader title={t('admin.sections.folders')} />
      )}
      <LongList
        key={parent?.id}
        list={folders}
        filter={{ parentId: parent?.id }}
        icon="folder-outline"
        row={(folder, first) => (
          <ListRow
            first={first}
            tile={<Tile icon="folder-outline" />}
            name={folder.name}
            detail={t('admin.memberCount', { total: numberText(folder.memberCount) })}
            trailing={<IconButton shape="bare" tone="accent" {...members(folder)} />}
            onPress={() => setPath([...path, folder])}
          />
        )}
      >
        {parent && <Banner icon="people-outline" text={t('sharing.membersExplanation')} />}
      </LongList>
    </>
  );
}
