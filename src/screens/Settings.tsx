import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '../ui/Card';
import { PageHeader } from '../ui/PageHeader';
import { SettingRow } from '../ui/SettingRow';
import { useLeaving } from './gate/leaving';
import { Page, useBottomClearance } from './Page';
import { usePlace } from './routes';
import { DeviceCard } from './settings/DeviceCard';
import { DisplayCard } from './settings/DisplayCard';
import { LockCard } from './settings/LockCard';
import { ProfileCard } from './settings/ProfileCard';
import { StorageCard } from './settings/StorageCard';

export function Settings() {
  const { t } = useTranslation();
  const leaving = useLeaving('account');
  const { shown } = usePlace();
  return (
    <Page maxWidth={720}>
      <PageHeader title={t('settings.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: useBottomClearance() }}
      >
        <ProfileCard />
        <DisplayCard />
        <LockCard />
        <StorageCard />
        <DeviceCard />
        <Card>
          <SettingRow
            destructive
            icon="log-out-outline"
            label={leaving.label}
            onPress={leaving.ask}
          />
        </Card>
      </ScrollView>
      {shown && leaving.dialog}
    </Page>
  );
}
