import { useTranslation } from 'react-i18next';
import { appearances, usePreferences } from '../../state/preferences';
import { Card } from '../../ui/Card';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { SettingRow } from '../../ui/SettingRow';
import { showFailure } from '../../ui/toasts';
import { LanguageSheet, useLanguageName } from './LanguageSheet';
import { useOpenSheet } from './sheets';

export function DisplayCard() {
  const { t } = useTranslation();
  const { appearance, setAppearance } = usePreferences();
  const sheet = useOpenSheet<'language' | 'appearance'>();
  return (
    <Card label={t('settings.display')}>
      <SettingRow
        chevron
        icon="globe-outline"
        label={t('settings.language')}
        value={useLanguageName()}
        onPress={sheet.opener('language')}
      />
      <SettingRow
        chevron
        icon="contrast-outline"
        label={t('settings.appearance')}
        value={t(`settings.appearances.${appearance}`)}
        onPress={sheet.opener('appearance')}
      />
      {sheet.name === 'language' && <LanguageSheet onClose={sheet.close} />}
      {sheet.name === 'appearance' && (
        <ChoiceSheet
          title={t('settings.appearance')}
          choices={appearances.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          chosen={appearance}
          onChoose={(value) => setAppearance(value).catch(showFailure)}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}
