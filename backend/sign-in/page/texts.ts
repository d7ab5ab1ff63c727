import { languages, type Language } from '../../../contract/protocol';
import ar from './texts/ar.json';
import cs from './texts/cs.json';
import de from './texts/de.json';
import en from './texts/en.json';
import es from './texts/es.json';
import fr from './texts/fr.json';
import it from './texts/it.json';
import ja from './texts/ja.json';
import ko from './texts/ko.json';
import nl from './texts/nl.json';
import pl from './texts/pl.json';
import ptBR from './texts/pt-BR.json';
import ru from './texts/ru.json';
import sv from './texts/sv.json';
import tr from './texts/tr.json';
import zhHans from './texts/zh-Hans.json';
import zhHant from './texts/zh-Hant.json';

export const texts: Record<Language, typeof en> = {
  en,
  ar,
  cs,
  de,
  es,
  fr,
  it,
  ja,
  ko,
  nl,
  pl,
  'pt-BR': ptBR,
  ru,
  sv,
  tr,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};

/** The nearest language on offer: `de-AT` gives `de`, and `zh-TW` gives `zh-Hant`. */
export function languageFor(tag = 'en'): Language {
  try {
    const { language, script } = new Intl.Locale(tag).maximize();
    const exact = languages.find((offered) => offered === `${language}-${script}`);
    return exact ?? languages.find((offered) => offered.split('-')[0] === language) ?? 'en';
  } catch {
    return 'en';
  }
}
