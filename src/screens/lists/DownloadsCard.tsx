import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted, percentText, sizeText, timeLeftText } from '../../lib/format';
import { useRevision } from '../../state/container';
import { useWorkspace } from '../../state/workspace';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';
import { showFailure } from '../../ui/toasts';

/** The downloads of offline copies, for as long as any is unfinished. */
export function DownloadsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offline } = useWorkspace();
  useRevision('offline');
  const progress = offline.progress();
  const { state, filesLeft, filesFailed, bytesPerSecond, secondsLeft } = progress;
  if (state === 'idle' ? filesFailed === 0 : filesLeft === 0) return null;

  const fraction = progress.bytesDone / Math.max(1, progress.bytesTotal);
  const failed = state === 'idle' || state === 'storageFull';
  const title =
    state === 'idle'
      ? t('transfer.failed', { count: filesFailed })
      : t('transfer.left', { count: filesLeft });
  const detail =
    state === 'running'
      ? dotted(
          percentText(fraction),
          bytesPerSecond > 0 && t('transfer.speed', { size: sizeText(bytesPerSecond) }),
          secondsLeft !== null && timeLeftText(secondsLeft),
        )
      : t(`transfer.states.${state}`);
  const [icon, label, command] = failed
    ? (['refresh', 'transfer.retry', 'resume'] as const)
    : state === 'paused'
      ? (['play', 'transfer.resume', 'resume'] as const)
      : (['pause', 'transfer.pause', 'pause'] as const);

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <View accessible>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone={failed ? 'failure' : 'secondary'}>
            {detail}
          </Text>
        </View>
        {state !== 'idle' && <ProgressBar fraction={fraction} label={title} />}
      </View>
      <IconButton icon={icon} size={18} label={t(label)} onPress={() => offline[command]()} />
      <IconButton
        icon="close"
        shape="bare"
        tone="secondary"
        label={t('transfer.cancel')}
        onPress={() => offline.cancel().catch(showFailure)}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: metrics.gutter,
    paddingVertical: 12,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  words: { flex: 1, gap: 8, marginEnd: 12 },
}));
