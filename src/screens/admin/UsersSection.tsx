import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountQuery } from '../../../contract/admin';
import { dotted } from '../../lib/format';
import { useAdministration, useAdminValue } from '../../state/administration';
import { ListRow } from '../../ui/ListRow';
import { Segments } from '../../ui/Segments';
import { Tile } from '../../ui/Tile';
import { useLayers } from './layers';
import { LongList } from './LongList';
import { SectionHeader } from './SectionPage';
import { UserForm, UserSheet } from './UserSheet';

export function UsersSection() {
  const { t } = useTranslation();
  const { show } = useLayers();
  const calls = useAdministration();
  const provider = Boolean(useAdminValue(calls.provider).value?.provider);
  const [only, setOnly] = useState<AccountQuery['only']>();
  return (
    <>
      <SectionHeader
        title={t('admin.sections.users')}
        add={{ label: t('admin.user.add'), onPress: () => show(<UserForm />) }}
      />
      <LongList
        list={calls.users}
        filter={{ only }}
        icon="person-outline"
        row={(user, first) => (
          <ListRow
            chevron
            first={first}
            tile={
              <Tile
                icon="person-outline"
                badge={user.disabled ? { icon: 'ban', tone: 'failure' } : null}
              />
            }
            name={user.displayName}
            detail={dotted(
              user.disabled && t('admin.user.disabled'),
              user.role === 'admin' && t('admin.user.administrator'),
              user.email,
            )}
            onPress={() => show(<UserSheet {...{ user, provider }} />)}
          />
        )}
      >
        <Segments<AccountQuery['only']>
          label={t('filter.title')}
          choices={[
            { value: undefined, label: t('admin.all') },
            { value: 'administrators', label: t('admin.user.administrators') },
            { value: 'disabled', label: t('admin.user.disabled') },
          ]}
          chosen={only}
          onChoose={setOnly}
        />
      </LongList>
    </>
  );
}
