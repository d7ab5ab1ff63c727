import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { PlayerProps } from './player-types';

/** Never active for the lock screen, so nothing about the file shows there. */
export function SoundPlayer(props: PlayerProps) {
  const { url, ref, speed, muted, onReady, onChange, onEnd, onFailure } = props;
  const player = useAudioPlayer({ uri: url }, { updateInterval: 250, downloadFirst: false });
  const ready = useRef(false);

  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (position) => void player.seekTo(position).catch(onFailure),
  }));
  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: false });
  }, []);
  useEffect(() => void Object.assign(player, { muted }), [player, muted]);
  useEffect(() => player.setPlaybackRate(speed, 'high'), [player, speed]);

  function report(status: AudioStatus) {
    const { currentTime: position, playing, isBuffering: waiting } = status;
    const duration = status.duration || 0;
    if (status.error) return onFailure();
    if (ready.current) onChange({ position, duration, playing, waiting });
    else if (status.isLoaded) {
      ready.current = true;
      onReady({ duration, hasPicture: false });
    }
    if (status.didJustFinish) onEnd();
  }
  useEventListener(player, 'playbackStatusUpdate', report);
  // A short file can finish loading before the listener is added.
  const reportCurrent = useEffectEvent(() => report(player.currentStatus));
  useEffect(() => reportCurrent(), []);

  return null;
}
