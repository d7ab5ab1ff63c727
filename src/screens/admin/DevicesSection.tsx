import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceQuery } from '../../../contract/admin';
import type { ListedDevice, PlatformName } from '../../../contract/devices';
import { dateText, dotted } from '../../lib/format';
import { useAdministration } from '../../state/administration';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Segments } from '../../ui/Segments';
import { Tile, type Badge } from '../../ui/Tile';
import { complianceText, DeviceSheet, modelOf } from './DeviceSheet';
import { useLayers } from './layers';
import { LongList } from './LongList';
import { SectionHeader } from './SectionPage';

const icons: Record<PlatformName, IconName> = {
  ios: 'phone-portrait-outline',
  android: 'phone-portrait-outline',
  web: 'laptop-outline',
  script: 'terminal-outline',
};

const badges: Record<ListedDevice['compliance'], Badge> = {
  compliant: { icon: 'checkmark', tone: 'accent' },
  noncompliant: { icon: 'ban', tone: 'failure' },
  unknown: { icon: 'help', tone: 'secondary' },
};

function DeviceRow({ device, first }: { device: ListedDevice; first: boolean }) {
  const { t } = useTranslation();
  const { show } = useLayers();
  const { compliance, lastReportAt, wipeRequestedAt, wipeConfirmedAt } = device;
  const wiped = wipeRequestedAt !== null && wipeRequestedAt > (lastReportAt ?? '');
  const wipeText = t(wipeConfirmedAt ? 'admin.device.wipeConfirmed' : 'admin.device.wipeRequested');
  return (
    <ListRow
      chevron
      first={first}
      tile={<Tile icon={icons[device.platform]} badge={wiped ? null : badges[compliance]} />}
      name={device.email}
      detail={dotted(
        wiped ? wipeText : complianceText(device),
        lastReportAt && dateText(lastReportAt),
        modelOf(device),
      )}
      detailTone={compliance === 'noncompliant' ? 'failure' : 'secondary'}
      onPress={() => show(<DeviceSheet device={device} />)}
    />
  );
}

export function DevicesSection() {
  const { t } = useTranslation();
  const { devices } = useAdministration();
  const [only, setOnly] = useState<DeviceQuery['only']>();
  return (
    <>
      <SectionHeader title={t('settings.devices')} />
      <LongList
        list={devices}
        filter={{ only }}
        icon="phone-portrait-outline"
        row={(device, first) => <DeviceRow {...{ device, first }} />}
      >
        <Segments<DeviceQuery['only']>
          label={t('filter.title')}
          choices={[
            { value: undefined, label: t('admin.all') },
            { value: 'compliant', label: t('admin.device.states.compliant') },
            { value: 'noncompliant', label: t('admin.device.states.noncompliant') },
          ]}
          chosen={only}
          onChoose={setOnly}
        />
      </LongList>
    </>
  );
}
