import './plural-rules';
import { createInstance } from 'i18next';
import { createContext, useContext } from 'react';
import { initReactI18next } from 'react-i18next';
import { codeOf, type ErrorCode } from '../../contract/errors';
import type { Language } from '../../contract/protocol';
import english from '../locales/en.json';
import { languageTable } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const isRightToLeft = (language: string) => language === 'ar';

export const i18n = createInstance();

/** Keeps a Latin name or a number from reordering the right-to-left sentence around it. */
export function isolate(text: string): string {
  return isRightToLeft(i18n.language) ? `\u2068${text}\u2069` : text;
}

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escape: isolate },
});

export async function switchLanguage(language: Language): Promise<void> {
  const { default: text } = await languageTable[language].load();
  i18n.addResourceBundle(language, 'translation', text);
  await i18n.changeLanguage(language);
}

export function codeText(code: ErrorCode): string {
  return i18n.t(`errors.${code}`);
}

export function errorText(error: unknown): string {
  return codeText(codeOf(error));
}

export const RightToLeftContext = createContext(false);
export const useRightToLeft = () => useContext(RightToLeftContext);
