import { useTranslation } from 'react-i18next';
import type { CompanyFolder } from '../../../contract/admin';
import { dotted } from '../../lib/format';
import { useAdministration } from '../../state/administration';
import { useCollaboration } from '../../state/collaboration';
import { GrantForm, noGrant, type Grant } from '../sharing/GrantForm';
import { useLayers } from './layers';
import { MembershipSheet } from './MembershipSheet';

/** The users and groups that a company folder is assigned to. */
export function FolderMembersSheet({ folder }: { folder: Pick<CompanyFolder, 'id' | 'name'> }) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { assignments } = useAdministration();
  const { setMember } = useCollaboration();
  const form = (initial: Grant) => (
    <GrantForm
      withMe
      folderId={folder.id}
      initial={initial}
      onClose={() => show(<FolderMembersSheet folder={folder} />)}
    />
  );
  return (
    <MembershipSheet
      title={t('admin.membersOf', { name: folder.name })}
      icon="people-outline"
      list={assignments}
      filter={{ folderId: folder.id }}
      describe={({ colleague, permission }) => ({
        name: colleague.name,
        detail: dotted(t(`facts.grants.${permission}`), colleague.email ?? t('sharing.group')),
        icon: colleague.email ? 'person-outline' : 'people-outline',
        onPress: () => show(form({ to: [colleague], permission })),
      })}
      remove={({ colleague }) => setMember(folder.id, colleague.id, null)}
      adding={form(noGrant)}
    />
  );
}

/** The company folders that are assigned to a user or a group. */
export function AssignedFoldersSheet({ principalId }: { principalId: string }) {
  const { t } = useTranslation();
  const { assignments } = useAdministration();
  const { setMember } = useCollaboration();
  return (
    <MembershipSheet
      title={t('admin.assignedFolders')}
      icon="folder-outline"
      advice={t('admin.assignAdvice')}
      list={assignments}
      filter={{ principalId }}
      describe={({ folderPath, permission }) => ({
        name: folderPath.at(-1) ?? '',
        detail: dotted(t(`facts.grants.${permission}`), folderPath.slice(0, -1).join(' / ')),
      })}
      remove={({ folderId }) => setMember(folderId, principalId, null)}
    />
  );
}
