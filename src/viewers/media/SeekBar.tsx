import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';
import { clockText } from './clock';

interface Props {
  position: number;
  duration: number;
  step: number;
  onSeek(position: number): void;
  /** The thumb is being held. */
  onHold(): void;
}

const thumbSize = 14;

/** Seeks on release, since every seek reads another part of the file. */
export function SeekBar({ position, duration, step, onSeek, onHold }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [held, setHeld] = useState<number | null>(null);
  const shown = held ?? position;
  const percent = `${duration > 0 ? Math.min(100, (shown / duration) * 100) : 0}%` as const;
  const timeAt = (x: number) => Math.max(0, Math.min(1, x / width)) * duration;
  const hold = ({ x }: { x: number }) => {
    setHeld(timeAt(x));
    onHold();
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(duration > 0)
    .minDistance(1)
    .onStart(hold)
    .onUpdate(hold)
    .onEnd(({ x }, completed) => completed && onSeek(timeAt(x)))
    .onFinalize(() => setHeld(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(duration > 0)
    .maxDuration(10_000)
    .onStart(({ x }) => onSeek(timeAt(x)));
  const length = Math.round(duration);
  const elapsed = shown >= duration && duration > 0 ? length : Math.floor(shown);

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          focusable
          collapsable={false}
          role="slider"
          aria-label={t('media.position')}
          aria-valuemin={0}
          aria-valuemax={Math.max(length, elapsed)}
          aria-valuenow={elapsed}
          aria-valuetext={t('media.positionOf', {
            position: clockText(elapsed),
            duration: clockText(length),
          })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onSeek(position + (actionName === 'increment' ? step : -step))
          }
          onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={styles.rail} />
            <View style={[styles.played, { width: percent }]}>
              <View style={styles.thumb} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <Text testID="media-position" variant="caption" style={styles.time}>
          {clockText(elapsed)}
        </Text>
        <Text testID="media-duration" variant="caption" style={styles.time}>
          {duration > 0 ? clockText(length) : '–:––'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { height: metrics.target, justifyContent: 'center', cursor: 'pointer' },
  track: { height: 4, pointerEvents: 'none' },
  rail: {
    ...StyleSheet.absoluteFill,
    borderRadius: 2,
    opacity: 0.35,
    backgroundColor: palette.text,
  },
  played: {
    height: 4,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: 2,
    backgroundColor: palette.accentFill,
  },
  thumb: {
    width: thumbSize,
    height: thumbSize,
    borderRadius: thumbSize / 2,
    backgroundColor: palette.text,
    transform: [{ translateX: thumbSize / 2 }],
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -12,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
}));
