import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Colleague } from '../../../contract/collaboration';
import type { Permission } from '../../../contract/model';
import { useCollaboration } from '../../state/collaboration';
import { useSubmission } from '../../state/loading';
import { ChipGroup } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { ColleaguePicker } from './ColleaguePicker';
import { Submit } from './parts';

const permissions = ['view', 'edit', 'owner'] as const;

export interface Grant {
  to: Colleague[];
  permission: Permission;
}

export const noGrant: Grant = { to: [], permission: 'view' };

interface Props {
  folderId: string;
  initial: Grant;
  /** Administrators may assign a folder to themselves. */
  withMe?: boolean;
  onClose(): void;
}

export function GrantForm(props: Props) {
  const { t } = useTranslation();
  const { setMember } = useCollaboration();
  const [to, setTo] = useState(props.initial.to);
  const [permission, setPermission] = useState(props.initial.permission);
  const { submit, ...progress } = useSubmission();

  async function grantAll() {
    for (const { id } of to) await setMember(props.folderId, id, permission);
    props.onClose();
  }

  const footer = (
    <Submit
      {...progress}
      label={t('common.save')}
      disabled={to.length === 0}
      onPress={() => submit(grantAll)}
    />
  );
  return (
    <Sheet title={t('actions.members')} footer={footer} onClose={props.onClose}>
      <ColleaguePicker
        among={{ with: props.withMe ? 'me' : undefined }}
        chosen={to}
        onChange={setTo}
      />
      <ChipGroup
        label={t('sharing.permission')}
        choices={permissions.map((value) => ({ value, label: t(`facts.grants.${value}`) }))}
        chosen={permission}
        onChoose={setPermission}
      />
    </Sheet>
  );
}
