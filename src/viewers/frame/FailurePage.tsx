import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { codeOf, type ErrorCode } from '../../../contract/errors';
import { sourceOutages } from '../../../contract/source-failures';
import { codeText } from '../../lib/translation';
import { useStatus } from '../../state/container';
import { StatusPage } from '../../ui/StatusPage';

const needNetwork: ErrorCode[] = [
  'copy_stale',
  'copy_damaged',
  'not_available_offline',
  'unreachable',
  ...sourceOutages,
];
/** Nothing tells the device that a repository is back. */
const sourceRetryMs = 10_000;

/** Causes in the file itself, which another try cannot change. */
const lasting = /^(file_(damaged|empty|password)|edit_|image_|archive_|preview_(unsupported|too_))/;

export function FailurePage({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const code = codeOf(error);
  const waitsForNetwork = needNetwork.includes(code);
  const { online } = useStatus();
  const wasOnline = useRef(online);
  useEffect(() => {
    if (waitsForNetwork && online && !wasOnline.current) onRetry();
    wasOnline.current = online;
  }, [waitsForNetwork, online, onRetry]);
  const retry = useEffectEvent(onRetry);
  useEffect(() => {
    if (!sourceOutages.includes(code)) return;
    const timer = setTimeout(() => retry(), sourceRetryMs);
    return () => clearTimeout(timer);
  }, [code]);

  const stale = code === 'copy_stale';
  return (
    <View testID="viewer-failure" role="alert" style={styles.page}>
      <StatusPage
        icon={waitsForNetwork ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={waitsForNetwork ? 'busy' : 'failure'}
        title={stale ? t('viewer.stale') : t('viewer.cannotOpen')}
        lines={[stale ? t('viewer.staleExplanation') : codeText(code)]}
        actions={[!lasting.test(code) && { label: t('common.retry'), onPress: onRetry }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
