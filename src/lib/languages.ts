import { languages, type Language } from '../../contract/protocol';
import english from '../locales/en.json';

/** Each language under its own name, and its text, which is fetched when first chosen. */
export const languageTable: Record<
  Language,
  { name: string; load(): Promise<{ default: object }> }
> = {
  en: { name: 'English', load: async () => ({ default: english }) },
  ar: { name: 'العربية', load: () => import('../locales/ar.json') },
  cs: { name: 'Čeština', load: () => import('../locales/cs.json') },
  de: { name: 'Deutsch', load: () => import('../locales/de.json') },
  es: { name: 'Español', load: () => import('../locales/es.json') },
  fr: { name: 'Français', load: () => import('../locales/fr.json') },
  it: { name: 'Italiano', load: () => import('../locales/it.json') },
  ja: { name: '日本語', load: () => import('../locales/ja.json') },
  ko: { name: '한국어', load: () => import('../locales/ko.json') },
  nl: { name: 'Nederlands', load: () => import('../locales/nl.json') },
  pl: { name: 'Polski', load: () => import('../locales/pl.json') },
  'pt-BR': { name: 'Português (Brasil)', load: () => import('../locales/pt-BR.json') },
  ru: { name: 'Русский', load: () => import('../locales/ru.json') },
  sv: { name: 'Svenska', load: () => import('../locales/sv.json') },
  tr: { name: 'Türkçe', load: () => import('../locales/tr.json') },
  'zh-Hans': { name: '简体中文', load: () => import('../locales/zh-Hans.json') },
  'zh-Hant': { name: '繁體中文', load: () => import('../locales/zh-Hant.json') },
};

function nearest(tag: string): Language | undefined {
  if (/^zh\b/i.test(tag)) return /^zh-(hant|tw|hk|mo)\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
  const base = (each: string) => each.toLowerCase().split('-')[0];
  return languages.find((language) => base(language) === base(tag));
}

/** The first of the device's languages that Satchel speaks. */
export function bestLanguage(deviceTags: readonly string[]): Language {
  return deviceTags.map(nearest).find(Boolean) ?? 'en';
}
