// All that can show a name. It is mounted only while the container is open.
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { lazy, Suspense, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRightToLeft } from '../lib/translation';
import { leaveBreadcrumb } from '../platform/crash-reports';
import { Deleted } from '../screens/Deleted';
import { UploadConflicts } from '../screens/editing/UploadConflicts';
import { Folder } from '../screens/Folder';
import { PasscodeDialog } from '../screens/gate/SetPasscode';
import { Home } from '../screens/Home';
import { useBottomClearance } from '../screens/Page';
import type { Routes } from '../screens/routes';
import { Settings } from '../screens/Settings';
import { useMentionAnnouncements } from '../state/collaboration';
import { PasscodeRequestContext } from '../state/marks';
import { useUploadAnnouncements } from '../state/uploads';
import { BusyOutlet } from '../ui/busy';
import { Loading } from '../ui/EmptyList';
import { usePalette, useWide } from '../ui/theme';
import { ToastOutlet } from '../ui/toasts';
import { addressOf, placeOf, stateOf } from './addresses';
import { SideBar } from './SideBar';
import { Stack } from './SplitStack';
import { TabPill } from './TabPill';
import { Viewer } from './Viewer';

const Tabs = createBottomTabNavigator();

const browsingScreens = (
  <>
    <Stack.Screen name="Folder" component={Folder} getId={({ params }) => params.id} />
    <Stack.Screen name="File" component={Viewer} />
  </>
);

const AdminPolicy = lazy(() => import('../screens/admin/AdminPolicy'));
const Admin = ({ route }: { route: { params?: Routes['AdminSection'] } }) => (
  <Suspense fallback={<Loading />}>
    <AdminPolicy section={route.params?.id} />
  </Suspense>
);

const HomeTab = () => (
  <Stack.Navigator>
    <Stack.Screen name="Home" component={Home} />
    <Stack.Screen name="Admin" component={Admin} />
    <Stack.Screen name="AdminSection" component={Admin} />
    {browsingScreens}
  </Stack.Navigator>
);

const Feed = lazy(() => import('../screens/activity/Activity'));
const Activity = () => (
  <Suspense fallback={<Loading />}>
    <Feed />
  </Suspense>
);

const ActivityTab = () => (
  <Stack.Navigator>
    <Stack.Screen name="Activity" component={Activity} />
    {browsingScreens}
  </Stack.Navigator>
);

const SettingsTab = () => (
  <Stack.Navigator>
    <Stack.Screen name="Settings" component={Settings} />
    <Stack.Screen name="Deleted" component={Deleted} />
  </Stack.Navigator>
);

const linking: LinkingOptions<ParamListBase> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: stateOf,
  getPathFromState: addressOf,
};

const sideBar = (props: BottomTabBarProps) => <SideBar {...props} />;
const tabPill = (props: BottomTabBarProps) => <TabPill {...props} />;

interface Props {
  /** Where a phone was when it locked. A browser has its address for that. */
  resumeAt?: NavigationState;
  onMove(state?: NavigationState): void;
}

export function OpenApp({ resumeAt, onMove }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWide();
  const rightToLeft = useRightToLeft();
  const clearance = useBottomClearance();
  const [asking, setAsking] = useState<{ answer(set: boolean): void } | null>(null);
  const requestPasscode = useCallback(
    () => new Promise<boolean>((answer) => setAsking({ answer })),
    [],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palette.page, card: palette.page },
    }),
    [palette],
  );
  useUploadAnnouncements();
  useMentionAnnouncements();

  return (
    <PasscodeRequestContext value={requestPasscode}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        direction={rightToLeft ? 'rtl' : 'ltr'}
        // The browser writes titles to its history on disk.
        documentTitle={{ enabled: false }}
        initialState={linking.enabled ? undefined : resumeAt}
        onStateChange={(state) => {
          onMove(state);
          const place = state && placeOf(state);
          leaveBreadcrumb(place?.fileId ? 'File' : (place?.page?.name ?? 'Home'));
        }}
      >
        <Tabs.Navigator
          tabBar={wide ? sideBar : tabPill}
          screenOptions={{
            headerShown: false,
            // "Left" is the start of a row, so it mirrors with the language.
            tabBarPosition: wide ? 'left' : 'bottom',
          }}
        >
          <Tabs.Screen name="HomeTab" component={HomeTab} />
          <Tabs.Screen name="ActivityTab" component={ActivityTab} />
          <Tabs.Screen name="SettingsTab" component={SettingsTab} />
        </Tabs.Navigator>
      </NavigationContainer>
      {asking && (
        <PasscodeDialog
          message={t('passcode.neededForOffline')}
          onClose={(set) => {
            setAsking(null);
            asking.answer(set);
          }}
        />
      )}
      <UploadConflicts />
      <ToastOutlet bottom={clearance} />
      <BusyOutlet />
    </PasscodeRequestContext>
  );
}
