import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../contract/model';
import { useCollaboration, useMembers } from '../../state/collaboration';
import { useSubmission } from '../../state/loading';
import { useWorkspace } from '../../state/workspace';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { EntryHeading } from '../tasks/EntryHeading';
import { GrantForm, noGrant, type Grant } from './GrantForm';
import { ListSheet } from './ListSheet';
import { ColleagueRow, Submit, Unloaded } from './parts';

export default function MembersSheet({ folder, onClose }: { folder: Folder; onClose(): void }) {
  const { t } = useTranslation();
  const me = useWorkspace().user().id;
  const { setMember } = useCollaboration();
  const { value, error, reload } = useMembers(folder.id);
  const [grant, setGrant] = useState<Grant | null>(null);
  const removing = useSubmission();

  function backToList() {
    setGrant(null);
    reload();
  }
  if (grant) return <GrantForm folderId={folder.id} initial={grant} onClose={backToList} />;

  const footer = (
    <Submit
      error={removing.error}
      icon="person-add-outline"
      label={t('sharing.add')}
      onPress={() => setGrant(noGrant)}
    />
  );
  return (
    <ListSheet
      title={t('actions.members')}
      header={<EntryHeading entry={folder} />}
      rows={value?.members.map((member) => ({ ...member, id: member.colleague.id }))}
      row={({ colleague, permission }) => (
        <ColleagueRow
          colleague={colleague}
          detail={t(`facts.grants.${permission}`)}
          // Owners leave their own grant alone, so that a folder keeps an owner.
          {...(colleague.id !== me && {
            onPress: () => setGrant({ to: [colleague], permission }),
            trailing: (
              <IconButton
                icon="remove-circle-outline"
                shape="bare"
                tone="failure"
                label={t('sharing.remove', { name: colleague.name })}
                onPress={() =>
                  removing.submit(() => setMember(folder.id, colleague.id, null).then(reload))
                }
              />
            ),
          })}
        />
      )}
      {...{ footer, onClose }}
    >
      <Banner icon="people-outline" text={t('sharing.membersExplanation')} />
      {!value && <Unloaded {...{ error, reload }} />}
    </ListSheet>
  );
}
