import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { ViewerFrame } from '../types';
import type { Playback, PlayerControls } from './player-types';

const speeds = [1, 1.25, 1.5, 2, 0.5, 0.75];
// Nearer than this to either end, a file starts over when it is opened again.
const resumeMargin = 5;

/** What the user has asked of the player. It outlives a player, which lasts for one address. */
export function usePlayback(frame: ViewerFrame, url: string | null) {
  const player = useRef<PlayerControls>(null);
  const [readyAt, setReadyAt] = useState<string | null>(null);
  const [speedIndex, setSpeedIndex] = useState(0);
  const [muted, setMuted] = useState(false);
  const [ended, setEnded] = useState(false);
  const [reported, setReported] = useState<Playback>({
    position: frame.savedPosition ?? 0,
    duration: 0,
    playing: false,
    waiting: true,
  });
  const ready = url !== null && readyAt === url;
  const { position, duration } = reported;
  const playing = ready && reported.playing;
  const change = (changed: Partial<Playback>) => setReported((now) => ({ ...now, ...changed }));

  const wasAway = useRef(false);
  useEffect(() => {
    const presence = AppState.addEventListener('change', (state) => {
      wasAway.current ||= state === 'background';
    });
    return () => presence.remove();
  }, []);

  const second = Math.floor(position);
  useEffect(() => {
    if (!ready) return;
    const midway = second >= resumeMargin && (duration === 0 || second <= duration - resumeMargin);
    frame.savePosition(midway ? second : null);
  }, [frame, ready, second, duration]);

  function seek(wanted: number) {
    const target = Math.max(0, Math.min(wanted, duration || wanted));
    setEnded(false);
    change({ position: target });
    player.current?.seek(target);
  }

  return {
    player,
    ready,
    position,
    duration,
    playing,
    waiting: !ready || (reported.waiting && !ended),
    ended,
    muted,
    speed: speeds[speedIndex] ?? 1,
    seek,
    nextSpeed: () => setSpeedIndex((speedIndex + 1) % speeds.length),
    toggleMuted: () => setMuted(!muted),
    togglePlaying() {
      if (playing) return player.current?.pause();
      if (ended) seek(0);
      player.current?.play();
    },
    /** A player that follows a spell in the background waits for the user. */
    start(found: number) {
      if (ready) return;
      setReadyAt(url);
      change({ duration: found, playing: false, waiting: false });
      if (position > 0) player.current?.seek(position);
      if (!wasAway.current) player.current?.play();
    },
    // Before it has been sent to its place a player reports the start.
    onChange: (changed: Partial<Playback>) => void (ready && change(changed)),
    onEnd() {
      setEnded(true);
      player.current?.pause();
      change({ playing: false, position: duration || position });
    },
  };
}

export type PlaybackControl = Omit<ReturnType<typeof usePlayback>, 'player'>;
