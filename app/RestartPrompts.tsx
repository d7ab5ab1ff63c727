import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { watchAppUpdates } from '../src/platform/app-updates';
import { restartApp } from '../src/platform/text-direction';
import { usePreferences } from '../src/state/preferences';
import { Banner } from '../src/ui/Banner';
import { Button } from '../src/ui/Button';
import { Dialog } from '../src/ui/Dialog';

/** Offers a restart for a new version of the web app, or for a phone's new text direction. */
export function RestartPrompts() {
  const { t } = useTranslation();
  const { needsRestart, language } = usePreferences();
  const [update, setUpdate] = useState<{ apply(): void } | null>(null);
  const [declinedFor, setDeclinedFor] = useState<string | null>();
  useEffect(() => watchAppUpdates((apply) => setUpdate({ apply })), []);
  return (
    <>
      {update && (
        <View style={styles.bar}>
          <Banner icon="arrow-up-circle-outline" tone="accent" text={t('restart.updateReady')}>
            <Button kind="plain" label={t('restart.later')} onPress={() => setUpdate(null)} />
            <Button kind="plain" label={t('restart.update')} onPress={update.apply} />
          </Banner>
        </View>
      )}
      {needsRestart && declinedFor !== language && (
        <Dialog
          title={t('restart.question')}
          message={t('restart.forDirection')}
          confirm={{ label: t('restart.action'), onPress: restartApp }}
          cancelLabel={t('restart.later')}
          onClose={() => setDeclinedFor(language)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 8 } });
