// What is needed before unlock and is not secret.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { languages, type Language } from '../../contract/protocol';
import { bestLanguage } from '../lib/languages';
import { createNotifier } from '../lib/notifier';
import { isRightToLeft, switchLanguage } from '../lib/translation';
import { deviceLanguages } from '../platform/device-languages';
import { applyLanguage } from '../platform/text-direction';

export const appearances = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof appearances)[number];

interface Chosen {
  /** Null follows the device. */
  language: Language | null;
  appearance: Appearance;
  /** The direction in force, which on a phone follows the language only after a restart. */
  rightToLeft: boolean;
  needsRestart: boolean;
}

const keys = { language: 'satchel-language', appearance: 'satchel-appearance' };

export function openPreferences() {
  let chosen: Chosen | null = null;
  const { notify, subscribe } = createNotifier();

  function publish(next: Chosen) {
    chosen = next;
    notify();
  }

  async function speak(language: Language | null) {
    const spoken = language ?? bestLanguage(deviceLanguages());
    await switchLanguage(spoken);
    const { needsRestart } = applyLanguage(spoken, isRightToLeft(spoken));
    return { language, needsRestart, rightToLeft: isRightToLeft(spoken) !== needsRestart };
  }

  async function load() {
    // Unreadable storage, or a language file that cannot be fetched, must not stop the app.
    const stored = (key: string) => AsyncStorage.getItem(key).catch(() => null);
    const [language, appearance] = await Promise.all(Object.values(keys).map(stored));
    publish({
      ...(await speak(languages.find((tag) => tag === language) ?? null).catch(() => speak('en'))),
      appearance: appearances.find((name) => name === appearance) ?? 'light',
    });
  }

  return {
    ready: load(),
    current: () => chosen,
    subscribe,
    async setLanguage(language: Language | null) {
      const spoken = await speak(language);
      await AsyncStorage.setItem(keys.language, language ?? '');
      if (chosen) publish({ ...chosen, ...spoken });
    },
    async setAppearance(appearance: Appearance) {
      await AsyncStorage.setItem(keys.appearance, appearance);
      if (chosen) publish({ ...chosen, appearance });
    },
  };
}

export type Preferences = ReturnType<typeof openPreferences>;

export const PreferencesContext = createContext<Preferences | null>(null);

/** For components under the root, which shows nothing until the preferences have loaded. */
export function usePreferences() {
  const preferences = useContext(PreferencesContext);
  if (!preferences) throw new Error('There is no PreferencesContext above this component.');
  const chosen = useSyncExternalStore(preferences.subscribe, preferences.current);
  if (!chosen) throw new Error('The preferences have not loaded.');
  return { ...chosen, ...preferences };
}
