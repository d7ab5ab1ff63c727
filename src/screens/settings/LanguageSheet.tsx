import { useTranslation } from 'react-i18next';
import { languages, type Language } from '../../../contract/protocol';
import { languageTable } from '../../lib/languages';
import { usePreferences } from '../../state/preferences';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { showFailure } from '../../ui/toasts';

export function useLanguageName(): string {
  return languageTable[useTranslation().i18n.language as Language].name;
}

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  return (
    <ChoiceSheet<Language | null>
      title={t('settings.language')}
      choices={[
        { value: null, label: t('settings.deviceLanguage') },
        ...languages.map((value) => ({ value, label: languageTable[value].name })),
      ]}
      chosen={language}
      onChoose={(value) => setLanguage(value).catch(showFailure)}
      onClose={onClose}
    />
  );
}
