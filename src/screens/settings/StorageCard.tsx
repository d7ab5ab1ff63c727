import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { sizeText } from '../../lib/format';
import { useRevision } from '../../state/container';
import { useLoaded, useSettled } from '../../state/loading';
import { usePolicy, useWorkspace } from '../../state/workspace';
import { whileBusy } from '../../ui/busy';
import { Card } from '../../ui/Card';
import { SettingRow } from '../../ui/SettingRow';
import { showFailure, showToast } from '../../ui/toasts';
import { useGo, usePlace } from '../routes';

export function StorageCard() {
  const { t } = useTranslation();
  const go = useGo();
  const workspace = useWorkspace();
  const { allowOffline, offlineMaxDays } = usePolicy();
  const { shown } = usePlace();
  const transfers = useSettled(useRevision('offline', 'uploads'), 500);
  const { value: use, reload } = useLoaded(
    useCallback(() => workspace.storageUse(), [workspace]),
    shown && transfers,
  );
  const wifiOnly = workspace.offline.wifiOnly();
  const offlineHints = [
    allowOffline
      ? t('settings.offlineDays', { count: offlineMaxDays })
      : t('home.offlineForbidden'),
    ...(use && use.offlineBytes > 0 && !use.persistent ? [t('settings.mayBeEvicted')] : []),
  ];

  const clearCache = () =>
    whileBusy(workspace.clearCache()).then(() => {
      reload();
      showToast({ text: t('settings.cacheCleared') });
    }, showFailure);

  return (
    <Card label={t('settings.storage')}>
      <SettingRow
        icon="arrow-down-circle-outline"
        label={t('settings.offlineCopies')}
        value={use && sizeText(use.offlineBytes)}
        hint={offlineHints.join('\n')}
      />
      <SettingRow
        icon="layers-outline"
        label={t('settings.cache')}
        value={
          use &&
          t('settings.usedOf', {
            used: sizeText(use.cacheBytes),
            limit: sizeText(use.cacheLimitBytes),
          })
        }
      />
      {use && use.uploadBytes > 0 && (
        <SettingRow
          icon="cloud-upload-outline"
          label={t('settings.unsentUploads')}
          value={sizeText(use.uploadBytes)}
        />
      )}
      <SettingRow
        icon="sparkles-outline"
        label={t('settings.clearCache')}
        hint={t('settings.clearCacheHint')}
        onPress={clearCache}
      />
      {allowOffline && (
        <SettingRow
          icon="wifi-outline"
          label={t('settings.wifiOnly')}
          hint={t('settings.wifiOnlyHint')}
          on={wifiOnly}
          onPress={() => workspace.offline.setWifiOnly(!wifiOnly).then(reload, showFailure)}
        />
      )}
      <SettingRow chevron icon="trash-outline" label={t('deleted.title')} onPress={go.toDeleted} />
    </Card>
  );
}
