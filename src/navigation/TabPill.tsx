import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { browserOnly } from '../ui/browser-only';
import { makeStyles } from '../ui/theme';
import { Touch } from '../ui/Touch';
import { placeOf } from './addresses';
import { TabIcon } from './TabIcon';
import { useTabs } from './tabs';

export function TabPill(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = useTabs(props);
  if (placeOf(props.state).fileId) return null;
  return (
    <View style={[styles.dock, { bottom: props.insets.bottom + 12 }]}>
      <View role="navigation" aria-label={t('navigation.label')} style={styles.pill}>
        {tabs.map(({ name, label, icon, news, current, onPress }) => (
          <Touch
            key={name}
            aria-label={news ? `${label}, ${news}` : label}
            accessibilityState={{ selected: current }}
            {...browserOnly({ 'aria-current': current ? 'page' : undefined })}
            onPress={onPress}
            style={[styles.tab, current && styles.current]}
          >
            <TabIcon
              marked={Boolean(news)}
              name={icon}
              size={22}
              tone={current ? 'onAccent' : 'accent'}
            />
          </Touch>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  dock: { position: 'absolute', start: 0, end: 0, alignItems: 'center', pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    gap: 28,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    boxShadow: `0 6px 16px ${palette.shadow}`,
  },
  tab: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    borderWidth: 1.5,
    borderColor: palette.accentFill,
    backgroundColor: palette.page,
  },
  current: { backgroundColor: palette.accentFill },
}));
