import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { codeText } from '../../lib/translation';
import { useIsAdministrator } from '../../state/administration';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import type { IconName } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { SettingRow } from '../../ui/SettingRow';
import { usePalette, useWide } from '../../ui/theme';
import { Page, useBottomClearance } from '../Page';
import { adminSections, useGo, type AdminSection } from '../routes';
import { DevicesSection } from './DevicesSection';
import { FoldersSection } from './FoldersSection';
import { GatewaysSection } from './GatewaysSection';
import { GroupsSection } from './GroupsSection';
import { LayerHost } from './layers';
import { ManagementSection } from './ManagementSection';
import { PolicySection } from './PolicySection';
import { ProviderSection } from './ProviderSection';
import { RecordSection } from './RecordSection';
import { RepositoriesSection } from './RepositoriesSection';
import { UsersSection } from './UsersSection';

const sections: Record<AdminSection, [title: ParseKeys, icon: IconName, page: ComponentType]> = {
  policy: ['admin.sections.policy', 'shield-outline', PolicySection],
  devices: ['settings.devices', 'phone-portrait-outline', DevicesSection],
  enrolment: ['admin.sections.management', 'ribbon-outline', ManagementSection],
  users: ['admin.sections.users', 'person-outline', UsersSection],
  groups: ['admin.sections.groups', 'people-outline', GroupsSection],
  provider: ['admin.sections.provider', 'log-in-outline', ProviderSection],
  repositories: ['home.repositories', 'server-outline', RepositoriesSection],
  folders: ['admin.sections.folders', 'folder-outline', FoldersSection],
  gateways: ['admin.sections.gateways', 'git-network-outline', GatewaysSection],
  record: ['admin.sections.record', 'reader-outline', RecordSection],
};

/** With `current` it stands beside that section. */
function Menu({ current }: { current?: AdminSection }) {
  const { t } = useTranslation();
  const go = useGo();
  const marked = { backgroundColor: usePalette().accentTint };
  function row(section: AdminSection) {
    const [title, icon] = sections[section];
    return (
      <View
        key={section}
        aria-current={section === current && 'page'}
        style={section === current && marked}
      >
        <SettingRow
          chevron={!current}
          icon={icon}
          label={t(title)}
          onPress={() => go.toAdmin(section)}
        />
      </View>
    );
  }
  return (
    <>
      <PageHeader title={t('admin.title')} onBack={current ? undefined : go.back} />
      <ScrollView contentContainerStyle={{ paddingBottom: useBottomClearance() }}>
        {adminSections.map((card) => (
          <Card key={card[0]}>{card.map(row)}</Card>
        ))}
      </ScrollView>
    </>
  );
}

/** A menu that leads to each section. On a wide screen the two stand side by side. */
export default function AdminPolicy({ section }: { section?: AdminSection }) {
  const { t } = useTranslation();
  const go = useGo();
  const wide = useWide();
  if (!useIsAdministrator()) {
    return (
      <Page maxWidth={720}>
        <PageHeader title={t('admin.title')} onBack={go.back} />
        <EmptyList icon="lock-closed-outline" text={codeText('forbidden')} />
      </Page>
    );
  }
  const current = section ?? (wide ? 'policy' : undefined);
  const Section = current ? sections[current][2] : Menu;
  return (
    <Page maxWidth={wide ? 1080 : 720}>
      <View style={styles.columns}>
        {wide && (
          <View style={styles.menu}>
            <Menu current={current} />
          </View>
        )}
        <View style={styles.section}>
          <LayerHost key={current}>
            <Section />
          </LayerHost>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  menu: { width: 310 },
  section: { flex: 1 },
});
