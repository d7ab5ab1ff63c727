import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useRoots } from '../screens/roots';
import { useIsAdministrator } from '../state/administration';
import { useRootOf } from '../state/folder';
import { browserOnly } from '../ui/browser-only';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, metrics } from '../ui/theme';
import { Touch } from '../ui/Touch';
import { idOf, isAdminPage, placeOf } from './addresses';
import { TabIcon } from './TabIcon';
import { useTabs } from './tabs';

export function SideBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = props.insets;
  const { page } = placeOf(props.state);
  const inAdmin = isAdminPage(page);
  const folderId = inAdmin ? undefined : idOf(page);
  const administrator = useIsAdministrator();
  const rootId = useRootOf(folderId);
  const tabs = useTabs(props, true);
  const roots = useRoots();
  const notch = Math.max(left, right);
  const width = notch + (useWindowDimensions().width < 1200 ? 196 : 248);
  const open = (id: string) =>
    props.navigation.navigate('HomeTab', { screen: 'Folder', params: { id }, pop: true });

  return (
    <View
      role="navigation"
      aria-label={t('navigation.label')}
      style={[styles.bar, { width, paddingStart: notch }]}
    >
      <ScrollView
        contentContainerStyle={[styles.content, { paddingTop: top + 4, paddingBottom: bottom + 8 }]}
      >
        <Text variant="title" style={styles.brand}>
          {t('navigation.appName')}
        </Text>
        {tabs.map(({ name, label, outline, news, current, onPress }) => (
          <Link
            key={name}
            icon={outline}
            current={current && !folderId && !inAdmin}
            {...{ label, news, onPress }}
          />
        ))}
        {administrator && (
          <Link
            label={t('admin.title')}
            icon="shield-outline"
            current={inAdmin}
            onPress={() => props.navigation.navigate('HomeTab', { screen: 'Admin', pop: true })}
          />
        )}
        <Text variant="section" tone="secondary" style={styles.section}>
          {t('home.repositories')}
        </Text>
        {roots.map(({ folder: { id }, name, icon }) => (
          <Link
            key={id}
            label={name}
            icon={icon}
            current={id === rootId}
            onPress={() => open(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function Link(props: {
  label: string;
  news?: string;
  icon: IconName;
  current: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={props.news && `${props.label}, ${props.news}`}
      accessibilityState={{ selected: props.current }}
      {...browserOnly({ 'aria-current': props.current ? 'page' : undefined })}
      onPress={props.onPress}
      style={[styles.link, props.current && styles.current]}
    >
      <TabIcon marked={Boolean(props.news)} name={props.icon} size={19} />
      <Text
        variant="label"
        numberOfLines={2}
        style={[styles.label, !props.current && styles.quiet]}
      >
        {props.label}
      </Text>
    </Touch>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { borderEndWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  content: { gap: 2, paddingHorizontal: 8 },
  brand: { paddingHorizontal: 12, paddingTop: 15, paddingBottom: 13 },
  section: { paddingHorizontal: 12, paddingTop: 18, paddingBottom: 6 },
  link: {
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 10,
  },
  current: { backgroundColor: palette.accentTint },
  label: { flex: 1 },
  quiet: { fontWeight: '500' },
}));
