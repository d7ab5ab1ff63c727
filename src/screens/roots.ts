import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../contract/model';
import { useOverview } from '../state/workspace';
import type { IconName } from '../ui/Icon';

/** The personal folder goes by a translated name. */
export function useFolderName() {
  const { t } = useTranslation();
  const { homeFolderId } = useOverview().user;
  return useCallback(
    (id: string, name: string) => (id === homeFolderId ? t('home.myFiles') : name),
    [homeFolderId, t],
  );
}

/** The repository that holds the personal folder goes by the same translated name. */
export function useRepositories(): { id: string; name: string }[] {
  const { t } = useTranslation();
  const { roots, repositories, user } = useOverview();
  const personal = roots.find(({ id }) => id === user.homeFolderId)?.repositoryId;
  return repositories.map(({ id, name }) => ({
    id,
    name: id === personal ? t('home.myFiles') : name,
  }));
}

export interface Root {
  folder: Folder;
  name: string;
  detail: string;
  icon: IconName;
}

/** The user's outermost folders, each described by where it lives. */
export function useRoots(): Root[] {
  const { t } = useTranslation();
  const { roots, repositories, user } = useOverview();
  return roots.map((folder) => {
    if (folder.id === user.homeFolderId) {
      return {
        folder,
        name: t('home.myFiles'),
        detail: t('home.personal'),
        icon: 'person-outline',
      };
    }
    const repository = repositories.find(({ id }) => id === folder.repositoryId);
    const kind = repository?.kind ?? 'cloud';
    return {
      folder,
      name: folder.name,
      detail:
        repository && repository.name !== folder.name
          ? repository.name
          : t(`home.repositoryKinds.${kind}`),
      icon: kind === 'cloud' ? 'cloud-outline' : 'lock-closed-outline',
    };
  });
}
