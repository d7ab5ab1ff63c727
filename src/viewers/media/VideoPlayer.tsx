import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerProps } from './player-types';

export function VideoPlayer(props: PlayerProps) {
  const { url, ref, speed, muted, onReady, onChange, onEnd, onFailure } = props;
  const player = useVideoPlayer(
    { uri: url, useCaching: false, contentType: 'progressive' },
    (made) =>
      Object.assign(made, {
        allowsExternalPlayback: false,
        showNowPlayingNotification: false,
        staysActiveInBackground: false,
        timeUpdateEventInterval: 0.25,
        // Android's default is not the documented one.
        preservesPitch: true,
        // Android would otherwise read fifty seconds ahead before and after every seek.
        bufferOptions: { preferredForwardBufferDuration: 10 },
      }),
  );

  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (position) => void Object.assign(player, { currentTime: position }),
  }));
  useEffect(() => void Object.assign(player, { muted }), [player, muted]);
  useEffect(() => {
    const { playing } = player;
    Object.assign(player, { playbackRate: speed });
    // On iOS setting a rate starts the player.
    if (!playing) player.pause();
  }, [player, speed]);

  useEventListener(player, 'sourceLoad', ({ duration, availableVideoTracks }) =>
    onReady({
      // Android gives an unknown length as a huge negative one.
      duration: duration > 0 ? duration : 0,
      hasPicture: availableVideoTracks.some((track) => track.isSupported),
    }),
  );
  useEventListener(player, 'statusChange', ({ status }) =>
    status === 'error' ? onFailure() : onChange({ waiting: status === 'loading' }),
  );
  useEventListener(player, 'playingChange', ({ isPlaying }) => onChange({ playing: isPlaying }));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onChange({ position: currentTime }));
  useEventListener(player, 'playToEnd', onEnd);

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={false}
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      // Live Text would let a paused frame be copied.
      allowsVideoFrameAnalysis={false}
      // A texture is part of the window, and so is covered when screenshots are forbidden.
      surfaceType="textureView"
    />
  );
}
