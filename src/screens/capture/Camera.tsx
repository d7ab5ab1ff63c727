import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { codeText } from '../../lib/translation';
import { Viewfinder } from '../../platform/Viewfinder';
import type { ViewfinderProps } from '../../platform/viewfinder-types';
import { useCapture } from '../../state/capture';
import { useContainer } from '../../state/container';
import { Chip, chipRow } from '../../ui/Chip';
import { Problem } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Layer } from '../../ui/Layer';
import { StatusPage } from '../../ui/StatusPage';
import { Text } from '../../ui/Text';
import { makeStyles, metrics, usePalette } from '../../ui/theme';
import { Touch } from '../../ui/Touch';

const modes = ['photo', 'video'] as const;

function Stopwatch({ since }: { since: number }) {
  const [now, setNow] = useState(since);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" variant="heading" tone="failure">
      {moment.utc(now - since).format('H:mm:ss')}
    </Text>
  );
}

export function Camera({ onSealed, onClose }: { onSealed(id: string): void; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [mode, setMode] = useState<ViewfinderProps['mode']>('photo');
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [attempt, setAttempt] = useState(0);
  // A camera that has been replaced may still report that it is ready.
  const [lastReady, setLastReady] = useState(-1);
  const ready = lastReady === attempt;
  const { shutter, capture, stop, recordingSince, busy, isRunning, error } = useCapture(onSealed);
  const { whileAway } = useContainer();
  const recording = recordingSince !== null;

  function restart(change?: () => void) {
    change?.();
    setAttempt(attempt + 1);
  }

  const renderObstacle: ViewfinderProps['renderObstacle'] = (obstacle, openSettings) => (
    <StatusPage
      icon={obstacle === 'microphone' ? 'mic-off-outline' : 'videocam-off-outline'}
      tone="busy"
      title={t('capture.title')}
      lines={[
        t(`capture.obstacles.${obstacle}`),
        !openSettings && obstacle !== 'unavailable' && t('capture.allowInBrowser'),
      ]}
      actions={[
        openSettings
          ? { label: t('setup.openSystemSettings'), onPress: openSettings }
          : { label: t('common.retry'), onPress: () => restart() },
      ]}
    />
  );

  // Leaving in mid-recording ends the recording and keeps it.
  const leave = () => (isRunning() ? stop() : onClose());
  const shutterLabel = t(`capture.shutter.${recording ? 'stop' : mode}`);
  return (
    <Layer label={t('capture.title')} onClose={leave}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.page,
          { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) },
        ]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" shape="round" label={t('common.close')} onPress={leave} />
          {recording && <Stopwatch since={recordingSince} />}
          <IconButton
            icon="camera-reverse-outline"
            shape="round"
            label={t('capture.switchCamera')}
            disabled={busy}
            onPress={() => restart(() => setFacing(facing === 'back' ? 'front' : 'back'))}
          />
        </View>
        <View style={styles.page}>
          <Viewfinder
            key={attempt}
            ref={shutter}
            onReady={() => setLastReady((last) => Math.max(last, attempt))}
            {...{ mode, facing, whileAway, renderObstacle }}
          />
        </View>
        <View style={styles.controls}>
          {error && <Problem centred text={codeText(error)} />}
          <View role="radiogroup" aria-label={t('capture.title')} style={chipRow}>
            {modes.map((each) => (
              <Chip
                key={each}
                label={t(`capture.modes.${each}`)}
                checked={each === mode}
                disabled={busy}
                onPress={() => restart(() => setMode(each))}
              />
            ))}
          </View>
          <Touch
            aria-label={shutterLabel}
            disabled={!ready || (busy && !recording)}
            onPress={recording ? stop : () => capture(mode)}
            style={styles.shutter}
          >
            {busy && !recording ? (
              <ActivityIndicator aria-hidden color={palette.text} />
            ) : (
              <View
                style={[styles.disc, mode === 'video' && styles.red, recording && styles.square]}
              />
            )}
          </Touch>
        </View>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
  },
  controls: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 12,
  },
  shutter: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    borderWidth: 3,
    borderColor: palette.text,
  },
  disc: { width: 58, height: 58, borderRadius: 29, backgroundColor: palette.text },
  red: { backgroundColor: palette.failure },
  square: { width: 28, height: 28, borderRadius: 6 },
}));
