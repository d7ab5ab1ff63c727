import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../../contract/admin';
import type { Colleague } from '../../../contract/collaboration';
import { numberText } from '../../lib/format';
import { useAdministration } from '../../state/administration';
import { useSubmission } from '../../state/loading';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Tile } from '../../ui/Tile';
import { ColleaguePicker } from '../sharing/ColleaguePicker';
import { Submit } from '../sharing/parts';
import { NameDialog } from '../tasks/NameDialog';
import { AssignedFoldersSheet } from './AssignmentSheets';
import { Question } from './dialogs';
import { useLayers } from './layers';
import { LongList } from './LongList';
import { MembershipSheet } from './MembershipSheet';
import { SectionHeader } from './SectionPage';

function NewMembersSheet({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { setGroupMember } = useAdministration();
  const [chosen, setChosen] = useState<Colleague[]>([]);
  const { submit, ...progress } = useSubmission();
  const back = () => show(<GroupMembersSheet group={group} />);

  async function addAll() {
    for (const { id } of chosen) await setGroupMember(group.id, id, true);
    back();
  }

  const footer = (
    <Submit
      {...progress}
      label={t('common.save')}
      disabled={chosen.length === 0}
      onPress={() => submit(addAll)}
    />
  );
  return (
    <Sheet title={t('sharing.add')} footer={footer} onClose={back}>
      <ColleaguePicker
        label={t('admin.sections.users')}
        among={{ only: 'users', with: 'me' }}
        chosen={chosen}
        onChange={setChosen}
      />
    </Sheet>
  );
}

function GroupMembersSheet({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { users, setGroupMember } = useAdministration();
  return (
    <MembershipSheet
      title={t('admin.membersOf', { name: group.name })}
      icon="person-outline"
      list={users}
      filter={{ groupId: group.id }}
      describe={({ displayName, email }) => ({ name: displayName, detail: email })}
      remove={({ id }) => setGroupMember(group.id, id, false)}
      adding={<NewMembersSheet group={group} />}
    />
  );
}

function GroupSheet({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { renameGroup, removeGroup } = useAdministration();
  const rename = (
    <NameDialog
      title={t('actions.rename')}
      confirmLabel={t('common.save')}
      initial={group.name}
      save={(name) => renameGroup(group.id, name)}
      onClose={close}
    />
  );
  const remove = (
    <Question
      title={group.name}
      message={t('admin.group.deleteWarning')}
      action={t('actions.delete')}
      act={() => removeGroup(group.id)}
    />
  );
  return (
    <Sheet title={group.name} onClose={close}>
      <SheetRow
        icon="people-outline"
        label={t('actions.members')}
        onPress={() => show(<GroupMembersSheet group={group} />)}
      />
      <SheetRow
        icon="folder-outline"
        label={t('admin.assignedFolders')}
        onPress={() => show(<AssignedFoldersSheet principalId={group.id} />)}
      />
      <SheetRow icon="create-outline" label={t('actions.rename')} onPress={() => show(rename)} />
      <SheetRow
        destructive
        icon="trash-outline"
        label={t('actions.delete')}
        onPress={() => show(remove)}
      />
    </Sheet>
  );
}

export function GroupsSection() {
  const { t } = useTranslation();
  const { show, close } = useLayers();
  const { groups, addGroup } = useAdministration();
  const label = t('admin.group.add');
  const adding = (
    <NameDialog title={label} confirmLabel={t('folder.create')} save={addGroup} onClose={close} />
  );
  return (
    <>
      <SectionHeader
        title={t('admin.sections.groups')}
        add={{ label, onPress: () => show(adding) }}
      />
      <LongList
        list={groups}
        icon="people-outline"
        advice={t('admin.group.advice')}
        row={(group, first) => (
          <ListRow
            chevron
            first={first}
            tile={<Tile icon="people-outline" />}
            name={group.name}
            detail={t('admin.memberCount', { total: numberText(group.memberCount) })}
            onPress={() => show(<GroupSheet group={group} />)}
          />
        )}
      />
    </>
  );
}
