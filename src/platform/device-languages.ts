import { getLocales } from 'expo-localization';

/** BCP 47 tags, best first. */
export const deviceLanguages = (): string[] => getLocales().map((locale) => locale.languageTag);
