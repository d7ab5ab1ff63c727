import * as SystemUI from 'expo-system-ui';
import { useEffect, useSyncExternalStore } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RightToLeftContext } from '../src/lib/translation';
import { CrashGuard } from '../src/navigation/CrashGuard';
import { Gate } from '../src/navigation/Gate';
import { hideInAppSwitcher } from '../src/platform/app-switcher';
import { ContainerContext } from '../src/state/container';
import type { Launched } from '../src/state/launch';
import { PreferencesContext, usePreferences } from '../src/state/preferences';
import { browserOnly } from '../src/ui/browser-only';
import { palettes } from '../src/ui/palettes';
import { PaletteContext, ReducedMotionContext, useSystemReducedMotion } from '../src/ui/theme';
import { GestureRoot } from './GestureRoot';
import { RestartPrompts } from './RestartPrompts';

export function Root({ observed, preferences }: Launched) {
  const loaded = useSyncExternalStore(preferences.subscribe, preferences.current) !== null;
  useEffect(() => hideInAppSwitcher(), []);
  return (
    <ContainerContext value={observed}>
      <PreferencesContext value={preferences}>{loaded && <Styled />}</PreferencesContext>
    </ContainerContext>
  );
}

function Styled() {
  const { appearance, rightToLeft } = usePreferences();
  const systemDark = useColorScheme() === 'dark';
  const dark = appearance === 'system' ? systemDark : appearance === 'dark';
  const palette = dark ? palettes.dark : palettes.light;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.page);
    // Scroll bars and focus rings are the browser's own.
    globalThis.document?.documentElement.style.setProperty('color-scheme', palette.scheme);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <RightToLeftContext value={rightToLeft}>
        <ReducedMotionContext value={useSystemReducedMotion()}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureRoot
              style={[styles.fill, { backgroundColor: palette.page }]}
              {...browserOnly({ dir: rightToLeft ? 'rtl' : 'ltr' })}
            >
              <CrashGuard>
                <RestartPrompts />
                <Gate />
              </CrashGuard>
            </GestureRoot>
          </SafeAreaProvider>
        </ReducedMotionContext>
      </RightToLeftContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
