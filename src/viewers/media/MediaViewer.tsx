import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { kindOf } from '../../../contract/file-kinds';
import { Icon } from '../../ui/Icon';
import { makeStyles } from '../../ui/theme';
import { useKeys } from '../parts/use-keys';
import { Waiting } from '../parts/Waiting';
import type { ViewerProps } from '../types';
import { useChrome } from '../use-chrome';
import { clockText } from './clock';
import type { PlayerProps } from './player-types';
import { SoundPlayer } from './SoundPlayer';
import { Transport } from './Transport';
import { useFading } from './use-fading';
import { useFullScreen } from './use-full-screen';
import { usePlayback } from './use-playback';
import { useStream } from './use-stream';
import { VideoPlayer } from './VideoPlayer';

// A player that has run dry would go on asking for half a minute.
const starvedMs = 2000;

export default function MediaViewer({ document, frame }: ViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stream = useStream(document, frame);
  const { player, ...playback } = usePlayback(frame, stream.url);
  const [hasPicture, setHasPicture] = useState<boolean | null>(null);
  const { faded, wake, fade } = useFading(hasPicture === true && playback.playing);
  const fullScreen = useFullScreen();
  const isVideo = kindOf(stream.mimeType) === 'video';
  const Player = isVideo ? VideoPlayer : SoundPlayer;
  const enlarge = hasPicture ? fullScreen : null;

  const starvedBy = playback.waiting ? stream.cutOff : null;
  useEffect(() => {
    if (!starvedBy) return;
    const patience = setTimeout(frame.fail, starvedMs, starvedBy);
    return () => clearTimeout(patience);
  }, [frame, starvedBy]);

  useKeys({ f: enlarge?.toggle ?? null });
  useChrome(frame, {
    overlay: true,
    faded,
    fullScreen: enlarge?.on,
    status: playback.duration > 0 ? clockText(Math.round(playback.duration)) : undefined,
    buttons: enlarge
      ? [
          {
            icon: enlarge.on ? 'contract' : 'expand',
            label: enlarge.on ? t('media.leaveFullScreen') : t('media.fullScreen'),
            onPress: enlarge.toggle,
          },
        ]
      : [],
  });

  const onReady: PlayerProps['onReady'] = async (found) => {
    if (isVideo && !found.hasPicture && (await stream.hidesPicture())) return stream.onFailure();
    setHasPicture(isVideo && found.hasPicture);
    playback.start(found.duration);
  };
  const tap = Gesture.Tap()
    .withTestId('media-tap')
    .runOnJS(true)
    .enabled(hasPicture === true)
    .onStart(({ pointerType }) => {
      if (pointerType === PointerType.MOUSE) playback.togglePlaying();
      else if (faded) wake();
      else fade();
    });

  return (
    <View
      testID="viewer-media"
      style={styles.fill}
      onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && wake()}
      onFocus={wake}
    >
      {stream.url !== null && (
        <Player
          key={stream.url}
          ref={player}
          url={stream.url}
          speed={playback.speed}
          muted={playback.muted}
          onReady={onReady}
          onChange={playback.onChange}
          onEnd={playback.onEnd}
          onFailure={stream.onFailure}
        />
      )}
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={[styles.stage, hasPicture === false && styles.opaque]}>
          {!playback.ready && <Waiting preparing={stream.preparing} />}
          {playback.ready && !hasPicture && (
            <View style={styles.cover}>
              <Icon name="musical-notes" size={64} tone="accent" />
            </View>
          )}
        </View>
      </GestureDetector>
      {playback.ready && (
        <View
          testID="media-controls"
          style={[styles.dock, { bottom: insets.bottom + 12 }, faded && styles.faded]}
        >
          <View style={styles.card}>
            <Transport playback={playback} onUse={wake} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  fill: { flex: 1 },
  stage: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  opaque: { paddingBottom: 72, backgroundColor: palette.page },
  cover: {
    width: 152,
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: palette.tile,
  },
  dock: { position: 'absolute', start: 12, end: 12, alignItems: 'center' },
  faded: { opacity: 0, pointerEvents: 'none' },
  card: {
    width: '100%',
    maxWidth: 720,
    paddingHorizontal: 20,
    paddingBottom: 12,
    borderRadius: 20,
    backgroundColor: palette.tile,
  },
}));
