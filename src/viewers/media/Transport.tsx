import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { RightToLeftContext } from '../../lib/translation';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { makeStyles, metrics, usePalette } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { useKeys } from '../parts/use-keys';
import { SeekBar } from './SeekBar';
import type { PlaybackControl } from './use-playback';

interface Props {
  playback: PlaybackControl;
  /** Called for every use of a control, by key too. */
  onUse(): void;
}

const skipSeconds = 10;
// Time runs from left to right in every language.
const leftToRight =
  Platform.OS === 'web' ? { dir: 'ltr' } : { style: { direction: 'ltr' as const } };

/** The seek bar and buttons, and their keys. */
export function Transport({ playback, onUse }: Props) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { page } = usePalette();
  const { position, duration, playing, waiting, ended, muted } = playback;
  const using =
    <Args extends unknown[]>(action: (...args: Args) => void) =>
    (...args: Args) => {
      onUse();
      action(...args);
    };
  const seek = using(playback.seek);
  const togglePlaying = using(playback.togglePlaying);
  const toggleMuted = using(playback.toggleMuted);
  const nextSpeed = using(playback.nextSpeed);
  const back = () => seek(position - skipSeconds);
  const forward = () => seek(position + skipSeconds);
  const speed = `${playback.speed.toLocaleString(i18n.language === 'ar' ? 'en' : i18n.language)}×`;

  useKeys({
    ' ': togglePlaying,
    k: togglePlaying,
    m: toggleMuted,
    s: nextSpeed,
    ArrowLeft: back,
    ArrowRight: forward,
    Home: () => seek(0),
    End: duration > 0 ? () => seek(duration) : null,
  });

  return (
    <RightToLeftContext value={false}>
      <View {...leftToRight}>
        <SeekBar {...{ position, duration }} step={skipSeconds} onSeek={seek} onHold={onUse} />
        <View style={styles.buttons}>
          <Touch aria-label={t('media.speed', { speed })} onPress={nextSpeed} style={styles.speed}>
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {speed}
            </Text>
          </Touch>
          <IconButton
            shape="bare"
            icon="play-back"
            size={24}
            label={t('media.back')}
            onPress={back}
          />
          <Touch
            aria-label={playing ? t('media.pause') : t('media.play')}
            aria-busy={waiting}
            onPress={togglePlaying}
            style={styles.play}
          >
            {waiting ? (
              <ActivityIndicator aria-hidden color={page} />
            ) : (
              <Icon
                name={playing ? 'pause' : ended ? 'refresh' : 'play'}
                size={26}
                tone="onStatus"
              />
            )}
          </Touch>
          <IconButton
            shape="bare"
            icon="play-forward"
            size={24}
            label={t('media.forward')}
            onPress={forward}
          />
          <IconButton
            shape="bare"
            icon={muted ? 'volume-mute' : 'volume-high'}
            size={22}
            label={muted ? t('media.unmute') : t('media.mute')}
            onPress={toggleMuted}
            style={styles.outer}
          />
        </View>
      </View>
    </RightToLeftContext>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const outer = { width: 52, height: metrics.target, borderRadius: metrics.target / 2 };

const useStyles = makeStyles((palette) => ({
  buttons: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  outer,
  speed: { ...centred, ...outer },
  play: { ...centred, width: 56, height: 56, borderRadius: 28, backgroundColor: palette.text },
}));
