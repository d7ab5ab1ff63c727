import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { haptics } from '../platform/haptics';
import { useOverview } from '../state/workspace';
import { placeOf } from './addresses';

const tabs = [
  { name: 'HomeTab', first: 'Home', title: 'home.title', icon: 'home', outline: 'home-outline' },
  {
    name: 'ActivityTab',
    first: 'Activity',
    title: 'activity.title',
    icon: 'pulse',
    outline: 'pulse-outline',
  },
  {
    name: 'SettingsTab',
    first: 'Settings',
    title: 'settings.title',
    icon: 'settings',
    outline: 'settings-outline',
  },
] as const;

/** A tab keeps its place while another is in front. Pressed again, it goes to its first page. */
export function useTabs({ state, navigation }: BottomTabBarProps, alwaysToFirst = false) {
  const { t } = useTranslation();
  const place = placeOf(state);
  const mentioned = useOverview().unseenMentions > 0;
  return tabs.map((tab) => ({
    ...tab,
    label: t(tab.title),
    /** What waits behind the tab. */
    news: mentioned && tab.name === 'ActivityTab' ? t('activity.mentionNotice') : undefined,
    current: place.tab === tab.name,
    onPress() {
      haptics.selected();
      const toFirst = alwaysToFirst || place.tab === tab.name;
      navigation.navigate(tab.name, toFirst ? { screen: tab.first, pop: true } : undefined);
    },
  }));
}
